import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildWindows } from '../../server/src/ingestion/parsing/windows.js';
import { createMultiWindowNotice, createNotice } from '../support/notices.js';
import { createCoupleProfile, createSingleProfile } from '../support/profiles.js';
import { createScenarioSteps, getReminderState } from '../support/reminderScenarios.js';
import { parseKoreaTime, setUpReminderServer } from '../support/reminderServer.js';

const server = setUpReminderServer();
const { followNotice, publishAndSync, receiveUntil } = createScenarioSteps(server);
const sale = createMultiWindowNotice();

const SPECIAL_REMINDER = '01-17 REMINDER Special supply (특별공급): Apply by Mon, Jan 18 17:00 · 1 day left';
const GENERAL_REMINDER = '01-19 REMINDER General supply (일반공급): Apply by Wed, Jan 20 17:00 · 1 day left';

/** By description: windows of `sale` that leave the general supply's deadline as it is. */
const SAME_DEADLINE_CORRECTIONS = {
  'an earlier window vanishes': sale.applicationWindows.filter(({ id }) => id !== 'special'),
  'its window gets another id': sale.applicationWindows.map((window) =>
    window.id === 'general' ? { ...window, id: 'general-aaaaaaaa' } : window,
  ),
};

/** Returns a notice whose windows are built, as ingestion does, from `entries` in closing order. */
const createWindowNotice = (...entries) =>
  createNotice({
    applyEnd: entries.at(-1).endDate,
    applyEndTime: entries.at(-1).endTime,
    applicationWindows: buildWindows(entries),
  });

async function followWindow(notice, windowId, pushToken) {
  const device = await followNotice(notice, [], { pushToken });
  getReminderState(device).chooseWindow(notice, windowId);
  await device.setReminders(notice, [3, 1]);
  return device;
}

const listServerWindowIds = async () =>
  (await server.db.selectFrom('reminders').select('windowId').execute()).map(({ windowId }) => windowId);

for (const pushToken of [null, 'token']) {
  describe(pushToken ? 'with a push token' : 'without a push token', () => {
    test('without a choice, the reminder follows each deadline in turn, and a rollover is no change', async () => {
      const device = await followNotice(sale, [1], { pushToken });
      assert.deepEqual(await receiveUntil(device, '2027-01-19'), [SPECIAL_REMINDER, GENERAL_REMINDER]);
      await publishAndSync(device, { ...sale, units: 1 });
      assert.deepEqual(await receiveUntil(device, '2027-01-22'), []);
    });

    test('a move after the first window has closed is announced once, and moves the reminder', async () => {
      const device = await followNotice(sale, [1], { pushToken });
      await receiveUntil(device, '2027-01-19');
      const applicationWindows = sale.applicationWindows.with(2, {
        ...sale.applicationWindows[2],
        endDate: '2027-01-22',
      });
      await publishAndSync(device, { ...sale, applyEnd: '2027-01-22', applicationWindows });
      assert.deepEqual(await receiveUntil(device, '2027-01-23'), [
        '01-19 DEADLINE_CHANGED General supply (일반공급): Wed, Jan 20 17:00 → Fri, Jan 22 17:00 · 3 days left',
        '01-21 REMINDER General supply (일반공급): Apply by Fri, Jan 22 17:00 · 1 day left',
      ]);
    });

    test('a window that closes early is announced as itself, not as a move to the next one', async () => {
      const device = await followNotice(sale, [1], { pushToken });
      await receiveUntil(device, '2027-01-16');
      const closed = { ...sale.applicationWindows[1], startDate: null, endDate: '2027-01-15' };
      await publishAndSync(device, { ...sale, applicationWindows: sale.applicationWindows.with(1, closed) });
      assert.deepEqual(await receiveUntil(device, '2027-01-21'), [
        '01-16 DEADLINE_CHANGED Special supply (특별공급): Mon, Jan 18 17:00 → Fri, Jan 15 17:00 · Already closed',
        GENERAL_REMINDER,
      ]);
    });

    test('the suggested window drives the reminder, and reaches the server only where a push needs it', async () => {
      const device = await followNotice(sale, [1], { pushToken });
      await device.stores.profile.getState().saveProfile(createCoupleProfile());
      await device.settle();
      assert.deepEqual(await listServerWindowIds(), [null]);
      await device.stores.profile.getState().saveProfile(createSingleProfile());
      await device.settle();
      assert.deepEqual(await listServerWindowIds(), [pushToken ? 'general' : null]);
      assert.equal(device.stores.bookmarks.getState().bookmarksById[sale.id].windowId, null);
      assert.deepEqual(await receiveUntil(device, '2027-01-21'), [GENERAL_REMINDER]);
    });

    test('the server accepts a reminder that is in time only for the suggested window', async () => {
      const device = await followNotice(sale, [], { pushToken });
      await device.stores.profile.getState().saveProfile(createSingleProfile());
      await device.advanceTo(parseKoreaTime('2027-01-17 12:00'));
      await device.setReminders(sale, [1]);
      assert.deepEqual(getReminderState(device).refusals, {});
      assert.deepEqual(await listServerWindowIds(), [pushToken ? 'general' : null]);
      assert.deepEqual(await receiveUntil(device, '2027-01-21'), [GENERAL_REMINDER]);
    });

    for (const [description, applicationWindows] of Object.entries(SAME_DEADLINE_CORRECTIONS)) {
      test(`the suggested deadline is not announced as changed when ${description}`, async () => {
        const device = await followNotice(sale, [1], { pushToken });
        await device.stores.profile.getState().saveProfile(createSingleProfile());
        await device.settle();
        await publishAndSync(device, { ...sale, applicationWindows });
        assert.deepEqual(await receiveUntil(device, '2027-01-21'), [GENERAL_REMINDER]);
      });
    }

    test('a chosen window that splits keeps its earliest day, without a change', async () => {
      const createSale = (otherRegionsEnd) =>
        createWindowNotice(
          { label: '특별공급', endDate: '2027-01-18' },
          { label: '1순위 (해당지역)', endDate: '2027-01-20' },
          { label: '1순위 (기타지역)', endDate: otherRegionsEnd },
        );
      const device = await followWindow(createSale('2027-01-20'), 'rank-1', pushToken);
      await publishAndSync(device, createSale('2027-01-21'));
      assert.deepEqual(await listServerWindowIds(), ['rank-1', 'rank-1']);
      const received = await receiveUntil(device, '2027-01-22');
      assert.equal(received.length, 2);
      assert.match(received.join('\n'), /^01-17 REMINDER Rank 1.*Jan 20.*\n01-19 REMINDER Rank 1.*Jan 20/);
    });

    test('a chosen complex that vanishes from the published notice recovers fully when it returns', async () => {
      const entries = [
        { siteName: '솔내', endDate: '2027-01-08' },
        { siteName: '새빛', endDate: '2027-01-20' },
      ];
      const notice = createWindowNotice(...entries);
      const { id: windowId } = notice.applicationWindows[1];
      const device = await followWindow(notice, windowId, pushToken);
      await publishAndSync(device, createWindowNotice(entries[0]));
      await publishAndSync(device, notice);
      assert.equal(device.stores.bookmarks.getState().bookmarksById[notice.id].windowId, windowId);
      assert.deepEqual((await receiveUntil(device, '2027-01-21')).slice(1), [
        '01-07 DEADLINE_CHANGED 새빛: Fri, Jan 8 → Wed, Jan 20 · 13 days left',
        '01-17 REMINDER 새빛: Apply by Wed, Jan 20 · 3 days left',
        '01-19 REMINDER 새빛: Apply by Wed, Jan 20 · 1 day left',
      ]);
    });

    for (const [windowId, isRestricted, expectedTime] of [
      [null, false, '15:00'],
      ['online', false, '17:00'],
      [null, true, '17:00'],
      ['on-site', true, '15:00'],
    ]) {
      test(`window ${windowId} with isRestricted ${isRestricted} on site is reminded of ${expectedTime}`, async () => {
        const notice = createWindowNotice(
          { label: '현장 접수', endDate: '2027-01-11', endTime: '15:00', isRestricted },
          { label: '온라인 접수', endDate: '2027-01-11', endTime: '17:00' },
        );
        const received = await receiveUntil(await followWindow(notice, windowId, pushToken), '2027-01-12');
        assert.deepEqual(
          received.map((text) => /\d\d:00/.exec(text)[0]),
          [expectedTime, expectedTime],
        );
      });
    }

    test('a delivered reminder stays SENT after a rollover and after the last deadline', async () => {
      const device = await followNotice(sale, [3], { pushToken });
      for (const date of ['2027-01-19', '2027-01-23']) {
        await receiveUntil(device, date);
        await device.restart();
        assert.deepEqual(
          getReminderState(device).remindersByNoticeId[sale.id].map(({ state }) => state),
          ['SENT'],
        );
      }
    });
  });
}

test('a worker that was down over a rollover still sends the reminder that followed it', async () => {
  const device = await followNotice(sale, [1], { pushToken: 'token' });
  await receiveUntil(device, '2027-01-17');
  await device.advanceTo(parseKoreaTime('2027-01-19 13:00'));
  assert.deepEqual(await receiveUntil(device, '2027-01-19'), [GENERAL_REMINDER]);
});
