import { useState } from 'react';
import { showToast } from '../../feedback/toast';
import { useBookmarkStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { colors } from '../../theme';
import ConfirmationDialog from '../common/ConfirmationDialog';
import SettingRow from '../common/SettingRow';

export default function ClearBookmarksRow() {
  const { t } = useI18n();
  const count = useBookmarkStore((state) => Object.keys(state.bookmarksById).length);
  const clearBookmarks = useBookmarkStore((state) => state.clearBookmarks);
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () => {
    clearBookmarks();
    setIsConfirming(false);
    showToast({ message: t('settings.bookmarks.cleared') });
  };

  return (
    <>
      <SettingRow
        title={t('settings.bookmarks.clear')}
        subtitle={count > 0 ? t('settings.bookmarks.count', { count }) : t('settings.bookmarks.none')}
        titleColor={count > 0 ? colors.danger : colors.textMuted}
        icon="trash-outline"
        onPress={count > 0 ? () => setIsConfirming(true) : undefined}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('settings.bookmarks.confirmTitle')}
          message={t('settings.bookmarks.confirmMessage', { count })}
          confirmLabel={t('settings.bookmarks.confirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
