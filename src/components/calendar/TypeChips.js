import { HOUSING_TYPES } from '@munpae/domain';
import { useEffect, useRef } from 'react';
import { useFilterStore, useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { sizes } from '../../theme';
import Chip from '../common/Chip';
import ChipScroller from './ChipScroller';

// Leaves part of the previous chip in view, which shows that the bar scrolls.
const LEADING_SPACE = 2 * sizes.touchTarget;

/** The housing-type chips, scrolled so that the one selected last is in view. */
export default function TypeChips() {
  const { t } = useI18n();
  const { toggleFilter, updateFilters } = useStores().filters.getState();
  const types = useFilterStore((state) => state.filters.types);
  const hasPrograms = useFilterStore((state) => state.filters.programs.length > 0);
  const scrollerRef = useRef(null);
  const offsetsRef = useRef({});
  const lastType = types[types.length - 1];

  useEffect(() => {
    if (lastType in offsetsRef.current) scrollerRef.current?.scrollTo({ x: offsetsRef.current[lastType] });
  }, [lastType]);

  function handleChipLayout(type, { nativeEvent }) {
    const x = Math.max(0, nativeEvent.layout.x - LEADING_SPACE);
    const isFirstLayout = !(type in offsetsRef.current);
    offsetsRef.current[type] = x;
    if (type === lastType) scrollerRef.current?.scrollTo({ x, animated: !isFirstLayout });
  }

  return (
    <ChipScroller ref={scrollerRef}>
      <Chip
        label={t('filters.all')}
        isSelected={types.length === 0 && !hasPrograms}
        onPress={() => updateFilters({ types: [], programs: [] })}
      />
      {HOUSING_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`housingType.${type}`)}
          isSelected={types.includes(type)}
          onLayout={(event) => handleChipLayout(type, event)}
          onPress={() => toggleFilter('types', type)}
        />
      ))}
    </ChipScroller>
  );
}
