import { buildEventIndex, getEffectiveDeadline, toTimestamp } from '@munpae/domain';
import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useBookmarkStore, useClockStore, useFilterStore, useNoticeStore } from './stores';
import useMatchingNotices from './useMatchingNotices';

// The query and the status filter belong to Browse and Map.
const selectCalendarFilters = ({ filters: { query, statuses, sort, ...filters } }) => filters;

/** Returns a Map from date to the events of the notices that match the Calendar's filters. */
export default function useCalendarEvents() {
  const today = useClockStore((state) => state.today);
  const filters = useDeferredValue(useFilterStore(useShallow(selectCalendarFilters)));
  const bookmarksById = useBookmarkStore((state) => state.bookmarksById);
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
