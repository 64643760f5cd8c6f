import { isClosed } from './status.js';

/** Orders strings by code unit, which is chronological for dates and times. */
export const compareStrings = (first, second) => (first < second ? -1 : first > second ? 1 : 0);

// An unknown closing time sorts after every known one of that day.
export const compareTimes = (first, second) => compareStrings(first ?? '24:00', second ?? '24:00');

function compareByClosing(first, second, today) {
  const isFirstClosed = isClosed(first, today);
  if (isFirstClosed !== isClosed(second, today)) return isFirstClosed ? 1 : -1;
  const order =
    compareStrings(first.applyEnd, second.applyEnd) || compareTimes(first.applyEndTime, second.applyEndTime);
  return isFirstClosed ? -order : order;
}

const compareByPosting = (first, second) => compareStrings(second.postedAt, first.postedAt);

/** CLOSING lists unclosed notices by nearest deadline, then closed ones from the most recent. */
export function sortNotices(notices, sort, today) {
  const compareNotices = sort === 'NEWEST' ? compareByPosting : compareByClosing;
  return [...notices].sort(
    (first, second) => compareNotices(first, second, today) || compareStrings(first.id, second.id),
  );
}
