import { groupBy, memoizeByArgument } from './cache.js';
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

const listGroups = (items, getKey) => [...groupBy(items, getKey).values()];

const listLabels = (periods) => [...new Set(periods.map(({ label }) => label).filter(Boolean))];

function listWindowEvents(notice) {
  const { applyStart, applyEnd, applyEndTime = null } = notice;
  const windows = listWindowDeadlines(notice);
  const closings = [...windows];
  if (!windows.some(({ date, time }) => date === applyEnd && (!applyEndTime || time === applyEndTime))) {
    closings.push({ date: applyEnd, time: applyEndTime });
  }
  const openings = windows.filter(({ startDate, date }) => startDate && startDate < date);
  if (applyStart && applyStart < applyEnd && !windows.some(({ startDate }) => startDate === applyStart)) {
    openings.push({ startDate: applyStart });
  }
  return [
    ...listGroups(openings, ({ startDate }) => startDate).map((group) => ({
      date: group[0].startDate,
      kind: 'APPLY_START',
      notice,
      time: null,
      labels: listLabels(group),
    })),
    ...listGroups(closings, ({ date, time }) => `${date} ${time}`).map((group) => ({
      date: group[0].date,
      kind: 'APPLY_END',
      notice,
      time: group[0].time,
      labels: listLabels(group),
      isSingleDay: group.every(({ startDate, date }) => startDate === date),
    })),
  ];
}

/** The result of `listWindowEvents` for a notice without windows, which most are. */
function listPeriodEvents(notice) {
  const { applyStart, applyEnd, applyEndTime = null } = notice;
  const isSingleDay = applyStart === applyEnd;
  const events = [{ date: applyEnd, kind: 'APPLY_END', notice, time: applyEndTime, labels: [], isSingleDay }];
  if (applyStart && !isSingleDay)
    events.push({ date: applyStart, kind: 'APPLY_START', notice, time: null, labels: [] });
  return events;
}

/**
 * Windows that start on one day, or close at one instant, share an event. A one-day window has only its deadline.
 * An event keeps its identity while its notice does, so a view can tell which days a filter or a sync has changed.
 * @type {(notice: object) => CalendarEvent[]}
 */
export const listNoticeEvents = memoizeByArgument((notice) => {
  if (notice.isPostponed) return [];
  const events = notice.applicationWindows.length > 0 ? listWindowEvents(notice) : listPeriodEvents(notice);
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
