import { memoizeByArgument } from './cache.js';
import { listWindowDeadlines } from './deadlines.js';

/**
 * @typedef {object} CalendarEvent
 * @property {string} date
 * @property {string} kind An element of EVENT_KINDS in calendar.js.
 * @property {object} notice
 * @property {?string} time The closing time of a deadline.
 * @property {string[]} labels The application windows that start or close.
 * @property {boolean} [isSingleDay] The windows also open on `date`.
 * @property {boolean} [isBookmarked]
 */

/** Appends `event` with `label`, unless one of `events` has its kind and instant and takes the label instead. */
function mergeEvent(events, event, label) {
  const merged = events.find(
    ({ kind, date, time }) => kind === event.kind && date === event.date && time === event.time,
  );
  if (!merged) events.push(event);
  else if (event.isSingleDay === false) merged.isSingleDay = false;
  const { labels } = merged ?? event;
  if (label && !labels.includes(label)) labels.push(label);
}

function listApplicationEvents(notice) {
  const { applyStart, applyEnd, applyEndTime = null } = notice;
  const events = [];
  const addOpening = ({ startDate, label }) =>
    mergeEvent(events, { date: startDate, kind: 'APPLY_START', notice, time: null, labels: [] }, label);
  const addClosing = ({ startDate, date, time, label }) =>
    mergeEvent(events, { date, kind: 'APPLY_END', notice, time, labels: [], isSingleDay: startDate === date }, label);

  const windows = listWindowDeadlines(notice);
  for (const window of windows) {
    if (window.startDate && window.startDate < window.date) addOpening(window);
    addClosing(window);
  }
  if (applyStart && applyStart < applyEnd && !windows.some(({ startDate }) => startDate === applyStart)) {
    addOpening({ startDate: applyStart });
  }
  if (!windows.some(({ date, time }) => date === applyEnd && (!applyEndTime || time === applyEndTime))) {
    addClosing({ startDate: windows.length === 0 ? applyStart : null, date: applyEnd, time: applyEndTime });
  }
  return events;
}

/**
 * Windows that start on one day, or close at one instant, share an event. A one-day window has only its deadline.
 * An event keeps its identity while its notice does, so a view can tell which days a filter or a sync has changed.
 * @type {(notice: object) => CalendarEvent[]}
 */
export const listNoticeEvents = memoizeByArgument((notice) => {
  if (notice.isPostponed) return [];
  const events = listApplicationEvents(notice);
  if (notice.winnersAt) events.push({ date: notice.winnersAt, kind: 'WINNERS', notice, time: null, labels: [] });
  return events;
});

function isBetweenWindows({ applicationWindows: windows }, date) {
  const endedCount = windows.filter(({ endDate }) => endDate < date).length;
  const laterCount = windows.filter(({ startDate }) => startDate > date).length;
  return endedCount > 0 && laterCount > 0 && endedCount + laterCount === windows.length;
}

/** Whether the notice takes applications on `date`. Without `applyStart` it may, once it is posted. */
export const isOpenOnDate = (notice, date) =>
  date <= notice.applyEnd &&
  date >= (notice.applyStart ?? notice.postedAt) &&
  !notice.isPostponed &&
  !isBetweenWindows(notice, date);
