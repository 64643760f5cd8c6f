import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@munpae/domain';
import { launchApp, launchSyncedApp } from '../support/appStores.js';
import { createNotice } from '../support/notices.js';

const LISTS = {
  unitTypes: [{ name: '16A', applicantGroups: [], amounts: [{ depositKrw: 54_000_000, basis: 'EXACT' }] }],
  applicationMethods: [{ kind: 'ONLINE', url: 'https://notices.example/apply' }],
  attachments: [{ kind: 'NOTICE', name: '공고문.pdf', url: 'https://notices.example/1.pdf' }],
};
const OPEN_NOTICE = createNotice({ id: 'LH:1', winnersAt: null, ...LISTS });
const AWAITED_NOTICE = createNotice({ id: 'LH:2', applyStart: null, applyEnd: '2027-01-04', ...LISTS });
const FINISHED_NOTICE = { ...AWAITED_NOTICE, id: 'LH:3', sourceId: '3', aliases: ['LH:3'], winnersAt: '2027-01-06' };
const NOTICES = [OPEN_NOTICE, AWAITED_NOTICE, FINISHED_NOTICE];

async function listWholeIdsOffline({ app, services, server }) {
  await server.waitForIdle();
  await app.flushAll();
  const { noticesById } = (await launchApp(services)).notices;
  assert.equal(noticesById.size, NOTICES.length);
  return NOTICES.map(({ id }) => id).filter((id) => Object.keys(LISTS).every((field) => noticesById.get(id)[field]));
}

test('a sync omits the lists of a finished notice, the cache those of a closed one, and a fetch restores them', async () => {
  const device = await launchSyncedApp(NOTICES);
  const { data } = await device.services.httpClient.get('/notices');
  assert.deepEqual(
    data.notices.map(({ isAbridged }) => isAbridged),
    [undefined, undefined, true],
  );
  assert.deepEqual(await listWholeIdsOffline(device), ['LH:1']);
  assert.equal(device.app.notices.noticesById.get('LH:3').isAbridged, true);
  await device.app.notices.fetchNotice('LH:3');
  const { unitTypes, isAbridged } = device.app.notices.noticesById.get('LH:3');
  assert.deepEqual([unitTypes, isAbridged], [LISTS.unitTypes, undefined]);
});

test('a bookmarked notice is whole offline: at once, after an offline bookmark, and after a change', async () => {
  for (const isReachable of [true, false]) {
    const device = await launchSyncedApp(NOTICES);
    const { app, server } = device;
    server.isReachable = isReachable;
    app.bookmarks.addBookmark(FINISHED_NOTICE);
    assert.equal((await listWholeIdsOffline(device)).includes('LH:3'), isReachable);

    server.isReachable = true;
    server.publish([{ ...FINISHED_NOTICE, units: 1 }]);
    await app.forceSync();
    assert.deepEqual(await listWholeIdsOffline(device), ['LH:1', 'LH:3']);
    assert.equal(app.notices.noticesById.get('LH:3').units, 1);
  }
});

test('the cache abridges a notice when it closes, unless it is bookmarked', async () => {
  const device = await launchSyncedApp(NOTICES);
  device.app.bookmarks.addBookmark(AWAITED_NOTICE);
  device.services.clock.advanceTime(60 * DAY_MS);
  await device.app.forceSync();
  assert.deepEqual(await listWholeIdsOffline(device), ['LH:2']);
});
