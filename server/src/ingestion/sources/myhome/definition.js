import { DATA_GO_KR_CREDENTIAL } from '../credentials.js';

/** @type {import('../definitions.js').SourceDefinition} */
export const definition = {
  source: 'MYHOME',
  name: '마이홈포털',
  role: 'PORTAL',
  origin: 'https://apis.data.go.kr',
  credential: DATA_GO_KR_CREDENTIAL,
  loadModule: () => import('./request.js'),
};
