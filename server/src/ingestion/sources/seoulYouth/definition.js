/** @type {import('../definitions.js').SourceDefinition} */
export const definition = {
  source: 'SEOUL_YOUTH',
  name: '서울시 청년안심주택',
  role: 'PORTAL',
  origin: 'https://soco.seoul.go.kr',
  isOptional: true,
  hasUniqueTitles: true,
  isWebsite: true,
  limits: { requestIntervalMs: 1_000, maxPageCount: 150 },
  loadModule: () => import('./request.js'),
};
