import { isApplicationActive } from '../bookmarks.js';
import { addDays, toTimestamp } from '../dates.js';
import { getClosingTimestamp, isSuspended } from '../deadlines.js';
import { APPLICATION_KIND, FOLLOW_UP_OFFSETS, getReminderDeadline } from './kinds.js';

/**
 * @typedef {object} ReminderPlan
 * @property {string} noticeId
 * @property {string} kind
 * @property {number} offsetDays
 * @property {string | null} windowId The chosen window, even while the notice lacks it. Never a default.
 * @property {string | null} deadlineDate Null, like `fireAt`, while the notice has no date for `kind`.
 * @property {number | null} fireAt
 * @property {number | null} rolloverAt The instant at which a later deadline becomes the effective one.
 * @property {string} state
 */

export const DEFAULT_REMINDER_TIME = '09:00';

/** Who delivers a reminder: the device's own scheduler, or the server. */
export const REMINDER_CHANNELS = ['LOCAL', 'PUSH'];

export const getFireTimestamp = (deadline, offsetDays, reminderTime) =>
  toTimestamp(addDays(deadline.date, -offsetDays), reminderTime);

export const isOffsetTooLate = (deadline, offsetDays, reminderTime, now) =>
  getFireTimestamp(deadline, offsetDays, reminderTime) <= now;

/** Returns the `{ kind, offsetDays }` of each reminder that a bookmark asks for. */
export function listSelectedReminders(bookmark) {
  const isFollowedUp = isApplicationActive(bookmark) && !bookmark.isFollowUpMuted;
  if (bookmark.isApplied && !isFollowedUp) return [];
  const offsetsByKind = isFollowedUp ? FOLLOW_UP_OFFSETS : { [APPLICATION_KIND]: bookmark.offsets };
  return Object.entries(offsetsByKind).flatMap(([kind, offsets]) =>
    offsets.map((offsetDays) => ({ kind, offsetDays })),
  );
}

function getState({ notice, deadlineDate, fireAt, previous, now }) {
  if (previous?.pushedDeadlines?.includes(deadlineDate)) return 'SENT';
  const previousState = previous?.deadlineDate === deadlineDate ? previous.state : 'CANCELLED';
  if (previousState === 'SENT') return 'SENT';
  if (isSuspended(notice)) return 'CANCELLED';
  return fireAt > now || fireAt >= (previous?.rolloverAt ?? Infinity) ? 'SCHEDULED' : previousState;
}

function getRolloverTimestamp(target, deadline, now) {
  const closingTimestamp = getClosingTimestamp(deadline);
  if (closingTimestamp <= now || isSuspended(target.notice)) return null;
  const nextDeadline = getReminderDeadline(target, closingTimestamp);
  return getClosingTimestamp(nextDeadline) > closingTimestamp ? closingTimestamp : null;
}

/**
 * Derives the ReminderPlan of a ReminderTarget and an offset, for the deadline that is effective at `now`.
 * App and server both reconcile to it.
 *
 * `previous` is the stored `{ state, deadlineDate, pushedDeadlines?, rolloverAt? }`, if any. A reminder is delivered
 * once per deadline date: while that date holds, a SENT one stays SENT, and a SCHEDULED one stays due after its
 * `fireAt`. For a new date it is SCHEDULED if `fireAt` is ahead, or was ahead at the rollover, and CANCELLED otherwise.
 */
export function planReminder({ offsetDays, reminderTime, previous, now, ...target }) {
  const { notice, kind = APPLICATION_KIND } = target;
  const windowId = kind === APPLICATION_KIND ? (target.windowId ?? null) : null;
  const identity = { noticeId: notice.id, kind, offsetDays, windowId };
  const deadline = getReminderDeadline(target, now);
  if (!deadline) return { ...identity, deadlineDate: null, fireAt: null, rolloverAt: null, state: 'CANCELLED' };
  const fireAt = getFireTimestamp(deadline, offsetDays, reminderTime);
  return {
    ...identity,
    deadlineDate: deadline.date,
    fireAt,
    rolloverAt: getRolloverTimestamp(target, deadline, now),
    state: getState({ notice, deadlineDate: deadline.date, fireAt, previous, now }),
  };
}
