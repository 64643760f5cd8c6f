const NO_REMINDERS = [];

export const selectNoticeReminders = (state, noticeId) => state.remindersByNoticeId[noticeId] ?? NO_REMINDERS;

/** Whether a reminder is still to be delivered. The device delivers one that the server refused. */
export const isReminderPending = ({ state }) => state === 'SCHEDULED' || state === 'FAILED';

export const listPendingReminders = (state) =>
  Object.values(state.remindersByNoticeId).flat().filter(isReminderPending);
