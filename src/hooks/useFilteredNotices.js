import { useNoticeStore } from './stores';
import useDeferredFilters from './useDeferredFilters';
import useMatchingNotices from './useMatchingNotices';

/** Returns the unsorted notices that match the shared filters. */
export default function useFilteredNotices() {
  const notices = useNoticeStore((state) => state.listedNotices);
  return useMatchingNotices(notices, useDeferredFilters());
}
