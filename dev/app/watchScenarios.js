import { toKoreaDate } from '@munpae/domain';
import { getStores } from '../../src/stores';

const POLL_INTERVAL_MS = 2000;

/** Follows `npm run dev:scenario`: after each command, adopts the server's clock and syncs. */
export function watchScenarios(services) {
  const { clock, config } = services;
  const stores = getStores(services);
  let appliedScenarioId = null;

  async function applyServerState() {
    const response = await fetch(`${config.apiUrl}/dev/state`).catch(() => null);
    if (!response?.ok) return;
    const { lastScenarioId, clockOffsetMs } = await response.json();
    if (lastScenarioId === appliedScenarioId) return;
    appliedScenarioId = lastScenarioId;
    clock.setOffset(clockOffsetMs);
    stores.clock.setState({ now: clock.now(), today: toKoreaDate(clock.now()) });
    await stores.sync.getState().syncNow({ isForced: true });
  }

  applyServerState();
  setInterval(applyServerState, POLL_INTERVAL_MS);
}
