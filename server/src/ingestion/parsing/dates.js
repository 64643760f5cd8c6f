import { getWeekday, isValidDate, isValidTime, joinDateParts } from '@munpae/domain/dates';
import { normalizeField, replaceRemarks } from './text.js';

// Years outside this range, such as 0001, 2099 and 9999, are placeholders for an undecided date.
const MIN_YEAR = 2000;
const MAX_YEAR = 2089;
const EARLIEST_OPENING_HOUR = 8;
const CLOSING = { isClosing: true };

const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(?: ?(\d\d)(\d\d)(?:\d\d)?)?(?!\d)/;
const DATE_PATTERN = /^['‘’`]?(\d{4}|\d\d(?= ?[.년])) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?)(?![\d:시])[일. ]*T?(.*)$/;
const MONTH_DAY_PATTERN = /^(\d\d?) ?[-./월] ?(\d\d?)(?![\d:시])[일. ]*(.*)$/;
const TIME_PATTERN = /^(오전|오후)? ?(\d\d?) ?(?:: ?(\d\d)(?::\d\d(?:\.\d+)?)?(?:\+09:?00)?|시(?: ?(\d\d?)분)?)$/;
const RANGE_SEPARATOR_PATTERN = /부터(?: ?~)?|[~∼〜–—]| - /;

const UNKNOWN_DATE_TIME = { date: null, time: null };

/** The syllable of each weekday, from Sunday. */
export const WEEKDAYS = '일월화수목금토';

/** Whether a valid `date` falls on the printed `weekday`, or none is printed. */
export const matchesWeekday = (date, weekday) => !weekday || WEEKDAYS[getWeekday(date)] === weekday;

const padNumber = (value) => String(value).padStart(2, '0');

// Parentheses hold weekdays and remarks such as a lunch break.
const removeRemarks = (value) =>
  replaceRemarks(normalizeField(value), ' ')
    .replace(/[※*].*/, '')
    .replace(/\s+/g, ' ')
    .trim();

const removeSuffix = (value) => removeRemarks(value).replace(/ ?(까지|이후|예정|마감)$/, '');

/**
 * Returns `HH:mm` for `17:00`, `17:00:00`, `17시 30분` or `오후 5시`, otherwise null. An hour of one digit without 오전 or
 * 오후 can be either, unless it is a usual opening hour.
 */
function parseTime(value, { isClosing = false } = {}) {
  const [, meridiem, hour, minute, spelledMinute] = removeSuffix(value).match(TIME_PATTERN) ?? [];
  if (!hour) return null;
  if (!meridiem && hour.length === 1 && (isClosing || hour < EARLIEST_OPENING_HOUR)) return null;
  // People write it for both noon and midnight.
  if (meridiem === '오전' && hour === '12') return null;
  const hourOfDay = meridiem === '오후' && hour < 12 ? Number(hour) + 12 : hour;
  const time = `${padNumber(hourOfDay)}:${padNumber(minute ?? spelledMinute ?? 0)}`;
  if (time === '24:00') return '23:59';
  // Sources fill an unset time with zeros.
  return isValidTime(time) && time !== '00:00' ? time : null;
}

function createDateTime([year, month, day], timeText, options) {
  const date = joinDateParts(year, month, day);
  // Other trailing text, such as a second date or a foreign time zone, changes what the date means.
  const hasUnknownSuffix = timeText !== '' && !TIME_PATTERN.test(timeText);
  if (hasUnknownSuffix || year < MIN_YEAR || year > MAX_YEAR || !isValidDate(date)) return UNKNOWN_DATE_TIME;
  return { date, time: parseTime(timeText, options) };
}

/** Reads a year-first date with an optional time. Both are null for an impossible or placeholder date. */
export function parseDateTime(value, options) {
  const text = removeSuffix(value).replace(
    COMPACT_PATTERN,
    (_match, year, month, day, hour, minute) => `${year}-${month}-${day}${hour ? ` ${hour}:${minute}` : ''}`,
  );
  const [, year, month, day, timeText] = text.match(DATE_PATTERN) ?? [];
  return year ? createDateTime([year.padStart(4, '20'), month, day], timeText, options) : UNKNOWN_DATE_TIME;
}

export const parseDate = (value) => parseDateTime(value).date;

function getEndYear(value) {
  const endText = removeRemarks(value).split(RANGE_SEPARATOR_PATTERN).at(-1).trim();
  return Number(endText.match(/^(\d{4})(?:\d{4}|\D)/)?.[1]);
}

/** Returns the year of a placeholder such as 2099-12-31 if every date or period of `values` ends in one, else null. */
export function findPlaceholderYear(values) {
  const years = values.map(getEndYear);
  return years.length > 0 && years.every((year) => year > MAX_YEAR) ? years[0] : null;
}

function createPeriod(start, end) {
  const { date, time } = start.date > end.date ? UNKNOWN_DATE_TIME : start;
  const closesBeforeOpening = date === end.date && end.time < time;
  return { startDate: date, startTime: time, endDate: end.date, endTime: closesBeforeOpening ? null : end.time };
}

/** Returns `{ startDate, startTime, endDate, endTime }` for two fields. A start after the end is unknown. */
export const parsePeriodFields = (startValue, endValue) =>
  createPeriod(parseDateTime(startValue), parseDateTime(endValue, CLOSING));

function parsePeriodEnd(text, start, options) {
  const end = parseDateTime(text, options);
  if (end.date || !start.date) return end;
  if (TIME_PATTERN.test(removeSuffix(text))) return { date: start.date, time: parseTime(text, options) };
  const [, month, day, timeText] = removeSuffix(text).match(MONTH_DAY_PATTERN) ?? [];
  if (!month) return UNKNOWN_DATE_TIME;
  const [startYear, startMonth] = start.date.split('-').map(Number);
  // An earlier month means the next year only across a year's end. Otherwise it is a typing error.
  if (month < startMonth && startMonth - month < 6) return UNKNOWN_DATE_TIME;
  return createDateTime([month < startMonth ? startYear + 1 : startYear, month, day], timeText, options);
}

/** Reads a period such as `2026.11.16 10:00 ~ 11.17 17:00` or `26.12.09.(수) 10:00~17:00`. A lone date is one day. */
export function parsePeriod(value) {
  const [startText, endText, closingTimeText] = removeRemarks(value).split(RANGE_SEPARATOR_PATTERN);
  const start = parseDateTime(startText);
  if (endText === undefined) {
    if (/(까지|마감)$/.test(startText)) return createPeriod(UNKNOWN_DATE_TIME, parseDateTime(startText, CLOSING));
    return createPeriod(start, /(이후|시|분)$/.test(startText) || start.time ? UNKNOWN_DATE_TIME : start);
  }
  // In `12.09 ~ 12.11 10:00~17:00` the times are the opening hours of each day.
  const end = parsePeriodEnd(endText, start, { isClosing: closingTimeText === undefined });
  if (closingTimeText === undefined || !end.date) return createPeriod(start, end);
  return createPeriod(
    { ...start, time: start.date && end.time },
    { ...end, time: parseTime(closingTimeText, CLOSING) },
  );
}
