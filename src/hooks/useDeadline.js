import { getDaysLeft, getEffectiveDeadline, hasDeadlinePassed, isSuspended, isWindowChosen } from '@munpae/domain';
import { useShallow } from 'zustand/react/shallow';
import { useClockStore } from './stores';
import useSuggestedWindow from './useSuggestedWindow';

function getOrigin(notice, bookmark, isSuggested) {
  if (isWindowChosen(notice, bookmark?.windowId)) return 'CHOSEN';
  return isSuggested ? 'SUGGESTED' : 'DEFAULT';
}

/**
 * Returns the effective Deadline with its `origin` (CHOSEN, SUGGESTED or DEFAULT), `hasPassed`, `today` and the
 * `daysLeft` of the card's D-n. It re-renders when a value changes, not at every tick of the clock.
 */
export default function useDeadline(notice, bookmark) {
  const getSuggestedWindowId = useSuggestedWindow();
  return useClockStore(
    useShallow(({ now, today }) => {
      const suggestedWindowId = getSuggestedWindowId(notice, now);
      const { applicantGroups, ...deadline } = getEffectiveDeadline(notice, bookmark?.windowId, now, suggestedWindowId);
      return {
        ...deadline,
        origin: getOrigin(notice, bookmark, deadline.windowId === suggestedWindowId),
        hasPassed: hasDeadlinePassed(deadline, now),
        daysLeft: isSuspended(notice) ? null : getDaysLeft(deadline, now),
        today,
      };
    }),
  );
}
