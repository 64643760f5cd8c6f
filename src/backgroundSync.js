import { getStores, loadStores } from './stores';

// The server ingests every three hours.
const INTERVAL_MINUTES = 180;

async function runBackgroundSync(services) {
  const stores = getStores(services);
  await loadStores(stores);
  // A read that failed in an earlier run of this process would block the reminders.
  await stores.storage.getState().flushAll();
  const result = await stores.sync.getState().syncNow();
  // The system may suspend the process as soon as the task resolves.
  await stores.storage.getState().flushAll();
  return result !== 'FAILED';
}

/** Call at the top level of an entry point: a background launch mounts no component. */
export const registerBackgroundSync = (services) =>
  services.backgroundTasks
    .registerTask({ name: 'munpae-sync', intervalMinutes: INTERVAL_MINUTES, run: () => runBackgroundSync(services) })
    .catch((error) => services.logger.logError('Background task registration failed', error));
