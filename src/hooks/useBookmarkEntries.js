import { getClosingTimestamp, listDeadlines, toTimestamp } from '@munpae/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useBookmarkStore, useClockStore, useNoticeStore } from './stores';
import useSuggestedWindow from './useSuggestedWindow';

/**
 * Returns `{ entries, now }`: the BookmarkEntries whose notice is on the device, and the last instant at which the day
 * or one of their effective deadlines changed. The result keeps its identity between such instants.
 */
export default function useBookmarkEntries() {
  const getSuggestedWindowId = useSuggestedWindow();
  const bookmarksById = useBookmarkStore((state) => state.bookmarksById);
  const notices = useNoticeStore(
    useShallow(({ noticesById }) => Object.keys(bookmarksById).flatMap((id) => noticesById.get(id) ?? [])),
  );
  const closingTimestamps = useMemo(() => notices.flatMap(listDeadlines).map(getClosingTimestamp), [notices]);
  const now = useClockStore((clock) =>
    Math.max(toTimestamp(clock.today), ...closingTimestamps.filter((timestamp) => timestamp <= clock.now)),
  );
  return useMemo(() => {
    const entries = notices.map((notice) => ({
      notice,
      bookmark: bookmarksById[notice.id],
      suggestedWindowId: getSuggestedWindowId(notice, now),
    }));
    return { entries, now };
  }, [notices, bookmarksById, getSuggestedWindowId, now]);
}
