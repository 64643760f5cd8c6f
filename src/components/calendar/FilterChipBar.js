import { memo } from 'react';
import { useStores } from '../../hooks/stores';
import useActiveFilters from '../../hooks/useActiveFilters';
import useI18n from '../../hooks/useI18n';
import { formatActiveFilter } from '../../i18n/filterText';
import { selectCalendarFilters } from '../../stores/filterStore';
import Chip from '../common/Chip';
import ChipScroller from './ChipScroller';
import TypeChips from './TypeChips';

/** The housing-type chips, and a removable chip for each other filter that applies to the Calendar. */
function FilterChipBar() {
  const i18n = useI18n();
  const { toggleFilter } = useStores().filters.getState();
  const removableFilters = useActiveFilters(selectCalendarFilters).filter(({ name }) => name !== 'types');

  function renderChip({ name, value }) {
    const label = formatActiveFilter(i18n, name, value);
    return (
      <Chip
        key={`${name} ${value}`}
        role="button"
        isSelected
        label={label}
        aria-label={i18n.t('filters.remove', { label })}
        trailingIcon="close"
        onPress={() => toggleFilter(name, value)}
      />
    );
  }

  return (
    <>
      <TypeChips />
      {removableFilters.length > 0 && <ChipScroller>{removableFilters.map(renderChip)}</ChipScroller>}
    </>
  );
}

export default memo(FilterChipBar);
