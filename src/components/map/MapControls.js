import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { colors, shadows, sizes, spacing } from '../../theme';
import Chip from '../common/Chip';
import IconButton from '../common/IconButton';
import EmptyAreaPanel from './EmptyAreaPanel';
import { formatCount } from './mapText';
import MapToolbar from './MapToolbar';
import PinListSheet from './PinListSheet';
import useAreaSearch from './useAreaSearch';

/** The controls that float over the map. The bottom row gives way to a pin's sheet. */
export default function MapControls({ notices, bounds, isSheetOpen, onLocate, onShowAll }) {
  const { t } = useI18n();
  const { areaNotices, status, searchArea } = useAreaSearch(notices, bounds);
  const [isListOpen, setIsListOpen] = useState(false);
  const count = areaNotices.length;
  const emptyMessage = count === 0 ? t('map.emptyArea') : null;
  return (
    <View style={styles.overlay}>
      <MapToolbar
        notices={notices}
        message={status ? formatCount(t, `map.result.${status}`, count) : emptyMessage}
        onSearch={searchArea}
      >
        {count === 0 && <Chip role="button" label={t('map.showAll')} onPress={onShowAll} />}
      </MapToolbar>
      {!isSheetOpen && (
        <View style={styles.bottomRow}>
          <Chip
            role="button"
            isSelected
            icon="list"
            label={formatCount(t, 'map.list', count)}
            onPress={() => setIsListOpen(true)}
            style={styles.listButton}
          />
          <IconButton
            variant="outline"
            icon="locate"
            label={t('map.locate')}
            onPress={onLocate}
            style={styles.locateButton}
          />
        </View>
      )}
      {isListOpen && (
        <PinListSheet
          title={formatCount(t, 'map.result.FRESH', count)}
          hint={t('map.approximateHint')}
          notices={areaNotices}
          emptyState={<EmptyAreaPanel onShowAll={onShowAll} />}
          onClose={() => setIsListOpen(false)}
        />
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
