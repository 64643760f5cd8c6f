import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@munpae/domain';
import { createManualClock } from '../support/appServices.js';
import { createNotices, isCacheKey, launchApp, launchSyncedApp } from '../support/appStores.js';
import { createNotice, NOW } from '../support/notices.js';

const MANIFEST_KEY = 'munpae:cache:manifest';
const notices = createNotices(60);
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

test('retention follows the server’s time, not the device clock', async () => {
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
