import { toKoreaDate } from '@munpae/domain';
import { sql } from 'kysely';

/** Counts one request to `dataset` for today in Korea. Returns false, counting nothing, once `dailyQuota` is spent. */
export async function reserveRequest({ db, clock }, dataset, dailyQuota) {
  const { rows } = await sql`
    INSERT INTO source_request_counts AS counts VALUES (${dataset}, ${toKoreaDate(clock.now())}, 1)
    ON CONFLICT (dataset) DO UPDATE
    SET request_date = excluded.request_date,
      request_count = CASE WHEN counts.request_date = excluded.request_date THEN counts.request_count + 1 ELSE 1 END
    WHERE counts.request_date <> excluded.request_date OR counts.request_count < ${dailyQuota}
    RETURNING dataset`.execute(db);
  return rows.length > 0;
}
