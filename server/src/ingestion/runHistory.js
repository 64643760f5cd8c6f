import { DAY_MS } from '@munpae/domain';

const RETENTION_MS = 90 * DAY_MS;

/** Records the start of a run and returns its id. */
export async function startRun(db, now) {
  await db
    .deleteFrom('ingestionRuns')
    .where('startedAt', '<', new Date(now - RETENTION_MS))
    .execute();
  const run = await db
    .insertInto('ingestionRuns')
    .values({ startedAt: new Date(now) })
    .returning('id')
    .executeTakeFirst();
  return run.id;
}

/** Records a published run with each source's status. `last_ingest_at` advances only if a source succeeded. */
export function finishRun(db, runId, { sources, publishedCount }, now) {
  const finishedAt = new Date(now);
  return db.transaction().execute(async (trx) => {
    for (const [source, { error }] of Object.entries(sources)) {
      const status = error ? { error } : { error, updatedAt: finishedAt };
      await trx
        .insertInto('sourceStatuses')
        .values({ source, ...status })
        .onConflict((conflict) => conflict.column('source').doUpdateSet(status))
        .execute();
    }
    if (Object.values(sources).some(({ error }) => !error)) {
      await trx.updateTable('dataset').set({ lastIngestAt: finishedAt }).execute();
    }
    await trx
      .updateTable('ingestionRuns')
      .set({ finishedAt, sources: JSON.stringify(sources), publishedCount })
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

export const isRunComplete = ({ finishedAt, error }) => finishedAt !== null && error === null;
