import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@munpae/domain';
import fc from 'fast-check';
import { startDevice } from '../support/reminderDevice.js';
import { createReminderModel } from '../support/reminderModel.js';
import {
  buildModelNotice,
  computeFireAt,
  DUPLICATE_ID,
  getSuspension,
  INITIAL_EDITS,
  LATER_GENERAL_ID,
  listOwnDates,
  NOTICE_IDS,
  RENTAL_ID,
  SALE_ID,
} from '../support/reminderModelNotices.js';
import { parseKoreaTime, setUpReminderServer } from '../support/reminderServer.js';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 20);
const REMINDER_TIMES = ['09:00', '21:00'];
const TICK_MS = 12 * HOUR_MS;
const INITIAL_OFFSETS = { [RENTAL_ID]: [7, 3], [SALE_ID]: [7, 3, 1], [DUPLICATE_ID]: [3, 1] };
const REQUIRED_KINDS = ['REMINDER', 'DOCUMENTS', 'CONTRACT', 'DEADLINE_CHANGED', 'WITHDRAWN', 'POSTPONED'];

const FAULTS = {
  ONLINE: () => null,
  OFFLINE: () => 'OFFLINE',
  UNAVAILABLE_WRITES: (method) => (method === 'GET' ? null : 503),
  UNAVAILABLE_REMINDERS: (_method, path) => (path === '/reminders' ? 503 : null),
  LOST_RESPONSE: (method) => (method === 'GET' ? null : 'LOST_RESPONSE'),
};

const server = setUpReminderServer();

const noticeIdArbitrary = fc.constantFrom(...NOTICE_IDS);
const dayCountArbitrary = fc.constantFrom(1, -1, 2, -2, 4);
const createAction = (weight, name, ...parameters) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...parameters),
});
const actionArbitrary = fc.oneof(
  createAction(8, 'toggleReminder', noticeIdArbitrary, fc.constantFrom(1, 3, 7)),
  createAction(1, 'chooseWindow', fc.constantFrom('special', 'general', LATER_GENERAL_ID, 'FINAL')),
  createAction(2, 'toggleChoice', noticeIdArbitrary, fc.constantFrom('isApplied', 'isApplied', 'isFollowUpMuted')),
  createAction(3, 'setReminderTime', fc.constantFrom(...REMINDER_TIMES)),
  createAction(2, 'setMasterSwitch', fc.constantFrom(true, true, false)),
  createAction(7, 'setNetwork', fc.constantFrom('ONLINE', 'ONLINE', ...Object.keys(FAULTS))),
  createAction(4, 'setToken', fc.constantFrom('NEW', 'NEW', 'NONE', 'INVALID')),
  createAction(5, 'moveDate', noticeIdArbitrary, fc.constant('applyEnd'), dayCountArbitrary),
  createAction(3, 'moveDate', noticeIdArbitrary, fc.constantFrom('documentEnd', 'contractEnd'), dayCountArbitrary),
  createAction(2, 'toggleFlag', noticeIdArbitrary, fc.constantFrom('withdrawn', 'isPostponed')),
  createAction(3, 'toggleFlag', fc.constant(SALE_ID), fc.constantFrom('isGeneralSplit', 'isSpecialAbsent')),
  createAction(2, 'toggleMerge'),
  createAction(5, 'sync'),
  createAction(3, 'restart'),
  createAction(12, 'advanceTime', fc.integer({ min: 1, max: 3 })),
);

async function runSequence(hasToken, actions, displayedKinds) {
  await server.reset();
  server.now = parseKoreaTime('2027-01-09 21:01');
  const model = createReminderModel();
  const editsById = new Map(NOTICE_IDS.map((id) => [id, { ...INITIAL_EDITS }]));
  let isMerged = false;

  async function publishNotices(ids) {
    const notices = ids.map((id) => buildModelNotice(id, editsById.get(id), isMerged));
    await server.publish(...notices);
    const { syncedAt } = await server.db.selectFrom('dataset').select('syncedAt').executeTakeFirstOrThrow();
    for (const notice of notices) {
      model.noticesById.set(notice.id, notice);
      model.noticesByChangeId.set(`change:${notice.id}:${syncedAt.getTime()}`, notice);
    }
  }

  await publishNotices(NOTICE_IDS);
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

  const getDisplayedNotice = (id) => device.stores.notices.getState().noticesById.get(id);
  const isMergeUnsynced = () => Boolean(getDisplayedNotice(DUPLICATE_ID).mergedIntoId) !== isMerged;
  const resolveId = (id) => (isMerged && id === DUPLICATE_ID ? RENTAL_ID : id);
  const isPushOwned = async () => (await server.pool.query("SELECT FROM devices WHERE channel = 'PUSH'")).rowCount > 0;

  async function verifyModel({ timestamp = server.now, isSynced = false } = {}) {
    const wasPushOwned = await isPushOwned();
    await device.advanceTo(timestamp);
    const displayed = device.notifications.displayed.splice(0);
    model.verify({ displayed, now: timestamp, isPushOwned: wasPushOwned, isSynced });
    for (const { id, kind, isPush } of displayed) {
      displayedKinds.push(`${/DOCUMENTS|CONTRACT/.exec(id)?.[0] ?? kind} ${isPush ? 'PUSH' : 'LOCAL'}`);
    }
  }

  function recordUserChange() {
    const isUploaded = network === 'ONLINE' && model.unsyncedNoticeIds.size === 0;
    model.hasUnsentChoice ||= !isUploaded;
  }

  async function publishChanges(...ids) {
    ids.forEach((id) => model.unsyncedNoticeIds.add(id));
    model.wasCacheStale = true;
    await publishNotices(ids);
  }

  /** Applies the patch that `createPatch(choice, displayedNotice)` returns to both the device and the model. */
  async function editBookmark(noticeId, createPatch) {
    // The model has one set of choices, so it cannot hold an edit of a notice that only the device still has.
    if (noticeId !== SALE_ID && isMergeUnsynced()) return;
    const notice = getDisplayedNotice(resolveId(noticeId));
    const patch = createPatch(model.getChoice(notice.id), notice);
    device.stores.bookmarks.getState().addBookmark(notice, patch);
    await device.settle();
    model.updateChoice(notice, patch);
    recordUserChange();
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
    toggleReminder: (noticeId, offsetDays) =>
      editBookmark(noticeId, ({ windowId, offsets }, notice) => {
        const [date] = listOwnDates(notice, 'APPLICATION', windowId, server.now);
        const isSelectable = !getSuspension(notice) && computeFireAt(date, offsetDays, model.reminderTime) > server.now;
        const isSelected = isSelectable && !offsets.includes(offsetDays);
        return {
          offsets: [7, 3, 1].filter((offset) => (offset === offsetDays ? isSelected : offsets.includes(offset))),
        };
      }),
    chooseWindow: (windowId) => editBookmark(SALE_ID, () => ({ windowId })),
    toggleChoice: (noticeId, field) => editBookmark(noticeId, (choice) => ({ [field]: !choice[field] })),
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
    moveDate(noticeId, field, dayCount) {
      editsById.get(resolveId(noticeId))[field] += dayCount;
      return publishChanges(resolveId(noticeId));
    },
    toggleFlag(noticeId, flag) {
      const edits = editsById.get(resolveId(noticeId));
      edits[flag] = !edits[flag];
      return publishChanges(resolveId(noticeId));
    },
    async toggleMerge() {
      // A device that missed a split would not restore the choices that the next merge combines.
      if (!isMerged && isMergeUnsynced()) return;
      if (isMerged) model.splitChoices({ wasMergeSynced: !isMergeUnsynced() });
      else model.mergeChoices();
      isMerged = !isMerged;
      await publishChanges(RENTAL_ID, DUPLICATE_ID);
    },
    sync: () => runSync(device.sync),
    restart: () => runSync(device.restart),
    async advanceTime(tickCount) {
      for (let tick = 0; tick < tickCount; tick += 1) {
        await verifyModel({ timestamp: server.now - (server.now % TICK_MS) + TICK_MS });
      }
    },
  };

  const firstActions = Object.entries(INITIAL_OFFSETS).flatMap(([id, offsets]) =>
    offsets.map((offsetDays) => ['toggleReminder', id, offsetDays]),
  );
  const lastActions = [['setNetwork', 'ONLINE'], ['sync'], ['advanceTime', 20], ['sync']];
  for (const [name, ...parameters] of [...firstActions, ...actions, ...lastActions]) {
    server.now += MINUTE_MS;
    await handlers[name](...parameters);
    await verifyModel();
  }
}

test('no sequence of user actions, faults and notice changes loses or doubles a notification', async (context) => {
  const displayedKinds = [];
  const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 90, size: 'max' });
  const property = fc.asyncProperty(fc.boolean(), actionsArbitrary, (hasToken, actions) =>
    runSequence(hasToken, actions, displayedKinds),
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });
  for (const kind of REQUIRED_KINDS.flatMap((name) => [`${name} LOCAL`, `${name} PUSH`])) {
    assert.ok(displayedKinds.includes(kind), `no sequence produced ${kind}`);
  }
  context.diagnostic(`${displayedKinds.length} notifications checked`);
});
