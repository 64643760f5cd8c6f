import { createTolerantSchema, reminderSchema } from '@munpae/domain';
import * as v from 'valibot';

/** The server's Reminder without the fields that the app derives. */
export const serverReminderSchema = v.omit(v.object(createTolerantSchema(reminderSchema).entries), [
  'id',
  'installId',
  'fireAt',
  'notifiedDeadline',
]);

export const createRemindersApi = (httpClient) => ({
  async listReminders() {
    const { data } = await httpClient.get('/reminders');
    return v.parse(v.array(serverReminderSchema), data.reminders);
  },

  async putReminder(request) {
    const { data } = await httpClient.put('/reminders', request);
    return v.parse(serverReminderSchema, data);
  },

  deleteReminder: (reminderId) => deleteResource(httpClient, `/reminders/${encodeURIComponent(reminderId)}`),
});

/** Accepts only the API's own status, because a captive portal answers every request with 200. */
export async function deleteResource(httpClient, path) {
  await httpClient.delete(path, { validateStatus: (status) => status === 204 });
}
