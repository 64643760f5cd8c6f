import { evaluateEligibility, memoizeByArgument } from '@munpae/domain';
import { useNoticeStore, useProfileStore } from './stores';

// Every list and badge shares one function for a profile, so each notice is evaluated once.
const getStatusGetter = memoizeByArgument((profile) =>
  memoizeByArgument((ruleSets) =>
    memoizeByArgument((notice) => evaluateEligibility(notice, profile, ruleSets).eligibilityStatus),
  ),
);

/** Returns a stable `getEligibilityStatus(notice)`, or null without a profile. */
export default function useEligibilityStatus() {
  const profile = useProfileStore((state) => state.profile);
  const ruleSets = useNoticeStore((state) => state.ruleSets);
  return profile && getStatusGetter(profile)(ruleSets);
}
