import { hasOfferFilter } from '@munpae/domain';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { blockTouches } from '../../feedback/touchBlock';
import useI18n from '../../hooks/useI18n';
import useOpenNotice from '../../hooks/useOpenNotice';
import { colors, radius, shadows, sizes, spacing } from '../../theme';
import ActionButton from '../common/ActionButton';
import IconButton from '../common/IconButton';
import MatchingAmount from '../notices/MatchingAmount';
import NoticeSummary from '../notices/NoticeSummary';
import useSheetFocus from './useSheetFocus';

/** The selected pin's summary. It is not modal, so the map and its other pins stay usable. */
export default function PinSheet({ notice, sites, filters, onClose }) {
  const { t } = useI18n();
  const openNotice = useOpenNotice();
  const summaryRef = useRef(null);
  useSheetFocus(summaryRef, onClose);

  function handleClosePress() {
    blockTouches();
    onClose();
  }

  return (
    <View
      role="dialog"
      aria-label={notice.title}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={styles.sheet}
    >
      <ScrollView>
        <View ref={summaryRef} accessible tabIndex={0} style={styles.summary}>
          <NoticeSummary notice={notice} sites={sites} isPin badgeRowStyle={styles.badgeRow} />
          {hasOfferFilter(filters) && <MatchingAmount notice={notice} sites={sites} filters={filters} />}
        </View>
      </ScrollView>
      <ActionButton label={t('map.open')} onPress={() => openNotice(notice.id)} style={styles.openButton} />
      <IconButton
        variant="outline"
        icon="close"
        label={t('common.close')}
        onPress={handleClosePress}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    zIndex: 2,
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '100%',
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  summary: { gap: spacing.xs, margin: spacing.xs, padding: spacing.md - spacing.xs, borderRadius: radius.medium },
  badgeRow: { minHeight: sizes.touchTarget - spacing.sm, paddingRight: sizes.touchTarget },
  openButton: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  closeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
