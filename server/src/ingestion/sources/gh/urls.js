export const GH_ORIGIN = 'https://apply.gh.or.kr';
export const MAIN_PAGE_PATH = '/co/coa/selectMainView.do';

export const getListPath = (board) => `/sb/sr/${board}/selectPbancRentHouseList.do`;

export const getDetailPath = ({ board, pbancNo, pbancKndCd }) =>
  `/sb/sr/${board}/selectPbancDetailView.do?${new URLSearchParams({ pbancNo, pbancKndCd, previewYn: 'N' })}`;
