import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startStores } from '../../src/stores/index.js';
import { createNotices, isCacheKey, launchApp, launchSyncedApp } from '../support/appStores.js';
import { createMultiWindowNotice } from '../support/notices.js';

const BOOKMARKS_KEY = 'munpae:bookmarks';
const notices = createNotices(40);
const listBookmarkIds = (app) => Object.keys(app.bookmarks.bookmarksById).sort();

async function launchWithBookmark() {
  const device = await launchSyncedApp(notices);
  device.app.bookmarks.addBookmark(notices[0], { offsets: [7] });
  await device.app.flushAll();
  return device;
}

test('settings and filters survive a restart, and Reset keeps the sort order', async () => {
  const { app, services } = await launchSyncedApp(notices);
  app.settings.updateSettings({ language: 'ko', reminderTime: '20:30' });
  app.filters.toggleFilter('regions', '41');
  app.filters.updateFilters({ sort: 'NEWEST', query: '행복' });
  await app.flushAll();

  const restarted = await launchApp(services);
  assert.deepEqual([restarted.settings.locale, restarted.settings.reminderTime], ['ko', '20:30']);
  assert.deepEqual(restarted.filters.filters, app.filters.filters);
  restarted.filters.resetFilters();
  assert.deepEqual(restarted.filters.filters, { ...app.filters.filters, regions: [], query: '' });
});

test('after a failed read nothing is overwritten, and later changes merge with the stored ones', async () => {
  const { services, storage } = await launchWithBookmark();
  const storedText = storage.values.get(BOOKMARKS_KEY);
  storage.shouldFail = (operation, key) => operation === 'read' && key === BOOKMARKS_KEY;

  const app = await launchApp(services);
  app.bookmarks.addBookmark(notices[0], { offsets: [1] });
  app.bookmarks.addBookmark(notices[1]);
  await app.forceSync();
  assert.equal(app.storage.problem, 'UNREADABLE');
  assert.equal(storage.values.get(BOOKMARKS_KEY), storedText);
  assert.equal(services.notifications.scheduledById.size, 1);

  storage.shouldFail = () => false;
  assert.equal(await app.storage.retryFailures(), true);
  const restarted = await launchApp(services);
  assert.deepEqual(listBookmarkIds(restarted), ['LH:0', 'LH:1']);
  assert.deepEqual(restarted.bookmarks.bookmarksById['LH:0'].offsets, [7, 1]);
});

test('data in a newer format is left untouched', async () => {
  const { services, storage } = await launchWithBookmark();
  for (const [key, text] of storage.values) storage.values.set(key, text.replace(/"version":\d+/, '"version":99'));
  const newerValues = new Map(storage.values);

  const app = await launchApp(services);
  app.bookmarks.addBookmark(notices[1]);
  assert.equal(await app.forceSync(), 'SYNCED');
  await app.flushAll();
  assert.equal(app.storage.problem, 'NEWER_FORMAT');
  assert.equal(app.notices.listedNotices.length, notices.length);
  for (const [key, text] of newerValues) assert.equal(storage.values.get(key), text, key);
});

test('a damaged bookmark costs only itself, and is reported until the user has seen it', async () => {
  const { services, storage } = await launchWithBookmark();
  const stored = JSON.parse(storage.values.get(BOOKMARKS_KEY));
  stored.data.bookmarksById['LH:1'] = { noticeId: 'LH:1', offsets: 'soon' };
  storage.values.set(BOOKMARKS_KEY, JSON.stringify(stored));
  await (await launchApp(services)).flushAll();

  const app = await launchApp(services);
  assert.deepEqual([listBookmarkIds(app), app.storage.problem], [['LH:0'], 'CORRUPT']);
  await app.storage.acknowledgeCorruption();
  assert.equal((await launchApp(services)).storage.problem, null);
});

for (const text of [
  '',
  '{"version":1,"da',
  'null',
  '[]',
  '{"version":1,"data":{"bookmarksById":7,"meta":7,"filters":{}}}',
]) {
  test(`the app recovers when every key holds ${JSON.stringify(text)}`, async () => {
    const { services, storage } = await launchWithBookmark();
    for (const key of [...storage.values.keys(), 'munpae:filters']) storage.values.set(key, text);
    const app = await launchApp(services);
    await app.forceSync();
    app.bookmarks.addBookmark(notices[1]);
    await app.flushAll();

    const restarted = await launchApp(services);
    assert.deepEqual([listBookmarkIds(restarted), restarted.notices.noticesById.size], [['LH:1'], notices.length]);
  });
}

test('on a full disk a bookmark takes its space from the oldest cached notices', async () => {
  const { app, services, storage } = await launchSyncedApp(notices);
  storage.capacityBytes = storage.getUsedBytes();
  app.bookmarks.addBookmark(notices[0], { offsets: [1] });
  await app.flushAll();
  assert.equal(app.storage.problem, 'CACHE_SAVE_FAILED');

  const restarted = await launchApp(services);
  assert.deepEqual(listBookmarkIds(restarted), ['LH:0']);
  assert.ok(notices.slice(0, 20).every(({ id }) => restarted.notices.noticesById.has(id)));
  assert.ok(!restarted.notices.noticesById.has('LH:39'));

  storage.capacityBytes = null;
  await restarted.forceSync();
  assert.equal((await launchApp(services)).notices.noticesById.size, notices.length);
});

test('a failed save is retried when the app leaves the foreground', async (context) => {
  const { app, services, storage } = await launchSyncedApp(notices);
  context.after(startStores(app.stores));
  storage.shouldFail = (operation) => operation === 'write';
  app.bookmarks.addBookmark(notices[0]);
  await app.flushAll();
  assert.equal(app.storage.problem, 'SAVE_FAILED');

  storage.shouldFail = () => false;
  await services.appState.setActive(false);
  assert.equal(app.storage.problem, null);
  assert.deepEqual(listBookmarkIds(await launchApp(services)), ['LH:0']);
});

test('two tabs keep each other’s additions and removals', async (context) => {
  const { app: firstTab, services, storage } = await launchWithBookmark();
  const secondTab = await launchApp(services);
  firstTab.bookmarks.removeBookmark('LH:0');
  firstTab.bookmarks.addBookmark(notices[1]);
  await firstTab.flushAll();
  secondTab.bookmarks.addBookmark(notices[2]);
  await secondTab.flushAll();
  assert.deepEqual(listBookmarkIds(await launchApp(services)), ['LH:1', 'LH:2']);

  context.after(startStores(firstTab.stores));
  storage.emitChange(BOOKMARKS_KEY);
  await new Promise(setImmediate);
  assert.deepEqual(listBookmarkIds(firstTab), ['LH:1', 'LH:2']);
});

test('a bookmark toggle rewrites no cache key and changes no notice', async () => {
  const { app, storage } = await launchWithBookmark();
  const { noticesById, listedNotices } = app.notices;
  const bookmark = app.bookmarks.bookmarksById['LH:0'];
  storage.writtenKeys = [];
  app.bookmarks.addBookmark(notices[1]);
  await app.flushAll();
  app.bookmarks.removeBookmark('LH:1');
  await app.flushAll();
  assert.deepEqual(storage.writtenKeys.filter(isCacheKey), []);
  assert.equal(app.notices.noticesById, noticesById);
  assert.equal(app.notices.listedNotices, listedNotices);
  assert.equal(app.bookmarks.bookmarksById['LH:0'], bookmark);
});

test('bookmarks follow a merge with all their choices, also through an Undo', async () => {
  const [target, duplicate, removed] = ['LH:1', 'MYHOME:2', 'GH:3'].map((id) => createMultiWindowNotice({ id }));
  const { app, server } = await launchSyncedApp([target, duplicate, removed]);
  app.bookmarks.addBookmark(target, { offsets: [1] });
  assert.equal(app.bookmarks.bookmarksById['LH:1'].windowId, null);
  app.bookmarks.addBookmark(duplicate, { offsets: [7], windowId: 'general' });
  app.bookmarks.addBookmark(removed, { offsets: [3], isApplied: true });
  app.bookmarks.removeBookmark(removed.id);

  server.publish([
    { ...duplicate, mergedIntoId: target.id },
    { ...removed, mergedIntoId: duplicate.id },
  ]);
  await app.forceSync();
  app.bookmarks.undoRemovals();
  assert.deepEqual(listBookmarkIds(app), ['LH:1']);
  const { noticeId, windowId, offsets, isApplied } = app.bookmarks.bookmarksById['LH:1'];
  assert.deepEqual([noticeId, windowId, offsets, isApplied], ['LH:1', 'general', [7, 3, 1], true]);
});
