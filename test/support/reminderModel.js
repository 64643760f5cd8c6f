// The oracle of the model-based test: what a user would receive if every change reached app and server at once.
// It shares no reminder logic with the product.
import assert from 'node:assert/strict';
import { checkAnnouncements, checkChange } from './reminderModelChanges.js';
import { createChoiceOperations } from './reminderModelChoices.js';
import {
  computeClosesAt,
  computeFireAt,
  DUPLICATE_ID,
  getOffsetsByKind,
  getSuspension,
  listDefaultWindows,
  listOwnDates,
  RENTAL_ID,
} from './reminderModelNotices.js';

function listKindReminders({ notice, kind, offsets, windowId, reminderTime, profile, now }) {
  const dates = listOwnDates(notice, kind, windowId, { profile, now });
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

/** `isMergeSynced()` says whether the device shows the rental and the duplicate as one notice. */
export function createReminderModel(isMergeSynced) {
  const model = {
    /** The current version of each notice, and every version by the id of its change notification. */
    noticesById: new Map(),
    noticesByChangeId: new Map(),
    reminderTime: '09:00',
    isEnabled: true,
    /** SINGLE, COUPLE or null. */
    profile: null,
    /** By notice id: the result of `createChoice`, and the last change notification. */
    choices: new Map(),
    lastChanges: new Map(),

    // The documented exceptions. Each lasts until the next complete sync.
    unsyncedNoticeIds: new Set(),
    wasCacheStale: false,
    hasUnsentChoice: false,
    hasUnsentRentalEdit: false,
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
  const choiceOperations = createChoiceOperations(model, isMergeSynced);

  const listReminders = (now) =>
    [...model.choices].flatMap(([noticeId, choice]) => {
      const notice = model.noticesById.get(noticeId);
      if (!model.isEnabled || getSuspension(notice)) return [];
      return Object.entries(getOffsetsByKind(choice)).flatMap(([kind, offsets]) =>
        listKindReminders({ ...model, notice, kind, offsets, windowId: choice.windowId, now }),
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
    ...choiceOperations,

    /** Records the publication of `notice`, whose change notification has the id `changeId`. */
    updateNotice(notice, changeId, now) {
      const previous = model.noticesById.get(notice.id);
      const dependsOnProfile = (version) =>
        listDefaultWindows(version, { now })[0] !== listDefaultWindows(version, { profile: model.profile, now })[0];
      // The server has no profile, so it lacks a suggestion that only this version makes necessary.
      if (model.choices.get(notice.id)?.windowId === null && dependsOnProfile(notice) && !dependsOnProfile(previous)) {
        model.hasUnsentChoice = true;
      }
      model.noticesById.set(notice.id, notice);
      model.noticesByChangeId.set(changeId, notice);
    },

    mergeNotices() {
      choiceOperations.mergeChoices();
      merge = { displayedIds: inheritHistory(DUPLICATE_ID, RENTAL_ID) };
    },

    splitNotices() {
      choiceOperations.splitChoices();
      inheritHistory(RENTAL_ID, DUPLICATE_ID);
      merge = null;
    },

    /** Asserts that `displayed`, the notifications since the last call, are the right ones and that none is missing. */
    verify({ displayed, now, isPushOwned, isSynced }) {
      const context = { profile: model.profile, now };
      recordDueReminders(now, isPushOwned);
      for (const notification of displayed) {
        if (notification.kind === 'REMINDER') {
          checkReminder(notification);
        } else {
          checkChange(model, notification, context);
          model.lastChanges.set(notification.noticeId, notification);
        }
      }
      for (const [id, { guarantee }] of expectedById) {
        const isRequired = guarantee === 'ON_TIME' || (guarantee === 'AFTER_SYNC' && isSynced && !pendingIds.has(id));
        assert.ok(displayedIds.has(id) || inheritedIds.has(id) || !isRequired, `${id} was lost`);
      }
      checkAnnouncements(model, { context, isSynced });
    },
  });
}
