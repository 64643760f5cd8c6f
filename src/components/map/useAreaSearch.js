import { useState } from 'react';
import { useStores } from '../../hooks/stores';
import { expandBoundsToGrid, isSameView } from './geometry';

/**
 * Returns `{ status, searchArea }`. `searchArea` refreshes the notices that match `filters` within `bounds`.
 * `status` is SEARCHING, FRESH, OFFLINE or FAILED, or null if the last search had another view or other filters.
 */
export default function useAreaSearch(bounds, filters) {
  const stores = useStores();
  const [search, setSearch] = useState(null);

  async function searchArea() {
    // Offline, the cached result shows at once instead of after the request's timeout.
    const initialStatus = stores.sync.getState().isOffline ? 'OFFLINE' : 'SEARCHING';
    const pendingSearch = { bounds, filters, status: initialStatus };
    setSearch(pendingSearch);
    const status = await stores.notices.getState().searchArea(expandBoundsToGrid(bounds), filters);
    setSearch((current) => (current === pendingSearch ? { ...pendingSearch, status } : current));
  }

  const isCurrent = search?.filters === filters && isSameView(search.bounds, bounds);
  return { status: isCurrent ? search.status : null, searchArea };
}
