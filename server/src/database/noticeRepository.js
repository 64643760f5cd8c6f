import { sql } from 'kysely';

const BATCH_SIZE = 100;

// A dump restores `id` unchanged, but into a table with a new OID or into another cluster.
const DATASET_QUERY = sql`
  SELECT
    md5(concat_ws(':', id, tableoid, (pg_control_system()).system_identifier)) AS dataset_id,
    synced_at,
    last_ingest_at,
    (SELECT json_agg(source_statuses ORDER BY source) FROM source_statuses) AS sources
  FROM dataset`;

/** Returns the API's read access to published notices. Instants are epoch milliseconds. */
export function createNoticeRepository(db) {
  return {
    /** `syncedAt` is 0 before the first publication. */
    async readDataset() {
      const { rows } = await DATASET_QUERY.execute(db);
      const [{ datasetId, syncedAt, lastIngestAt, sources }] = rows;
      return {
        datasetId,
        syncedAt: syncedAt?.getTime() ?? 0,
        lastIngestAt: lastIngestAt?.getTime() ?? null,
        sources: (sources ?? []).map(({ source, error, updated_at: updatedAt }) => ({
          source,
          error,
          updatedAt: updatedAt && Date.parse(updatedAt),
        })),
      };
    },

    /** Yields `{ sequenceNumber, notice }` for each notice changed after `updatedAfter`, in sequence order. */
    async *iterateChanges(updatedAfter) {
      let rows = [];
      do {
        rows = await db
          .selectFrom('notices')
          .select(['sequenceNumber', 'content', 'updatedAt'])
          .where('updatedAt', '>', new Date(updatedAfter))
          .where('sequenceNumber', '>', rows.at(-1)?.sequenceNumber ?? 0)
          .orderBy('sequenceNumber')
          .limit(BATCH_SIZE)
          .execute();
        for (const { sequenceNumber, content, updatedAt } of rows) {
          yield { sequenceNumber, notice: { ...content, updatedAt: updatedAt.toISOString() } };
        }
      } while (rows.length === BATCH_SIZE);
    },

    async findNoticeId(alias) {
      const row = await db.selectFrom('noticeAliases').select('noticeId').where('alias', '=', alias).executeTakeFirst();
      return row?.noticeId;
    },
  };
}
