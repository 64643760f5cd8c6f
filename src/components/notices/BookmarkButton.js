import useBookmark from '../../hooks/useBookmark';
import useI18n from '../../hooks/useI18n';
import useToggleBookmark from '../../hooks/useToggleBookmark';
import IconButton from '../common/IconButton';

export default function BookmarkButton({ notice, onToggle, style }) {
  const { t } = useI18n();
  const isBookmarked = Boolean(useBookmark(notice.id));
  const toggleBookmark = useToggleBookmark();

  function handlePress() {
    toggleBookmark(notice);
    onToggle?.();
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isBookmarked}
      label={t('bookmarks.toggle', { title: notice.title })}
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      variant={isBookmarked ? 'selected' : 'outline'}
      onPress={handlePress}
      style={style}
    />
  );
}
