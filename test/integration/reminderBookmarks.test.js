import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createMultiWindowNotice, createNotice } from '../support/notices.js';
import { createScenarioSteps, getReminderState, listScheduled } from '../support/reminderScenarios.js';
import { parseKoreaTime, setUpReminderServer } from '../support/reminderServer.js';

const server = setUpReminderServer();
const { followNotice, publishAndSync, listServerOffsets, receiveUntil } = createScenarioSteps(server);
const notice = createNotice();
const sale = createMultiWindowNotice();

const getBookmarks = (device) => device.stores.bookmarks.getState();

async function listScheduledIds(device) {
  await device.settle();
  return listScheduled(device).map(({ id }) => id);
}

describe('default chips', () => {
  async function startWithDefault(settings) {
    const device = await followNotice(sale, []);
    await device.updateSettings({ defaultOffsets: [3], ...settings });
    return device;
  }

  test('apply when choosing a window bookmarks the notice', async () => {
    const device = await startWithDefault();
    getReminderState(device).chooseWindow(sale, 'general');
    assert.deepEqual(await listScheduledIds(device), ['reminder:LH:2001:3:2027-01-20']);
  });

  test('that are too late for the default window apply to a later one', async () => {
    server.now = parseKoreaTime('2027-01-15 10:00');
    const device = await startWithDefault();
    getBookmarks(device).addBookmark(sale);
    assert.deepEqual(await listScheduledIds(device), []);
    getReminderState(device).chooseWindow(sale, 'general');
    assert.deepEqual(await listScheduledIds(device), ['reminder:LH:2001:3:2027-01-20']);
  });

  test('apply once the master switch is turned on', async () => {
    const device = await startWithDefault({ notificationsEnabled: false });
    getBookmarks(device).addBookmark(sale);
    assert.deepEqual(await listScheduledIds(device), []);
    await device.updateSettings({ notificationsEnabled: true });
    assert.deepEqual(await listScheduledIds(device), ['reminder:LH:2001:3:2027-01-18']);
  });

  test('are uploaded after "Delete server data"', async () => {
    const device = await startWithDefault();
    assert.equal(await getReminderState(device).deleteServerData(), true);
    getBookmarks(device).addBookmark(sale);
    await device.settle();
    assert.deepEqual(await listServerOffsets(device), [3]);
  });
});

test('after the only reminder has arrived, Undo subscribes to pushed changes again', async () => {
  const device = await followNotice(notice, [7], { pushToken: 'token' });
  assert.equal((await receiveUntil(device, '2027-01-10')).length, 1);
  await device.restart();
  getBookmarks(device).removeBookmark(notice.id);
  await device.settle();
  getBookmarks(device).undoRemovals();
  await device.settle();
  await server.publish({ ...notice, applyEnd: '2027-01-12' });
  assert.deepEqual(await receiveUntil(device, '2027-01-18'), [
    '01-11 DEADLINE_CHANGED Sun, Jan 17 17:00 → Tue, Jan 12 17:00 · 1 day left',
  ]);
});

test('an upload that gets a 500 is logged and retried with backoff, without a sync', async (context) => {
  const device = await followNotice(notice, [], { getFault: (_method, path) => (path === '/reminders' ? 500 : null) });
  await device.services.appState.setActive(true);
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const waitForFailureCount = (expectedCount) =>
    new Promise((resolve) =>
      device.stores.reminders.subscribe(({ uploadFailureCount }) => uploadFailureCount === expectedCount && resolve()),
    );
  async function expectRetryAfter(delayMs, expectedCount) {
    const requestCount = device.requests.length;
    context.mock.timers.tick(delayMs - 1);
    await new Promise(setImmediate);
    assert.equal(device.requests.length, requestCount);
    context.mock.timers.tick(1);
    await waitForFailureCount(expectedCount);
  }

  getReminderState(device).setReminder(notice, 7, true);
  await waitForFailureCount(1);
  await expectRetryAfter(2000, 2);
  device.getFault = () => null;
  await expectRetryAfter(4000, 0);
  assert.deepEqual(await listServerOffsets(device), [7]);
  assert.equal(device.services.logger.listEntries()[0].message, 'Uploading reminders failed');
});

for (const pushToken of [null, 'token']) {
  describe(`a wrong merge that is undone, ${pushToken ? 'with' : 'without'} a push token`, () => {
    const other = createNotice({ id: 'GH:2', applyEnd: '2027-01-14' });
    const merged = { ...notice, aliases: [other.id, notice.id] };
    const OTHER_NOTIFICATIONS = [
      '01-07 DEADLINE_CHANGED Sun, Jan 17 17:00 → Thu, Jan 14 17:00 · 7 days left',
      '01-13 REMINDER Apply by Thu, Jan 14 17:00 · 1 day left',
    ];

    const listOffsetsById = (device) =>
      Object.values(getBookmarks(device).bookmarksById)
        .map(({ noticeId, offsets }) => `${noticeId} ${offsets}`)
        .sort();

    async function mergeNotices(device) {
      await publishAndSync(device, merged, { ...other, mergedIntoId: notice.id });
      device.notifications.displayed.length = 0;
    }

    test('returns the bookmark and its reminder, and announces the deadline once', async () => {
      const device = await followNotice(other, [1], { pushToken });
      await mergeNotices(device);
      assert.deepEqual(listOffsetsById(device), ['LH:1001 1']);
      await publishAndSync(device, notice, other);
      assert.deepEqual(listOffsetsById(device), ['GH:2 1']);
      assert.deepEqual(await receiveUntil(device, '2027-01-18'), OTHER_NOTIFICATIONS);
    });

    test('returns both bookmarks to a user who had both', async () => {
      await server.publish(notice);
      const device = await followNotice(other, [1], { pushToken });
      await device.setReminders(notice, [3]);
      await mergeNotices(device);
      await publishAndSync(device, notice, other);
      assert.deepEqual(listOffsetsById(device), ['GH:2 1', 'LH:1001 3']);
      assert.deepEqual(await receiveUntil(device, '2027-01-18'), [
        ...OTHER_NOTIFICATIONS,
        '01-14 REMINDER Apply by Sun, Jan 17 17:00 · 3 days left',
      ]);
    });

    test('leaves choices made during the merge on the notice that was shown', async () => {
      const device = await followNotice(other, [1], { pushToken });
      await mergeNotices(device);
      await device.setReminders(merged, [3]);
      await publishAndSync(device, notice, other);
      assert.deepEqual(listOffsetsById(device), ['GH:2 1', 'LH:1001 3,1']);
    });

    test('follows the record that the user saw, if that never had an id of its own', async () => {
      const device = await followNotice({ ...merged, source: 'GH', sourceId: '2' }, [1], { pushToken });
      await publishAndSync(device, notice, other);
      assert.deepEqual(listOffsetsById(device), ['GH:2 1']);
      assert.deepEqual(await receiveUntil(device, '2027-01-18'), OTHER_NOTIFICATIONS);
    });
  });
}
