import { DEFAULT_REMINDER_TIME, getFireTimestamp } from '@munpae/domain';

/**
 * Inserts `count` push installs with tokens `token-1` and up. Each has a D-1 reminder on one of the published
 * `notices`, which share a deadline. Resolves to the instant at which all are due.
 */
export async function insertPushReminders(pool, notices, count) {
  const deadlineDate = notices[0].applyEnd;
  const fireAt = getFireTimestamp({ date: deadlineDate }, 1, DEFAULT_REMINDER_TIME);
  await pool.query(
    `WITH installs AS (
       INSERT INTO devices (install_id, push_token, channel, reminder_time, last_seen_at)
       SELECT md5(number::text)::uuid, 'token-' || number, 'PUSH', $1, $2 FROM generate_series(1, $3) number
       RETURNING install_id
     )
     INSERT INTO reminders (install_id, notice_id, offset_days, deadline_date, fire_at, state, next_attempt_at)
     SELECT install_id, ($4::text[])[1 + row_number() OVER () % cardinality($4::text[])], 1, $5, $2, 'SCHEDULED', $2
     FROM installs`,
    [DEFAULT_REMINDER_TIME, new Date(fireAt), count, notices.map(({ id }) => id), deadlineDate],
  );
  return fireAt;
}
