import { getEffectiveDeadline, hasDeadlinePassed, hasWindow } from '../deadlines.js';
import { createScheduleSnapshot } from '../scheduleChanges.js';
import { APPLICATION_KIND, getReminderDeadline } from './kinds.js';

/**
 * @typedef {object} Subscription The deadlines of one notice that a user is reminded of.
 * @property {object} notice
 * @property {string[]} [kinds] APPLICATION by default.
 * @property {string | null} [windowId]
 * @property {string | null} [suggestedWindowId]
 * @property {string | null} [knownSuggestedWindowId] The suggestion in the version that the user knows, if it differs.
 */

/** Returns the record of the version of a Subscription's notice that the user has seen or been told about. */
export function createDeadlineSnapshot({ notice, kinds = [APPLICATION_KIND], windowId = null }, now) {
  const deadline = getEffectiveDeadline(notice, windowId, now);
  return {
    windowId: deadline.windowId,
    date: deadline.date,
    time: deadline.time,
    isWithdrawn: notice.withdrawn,
    noticeUpdatedAt: notice.updatedAt,
    choice: { kinds, windowId },
    schedule: createScheduleSnapshot(notice),
  };
}

/**
 * Returns the schedule in a deadline snapshot. A snapshot without `schedule`, from the first release, records only one
 * application deadline, so the other dates are taken from `notice`.
 */
export function getSnapshotSchedule({ schedule, windowId, date, time, isWithdrawn }, notice) {
  if (schedule) return schedule;
  const windows = notice.applicationWindows.some(({ id }) => id === windowId) ? notice.applicationWindows : [];
  const isFinal = windows.length === 0 || date > notice.applyEnd;
  return {
    ...notice,
    ...(isFinal && { applyEnd: date, applyEndTime: time }),
    applicationWindows: windows.map((window) =>
      window.id === windowId ? { ...window, endDate: date, endTime: time } : window,
    ),
    withdrawn: isWithdrawn,
    isPostponed: false,
  };
}

/** A closing time that only became known or unknown is no move, nor is a correction between two past deadlines. */
function hasMoved({ previous, current }, now) {
  if (hasDeadlinePassed(current, now) && (!previous || hasDeadlinePassed(previous, now))) return false;
  return previous?.date !== current.date || Boolean(previous.time && current.time && previous.time !== current.time);
}

// Both versions are read at the same instant, so a default that has only rolled over is no move.
function listDeadlineMoves(target, knownSchedule, now) {
  const { knownSuggestedWindowId: suggestedWindowId = target.suggestedWindowId } = target;
  const compareVersions = (windowId) => ({
    kind: target.kind,
    previous: getReminderDeadline({ ...target, windowId, suggestedWindowId, notice: knownSchedule }, now),
    current: getReminderDeadline({ ...target, windowId }, now),
  });
  const move = compareVersions(target.windowId);
  if (!move.current || !hasMoved(move, now)) return [];

  // Where a correction has made another window the default, each window is compared with itself.
  const windowIds = [move.current.windowId, move.previous?.windowId];
  const isInBothVersions = (windowId) => hasWindow(knownSchedule, windowId) && hasWindow(target.notice, windowId);
  if (windowIds[0] === windowIds[1] || !windowIds.every(isInBothVersions)) return [move];
  const [first, second] = windowIds.map(compareVersions).filter((windowMove) => hasMoved(windowMove, now));
  if (!first) return [move];
  return second && second.current.date !== first.current.date ? [first, second] : [first];
}

/** Returns `{ kind, current }` for each deadline that is still ahead, or null if all known ones have passed. */
function listUpcomingDeadlines(target, kinds, now) {
  const deadlines = kinds
    .map((kind) => ({ kind, current: getReminderDeadline({ ...target, kind }, now) }))
    .filter(({ current }) => current);
  const upcomingDeadlines = deadlines.filter(({ current }) => !hasDeadlinePassed(current, now));
  return deadlines.length > 0 && upcomingDeadlines.length === 0 ? null : upcomingDeadlines;
}

/**
 * Compares a Subscription's notice with the deadline snapshot `known`. Returns null if there is nothing to announce,
 * or `{ kind, moves }`: WITHDRAWN, HIDDEN, POSTPONED, REINSTATED, RESCHEDULED or DEADLINE_CHANGED, and the deadlines
 * to state, each `{ kind, previous?, current }`.
 */
export function detectChange({ kinds = [APPLICATION_KIND], ...target }, known, now) {
  const { notice } = target;
  const knownSchedule = getSnapshotSchedule(known, notice);
  if (notice.isHidden) {
    const hadReminders = !knownSchedule.withdrawn && (notice.isPostponed || listUpcomingDeadlines(target, kinds, now));
    return hadReminders ? { kind: 'HIDDEN', moves: [] } : null;
  }
  if (notice.withdrawn) {
    return knownSchedule.withdrawn && !knownSchedule.isHidden ? null : { kind: 'WITHDRAWN', moves: [] };
  }
  if (notice.isPostponed) {
    return knownSchedule.isPostponed && !knownSchedule.withdrawn ? null : { kind: 'POSTPONED', moves: [] };
  }
  if (knownSchedule.withdrawn || knownSchedule.isPostponed) {
    const moves = listUpcomingDeadlines(target, kinds, now);
    return moves && { kind: knownSchedule.withdrawn ? 'REINSTATED' : 'RESCHEDULED', moves };
  }
  const moves = kinds.flatMap((kind) => listDeadlineMoves({ ...target, kind }, knownSchedule, now));
  return moves.length > 0 ? { kind: 'DEADLINE_CHANGED', moves } : null;
}
