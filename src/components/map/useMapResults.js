import { isPointInBounds } from '@munpae/domain';
import { useMemo } from 'react';
import { groupNoticesByPoint, mergeSitesByNotice } from './mapPoints';
import useAreaSearch from './useAreaSearch';

/**
 * Returns `{ filters, points, unlocatedNotices, areaSitesByNotice, search }`. Markers, counts and lists all derive
 * from it, so they agree. `search` is the result of `useAreaSearch`.
 */
export default function useMapResults(notices, filters, bounds) {
  const { points, unlocatedNotices } = useMemo(() => groupNoticesByPoint(notices, filters), [notices, filters]);
  const areaSitesByNotice = useMemo(
    () => mergeSitesByNotice(points.filter((point) => isPointInBounds(point, bounds))),
    [points, bounds],
  );
  return { filters, points, unlocatedNotices, areaSitesByNotice, search: useAreaSearch(bounds, filters) };
}
