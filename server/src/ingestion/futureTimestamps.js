import { DAY_MS } from '@munpae/domain';
import { sql } from 'kysely';
import { rescheduleReminders } from '../reminders/rescheduling.js';
import { lockAllReminders } from '../reminders/transactions.js';

// A smaller step is absorbed by the increasing `updatedAt`, without the cost of a full sync on every device.
const MAX_CLOCK_STEP_MS = DAY_MS;

/**
 * Undoes runs under a clock that was ahead: their timestamps become `now`, the reminders that seemed expired are
 * scheduled again, and a new dataset id makes every device discard its sync cursor. `dataset` is the locked row.
 * Returns its `syncedAt` after that, in epoch milliseconds.
 */
export async function resetFutureTimestamps(trx, dataset, { now, logger }) {
  const syncedAt = Number(dataset.syncedAt);
  if (Math.max(syncedAt, dataset.lastIngestAt) <= now + MAX_CLOCK_STEP_MS) return syncedAt;
  const timestamp = new Date(now);
  await sql`
    UPDATE notices
    SET updated_at = ${timestamp},
      content = content || jsonb_build_object('publishedAt', least(content ->> 'publishedAt', ${timestamp.toISOString()}))
    WHERE updated_at > ${timestamp}`.execute(trx);
  await sql`
    UPDATE dataset
    SET id = gen_random_uuid(), synced_at = least(synced_at, ${timestamp}),
      last_ingest_at = CASE WHEN last_ingest_at > ${timestamp} THEN ${timestamp} ELSE last_ingest_at END`.execute(trx);
  await sql`UPDATE source_statuses SET updated_at = ${timestamp} WHERE updated_at > ${timestamp}`.execute(trx);
  await lockAllReminders(trx);
  await rescheduleReminders(trx, sql`true`, now);
  logger?.warn(dataset, 'Stored timestamps were ahead of the clock, so they and datasetId were reset');
  return Math.min(syncedAt || now, now);
}
