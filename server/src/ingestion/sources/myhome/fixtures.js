import { slicePage } from '../fixtures.js';

/** Returns one complex of a rental notice that republishes an LH notice. */
export const createRow = (overrides = {}) => ({
  pblancId: '30001',
  houseSn: 1,
  sttusNm: '일반공고',
  beforePblancId: '',
  pblancNm: '수원 새빛마을 국민임대주택 예비입주자 모집',
  suplyInsttNm: 'LH',
  houseTyNm: '아파트',
  suplyTyNm: '국민임대',
  rcritPblancDe: '20270104',
  beginDe: '20270118',
  endDe: '20270120',
  przwnerPresnatnDe: '20270415',
  refrnc: '상담센터 : 031-555-0100 (평일 : 09:00 ~ 18:00)',
  url: 'https://lh.example/selectWrtancInfo.do?panId=0000070001&uppAisTpCd=06',
  pcUrl: 'https://myhome.example/30001',
  mobileUrl: 'https://m.myhome.example/30001',
  hsmpNm: '새빛마을',
  brtcNm: '경기도',
  signguNm: '수원시 영통구',
  fullAdres: '경기도 수원시 영통구 새빛로 10 경기도 수원시 영통구 새빛로 10 ',
  pnu: '4111710100100100000',
  totHshldCo: 900,
  sumSuplyCo: 80,
  suplyHoCo: '',
  rentGtn: 18_000_000,
  mtRntchrg: 130_000,
  ...overrides,
});

/** Serves `state`: `{ rental, sale, pageSize?, intercept?(query) }`, which a test may change between runs. */
export const createMyhomeHandler =
  (state) =>
  ({ path, query }) => {
    const reply = state.intercept?.(query);
    if (reply) return reply;
    const rows = (path.endsWith('/rsdtRcritNtcList') ? state.rental : state.sale) ?? [];
    const item = slicePage(rows, query.pageNo, state.pageSize ?? query.numOfRows);
    if (item.length === 0) return [200, { response: { header: { resultCode: '03', resultMsg: 'NODATA_ERROR' } } }];
    return [200, { response: { header: { resultCode: '00' }, body: { totalCount: String(rows.length), item } } }];
  };
