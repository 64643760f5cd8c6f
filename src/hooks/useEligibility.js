import { evaluateEligibility } from '@munpae/domain';
import { useMemo } from 'react';
import { useNoticeStore, useProfileStore } from './stores';

/** Returns the result of `evaluateEligibility` for the saved profile, or null without one. */
export default function useEligibility(notice) {
  const profile = useProfileStore((state) => state.profile);
  const ruleSets = useNoticeStore((state) => state.ruleSets);
  return useMemo(() => profile && evaluateEligibility(notice, profile, ruleSets), [notice, profile, ruleSets]);
}
