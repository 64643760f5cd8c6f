const ORIGIN = 'https://www.khug.or.kr';

/** @type {import('../definitions.js').SourceDefinition} */
export const definition = {
  source: 'HUG',
  name: 'HUG',
  role: 'AGENCY',
  origin: ORIGIN,
  credential: { parameter: 'API_KEY', configName: 'hugApiKey', variableName: 'HUG_API_KEY' },
  limits: { timeoutMs: 60_000 },
  issuerPattern: /주택도시보증공사|^HUG$/,
  resultsUrl: `${ORIGIN}/jeonse/web/s07/s070301.jsp`,
  documentOrigins: [ORIGIN],
  loadModule: () => import('./request.js'),
};
