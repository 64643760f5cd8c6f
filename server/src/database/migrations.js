import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { fileURLToPath } from 'node:url';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'schema_migrations';

/** Applies pending migrations, including those of the job queue, and returns the names of the project's own. */
export async function migrateDatabase(databaseUrl) {
  // Imported on demand, because API processes load this module only for `listPendingMigrations`.
  const { runner } = await import('node-pg-migrate');
  const { Logger, runMigrations } = await import('graphile-worker');
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: MIGRATIONS_TABLE,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
  return migrations.map(({ name }) => name);
}

/** Returns the names of the migrations that the database lacks. */
export async function listPendingMigrations(pool) {
  const names = (await readdir(MIGRATIONS_DIRECTORY))
    .filter((file) => file.endsWith('.sql'))
    .map((file) => parse(file).name);
  const table = await pool.query('SELECT to_regclass($1) AS name', [MIGRATIONS_TABLE]);
  if (!table.rows[0].name) return names;
  const { rows } = await pool.query(`SELECT name FROM ${MIGRATIONS_TABLE}`);
  return names.filter((name) => !rows.some((row) => row.name === name));
}
