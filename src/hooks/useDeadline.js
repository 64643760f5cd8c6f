import { getDaysLeft, getDisplayedDeadline, getEffectiveDeadline, hasDeadlinePassed } from '@munpae/domain';
import { useShallow } from 'zustand/react/shallow';
import { useClockStore } from './stores';

/**
 * Returns the effective deadline, and the `daysLeft` of the card's D-n.
 * It re-renders when a value changes, not at every tick of the clock.
 */
export default function useDeadline(notice, bookmark) {
  return useClockStore(
    useShallow(({ now, today }) => {
      const { applicantGroups, ...deadline } = getEffectiveDeadline(notice, bookmark?.windowId, now);
      const daysLeft = getDaysLeft(getDisplayedDeadline(notice, bookmark, now), now);
      return { ...deadline, hasPassed: hasDeadlinePassed(deadline, now), daysLeft, today };
    }),
  );
}
