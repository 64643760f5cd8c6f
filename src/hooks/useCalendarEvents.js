import { buildEventIndex, getEffectiveDeadline, toTimestamp } from '@munpae/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useBookmarkStore, useClockStore, useFilterStore, useNoticeStore } from './stores';
import useMatchingNotices from './useMatchingNotices';
import useValueWhileFocused from './useValueWhileFocused';

// The query and the status filter belong to Browse and Map: the Calendar has no control that would show them.
const selectCalendarFilters = ({ filters: { types, regions, districts, groups, hideIneligible } }) => ({
  types,
  regions,
  districts,
  groups,
  hideIneligible,
});

/** Returns a Map from date to the events of the notices that match the Calendar's filters. */
export default function useCalendarEvents() {
  const today = useClockStore((state) => state.today);
  const filters = useValueWhileFocused(useFilterStore(useShallow(selectCalendarFilters)));
  const bookmarksById = useValueWhileFocused(useBookmarkStore((state) => state.bookmarksById));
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
