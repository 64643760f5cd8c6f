import { StyleSheet, View } from 'react-native';
import BrowseResults from '../../components/browse/BrowseResults';
import FilterButton from '../../components/filters/FilterButton';
import SearchField from '../../components/browse/SearchField';
import TabHeader from '../../components/common/TabHeader';
import StatusBanners from '../../components/sync/StatusBanners';
import useI18n from '../../hooks/useI18n';
import { radius, sizes, spacing } from '../../theme';

export default function BrowseScreen() {
  const { t } = useI18n();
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
