import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { HOUR_MS, MINUTE_MS } from '@munpae/domain';
import fc from 'fast-check';
import { createCoupleProfile, createSingleProfile } from '../support/profiles.js';
import { startDevice } from '../support/reminderDevice.js';
import { createReminderModel } from '../support/reminderModel.js';
import { actionsArbitrary, FAULTS, MERGE_EDIT_ACTIONS } from '../support/reminderModelActions.js';
import {
  buildModelNotice,
  computeFireAt,
  DUPLICATE_ID,
  getSuspension,
  INITIAL_EDITS,
  listOwnDates,
  NOTICE_IDS,
  RENTAL_ID,
  SALE_ID,
} from '../support/reminderModelNotices.js';
import { parseKoreaTime, setUpReminderServer } from '../support/reminderServer.js';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 20);
const TICK_MS = 12 * HOUR_MS;
const INITIAL_OFFSETS = { [RENTAL_ID]: [7, 3], [SALE_ID]: [7, 3, 1], [DUPLICATE_ID]: [3, 1] };
const REQUIRED_KINDS = ['REMINDER', 'SUGGESTED', 'DOCUMENTS', 'CONTRACT', 'DEADLINE_CHANGED', 'WITHDRAWN', 'POSTPONED'];
const REQUIRED_MERGE_EDITS = ['chooseWindow', 'removeBookmark', 'toggleChoice', 'toggleReminder', 'undoRemovals'];
const PROFILES = { SINGLE: createSingleProfile(), COUPLE: createCoupleProfile() };

const server = setUpReminderServer();

async function runSequence({ hasToken, profile, actions }, coverage) {
  await server.reset();
  server.now = parseKoreaTime('2027-01-09 21:01');
  const model = createReminderModel(() => isMergeSynced());
  const editsById = new Map(NOTICE_IDS.map((id) => [id, { ...INITIAL_EDITS }]));
  let isMerged = false;

  async function publishNotices(ids) {
    const notices = ids.map((id) => buildModelNotice(id, editsById.get(id), isMerged));
    await server.publish(...notices);
    const { syncedAt } = await server.db.selectFrom('dataset').select('syncedAt').executeTakeFirstOrThrow();
    for (const notice of notices) model.updateNotice(notice, `change:${notice.id}:${syncedAt.getTime()}`, server.now);
  }

  await publishNotices(NOTICE_IDS);
  let network = 'ONLINE';
  let tokenCount = 0;
  let actionName;
  const device = await startDevice(server, {
    pushToken: hasToken ? 'token-0' : null,
    getFault(method, path) {
      const fault = FAULTS[network](method, path);
      if (fault === 'LOST_RESPONSE') model.hasLostAcknowledgement = true;
      return fault;
    },
  });

  const getDisplayedNotice = (id) => device.stores.notices.getState().noticesById.get(id);
  const isMergeSynced = () => Boolean(getDisplayedNotice(DUPLICATE_ID).mergedIntoId);
  const isSplitUnsynced = () => !isMerged && isMergeSynced();
  const isWindowSuggested = () => model.profile === 'SINGLE' && model.getBookmark(SALE_ID)?.windowId === null;
  const resolveId = (id) => (isMerged && id === DUPLICATE_ID ? RENTAL_ID : id);
  const isPushOwned = async () => (await server.pool.query("SELECT FROM devices WHERE channel = 'PUSH'")).rowCount > 0;

  async function verifyModel({ timestamp = server.now, isSynced = false } = {}) {
    const wasPushOwned = await isPushOwned();
    await device.advanceTo(timestamp);
    const displayed = device.notifications.displayed.splice(0);
    model.verify({ displayed, now: timestamp, isPushOwned: wasPushOwned, isSynced });
    for (const { id, kind, noticeId, isPush } of displayed) {
      const label = kind === 'REMINDER' && noticeId === SALE_ID && isWindowSuggested() ? 'SUGGESTED' : kind;
      coverage.displayedKinds.push(`${/DOCUMENTS|CONTRACT/.exec(id)?.[0] ?? label} ${isPush ? 'PUSH' : 'LOCAL'}`);
    }
  }

  function recordUserChange(noticeId) {
    const isUploaded = network === 'ONLINE' && model.unsyncedNoticeIds.size === 0;
    model.hasUnsentChoice ||= !isUploaded;
    model.hasUnsentRentalEdit ||= !isUploaded && [RENTAL_ID, DUPLICATE_ID].includes(noticeId);
  }

  async function publishChanges(...ids) {
    ids.forEach((id) => model.unsyncedNoticeIds.add(id));
    model.wasCacheStale = true;
    await publishNotices(ids);
  }

  /** Calls `applyEdit(bookmarkState, displayedNotice)`, which changes both the device and the model. */
  async function editBookmarks(noticeId, applyEdit) {
    // The model cannot divide an edit of a merged bookmark between notices that the server has split again.
    if (noticeId !== SALE_ID && isSplitUnsynced()) return;
    const isAfterUnsyncedMerge = noticeId !== SALE_ID && isMerged && !isMergeSynced();
    const previous = device.stores.bookmarks.getState();
    applyEdit(previous, getDisplayedNotice(getDisplayedNotice(noticeId).mergedIntoId ?? noticeId));
    const isChanged = !isDeepStrictEqual(previous.bookmarksById, device.stores.bookmarks.getState().bookmarksById);
    if (isAfterUnsyncedMerge && isChanged) coverage.mergeEdits.add(actionName);
    await device.settle();
    if (isChanged) recordUserChange(noticeId);
  }

  /** Applies the patch that `createPatch(choice, displayedNotice)` returns. */
  const editBookmark = (noticeId, createPatch) =>
    editBookmarks(noticeId, ({ addBookmark }, notice) => {
      const patch = createPatch(model.getChoice(notice.id), notice);
      addBookmark(notice, patch);
      model.updateChoice(notice, patch);
    });

  function commitRemovals() {
    device.stores.bookmarks.getState().commitRemovals();
    model.commitRemovals();
  }

  function verifyBookmarks() {
    const { bookmarksById } = device.stores.bookmarks.getState();
    for (const noticeId of isSplitUnsynced() ? [SALE_ID] : NOTICE_IDS) {
      const [bookmark, expected] = [bookmarksById[noticeId], model.getBookmark(noticeId)];
      assert.deepEqual(bookmark, expected && { ...bookmark, ...expected });
    }
  }

  async function runSync(startSync) {
    if (network !== 'OFFLINE') model.unsyncedNoticeIds.clear();
    const wasPushOwned = await isPushOwned();
    // Without the server's report, the device cannot tell which reminders a split has moved.
    model.hasLostAcknowledgement ||= network === 'UNAVAILABLE_REMINDERS' && wasPushOwned && isSplitUnsynced();
    await startSync();
    if (network !== 'ONLINE') {
      // A suggested window is uploaded only once the server can push.
      model.hasUnsentChoice ||= isWindowSuggested() && !wasPushOwned && (await isPushOwned());
      return;
    }
    // The upload can make a push due that fails on an invalid token, which only another sync reports.
    await verifyModel();
    await device.sync();
    await verifyModel({ isSynced: true });
    model.wasCacheStale = model.hasUnsentChoice = model.hasUnsentRentalEdit = model.hasLostAcknowledgement = false;
    // While the master switch is off, no token is registered, so a sync cannot reveal that it is invalid.
    const mayUseToken = !model.isEnabled || (await isPushOwned());
    model.hasUnreportedInvalidToken = mayUseToken && server.pushGateway.invalidTokens.has(device.pushToken);
  }

  const handlers = {
    toggleReminder: (noticeId, offsetDays) =>
      editBookmark(noticeId, ({ windowId, offsets }, notice) => {
        const [date] = listOwnDates(notice, 'APPLICATION', windowId, { profile: model.profile, now: server.now });
        const isSelectable = !getSuspension(notice) && computeFireAt(date, offsetDays, model.reminderTime) > server.now;
        const isSelected = isSelectable && !offsets.includes(offsetDays);
        return {
          offsets: [7, 3, 1].filter((offset) => (offset === offsetDays ? isSelected : offsets.includes(offset))),
        };
      }),
    chooseWindow: (noticeId, windowId) => editBookmark(noticeId, () => ({ windowId })),
    toggleChoice: (noticeId, field) => editBookmark(noticeId, (choice) => ({ [field]: !choice[field] })),
    removeBookmark: (noticeId) =>
      editBookmarks(noticeId, ({ bookmarksById, undoableIds, removeBookmark }, { id }) => {
        // The model holds one removal per notice.
        if (id in bookmarksById && undoableIds.includes(id)) commitRemovals();
        removeBookmark(id);
        model.removeChoice(id);
      }),
    undoRemovals: () =>
      editBookmarks(RENTAL_ID, ({ undoRemovals }) => {
        undoRemovals();
        model.undoRemovals();
      }),
    async setProfile(name) {
      const { saveProfile, deleteProfile } = device.stores.profile.getState();
      model.setProfile(name);
      await (name ? saveProfile(PROFILES[name]) : deleteProfile());
      await device.settle();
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
      if (device.pushToken === null) return;
      server.pushGateway.invalidTokens.add(device.pushToken);
      model.hasUnreportedInvalidToken = true;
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
      if (isSplitUnsynced()) return;
      // The model does not split a removed bookmark.
      if (isMerged && model.hasRemoval(RENTAL_ID) && isMergeSynced()) return;
      if (isMerged) {
        commitRemovals();
        model.splitNotices();
      } else {
        model.mergeNotices();
      }
      isMerged = !isMerged;
      await publishChanges(RENTAL_ID, DUPLICATE_ID);
    },
    sync: () => runSync(device.sync),
    restart() {
      model.clearRemovals();
      return runSync(device.restart);
    },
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
  for (const [name, ...parameters] of [['setProfile', profile], ...firstActions, ...actions, ...lastActions]) {
    actionName = name;
    server.now += MINUTE_MS;
    await handlers[name](...parameters);
    verifyBookmarks();
    await verifyModel();
  }
}

test('no sequence of user actions, faults and notice changes loses or doubles a notification', async (context) => {
  const coverage = { displayedKinds: [], mergeEdits: new Set() };
  const sequenceArbitrary = fc.record({
    hasToken: fc.boolean(),
    profile: fc.constantFrom(null, 'SINGLE'),
    actions: actionsArbitrary,
  });
  const property = fc.asyncProperty(sequenceArbitrary, (sequence) => runSequence(sequence, coverage));
  const examples = [false, true].map((hasToken) => [{ hasToken, profile: null, actions: MERGE_EDIT_ACTIONS }]);
  await fc.assert(property, { seed: SEED, numRuns: examples.length + RUN_COUNT, examples, unbiased: true });
  for (const kind of REQUIRED_KINDS.flatMap((name) => [`${name} LOCAL`, `${name} PUSH`])) {
    assert.ok(coverage.displayedKinds.includes(kind), `no sequence produced ${kind}`);
  }
  assert.deepEqual([...coverage.mergeEdits].sort(), REQUIRED_MERGE_EDITS);
  context.diagnostic(`${coverage.displayedKinds.length} notifications checked`);
});
