import { GH_ORIGIN } from './urls.js';

/** @type {import('../definitions.js').SourceDefinition} */
export const definition = {
  source: 'GH',
  name: 'GH',
  role: 'AGENCY',
  origin: GH_ORIGIN,
  limits: { requestIntervalMs: 1_000, maxPageCount: 30 },
  issuerPattern: /경기(주택)?도시공사|^GH$/,
  resultsUrl: `${GH_ORIGIN}/sb/sr/sr7351/selectPblancWinnerList.do`,
  documentOrigins: [GH_ORIGIN, 'https://apply-cdn.gh.or.kr'],
  loadModule: () => import('./request.js'),
};
