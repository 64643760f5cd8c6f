import { isNewNotice } from '@munpae/domain';
import { useMemo } from 'react';
import { useNoticeStore } from './stores';
import useMatchingNotices from './useMatchingNotices';

/** Counts the notices that arrived since the last visit to Browse and match `filters`. */
export default function useNewNoticeCount(filters) {
  const notices = useNoticeStore((state) => state.listedNotices);
  const newSince = useNoticeStore((state) => state.newSince);
  const newNotices = useMemo(() => notices.filter((notice) => isNewNotice(notice, newSince)), [notices, newSince]);
  return useMatchingNotices(newNotices, filters).length;
}
