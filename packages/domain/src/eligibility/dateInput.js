import { isValidDate, joinDateParts } from '../dates.js';

const DATE_PATTERNS = [
  /^(\d{4}|\d{2})(\d{2})(\d{2})$/,
  /^(\d{4}|\d{2}) (\d{1,2}) (\d{1,2})$/,
  /^(\d{4}) (\d{2})(\d{2})$/,
];

/**
 * Reads a year-first date as people type it. Returns `{ value }`, or `{ error }` with a code that names the cause.
 * A two-digit year is accepted only where one century puts the date between `minDate` and `maxDate`.
 */
export function parseDateInput(input, { minDate, maxDate }) {
  const text = input
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200d.,/\-‐-―·'’년월일생]+/g, ' ')
    .trim();
  const match = DATE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) {
    if (/^\d{1,2} \d{1,2} \d{4}$/.test(text)) return { error: 'DATE_ORDER' };
    return { error: /^[\d ]{1,7}$/.test(text) ? 'DATE_INCOMPLETE' : 'DATE_UNREADABLE' };
  }
  // 199803 or 200111 can be a full year followed by too few digits.
  const leadingYear = text.slice(0, 4);
  if (/^\d{6}$/.test(text) && leadingYear >= minDate.slice(0, 4) && leadingYear <= maxDate.slice(0, 4)) {
    return { error: 'DATE_INCOMPLETE' };
  }

  const [, year, month, day] = match;
  const dates = (year.length === 4 ? [year] : [`19${year}`, `20${year}`])
    .map((fullYear) => joinDateParts(fullYear, month, day))
    .filter(isValidDate);
  if (dates.length === 0) return { error: 'DATE_NONEXISTENT' };
  const datesInRange = dates.filter((date) => date >= minDate && date <= maxDate);
  if (datesInRange.length === 1) return { value: datesInRange[0] };
  if (datesInRange.length > 1) return { error: 'DATE_CENTURY' };
  return { error: dates[dates.length - 1] > maxDate ? 'DATE_TOO_LATE' : 'DATE_TOO_EARLY' };
}
