import { useBookmarkStore } from './stores';

export default function useBookmark(noticeId) {
  return useBookmarkStore((state) => state.bookmarksById[noticeId]);
}
