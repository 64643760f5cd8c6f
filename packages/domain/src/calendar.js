import { getOrCreate, memoizeByArgument } from './cache.js';
import { isOpenOnDate, listNoticeEvents } from './calendarEvents.js';
import { addDays, addMonths, countDaysBetween, getWeekday } from './dates.js';
import { compareStrings, compareTimes } from './sorting.js';
import { getStatus } from './status.js';

/** In the order of a day's list: what can be missed comes first. */
const EVENT_KINDS = [
  'OWN_DEADLINE',
  'DOCUMENTS_END',
  'CONTRACT_END',
  'DOCUMENTS_START',
  'CONTRACT_START',
  'SHORTLIST',
  'APPLY_END',
  'APPLY_START',
  'WINNERS',
];

// The kind of a notice's event that each kind of bookmark event replaces.
const REPLACED_KINDS = { OWN_DEADLINE: 'APPLY_END', WINNERS: 'WINNERS' };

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

const createList = () => [];

/**
 * Returns a Map from date to that day's unsorted CalendarEvents. `bookmarkEvents` are those of `listBookmarkEvents`:
 * an OWN_DEADLINE appears only if its notice is among `notices`, and the stages of an application always do.
 */
export function buildEventIndex(notices, { bookmarksById = {}, bookmarkEvents = [] } = {}) {
  const eventsByDate = new Map();
  const addEvent = (event) => getOrCreate(eventsByDate, event.date, createList).push(event);
  const addBookmarkedEvent = (event) => addEvent({ ...event, isBookmarked: true });
  notices.forEach((notice) =>
    listNoticeEvents(notice).forEach(bookmarksById[notice.id] ? addBookmarkedEvent : addEvent),
  );

  for (const { date, kind, notice, time = null, label } of bookmarkEvents) {
    if (kind === 'OWN_DEADLINE' && !notices.some(({ id }) => id === notice.id)) continue;
    const events = eventsByDate.get(date) ?? [];
    const index = events.findIndex(
      (event) => event.notice.id === notice.id && event.kind === REPLACED_KINDS[kind] && event.time === time,
    );
    const [replacedEvent] = index >= 0 ? events.splice(index, 1) : [];
    const labels = label ? [label] : (replacedEvent?.labels ?? []);
    addBookmarkedEvent({ ...replacedEvent, date, kind, notice, time, labels });
  }
  return eventsByDate;
}

const sortEvents = memoizeByArgument((events) =>
  [...events].sort(
    (first, second) =>
      Boolean(second.isBookmarked) - Boolean(first.isBookmarked) ||
      EVENT_KINDS.indexOf(first.kind) - EVENT_KINDS.indexOf(second.kind) ||
      compareTimes(first.time, second.time) ||
      compareStrings(first.notice.id, second.notice.id),
  ),
);

/** Returns the events of `date` in display order, those of bookmarked notices first. */
export const listDayEvents = (eventsByDate, date) => (eventsByDate.has(date) ? sortEvents(eventsByDate.get(date)) : []);

/** Returns those of `notices` that take applications on `date` and have no event on it. */
export function listOtherOpenNotices(notices, eventsByDate, date) {
  const eventNoticeIds = new Set(eventsByDate.get(date)?.map(({ notice }) => notice.id));
  return notices.filter((notice) => isOpenOnDate(notice, date) && !eventNoticeIds.has(notice.id));
}

/** Returns a day's dots, one per status and at most three, and the "+n" count of its remaining events. */
export function summarizeEvents(events, today) {
  const statuses = new Set(events.map(({ notice }) => getStatus(notice, today)));
  const dotStatuses = DOT_ORDER.filter((status) => statuses.has(status)).slice(0, MAX_DOT_COUNT);
  return { dotStatuses, overflowCount: events.length - dotStatuses.length };
}

/** Returns `{ kind, count }` for each kind among `events`, in display order. */
export function countEventKinds(events) {
  const counts = {};
  for (const { kind } of events) counts[kind] = (counts[kind] ?? 0) + 1;
  return EVENT_KINDS.filter((kind) => counts[kind]).map((kind) => ({ kind, count: counts[kind] }));
}

/** Returns the first date from `startDate` on that has an event, or null. */
export function findNextEventDate(eventsByDate, startDate) {
  let nextDate = null;
  for (const date of eventsByDate.keys()) {
    if (date >= startDate && (nextDate === null || date < nextDate)) nextDate = date;
  }
  return nextDate;
}
