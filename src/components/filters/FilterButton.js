import { startTransition, useCallback, useState } from 'react';
import useActiveFilters from '../../hooks/useActiveFilters';
import useI18n from '../../hooks/useI18n';
import IconButton from '../common/IconButton';
import FilterSheet from './FilterSheet';

const selectAllFilters = (filters) => filters;

/** Opens the filter sheet. `selectFilters` picks the filters that apply to the screen. */
export default function FilterButton({ selectFilters = selectAllFilters, variant, style }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = useCallback(() => setIsOpen(false), []);
  const count = useActiveFilters(selectFilters).length;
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
      {isOpen && <FilterSheet selectFilters={selectFilters} onClose={closeSheet} />}
    </>
  );
}
