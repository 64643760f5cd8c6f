import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createScratchDatabase } from '../../../test/support/scratchDatabase.js';
import { createDatabase } from './connection.js';

test('fails a query on a silent connection, and replaces the connection', async (context) => {
  const { databaseUrl, drop } = await createScratchDatabase();
  const { db, close } = createDatabase({ databaseUrl, poolSize: 1, socketTimeoutMs: 1500 });
  context.after(() => close().then(drop));

  await assert.rejects(sql`SELECT pg_sleep(60)`.execute(db), /sent nothing for 1500 ms/);
  const { rows } = await sql`SELECT '2027-01-07'::date AS apply_end`.execute(db);
  assert.deepEqual(rows, [{ applyEnd: '2027-01-07' }]);
});
