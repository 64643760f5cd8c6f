import { createNoticeFilter, hasSiteInBounds, toKoreaDate } from '@munpae/domain';
import { classifyFailure } from '../../services/api/failures.js';

const toFailureStatus = (failure) => (failure === 'OFFLINE' ? 'OFFLINE' : 'FAILED');

/** Passes the notices that match `filters` within `bounds` to `addNotices`. Resolves to FRESH, OFFLINE or FAILED. */
export async function runAreaSearch({ services, stores, addNotices }, bounds, filters) {
  const returnedIds = new Set();
  function handlePage(notices) {
    notices.forEach(({ id }) => returnedIds.add(id));
    addNotices(notices);
  }
  try {
    await services.api.notices.listInBounds({ bounds, filters, onPage: handlePage });
  } catch (error) {
    services.logger.logError('The area search failed', error);
    return toFailureStatus(classifyFailure(error));
  }

  // A cached match that the server omits was withdrawn, merged, moved or rescheduled. Only a sync delivers that change.
  const matchesFilters = createNoticeFilter(filters, toKoreaDate(services.clock.now()));
  const isStale = (notice) => !returnedIds.has(notice.id) && hasSiteInBounds(notice, bounds) && matchesFilters(notice);
  if (!stores.notices.getState().listedNotices.some(isStale)) return 'FRESH';
  const result = await stores.sync.getState().syncNow({ isForced: true });
  return result === 'SYNCED' ? 'FRESH' : toFailureStatus(stores.sync.getState().failure);
}
