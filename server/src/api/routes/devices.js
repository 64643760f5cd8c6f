import { deleteDevice, saveDevice } from '../../reminders/devices.js';
import { listReminders } from '../../reminders/reminders.js';
import { runReminderTransaction } from '../../reminders/transactions.js';
import { ApiError } from '../errors.js';
import { deleteDeviceSchema, putDeviceSchema } from '../schemas/reminders.js';

export async function requireOwnDevice({ installId, params }) {
  if (params.installId !== installId) {
    throw new ApiError(403, 'INSTALL_ID_MISMATCH', 'installId: must equal the X-Install-Id header');
  }
}

export async function deviceRoutes(api, { db, clock, pushGateway }) {
  const hasGateway = Boolean(pushGateway);
  const preHandler = requireOwnDevice;

  // The response lists the reminders, so that one acknowledgement hands all of them to the other channel.
  api.put('/devices/:installId', { schema: putDeviceSchema, preHandler }, ({ installId, body: settings }) =>
    runReminderTransaction(db, async (trx) => ({
      ...(await saveDevice(trx, { installId, settings, hasGateway, now: clock.now() })),
      reminders: await listReminders(trx, { installId, hasGateway }),
    })),
  );

  api.delete('/devices/:installId', { schema: deleteDeviceSchema, preHandler }, async ({ installId }, reply) => {
    await runReminderTransaction(db, (trx) => deleteDevice(trx, installId));
    return reply.code(204).send();
  });
}
