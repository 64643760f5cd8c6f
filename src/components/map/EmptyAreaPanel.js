import useI18n from '../../hooks/useI18n';
import { formatCount } from '../../i18n/noticeText';
import StatePanel from '../common/StatePanel';
import { formatEmptyArea } from './mapText';

/** An area without pins. It leads to the notices without a location if there are any, and else to `onShowAll`. */
export default function EmptyAreaPanel({ unlocatedCount, onOpenList, onShowAll }) {
  const { t } = useI18n();
  const hasUnlocated = unlocatedCount > 0;
  return (
    <StatePanel
      icon="map-outline"
      title={formatEmptyArea(t, unlocatedCount)}
      actionLabel={hasUnlocated ? formatCount(t, 'map.showUnlocated', unlocatedCount) : t('map.showAll')}
      onAction={hasUnlocated ? () => onOpenList({ kind: 'UNLOCATED' }) : onShowAll}
    />
  );
}
