import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays, HOUR_MS, MINUTE_MS } from '@munpae/domain';
import { REJECTION_COOLDOWN_MS } from '../../server/src/reminders/pushTokens.js';
import { createMultiWindowNotice, createNotice } from '../support/notices.js';
import { startDevice } from '../support/reminderDevice.js';
import {
  createScenarioSteps,
  getReminderState,
  listDisplayedKinds,
  listScheduled,
} from '../support/reminderScenarios.js';
import { parseKoreaTime, setUpReminderServer } from '../support/reminderServer.js';

const server = setUpReminderServer();
const { followNotice, publishAndSync, listServerOffsets } = createScenarioSteps(server);
const notice = createNotice();
const sale = createMultiWindowNotice();
const D7_FIRE_AT = parseKoreaTime('2027-01-10 09:00');

for (const pushToken of [null, 'token']) {
  describe(pushToken ? 'with a push token' : 'without a push token', () => {
    test('revealed and vanished windows are announced once, and leave the stored choice unchanged', async () => {
      const device = await followNotice({ ...sale, applicationWindows: [] }, [1], { pushToken });
      const getBookmark = () => device.stores.bookmarks.getState().bookmarksById[sale.id];
      await publishAndSync(device, sale);
      assert.equal(getBookmark().windowId, null);
      getReminderState(device).chooseWindow(sale, 'special');
      await device.settle();
      await publishAndSync(device, { ...sale, applicationWindows: sale.applicationWindows.toSpliced(1, 1) });
      assert.equal(getBookmark().windowId, 'special');
      assert.equal(getReminderState(device).remindersByNoticeId[sale.id][0].deadlineDate, '2027-01-20');
      assert.deepEqual(listDisplayedKinds(device), ['DEADLINE_CHANGED', 'DEADLINE_CHANGED']);
    });

    test('a merge moves the reminders without repeating or announcing anything', async () => {
      const duplicate = createNotice({ id: 'MYHOME:rental-7' });
      const device = await followNotice(duplicate, [7, 1], { pushToken });
      await device.advanceTo(D7_FIRE_AT);
      await publishAndSync(
        device,
        { ...duplicate, mergedIntoId: notice.id },
        { ...notice, aliases: [notice.id, duplicate.id] },
      );
      await device.updateSettings({ reminderTime: '20:00' });
      await device.advanceTo(parseKoreaTime('2027-01-16 20:00'));
      const expectedIds = ['reminder:MYHOME:rental-7:7:2027-01-17', 'reminder:LH:1001:1:2027-01-17'];
      assert.deepEqual(
        device.notifications.displayed.map(({ id }) => id),
        expectedIds,
      );
    });

    test('after applying, a moved application deadline is not announced, and a withdrawal is', async () => {
      const device = await followNotice(notice, [7, 1], { pushToken });
      device.stores.bookmarks.getState().updateBookmark(notice.id, { isApplied: true });
      await device.settle();
      await device.advanceTo(D7_FIRE_AT);
      await publishAndSync(device, { ...notice, applyEnd: '2027-01-20' });
      await publishAndSync(device, { ...notice, withdrawn: true });
      assert.deepEqual(listDisplayedKinds(device), ['WITHDRAWN']);
    });

    test('a sync with no change makes no reminder request and no reminder write', async () => {
      const device = await followNotice(notice, [7, 1], { pushToken });
      await device.sync();
      device.requests.length = device.services.storage.writtenKeys.length = 0;
      await device.sync();
      assert.deepEqual(device.requests, ['GET /meta', 'GET /notices']);
      assert.ok(!device.services.storage.writtenKeys.includes('munpae:reminders'));
    });

    test('a new dataset and a new install id each upload everything again', async () => {
      const device = await followNotice(notice, [7, 1], { pushToken });
      await server.reset();
      await publishAndSync(device, notice);
      assert.deepEqual(await listServerOffsets(device), [7, 1]);
      device.installId = server.createClient().installId;
      await device.restart();
      assert.deepEqual(await listServerOffsets(device), [7, 1]);
      assert.deepEqual(listDisplayedKinds(device), []);
    });

    test('the server stores nothing before the first reminder, or between a deletion and the next one', async () => {
      const device = await followNotice(notice, [], { pushToken });
      const countDevices = async () => (await server.pool.query('SELECT FROM devices')).rowCount;
      await device.updateSettings({ reminderTime: '20:00', defaultOffsets: [1] });
      assert.equal(await countDevices(), 0);
      await device.setReminders(notice, [7]);
      assert.equal(await getReminderState(device).deleteServerData(), true);
      await device.restart();
      assert.deepEqual([await countDevices(), listScheduled(device).length], [0, 1]);
      await device.setReminders(notice, [1]);
      assert.deepEqual(await listServerOffsets(device), [7, 1]);
    });
  });
}

describe('handover', () => {
  test('after a lost acknowledgement both channels deliver, under one id', async () => {
    const getFault = (method, path) => (method === 'PUT' && path === '/reminders' ? 'LOST_RESPONSE' : null);
    const device = await followNotice(notice, [], { pushToken: 'token' });
    device.getFault = (method, path) =>
      device.requests.includes('PUT /reminders') ? 'OFFLINE' : getFault(method, path);
    await device.setReminders(notice, [7]);
    await device.advanceTo(D7_FIRE_AT);
    assert.deepEqual(
      device.notifications.displayed.map(({ id }) => id),
      Array(2).fill('reminder:LH:1001:7:2027-01-17'),
    );
  });

  test('a rejected token that is registered again takes reminders over only after a successful push', async () => {
    const laterNotice = createNotice({ applyEnd: '2027-02-17' });
    const device = await followNotice(laterNotice, [1], { pushToken: 'token' });
    server.pushGateway.invalidTokens.add('token');
    await publishAndSync(device, { ...laterNotice, applyEnd: '2027-02-18' });
    server.now += REJECTION_COOLDOWN_MS;
    await device.setReminders(laterNotice, [3]);
    assert.deepEqual([getReminderState(device).registration.isPushPossible, listScheduled(device).length], [true, 2]);
    server.pushGateway.invalidTokens.clear();
    await publishAndSync(device, laterNotice);
    assert.equal(listScheduled(device).length, 0);
  });

  test('after an invalid token the device presents the failed push and schedules the rest', async () => {
    const device = await followNotice(notice, [7, 1], { pushToken: 'token' });
    server.pushGateway.invalidTokens.add('token');
    await device.advanceTo(D7_FIRE_AT);
    await device.sync();
    await device.setReminders(notice, [3]);
    assert.deepEqual([listDisplayedKinds(device), listScheduled(device).length], [['REMINDER'], 2]);
  });
});

describe('upload queue', () => {
  test('survives a restart, collapses toggles and reports a reminder that fired locally as sent', async () => {
    const device = await followNotice(notice, []);
    device.getFault = () => 'OFFLINE';
    for (const isSelected of [true, false, true]) await device.setReminders(notice, [7, 3, 1], isSelected);
    await device.setReminders(notice, [3], false);
    await device.restart();
    assert.deepEqual(
      [getReminderState(device).queuedCount, getReminderState(device).uploadFailureCount > 0],
      [2, true],
    );
    await device.advanceTo(D7_FIRE_AT);
    device.getFault = () => null;
    await device.sync();
    assert.deepEqual(
      device.requests.filter((request) => !request.startsWith('GET')),
      ['PUT /devices', 'PUT /reminders', 'PUT /reminders'],
    );
    assert.equal(getReminderState(device).serverReminders[`7:${notice.id}`].state, 'SENT');
    assert.deepEqual([await listServerOffsets(device), getReminderState(device).queuedCount], [[1], 0]);
  });

  for (const [status, expectedState] of [
    [408, 'SCHEDULED'],
    [429, 'SCHEDULED'],
    [500, 'SCHEDULED'],
    [409, 'FAILED'],
  ]) {
    test(`HTTP ${status} leaves the reminder ${expectedState}, and the device still delivers it`, async () => {
      const device = await followNotice(notice, [7], {
        getFault: (_method, path) => (path === '/reminders' ? status : null),
      });
      assert.equal(getReminderState(device).remindersByNoticeId[notice.id][0].state, expectedState);
      assert.equal(listScheduled(device).length, 1);
      device.getFault = () => null;
      await device.restart();
      assert.deepEqual(await listServerOffsets(device), expectedState === 'FAILED' ? [] : [7]);
      await getReminderState(device).retryFailures();
      assert.deepEqual(await listServerOffsets(device), [7]);
    });
  }

  test("a captive portal's 200 acknowledges nothing", async () => {
    const device = await followNotice(notice, [7]);
    device.getFault = () => 200;
    await device.setReminders(notice, [7], false);
    await device.setReminders(notice, [1]);
    device.getFault = () => null;
    await device.sync();
    assert.deepEqual(await listServerOffsets(device), [1]);
  });
});

describe('local delivery', () => {
  test('schedules the earliest 60 and refills after a sync', async () => {
    const notices = Array.from({ length: 21 }, (_, index) =>
      createNotice({ id: `LH:${index}`, applyEnd: addDays(notice.applyEnd, index) }),
    );
    await server.publish(...notices);
    const device = await startDevice(server, { getFault: (method) => (method === 'GET' ? null : 503) });
    for (const followedNotice of notices.toReversed()) await device.setReminders(followedNotice, [7, 3, 1]);
    const getLastFireAt = () => Math.max(...listScheduled(device).map(({ fireAt }) => fireAt));
    assert.deepEqual([listScheduled(device).length, getLastFireAt()], [60, parseKoreaTime('2027-02-03 09:00')]);
    await device.advanceTo(parseKoreaTime('2027-01-12 09:00'));
    await device.sync();
    assert.deepEqual([listScheduled(device).length, getLastFireAt()], [60, parseKoreaTime('2027-02-05 09:00')]);
  });

  test('leaves an inexact alarm pending, and replaces one that was lost with the true days left', async () => {
    const device = await followNotice(notice, [7]);
    server.now = D7_FIRE_AT + 10 * MINUTE_MS;
    await device.restart();
    assert.deepEqual([listScheduled(device).length, listDisplayedKinds(device)], [1, []]);
    server.now += 48 * HOUR_MS;
    await device.restart();
    await device.restart();
    assert.deepEqual([listScheduled(device).length, listDisplayedKinds(device)], [0, ['REMINDER']]);
    assert.match(device.notifications.displayed[0].title, /^D-5 /);
  });

  test('a new closing time and a new language reach the scheduled text', async () => {
    const device = await followNotice(notice, [7]);
    await publishAndSync(device, { ...notice, applyEndTime: '16:00' });
    assert.equal(listScheduled(device)[0].body, 'Apply by Sun, Jan 17 16:00 · 7 days left');
    await device.updateSettings({ language: 'ko' });
    assert.equal(listScheduled(device)[0].body, '1.17(일) 16:00까지 접수 · 7일 남았어요');
  });

  test('a failure of the scheduler is reported until a retry succeeds', async (context) => {
    const device = await followNotice(notice, []);
    const { mock } = context.mock.method(device.notifications, 'scheduleNotification', () =>
      Promise.reject(new Error('Failed')),
    );
    await device.setReminders(notice, [7]);
    assert.equal(getReminderState(device).hasSchedulingError, true);
    mock.restore();
    await getReminderState(device).retryFailures();
    assert.deepEqual([getReminderState(device).hasSchedulingError, listScheduled(device).length], [false, 1]);
  });

  test('corrupt bookmarks cancel nothing until the user has seen the error', async () => {
    const device = await followNotice(notice, [7, 1]);
    const { storage } = device.services;
    await device.restart(() => storage.setItem('munpae:bookmarks', '{'));
    assert.deepEqual([listScheduled(device).length, await listServerOffsets(device)], [2, [7, 1]]);
    await device.stores.storage.getState().acknowledgeCorruption();
    await device.sync();
    assert.deepEqual([listScheduled(device).length, await listServerOffsets(device)], [0, []]);
  });

  for (const name of ['bookmarks', 'settings', 'serverData', 'reminders']) {
    test(`an unreadable ${name} store cancels nothing`, async (context) => {
      const device = await followNotice(notice, [7, 1]);
      const { storage } = device.services;
      const { getItem } = storage;
      context.mock.method(storage, 'getItem', (key) =>
        key === `munpae:${name}` ? Promise.reject(new Error('Failed')) : getItem(key),
      );
      await device.restart();
      assert.deepEqual([listScheduled(device).length, await listServerOffsets(device)], [2, [7, 1]]);
    });
  }
});
