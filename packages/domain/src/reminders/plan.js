import { addDays, toTimestamp } from '../dates.js';
import { FINAL_WINDOW_ID, getDefaultWindowId, getEffectiveDeadline } from '../deadlines.js';

export const DEFAULT_REMINDER_TIME = '09:00';

/** Who delivers a reminder: the device's own scheduler, or the server. */
export const REMINDER_CHANNELS = ['LOCAL', 'PUSH'];

export const getFireTimestamp = (deadline, offsetDays, reminderTime) =>
  toTimestamp(addDays(deadline.date, -offsetDays), reminderTime);

export const isOffsetTooLate = (deadline, offsetDays, reminderTime, now) =>
  getFireTimestamp(deadline, offsetDays, reminderTime) <= now;

export const hasWindow = (notice, windowId) =>
  windowId === FINAL_WINDOW_ID || (notice.applicationWindows ?? []).some(({ id }) => id === windowId);

/** Returns the `windowId` to store: the given one while the notice has it, otherwise the default at `now`. */
export const resolveWindowId = (notice, windowId, now) =>
  hasWindow(notice, windowId) ? windowId : getDefaultWindowId(notice, now);

function getState({ notice, deadlineDate, fireAt, previous, now }) {
  if (previous?.pushedDeadlines?.includes(deadlineDate)) return 'SENT';
  const previousState = previous?.deadlineDate === deadlineDate ? previous.state : 'CANCELLED';
  if (previousState === 'SENT') return 'SENT';
  if (notice.withdrawn) return 'CANCELLED';
  return fireAt > now ? 'SCHEDULED' : previousState;
}

/**
 * Derives the expected reminder, `{ noticeId, offsetDays, windowId, deadlineDate, fireAt, state }`, from the user's
 * choice. App and server both reconcile to it.
 *
 * `previous` is the stored `{ state, deadlineDate, pushedDeadlines? }`, if any. A reminder is delivered once per
 * deadline date: while that date holds, a SENT one stays SENT, and a SCHEDULED one stays due after its `fireAt`.
 * For a new date it is SCHEDULED if `fireAt` is ahead, and CANCELLED otherwise.
 */
export function planReminder({ notice, windowId, offsetDays, reminderTime, previous, now }) {
  const deadline = getEffectiveDeadline(notice, windowId, now);
  const fireAt = getFireTimestamp(deadline, offsetDays, reminderTime);
  return {
    noticeId: notice.id,
    offsetDays,
    windowId: resolveWindowId(notice, windowId, now),
    deadlineDate: deadline.date,
    fireAt,
    state: getState({ notice, deadlineDate: deadline.date, fireAt, previous, now }),
  };
}
