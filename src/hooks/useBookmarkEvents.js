import { listBookmarkEvents } from '@munpae/domain';
import { useMemo } from 'react';
import useBookmarkEntries from './useBookmarkEntries';

/** Returns the Calendar events of the bookmarks, as `listBookmarkEvents` describes them. */
export default function useBookmarkEvents() {
  const { entries, now } = useBookmarkEntries();
  return useMemo(() => listBookmarkEvents(entries, now), [entries, now]);
}
