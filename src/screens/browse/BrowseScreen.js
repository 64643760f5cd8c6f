import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import BrowseResults from '../../components/browse/BrowseResults';
import FilterButton from '../../components/filters/FilterButton';
import SearchField from '../../components/browse/SearchField';
import TabHeader from '../../components/common/TabHeader';
import StatusBanners from '../../components/sync/StatusBanners';
import { useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { setBrowseFocused } from '../../stores/notices/visits';
import { radius, sizes, spacing } from '../../theme';

export default function BrowseScreen() {
  const { t } = useI18n();
  const { notices } = useStores();
  useFocusEffect(
    useCallback(() => {
      setBrowseFocused(notices, true);
      return () => setBrowseFocused(notices, false);
    }, [notices]),
  );
  return (
    <View style={styles.screen}>
      <TabHeader title={t('tabs.Browse')}>
        <View style={styles.searchRow}>
          <SearchField />
          <FilterButton variant="primary" style={styles.filterButton} />
        </View>
      </TabHeader>
      <StatusBanners />
      <BrowseResults />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  filterButton: { width: sizes.searchField, height: sizes.searchField, borderRadius: radius.medium },
});
