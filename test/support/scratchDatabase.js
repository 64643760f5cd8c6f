import { randomBytes } from 'node:crypto';
import { dropDatabase, executeSql, getDatabaseUrl, getServerUrl } from '../../dev/server/databaseServer.js';
import { createDatabase } from '../../server/src/database/connection.js';
import { migrateDatabase } from '../../server/src/database/migrations.js';

/** Creates a migrated database. Returns `{ db, pool, databaseName, databaseUrl, drop }`. */
export async function createScratchDatabase() {
  const serverUrl = getServerUrl();
  const databaseName = `munpae_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(serverUrl, databaseName);
  await executeSql(serverUrl, `CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`);
  await migrateDatabase(databaseUrl);
  const { db, pool, close } = createDatabase({ databaseUrl });
  async function drop() {
    await close();
    await dropDatabase(serverUrl, databaseName);
  }
  return { db, pool, databaseName, databaseUrl, drop };
}
