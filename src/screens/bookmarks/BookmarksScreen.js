import { groupBookmarks } from '@munpae/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import SwipeToRemove from '../../components/bookmarks/SwipeToRemove';
import GroupToggle from '../../components/common/GroupToggle';
import StatePanel from '../../components/common/StatePanel';
import TabHeader from '../../components/common/TabHeader';
import CalendarExportButton from '../../components/calendarExport/CalendarExportButton';
import CompareButton from '../../components/compare/CompareButton';
import NoticeListState from '../../components/notices/NoticeListState';
import StatusBanners from '../../components/sync/StatusBanners';
import { useBookmarkStore } from '../../hooks/stores';
import useBookmarkEntries from '../../hooks/useBookmarkEntries';
import useI18n from '../../hooks/useI18n';
import useRefresh from '../../hooks/useRefresh';
import { spacing } from '../../theme';

const PAST_GROUP_ROW = { id: 'past-group' };

export default function BookmarksScreen({ navigation }) {
  const { t } = useI18n();
  const { entries, now } = useBookmarkEntries();
  const isEmpty = useBookmarkStore(
    ({ loadStatus, bookmarksById }) => loadStatus !== 'LOADING' && Object.keys(bookmarksById).length === 0,
  );
  const { isRefreshing, refreshNotices } = useRefresh();
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const [activeNotices, pastNotices] = useMemo(() => {
    const { active, past } = groupBookmarks(entries, now);
    return [active, past].map((group) => group.map(({ notice }) => notice));
  }, [entries, now]);

  const notices = [...activeNotices, ...pastNotices];
  const pastRows = pastNotices.length === 0 ? [] : [PAST_GROUP_ROW, ...(isPastExpanded ? pastNotices : [])];

  const renderRow = ({ item }) => (
    <View style={styles.row}>
      {item === PAST_GROUP_ROW ? (
        <GroupToggle
          title={t('bookmarks.past', { count: pastNotices.length })}
          isExpanded={isPastExpanded}
          onToggle={setIsPastExpanded}
        />
      ) : (
        <SwipeToRemove notice={item} />
      )}
    </View>
  );

  const headerActions = (
    <View style={styles.actions}>
      <CompareButton notices={notices} />
      <CalendarExportButton variant="header" notices={notices} />
    </View>
  );

  const emptyPanel = (
    <StatePanel
      icon="bookmark-outline"
      title={t('bookmarks.empty')}
      actionLabel={t('bookmarks.browse')}
      onAction={() => navigation.navigate('Browse')}
    />
  );

  return (
    <View style={styles.screen}>
      <TabHeader title={t('tabs.Bookmarks')} action={notices.length > 0 && headerActions} />
      <StatusBanners />
      <FlatList
        ref={listRef}
        data={[...activeNotices, ...pastRows]}
        renderItem={renderRow}
        ListEmptyComponent={isEmpty ? emptyPanel : NoticeListState}
        refreshing={isRefreshing}
        onRefresh={refreshNotices}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  row: { paddingBottom: spacing.md },
});
