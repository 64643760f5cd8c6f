// The oracle of the model-based test: what a user would receive if every change reached app and server at once.
// It shares no reminder logic with the product.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { checkAnnouncements, checkChange, createChoice } from './reminderModelChanges.js';
import {
  computeClosesAt,
  computeFireAt,
  DUPLICATE_ID,
  getOffsetsByKind,
  getSuspension,
  listOwnDates,
  RENTAL_ID,
} from './reminderModelNotices.js';

const EMPTY_CHOICE = { windowId: null, offsets: [], isApplied: false, isFollowUpMuted: false };

const pickFields = (choice) => Object.fromEntries(Object.keys(EMPTY_CHOICE).map((field) => [field, choice[field]]));

function listKindReminders({ notice, kind, offsets, windowId, reminderTime, now }) {
  const dates = listOwnDates(notice, kind, windowId, now);
  const kindPart = kind === 'APPLICATION' ? '' : `:${kind}`;
  return dates.flatMap((date, index) =>
    offsets
      .map((offsetDays) => ({
        id: `reminder:${notice.id}${kindPart}:${offsetDays}:${date}`,
        key: `${notice.id}:${kind}:${offsetDays}:${windowId}`,
        noticeId: notice.id,
        kind,
        fireAt: computeFireAt(date, offsetDays, reminderTime),
        closesAt: computeClosesAt(kind, date),
      }))
      .filter(({ fireAt }) => index === 0 || fireAt >= computeClosesAt(kind, dates[index - 1])),
  );
}

export function createReminderModel() {
  const model = {
    /** The current version of each notice, and every version by the id of its change notification. */
    noticesById: new Map(),
    noticesByChangeId: new Map(),
    reminderTime: '09:00',
    isEnabled: true,
    /** By notice id: the result of `createChoice`, and the last change notification. */
    choices: new Map(),
    lastChanges: new Map(),

    // The documented exceptions. Each lasts until the next complete sync.
    unsyncedNoticeIds: new Set(),
    wasCacheStale: false,
    hasUnsentChoice: false,
    hasLostAcknowledgement: false,
    hasUnreportedInvalidToken: false,
  };
  const pendingIds = new Set();
  let uploadedKeys = [];
  const expectedById = new Map();
  const displayedIds = new Set();
  const uncertainIds = new Set();
  // The ids that a merge or a split gives to reminders which were displayed under the other notice.
  const inheritedIds = new Set();
  let merge = null;

  const listReminders = (now) =>
    [...model.choices].flatMap(([noticeId, choice]) => {
      const notice = model.noticesById.get(noticeId);
      if (!model.isEnabled || getSuspension(notice)) return [];
      return Object.entries(getOffsetsByKind(choice)).flatMap(([kind, offsets]) =>
        listKindReminders({ notice, kind, offsets, windowId: choice.windowId, reminderTime: model.reminderTime, now }),
      );
    });

  function recordDueReminders(now, isPushOwned) {
    const reminders = listReminders(now);
    const isCurrent = (id) => reminders.some((reminder) => reminder.id === id && reminder.closesAt > now);
    for (const id of pendingIds) if (!isCurrent(id)) pendingIds.delete(id);
    for (const [id, expected] of expectedById) if (!isCurrent(id)) expected.guarantee = 'NONE';
    const isUploaded = !model.hasUnsentChoice && !model.wasCacheStale;
    uploadedKeys = reminders
      .filter(({ key, closesAt }) => uploadedKeys.includes(key) || (isUploaded && closesAt > now))
      .map(({ key }) => key);
    for (const reminder of reminders) {
      if (reminder.fireAt > now) pendingIds.add(reminder.id);
      else if (pendingIds.delete(reminder.id))
        expectedById.set(reminder.id, { ...reminder, guarantee: getGuarantee(reminder, isPushOwned) });
    }
  }

  function getGuarantee({ key, noticeId }, isPushOwned) {
    const isServerReliable = !model.hasUnsentChoice && !model.hasUnreportedInvalidToken;
    const isFollowedByServer = isPushOwned && isServerReliable && uploadedKeys.includes(key);
    if (model.unsyncedNoticeIds.has(noticeId)) return isFollowedByServer ? 'ON_TIME' : 'NONE';
    const reliesOnServer = isPushOwned || model.hasUnreportedInvalidToken;
    return reliesOnServer && !isServerReliable ? 'AFTER_SYNC' : 'ON_TIME';
  }

  function checkReminder({ id, noticeId, isPush, fireAt }) {
    const isSenderStale = isPush ? model.hasUnsentChoice : model.unsyncedNoticeIds.has(noticeId);
    const isLate = !isPush && !fireAt;
    assert.ok(expectedById.has(id) || isSenderStale || (isLate && model.wasCacheStale), `${id} was not asked for`);
    if (model.hasLostAcknowledgement) uncertainIds.add(id);
    assert.ok(!displayedIds.has(id) || uncertainIds.has(id), `${id} was displayed twice`);
    const mayRepeat = !merge || isSenderStale || uncertainIds.has(id);
    assert.ok(!merge?.displayedIds.includes(id) || mayRepeat, `${id} was displayed before the merge`);
    displayedIds.add(id);
    if (merge) inheritedIds.add(id.replace(DUPLICATE_ID, RENTAL_ID));
    if (!isLate) return;
    // One late notification replaces all the overdue reminders of its deadline.
    const kind = /:(DOCUMENTS|CONTRACT):/.exec(id)?.[1] ?? 'APPLICATION';
    for (const expected of expectedById.values()) {
      if (expected.noticeId === noticeId && expected.kind === kind) expected.guarantee = 'NONE';
    }
  }

  /** Makes what was uploaded or displayed for `noticeId` count for `targetId`, and returns the displayed ids. */
  function inheritHistory(noticeId, targetId) {
    const rename = (ids) => [...ids].filter((id) => id.includes(noticeId)).map((id) => id.replace(noticeId, targetId));
    uploadedKeys.push(...rename(uploadedKeys));
    for (const id of rename([...displayedIds, ...inheritedIds])) inheritedIds.add(id);
    for (const id of rename(expectedById.keys()))
      if (!expectedById.has(id)) expectedById.set(id, { guarantee: 'NONE' });
    return rename(displayedIds);
  }

  return Object.assign(model, {
    getChoice: (noticeId) => pickFields(model.choices.get(noticeId) ?? EMPTY_CHOICE),

    /** Records the user's edit, which was made with `displayedNotice` on screen. */
    updateChoice(displayedNotice, patch) {
      const { id } = displayedNotice;
      model.choices.set(id, createChoice(model.choices.get(id), { ...model.getChoice(id), ...patch }, displayedNotice));
      if (merge && id === RENTAL_ID) merge.isEdited = true;
    },

    /** Combines the choices on the duplicate with those on the rental. */
    mergeChoices() {
      const [own, moved] = [RENTAL_ID, DUPLICATE_ID].map((id) => model.choices.get(id));
      const fields = {
        windowId: null,
        offsets: [7, 3, 1].filter((offset) => [...own.offsets, ...moved.offsets].includes(offset)),
        isApplied: own.isApplied || moved.isApplied,
        isFollowUpMuted: (own.isApplied ? own : moved).isFollowUpMuted,
      };
      const isOwnRetained = own.isApplied === fields.isApplied && Object.keys(getOffsetsByKind(own)).length > 0;
      // While a removal is queued, the server still counts the user as a follower of the survivor.
      const previous = isOwnRetained ? own : { ...moved, ...(model.hasUnsentChoice && { settledNotice: null }) };
      model.choices.set(RENTAL_ID, createChoice(previous, fields, null));
      model.choices.delete(DUPLICATE_ID);
      // Only the device has "I applied", so the server keeps the reminders of both until the next upload.
      const isEdited =
        own.isApplied !== moved.isApplied || (own.isApplied && own.isFollowUpMuted !== moved.isFollowUpMuted);
      model.hasUnsentChoice ||= isEdited;
      const lastChange = model.lastChanges.get(RENTAL_ID);
      merge = { own, moved, fields, isEdited, lastChange, displayedIds: inheritHistory(DUPLICATE_ID, RENTAL_ID) };
    },

    /** Gives the duplicate its choices back. The rental gets its own back, unless the user has edited them since. */
    splitChoices({ wasMergeSynced }) {
      const { own, moved, fields, isEdited } = merge;
      const merged = model.choices.get(RENTAL_ID);
      const isUnchanged = isDeepStrictEqual(pickFields(merged), fields);
      model.choices.set(RENTAL_ID, createChoice(merged, pickFields(isUnchanged ? own : merged), null));
      const wasMergeSeen = wasMergeSynced || model.lastChanges.get(RENTAL_ID) !== merge.lastChange;
      const previous = wasMergeSeen ? merged : { ...moved, seenNotice: null };
      model.choices.set(DUPLICATE_ID, createChoice(previous, pickFields(moved), null));
      model.hasUnsentChoice ||= isEdited;
      inheritHistory(RENTAL_ID, DUPLICATE_ID);
      merge = null;
    },

    /** Asserts that `displayed`, the notifications since the last call, are the right ones and that none is missing. */
    verify({ displayed, now, isPushOwned, isSynced }) {
      recordDueReminders(now, isPushOwned);
      for (const notification of displayed) {
        if (notification.kind === 'REMINDER') {
          checkReminder(notification);
        } else {
          checkChange(model, notification, now);
          model.lastChanges.set(notification.noticeId, notification);
        }
      }
      for (const [id, { guarantee }] of expectedById) {
        const isRequired = guarantee === 'ON_TIME' || (guarantee === 'AFTER_SYNC' && isSynced && !pendingIds.has(id));
        assert.ok(displayedIds.has(id) || inheritedIds.has(id) || !isRequired, `${id} was lost`);
      }
      checkAnnouncements(model, { now, isSynced });
    },
  });
}
