import { buildEventIndex, getEffectiveDeadline, toTimestamp } from '@munpae/domain';
import { useMemo } from 'react';
import { useClockStore, useNoticeStore, useStores } from './stores';
import useDeferredFilters, { selectCalendarFilters } from './useDeferredFilters';
import useDeferredStore from './useDeferredStore';
import useMatchingNotices from './useMatchingNotices';

const selectBookmarks = (state) => state.bookmarksById;

/** Returns a Map from date to the events of the notices that match the Calendar's filters. */
export default function useCalendarEvents() {
  const today = useClockStore((state) => state.today);
  const filters = useDeferredFilters(selectCalendarFilters);
  const bookmarksById = useDeferredStore(useStores().bookmarks, selectBookmarks);
  const notices = useMatchingNotices(
    useNoticeStore((state) => state.listedNotices),
    filters,
  );
  return useMemo(() => {
    const deadlines = notices
      .filter(({ id }) => bookmarksById[id])
      .map((notice) => [
        notice.id,
        getEffectiveDeadline(notice, bookmarksById[notice.id].windowId, toTimestamp(today)),
      ]);
    return buildEventIndex(notices, new Map(deadlines));
  }, [notices, bookmarksById, today]);
}
