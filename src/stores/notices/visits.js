import { MINUTE_MS } from '@munpae/domain';

// A shorter absence, such as a phone call or a look at the original notice, continues the visit.
const VISIT_TIMEOUT_MS = 30 * MINUTE_MS;

/** Tells `trackVisits` whether Browse, which marks the new notices, is the focused screen. */
export const setBrowseFocused = (store, isBrowseFocused) => store.setState({ isBrowseFocused });

/**
 * Records the last cursor that Browse has shown, which becomes `newSince` at the next visit. The first cursor of a
 * dataset is recorded on any screen. Returns a cleanup.
 */
export function trackVisits(store, { appState, clock }) {
  let leftAt = null;

  function recordSeenCursor() {
    const { loadStatus, lastSyncAt, seenSyncAt, isBrowseFocused } = store.getState();
    const isUnrecorded = loadStatus === 'LOADED' && lastSyncAt !== null && lastSyncAt !== seenSyncAt;
    const isSeen = appState.isActive() && (isBrowseFocused || seenSyncAt === null);
    if (isUnrecorded && isSeen) store.setState({ seenSyncAt: lastSyncAt });
  }

  function handleAppState(isActive) {
    if (isActive && leftAt !== null && clock.now() - leftAt >= VISIT_TIMEOUT_MS) {
      store.setState(({ seenSyncAt }) => ({ newSince: seenSyncAt }));
    }
    leftAt = isActive ? null : (leftAt ?? clock.now());
    recordSeenCursor();
  }

  recordSeenCursor();
  const cleanups = [
    appState.subscribe(handleAppState),
    ...['lastSyncAt', 'loadStatus', 'isBrowseFocused'].map((field) =>
      store.subscribe((state) => state[field], recordSeenCursor),
    ),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
