import { parseReminderId } from '@munpae/domain';
import { cancelReminder, listReminders, saveReminder } from '../../reminders/reminders.js';
import { runReminderTransaction } from '../../reminders/transactions.js';
import { deleteReminderSchema, listRemindersSchema, putReminderSchema } from '../schemas/reminders.js';

export async function reminderRoutes(api, { db, clock, pushGateway }) {
  const hasGateway = Boolean(pushGateway);

  api.get('/reminders', { schema: listRemindersSchema }, async ({ installId }) => ({
    reminders: await listReminders(db, { installId, hasGateway }),
  }));

  api.put('/reminders', { schema: putReminderSchema }, ({ installId, body: request }) =>
    runReminderTransaction(db, (trx) => saveReminder(trx, { installId, request, hasGateway, now: clock.now() })),
  );

  // Another install's id gets the same answer as an unknown one, so the response reveals nothing.
  api.delete('/reminders/:id', { schema: deleteReminderSchema }, async ({ installId, params }, reply) => {
    const target = parseReminderId(params.id, installId);
    if (target) await runReminderTransaction(db, (trx) => cancelReminder(trx, { installId, ...target }));
    return reply.code(204).send();
  });
}
