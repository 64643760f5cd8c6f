import { isNewNotice } from '@munpae/domain';
import { useMemo } from 'react';
import { useFilterStore, useNoticeStore } from './stores';
import useMatchingNotices from './useMatchingNotices';

/** Counts the notices that arrived since the last visit and match the shared filters. */
export default function useNewNoticeCount() {
  const notices = useNoticeStore((state) => state.listedNotices);
  const newSince = useNoticeStore((state) => state.newSince);
  const filters = useFilterStore((state) => state.filters);
  const newNotices = useMemo(() => notices.filter((notice) => isNewNotice(notice, newSince)), [notices, newSince]);
  return useMatchingNotices(newNotices, filters).length;
}
