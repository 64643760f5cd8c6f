import { DATA_GO_KR_CREDENTIAL } from '../credentials.js';

/** @type {import('../definitions.js').SourceDefinition} */
export const definition = {
  source: 'APPLYHOME',
  name: '청약홈',
  role: 'PORTAL',
  origin: 'https://api.odcloud.kr',
  credential: DATA_GO_KR_CREDENTIAL,
  resultsUrl: 'https://www.applyhome.co.kr/wa/waa/selectAptPrzwinDescList.do',
  // It has application windows, whereas MYHOME's end date can be a waiting list's expiry.
  isPreferredPortal: true,
  hasOwnTitles: true,
  // It answers with an empty dataset meanwhile.
  nightlyReload: { startTime: '23:50', endTime: '01:30' },
  loadModule: () => import('./request.js'),
};
