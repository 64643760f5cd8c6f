import { useDeferredValue } from 'react';
import { useFilterStore, useNoticeStore } from './stores';
import useMatchingNotices from './useMatchingNotices';

/** Returns the unsorted notices that match the shared filters. */
export default function useFilteredNotices() {
  const notices = useNoticeStore((state) => state.listedNotices);
  return useMatchingNotices(notices, useDeferredValue(useFilterStore((state) => state.filters)));
}
