import { hasOfferFilter, listMatchingSites } from '@munpae/domain';
import { useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import useI18n from '../../hooks/useI18n';
import useRefresh from '../../hooks/useRefresh';
import { spacing } from '../../theme';
import ActionButton from '../common/ActionButton';
import NoMatchesPanel from '../notices/NoMatchesPanel';
import NoticeCard from '../notices/NoticeCard';
import ListEnd from './ListEnd';
import ResultHeader from './ResultHeader';

const PAGE_SIZE = 30;
// react-native-web dismisses on any scroll, including the return to the top while the user types.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

// Keyed by position, cards are updated instead of mounted when the results change.
const getPositionKey = (_notice, index) => String(index);

/** Lists sorted `notices` in pages. A change of `filters` returns to the top of the first page. */
function ResultList({ notices, filters }) {
  const { t } = useI18n();
  const { isRefreshing, refreshNotices } = useRefresh();
  const [paging, setPaging] = useState(null);
  const pageCount = paging?.filters === filters ? paging.pageCount : 1;
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const visibleNotices = useMemo(() => notices.slice(0, pageCount * PAGE_SIZE), [notices, pageCount]);
  const hasNextPage = visibleNotices.length < notices.length;
  const showNextPage = () => hasNextPage && setPaging({ filters, pageCount: pageCount + 1 });

  // Scrolling forces a layout in a browser, so the first render skips it.
  const previousFiltersRef = useRef(filters);
  useEffect(() => {
    if (previousFiltersRef.current !== filters) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    previousFiltersRef.current = filters;
  }, [filters]);

  // A card receives only what it shows of the filters, so a keystroke skips the cards that it does not change.
  const offerFilters = hasOfferFilter(filters) ? filters : null;
  const renderCard = ({ item }) => (
    <NoticeCard notice={item} sites={listMatchingSites(item, filters)} filters={offerFilters} style={styles.card} />
  );

  const footer = hasNextPage ? (
    <ActionButton variant="outline" label={t('browse.showMore')} onPress={showNextPage} />
  ) : (
    <ListEnd />
  );

  return (
    <FlatList
      ref={listRef}
      testID="result-list"
      data={visibleNotices}
      keyExtractor={getPositionKey}
      renderItem={renderCard}
      ListHeaderComponent={<ResultHeader count={notices.length} />}
      ListEmptyComponent={NoMatchesPanel}
      ListFooterComponent={notices.length > 0 ? footer : null}
      onEndReached={showNextPage}
      onEndReachedThreshold={1}
      initialNumToRender={3}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      refreshing={isRefreshing}
      onRefresh={refreshNotices}
      contentContainerStyle={[styles.content, notices.length > 0 && styles.cards]}
    />
  );
}

export default memo(ResultList);

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  // As a flex column, the browser lays out every mounted card again whenever one is added.
  cards: Platform.select({ web: { display: 'block' }, default: {} }),
  card: { marginBottom: spacing.md },
});
