import * as v from 'valibot';

export const deadlineSnapshotSchema = v.object({
  windowId: v.string(),
  date: v.string(),
  time: v.nullable(v.string()),
  isWithdrawn: v.boolean(),
  noticeUpdatedAt: v.string(),
});

/** The fields of the server's Reminder that the app uses. */
export const serverReminderSchema = v.object({
  noticeId: v.string(),
  offsetDays: v.number(),
  windowId: v.nullable(v.string()),
  deadlineDate: v.string(),
  state: v.string(),
  channel: v.string(),
  isSelected: v.boolean(),
  pushedDeadlines: v.array(v.string()),
  noticeUpdatedAt: v.nullable(v.string()),
  notifiedSnapshot: v.nullable(deadlineSnapshotSchema),
  isChangePending: v.boolean(),
});

export const createRemindersApi = (httpClient) => ({
  async listReminders() {
    const { data } = await httpClient.get('/reminders');
    return v.parse(v.array(serverReminderSchema), data.reminders);
  },

  async putReminder({ noticeId, offsetDays, windowId }) {
    const { data } = await httpClient.put('/reminders', { noticeId, offsetDays, windowId: windowId ?? undefined });
    return v.parse(serverReminderSchema, data);
  },

  deleteReminder: (reminderId) => deleteResource(httpClient, `/reminders/${encodeURIComponent(reminderId)}`),
});

/** Accepts only the API's own status, because a captive portal answers every request with 200. */
export async function deleteResource(httpClient, path) {
  await httpClient.delete(path, { validateStatus: (status) => status === 204 });
}
