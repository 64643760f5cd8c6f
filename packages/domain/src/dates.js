// Dates are `YYYY-MM-DD` and times `HH:mm`, both in Korea time; instants are epoch milliseconds.
// Korea has no daylight saving time, so a fixed offset is exact and needs no Intl support.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const KOREA_OFFSET_MS = 9 * HOUR_MS;

const parseUtcDate = (date) => Date.UTC(+date.slice(0, 4), +date.slice(5, 7) - 1, +date.slice(8, 10));
const formatUtcDate = (timestamp) => new Date(timestamp).toISOString().slice(0, 10);

/** Returns the `YYYY-MM-DD` of a four-digit year, a month and a day, as numbers or digits. It may be invalid. */
export const joinDateParts = (...parts) => parts.map((part) => String(part).padStart(2, '0')).join('-');

export const isValidDate = (value) =>
  typeof value === 'string' && /^\d{4}-\d{2}-\d{2}$/.test(value) && formatUtcDate(parseUtcDate(value)) === value;

export const isValidTime = (value) => typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

/** The closing time of a period that includes its whole last day. `toTimestamp` reads it as the next midnight. */
export const END_OF_DAY = '24:00';

export const isValidClosingTime = (value) => isValidTime(value) || value === END_OF_DAY;

export const toKoreaDate = (timestamp) => formatUtcDate(timestamp + KOREA_OFFSET_MS);

export const toKoreaTime = (timestamp) => new Date(timestamp + KOREA_OFFSET_MS).toISOString().slice(11, 16);

/** Returns the instant of a Korean date and time. */
export const toTimestamp = (date, time = '00:00') =>
  parseUtcDate(date) + time.slice(0, 2) * HOUR_MS + time.slice(3, 5) * MINUTE_MS - KOREA_OFFSET_MS;

export const addDays = (date, dayCount) => formatUtcDate(parseUtcDate(date) + dayCount * DAY_MS);

/** Returns `endDate - startDate` in calendar days. */
export const countDaysBetween = (startDate, endDate) => (parseUtcDate(endDate) - parseUtcDate(startDate)) / DAY_MS;

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekday = (date) => new Date(parseUtcDate(date)).getUTCDay();

/** Returns the `YYYY-MM` month of a date. */
export const toMonth = (date) => date.slice(0, 7);

/** Adds calendar months to a date, clamping the day to the length of the target month. */
export function addMonths(date, monthCount) {
  const year = +date.slice(0, 4);
  const monthIndex = +date.slice(5, 7) - 1 + monthCount;
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
  return formatUtcDate(Date.UTC(year, monthIndex, Math.min(+date.slice(8, 10), lastDay)));
}

/** Returns the earliest `applyEnd` that the API lists and the device cache keeps. */
export const getRetentionStartDate = (today) => addMonths(today, -12);
