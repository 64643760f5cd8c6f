import { END_OF_DAY } from './dates.js';
import { isClosed } from './status.js';

// An unknown closing time sorts after every known one of that day.
const UNKNOWN_TIME = END_OF_DAY;

/** Orders strings by code unit, which is chronological for dates and times. */
export const compareStrings = (first, second) => (first < second ? -1 : first > second ? 1 : 0);

export const compareTimes = (first, second) => compareStrings(first ?? UNKNOWN_TIME, second ?? UNKNOWN_TIME);

/** `direction` is 1 for ascending keys and -1 for descending ones. Equal keys are ordered by id. */
function sortByKey(notices, getKey, direction) {
  return notices
    .map((notice) => ({ key: getKey(notice), id: notice.id, notice }))
    .sort((first, second) => {
      if (first.key === second.key) return first.id < second.id ? -1 : 1;
      return first.key < second.key ? -direction : direction;
    })
    .map(({ notice }) => notice);
}

const getClosingKey = ({ applyEnd, applyEndTime, isPostponed }) =>
  isPostponed ? 'unknown' : applyEnd + (applyEndTime ?? UNKNOWN_TIME);

/** CLOSING lists unclosed notices by nearest deadline, then postponed ones, then closed ones from the most recent. */
export function sortNotices(notices, sort, today) {
  if (sort === 'NEWEST') return sortByKey(notices, ({ postedAt }) => postedAt, -1);
  const unclosedNotices = notices.filter((notice) => !isClosed(notice, today));
  const closedNotices = notices.filter((notice) => isClosed(notice, today));
  return sortByKey(unclosedNotices, getClosingKey, 1).concat(sortByKey(closedNotices, getClosingKey, -1));
}
