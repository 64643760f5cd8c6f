import { MINUTE_MS } from '@munpae/domain';

// A shorter absence, such as a phone call or a look at the original notice, continues the visit.
const VISIT_TIMEOUT_MS = 30 * MINUTE_MS;

/** Records the last cursor that the user could see, which becomes `newSince` at the next visit. Returns a cleanup. */
export function trackVisits(store, { appState, clock }) {
  let leftAt = null;

  function recordSeenCursor() {
    const { loadStatus, lastSyncAt, seenSyncAt } = store.getState();
    const isUnrecorded = loadStatus === 'LOADED' && lastSyncAt !== null && lastSyncAt !== seenSyncAt;
    if (isUnrecorded && appState.isActive()) store.setState({ seenSyncAt: lastSyncAt });
  }

  function handleAppState(isActive) {
    if (isActive && leftAt !== null && clock.now() - leftAt >= VISIT_TIMEOUT_MS) {
      store.setState(({ seenSyncAt }) => ({ newSince: seenSyncAt }));
    }
    leftAt = isActive ? null : (leftAt ?? clock.now());
    recordSeenCursor();
  }

  recordSeenCursor();
  const unsubscribeAppState = appState.subscribe(handleAppState);
  const unsubscribeStore = store.subscribe((state, previous) => {
    if (state.lastSyncAt !== previous.lastSyncAt || state.loadStatus !== previous.loadStatus) recordSeenCursor();
  });
  return () => {
    unsubscribeAppState();
    unsubscribeStore();
  };
}
