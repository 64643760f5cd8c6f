// Finds the periods in a line of a board post, and reads them in spite of misprinted years.
import { addDays, countDaysBetween, END_OF_DAY, isValidDate, joinDateParts } from '@munpae/domain';
import { matchesWeekday, parsePeriod, WEEKDAYS } from '../dates.js';

const DATE = String.raw`(?:['‘’\x60] ?)?(?:(\d{4}|[2-9]\d) ?[-./년] ?)?(1[0-2]|0?[1-9]) ?([-./월]) ?(\d\d?)(?![\d:시]| ?순위)(?: ?[.일])?(?: ?\( ?([${WEEKDAYS}]) ?\)\.?)?`;
const TIME = String.raw`(?:오[전후] ?)?\d\d?(?: ?: ?\d\d(?::\d\d)?|시(?!간)(?: ?\d\d?분)?)(?!\d)`;
const SEPARATOR = String.raw`(?: ?부터(?: ?~)?| ?[~∼〜–—-]) ?`;
const END_DAY = String.raw`\d\d? ?(?:일(?!간)(?: ?\(.\))?|\.? ?\([${WEEKDAYS}]\))`;

const DATE_PATTERN = new RegExp(`^${DATE}$`);
const PERIOD_PATTERN = new RegExp(
  String.raw`(?<isUntil>[~∼〜] ?)?(?<![\d.-])(?<start>${DATE})(?:,? ?(?<startTime>${TIME}))?` +
    `(?:${SEPARATOR}(?<end>${DATE}|${END_DAY})(?:,? ?(?<endTime>${TIME}))?)?` +
    `(?:${SEPARATOR}(?<closingTime>${TIME}))?(?<suffix> ?(?:까지|마감|부터|이후|[~∼〜–—]|-(?!-*>)|\\d+일간|, ?${END_DAY}))?`,
  'g',
);
const BRACKETED_HOURS_PATTERN = new RegExp(String.raw`\( ?(${TIME}${SEPARATOR}${TIME}) ?\)`, 'g');
const LAST_DAY = '(?:마지막|마감|최종|종료) ?(?:날|일|당일)';
/** Matches a remark that only gives the closing time of the last day. */
export const LAST_DAY_TIME_PATTERN = new RegExp(
  String.raw`^(?:까지|단|접수|[^가-힣\d])*${LAST_DAY}(?:은|에는|의 경우)?[ :]*(?:${TIME}${SEPARATOR})?(${TIME}) ?(?:까지|에? ?(?:마감|종료)|\)|$)(?!.*(?:서류|도착|취소))`,
);
// A half hour, a Latin meridiem, a second session, or any other time on the last day.
const TIME_QUALIFIER_PATTERN = new RegExp(
  String.raw`^ ?(?:반(?:까지)?(?![가-힣])|[AP]M|, ?${TIME}${SEPARATOR}|\D*${LAST_DAY}\D*${TIME})`,
  'i',
);

// Operators post some notices after they have opened.
const MAX_DAYS_BEFORE_POSTING = 120;
const MAX_DAYS_AHEAD = 240;

/** Returns the text of a matched period, without its times if `suffix` changes their meaning. */
function getPeriodText(match, suffix) {
  const { isUntil = '', start, end, closingTime } = match.groups;
  if (!TIME_QUALIFIER_PATTERN.test(suffix) || !(isUntil || end || closingTime)) return match[0].trim();
  const [, lastDayTime = ''] = suffix.match(LAST_DAY_TIME_PATTERN) ?? [];
  return end ? `${start} ~ ${end} ${lastDayTime}`.trim() : isUntil + start;
}

/** Returns `{ prefix, text, suffix }` for each period of a line: the text since the previous one, its own, the rest. */
export function findPeriods(line) {
  const text = line
    .replace(/\(?(\S)요일\)?/g, '($1)')
    .replace(BRACKETED_HOURS_PATTERN, ' $1')
    .replace(/ +/g, ' ');
  let endIndex = 0;
  return [...text.matchAll(PERIOD_PATTERN)].flatMap((match) => {
    const [, year, , separator, , weekday] = match.groups.start.match(DATE_PATTERN);
    // Otherwise `3.5` and `2-3` would be dates.
    if (!year && !weekday && separator !== '월' && !/\.$/.test(match.groups.start)) return [];
    const prefix = text.slice(endIndex, match.index);
    endIndex = match.index + match[0].length;
    const suffix = text.slice(endIndex);
    return [{ prefix, text: getPeriodText(match, suffix), suffix }];
  });
}

/**
 * Returns `{ date, isMisprinted }`, or null. A year that is absent, or that puts the date outside `range`, is replaced by
 * the one that puts it inside, if the weekday agrees. Without a weekday only an end before its start is repaired.
 */
function resolveDate(text, [earliestDate, latestDate], { isEnd }) {
  const [, year, month, , day, weekday] = text.match(DATE_PATTERN);
  const isInRange = (date) => isValidDate(date) && date >= earliestDate && date <= latestDate;
  const nearestDate = [0, 1]
    .map((offset) => joinDateParts(+earliestDate.slice(0, 4) + offset, month, day))
    .find(isInRange);
  const writtenDate = year ? joinDateParts(year.padStart(4, '20'), month, day) : nearestDate;
  if (!isValidDate(writtenDate)) return null;
  if (isInRange(writtenDate)) return { date: writtenDate, isMisprinted: !matchesWeekday(writtenDate, weekday) };
  // Winners can be announced a year after the notice, and some waiting lists stay open as long.
  if (writtenDate > latestDate && (weekday ? matchesWeekday(writtenDate, weekday) : !nearestDate))
    return { date: writtenDate };
  const isRepairable =
    nearestDate && (weekday ? matchesWeekday(nearestDate, weekday) : isEnd && writtenDate < earliestDate);
  return isRepairable ? { date: nearestDate, isMisprinted: true } : null;
}

// `parsePeriod` reads 24:00 as 23:59 and 00:00 as unset, as the APIs need. People who type them mean midnight.
function applyMidnight(period, closingTime = '') {
  if (/^24(?: ?: ?00|시)$/.test(closingTime)) return { ...period, endTime: END_OF_DAY };
  const isStartOfDay = /^00?(?: ?: ?00|시)$/.test(closingTime) && period.endDate > period.startDate;
  return isStartOfDay ? { ...period, endDate: addDays(period.endDate, -1), endTime: END_OF_DAY } : period;
}

function parseLoneDate(moment, { isUntil, startTime, suffix }, loneDateRole) {
  if (suffix && !/까지|마감/.test(suffix)) return parsePeriod(`${moment} ~`);
  const isEnd = isUntil || suffix || loneDateRole === 'END' || (loneDateRole === 'END_IF_TIMED' && startTime);
  return parsePeriod(isEnd ? `${moment}까지` : moment);
}

/**
 * Reads a text of `findPeriods`, and returns `{ startDate, startTime, endDate, endTime, isMisprinted }`.
 *
 * @param {'END'|'END_IF_TIMED'} [loneDateRole] by default a lone date is one day, or a start if it has a time
 */
export function parsePostPeriod(text, postedAt, loneDateRole) {
  const [{ groups } = {}] = text.matchAll(PERIOD_PATTERN);
  const startRange = [addDays(postedAt, -MAX_DAYS_BEFORE_POSTING), addDays(postedAt, MAX_DAYS_AHEAD)];
  const start = groups && resolveDate(groups.start, startRange, { isEnd: false });
  if (!start) return parsePeriod('');

  const endText = groups.end && !DATE_PATTERN.test(groups.end) ? `${start.date.slice(5, 7)}.${groups.end}` : groups.end;
  const end = endText && resolveDate(endText, [start.date, addDays(start.date, MAX_DAYS_AHEAD)], { isEnd: true });
  if (endText && !end) return parsePeriod(`${start.date} ~`);

  const { startTime, endTime, closingTime } = groups;
  const moments = [[start.date, startTime], [end?.date, endTime], [closingTime]]
    .map((parts) => parts.filter(Boolean).join(' '))
    .filter(Boolean);
  const period =
    moments.length > 1 ? parsePeriod(moments.join(' ~ ')) : parseLoneDate(moments[0], groups, loneDateRole);
  return {
    ...(period.endDate ? applyMidnight(period, closingTime ?? (end ? endTime : startTime)) : period),
    isMisprinted: Boolean(start.isMisprinted || end?.isMisprinted),
  };
}

export const countPeriodDays = ({ startDate, endDate }) =>
  startDate && endDate ? countDaysBetween(startDate, endDate) : 0;
