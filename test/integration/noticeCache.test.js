import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@munpae/domain';
import { createManualClock, createTestServices } from '../support/appServices.js';
import { createNotices, isCacheKey, launchApp, launchSyncedApp } from '../support/appStores.js';
import { createNotice, NOW, TODAY } from '../support/notices.js';

const MANIFEST_KEY = 'munpae:cache:manifest';
const notices = createNotices(60, { winnersAt: null });
const listChunkKeys = (storage) => [...storage.values.keys()].filter((key) => isCacheKey(key) && key !== MANIFEST_KEY);

test('a launch restores 2,000 notices and the cursor without a request or a write', async () => {
  const { app, services, storage, server } = await launchSyncedApp(createNotices(2000));
  server.requests = [];
  storage.writtenKeys = [];
  const restarted = await launchApp(services);
  await restarted.flushAll();
  assert.deepEqual(restarted.notices.noticesById, app.notices.noticesById);
  assert.equal(restarted.notices.lastSyncAt, new Date(NOW).toISOString());
  assert.deepEqual([server.requests, storage.writtenKeys], [[], []]);
});

test('one changed notice rewrites one chunk, and the others keep their identity', async () => {
  const { services, storage, server } = await launchSyncedApp(notices);
  const app = await launchApp(services);
  const previousNotices = app.notices.listedNotices;
  storage.writtenKeys = [];
  server.publish([{ ...notices[0], units: 1 }]);
  await app.forceSync();
  assert.deepEqual(storage.writtenKeys.filter(isCacheKey), ['munpae:cache:chunk:2027-02:0', MANIFEST_KEY]);
  assert.equal(app.notices.listedNotices.filter((notice) => !previousNotices.includes(notice)).length, 1);
});

test('over 2,000 notices, the oldest closed ones are evicted, except a bookmarked one', async () => {
  const oldNotices = ['2026-01-20', '2026-01-21', '2026-01-22'].map((applyEnd, index) =>
    createNotice({ id: `GH:${index}`, applyEnd }),
  );
  const { app, services, server } = await launchSyncedApp(oldNotices);
  app.bookmarks.addBookmark(oldNotices[0]);
  server.publish(createNotices(1998));
  await app.forceSync();
  for (const { noticesById } of [app.notices, (await launchApp(services)).notices]) {
    assert.equal(noticesById.size, 2000);
    assert.deepEqual(
      oldNotices.map(({ id }) => noticesById.has(id)),
      [true, false, true],
    );
  }
});

test('a device clock that is ahead evicts nothing early', async () => {
  const serverClock = createManualClock();
  const { app, server } = await launchSyncedApp(notices, {
    clock: createManualClock(NOW + 3000 * DAY_MS),
    serverClock,
  });
  assert.equal(app.notices.noticesById.size, notices.length);
  serverClock.setTime(NOW + 380 * DAY_MS);
  server.publish([createNotice({ id: 'GH:1', applyEnd: '2028-02-01' })]);
  await app.forceSync();
  assert.deepEqual([...app.notices.noticesById.keys()], ['LH:0', 'LH:1', 'LH:2', 'GH:1']);
});

test('a server clock that was 400 days ahead costs neither an existing nor a new install its notices', async () => {
  const serverClock = createManualClock();
  const { app, services, server } = await launchSyncedApp(notices, { serverClock });
  const newApp = await launchApp(createTestServices({ httpClient: services.httpClient }));
  serverClock.setTime(NOW + 400 * DAY_MS);
  server.publish([{ ...notices[0], units: 1 }]);
  await Promise.all([app.forceSync(), newApp.forceSync()]);
  assert.deepEqual([app.notices.noticesById.size, newApp.notices.noticesById.size], [60, 0]);

  serverClock.setTime(NOW);
  await Promise.all([app.forceSync(), newApp.forceSync()]);
  assert.deepEqual([app.notices.noticesById.size, newApp.notices.noticesById.size], [60, 60]);
});

test('with 4,867 notices, eviction keeps every future winners’ announcement and every open notice', async () => {
  const manyNotices = createNotices(4867, { winnersAt: null });
  const awaitedNotices = manyNotices.slice(-21).map((notice) => ({ ...notice, winnersAt: '2027-01-20' }));
  const { app, services } = await launchSyncedApp([...manyNotices.slice(0, -21), ...awaitedNotices]);
  const expectedNotices = [...awaitedNotices, ...manyNotices.filter(({ applyEnd }) => applyEnd >= TODAY)];
  for (const { noticesById } of [app.notices, (await launchApp(services)).notices]) {
    assert.deepEqual([noticesById.size, expectedNotices.filter(({ id }) => !noticesById.has(id))], [2000, []]);
  }
});

test('a write error other than a full disk evicts nothing, and is logged', async () => {
  const { app, services, storage } = await launchSyncedApp(notices);
  const chunkKeys = listChunkKeys(storage);
  storage.shouldFail = (operation, key) => operation === 'write' && key === 'munpae:filters';
  app.stores.filters.setState(({ filters }) => ({ filters: { ...filters, query: '수원' } }));
  await app.filters.flush();
  assert.deepEqual([app.storage.problem, listChunkKeys(storage)], ['SAVE_FAILED', chunkKeys]);
  assert.equal(services.logger.listEntries()[0].message, 'Writing munpae:filters failed');
});

test('the cache holds at most 4 MB of UTF-8, in values that Android can read', async () => {
  const { services, storage } = await launchSyncedApp(createNotices(200, { cautions: ['가'.repeat(12_000)] }));
  const byteCounts = listChunkKeys(storage).map((key) => Buffer.byteLength(storage.values.get(key)));
  const totalBytes = byteCounts.reduce((total, byteCount) => total + byteCount);
  assert.ok(totalBytes > 3_900_000 && totalBytes <= 4_000_000, `${totalBytes} bytes`);
  assert.ok(Math.max(...byteCounts) <= 500_000);

  storage.writtenKeys = [];
  const app = await launchApp(services);
  await app.forceSync();
  assert.deepEqual(
    ['LH:0', 'LH:199'].map((id) => app.notices.noticesById.has(id)),
    [true, false],
  );
  assert.deepEqual(storage.writtenKeys.filter(isCacheKey), []);
});

test('open notices that exceed the cache are downloaded again after a restart', async () => {
  const { services } = await launchSyncedApp(createNotices(2010, { applyEnd: '2027-02-01' }));
  const app = await launchApp(services);
  assert.equal(app.notices.noticesById.size, 2000);
  await app.forceSync();
  assert.equal(app.notices.noticesById.size, 2010);
});

const CORRUPTIONS = {
  'a truncated chunk': (values, key) => values.set(key, values.get(key).slice(0, 500)),
  'a missing chunk': (values, key) => values.delete(key),
  'a notice without a deadline': (values, key) => values.set(key, values.get(key).replace('"applyEnd"', '"other"')),
  'a truncated manifest': (values) => values.set(MANIFEST_KEY, '{"version":1,'),
  'a missing manifest': (values) => values.delete(MANIFEST_KEY),
};

for (const [name, corrupt] of Object.entries(CORRUPTIONS)) {
  test(`${name} is rebuilt without touching bookmarks`, async () => {
    const { app, services, storage } = await launchSyncedApp(notices);
    app.bookmarks.addBookmark(notices[0]);
    await app.flushAll();
    const intactValues = new Map(storage.values);
    corrupt(storage.values, 'munpae:cache:chunk:2027-02:0');

    const restarted = await launchApp(services);
    assert.deepEqual(restarted.notices.noticesById.get('LH:0'), notices[0]);
    assert.deepEqual(restarted.notices.noticesById.get('LH:30'), notices[30]);
    assert.equal(restarted.storage.problem, null);
    await restarted.forceSync();
    assert.deepEqual(storage.values, intactValues);
  });
}

test('a cache that failed to load is not overwritten while offline, and is read again', async () => {
  const { services, storage, server } = await launchSyncedApp(notices);
  const intactValues = new Map(storage.values);
  server.isReachable = false;
  storage.shouldFail = (operation, key) => operation === 'read' && listChunkKeys(storage).includes(key);
  const app = await launchApp(services);
  await app.forceSync();
  assert.deepEqual(storage.values, intactValues);

  storage.shouldFail = () => false;
  await app.forceSync();
  assert.equal(app.notices.noticesById.size, notices.length);
});

test('a sync killed at any write loses no change', async () => {
  for (let writeLimit = 0; writeLimit <= 8; writeLimit += 1) {
    const { app, services, storage, server } = await launchSyncedApp(notices);
    app.bookmarks.addBookmark(notices[0]);
    await app.flushAll();
    server.publish([0, 20, 40].map((index) => ({ ...notices[index], applyEnd: '2027-03-15' })));
    let writeCount = 0;
    storage.shouldFail = (operation) => operation === 'write' && (writeCount += 1) > writeLimit;
    await app.forceSync();

    storage.shouldFail = () => false;
    const restarted = await launchApp(services);
    assert.ok(restarted.notices.noticesById.has('LH:0'));
    await restarted.forceSync();
    assert.deepEqual(restarted.notices.noticesById, app.notices.noticesById, `killed after ${writeLimit} writes`);
  }
});

test('a tab with older data does not overwrite the cache of another', async () => {
  const { app: staleTab, services, server } = await launchSyncedApp(notices);
  const currentTab = await launchApp(services);
  server.publish([{ ...notices[0], units: 1 }]);
  await currentTab.forceSync();
  await staleTab.flushAll();
  assert.deepEqual((await launchApp(services)).notices.noticesById, currentTab.notices.noticesById);
});
