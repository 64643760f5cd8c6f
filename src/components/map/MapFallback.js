import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import useLiveRegion from '../../hooks/useLiveRegion';
import { formatCount } from '../../i18n/noticeText';
import { colors, spacing } from '../../theme';
import StyledText from '../common/StyledText';
import EmptyAreaPanel from './EmptyAreaPanel';
import { mergeSitesByNotice } from './mapPoints';
import { formatEmptyArea } from './mapText';
import MapToolbar from './MapToolbar';
import PinList from './PinList';

/** The pin list, under `children` that say why there is no map. It covers the country until the user searches the area. */
export default function MapFallback({ results, onOpenList, children }) {
  const { t } = useI18n();
  const { filters, points, unlocatedNotices, areaPoints, search } = results;
  const [isAreaOnly, setIsAreaOnly] = useState(false);
  const listedPoints = isAreaOnly ? areaPoints : points;
  const sitesByNotice = useMemo(() => mergeSitesByNotice(listedPoints), [listedPoints]);
  const countKey = isAreaOnly ? `map.result.${search.status ?? 'FRESH'}` : 'map.nationwideCount';
  const isSearchIncomplete = isAreaOnly && search.status !== null && search.status !== 'FRESH';
  const hasCount = sitesByNotice.size > 0 || isSearchIncomplete;
  const countText = formatCount(t, countKey, sitesByNotice.size);
  const liveRegionProps = useLiveRegion(hasCount ? countText : formatEmptyArea(t, unlocatedNotices.length));

  function handleSearch() {
    setIsAreaOnly(true);
    search.searchArea();
  }

  const header = (
    <>
      <View style={styles.tileArea}>{children}</View>
      <MapToolbar
        unlocatedCount={unlocatedNotices.length}
        onSearch={handleSearch}
        onOpenList={onOpenList}
        onShowAll={isAreaOnly ? () => setIsAreaOnly(false) : undefined}
      />
      {hasCount && (
        <StyledText {...liveRegionProps} variant="label" style={styles.count}>
          {countText}
        </StyledText>
      )}
    </>
  );
  return (
    <PinList
      sitesByNotice={sitesByNotice}
      filters={filters}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyAreaPanel unlocatedCount={unlocatedNotices.length} onOpenList={onOpenList} />}
    />
  );
}

const styles = StyleSheet.create({
  tileArea: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  count: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
