import { getOrCreate, memoizeByArgument } from './cache.js';
import { addDays, addMonths, countDaysBetween, getWeekday } from './dates.js';
import { compareStrings, compareTimes } from './sorting.js';
import { getStatus } from './status.js';

/** In the order of a day's list: what can be missed comes first. */
const EVENT_KINDS = ['OWN_DEADLINE', 'APPLY_END', 'APPLY_START', 'WINNERS'];

const DOT_ORDER = ['OPEN', 'UPCOMING', 'ANNOUNCED', 'CLOSED'];
const MAX_DOT_COUNT = 3;

/** Returns the weeks, Sunday first, that cover a `YYYY-MM` month, each as seven dates. */
export function buildMonthGrid(month) {
  const firstDate = `${month}-01`;
  const gridStart = addDays(firstDate, -getWeekday(firstDate));
  const weekCount = Math.ceil(countDaysBetween(gridStart, addMonths(firstDate, 1)) / 7);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => addDays(gridStart, weekIndex * 7 + dayIndex)),
  );
}

// An event keeps its identity while its notice does, so a view can tell which days a filter or a sync has changed.
const listNoticeEvents = memoizeByArgument((notice) => {
  const { applyStart, applyEnd, applyEndTime, winnersAt } = notice;
  const createEvent = (date, kind, time = null) => ({ date, kind, notice, time, label: null });
  const events = [createEvent(applyEnd, 'APPLY_END', applyEndTime)];
  if (applyStart && applyStart !== applyEnd) events.unshift(createEvent(applyStart, 'APPLY_START'));
  if (winnersAt) events.push(createEvent(winnersAt, 'WINNERS'));
  return events;
});

/**
 * Returns a Map from date to that day's unsorted events, `{ date, kind, notice, time, label }`.
 * `deadlinesByNoticeId` holds the user's effective deadlines; one that precedes `applyEnd` is an event of its own.
 * A one-day application period is a single APPLY_END event.
 */
export function buildEventIndex(notices, deadlinesByNoticeId = new Map()) {
  const eventsByDate = new Map();
  const addEvent = (event) => getOrCreate(eventsByDate, event.date, () => []).push(event);
  for (const notice of notices) {
    listNoticeEvents(notice).forEach(addEvent);
    const deadline = deadlinesByNoticeId.get(notice.id);
    if (deadline && deadline.date !== notice.applyEnd) {
      addEvent({ date: deadline.date, kind: 'OWN_DEADLINE', notice, time: deadline.time, label: deadline.label });
    }
  }
  return eventsByDate;
}

/** Returns the last date on which any of `notices` has an event. */
export const findLastEventDate = (notices) =>
  notices.flatMap(listNoticeEvents).reduce((lastDate, { date }) => (date > lastDate ? date : lastDate), '');

const sortEvents = memoizeByArgument((events) =>
  [...events].sort(
    (first, second) =>
      EVENT_KINDS.indexOf(first.kind) - EVENT_KINDS.indexOf(second.kind) ||
      compareTimes(first.time, second.time) ||
      compareStrings(first.notice.id, second.notice.id),
  ),
);

/** Returns the events of `date` in display order. */
export const listDayEvents = (eventsByDate, date) => (eventsByDate.has(date) ? sortEvents(eventsByDate.get(date)) : []);

/** Returns a day's dots, one per status and at most three, and the "+n" count of its remaining events. */
export function summarizeEvents(events, today) {
  const statuses = new Set(events.map(({ notice }) => getStatus(notice, today)));
  const dotStatuses = DOT_ORDER.filter((status) => statuses.has(status)).slice(0, MAX_DOT_COUNT);
  return { dotStatuses, overflowCount: events.length - dotStatuses.length };
}

/** Returns the first date from `startDate` on that has an event, or null. */
export function findNextEventDate(eventsByDate, startDate) {
  let nextDate = null;
  for (const date of eventsByDate.keys()) {
    if (date >= startDate && (nextDate === null || date < nextDate)) nextDate = date;
  }
  return nextDate;
}
