import { getRetentionStartDate, toKoreaDate, toTimestamp } from '@munpae/domain';
import { sql } from 'kysely';
import { runReminderTransaction } from './transactions.js';

const BATCH_SIZE = 5000;

async function deleteInBatches(db, statement) {
  let totalCount = 0;
  let batchCount;
  do {
    batchCount = Number((await runReminderTransaction(db, (trx) => statement.execute(trx))).numAffectedRows);
    totalCount += batchCount;
  } while (batchCount === BATCH_SIZE);
  return totalCount;
}

/** Deletes installs that have been idle for a year with nothing scheduled, and reminders that closed a year ago. */
export async function purgeExpiredData(db, now) {
  const startDate = getRetentionStartDate(toKoreaDate(now));
  const deviceCount = await deleteInBatches(
    db,
    sql`
      DELETE FROM devices WHERE install_id IN (
        SELECT install_id FROM devices d
        WHERE last_seen_at < ${new Date(toTimestamp(startDate))}
          AND NOT EXISTS (SELECT FROM reminders WHERE install_id = d.install_id AND state = 'SCHEDULED')
        LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED)`,
  );
  const reminderCount = await deleteInBatches(
    db,
    sql`
      WITH expired AS (
        SELECT id, install_id, notice_id FROM reminders
        WHERE coalesce(deadline_date, (SELECT apply_end FROM notices WHERE id = notice_id)) < ${startDate}
        LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
      ), changes AS (
        DELETE FROM change_notifications WHERE (install_id, notice_id) IN (SELECT install_id, notice_id FROM expired)
      )
      DELETE FROM reminders WHERE id IN (SELECT id FROM expired)`,
  );
  return { deviceCount, reminderCount };
}
