import { getDaysLeft, getDisplayedDeadline, hasDeadlinePassed } from '@munpae/domain';
import { useShallow } from 'zustand/react/shallow';
import { useClockStore } from './stores';

/** Returns the deadline to display. It re-renders when a value changes, not at every tick of the clock. */
export default function useDeadline(notice, bookmark) {
  return useClockStore(
    useShallow(({ now, today }) => {
      const deadline = getDisplayedDeadline(notice, bookmark, now);
      const { windowId, label, date, time } = deadline;
      const hasPassed = hasDeadlinePassed(deadline, now);
      return { windowId, label, date, time, hasPassed, daysLeft: getDaysLeft(deadline, now), today };
    }),
  );
}
