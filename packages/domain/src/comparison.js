import { isSuspended } from './deadlines.js';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

const getSaleWinnersDate = (notice) => (notice.tenure === 'SALE' && !isSuspended(notice) ? notice.winnersAt : null);

/** Whether `notice` and another of `notices` are sales with the same `winnersAt`, which usually voids both entries. */
export function hasWinnersDateConflict(notice, notices) {
  const date = getSaleWinnersDate(notice);
  return Boolean(date) && notices.some((other) => other.id !== notice.id && getSaleWinnersDate(other) === date);
}
