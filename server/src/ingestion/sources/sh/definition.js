import { LIST_PATH, SH_ORIGIN } from './urls.js';

/** @type {import('../definitions.js').SourceDefinition} */
export const definition = {
  source: 'SH',
  name: 'SH',
  role: 'AGENCY',
  origin: SH_ORIGIN,
  isOptional: true,
  isWebsite: true,
  limits: { requestIntervalMs: 1_000, maxPageCount: 150 },
  issuerPattern: /서울주택도시(개발)?공사|^SH(공사)?$/,
  // Shortlists and winners are posts of the same board.
  resultsUrl: SH_ORIGIN + LIST_PATH,
  documentOrigins: [SH_ORIGIN],
  loadModule: () => import('./request.js'),
};
