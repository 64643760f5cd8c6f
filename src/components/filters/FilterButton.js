import { countActiveFilters } from '@munpae/domain';
import { startTransition, useCallback, useState } from 'react';
import { useFilterStore, useProfileStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import IconButton from '../common/IconButton';
import FilterSheet from './FilterSheet';

export default function FilterButton({ variant, style }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = useCallback(() => setIsOpen(false), []);
  const hasProfile = useProfileStore((state) => state.profile !== null);
  const count = useFilterStore(({ filters }) =>
    countActiveFilters({ ...filters, hideIneligible: filters.hideIneligible && hasProfile }),
  );
  return (
    <>
      <IconButton
        icon="options-outline"
        variant={variant}
        label={count > 0 ? t('filters.openWithCount', { count }) : t('filters.title')}
        count={count}
        onPress={() => startTransition(() => setIsOpen(true))}
        style={style}
      />
      {isOpen && <FilterSheet onClose={closeSheet} />}
    </>
  );
}
