import useI18n from '../../hooks/useI18n';
import StatePanel from '../common/StatePanel';

export default function EmptyAreaPanel({ onShowAll }) {
  const { t } = useI18n();
  return (
    <StatePanel
      icon="map-outline"
      title={t('map.emptyArea')}
      message={t('map.emptyAreaHint')}
      actionLabel={t('map.showAll')}
      onAction={onShowAll}
    />
  );
}
