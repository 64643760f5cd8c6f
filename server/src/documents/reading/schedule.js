import { addDays } from '@munpae/domain/dates';
import { compareStrings } from '@munpae/domain/sorting';
import { findMaximum, findMinimum, groupBy } from '../../ingestion/parsing/values.js';
import { listPrintedDates, readPostingDate } from './scheduleDates.js';
import { listScheduleEntries } from './scheduleTables.js';
import { createFinding, findUnanimous } from './textSearch.js';

const MAX_DAYS_BETWEEN_RANKS = 21;

function toPeriod(entries) {
  const dates = entries.flatMap((entry) => entry.dates);
  const values = dates.map(({ date }) => date);
  return { start: findMinimum(values), end: findMaximum(values), dates, page: entries[0].page };
}

/** Returns the period of the page or line that contains all others, which can each give a single rank or channel. */
function findOverallPeriod(entries) {
  const periods = [...groupBy(entries, (entry) => (entry.isInline ? entry : entry.page)).values()].map(toPeriod);
  if (periods.some(({ dates }) => dates.some(({ date }) => !date))) return undefined;
  const period = periods.find(({ start, end }) => periods.every((other) => start <= other.start && other.end <= end));
  // A table that ends long after all the others has probably taken in a later stage.
  const otherEnd = findMaximum(periods.filter((other) => other !== period).map(({ end }) => end));
  return otherEnd && period?.end > addDays(otherEnd, MAX_DAYS_BETWEEN_RANKS) ? undefined : period;
}

// Visits often end earlier than online applications on the same day.
function findClosingTime(entries, applyEnd) {
  const lastDays = entries.flatMap(({ dates }) => dates).filter(({ date }) => date === applyEnd);
  const onlineDays = lastDays.filter(({ isOffline }) => !isOffline);
  const timedDays = (onlineDays.length > 0 ? onlineDays : lastDays).filter(({ closingTime }) => closingTime);
  return findUnanimous(timedDays.map((day) => createFinding(day.closingTime, day)));
}

/** Returns the first day on which the applications of some rank, group or complex end, if that is before `applyEnd`. */
function findFirstDeadline(entries, applyEnd) {
  const [day] = entries
    .flatMap(({ dates }) => dates)
    .filter(({ date, startsRange, isOffline }) => date < applyEnd && !startsRange && !isOffline)
    .sort((first, second) => compareStrings(first.date, second.date));
  return createFinding(day?.date, day);
}

function readPeriod(entries) {
  // A labelled line can stand in the section of one supply type, or of a later stage.
  const tableEntries = entries.filter(({ isInline }) => !isInline);
  const period = findOverallPeriod(tableEntries.length > 0 ? tableEntries : entries);
  if (!period) return {};
  const applyStart = createFinding(period.start, period);
  const isOpenEnded = entries.some(({ dates }) => dates.some((day) => day.isOpenEnded && day.date >= period.end));
  if (isOpenEnded) return { applyStart };
  return {
    applyStart,
    applyEnd: createFinding(period.end, period),
    applyEndTime: findClosingTime(entries, period.end),
    firstDeadline: findFirstDeadline(tableEntries, period.end),
  };
}

/** Returns a Finding for each date of the application period and for the winners' date, where certain. */
export function readSchedule(pages, cells) {
  const postedAt = readPostingDate(pages);
  const entries = listScheduleEntries(cells)
    .map((entry) => ({
      ...entry,
      dates: listPrintedDates(entry.text, postedAt).map((day) => ({ ...day, page: entry.page })),
    }))
    .filter(({ dates }) => dates.length > 0);
  const listEntries = (stage) => entries.filter((entry) => entry.stage === stage);
  const period = readPeriod(listEntries('APPLICATION'));
  const announcements = listEntries('WINNERS').flatMap(({ dates }) => dates);
  const winnersAt = findUnanimous(announcements.map((day) => createFinding(day.date, day)));
  // The application column can have taken in the dates of a later stage.
  if (announcements.some(({ date }) => date && date <= period.applyEnd?.value))
    return { applyStart: period.applyStart };
  return { ...period, winnersAt: winnersAt?.value > (period.applyStart?.value ?? postedAt) ? winnersAt : undefined };
}
