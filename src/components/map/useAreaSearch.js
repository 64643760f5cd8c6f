import { hasSiteInBounds } from '@munpae/domain';
import { useMemo, useState } from 'react';
import { useStores } from '../../hooks/stores';
import { expandBoundsToGrid } from './geometry';

/**
 * Returns `{ areaNotices, status, searchArea }`: the `notices` within `bounds`, and a search that refreshes them.
 * `status` is SEARCHING, FRESH or CACHED, or null if these bounds have not been searched.
 */
export default function useAreaSearch(notices, bounds) {
  const stores = useStores();
  const [search, setSearch] = useState(null);
  const areaNotices = useMemo(() => notices.filter((notice) => hasSiteInBounds(notice, bounds)), [notices, bounds]);

  async function searchArea() {
    // Offline, the cached result shows at once instead of after the request's timeout.
    const pendingSearch = { bounds, status: stores.sync.getState().isOffline ? 'CACHED' : 'SEARCHING' };
    setSearch(pendingSearch);
    const isFresh = await stores.notices
      .getState()
      .searchArea(expandBoundsToGrid(bounds), stores.filters.getState().filters);
    setSearch((current) => (current === pendingSearch ? { bounds, status: isFresh ? 'FRESH' : 'CACHED' } : current));
  }

  return { areaNotices, status: search?.bounds === bounds ? search.status : null, searchArea };
}
