import { SORT_ORDERS } from '@munpae/domain';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFilterStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { colors, sizes, spacing } from '../../theme';
import BottomSheet from '../common/BottomSheet';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';

function SortControl() {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const sort = useFilterStore((state) => state.filters.sort);
  const updateFilters = useFilterStore((state) => state.updateFilters);

  function selectSort(sortOrder) {
    updateFilters({ sort: sortOrder });
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('browse.sortTitle')}: ${t(`browse.sort.${sort}`)}`}
        onPress={() => setIsOpen(true)}
        style={styles.control}
      >
        <StyledText variant="label" color={colors.primary} style={styles.label}>
          {t(`browse.sort.${sort}`)}
        </StyledText>
        <Icon name="chevron-down" size={sizes.iconSmall} color={colors.primary} />
      </Touchable>
      {isOpen && (
        <BottomSheet title={t('browse.sortTitle')} onClose={() => setIsOpen(false)}>
          {SORT_ORDERS.map((sortOrder) => (
            <Chip
              key={sortOrder}
              role="radio"
              label={t(`browse.sort.${sortOrder}`)}
              isSelected={sortOrder === sort}
              onPress={() => selectSort(sortOrder)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}

export default memo(SortControl);

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
