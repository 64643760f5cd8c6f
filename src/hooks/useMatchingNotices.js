import { filterNotices, isClosed, isNewNotice } from '@munpae/domain';
import { useMemo } from 'react';
import { useClockStore, useNoticeStore } from './stores';
import useEligibilityStatus from './useEligibilityStatus';

/** Returns those of `notices` that match `filters`, including the flags that need the profile or the last visit. */
export default function useMatchingNotices(notices, filters) {
  const today = useClockStore((state) => state.today);
  const newSince = useNoticeStore((state) => (filters.isNewOnly ? state.newSince : null));
  const getEligibilityStatus = useEligibilityStatus();
  return useMemo(() => {
    const candidates = filters.isNewOnly ? notices.filter((notice) => isNewNotice(notice, newSince)) : notices;
    const matches = filterNotices(candidates, filters, today);
    if (getEligibilityStatus && filters.isEligibleOnly) {
      return matches.filter((notice) => !isClosed(notice, today) && getEligibilityStatus(notice) === 'LIKELY_ELIGIBLE');
    }
    if (getEligibilityStatus && filters.hideIneligible) {
      return matches.filter((notice) => getEligibilityStatus(notice) !== 'LIKELY_INELIGIBLE');
    }
    return matches;
  }, [notices, filters, today, newSince, getEligibilityStatus]);
}
