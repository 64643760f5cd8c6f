import { buildEventIndex } from '@munpae/domain';
import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { selectCalendarFilters } from '../stores/filterStore';
import { useBookmarkStore, useFilterStore, useNoticeStore } from './stores';
import useBookmarkEvents from './useBookmarkEvents';
import useMatchingNotices from './useMatchingNotices';

/** Returns the Calendar's `filters`, the `notices` that match them, and `eventsByDate` of `buildEventIndex`. */
export default function useCalendarEvents() {
  const filters = useDeferredValue(useFilterStore(useShallow((state) => selectCalendarFilters(state.filters))));
  const listedNotices = useNoticeStore((state) => state.listedNotices);
  const notices = useMatchingNotices(listedNotices, filters);
  const bookmarksById = useBookmarkStore((state) => state.bookmarksById);
  const bookmarkEvents = useBookmarkEvents();
  const eventsByDate = useMemo(
    () => buildEventIndex(notices, { bookmarksById, bookmarkEvents }),
    [notices, bookmarksById, bookmarkEvents],
  );
  return { filters, notices, eventsByDate };
}
