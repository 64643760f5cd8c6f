/**
 * Returns the notice's status on a Korean date. Without `applyStart` it is UPCOMING until its last day. With
 * `isPostponed` it is UPCOMING on every date, because its dates are the superseded ones.
 */
export function getStatus({ applyStart, applyEnd, winnersAt, isPostponed }, today) {
  if (isPostponed) return 'UPCOMING';
  if (today <= applyEnd) return today < (applyStart ?? applyEnd) ? 'UPCOMING' : 'OPEN';
  return winnersAt && today >= winnersAt ? 'ANNOUNCED' : 'CLOSED';
}

export const isClosed = (notice, today) => !notice.isPostponed && today > notice.applyEnd;

/** Whether the notice belongs in Calendar, Browse and Map. */
export const isListed = (notice) => !notice.withdrawn && !notice.mergedIntoId;

export const formatCountdown = (daysLeft) => (daysLeft === 0 ? 'D-Day' : `D-${daysLeft}`);
