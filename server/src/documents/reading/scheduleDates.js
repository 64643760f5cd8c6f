import { addDays, isValidDate, joinDateParts } from '@munpae/domain/dates';
import { matchesWeekday, parseDate, parseDateTime } from '../../ingestion/parsing/dates.js';
import { groupBy } from '../../ingestion/parsing/values.js';
import { searchPages } from './textSearch.js';

/**
 * @typedef {object} PrintedDate
 * @property {string | null} date Null if it is impossible or its printed weekday is wrong
 * @property {string | null} closingTime The end of the hours that follow it
 * @property {boolean} startsRange Whether the next date ends its period
 * @property {boolean} isOpenEnded Whether it starts a period without an end date
 * @property {boolean} isOffline Whether it is labelled as a day for visits or post
 */

const MAX_DAYS_AFTER_POSTING = 800;

const POSTING_DATE_PATTERN = /(?<!최초(?:입주자)?(?:모집)?)공고일[은:([']{0,3}((?:20)?\d\d[.년]\d\d?[.월]\d\d?)/g;
const DATE_PATTERN =
  /(?<![\d:.,])(?:(20\d\d|[23]\d) ?[.년] ?)?(\d\d?) ?[.월] ?(\d\d?)(?![\d월%㎡]| ?[:시]\s?\d|시) ?([.일])? ?(?:\( ?([일월화수목금토]) ?\))?/g;
// `11.10~12` names its month once.
const DAY_RANGE_PATTERN =
  /(\d\d?)( ?[.월] ?\d\d? ?[.일]? ?(?:\(.\))? ?~ ?)(\d\d?)(?![\d월년시]| ?:| ?\. ?\d\d?(?![\d:]))/g;
const TIME = '(?:오[전후])?\\d\\d?(?::\\d\\d|시(?:\\d\\d?분)?)';
const HOURS_PATTERN = new RegExp(`^[.,([]*(?:(${TIME}|\\d\\d?)(?:부터)?[~-])?(${TIME})(?!간)(~|부터|이후|까지)?`);
// As in `10:00 ~ 별도 공지 시까지`.
const OPEN_RANGE_PATTERN = /^[^~]{0,9}(~(?!'?$|\(?\d|오[전후])|부터(?!~?'?$))/;
const OPENING_PATTERN = new RegExp(`^[^~]{0,9}(~|부터)$|^[.(]*${TIME}(?!\\d|~|-|까지)`);
// A heading such as `온라인/현장` names both channels.
const CHANNEL_PATTERN = /(?:인터넷|온라인|모바일)(?:[/,·및](?:현장|방문))?|(현장|방문|우편)/g;

/** Returns the date that the document most often names as its posting date, which gives other dates their year. */
export function readPostingDate(pages) {
  const dates = searchPages(pages, POSTING_DATE_PATTERN).map(({ groups }) => parseDate(groups[0]));
  const groups = [...groupBy(dates.filter(Boolean), String).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}

function resolveDate([, year, month, day, , weekday], earlierDate, postedAt) {
  const baseYear = Number((postedAt ?? earlierDate)?.slice(0, 4));
  const candidates = year ? [year.padStart(4, '20')] : [baseYear, baseYear + 1];
  const date = candidates
    .map((fullYear) => joinDateParts(fullYear, month, day))
    .find((candidate) => year || candidate >= (postedAt ?? earlierDate));
  const isPlausible = !postedAt || (date >= postedAt && date <= addDays(postedAt, MAX_DAYS_AFTER_POSTING));
  return isValidDate(date) && isPlausible && matchesWeekday(date, weekday) ? date : null;
}

function parseClosingTime(date, textAfter, isRangeEnd) {
  const [, openingTime, time, suffix] = textAfter.match(HOURS_PATTERN) ?? [];
  const isClosing = openingTime || suffix === '까지' || (isRangeEnd && !suffix);
  const closingTime = date && time && isClosing ? parseDateTime(`${date} ${time}`).time : null;
  // `10시~5시` means the afternoon, but does not say so.
  return closingTime >= '10:00' ? closingTime : null;
}

/** Whether a text starts with a date, possibly after a short label. */
export const startsWithDate = (text) =>
  /^(\D|[\d,]+순위){0,14}(\d{2,4} ?[.년] ?)?\d\d? ?[.월] ?\d\d?(?![\d월%㎡])/.test(text);

/**
 * Returns the dates in the text of a schedule cell, in order.
 *
 * @returns {PrintedDate[]}
 */
export function listPrintedDates(cellText, postedAt) {
  const text = cellText.replace(DAY_RANGE_PATTERN, '$1$2$1.$3');
  const getKey = (start, end) => text.slice(start, end).replaceAll(' ', '');
  const isRangeEnd = ({ index }) => /~'?$/.test(getKey(0, index));
  // Without any of these marks, `10.5` is a number.
  const matches = [...text.matchAll(DATE_PATTERN)].filter(
    (match) => match[1] || match[4] || match[5] || isRangeEnd(match),
  );
  const dates = [];
  let textBefore = getKey(0, matches[0]?.index);
  for (const [index, match] of matches.entries()) {
    const textAfter = getKey(match.index + match[0].length, matches[index + 1]?.index);
    const date = resolveDate(match, dates.at(-1)?.date, postedAt);
    const channel = [...textBefore.matchAll(CHANNEL_PATTERN)].at(-1);
    dates.push({
      date,
      closingTime: parseClosingTime(date, textAfter, isRangeEnd(match)),
      isOpenEnded:
        OPEN_RANGE_PATTERN.test(textAfter) ||
        (!matches[index + 1] && OPENING_PATTERN.test(textAfter) && !isRangeEnd(match)),
      startsRange: Boolean(matches[index + 1]) && isRangeEnd(matches[index + 1]),
      isOffline: channel ? Boolean(channel[1]) : Boolean(dates.at(-1)?.isOffline),
    });
    textBefore = textAfter;
  }
  return dates;
}
