import { getDefaultWindowId, REMINDER_OFFSETS } from '@munpae/domain';
import * as v from 'valibot';
import { createPersistedStore } from './persistence.js';

const schema = v.object({
  bookmarksById: v.record(
    v.string(),
    v.object({
      noticeId: v.string(),
      createdAt: v.string(),
      windowId: v.nullable(v.string()),
      isWindowConfirmed: v.boolean(),
      offsets: v.array(v.picklist(REMINDER_OFFSETS)),
      isApplied: v.boolean(),
    }),
  ),
});

/** Keeps every choice of two bookmarks of one notice. A window that the user confirmed wins over a default. */
const combineBookmarks = (moved, existing) => ({
  ...(moved.isWindowConfirmed && !existing.isWindowConfirmed ? moved : existing),
  offsets: REMINDER_OFFSETS.filter((offset) => moved.offsets.includes(offset) || existing.offsets.includes(offset)),
  isApplied: moved.isApplied || existing.isApplied,
});

export const createBookmarkStore = ({ services }) =>
  createPersistedStore({ services, name: 'bookmarks', schema, defaults: { bookmarksById: {} } }, (set, get) => {
    const getBookmark = (noticeId) => get().bookmarksById[noticeId];
    const putBookmark = (bookmark) => set({ bookmarksById: { ...get().bookmarksById, [bookmark.noticeId]: bookmark } });

    return {
      /** Applies `patch` to the notice's bookmark, which is created if there is none. */
      addBookmark(notice, patch) {
        const now = services.clock.now();
        const bookmark = getBookmark(notice.id) ?? {
          noticeId: notice.id,
          createdAt: new Date(now).toISOString(),
          windowId: getDefaultWindowId(notice, now),
          isWindowConfirmed: false,
          offsets: [],
          isApplied: false,
        };
        putBookmark({ ...bookmark, ...patch });
      },

      updateBookmark(noticeId, patch) {
        if (getBookmark(noticeId)) putBookmark({ ...getBookmark(noticeId), ...patch });
      },

      /** Returns the removed bookmark, for `restoreBookmark`. */
      removeBookmark(noticeId) {
        const { [noticeId]: removed, ...bookmarksById } = get().bookmarksById;
        if (removed) set({ bookmarksById });
        return removed;
      },

      restoreBookmark: putBookmark,

      moveBookmark(noticeId, targetId) {
        const { [noticeId]: moved, [targetId]: existing, ...others } = get().bookmarksById;
        if (!moved) return;
        const bookmark = existing ? combineBookmarks(moved, existing) : moved;
        set({ bookmarksById: { ...others, [targetId]: { ...bookmark, noticeId: targetId } } });
      },

      clearBookmarks: () => set({ bookmarksById: {} }),
    };
  });
