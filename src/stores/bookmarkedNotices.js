import { compareStrings, memoizeByArgument } from '@munpae/domain';
import { shallow } from 'zustand/vanilla/shallow';
import { findNotice, isStoreLoaded } from './selectors.js';

// Keeps the stored value well under the 2 MB that Android can read. Older bookmarks rely on the cache.
const MAX_COPY_LENGTH = 400_000;

const getJsonLength = memoizeByArgument((notice) => JSON.stringify(notice).length);

const compareByLatestDeadline = (first, second) =>
  compareStrings(second.applyEnd, first.applyEnd) || compareStrings(first.id, second.id);

function selectCopies(notices) {
  let totalLength = 0;
  return notices
    .sort(compareByLatestDeadline)
    .filter((notice) => (totalLength += getJsonLength(notice)) <= MAX_COPY_LENGTH);
}

/**
 * Moves the bookmarks when their notices merge or split, fetches a bookmarked notice that is abridged, and keeps copies
 * of the bookmarked notices outside the cache, where they survive its loss.
 */
export function trackBookmarkedNotices({ bookmarks, notices }) {
  // Once per version of a notice. Each sync retries a failure.
  const fetchWholeNotice = memoizeByArgument((notice) => notices.getState().fetchNotice(notice.id));

  function reconcileBookmarks() {
    if (![bookmarks, notices].every((store) => isStoreLoaded(store.getState()))) return;
    bookmarks.getState().followNotices((noticeId) => findNotice(notices.getState(), noticeId));
    const copies = new Set();
    for (const noticeId of Object.keys(bookmarks.getState().bookmarksById)) {
      const notice = findNotice(notices.getState(), noticeId);
      if (!notice) continue;
      if (notice.isAbridged) fetchWholeNotice(notice);
      copies.add(notice);
    }
    const bookmarkedNotices = selectCopies([...copies]);
    if (!shallow(bookmarkedNotices, notices.getState().bookmarkedNotices)) notices.setState({ bookmarkedNotices });
  }

  bookmarks.subscribe((state) => isStoreLoaded(state) && state.bookmarksById, reconcileBookmarks);
  notices.subscribe((state) => isStoreLoaded(state) && state.noticesById, reconcileBookmarks);
}
