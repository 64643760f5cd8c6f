import { countDaysBetween, DAY_MS, toKoreaDate, toTimestamp } from './dates.js';

/** The `windowId` of the notice's own `applyEnd`. */
export const FINAL_WINDOW_ID = 'FINAL';

// Only people who already won a pre-subscription use this window, so it is never the default.
const PRE_SUBSCRIPTION_PATTERN = /사전\s*청약/;

const getFinalDeadline = (notice) => ({
  windowId: FINAL_WINDOW_ID,
  label: null,
  applicantGroups: [],
  startDate: notice.applyStart ?? null,
  date: notice.applyEnd,
  time: notice.applyEndTime ?? null,
});

// A source's schedule can end after its own list deadline. `applyEnd` is the earlier one, and caps every window.
function toDeadline(notice, { id, label, applicantGroups, startDate, endDate, endTime }) {
  const isCapped = endDate > notice.applyEnd;
  return {
    windowId: id,
    label,
    applicantGroups: applicantGroups ?? [],
    startDate: startDate ?? null,
    date: isCapped ? notice.applyEnd : endDate,
    time: (isCapped ? notice.applyEndTime : endTime) ?? null,
  };
}

/** Returns the instant at which a deadline passes: its closing time, or the end of its day if that is unknown. */
export const getClosingTimestamp = ({ date, time }) => (time ? toTimestamp(date, time) : toTimestamp(date) + DAY_MS);

export const hasDeadlinePassed = (deadline, now) => now >= getClosingTimestamp(deadline);

/** Whether the last application day depends on the applicant's window. */
export const hasMultipleDeadlines = (notice) =>
  notice.applicationWindows?.some(({ endDate }) => endDate < notice.applyEnd) ?? false;

/** Returns the deadlines that a user can choose from: the windows, earliest first, then the final deadline. */
export function listDeadlines(notice) {
  const windows = hasMultipleDeadlines(notice) ? notice.applicationWindows : [];
  const deadlines = windows.map((window) => toDeadline(notice, window));
  deadlines.sort((first, second) => getClosingTimestamp(first) - getClosingTimestamp(second));
  return [...deadlines, getFinalDeadline(notice)];
}

/** Returns the deadline of a user who has not chosen a window: the earliest that is still ahead. */
function getDefaultDeadline(notice, now) {
  const isCandidate = (deadline) =>
    !hasDeadlinePassed(deadline, now) && !PRE_SUBSCRIPTION_PATTERN.test(deadline.label ?? '');
  return listDeadlines(notice).find(isCandidate) ?? getFinalDeadline(notice);
}

/**
 * Returns the `windowId` that a new bookmark stores. It is null while the notice has one deadline,
 * so that earlier windows revealed later apply to the user.
 */
export const getDefaultWindowId = (notice, now) =>
  hasMultipleDeadlines(notice) ? getDefaultDeadline(notice, now).windowId : null;

/**
 * Returns the user's own deadline as `{ windowId, label, applicantGroups, startDate, date, time }`.
 * A null `windowId`, or one that the notice no longer has, gives the default deadline.
 */
export function getEffectiveDeadline(notice, windowId, now) {
  if (windowId === FINAL_WINDOW_ID) return getFinalDeadline(notice);
  const window = notice.applicationWindows?.find(({ id }) => id === windowId);
  return window ? toDeadline(notice, window) : getDefaultDeadline(notice, now);
}

/** Returns the deadline to display: the user's own for a bookmarked notice, otherwise the final one. */
export const getDisplayedDeadline = (notice, bookmark, now) =>
  bookmark ? getEffectiveDeadline(notice, bookmark.windowId, now) : getFinalDeadline(notice);

/** Returns the n of D-n, or null after the deadline's day. */
export function getDaysLeft(deadline, now) {
  const daysLeft = countDaysBetween(toKoreaDate(now), deadline.date);
  return daysLeft < 0 ? null : daysLeft;
}
