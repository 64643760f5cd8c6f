import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, isNewNotice, MINUTE_MS } from '@munpae/domain';
import { startStores } from '../../src/stores/index.js';
import { setBrowseFocused } from '../../src/stores/notices/visits.js';
import { createNotices, createTestDevice, launchApp, launchSyncedApp } from '../support/appStores.js';
import { createNotice } from '../support/notices.js';

const notices = createNotices(3);

const listNewIds = ({ notices: { listedNotices, newSince } }) =>
  listedNotices.filter((notice) => isNewNotice(notice, newSince)).map(({ id }) => id);

function createDevice({ mock: { timers } }) {
  timers.enable({ apis: ['setTimeout'] });
  const { services, server } = createTestDevice(notices);
  return {
    services,
    server,
    countSyncs: () => server.requests.filter(({ url }) => url === '/meta').length,
    async openApp() {
      const app = await launchApp(services);
      app.close = startStores(app.stores);
      await server.waitForIdle();
      return app;
    },
    async advanceTime(durationMs) {
      services.clock.advanceTime(durationMs);
      timers.tick(durationMs);
      await server.waitForIdle();
    },
  };
}

test('syncs at every launch, and on return to the foreground after the throttle', async (context) => {
  const { services, openApp, advanceTime, countSyncs } = createDevice(context);
  (await openApp()).close();
  await openApp();
  await services.appState.setActive(true);
  assert.equal(countSyncs(), 2);

  await services.appState.setActive(false);
  await advanceTime(HOUR_MS);
  assert.equal(countSyncs(), 2);
  await services.appState.setActive(true);
  assert.equal(countSyncs(), 3);
});

test('a request, not the platform’s signal, decides whether the app is offline', async (context) => {
  const { services, server, openApp } = createDevice(context);
  const app = await openApp();
  await services.network.setConnected(false);
  assert.equal(app.sync.isOffline, false);

  server.isReachable = false;
  await services.network.setConnected(false);
  assert.equal(app.sync.isOffline, true);

  server.isReachable = true;
  await services.network.setConnected(true);
  assert.equal(app.sync.isOffline, false);
});

test('retries with backoff while offline, and refreshes an open app every 30 minutes', async (context) => {
  const { server, openApp, advanceTime, countSyncs } = createDevice(context);
  async function expectSyncAfter(delaySeconds) {
    const syncCount = countSyncs();
    await advanceTime(delaySeconds * 1000 - 1);
    assert.equal(countSyncs(), syncCount);
    await advanceTime(1);
    assert.equal(countSyncs(), syncCount + 1);
  }
  server.isReachable = false;
  await openApp();
  for (const delaySeconds of [5, 10, 20, 40, 80, 120]) await expectSyncAfter(delaySeconds);
  server.isReachable = true;
  for (const delaySeconds of [120, 1800]) await expectSyncAfter(delaySeconds);
});

test('today changes at Korean midnight', async (context) => {
  const { services, openApp, advanceTime } = createDevice(context);
  services.clock.setTime(Date.parse('2027-01-07T23:59:30+09:00'));
  const app = await openApp();
  await advanceTime(29_999);
  assert.equal(app.clock.today, '2027-01-07');
  await advanceTime(1);
  assert.equal(app.clock.today, '2027-01-08');
});

test('a notice is new until Browse has shown it, whatever synced in the background', async (context) => {
  const { services, server, openApp, advanceTime } = createDevice(context);
  const { appState } = services;
  const firstVisit = await openApp();
  assert.deepEqual(listNewIds(firstVisit), []);
  firstVisit.close();

  server.publish([createNotice({ id: 'GH:1' })]);
  await appState.setActive(false);
  (await openApp()).close();
  await appState.setActive(true);
  (await openApp()).close();
  const app = await openApp();
  assert.deepEqual(listNewIds(app), ['GH:1']);
  setBrowseFocused(app.stores.notices, true);

  for (const [absenceMs, expectedIds] of [
    [MINUTE_MS, ['GH:1']],
    [HOUR_MS, []],
  ]) {
    await appState.setActive(false);
    await advanceTime(absenceMs);
    await appState.setActive(true);
    assert.deepEqual(listNewIds(app), expectedIds);
  }
});

test('a server whose cursor has moved back is synced from the start', async () => {
  const { app, server, storage } = await launchSyncedApp(notices);
  app.bookmarks.addBookmark(notices[0]);
  server.publish([{ ...notices[0], applyEnd: '2027-03-01' }, createNotice({ id: 'GH:1' })]);
  await app.forceSync();

  // A physical restore keeps `datasetId`.
  const { services } = createTestDevice(notices, { storage });
  services.api.meta.getMeta = async () => app.notices.meta;
  await (await launchApp(services)).forceSync();
  assert.deepEqual(
    (await launchApp(services)).notices.noticesById,
    new Map(notices.map((notice) => [notice.id, notice])),
  );
});
