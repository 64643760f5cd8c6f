import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { formatCount } from '../../i18n/noticeText';
import { colors, shadows, sizes, spacing } from '../../theme';
import Chip from '../common/Chip';
import LocateButton from './LocateButton';
import { formatEmptyArea } from './mapText';
import MapToolbar from './MapToolbar';

function formatStatusMessage(t, { search: { status }, areaNoticeCount: count, unlocatedNotices }, isLocating) {
  if (status && (status !== 'FRESH' || count > 0)) return formatCount(t, `map.result.${status}`, count);
  if (isLocating && !status) return t('map.location.pending');
  return count === 0 ? formatEmptyArea(t, unlocatedNotices.length) : null;
}

/** The controls that float over the map. The bottom row is hidden while a pin's sheet is open. */
export default function MapControls({ results, location, isSheetOpen, onLocate, onShowAll, onOpenList }) {
  const { t } = useI18n();
  const count = results.areaNoticeCount;

  function searchArea() {
    location.cancelCentering();
    results.search.searchArea();
  }

  function openAreaList() {
    location.cancelCentering();
    onOpenList({ kind: 'AREA' });
  }

  return (
    <View style={styles.overlay}>
      <MapToolbar
        unlocatedCount={results.unlocatedNotices.length}
        message={formatStatusMessage(t, results, location.isLocating)}
        onSearch={searchArea}
        onOpenList={onOpenList}
        onShowAll={count === 0 ? onShowAll : undefined}
      />
      {!isSheetOpen && (
        <View style={styles.bottomRow}>
          <Chip
            role="button"
            isSelected
            icon="list"
            label={formatCount(t, 'map.list', count)}
            onPress={openAreaList}
            style={styles.listButton}
          />
          <LocateButton isLocating={location.isLocating} onPress={onLocate} style={styles.locateButton} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, zIndex: 1, pointerEvents: 'box-none' },
  // The bottom margin keeps the map provider's logo and legal link visible.
  bottomRow: {
    position: 'absolute',
    right: 0,
    bottom: spacing.xl,
    left: 0,
    alignItems: 'center',
    paddingHorizontal: sizes.touchTarget + spacing.lg,
    pointerEvents: 'box-none',
  },
  listButton: { backgroundColor: colors.card, ...shadows.floating },
  locateButton: { position: 'absolute', right: spacing.md, bottom: 0 },
});
