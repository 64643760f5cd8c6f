// Parts of a notice in the agencies' layouts, for writePdf.
import { formatInteger, formatWeekday, getWeekday } from '@munpae/domain';

const DOWN_PAYMENT_SHARE = 0.05;

/** Returns a date as `2027.01.08.(금)`. */
export const formatPrintedDate = (date) => `${date.replaceAll('-', '.')}.(${formatWeekday(getWeekday(date), 'ko')})`;

/** Returns the schedule with a column per stage. */
export const createScheduleTable = ({ applyStart, applyEnd, applyEndTime, shortlistAt, winnersAt }) => [
  ['신청접수', '서류제출대상자\n발표', '당첨자 발표'],
  [
    `${formatPrintedDate(applyStart)} 10:00\n~ ${formatPrintedDate(applyEnd)} ${applyEndTime}`,
    shortlistAt ? formatPrintedDate(shortlistAt) : '개별 안내',
    formatPrintedDate(winnersAt),
  ],
];

/** Returns the cell of `field` that starts at row `index` and spans the rows with its value, or no cell. */
function listMergedCell(rents, index, fields) {
  const hasSameValues = (rent) => fields.every((field) => rent?.[field] === rents[index][field]);
  if (hasSameValues(rents[index - 1])) return [];
  const rowSpan = [...rents.slice(index), undefined].findIndex((rent) => !hasSameValues(rent));
  return [{ text: rents[index][fields.at(-1)], rowSpan }];
}

/** Returns the table of `rents`: `{ siteName?, unitType, tier?, depositKrw, monthlyRentKrw }`, deposits in 천원. */
export function createRentTable(rents) {
  const labels = Object.entries({ siteName: '단지명', unitType: '주택형', tier: '공급대상' }).filter(
    ([field]) => rents[0][field],
  );
  const fields = labels.map(([field]) => field);
  const listRentCells = (cell) => (rents[0].monthlyRentKrw > 0 ? [cell] : []);
  const rows = rents.map(({ depositKrw, monthlyRentKrw }, index) => {
    const deposit = depositKrw / 1000;
    const downPayment = Math.round(deposit * DOWN_PAYMENT_SHARE);
    return [
      ...fields.flatMap((_, fieldIndex) => listMergedCell(rents, index, fields.slice(0, fieldIndex + 1))),
      ...[deposit, downPayment, deposit - downPayment, ...listRentCells(monthlyRentKrw)].map(formatInteger),
    ];
  });
  return [
    [
      ...labels.map(([, text]) => ({ text, rowSpan: 2 })),
      { text: '임대보증금(천원)', colSpan: 3 },
      ...listRentCells({ text: '월임대료(원)', rowSpan: 2 }),
    ],
    ['계', '계약금', '잔금'],
    ...rows,
  ];
}
