import { DATA_GO_KR_CREDENTIAL } from '../credentials.js';

/** @type {import('../definitions.js').SourceDefinition} */
export const definition = {
  source: 'LH',
  name: 'LH청약플러스',
  role: 'AGENCY',
  origin: 'https://apis.data.go.kr',
  credential: DATA_GO_KR_CREDENTIAL,
  limits: { requestIntervalMs: 100, concurrency: 4 },
  issuerPattern: /한국토지주택공사|^LH(?![A-Z])/,
  resultsUrl: 'https://apply.lh.or.kr/lhapply/apply/pr/przwin/selectPrzwinAnnoRdList.do?mi=1248',
  loadModule: () => import('./request.js'),
};
