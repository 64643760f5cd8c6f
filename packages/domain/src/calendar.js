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

/**
 * Returns a Map from date to that day's unsorted events, `{ kind, notice, time, label }`.
 * `deadlinesByNoticeId` holds the user's effective deadlines; one that precedes `applyEnd` is an event of its own.
 * A one-day application period is a single APPLY_END event.
 */
export function buildEventIndex(notices, deadlinesByNoticeId = new Map()) {
  const eventsByDate = new Map();
  const addEvent = (date, kind, notice, time = null, label = null) => {
    const event = { kind, notice, time, label };
    const events = eventsByDate.get(date);
    if (events) events.push(event);
    else eventsByDate.set(date, [event]);
  };
  for (const notice of notices) {
    const { applyStart, applyEnd, winnersAt } = notice;
    if (applyStart && applyStart !== applyEnd) addEvent(applyStart, 'APPLY_START', notice);
    addEvent(applyEnd, 'APPLY_END', notice, notice.applyEndTime);
    if (winnersAt) addEvent(winnersAt, 'WINNERS', notice);
    const deadline = deadlinesByNoticeId.get(notice.id);
    if (deadline && deadline.date !== applyEnd) {
      addEvent(deadline.date, 'OWN_DEADLINE', notice, deadline.time, deadline.label);
    }
  }
  return eventsByDate;
}

/** Returns the date after which `buildEventIndex` has no event for a notice. */
export const getLastEventDate = ({ applyEnd, winnersAt }) => (winnersAt > applyEnd ? winnersAt : applyEnd);

export const sortEvents = (events) =>
  [...events].sort(
    (first, second) =>
      EVENT_KINDS.indexOf(first.kind) - EVENT_KINDS.indexOf(second.kind) ||
      compareTimes(first.time, second.time) ||
      compareStrings(first.notice.id, second.notice.id),
  );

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
