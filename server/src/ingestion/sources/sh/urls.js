export const SH_ORIGIN = 'https://www.i-sh.co.kr';

const BOARD_PATH = '/app/lay2/program/S48T1581C563/www/brd/m_247';

// The parameter, not the board's number, selects the rentals.
export const LIST_PATH = `${BOARD_PATH}/list.do?multi_itm_seq=2`;

export const APPLICATION_URL = `${SH_ORIGIN}/app/index.do`;

export const getPostPath = (seq) => `${BOARD_PATH}/view.do?${new URLSearchParams({ multi_itm_seq: 2, seq })}`;

export const getFileUrl = ({ brdId, seq, fileTp, fileSeq }) =>
  `${SH_ORIGIN}/app/com/file/innoFD.do?${new URLSearchParams({ brdId, seq, fileTp, fileSeq })}`;
