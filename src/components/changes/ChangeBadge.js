import { getUnseenChanges } from '@munpae/domain';
import { useBookmarkStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Badge from '../common/Badge';

function getLabelKey(notice, bookmark) {
  const changes = bookmark ? getUnseenChanges(bookmark.seenSnapshot, notice) : notice;
  if (changes?.dateChanges?.length > 0) return 'changes.badge.datesChanged';
  return bookmark && changes ? 'changes.badge.corrected' : null;
}

/** Marks a bookmarked notice that changed since the user last looked, and any other whose dates have moved. */
export default function ChangeBadge({ notice }) {
  const { t } = useI18n();
  const labelKey = useBookmarkStore((state) => getLabelKey(notice, state.bookmarksById[notice.id]));
  return labelKey && !notice.withdrawn ? <Badge label={t(labelKey)} tone={tones.caution} /> : null;
}
