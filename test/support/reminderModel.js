// The oracle of the model-based test: what a user would receive if every party knew of every change at once.
// It shares no reminder logic with the product.
import assert from 'node:assert/strict';
import { formatDate } from '@munpae/domain';
import { TODAY } from './notices.js';
import { parseKoreaTime } from './reminderServer.js';

const DAY_MS = 86_400_000;

export const getOwnDate = (notice, windowId) =>
  notice.applicationWindows.find(({ id }) => id === windowId)?.endDate ?? notice.applyEnd;

export const computeFireAt = (date, offsetDays, time) => parseKoreaTime(`${date} ${time}`) - offsetDays * DAY_MS;

const describeKnowledge = (notice, windowId) =>
  notice.withdrawn ? 'withdrawn' : formatDate(getOwnDate(notice, windowId), 'en', TODAY);

export function createReminderModel(notices) {
  const model = {
    notices,
    reminderTime: '09:00',
    isEnabled: true,
    /** By notice id: `{ windowId, offsets, knowledge }`, where `knowledge` is what the user last saw or was told. */
    choices: new Map(),

    // The documented exceptions. Each lasts until the next complete sync.
    unsyncedNoticeIds: new Set(),
    wasCacheStale: false,
    hasUnsentChoice: false,
    hasLostAcknowledgement: false,
    hasUnreportedInvalidToken: false,
  };
  const pendingIds = new Set();
  // The server takes a choice only while its time is ahead.
  let uploadedKeys = [];
  const expectedById = new Map();
  const displayedIds = new Set();
  const uncertainIds = new Set();
  const lastAnnouncements = new Map();

  const listReminders = () =>
    model.notices.flatMap((notice) => {
      const { windowId, offsets = [] } = model.choices.get(notice.id) ?? {};
      const date = getOwnDate(notice, windowId);
      return (model.isEnabled && !notice.withdrawn ? offsets : []).map((offsetDays) => ({
        id: `reminder:${notice.id}:${offsetDays}:${date}`,
        key: `${notice.id}:${offsetDays}:${windowId}`,
        noticeId: notice.id,
        fireAt: computeFireAt(date, offsetDays, model.reminderTime),
        closesAt: parseKoreaTime(`${date} 17:00`),
      }));
    });

  function recordDueReminders(now, isPushOwned) {
    const reminders = listReminders();
    const isCurrent = (id) => reminders.some((reminder) => reminder.id === id && reminder.closesAt > now);
    for (const id of pendingIds) if (!isCurrent(id)) pendingIds.delete(id);
    for (const [id, expected] of expectedById) if (!isCurrent(id)) expected.guarantee = 'NONE';
    const isUploaded = !model.hasUnsentChoice && !model.wasCacheStale;
    uploadedKeys = reminders
      .filter(({ key, fireAt }) => uploadedKeys.includes(key) || (isUploaded && fireAt > now))
      .map(({ key }) => key);
    for (const { id, key, noticeId, fireAt } of reminders) {
      if (fireAt > now) pendingIds.add(id);
      else if (pendingIds.delete(id))
        expectedById.set(id, { noticeId, guarantee: getGuarantee({ key, noticeId }, isPushOwned) });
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
    const isUnaware = isPush ? model.hasUnsentChoice : model.unsyncedNoticeIds.has(noticeId);
    const isLate = !isPush && !fireAt;
    assert.ok(expectedById.has(id) || isUnaware || (isLate && model.wasCacheStale), `${id} was not asked for`);
    if (model.hasLostAcknowledgement) uncertainIds.add(id);
    assert.ok(!displayedIds.has(id) || uncertainIds.has(id), `${id} was displayed twice`);
    displayedIds.add(id);
    if (!isLate) return;
    // One late notification stands for all of a notice's overdue reminders.
    for (const expected of expectedById.values()) if (expected.noticeId === noticeId) expected.guarantee = 'NONE';
  }

  function checkChange({ id, kind, noticeId, body, isPush }) {
    const choice = model.choices.get(noticeId);
    const knowledge = kind === 'WITHDRAWN' ? 'withdrawn' : /→ (.*) 17:00/.exec(body)[1];
    const notice = model.notices.find((candidate) => candidate.id === noticeId);
    const isAccurate = choice && knowledge === describeKnowledge(notice, choice.windowId);
    const isUnaware = isPush ? model.hasUnsentChoice : model.unsyncedNoticeIds.has(noticeId);
    assert.ok(isAccurate || isUnaware, `${id} announced ${knowledge}, which is wrong`);
    lastAnnouncements.set(noticeId, knowledge);
    if (isPush && !isAccurate) return;
    const mayRepeat = model.hasLostAcknowledgement || (isPush && isUnaware);
    assert.ok(knowledge !== choice.knowledge || mayRepeat, `${id} announced ${knowledge} twice`);
    choice.knowledge = knowledge;
  }

  return Object.assign(model, {
    /** Records the user's `bookmark` on the version of the notice that was on screen. */
    setChoice(displayedNotice, { windowId, offsets }) {
      const previous = model.choices.get(displayedNotice.id);
      const knowledge =
        previous?.windowId === windowId ? previous.knowledge : describeKnowledge(displayedNotice, windowId);
      if (offsets.length === 0) model.choices.delete(displayedNotice.id);
      else model.choices.set(displayedNotice.id, { windowId, offsets, knowledge });
    },

    /** Asserts that `displayed`, the notifications since the last call, are the right ones and that none is missing. */
    verify({ displayed, now, isPushOwned, isSynced }) {
      recordDueReminders(now, isPushOwned);
      for (const notification of displayed)
        (notification.kind === 'REMINDER' ? checkReminder : checkChange)(notification);
      for (const [id, { guarantee }] of expectedById) {
        const isRequired = guarantee === 'ON_TIME' || (guarantee === 'AFTER_SYNC' && isSynced && !pendingIds.has(id));
        assert.ok(displayedIds.has(id) || !isRequired, `${id} was lost`);
      }
      for (const notice of model.notices.filter(({ id }) => model.choices.has(id))) {
        const choice = model.choices.get(notice.id);
        const hasClosed = parseKoreaTime(`${getOwnDate(notice, choice.windowId)} 17:00`) <= now;
        // Null: changes are not announced while notifications are off.
        if (!model.isEnabled) choice.knowledge = null;
        if (!isSynced) continue;
        const expectedKnowledge = describeKnowledge(notice, choice.windowId);
        const wasAnnounced = lastAnnouncements.get(notice.id) === expectedKnowledge;
        if (wasAnnounced || choice.knowledge === null || (hasClosed && !notice.withdrawn))
          choice.knowledge = expectedKnowledge;
        assert.equal(choice.knowledge, expectedKnowledge, `a change to ${notice.id} was not announced`);
      }
    },
  });
}
