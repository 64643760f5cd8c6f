import { DAY_MS } from '@munpae/domain';
import { sql } from 'kysely';

// A smaller step is absorbed by the increasing `updatedAt`, without the cost of a full sync on every device.
const MAX_CLOCK_STEP_MS = DAY_MS;

/**
 * Undoes publications under a clock that was ahead: their timestamps become `now`, and a new dataset id makes every
 * device discard its sync cursor. Returns the dataset's `syncedAt`, in epoch milliseconds, after that.
 */
export async function resetFutureTimestamps(trx, syncedAt, { now, logger }) {
  if (syncedAt <= now + MAX_CLOCK_STEP_MS) return syncedAt;
  const timestamp = new Date(now).toISOString();
  await sql`
    UPDATE notices
    SET updated_at = ${timestamp}::timestamptz,
      content = content || jsonb_build_object('publishedAt', least(content ->> 'publishedAt', ${timestamp}::text))
    WHERE updated_at > ${timestamp}::timestamptz`.execute(trx);
  await sql`UPDATE dataset SET id = gen_random_uuid(), synced_at = ${timestamp}`.execute(trx);
  logger?.warn(
    { syncedAt: new Date(syncedAt) },
    'syncedAt was ahead of the clock; timestamps and datasetId were reset',
  );
  return now;
}
