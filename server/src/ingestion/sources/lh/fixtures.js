import { slicePage } from '../fixtures.js';
import { parseLhPayload } from './parse.js';

/** Returns the list row of a 행복주택 notice that closes on 2027-01-20. */
export const createListRow = (overrides = {}) => ({
  PAN_ID: '0000070001',
  PAN_NM: '수원 새빛마을 행복주택 입주자 모집',
  PAN_DT: '20270104',
  PAN_NT_ST_DT: '2027.01.04',
  CLSG_DT: '2027.01.20',
  PAN_SS: '공고중',
  CNP_CD_NM: '경기도',
  UPP_AIS_TP_CD: '06',
  UPP_AIS_TP_NM: '임대주택',
  AIS_TP_CD: '10',
  AIS_TP_CD_NM: '행복주택',
  SPL_INF_TP_CD: '063',
  CCR_CNNT_SYS_DS_CD: '03',
  DTL_URL: 'https://lh.example/selectWrtancInfo.do?panId=0000070001&mi=1026',
  DTL_URL_MOB: '',
  ...overrides,
});

export const SALE_TYPE = { UPP_AIS_TP_CD: '05', AIS_TP_CD: '05', AIS_TP_CD_NM: '분양주택', SPL_INF_TP_CD: '050' };

export const createRentalSchedule = (overrides = {}) => ({
  SBD_LGO_NM: '',
  ACP_DTTM: '2027.01.18 10:00 ~ 2027.01.20 16:10',
  SBSC_ACP_ST_DT: '2027.01.18',
  SBSC_ACP_CLSG_DT: '2027.01.20',
  PPR_SBM_OPE_ANC_DT: '2027.02.01',
  PPR_ACP_ST_DT: '2027.02.02',
  PPR_ACP_CLSG_DT: '2027.02.05',
  PZWR_ANC_DT: '2027.04.15',
  CTRT_ST_DT: '2027.05.03',
  CTRT_ED_DT: '9999.12.31',
  ...overrides,
});

export const createSaleSchedule = (label, period) => ({
  HS_SBSC_ACP_TRG_CD_NM: label,
  ACP_DTTM: period,
  PZWR_ANC_DT: '20270201',
  PZWR_PPR_SBM_ST_DT: '20270210',
  PZWR_PPR_SBM_ED_DT: '20270212',
  CTRT_ST_DT: '20270503',
  CTRT_ED_DT: '20270506',
});

export const RENTAL_DETAIL = {
  dsSplScdl: [createRentalSchedule()],
  dsSplScdlNm: [{ SBSC_ACP_CLSG_DT: '접수기간종료일' }],
  dsSbd: [{ LCC_NT_NM: '새빛마을', LGDN_ADR: '경기도 수원시 영통구 새빛로', LGDN_DTL_ADR: '10', DDO_AR: '16.4~59.9' }],
  dsEtcInfo: [
    { ETC_CTS: '○ 자세한 사항은 공고문을 확인하세요.\r\n○ 중복 신청은 모두\r\n  무효 처리됩니다.', CRC_RSN: '' },
  ],
  dsCtrtPlc: [{ CTRT_PLC_ADR: '경기도 성남시 분당구 접수로 1', SIL_OFC_TLNO: '(031)555-0100~1' }],
};

const RENT_REFERENCES = { LS_GMY: '공고문 참조', RFE: '공고문 참조' };

export const RENTAL_SUPPLY = {
  dsList01: [
    { HTY_NNA: '16A(대학생,청년)', DDO_AR: '16.4', HSH_CNT: '300', NOW_HSH_CNT: '120', ...RENT_REFERENCES },
    { HTY_NNA: '36B(신혼부부·한부모)', DDO_AR: '36.75', HSH_CNT: '200', NOW_HSH_CNT: '30', ...RENT_REFERENCES },
  ],
  dsList01Nm: [{ NOW_HSH_CNT: '금회공급 세대수' }],
};

export const createReply = (query, datasets, SS_CODE = 'Y') => [
  200,
  [{ dsSch: [query] }, { ...datasets, resHeader: [{ RS_DTTM: '20270107100000', SS_CODE }] }],
];

export const getDatasetName = ({ path }) => (/Dtl/.test(path) ? 'detail' : /Spl/.test(path) ? 'supply' : 'list');

/** Serves `state`: `{ rows, detail, supply, intercept?(datasetName, query) }`, which a test may change between runs. */
export const createLhHandler = (state) => (request) => {
  const { query } = request;
  const datasetName = getDatasetName(request);
  const reply = state.intercept?.(datasetName, query);
  if (reply) return reply;
  if (datasetName !== 'list') return createReply(query, state[datasetName]);
  const rows = state.rows
    .filter((row) => row.UPP_AIS_TP_CD === query.UPP_AIS_TP_CD)
    .map((row, index, { length }) => ({ ...row, RNUM: String(index + 1), ALL_CNT: String(length) }));
  return createReply(query, { dsList: slicePage(rows, query.PAGE, state.pageSize ?? query.PG_SZ) });
};

/** Parses a list row with the overrides `row` and the datasets `detail` and `supply`. Returns a record or a skip reason. */
export function parseNotice({ row: overrides, detail, supply } = {}) {
  const row = createListRow(overrides);
  const listDeadline = row.CLSG_DT.replaceAll('.', '-');
  const { record, skipReason } = parseLhPayload({
    row,
    detail: { content: detail, listDeadline },
    supply: { content: supply },
  });
  return record ?? skipReason;
}
