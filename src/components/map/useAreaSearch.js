import { useState } from 'react';
import { useStores } from '../../hooks/stores';
import { containsBounds, expandBoundsToGrid } from './geometry';

/**
 * Returns `{ status, searchArea }`. `searchArea` refreshes the notices that match `filters` within `bounds`.
 * `status` is SEARCHING, FRESH, OFFLINE or FAILED, or null if the last search does not cover these bounds and filters.
 */
export default function useAreaSearch(bounds, filters) {
  const stores = useStores();
  const [search, setSearch] = useState(null);

  async function searchArea() {
    // Offline, the cached result shows at once instead of after the request's timeout.
    const initialStatus = stores.sync.getState().isOffline ? 'OFFLINE' : 'SEARCHING';
    const pendingSearch = { bounds: expandBoundsToGrid(bounds), filters, status: initialStatus };
    setSearch(pendingSearch);
    const status = await stores.notices.getState().searchArea(pendingSearch.bounds, filters);
    setSearch((current) => (current === pendingSearch ? { ...pendingSearch, status } : current));
  }

  const isCovered = search?.filters === filters && containsBounds(search.bounds, bounds);
  return { status: isCovered ? search.status : null, searchArea };
}
