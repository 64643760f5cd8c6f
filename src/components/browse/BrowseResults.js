import { sortNotices } from '@munpae/domain';
import { useDeferredValue, useMemo } from 'react';
import { useClockStore, useFilterStore, useNoticeStore } from '../../hooks/stores';
import useHasNotices from '../../hooks/useHasNotices';
import useMatchingNotices from '../../hooks/useMatchingNotices';
import ScrollPanel from '../common/ScrollPanel';
import NoticeListState from '../notices/NoticeListState';
import ResultList from './ResultList';

export default function BrowseResults() {
  const hasNotices = useHasNotices();
  const notices = useNoticeStore((state) => state.listedNotices);
  const filters = useDeferredValue(useFilterStore((state) => state.filters));
  const today = useClockStore((state) => state.today);
  // Sorting comes first, so that a keystroke only filters.
  const sortedNotices = useMemo(() => sortNotices(notices, filters.sort, today), [notices, filters.sort, today]);
  const matchingNotices = useMatchingNotices(sortedNotices, filters);
  if (hasNotices) return <ResultList notices={matchingNotices} filters={filters} />;
  return (
    <ScrollPanel>
      <NoticeListState />
    </ScrollPanel>
  );
}
