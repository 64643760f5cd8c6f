import { StyleSheet } from 'react-native';
import { useFilterStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useLiveRegion from '../../hooks/useLiveRegion';
import useProfileFilter from '../../hooks/useProfileFilter';
import { formatCount } from '../../i18n/noticeText';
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
  const countText = formatCount(t, 'browse.resultCount', count);
  const liveRegionProps = useLiveRegion(countText, { announcesOnMount: true });
  return (
    <>
      <QuickFilterChips filters={filters} onToggle={toggleFilter} onCreateProfile={openProfile} style={styles.chips} />
      <WrapRow style={styles.summary}>
        <StyledText {...liveRegionProps} variant="label">
          {countText}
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
