import { suggestWindowId } from '@munpae/domain';
import { useCallback } from 'react';
import { useNoticeStore, useProfileStore, useServices } from './stores';

/** Returns a stable `getSuggestedWindowId(notice)`, which gives null when the profile does not tell. */
export default function useSuggestedWindow() {
  const { clock } = useServices();
  const profile = useProfileStore((state) => state.profile);
  const ruleSets = useNoticeStore((state) => state.ruleSets);
  return useCallback(
    (notice) => profile && suggestWindowId(notice, profile, ruleSets, clock.now()),
    [profile, ruleSets, clock],
  );
}
