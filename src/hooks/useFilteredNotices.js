import { useDeferredValue } from 'react';
import { useFilterStore, useNoticeStore } from './stores';
import useMatchingNotices from './useMatchingNotices';
import useValueWhileFocused from './useValueWhileFocused';

/** Returns the unsorted notices that match the shared filters. The result may follow a keystroke by a frame. */
export default function useFilteredNotices() {
  const notices = useNoticeStore((state) => state.listedNotices);
  const filters = useDeferredValue(useValueWhileFocused(useFilterStore((state) => state.filters)));
  return useMatchingNotices(notices, filters);
}
