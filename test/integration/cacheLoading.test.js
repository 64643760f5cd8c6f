import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createStores, loadStores } from '../../src/stores/index.js';
import { createNotices, isCacheKey, launchSyncedApp } from '../support/appStores.js';
import { createNotice } from '../support/notices.js';

const OLD_CHUNK_KEY = 'munpae:cache:chunk:2026-03:0';

const OLD_NOTICE = createNotice({ id: 'GH:1', applyStart: '2026-03-02', applyEnd: '2026-03-06', winnersAt: null });
const NOTICES = [...createNotices(60, { applyStart: null, winnersAt: null }), OLD_NOTICE];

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
  stores.reminders.getState().setReminder(NOTICES[0], 1, true);
  await waitForNextTask();
  assert.deepEqual(await services.notifications.listScheduled(), []);

  await finishLoading();
  await waitForNextTask();
  assert.deepEqual(
    (await services.notifications.listScheduled()).map(({ fireAt }) => fireAt),
    [Date.parse('2027-02-05T09:00:00+09:00')],
  );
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
  assert.deepEqual(listDeadlines(), [undefined, undefined]);
  await finishLoading();
  assert.deepEqual(listDeadlines(), ['2027-01-20', '2027-01-31']);
});
