import { createScheduleSnapshot, getDisplayedAlias, getReminderKey, listSelectedReminders } from '@munpae/domain';
import isEqual from 'fast-deep-equal';
import { shallow } from 'zustand/vanilla/shallow';
import { mergeBookmarks, relocateBookmarks } from './bookmarkMerging.js';
import { defaults, EMPTY_CHOICES, migrations, schema } from './bookmarkSchema.js';
import { createPersistedStore } from './persistence.js';

const listReminderKeys = (bookmark) => (bookmark ? listSelectedReminders(bookmark).map(getReminderKey) : []);

export const createBookmarkStore = ({ services, stores }) =>
  createPersistedStore({ services, name: 'bookmarks', schema, defaults, migrations }, (set, get) => {
    // Kept until the app closes, so that bookmarking a notice again restores its choices.
    const removedById = new Map();

    const getBookmark = (noticeId) => get().bookmarksById[noticeId];
    const putBookmark = (bookmark) => set({ bookmarksById: { ...get().bookmarksById, [bookmark.noticeId]: bookmark } });

    /** Stores a user's edit. Choosing a reminder ends the pause that follows "Delete server data". */
    function saveChoices(bookmark) {
      const previousKeys = listReminderKeys(getBookmark(bookmark.noticeId));
      const hasNewReminder = listReminderKeys(bookmark).some((key) => !previousKeys.includes(key));
      if (hasNewReminder) stores.reminders.getState().resumeUploads();
      putBookmark(bookmark);
    }

    function createBookmark(notice) {
      const removed = removedById.get(notice.id);
      set({ undoableIds: get().undoableIds.filter((noticeId) => noticeId !== notice.id) });
      removedById.delete(notice.id);
      return {
        noticeId: notice.id,
        originAlias: getDisplayedAlias(notice),
        createdAt: new Date(services.clock.now()).toISOString(),
        ...EMPTY_CHOICES,
        origins: [],
        ...removed,
        // Whether a default chip is in time, or can be delivered, is derived later.
        offsets: removed?.offsets.length > 0 ? removed.offsets : stores.settings.getState().defaultOffsets,
        seenSnapshot: createScheduleSnapshot(notice),
      };
    }

    return {
      /** The notice ids of the removed bookmarks that `undoRemovals` restores. */
      undoableIds: [],

      /** Applies `patch` to the notice's bookmark, which is created with the default chips if there is none. */
      addBookmark: (notice, patch) => saveChoices({ ...(getBookmark(notice.id) ?? createBookmark(notice)), ...patch }),

      updateBookmark(noticeId, patch) {
        if (getBookmark(noticeId)) saveChoices({ ...getBookmark(noticeId), ...patch });
      },

      /** Records that the user has looked at this version of a bookmarked notice. */
      markNoticeSeen(notice) {
        const [bookmark, seenSnapshot] = [getBookmark(notice.id), createScheduleSnapshot(notice)];
        if (bookmark && !isEqual(bookmark.seenSnapshot, seenSnapshot)) putBookmark({ ...bookmark, seenSnapshot });
      },

      removeBookmark(noticeId) {
        const { [noticeId]: removed, ...bookmarksById } = get().bookmarksById;
        if (!removed) return;
        const { undoableIds } = get();
        // A merge can move a second bookmark to a notice whose own removal is still undoable.
        const isSecondRemoval = undoableIds.includes(noticeId);
        removedById.set(noticeId, isSecondRemoval ? mergeBookmarks(removedById.get(noticeId), removed) : removed);
        set({ bookmarksById, undoableIds: isSecondRemoval ? undoableIds : [...undoableIds, noticeId] });
      },

      listUndoableBookmarks: () => get().undoableIds.map((noticeId) => removedById.get(noticeId)),

      /** Restores every bookmark removed since `commitRemovals`, combined with any that a merge moved to its notice. */
      undoRemovals() {
        const bookmarksById = { ...get().bookmarksById };
        for (const removed of get().listUndoableBookmarks()) {
          const moved = bookmarksById[removed.noticeId];
          bookmarksById[removed.noticeId] = moved ? mergeBookmarks(removed, moved) : removed;
          removedById.delete(removed.noticeId);
        }
        set({ bookmarksById, undoableIds: [] });
      },

      commitRemovals: () => set({ undoableIds: [] }),

      /** Follows merges and splits. `findNotice(id)` returns the notice that an id refers to now, or undefined. */
      followNotices(findNotice) {
        const bookmarksById = relocateBookmarks(get().bookmarksById, findNotice);
        if (!shallow(bookmarksById, get().bookmarksById)) set({ bookmarksById });
      },

      clearBookmarks() {
        removedById.clear();
        set({ bookmarksById: {}, undoableIds: [] });
      },
    };
  });
