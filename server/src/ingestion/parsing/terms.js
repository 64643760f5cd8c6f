import { parseDate } from './dates.js';
import { listItems, parseEligibilityLine, removeBullet } from './prose.js';
import { normalizeField } from './text.js';
import { listUnique } from './values.js';

const MONTH_PATTERN = /^(\d{4}) ?[-./년]? ?(\d\d?)[.월]?(?: ?\(?예정\)?)?$/;
const REFERENCE_PATTERN = /(공고문|목록|내역|첨부).*(참조|참고|확인)/;

function parseMonth(value) {
  const [, year, month] = normalizeField(value).match(MONTH_PATTERN) ?? [];
  return parseDate(year ? `${year}-${month}-1` : value)?.slice(0, 7) ?? null;
}

/**
 * Returns the `YYYY-MM` on which the complexes of a notice agree, or null. For an occupied complex, sources give the
 * month of its first residents, which says nothing about this notice.
 */
export function parseMoveInMonth(values, postedAt) {
  const months = listUnique(values.map(parseMonth));
  return months.length === 1 && months[0] >= postedAt?.slice(0, 7) ? months[0] : null;
}

const removeReferences = (item) =>
  item.replace(/ ?\([^()]*\)/g, (remark) => (REFERENCE_PATTERN.test(remark) ? '' : remark));

/** Returns a `heading: terms` line for each text of `textsByHeading` that says more than "see the notice". */
export const listLeaseTerms = (textsByHeading) =>
  listUnique(
    Object.entries(textsByHeading).map(([heading, text]) => {
      const items = listItems(text)
        .map((item) => removeReferences(removeBullet(item)))
        .filter((item) => /\d/.test(item) || !REFERENCE_PATTERN.test(item));
      return parseEligibilityLine(heading, items.map((item) => `- ${item.replace(' : ', ' ')}`).join('\n'));
    }),
  );
