import { useCallback } from 'react';
import { getSuggestedWindowId } from '../stores/reminders/selectors';
import { useNoticeStore, useProfileStore } from './stores';

/** Returns a stable `getSuggestedWindowId(notice, now)`, which gives null without a suggestion. */
export default function useSuggestedWindow() {
  const profile = useProfileStore((state) => state.profile);
  const ruleSets = useNoticeStore((state) => state.ruleSets);
  return useCallback((notice, now) => getSuggestedWindowId(notice, { profile, ruleSets }, now), [profile, ruleSets]);
}
