import { APPLICATION_KIND, needsWindowChoice, suggestWindowId } from '@munpae/domain';

const NO_REMINDERS = [];

export const selectNoticeReminders = (state, noticeId) => state.remindersByNoticeId[noticeId] ?? NO_REMINDERS;

/** Whether a reminder is still to be delivered. The device delivers one that the server refused. */
export const isReminderPending = ({ state }) => state === 'SCHEDULED' || state === 'FAILED';

export const isApplicationReminder = ({ kind }) => kind === APPLICATION_KIND;

export const listReminders = (state) => Object.values(state.remindersByNoticeId).flat();

export const listPendingReminders = (state) => listReminders(state).filter(isReminderPending);

/** A chip is an explicit request for notifications. "I applied" is not, so only its card reports a denied permission. */
export const hasPendingChip = (state) => listPendingReminders(state).some(isApplicationReminder);

/** Returns the id of the window that the profile suggests, or null. */
export const getSuggestedWindowId = (notice, { profile, ruleSets }, now) =>
  profile && needsWindowChoice(notice) ? suggestWindowId(notice, profile, ruleSets, now) : null;
