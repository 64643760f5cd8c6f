import { DAY_MS } from '@munpae/domain';
import { sql } from 'kysely';

const RETENTION_MS = 90 * DAY_MS;

/** Records the start of a run and returns its id. A partial run collects only some of the enabled sources. */
export async function startRun(db, now, { isPartial = false } = {}) {
  await db
    .deleteFrom('ingestionRuns')
    .where('startedAt', '<', new Date(now - RETENTION_MS))
    .execute();
  const run = await db
    .insertInto('ingestionRuns')
    .values({ startedAt: new Date(now), isPartial })
    .returning('id')
    .executeTakeFirst();
  return run.id;
}

/** Stores the status of each of `sources`, whose records are published. `last_ingest_at` advances only on a success. */
export async function saveSourceStatuses(db, sources, now) {
  const updatedAt = new Date(now);
  for (const [source, { error }] of Object.entries(sources)) {
    const status = error ? { error } : { error, updatedAt };
    await db
      .insertInto('sourceStatuses')
      .values({ source, ...status })
      .onConflict((conflict) => conflict.column('source').doUpdateSet(status))
      .execute();
  }
  if (Object.values(sources).some(({ error }) => !error)) {
    await db.updateTable('dataset').set({ lastIngestAt: updatedAt }).execute();
  }
}

/** Keeps a status row for `enabledSources` only, so that no other source is reported as stale. */
export async function saveEnabledSources(db, enabledSources) {
  await sql`DELETE FROM source_statuses WHERE source <> ALL (${enabledSources})`.execute(db);
  await sql`
    INSERT INTO source_statuses (source) SELECT unnest(${enabledSources}::text[]) ON CONFLICT DO NOTHING`.execute(db);
}

/** Returns the sources that were on in the latest run, whatever this process's configuration. */
export const loadEnabledSources = async (db) =>
  (await db.selectFrom('sourceStatuses').select('source').execute()).map(({ source }) => source);

/** Records a published run with each source's status. */
export function finishRun(db, runId, { sources, publishedCount }, now) {
  return db.transaction().execute(async (trx) => {
    await saveSourceStatuses(trx, sources, now);
    await trx
      .updateTable('ingestionRuns')
      .set({ finishedAt: new Date(now), sources: JSON.stringify(sources), publishedCount })
      .where('id', '=', runId)
      .execute();
  });
}

export const failRun = (db, runId, error, now) =>
  db
    .updateTable('ingestionRuns')
    .set({ finishedAt: new Date(now), error: error.message })
    .where('id', '=', runId)
    .execute();

/** Returns the latest runs, newest first. */
export const listRuns = (db, runCount) =>
  db.selectFrom('ingestionRuns').selectAll().orderBy('id', 'desc').limit(runCount).execute();

export const findLatestFullRun = (db) =>
  db
    .selectFrom('ingestionRuns')
    .selectAll()
    .where('isPartial', '=', false)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();

export const isRunComplete = ({ finishedAt, error }) => finishedAt !== null && error === null;
