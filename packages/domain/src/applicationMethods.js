import { countDaysBetween } from './dates.js';

const WINDOW_LABEL_PATTERNS = { ONLINE: /온라인|인터넷/, IN_PERSON: /현장|방문/, POSTAL: /우편/ };

// A road name and building number, or a neighbourhood and lot number.
const STREET_ADDRESS_PATTERNS = [/^.*?[로길]\s*\d+(-\d+)?(?=$|[\s,(])/, /^.*?[가-힣][동리]\s*\d+(-\d+)?(?=$|[\s,(번])/];

/** Returns how many days before the notice a method closes: 0 for an earlier time that day, null if it does not. */
export function countDaysEarlier({ applyEnd, applyEndTime }, { endDate, endTime }) {
  if (!endDate || endDate > applyEnd) return null;
  if (endDate < applyEnd) return countDaysBetween(endDate, applyEnd);
  return endTime && applyEndTime && endTime < applyEndTime ? 0 : null;
}

/** Returns the element of `applicationWindows` that is the period of a method, or undefined. */
export const findMethodWindow = ({ applicationWindows }, { kind, endDate, endTime }) =>
  applicationWindows.find(
    (window) =>
      WINDOW_LABEL_PATTERNS[kind].test(window.label) &&
      window.endDate === endDate &&
      (!endTime || !window.endTime || window.endTime === endTime),
  );

/** Returns an address without the office name and floor that follow it, with which a map search finds nothing. */
export const getSearchableAddress = (address) =>
  STREET_ADDRESS_PATTERNS.map((pattern) => pattern.exec(address)?.[0]).find(Boolean) ?? address;
