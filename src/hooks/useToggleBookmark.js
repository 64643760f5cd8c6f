import { listSelectedReminders } from '@munpae/domain';
import { hideToast, showToast } from '../feedback/toast';
import { useStores } from './stores';
import useI18n from './useI18n';

/**
 * Returns a function that bookmarks a notice or removes its bookmark. Removals accumulate while their toast is
 * visible, and its Undo restores them all.
 */
export default function useToggleBookmark() {
  const { t } = useI18n();
  const { bookmarks } = useStores();

  function showUndoToast(singleRemovalKey) {
    const { undoableIds, undoRemovals, commitRemovals } = bookmarks.getState();
    if (undoableIds.length === 0) return hideToast();
    showToast({
      message:
        undoableIds.length > 1 ? t('bookmarks.removedSeveral', { count: undoableIds.length }) : t(singleRemovalKey),
      actionLabel: t('common.undo'),
      onAction: undoRemovals,
      onClose: commitRemovals,
    });
  }

  return (notice) => {
    const { bookmarksById, undoableIds, addBookmark, removeBookmark } = bookmarks.getState();
    const bookmark = bookmarksById[notice.id];
    if (bookmark) {
      removeBookmark(notice.id);
      showUndoToast(
        listSelectedReminders(bookmark).length > 0 ? 'bookmarks.removedWithReminders' : 'bookmarks.removed',
      );
    } else {
      addBookmark(notice);
      if (undoableIds.includes(notice.id)) showUndoToast('bookmarks.removed');
    }
  };
}
