import { MINUTE_MS } from '@munpae/domain';
import * as v from 'valibot';
import { classifyFailure } from '../services/api/failures.js';
import { syncNotices } from './notices/syncNotices.js';
import { createPersistedStore } from './persistence.js';

const THROTTLE_MS = MINUTE_MS;
const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

const schema = v.object({ lastSuccessAt: v.nullable(v.number()) });

const getNextSyncDelay = (failureCount) =>
  failureCount === 0 ? REFRESH_INTERVAL_MS : Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);

/** Syncs now, on return to the foreground, when connectivity changes and on a timer. Returns a cleanup. */
function scheduleSyncs(store, { appState, network }) {
  const { syncNow } = store.getState();
  let timer;
  const cleanups = [
    () => clearTimeout(timer),
    store.subscribe(({ isSyncing, failureCount }, previous) => {
      if (isSyncing === previous.isSyncing) return;
      clearTimeout(timer);
      if (!isSyncing)
        timer = setTimeout(() => appState.isActive() && syncNow({ isForced: true }), getNextSyncDelay(failureCount));
    }),
    appState.subscribe((isActive) => isActive && syncNow()),
    // The platform can report no connection while the API answers, so a request decides. A sync that began
    // before a reconnection is likely to fail, so another follows it.
    network.subscribe((isConnected) => syncNow({ isForced: !isConnected || store.getState().isSyncing })),
  ];
  syncNow();
  return () => cleanups.forEach((cleanup) => cleanup());
}

export function createSyncStore({ services, stores }) {
  let runningSync = null;
  let queuedSync = null;
  // Not persisted, so that a launch always finds out whether the server is reachable.
  let throttleStart = null;

  function isThrottled() {
    if (throttleStart === null) return false;
    const elapsedMs = services.clock.now() - throttleStart;
    return elapsedMs >= 0 && elapsedMs < THROTTLE_MS;
  }

  async function runSync() {
    store.setState({ isSyncing: true });
    await Promise.all([store, stores.notices, stores.bookmarks].map(({ getState }) => getState().load()));
    let result = 'SYNCED';
    try {
      await syncNotices({ services, stores });
      throttleStart = services.clock.now();
      store.setState({ failure: null, isOffline: false, failureCount: 0, lastSuccessAt: throttleStart });
    } catch (error) {
      services.logger.logError('The sync failed', error);
      const failure = classifyFailure(error);
      result = 'FAILED';
      throttleStart = null;
      store.setState(({ failureCount }) => ({
        failure,
        isOffline: failure === 'OFFLINE',
        failureCount: failureCount + 1,
      }));
    }
    await store.getState().flush();
    await stores.notices.getState().flush();
    runningSync = null;
    store.setState({ isSyncing: false });
    await stores.reminders.getState().syncReminders();
    return result;
  }

  /** Resolves to SYNCED, THROTTLED or FAILED. */
  async function syncNow({ isForced = false } = {}) {
    if (runningSync && isForced) {
      // The running sync may have read the server before the change that this call is about.
      queuedSync ??= Promise.allSettled([runningSync]).then(() => {
        queuedSync = null;
        return syncNow({ isForced });
      });
      return queuedSync;
    }
    if (!runningSync && !isForced && isThrottled()) return 'THROTTLED';
    runningSync ??= runSync();
    return runningSync;
  }

  const store = createPersistedStore({ services, name: 'sync', schema, defaults: { lastSuccessAt: null } }, () => ({
    isSyncing: false,
    /** Why the last sync failed: OFFLINE, SERVER or APP. Null after a success. */
    failure: null,
    isOffline: false,
    failureCount: 0,
    syncNow,
    start: () => scheduleSyncs(store, services),
  }));
  return store;
}
