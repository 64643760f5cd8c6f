import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '@munpae/domain';
import { createMultiWindowNotice, createNotice } from '../support/notices.js';
import { createScenarioSteps, getReminderState } from '../support/reminderScenarios.js';
import { setUpReminderServer } from '../support/reminderServer.js';

const server = setUpReminderServer();
const { followNotice, publishAndSync, receiveUntil } = createScenarioSteps(server);
const notice = createNotice();
const duplicate = createNotice({ id: 'MYHOME:rental-7', applyEnd: '2027-01-19' });
const sale = createMultiWindowNotice();
const duplicateSale = createMultiWindowNotice({ id: 'MYHOME:sale-7' });

const MERGE_CHANGE = '01-07 DEADLINE_CHANGED Tue, Jan 19 17:00 → Sun, Jan 17 17:00 · 10 days left';
const D1_REMINDER = '01-16 REMINDER Apply by Sun, Jan 17 17:00 · 1 day left';
const SPECIAL_REMINDER = '01-17 REMINDER Special supply (특별공급): Apply by Mon, Jan 18 17:00 · 1 day left';

const getBookmarks = (device) => device.stores.bookmarks.getState();

const createMergedPair = (survivor, merged) => [
  { ...survivor, aliases: [survivor.id, merged.id] },
  { ...merged, mergedIntoId: survivor.id },
];

/** Returns a device with `survivorOffsets` on `survivor` and D-1 on `merged`, which are still separate notices. */
async function followBothNotices({ survivor = notice, merged = duplicate, survivorOffsets = [3], pushToken }) {
  await server.publish(merged);
  const device = await followNotice(survivor, survivorOffsets, { pushToken });
  await device.setReminders(merged, [1]);
  return device;
}

async function publishAndPush(device, ...notices) {
  await server.publish(...notices);
  await device.advanceTo(server.now + MINUTE_MS);
  device.notifications.displayed.length = 0;
}

async function removeBookmarkOffline(device, noticeId) {
  device.getFault = () => 'OFFLINE';
  getBookmarks(device).removeBookmark(noticeId);
  await device.settle();
  device.getFault = () => null;
}

async function chooseWindow(device, chosenNotice, windowId) {
  getReminderState(device).chooseWindow(chosenNotice, windowId);
  await device.settle();
}

for (const pushToken of [null, 'token']) {
  describe(`a merge ${pushToken ? 'with' : 'without'} a push token`, () => {
    test("is announced once while the removal of the survivor's bookmark is queued", async () => {
      const device = await followBothNotices({ survivor: { ...notice, applyEnd: '2027-01-15' }, pushToken });
      await publishAndPush(device, notice);
      await removeBookmarkOffline(device, notice.id);
      await publishAndSync(device, ...createMergedPair(notice, duplicate));
      assert.deepEqual(await receiveUntil(device, '2027-01-20'), [MERGE_CHANGE, D1_REMINDER]);
    });

    test('is announced when one bookmark has the chips and the other has the window', async () => {
      await server.publish(notice);
      const device = await followNotice(duplicate, [1], { pushToken });
      await chooseWindow(device, notice, 'FINAL');
      await publishAndSync(device, ...createMergedPair(notice, duplicate));
      assert.deepEqual(await receiveUntil(device, '2027-01-20'), [MERGE_CHANGE, D1_REMINDER]);
    });

    test('that is synced between a removal and its Undo is announced', async () => {
      await server.publish(notice);
      const device = await followNotice(duplicate, [1], { pushToken });
      getBookmarks(device).removeBookmark(duplicate.id);
      await device.settle();
      await server.publish(...createMergedPair(notice, duplicate));
      await device.sync();
      getBookmarks(device).undoRemovals();
      await device.settle();
      assert.deepEqual(await receiveUntil(device, '2027-01-20'), [MERGE_CHANGE, D1_REMINDER]);
    });

    for (const isRemovedAgain of [false, true]) {
      test(`loses no chip in an Undo of ${isRemovedAgain ? 'both removals' : "the survivor's removal"}`, async () => {
        const device = await followBothNotices({ pushToken });
        getBookmarks(device).removeBookmark(notice.id);
        await device.settle();
        await server.publish(...createMergedPair(notice, duplicate));
        await device.sync();
        if (isRemovedAgain) getBookmarks(device).removeBookmark(notice.id);
        getBookmarks(device).undoRemovals();
        await device.settle();
        assert.deepEqual(getBookmarks(device).bookmarksById[notice.id].offsets, [3, 1]);
      });
    }
  });
}

describe('a merge that the device has not synced', () => {
  const pushToken = 'token';

  test('is announced if it reverts a pushed change while a removal is queued', async () => {
    const device = await followBothNotices({ merged: { ...duplicate, applyEnd: notice.applyEnd }, pushToken });
    await removeBookmarkOffline(device, notice.id);
    await publishAndPush(device, duplicate);
    await publishAndSync(device, ...createMergedPair(notice, duplicate));
    assert.deepEqual(await receiveUntil(device, '2027-01-20'), [MERGE_CHANGE, D1_REMINDER]);
  });

  test("does not take a push about the merged notice for the survivor's deadline", async () => {
    const device = await followBothNotices({ survivorOffsets: [1], pushToken });
    const extended = { ...duplicate, applyEnd: '2027-01-21' };
    await publishAndPush(device, extended);
    device.pushToken = null;
    await device.sync();
    await publishAndSync(device, ...createMergedPair(notice, extended));
    assert.deepEqual(await receiveUntil(device, '2027-01-22'), [D1_REMINDER]);
  });

  test('keeps a window that was chosen only on the merged notice', async () => {
    const device = await followBothNotices({ survivor: sale, merged: duplicateSale, pushToken });
    await chooseWindow(device, duplicateSale, 'general');
    await server.publish(...createMergedPair(sale, duplicateSale));
    assert.deepEqual(await receiveUntil(device, '2027-01-21'), [
      '01-17 REMINDER General supply (일반공급): Apply by Wed, Jan 20 17:00 · 3 days left',
      '01-19 REMINDER General supply (일반공급): Apply by Wed, Jan 20 17:00 · 1 day left',
    ]);
  });

  test('does not repeat a pushed reminder when the two bookmarks had different windows', async () => {
    const device = await followBothNotices({ survivor: sale, merged: duplicateSale, survivorOffsets: [1], pushToken });
    await chooseWindow(device, sale, 'pre-subscription');
    await server.publish(...createMergedPair(sale, duplicateSale));
    assert.equal((await receiveUntil(device, '2027-01-14')).length, 1);
    await device.sync();
    assert.deepEqual(await receiveUntil(device, '2027-01-21'), []);
  });

  test('doubles no reminder after an edit whose upload fails', async () => {
    const device = await followBothNotices({ survivorOffsets: [1], pushToken });
    await server.publish(...createMergedPair(notice, duplicate));
    device.getFault = (method) => (method === 'GET' ? null : 503);
    await device.setReminders(notice, [3]);
    assert.deepEqual(await receiveUntil(device, '2027-01-20'), [
      '01-14 REMINDER Apply by Sun, Jan 17 17:00 · 3 days left',
      D1_REMINDER,
    ]);
  });

  test("keeps the survivor's window after the first chip on the merged notice", async () => {
    await server.publish(duplicateSale);
    const device = await followNotice(sale, [1], { pushToken });
    await chooseWindow(device, sale, 'special');
    await chooseWindow(device, duplicateSale, 'general');
    await server.publish(...createMergedPair(sale, duplicateSale));
    await device.setReminders(duplicateSale, [1]);
    assert.deepEqual(await receiveUntil(device, '2027-01-21'), [SPECIAL_REMINDER]);
  });
});

test('an upload after an unsynced split attributes no push to the other notice', async () => {
  await server.publish(sale);
  const device = await followBothNotices({ pushToken: 'token' });
  await publishAndSync(device, ...createMergedPair(notice, duplicate));
  await publishAndPush(device, notice, duplicate);
  await device.setReminders(sale, [1]);
  await device.sync();
  assert.deepEqual(device.notifications.displayed, []);
});

test('a split is pushed after the merged bookmark was removed and restored', async () => {
  const device = await followBothNotices({ pushToken: 'token' });
  await publishAndSync(device, ...createMergedPair(notice, duplicate));
  getBookmarks(device).removeBookmark(notice.id);
  await device.settle();
  getBookmarks(device).undoRemovals();
  await device.settle();
  await server.publish(notice, duplicate);
  assert.deepEqual(await receiveUntil(device, '2027-01-08'), [
    '01-08 DEADLINE_CHANGED Sun, Jan 17 17:00 → Tue, Jan 19 17:00 · 11 days left',
  ]);
});

test('a bookmark that is removed at a split and saved again later does not follow the other notice', async () => {
  const device = await followBothNotices({ pushToken: 'token' });
  await publishAndSync(device, ...createMergedPair(notice, duplicate));
  getBookmarks(device).removeBookmark(notice.id);
  await device.settle();
  await publishAndSync(device, notice, duplicate);
  await device.setReminders(notice, [1]);
  await server.publish({ ...notice, winnersAt: '2027-03-05' });
  assert.deepEqual(await receiveUntil(device, '2027-01-20'), [D1_REMINDER]);
});

test('a split announces the end of a postponement that was pushed for the merged notice', async () => {
  const device = await followBothNotices({ pushToken: 'token' });
  await server.publish(...createMergedPair(notice, duplicate));
  getBookmarks(device).addBookmark(duplicate, { isApplied: true });
  await device.sync();
  const postponed = { ...notice, isPostponed: true };
  await publishAndPush(device, ...createMergedPair(postponed, duplicate));
  await publishAndSync(device, postponed, duplicate);
  assert.deepEqual(
    device.notifications.displayed.map(({ noticeId, kind }) => [noticeId, kind]),
    [[duplicate.id, 'RESCHEDULED']],
  );
});
