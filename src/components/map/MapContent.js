import { useDeferredValue } from 'react';
import { useFilterStore, useNoticeStore } from '../../hooks/stores';
import useMatchingNotices from '../../hooks/useMatchingNotices';
import ScrollPanel from '../common/ScrollPanel';
import NoMatchesPanel from '../notices/NoMatchesPanel';
import NoticeListState from '../notices/NoticeListState';
import MapResults from './MapResults';
import useMapArea from './useMapArea';

/** Chooses between the results and the empty states. The area persists across them. */
export default function MapContent({ location, onLocate }) {
  const listedNotices = useNoticeStore((state) => state.listedNotices);
  const filters = useDeferredValue(useFilterStore((state) => state.filters));
  const notices = useMatchingNotices(listedNotices, filters);
  const area = useMapArea(location.homePosition);
  if (notices.length === 0) {
    return <ScrollPanel>{listedNotices.length > 0 ? <NoMatchesPanel /> : <NoticeListState />}</ScrollPanel>;
  }
  return <MapResults notices={notices} filters={filters} area={area} location={location} onLocate={onLocate} />;
}
