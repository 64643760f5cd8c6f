/** Returns the notice's status on a Korean date. Without `applyStart` it is UPCOMING until its last day. */
export function getStatus({ applyStart, applyEnd, winnersAt }, today) {
  if (today <= applyEnd) return today < (applyStart ?? applyEnd) ? 'UPCOMING' : 'OPEN';
  return winnersAt && today >= winnersAt ? 'ANNOUNCED' : 'CLOSED';
}

export const isClosed = (notice, today) => today > notice.applyEnd;

/** Whether the notice belongs in Calendar, Browse and Map. */
export const isListed = (notice) => !notice.withdrawn && !notice.mergedIntoId;

export const formatCountdown = (daysLeft) => (daysLeft === 0 ? 'D-Day' : `D-${daysLeft}`);
