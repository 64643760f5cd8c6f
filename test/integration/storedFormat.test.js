import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualClock } from '../support/appServices.js';
import { createTestDevice, launchApp } from '../support/appStores.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { createMultiWindowNotice } from '../support/notices.js';
import { V1_STORAGE_VALUES, V2_STORAGE_VALUES } from '../support/storedFormats.js';

for (const [index, values] of [V1_STORAGE_VALUES, V2_STORAGE_VALUES].entries()) {
  test(`opens the storage of format version ${index + 1} without a connection`, async () => {
    const { services, server } = createTestDevice([], { storage: createMemoryStorage(values) });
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
}

/** Launches on the version 1 storage at `koreaTime`, after `patch` to its bookmark, with `notice` on the server. */
async function launchVersion1({ patch, koreaTime, notice }) {
  const stored = JSON.parse(V1_STORAGE_VALUES['munpae:bookmarks']);
  Object.assign(stored.data.bookmarksById['LH:2001'], patch);
  const storage = createMemoryStorage({ ...V1_STORAGE_VALUES, 'munpae:bookmarks': JSON.stringify(stored) });
  const clock = createManualClock(Date.parse(`${koreaTime}:00+09:00`));
  const { services } = createTestDevice([notice], { storage, clock });
  const app = await launchApp(services);
  await app.forceSync();
  const { displayed, scheduledById } = services.notifications;
  return {
    bookmark: app.bookmarks.bookmarksById['LH:2001'],
    changes: displayed.filter(({ kind }) => kind !== 'REMINDER').map(({ body }) => body.split('\n')[1]),
    scheduledIds: [...scheduledById.keys()],
  };
}

test('a version 1 default window becomes no choice, without a false change', async () => {
  const { bookmark, changes, scheduledIds } = await launchVersion1({
    patch: { isWindowConfirmed: false },
    koreaTime: '2027-01-19T10:00',
    notice: createMultiWindowNotice(),
  });
  assert.deepEqual([bookmark.windowId, bookmark.offsets, changes], [null, [3, 1], []]);
  assert.deepEqual(scheduledIds, ['reminder:LH:2001:1:2027-01-20']);
});

test('a version 1 confirmed window is kept, and its move during the update is announced', async () => {
  const notice = createMultiWindowNotice();
  notice.applicationWindows[1].endTime = '14:00';
  const { bookmark, changes } = await launchVersion1({ koreaTime: '2027-01-08T10:00', notice });
  assert.equal(bookmark.windowId, 'special');
  assert.equal(changes.length, 1);
  assert.match(changes[0], /특별공급: 1.18\(월\) 17:00 → 1.18\(월\) 14:00/);
});

test('a version 1 "I applied" gains document reminders, without a false change', async () => {
  const { bookmark, changes, scheduledIds } = await launchVersion1({
    patch: { isApplied: true },
    koreaTime: '2027-01-19T10:00',
    notice: createMultiWindowNotice({ documentEnd: '2027-03-10' }),
  });
  assert.deepEqual([bookmark.isApplied, bookmark.windowId, changes], [true, 'special', []]);
  assert.deepEqual(
    scheduledIds,
    [3, 1].map((offsetDays) => `reminder:LH:2001:DOCUMENTS:${offsetDays}:2027-03-10`),
  );
});
