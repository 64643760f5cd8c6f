import { sortNotices } from '@munpae/domain';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useClockStore } from '../../hooks/stores';
import { spacing } from '../../theme';
import NoticeCard from '../notices/NoticeCard';

/** Cards in the order chosen on Browse. A card names its value of `sitesByNotice` if the notice has other sites too. */
export default function PinList({ sitesByNotice, filters, ...listProps }) {
  const today = useClockStore((state) => state.today);
  const sortedNotices = useMemo(
    () => sortNotices([...sitesByNotice.keys()], filters.sort, today),
    [sitesByNotice, filters.sort, today],
  );

  function renderNotice({ item: notice }) {
    const sites = sitesByNotice.get(notice);
    return (
      <View style={styles.item}>
        <NoticeCard notice={notice} filters={filters} sites={sites.length < notice.sites.length ? sites : undefined} />
      </View>
    );
  }

  return (
    <FlatList
      testID="pin-list"
      data={sortedNotices}
      renderItem={renderNotice}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={5}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.md },
  item: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
