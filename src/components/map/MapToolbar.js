import { StyleSheet, View } from 'react-native';
import { useFilterStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useLiveRegion from '../../hooks/useLiveRegion';
import { formatCount } from '../../i18n/noticeText';
import { colors, radius, spacing } from '../../theme';
import Chip from '../common/Chip';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';

/** The row of chips, above a status `message`. "Show all regions" appears only with `onShowAll`. */
export default function MapToolbar({ unlocatedCount, message, onSearch, onOpenList, onShowAll }) {
  const { t } = useI18n();
  const query = useFilterStore((state) => state.filters.query.trim());
  const updateFilters = useFilterStore((state) => state.updateFilters);
  const liveRegionProps = useLiveRegion(message, { announcesOnMount: true });
  return (
    <View style={styles.toolbar}>
      <WrapRow style={styles.chips}>
        <Chip role="button" isSelected icon="refresh" label={t('map.searchArea')} onPress={onSearch} />
        <Chip
          role="button"
          label={formatCount(t, 'map.noLocation', unlocatedCount)}
          onPress={() => onOpenList({ kind: 'UNLOCATED' })}
        />
        {/* Browse's query filters the pins too, and the filter sheet does not show it. */}
        {query ? (
          <Chip
            role="button"
            icon="search"
            trailingIcon="close"
            label={query}
            aria-label={t('map.clearQuery', { query })}
            onPress={() => updateFilters({ query: '' })}
          />
        ) : null}
      </WrapRow>
      <View role="status" {...liveRegionProps} style={styles.status}>
        {message ? (
          <StyledText variant="label" color={colors.onHeader} maxScale={1.5} style={styles.message}>
            {message}
          </StyledText>
        ) : null}
      </View>
      {onShowAll && <Chip role="button" label={t('map.showAll')} onPress={onShowAll} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingTop: spacing.md, pointerEvents: 'box-none' },
  chips: { alignSelf: 'stretch', justifyContent: 'center', pointerEvents: 'box-none' },
  action: { marginTop: spacing.sm },
  status: { maxWidth: '100%', pointerEvents: 'none' },
  message: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.medium,
    overflow: 'hidden',
    backgroundColor: colors.headerRaised,
    textAlign: 'center',
  },
});
