import { isPointInBounds } from '@munpae/domain';
import { useMemo } from 'react';
import { countNotices, groupNoticesByPoint } from './mapPoints';
import useAreaSearch from './useAreaSearch';

/**
 * Returns `{ filters, points, unlocatedNotices, areaPoints, areaNoticeCount, search }`. Markers, counts and lists all
 * derive from it, so they agree. `search` is the result of `useAreaSearch`.
 */
export default function useMapResults(notices, filters, bounds) {
  const { points, unlocatedNotices } = useMemo(() => groupNoticesByPoint(notices, filters), [notices, filters]);
  const areaPoints = useMemo(() => points.filter((point) => isPointInBounds(point, bounds)), [points, bounds]);
  const areaNoticeCount = useMemo(() => countNotices(areaPoints), [areaPoints]);
  return { filters, points, unlocatedNotices, areaPoints, areaNoticeCount, search: useAreaSearch(bounds, filters) };
}
