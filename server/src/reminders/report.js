import { DAY_MS } from '@munpae/domain';
import { sql } from 'kysely';
import { MAX_ATTEMPT_COUNT } from './attempts.js';

/**
 * Returns `{ scheduledCount, overdueCount, failedCount, delayMs }`. `delayMs` is the age of the oldest overdue
 * reminder. `failedCount` counts the pushes that exhausted their attempts in the last day; invalid tokens are routine.
 */
export async function getReminderReport(db, now) {
  const isOverdue = sql`state = 'SCHEDULED' AND fire_at <= ${new Date(now)}`;
  const { rows } = await sql`
    SELECT count(*) FILTER (WHERE state = 'SCHEDULED')::integer AS scheduled_count,
      count(*) FILTER (WHERE ${isOverdue})::integer AS overdue_count,
      count(*) FILTER (
        WHERE state = 'FAILED' AND attempt_count >= ${MAX_ATTEMPT_COUNT} AND next_attempt_at > ${new Date(now - DAY_MS)}
      )::integer AS failed_count,
      min(fire_at) FILTER (WHERE ${isOverdue}) AS oldest_fire_at
    FROM reminders WHERE state IN ('SCHEDULED', 'FAILED')`.execute(db);
  const { oldestFireAt, ...counts } = rows[0];
  return { ...counts, delayMs: oldestFireAt ? now - oldestFireAt.getTime() : 0 };
}
