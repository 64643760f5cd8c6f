import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDevice, launchApp } from '../support/appStores.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { V1_STORAGE_VALUES } from '../support/storedFormats.js';

test('opens the storage of format version 1 without a connection', async () => {
  const { services, server } = createTestDevice([], { storage: createMemoryStorage(V1_STORAGE_VALUES) });
  server.isReachable = false;
  const app = await launchApp(services);
  await app.flushAll();

  assert.deepEqual(
    Object.keys(app.stores).filter((name) => app[name].loadError),
    [],
  );
  assert.deepEqual(
    app.notices.listedNotices.map(({ id }) => id),
    ['LH:1001', 'LH:2001'],
  );
  assert.equal(app.notices.lastSyncAt, '2026-12-28T03:00:00.000Z');
  assert.equal(app.settings.locale, 'ko');
  assert.deepEqual(app.filters.filters.districts, ['41:안산시']);
  assert.equal(app.profile.profile.birthDate, '1998-03-05');
  assert.equal(app.bookmarks.bookmarksById['LH:2001'].windowId, 'special');
  assert.deepEqual(
    (await services.notifications.listScheduled()).map(({ fireAt }) => fireAt),
    ['2027-01-15T20:30:00+09:00', '2027-01-17T20:30:00+09:00'].map(Date.parse),
  );
});
