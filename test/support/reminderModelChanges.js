// The part of the model-based test's oracle that concerns change notifications.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { formatDate } from '@munpae/domain';
import { TODAY } from './notices.js';
import { computeClosesAt, getOffsetsByKind, getSuspension, listOwnDates } from './reminderModelNotices.js';

const ANNOUNCED_DATE_PATTERN = /(?:→|by) (\w+, \w+ \d+(?:, \d{4})?)/;

export const listKinds = (choice) => Object.keys(getOffsetsByKind(choice));

/** Returns what this version of a notice says about the user's deadline of `kind`. */
const describeDeadline = (notice, kind, { windowId }, context) =>
  getSuspension(notice) || formatDate(listOwnDates(notice, kind, windowId, context)[0], 'en', TODAY);

/** Returns what a change notification says about the deadline of `kind`, or undefined. */
function readAnnouncement(notification, kind) {
  if (['WITHDRAWN', 'POSTPONED'].includes(notification.kind)) return notification.kind;
  const getLineKind = (line) => /^(Documents|Contract):/.exec(line)?.[1].toUpperCase() ?? 'APPLICATION';
  const [, ...lines] = notification.body.split('\n');
  return lines.find((line) => getLineKind(line) === kind)?.match(ANNOUNCED_DATE_PATTERN)[1];
}

/**
 * A choice has two versions of its notice. `seenNotice` is the last that the user saw or was told of; an announcement
 * must differ from it. `settledNotice` is the last that left nothing to announce, or null while none is required.
 */
export function createChoice(previous, fields, displayedNotice) {
  const isSameSubscription =
    previous?.windowId === fields.windowId && isDeepStrictEqual(listKinds(previous), listKinds(fields));
  const { seenNotice, settledNotice } =
    isSameSubscription && listKinds(fields).length > 0
      ? previous
      : { seenNotice: displayedNotice, settledNotice: displayedNotice };
  return { ...fields, seenNotice, settledNotice };
}

/** Asserts that a change notification is true of the current notice and tells the user something new. */
export function checkChange(model, notification, context) {
  const { id, noticeId, isPush } = notification;
  const [choice, notice] = [model.choices.get(noticeId), model.noticesByChangeId.get(id)];
  const kinds = choice ? listKinds(choice) : [];
  const announcedKinds = kinds.filter((kind) => readAnnouncement(notification, kind));
  const isAccurate =
    announcedKinds.length > 0 &&
    announcedKinds.every(
      (kind) => readAnnouncement(notification, kind) === describeDeadline(notice, kind, choice, context),
    );
  const isSenderStale = isPush ? model.hasUnsentChoice : model.unsyncedNoticeIds.has(noticeId);
  const isCurrent = notice === model.noticesById.get(noticeId);
  assert.ok((isAccurate && isCurrent) || isSenderStale, `${id} is wrong: ${notification.body}`);
  if (!isAccurate) {
    // A push for an earlier choice still ends a suspension. The dates from before it then apply.
    const isResumed = !getSuspension(notice) && choice?.settledNotice && getSuspension(choice.settledNotice);
    if (isResumed) choice.settledNotice = choice.lastActiveNotice ?? choice.settledNotice;
    return;
  }
  if (choice.settledNotice && !getSuspension(choice.settledNotice)) choice.lastActiveNotice = choice.settledNotice;

  const lastChange = model.lastChanges.get(noticeId) ?? notification;
  const correctsMergedNotice = (kind) =>
    lastChange.noticeId !== noticeId &&
    ![undefined, readAnnouncement(notification, kind)].includes(readAnnouncement(lastChange, kind));
  const isNew = announcedKinds.some(
    (kind) =>
      correctsMergedNotice(kind) ||
      !choice.seenNotice ||
      readAnnouncement(notification, kind) !== describeDeadline(choice.seenNotice, kind, choice, context),
  );
  const mayRepeat = model.hasLostAcknowledgement || (isPush && isSenderStale);
  assert.ok(isNew || mayRepeat, `${id} was announced twice: ${notification.body}`);
  const isComplete = (previous) =>
    kinds
      .filter((kind) => previous && !announcedKinds.includes(kind))
      .every((kind) => !requiresAnnouncement({ previous, notice, kind, choice, context }));
  if (isComplete(choice.seenNotice)) choice.seenNotice = notice;
  if (isComplete(choice.settledNotice)) choice.settledNotice = notice;
}

function requiresAnnouncement({ previous, notice, kind, choice, context }) {
  const hasClosed = computeClosesAt(kind, listOwnDates(notice, kind, choice.windowId, context)[0]) <= context.now;
  if (hasClosed && !getSuspension(notice)) return false;
  return describeDeadline(previous, kind, choice, context) !== describeDeadline(notice, kind, choice, context);
}

/** Asserts, if `isSynced`, that every change has been announced. */
export function checkAnnouncements(model, { context, isSynced }) {
  for (const [noticeId, choice] of model.choices) {
    const notice = model.noticesById.get(noticeId);
    // Changes are not announced while notifications are off.
    if (!model.isEnabled) choice.seenNotice = choice.settledNotice = null;
    const { settledNotice: previous } = choice;
    // A push can precede the choice that it satisfies, if that was made on an older version.
    const wasAnnounced = (kind) =>
      model.lastChanges.get(noticeId) &&
      readAnnouncement(model.lastChanges.get(noticeId), kind) === describeDeadline(notice, kind, choice, context);
    const isSettled = listKinds(choice).every(
      (kind) => !previous || !requiresAnnouncement({ previous, notice, kind, choice, context }) || wasAnnounced(kind),
    );
    assert.ok(isSettled || !isSynced, `a change to ${noticeId} was not announced`);
    if (isSettled && (previous || isSynced)) choice.settledNotice = notice;
    if (isSynced) choice.seenNotice = notice;
  }
}
