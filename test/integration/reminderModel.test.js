import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, HOUR_MS, MINUTE_MS } from '@munpae/domain';
import fc from 'fast-check';
import { createMultiWindowNotice, createNotice } from '../support/notices.js';
import { startDevice } from '../support/reminderDevice.js';
import { computeFireAt, createReminderModel, getOwnDate } from '../support/reminderModel.js';
import { parseKoreaTime, setUpReminderServer } from '../support/reminderServer.js';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 12);
const REMINDER_TIMES = ['09:00', '21:00'];
const TICK_MS = 12 * HOUR_MS;

const FAULTS = {
  ONLINE: () => null,
  OFFLINE: () => 'OFFLINE',
  UNAVAILABLE_WRITES: (method) => (method === 'GET' ? null : 503),
  UNAVAILABLE_REMINDERS: (_method, path) => (path === '/reminders' ? 503 : null),
  LOST_RESPONSE: (method) => (method === 'GET' ? null : 'LOST_RESPONSE'),
};

const server = setUpReminderServer();

const noticeIndex = fc.constantFrom(0, 1);
const createAction = (weight, name, ...parameters) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...parameters),
});
const actionArbitrary = fc.oneof(
  createAction(8, 'toggleReminder', noticeIndex, fc.constantFrom(1, 3, 7)),
  createAction(2, 'chooseWindow', fc.constantFrom('special', 'general', 'FINAL')),
  createAction(3, 'setReminderTime', fc.constantFrom(...REMINDER_TIMES)),
  createAction(2, 'setMasterSwitch', fc.constantFrom(true, true, false)),
  createAction(7, 'setNetwork', fc.constantFrom('ONLINE', 'ONLINE', ...Object.keys(FAULTS))),
  createAction(4, 'setToken', fc.constantFrom('NEW', 'NEW', 'NONE', 'INVALID')),
  createAction(5, 'moveDeadline', noticeIndex, fc.constantFrom(1, -1, 2, -2, 4)),
  createAction(1, 'withdrawNotice', noticeIndex),
  createAction(5, 'sync'),
  createAction(3, 'restart'),
  createAction(12, 'advanceTime', fc.integer({ min: 1, max: 3 })),
);

const shiftDates = (notice, dayCount) => ({
  ...notice,
  applyEnd: addDays(notice.applyEnd, dayCount),
  applicationWindows: notice.applicationWindows.map((window) => ({
    ...window,
    endDate: addDays(window.endDate, dayCount),
  })),
});

async function runSequence(hasToken, actions, displayedKinds) {
  await server.reset();
  server.now = parseKoreaTime('2027-01-09 21:01');
  const model = createReminderModel([createNotice(), createMultiWindowNotice()]);
  await server.publish(...model.notices);
  let network = 'ONLINE';
  let tokenCount = 0;
  const device = await startDevice(server, {
    pushToken: hasToken ? 'token-0' : null,
    getFault(method, path) {
      const fault = FAULTS[network](method, path);
      if (fault === 'LOST_RESPONSE') model.hasLostAcknowledgement = true;
      return fault;
    },
  });

  const getDisplayedNotice = (index) => device.stores.notices.getState().noticesById.get(model.notices[index].id);
  const getBookmark = ({ id }) => device.stores.bookmarks.getState().bookmarksById[id];
  const isPushOwned = async () => (await server.pool.query("SELECT FROM devices WHERE channel = 'PUSH'")).rowCount > 0;

  async function verifyModel({ timestamp = server.now, isSynced = false } = {}) {
    const wasPushOwned = await isPushOwned();
    await device.advanceTo(timestamp);
    const displayed = device.notifications.displayed.splice(0);
    model.verify({ displayed, now: timestamp, isPushOwned: wasPushOwned, isSynced });
    for (const { kind, isPush } of displayed) displayedKinds.push(`${kind} ${isPush ? 'PUSH' : 'LOCAL'}`);
  }

  function recordUserChange() {
    const isUploaded = network === 'ONLINE' && model.unsyncedNoticeIds.size === 0;
    model.hasUnsentChoice ||= !isUploaded;
  }

  async function publishNotice(index, notice) {
    model.notices[index] = notice;
    model.unsyncedNoticeIds.add(notice.id);
    model.wasCacheStale = true;
    await server.publish(notice);
  }

  async function runSync(startSync) {
    if (network !== 'OFFLINE') model.unsyncedNoticeIds.clear();
    await startSync();
    if (network !== 'ONLINE') return;
    // The upload can make a push due that fails on an invalid token, which only another sync reports.
    await verifyModel();
    await device.sync();
    await verifyModel({ isSynced: true });
    model.wasCacheStale = model.hasUnsentChoice = model.hasLostAcknowledgement = false;
    model.hasUnreportedInvalidToken = server.pushGateway.invalidTokens.has(device.pushToken) && (await isPushOwned());
  }

  const handlers = {
    async toggleReminder(index, offsetDays) {
      const notice = getDisplayedNotice(index);
      device.stores.bookmarks.getState().addBookmark(notice);
      const { windowId, offsets } = getBookmark(notice);
      const isSelectable =
        !notice.withdrawn && computeFireAt(getOwnDate(notice, windowId), offsetDays, model.reminderTime) > server.now;
      await device.setReminders(notice, [offsetDays], isSelectable && !offsets.includes(offsetDays));
      model.setChoice(notice, getBookmark(notice));
      recordUserChange();
    },
    async chooseWindow(windowId) {
      const notice = getDisplayedNotice(1);
      device.stores.reminders.getState().chooseWindow(notice, windowId);
      await device.settle();
      model.setChoice(notice, getBookmark(notice));
      recordUserChange();
    },
    async setReminderTime(reminderTime) {
      model.reminderTime = reminderTime;
      await device.updateSettings({ reminderTime });
      recordUserChange();
    },
    async setMasterSwitch(notificationsEnabled) {
      model.isEnabled = notificationsEnabled;
      await device.updateSettings({ notificationsEnabled });
      recordUserChange();
    },
    setNetwork: (name) => (network = name),
    setToken(kind) {
      if (kind !== 'INVALID') return (device.pushToken = kind === 'NEW' ? `token-${++tokenCount}` : null);
      server.pushGateway.invalidTokens.add(device.pushToken);
      model.hasUnreportedInvalidToken ||= device.pushToken !== null;
    },
    moveDeadline: (index, dayCount) => publishNotice(index, shiftDates(model.notices[index], dayCount)),
    withdrawNotice: (index) => publishNotice(index, { ...model.notices[index], withdrawn: true }),
    sync: () => runSync(device.sync),
    restart: () => runSync(device.restart),
    async advanceTime(tickCount) {
      for (let tick = 0; tick < tickCount; tick += 1) {
        await verifyModel({ timestamp: server.now - (server.now % TICK_MS) + TICK_MS });
      }
    },
  };

  const firstActions = [0, 1].flatMap((index) => [7, 3, 1].map((offsetDays) => ['toggleReminder', index, offsetDays]));
  const lastActions = [['setNetwork', 'ONLINE'], ['sync'], ['advanceTime', 16], ['sync']];
  for (const [name, ...parameters] of [...firstActions, ...actions, ...lastActions]) {
    server.now += MINUTE_MS;
    await handlers[name](...parameters);
    await verifyModel();
  }
}

test('no sequence of user actions, faults and notice changes loses or doubles a notification', async (context) => {
  const displayedKinds = [];
  const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 70, size: 'max' });
  const property = fc.asyncProperty(fc.boolean(), actionsArbitrary, (hasToken, actions) =>
    runSequence(hasToken, actions, displayedKinds),
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });
  for (const kind of ['REMINDER LOCAL', 'REMINDER PUSH', 'DEADLINE_CHANGED LOCAL', 'DEADLINE_CHANGED PUSH']) {
    assert.ok(displayedKinds.includes(kind), `no sequence produced ${kind}`);
  }
  context.diagnostic(`${displayedKinds.length} notifications checked`);
});
