import { compareStrings } from '@munpae/domain';
import { shallow } from 'zustand/vanilla/shallow';
import { findNotice, isStoreLoaded } from './selectors.js';

// Keeps the stored value well under the 2 MB that Android can read. Older bookmarks rely on the cache.
const MAX_COPY_COUNT = 200;

const compareByLatestDeadline = (first, second) =>
  compareStrings(second.applyEnd, first.applyEnd) || compareStrings(first.id, second.id);

/**
 * Moves each bookmark to the notice that its own was merged into, and keeps copies of the bookmarked notices
 * outside the cache, where they survive its loss.
 */
export function trackBookmarkedNotices({ bookmarks, notices }) {
  function reconcileBookmarks() {
    if (![bookmarks, notices].every((store) => isStoreLoaded(store.getState()))) return;
    const copies = new Set();
    for (const noticeId of Object.keys(bookmarks.getState().bookmarksById)) {
      const notice = findNotice(notices.getState(), noticeId);
      if (!notice) continue;
      if (notice.id !== noticeId) bookmarks.getState().moveBookmark(noticeId, notice.id);
      copies.add(notice);
    }
    const bookmarkedNotices = [...copies].sort(compareByLatestDeadline).slice(0, MAX_COPY_COUNT);
    if (!shallow(bookmarkedNotices, notices.getState().bookmarkedNotices)) notices.setState({ bookmarkedNotices });
  }

  bookmarks.subscribe((state) => isStoreLoaded(state) && state.bookmarksById, reconcileBookmarks);
  notices.subscribe((state) => isStoreLoaded(state) && state.noticesById, reconcileBookmarks);
}
