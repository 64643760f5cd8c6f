import { memoizeByArgument } from './cache.js';
import { countDaysBetween, DAY_MS, toKoreaDate, toTimestamp } from './dates.js';
import { compareTimes } from './sorting.js';

/**
 * @typedef {object} Deadline
 * @property {string} windowId The id of an application window, or FINAL_WINDOW_ID.
 * @property {string | null} label
 * @property {string[]} applicantGroups
 * @property {string | null} startDate
 * @property {string} date
 * @property {string | null} time
 * @property {boolean} isRestricted Few applicants may use it, so it can be chosen but is never a default.
 */

/** The `windowId` of the notice's own `applyEnd`. */
export const FINAL_WINDOW_ID = 'FINAL';

const PRE_SUBSCRIPTION_PATTERN = /사전\s*청약/;

// A window id is `<kind>`, or `<kind>-<label hash>[-<index>]` while its kind has several periods.
const WINDOW_ID_PATTERN = /^(other-[0-9a-f]{8}|.*?)(?:-[0-9a-f]{8}(?:-\d+)?)?$/s;

export const getWindowKind = (windowId) => WINDOW_ID_PATTERN.exec(windowId)[1];

const getFinalDeadline = (notice) => ({
  windowId: FINAL_WINDOW_ID,
  label: null,
  applicantGroups: [],
  startDate: notice.applyStart ?? null,
  date: notice.applyEnd,
  time: notice.applyEndTime ?? null,
  isRestricted: false,
});

const isRestrictedWindow = ({ isRestricted, label }) =>
  Boolean(isRestricted) || PRE_SUBSCRIPTION_PATTERN.test(label ?? '');

// A source's schedule can end after its own list deadline. `applyEnd` is the earlier one, and caps every window.
function toDeadline(notice, window) {
  const isCapped = window.endDate > notice.applyEnd;
  return {
    windowId: window.id,
    label: window.label,
    applicantGroups: window.applicantGroups ?? [],
    startDate: window.startDate ?? null,
    date: isCapped ? notice.applyEnd : window.endDate,
    time: (isCapped ? notice.applyEndTime : window.endTime) ?? null,
    isRestricted: isRestrictedWindow(window),
  };
}

/** Returns the instant at which a deadline passes: its closing time, or the end of its day if that is unknown. */
export const getClosingTimestamp = ({ date, time }) => (time ? toTimestamp(date, time) : toTimestamp(date) + DAY_MS);

export const hasDeadlinePassed = (deadline, now) => now >= getClosingTimestamp(deadline);

/** Whether the notice's dates do not apply, because it is withdrawn or postponed. */
export const isSuspended = (notice) => Boolean(notice.withdrawn || notice.isPostponed);

/** Returns the Deadline of every application window, earliest first. */
export const listWindowDeadlines = (notice) =>
  (notice.applicationWindows ?? [])
    .map((window) => toDeadline(notice, window))
    .sort((first, second) => getClosingTimestamp(first) - getClosingTimestamp(second));

/** Returns the windows that close before the final deadline, by date or by time. */
function listEarlierWindows({ applicationWindows, applyEnd, applyEndTime }) {
  const windows = applicationWindows ?? [];
  const isBeforeLastClosingTime = (time) =>
    applyEndTime
      ? compareTimes(time, applyEndTime) < 0
      : windows.some(({ endDate, endTime }) => endDate === applyEnd && compareTimes(time, endTime) < 0);
  return windows.filter(
    ({ endDate, endTime }) => endDate < applyEnd || (endDate === applyEnd && isBeforeLastClosingTime(endTime)),
  );
}

/** Whether there is a deadline to choose besides the final one. */
export const hasMultipleDeadlines = (notice) => listEarlierWindows(notice).length > 0;

/** Whether the closing instant depends on the applicant's window, restricted windows aside. */
export const needsWindowChoice = (notice) => !listEarlierWindows(notice).every(isRestrictedWindow);

/** Returns the Deadlines that a user can choose from: the windows, earliest first, then the final deadline. */
export const listDeadlines = memoizeByArgument((notice) => [
  ...(hasMultipleDeadlines(notice) ? listWindowDeadlines(notice) : []),
  getFinalDeadline(notice),
]);

export const hasWindow = (notice, windowId) =>
  windowId === FINAL_WINDOW_ID || (notice.applicationWindows ?? []).some(({ id }) => id === windowId);

/** Whether `windowId` identifies one deadline of the notice: that window, or the single one that its kind has become. */
export const isWindowChosen = (notice, windowId) =>
  Boolean(windowId) && (hasWindow(notice, windowId) || hasWindow(notice, getWindowKind(windowId)));

/** Returns the Deadline of `windowId`; while that window is absent, the earliest of its kind, if there is one. */
function findChosenDeadline(notice, windowId) {
  if (windowId === FINAL_WINDOW_ID) return getFinalDeadline(notice);
  const window = notice.applicationWindows?.find(({ id }) => id === windowId);
  if (window) return toDeadline(notice, window);
  return listWindowDeadlines(notice).find((deadline) => getWindowKind(deadline.windowId) === getWindowKind(windowId));
}

/**
 * Returns the user's own Deadline: that of the chosen `windowId`; else that of `suggestedWindowId`, while it is ahead;
 * else the next one ahead.
 */
export function getEffectiveDeadline(notice, windowId, now, suggestedWindowId = null) {
  const chosenDeadline = windowId ? findChosenDeadline(notice, windowId) : undefined;
  if (chosenDeadline) return chosenDeadline;
  const deadlines = listDeadlines(notice);
  const candidates = deadlines.filter((deadline) => !deadline.isRestricted && !hasDeadlinePassed(deadline, now));
  return candidates.find((deadline) => deadline.windowId === suggestedWindowId) ?? candidates[0] ?? deadlines.at(-1);
}

/** Returns the n of D-n, or null after the deadline's day. */
export function getDaysLeft(deadline, now) {
  const daysLeft = countDaysBetween(toKoreaDate(now), deadline.date);
  return daysLeft < 0 ? null : daysLeft;
}
