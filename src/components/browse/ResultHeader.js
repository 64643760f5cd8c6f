import { formatInteger } from '@munpae/domain';
import { StyleSheet } from 'react-native';
import { useFilterStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useProfileFilter from '../../hooks/useProfileFilter';
import { spacing } from '../../theme';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import QuickFilterChips from '../filters/QuickFilterChips';
import SortControl from './SortControl';

export default function ResultHeader({ count }) {
  const { t } = useI18n();
  const filters = useFilterStore((state) => state.filters);
  const toggleFilter = useFilterStore((state) => state.toggleFilter);
  const openProfile = useProfileFilter();
  return (
    <>
      <QuickFilterChips filters={filters} onToggle={toggleFilter} onCreateProfile={openProfile} style={styles.chips} />
      <WrapRow style={styles.summary}>
        <StyledText aria-live="polite" variant="label">
          {t('browse.resultCount', { count, formattedCount: formatInteger(count) })}
        </StyledText>
        <SortControl />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: spacing.sm },
  summary: { justifyContent: 'space-between', rowGap: 0 },
});
