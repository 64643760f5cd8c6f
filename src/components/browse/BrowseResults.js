import { sortNotices } from '@munpae/domain';
import { useMemo } from 'react';
import { useClockStore, useFilterStore } from '../../hooks/stores';
import useFilteredNotices from '../../hooks/useFilteredNotices';
import useHasNotices from '../../hooks/useHasNotices';
import ScrollPanel from '../common/ScrollPanel';
import NoticeListState from '../notices/NoticeListState';
import ResultList from './ResultList';

export default function BrowseResults() {
  const hasNotices = useHasNotices();
  const notices = useFilteredNotices();
  const sort = useFilterStore((state) => state.filters.sort);
  const today = useClockStore((state) => state.today);
  const sortedNotices = useMemo(() => sortNotices(notices, sort, today), [notices, sort, today]);
  if (hasNotices) return <ResultList notices={sortedNotices} />;
  return (
    <ScrollPanel>
      <NoticeListState />
    </ScrollPanel>
  );
}
