import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { buildEventIndex } from '@munpae/domain';
import { createStores, loadStores } from '../../src/stores/index.js';
import { createNotices, isCacheKey, launchSyncedApp } from '../support/appStores.js';
import { createNotice } from '../support/notices.js';

const MANIFEST_KEY = 'munpae:cache:manifest';
const OLD_CHUNK_KEY = 'munpae:cache:chunk:2026-03:0';
// The grid of January 2027 begins on this Sunday.
const GRID_START_DATE = '2026-12-27';

const OLD_NOTICE = createNotice({ id: 'GH:1', applyStart: '2026-03-02', applyEnd: '2026-03-06', winnersAt: null });
const LATE_WINNERS_NOTICE = { ...OLD_NOTICE, id: 'GH:2', applyEnd: '2026-06-05', winnersAt: GRID_START_DATE };
const NOTICES = [...createNotices(60, { applyStart: null, winnersAt: null }), OLD_NOTICE, LATE_WINNERS_NOTICE];

/** Launches the app, and returns while the read of OLD_CHUNK_KEY is pending. `finishLoading` completes that read. */
async function launchAppWithPendingRead(services) {
  let resumeRead;
  const resumption = new Promise((resolve) => (resumeRead = resolve));
  const getItem = async (key) => {
    if (key === OLD_CHUNK_KEY) await resumption;
    return services.storage.getItem(key);
  };
  const stores = createStores({ ...services, cacheStorage: { ...services.storage, getItem } });
  const loading = loadStores(stores);
  await waitForNextTask();
  return { stores, finishLoading: () => Promise.all([resumeRead(), loading]) };
}

const listCurrentEvents = ({ listedNotices }) =>
  [...buildEventIndex(listedNotices)]
    .filter(([date]) => date >= GRID_START_DATE)
    .flatMap(([date, events]) => events.map(({ kind, notice }) => `${date} ${kind} ${notice.id}`))
    .sort();

test('every event from this month’s grid on is loaded before the older chunks', async () => {
  const { app, services } = await launchSyncedApp(NOTICES);
  const { stores, finishLoading } = await launchAppWithPendingRead(services);
  const partialState = stores.notices.getState();
  assert.deepEqual(listCurrentEvents(partialState), listCurrentEvents(app.notices));
  assert.ok(partialState.noticesById.has(LATE_WINNERS_NOTICE.id));
  assert.equal(partialState.noticesById.size, 13);
  assert.deepEqual([partialState.isCacheLoading, partialState.lastSyncAt], [true, null]);

  await finishLoading();
  const { noticesById, isCacheLoading, lastSyncAt } = stores.notices.getState();
  assert.deepEqual([noticesById, isCacheLoading, lastSyncAt], [app.notices.noticesById, false, app.notices.lastSyncAt]);
});

test('a partly loaded cache causes no request and no write, and keeps an old bookmark’s notice', async () => {
  const { app, services, storage, server } = await launchSyncedApp(NOTICES);
  app.bookmarks.addBookmark(OLD_NOTICE);
  await app.flushAll();
  server.requests = [];
  storage.writtenKeys = [];

  const { stores, finishLoading } = await launchAppWithPendingRead(services);
  const pendingWork = [stores.sync.getState().syncNow(), stores.storage.getState().flushAll()];
  await waitForNextTask();
  assert.deepEqual([server.requests, storage.writtenKeys], [[], []]);

  await Promise.all([finishLoading(), ...pendingWork]);
  assert.deepEqual(stores.notices.getState().bookmarkedNotices, app.notices.bookmarkedNotices);
  assert.deepEqual(stores.notices.getState().noticesById, app.notices.noticesById);
});

test('a reminder chosen while the cache is loading is scheduled once it has loaded', async (context) => {
  const { services } = await launchSyncedApp(NOTICES);
  const { stores, finishLoading } = await launchAppWithPendingRead(services);
  context.after(stores.reminders.getState().start());
  stores.reminders.getState().setReminder(stores.notices.getState().noticesById.get('LH:0'), 1, true);
  await waitForNextTask();
  assert.deepEqual(await services.notifications.listScheduled(), []);

  await finishLoading();
  await waitForNextTask();
  assert.deepEqual(
    (await services.notifications.listScheduled()).map(({ fireAt }) => fireAt),
    [Date.parse('2027-02-05T09:00:00+09:00')],
  );
});

test('a chunk whose manifest entry lacks lastEventDate is read before any notice is shown, then gains it', async () => {
  const { services, storage } = await launchSyncedApp(NOTICES);
  const completeManifestText = storage.values.get(MANIFEST_KEY);
  const manifest = JSON.parse(completeManifestText);
  delete manifest.data.chunks[OLD_CHUNK_KEY].lastEventDate;
  storage.values.set(MANIFEST_KEY, JSON.stringify(manifest));

  const { stores, finishLoading } = await launchAppWithPendingRead(services);
  assert.equal(stores.notices.getState().noticesById.size, 0);
  await finishLoading();
  assert.equal(stores.notices.getState().noticesById.size, NOTICES.length);

  await stores.storage.getState().flushAll();
  assert.equal(storage.values.get(MANIFEST_KEY), completeManifestText);
});

test('a cached deadline that a bookmark’s copy supersedes is not shown while the cache loads', async () => {
  const { app, services, storage, server } = await launchSyncedApp(NOTICES);
  app.bookmarks.addBookmark(NOTICES[0]);
  server.publish([{ ...NOTICES[0], applyEnd: '2027-01-20' }]);
  storage.shouldFail = (operation, key) => operation === 'write' && isCacheKey(key);
  await app.forceSync();
  storage.shouldFail = () => false;

  const { stores, finishLoading } = await launchAppWithPendingRead(services);
  const listDeadlines = () => ['LH:0', 'LH:1'].map((id) => stores.notices.getState().noticesById.get(id)?.applyEnd);
  assert.deepEqual(listDeadlines(), [undefined, '2027-01-31']);
  await finishLoading();
  assert.deepEqual(listDeadlines(), ['2027-01-20', '2027-01-31']);
});
