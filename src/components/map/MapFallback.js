import { listLocatedSites } from '@munpae/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { colors, spacing } from '../../theme';
import Chip from '../common/Chip';
import StyledText from '../common/StyledText';
import EmptyAreaPanel from './EmptyAreaPanel';
import { formatCount } from './mapText';
import MapToolbar from './MapToolbar';
import PinList from './PinList';
import useAreaSearch from './useAreaSearch';

/** The pin list, under `children` that say why there is no map. It covers the country until the user searches `bounds`. */
export default function MapFallback({ notices, bounds, children }) {
  const { t } = useI18n();
  const { areaNotices, status, searchArea } = useAreaSearch(notices, bounds);
  const [isAreaOnly, setIsAreaOnly] = useState(false);
  const locatedNotices = useMemo(() => notices.filter((notice) => listLocatedSites(notice).length > 0), [notices]);
  const listedNotices = isAreaOnly ? areaNotices : locatedNotices;

  function handleSearch() {
    setIsAreaOnly(true);
    searchArea();
  }

  const header = (
    <>
      <View style={styles.tileArea}>{children}</View>
      <MapToolbar notices={notices} onSearch={handleSearch}>
        {isAreaOnly && <Chip role="button" label={t('map.showAll')} onPress={() => setIsAreaOnly(false)} />}
      </MapToolbar>
      <StyledText aria-live="polite" variant="label" style={styles.count}>
        {formatCount(t, isAreaOnly ? `map.result.${status ?? 'FRESH'}` : 'map.nationwideCount', listedNotices.length)}
      </StyledText>
    </>
  );
  return <PinList notices={listedNotices} ListHeaderComponent={header} ListEmptyComponent={EmptyAreaPanel} />;
}

const styles = StyleSheet.create({
  tileArea: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  count: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
