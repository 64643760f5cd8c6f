import { toKoreaDate, toKoreaTime } from '@munpae/domain';
import { getStores } from '../../src/stores';

const POLL_INTERVAL_MS = 2000;

/** Follows `npm run dev:scenario`: adopts the server's clock, and syncs after each command. */
export function watchScenarios(services) {
  const { clock, config } = services;
  const stores = getStores(services);
  let appliedScenarioId = null;

  // After the clock has moved, the store's own timer is no longer aligned to the minute.
  function updateClockStore() {
    const now = clock.now();
    const today = toKoreaDate(now);
    const state = stores.clock.getState();
    if (state.today !== today || toKoreaTime(state.now) !== toKoreaTime(now)) stores.clock.setState({ now, today });
  }

  async function applyServerState() {
    const response = await fetch(`${config.apiUrl}/dev/state`).catch(() => null);
    if (!response?.ok) return;
    const { lastScenarioId, clockOffsetMs } = await response.json();
    clock.setOffset(clockOffsetMs);
    updateClockStore();
    if (lastScenarioId === appliedScenarioId) return;
    appliedScenarioId = lastScenarioId;
    await stores.sync.getState().syncNow({ isForced: true });
  }

  applyServerState();
  setInterval(applyServerState, POLL_INTERVAL_MS);
}
