import { getEffectiveDeadline, hasDeadlinePassed } from '../deadlines.js';

/** Returns what a user knows after seeing, or being told about, this version of a notice. */
export function createDeadlineSnapshot(notice, windowId, now) {
  const deadline = getEffectiveDeadline(notice, windowId, now);
  return {
    windowId: deadline.windowId,
    date: deadline.date,
    time: deadline.time,
    isWithdrawn: notice.withdrawn,
    noticeUpdatedAt: notice.updatedAt,
  };
}

/**
 * Compares two deadline snapshots. Returns WITHDRAWN, REINSTATED, DEADLINE_CHANGED, or null if there is nothing to
 * announce: a closing time that only became known or unknown, or a correction between two past deadlines.
 */
export function getChangeKind(known, current, now) {
  if (current.isWithdrawn) return known.isWithdrawn ? null : 'WITHDRAWN';
  if (known.isWithdrawn) return hasDeadlinePassed(current, now) ? null : 'REINSTATED';
  if (hasDeadlinePassed(known, now) && hasDeadlinePassed(current, now)) return null;
  const hasTimeChanged = known.time !== null && current.time !== null && known.time !== current.time;
  return known.date !== current.date || hasTimeChanged ? 'DEADLINE_CHANGED' : null;
}
