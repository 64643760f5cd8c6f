import { useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { blockTouches } from '../../feedback/touchBlock';
import useI18n from '../../hooks/useI18n';
import { formatCount } from '../../i18n/noticeText';
import { spacing } from '../../theme';
import Scrim from '../common/Scrim';
import SheetFrame from '../common/SheetFrame';
import StatePanel from '../common/StatePanel';
import StyledText from '../common/StyledText';
import EmptyAreaPanel from './EmptyAreaPanel';
import { mergeSitesByNotice } from './mapPoints';
import PinList from './PinList';
import useSheetFocus from './useSheetFocus';

const TITLE_KEYS = { AREA: 'map.result.FRESH', CLUSTER: 'map.clusterTitle', UNLOCATED: 'map.noLocation' };

/**
 * A list over the map. `list` is `{ kind }` with a key of TITLE_KEYS, and has `pointIds` for a CLUSTER.
 * It is not a Modal, which must close when a notice opens and would lose its scroll offset.
 */
export default function PinListSheet({ list: { kind, pointIds }, results, onOpenList, onShowAll, onClose }) {
  const { t } = useI18n();
  const { filters, points, unlocatedNotices, areaPoints } = results;
  const titleRef = useRef(null);
  useSheetFocus(titleRef, onClose, kind);
  useLayoutEffect(() => blockTouches, [kind]);

  const sitesByNotice = useMemo(() => {
    if (kind === 'UNLOCATED') return new Map(unlocatedNotices.map((notice) => [notice, notice.sites]));
    return mergeSitesByNotice(kind === 'AREA' ? areaPoints : points.filter(({ id }) => pointIds.includes(id)));
  }, [kind, pointIds, points, unlocatedNotices, areaPoints]);

  const isEmptyArea = kind !== 'UNLOCATED' && sitesByNotice.size === 0;
  const title = formatCount(t, isEmptyArea ? 'map.list' : TITLE_KEYS[kind], sitesByNotice.size);
  const hint = (
    <StyledText variant="detail" style={styles.hint}>
      {t(kind === 'UNLOCATED' ? 'map.noLocationHint' : 'map.approximateHint')}
    </StyledText>
  );
  const emptyState =
    kind === 'UNLOCATED' ? (
      <StatePanel icon="location-outline" title={t('map.noLocationEmpty')} />
    ) : (
      <EmptyAreaPanel unlocatedCount={unlocatedNotices.length} onOpenList={onOpenList} onShowAll={onShowAll} />
    );

  return (
    <View collapsable={false} onAccessibilityEscape={onClose} style={styles.overlay}>
      <Scrim onPress={onClose} />
      <SheetFrame role="dialog" aria-label={title} title={title} titleRef={titleRef} onClose={onClose}>
        <PinList
          sitesByNotice={sitesByNotice}
          filters={filters}
          ListHeaderComponent={sitesByNotice.size > 0 ? hint : null}
          ListEmptyComponent={emptyState}
        />
      </SheetFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', paddingTop: spacing.sm },
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
