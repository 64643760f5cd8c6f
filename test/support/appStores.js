import { addDays } from '@munpae/domain';
import { createInMemoryApi } from '../../dev/server/inMemoryApi.js';
import { createStores, loadStores } from '../../src/stores/index.js';
import { createTestServices } from './appServices.js';
import { connectInMemoryApi } from './inMemoryServer.js';
import { createNotice, NOW, TODAY } from './notices.js';

/** Starts an app process over `services`. Each store's current state is a property of the result. */
export async function launchApp(services) {
  const stores = createStores(services);
  await loadStores(stores);
  const app = {
    stores,
    forceSync: () => stores.sync.getState().syncNow({ isForced: true }),
    async flushAll() {
      await stores.reminders.getState().syncReminders();
      await stores.storage.getState().flushAll();
    },
  };
  for (const [name, store] of Object.entries(stores)) Object.defineProperty(app, name, { get: store.getState });
  return app;
}

/** Returns `{ services, storage, server }` of a device whose requests the in-memory API answers. */
export function createTestDevice(notices, { serverClock, ...overrides } = {}) {
  const services = createTestServices(overrides);
  const server = connectInMemoryApi(
    createInMemoryApi({ clock: serverClock ?? services.clock }),
    services.httpClient,
    notices,
  );
  return { services, storage: services.storage, server };
}

/** Adds `app`, which has synced once, to the result of `createTestDevice`. */
export async function launchSyncedApp(notices, overrides) {
  const device = createTestDevice(notices, overrides);
  const app = await launchApp(device.services);
  await app.forceSync();
  return { ...device, app };
}

/** Returns notices LH:0, LH:1 and so on, whose deadlines run from 30 days ahead back over the past 11 months. */
export const createNotices = (count, overrides) =>
  Array.from({ length: count }, (_item, index) =>
    createNotice({
      id: `LH:${index}`,
      applyEnd: addDays(TODAY, 30 - Math.floor((index * 360) / count)),
      publishedAt: new Date(NOW).toISOString(),
      updatedAt: new Date(NOW).toISOString(),
      ...overrides,
    }),
  );

export const isCacheKey = (key) => key.startsWith('munpae:cache:');
