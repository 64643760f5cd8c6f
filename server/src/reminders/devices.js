import { DEFAULT_REMINDER_TIME } from '@munpae/domain';
import { sql } from 'kysely';
import { claimToken, isTokenRefused } from './pushTokens.js';
import { rescheduleReminders } from './rescheduling.js';
import { lockRows } from './transactions.js';

/** Creates the device if needed, and returns its row, locked so that one install's writes run one at a time. */
export const lockDevice = (trx, installId, now) =>
  trx
    .insertInto('devices')
    .values({ installId, reminderTime: DEFAULT_REMINDER_TIME, lastSeenAt: new Date(now) })
    .onConflict((conflict) => conflict.column('installId').doUpdateSet({ lastSeenAt: new Date(now) }))
    .returningAll()
    .executeTakeFirstOrThrow();

async function lockNotificationRows(trx, installId) {
  await lockRows(trx, 'reminders', sql`install_id = ${installId}`);
  await lockRows(trx, 'change_notifications', sql`install_id = ${installId}`);
}

/** The state of a LOCAL reminder whose time has come, which the device delivers without telling the server. */
export const getLocalOutcome = ({ notificationsEnabled }) => (notificationsEnabled ? 'SENT' : 'CANCELLED');

const settleLocalReminders = (trx, device, now) =>
  trx
    .updateTable('reminders')
    .set({ state: getLocalOutcome(device) })
    .where('installId', '=', device.installId)
    .where('state', '=', 'SCHEDULED')
    .where('fireAt', '<=', new Date(now))
    .execute();

/** Stores the given `settings`, keeps the omitted ones, applies them to the reminders, and returns the device. */
export async function saveDevice(trx, { installId, settings, hasGateway, now }) {
  if (settings.pushToken) await claimToken(trx, { installId, pushToken: settings.pushToken });
  const previous = await lockDevice(trx, installId, now);
  await lockNotificationRows(trx, installId);
  await rescheduleReminders(trx, sql`r.install_id = ${installId} AND r.rollover_at <= ${new Date(now)}`, now);
  const { pushToken: requestedToken, notificationsEnabled } = { ...previous, ...settings };
  const pushToken = isTokenRefused(previous, { pushToken: requestedToken, now }) ? null : requestedToken;
  const channel = hasGateway && pushToken && notificationsEnabled ? 'PUSH' : 'LOCAL';
  const isUnverified = channel === 'PUSH' && pushToken === previous.rejectedPushToken;
  const isRejectionOver = !isUnverified && (pushToken !== null || previous.tokenRejectedAt === null);
  const device = await trx
    .updateTable('devices')
    .set({ ...settings, pushToken, channel, rejectedPushToken: isRejectionOver ? null : previous.rejectedPushToken })
    .where('installId', '=', installId)
    .returningAll()
    .executeTakeFirstOrThrow();

  // A reminder that is due under the old or the new time stays with the channel that owned it.
  if (previous.channel === 'LOCAL') await settleLocalReminders(trx, previous, now);
  if (device.reminderTime !== previous.reminderTime) {
    await rescheduleReminders(trx, sql`r.install_id = ${installId}`, now);
    if (previous.channel === 'LOCAL') await settleLocalReminders(trx, previous, now);
  }
  if (channel === 'LOCAL' || previous.channel === 'LOCAL') {
    await trx
      .updateTable('changeNotifications')
      .set({ nextAttemptAt: null })
      .where('installId', '=', installId)
      .execute();
  }
  return device;
}

export async function deleteDevice(trx, installId) {
  await trx.selectFrom('devices').select('installId').where('installId', '=', installId).forUpdate().execute();
  await lockNotificationRows(trx, installId);
  await trx.deleteFrom('devices').where('installId', '=', installId).execute();
}
