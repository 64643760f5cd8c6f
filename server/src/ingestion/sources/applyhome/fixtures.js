import { slicePage } from '../fixtures.js';

const COMMON_FIELDS = {
  SUBSCRPT_AREA_CODE: '410',
  SUBSCRPT_AREA_CODE_NM: '경기',
  HSSPLY_ADRES: '경기도 안산시 단원구 솔내동 12번지 일원',
  TOT_SUPLY_HSHLDCO: 240,
  RCRIT_PBLANC_DE: '2027-01-04',
  PRZWNER_PRESNATN_DE: '2027-01-28',
  CNTRCT_CNCLS_BGNDE: '2027-03-08',
  CNTRCT_CNCLS_ENDDE: '2027-03-10',
  MDHS_TELNO: '0315550100',
  PBLANC_URL: 'https://applyhome.example/notice',
};

export const createRankPeriod = (rank, area, startDate, endDate = startDate) => ({
  [`GNRL_RNK${rank}_${area}_RCPTDE`]: startDate,
  [`GNRL_RNK${rank}_${area}_ENDDE`]: endDate,
});

/** Returns a public sale whose special supply, rank 1 and rank 2 apply on 18, 19 and 20 January 2027. */
export const createApartmentRow = (overrides = {}) => ({
  ...COMMON_FIELDS,
  HOUSE_MANAGE_NO: '2027000901',
  PBLANC_NO: '2027000901',
  HOUSE_NM: '안산 솔내 B-1블록 공공분양',
  HOUSE_SECD: '01',
  HOUSE_DTL_SECD: '03',
  RENT_SECD: '0',
  RENT_SECD_NM: '분양주택',
  BSNS_MBY_NM: '한국토지주택공사경기남부지역본부',
  PUBLIC_HOUSE_SPCLW_APPLC_AT: 'Y',
  PARCPRC_ULS_AT: 'Y',
  SPECLT_RDN_EARTH_AT: 'N',
  RCEPT_BGNDE: '2027-01-18',
  RCEPT_ENDDE: '2027-01-20',
  SPSPLY_RCEPT_BGNDE: '2027-01-18',
  SPSPLY_RCEPT_ENDDE: '2027-01-18',
  ...createRankPeriod(1, 'CRSPAREA', '2027-01-19'),
  ...createRankPeriod(1, 'ETC_GG', null),
  ...createRankPeriod(1, 'ETC_AREA', '2027-01-19'),
  ...createRankPeriod(2, 'CRSPAREA', '2027-01-20'),
  ...overrides,
});

export const createOfficetelRow = (overrides = {}) => ({
  ...COMMON_FIELDS,
  HOUSE_MANAGE_NO: 2027950901,
  PBLANC_NO: 2027950901,
  HOUSE_NM: '솔내역 스테이',
  HOUSE_SECD: '02',
  HOUSE_SECD_NM: '도시형/오피스텔/생활숙박시설/민간임대',
  HOUSE_DTL_SECD_NM: '오피스텔',
  SEARCH_HOUSE_SECD: '0202',
  BSNS_MBY_NM: '솔내개발(주), 새빛건설(주)',
  SUBSCRPT_RCEPT_BGNDE: '2027-01-11',
  SUBSCRPT_RCEPT_ENDDE: '2027-01-12',
  ...overrides,
});

const UNIT_TYPES = {
  APT: [
    { HOUSE_TY: '084.9900A1', SUPLY_AR: '112.3', LTTOT_TOP_AMOUNT: '125,000', NWWDS_HSHLDCO: 20, YGMN_HSHLDCO: 0 },
    {
      HOUSE_TY: '059.8600 ',
      SUPLY_AR: '80.1',
      LTTOT_TOP_AMOUNT: '48000',
      NWWDS_HSHLDCO: 10,
      OLD_PARNTS_SUPORT_HSHLDCO: 4,
    },
  ],
  URBTY: [{ TP: '34OA', EXCLUSE_AR: '34.5700', SUPLY_AMOUNT: '24000', SUBSCRPT_REQST_AMOUNT: '300' }],
};

/** Serves `state`: `{ APT, URBTY, pageSize?, intercept?(path) }`, which a test may change between runs. */
export const createApplyhomeHandler =
  (state) =>
  ({ path, query }) => {
    const family = path.includes('getAPT') ? 'APT' : 'URBTY';
    const rows = path.endsWith('Mdl') ? UNIT_TYPES[family] : (state[family] ?? []);
    const data = slicePage(rows, query.page, (path.endsWith('Detail') && state.pageSize) || query.perPage);
    return (
      state.intercept?.(path) || [200, { data, currentCount: data.length, matchCount: rows.length, totalCount: 3000 }]
    );
  };
