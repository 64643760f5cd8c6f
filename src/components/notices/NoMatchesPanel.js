import { useFilterStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import StatePanel from '../common/StatePanel';

export default function NoMatchesPanel({ hint }) {
  const { t } = useI18n();
  const resetFilters = useFilterStore((state) => state.resetFilters);
  return (
    <StatePanel
      icon="search-outline"
      title={t('browse.empty')}
      message={hint ?? t('browse.emptyHint')}
      actionLabel={t('common.reset')}
      onAction={() => resetFilters()}
    />
  );
}
