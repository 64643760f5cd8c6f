// One advisory lock orders publication against every other writer of reminders. A reminder is therefore planned
// either before a publication, which then recomputes it, or after it, from the new notice.
import { sql } from 'kysely';

const LOCK_KEY = sql`hashtext('munpae.reminders')`;

export const lockAllReminders = (trx) => sql`SELECT pg_advisory_xact_lock(${LOCK_KEY})`.execute(trx);

/** Runs `callback(trx)` in a transaction that does not overlap a publication's reminder updates. */
export const runReminderTransaction = (db, callback) =>
  db.transaction().execute(async (trx) => {
    await sql`SELECT pg_advisory_xact_lock_shared(${LOCK_KEY})`.execute(trx);
    return callback(trx);
  });

/** Locks the rows of `table` that match `condition` in id order, so that multi-row writers cannot deadlock. */
export const lockRows = (trx, table, condition) =>
  sql`SELECT count(*) FROM (SELECT FROM ${sql.table(table)} WHERE ${condition} ORDER BY id FOR UPDATE) locked`.execute(
    trx,
  );
