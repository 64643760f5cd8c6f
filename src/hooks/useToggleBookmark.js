import { getDefaultWindowId } from '@munpae/domain';
import { showToast } from '../feedback/toast';
import { useServices, useStores } from './stores';
import useI18n from './useI18n';

/** Returns a function that bookmarks a notice with the default reminders, or removes its bookmark with Undo. */
export default function useToggleBookmark() {
  const { t } = useI18n();
  const { clock } = useServices();
  const { bookmarks, reminders } = useStores();
  return (notice) => {
    const { bookmarksById, addBookmark, removeBookmark, restoreBookmark } = bookmarks.getState();
    const bookmark = bookmarksById[notice.id];
    if (!bookmark) {
      const windowId = getDefaultWindowId(notice, clock.now());
      addBookmark(notice, { offsets: reminders.getState().getDefaultOffsets(notice, windowId) });
      return;
    }
    removeBookmark(notice.id);
    showToast({
      message: t(bookmark.offsets.length > 0 ? 'bookmarks.removedWithReminders' : 'bookmarks.removed'),
      actionLabel: t('common.undo'),
      onAction: () => restoreBookmark(bookmark),
    });
  };
}
