import { sortNotices } from '@munpae/domain';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useClockStore, useFilterStore } from '../../hooks/stores';
import { spacing } from '../../theme';
import NoticeCard from '../notices/NoticeCard';

/** Cards in the order chosen on Browse. `onOpen` runs before a card opens its notice. */
export default function PinList({ notices, onOpen, ...listProps }) {
  const sort = useFilterStore((state) => state.filters.sort);
  const today = useClockStore((state) => state.today);
  const sortedNotices = useMemo(() => sortNotices(notices, sort, today), [notices, sort, today]);
  const renderNotice = ({ item }) => (
    <View style={styles.item}>
      <NoticeCard notice={item} onOpen={onOpen} />
    </View>
  );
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
