import { getEffectiveDeadline } from '../deadlines.js';
import { getStageDueDate, listFollowUpStages } from '../timeline.js';

/**
 * @typedef {object} ReminderTarget What a reminder counts down to.
 * @property {object} notice A Notice or a schedule snapshot.
 * @property {string} [kind] One of REMINDER_KINDS; APPLICATION by default.
 * @property {string | null} [windowId] The application window that the user chose.
 * @property {string | null} [suggestedWindowId] The application window that the profile suggests.
 */

export const APPLICATION_KIND = 'APPLICATION';

/**
 * The offsets of the reminders that "I applied" turns on, by kind. A kind is named after its stage of the timeline,
 * and has a text in notifications.js. D-7 precedes the start of a contract period of up to a week.
 */
export const FOLLOW_UP_OFFSETS = { DOCUMENTS: [3, 1], CONTRACT: [7, 3, 1] };

export const REMINDER_KINDS = [APPLICATION_KIND, ...Object.keys(FOLLOW_UP_OFFSETS)];

/** Returns the `{ windowId, label, startDate, date, time }` of a ReminderTarget, or null if its date is unknown. */
export function getReminderDeadline({ notice, kind = APPLICATION_KIND, windowId, suggestedWindowId }, now) {
  if (kind === APPLICATION_KIND) return getEffectiveDeadline(notice, windowId, now, suggestedWindowId);
  const stage = listFollowUpStages(notice).find((candidate) => candidate.kind === kind);
  if (!stage) return null;
  const { startDate, endDate, endTime } = stage;
  return { windowId: null, label: null, startDate, date: getStageDueDate(stage), time: endTime, isStart: !endDate };
}
