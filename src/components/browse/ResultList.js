import { formatInteger } from '@munpae/domain';
import { useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useRefresh from '../../hooks/useRefresh';
import { spacing } from '../../theme';
import ActionButton from '../common/ActionButton';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import NoMatchesPanel from '../notices/NoMatchesPanel';
import NoticeCard from '../notices/NoticeCard';
import ListEnd from './ListEnd';
import SortControl from './SortControl';

const PAGE_SIZE = 30;
// react-native-web dismisses on any scroll, including the return to the top while the user types.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

const renderNotice = ({ item }) => <NoticeCard notice={item} style={styles.card} />;

/** Lists sorted `notices` in pages. A change of filters returns to the top of the first page. */
function ResultList({ notices }) {
  const { t } = useI18n();
  const { filters: filterStore } = useStores();
  const { isRefreshing, refreshNotices } = useRefresh();
  const [pageCount, setPageCount] = useState(1);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const visibleNotices = useMemo(() => notices.slice(0, pageCount * PAGE_SIZE), [notices, pageCount]);
  const hasNextPage = visibleNotices.length < notices.length;
  const showNextPage = () => hasNextPage && setPageCount(pageCount + 1);

  useEffect(
    () =>
      filterStore.subscribe((state, previousState) => {
        if (state.filters === previousState.filters) return;
        setPageCount(1);
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
      }),
    [filterStore],
  );

  const header = (
    <WrapRow style={styles.header}>
      <StyledText aria-live="polite" variant="label">
        {t('browse.resultCount', { count: notices.length, formattedCount: formatInteger(notices.length) })}
      </StyledText>
      <SortControl />
    </WrapRow>
  );
  const footer = hasNextPage ? (
    <ActionButton variant="outline" label={t('browse.showMore')} onPress={showNextPage} />
  ) : (
    <ListEnd message={t('browse.listEnd')} />
  );

  return (
    <FlatList
      ref={listRef}
      testID="result-list"
      data={visibleNotices}
      renderItem={renderNotice}
      ListHeaderComponent={header}
      ListEmptyComponent={NoMatchesPanel}
      ListFooterComponent={notices.length > 0 ? footer : null}
      onEndReached={showNextPage}
      onEndReachedThreshold={1}
      initialNumToRender={5}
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
  header: { justifyContent: 'space-between', rowGap: 0 },
  card: { marginBottom: spacing.md },
});
