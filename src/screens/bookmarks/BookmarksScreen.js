import { groupBookmarks, toTimestamp } from '@munpae/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import PastGroupToggle from '../../components/bookmarks/PastGroupToggle';
import SwipeToRemove from '../../components/bookmarks/SwipeToRemove';
import StatePanel from '../../components/common/StatePanel';
import TabHeader from '../../components/common/TabHeader';
import CalendarExportButton from '../../components/calendarExport/CalendarExportButton';
import NoticeListState from '../../components/notices/NoticeListState';
import StatusBanners from '../../components/sync/StatusBanners';
import { useBookmarkStore, useClockStore, useNoticeStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useRefresh from '../../hooks/useRefresh';
import useValueWhileFocused from '../../hooks/useValueWhileFocused';
import { spacing } from '../../theme';

const PAST_GROUP_ROW = { id: 'past-group' };

export default function BookmarksScreen({ navigation }) {
  const { t } = useI18n();
  const today = useClockStore((state) => state.today);
  const noticesById = useNoticeStore((state) => state.noticesById);
  const bookmarksById = useValueWhileFocused(useBookmarkStore((state) => state.bookmarksById));
  const isLoading = useBookmarkStore((state) => state.loadStatus === 'LOADING');
  const { isRefreshing, refreshNotices } = useRefresh();
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const [activeNotices, pastNotices] = useMemo(() => {
    const entries = Object.values(bookmarksById)
      .map((bookmark) => ({ bookmark, notice: noticesById.get(bookmark.noticeId) }))
      .filter(({ notice }) => notice);
    const { active, past } = groupBookmarks(entries, toTimestamp(today));
    return [active, past].map((group) => group.map(({ notice }) => notice));
  }, [bookmarksById, noticesById, today]);

  const notices = [...activeNotices, ...pastNotices];
  const pastRows = pastNotices.length === 0 ? [] : [PAST_GROUP_ROW, ...(isPastExpanded ? pastNotices : [])];

  const renderRow = ({ item }) => (
    <View style={styles.row}>
      {item === PAST_GROUP_ROW ? (
        <PastGroupToggle count={pastNotices.length} isExpanded={isPastExpanded} onToggle={setIsPastExpanded} />
      ) : (
        <SwipeToRemove notice={item} />
      )}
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
      <TabHeader
        title={t('tabs.Bookmarks')}
        action={notices.length > 0 && <CalendarExportButton variant="header" notices={notices} />}
      />
      <StatusBanners />
      <FlatList
        ref={listRef}
        data={[...activeNotices, ...pastRows]}
        renderItem={renderRow}
        ListEmptyComponent={isLoading || Object.keys(bookmarksById).length > 0 ? NoticeListState : emptyPanel}
        refreshing={isRefreshing}
        onRefresh={refreshNotices}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  row: { paddingBottom: spacing.md },
});
