import { createRentTable, createScheduleTable } from '../../../dev/server/documents/noticeBlocks.js';
import { writePdf } from '../../../dev/server/documents/writePdf.js';
import { readPdfPages } from './reading/pdfPages.js';
import { readDocument } from './reading/readDocument.js';

export const TITLE = '수원 새빛마을 행복주택 입주자 모집 (입주자모집공고일: 2027.01.04.)';

export const SCHEDULE = {
  applyStart: '2027-01-18',
  applyEnd: '2027-01-20',
  applyEndTime: '16:00',
  winnersAt: '2027-04-15',
};

export const RENTS = [
  { unitType: '16A', tier: '대학생', depositKrw: 40_000_000, monthlyRentKrw: 160_000 },
  { unitType: '16A', tier: '청년(소득 있음)', depositKrw: 42_360_000, monthlyRentKrw: 169_440 },
  { unitType: '36B', tier: '신혼부부', depositKrw: 110_000_000, monthlyRentKrw: 440_000 },
];

/** Returns the pages of a Layout that have `texts`. */
export const createTextPages = (...texts) =>
  texts.map((text, index) => ({ number: index + 1, key: text.replace(/\s/g, '') }));

/** Writes a PDF with the blocks of `pages`, and resolves to its Extraction without a child process. */
export const readBlocks = async (...pages) =>
  readDocument(await readPdfPages(new Uint8Array(await writePdf(pages)), 300));

/** Resolves to a notice with limits on page 1, RENTS on page 2, and SCHEDULE with `overrides` on page 3. */
export const createNoticePdf = (overrides) =>
  writePdf([
    [TITLE, '• 금회 공고는 입주자격을 완화하여 소득·총자산 요건을 배제합니다.', '• 자동차가액 4,542만원 이하'],
    ['■ 임대조건', createRentTable(RENTS)],
    ['■ 공급일정', createScheduleTable({ ...SCHEDULE, ...overrides })],
  ]);
