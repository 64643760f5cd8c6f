import { filterNotices } from '@munpae/domain';
import { useMemo } from 'react';
import { useClockStore } from './stores';
import useEligibilityStatus from './useEligibilityStatus';

/** Returns those of `notices` that match `filters`, including the filter that needs the user's profile. */
export default function useMatchingNotices(notices, filters) {
  const today = useClockStore((state) => state.today);
  const getEligibilityStatus = useEligibilityStatus();
  return useMemo(() => {
    const matches = filterNotices(notices, filters, today);
    if (!filters.hideIneligible || !getEligibilityStatus) return matches;
    return matches.filter((notice) => getEligibilityStatus(notice) !== 'LIKELY_INELIGIBLE');
  }, [notices, filters, today, getEligibilityStatus]);
}
