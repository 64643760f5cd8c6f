import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { findLatestFullRun } from '../../../server/src/ingestion/runHistory.js';
import { createScratchDatabase } from '../../support/scratchDatabase.js';

const readMigration = (name) => readFile(new URL(`../../../server/migrations/${name}.sql`, import.meta.url), 'utf8');

test('the corrections migration keeps the run history, and drops only the status of a source without its key', async (context) => {
  const { db, drop } = await createScratchDatabase();
  context.after(drop);
  await db.transaction().execute(async (trx) => {
    for (const statements of [
      'CREATE SCHEMA previous_release; SET LOCAL search_path = previous_release',
      await readMigration('1799300000001_notices'),
      await readMigration('1799300000002_ingestion'),
      `INSERT INTO source_statuses (source, error) VALUES ('HUG', 'CONFIG: HUG_API_KEY is not set'), ('LH', 'AUTH: 30');
       INSERT INTO ingestion_runs (started_at, finished_at, published_count) VALUES (now(), now(), 7)`,
      await readMigration('1799300000005_corrections'),
    ]) {
      await sql.raw(statements).execute(trx);
    }
    assert.deepEqual(await trx.selectFrom('sourceStatuses').select('source').execute(), [{ source: 'LH' }]);
    assert.equal((await findLatestFullRun(trx)).publishedCount, 7);
  });
});
