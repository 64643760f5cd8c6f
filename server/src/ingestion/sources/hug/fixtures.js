/** Returns one dwelling of a round that closes on 2027-01-18 at 17:00. */
export const createDwelling = (overrides = {}) => ({
  COLL_ANNO_DT: '20270106',
  SBSR_RCVI_SDT: '20270106100000',
  SBSR_RCVI_EDT: '20270118170000',
  AREA_DCD_NM: '서울특별시',
  AREA_DTL_DCD_NM: '서울 은평구',
  TMD_NM: '서울특별 은평구 솔내동',
  PROP_KIND_CD2_NM: '오피스텔(주거용)',
  EXUS_ARA: '41.5',
  LEAS_GUAR_WN: '180000000',
  ...overrides,
});
