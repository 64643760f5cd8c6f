import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { readEnvironment } from './environment.js';
import { SetupError } from './setupError.js';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const CONNECTION_TIMEOUT_MS = 10_000;
const EXAMPLE_URL = 'postgresql://USER:PASSWORD@localhost:5432/postgres';

/** Returns `DATABASE_URL`, or the address that `psql postgres` would use. */
export function getServerUrl(env = readEnvironment()) {
  // pg accepts a user without a host, as in postgresql://user@/postgres?host=/tmp; the URL class does not.
  if (env.DATABASE_URL) return env.DATABASE_URL.replace('@/', '@localhost/');
  const port = env.PGPORT ?? '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`));
  const query = new URLSearchParams({ host: env.PGHOST ?? socketDirectory ?? 'localhost' });
  return `postgresql://${encodeURIComponent(env.PGUSER ?? userInfo().username)}@localhost:${port}/postgres?${query}`;
}

export const getDatabaseUrl = (serverUrl, databaseName) =>
  Object.assign(new URL(serverUrl), { pathname: databaseName }).href;

export async function executeSql(databaseUrl, sql, values) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Throws a SetupError unless the server is reachable and its role may create databases. */
export async function checkDatabaseServer(serverUrl) {
  if (!/^postgres(ql)?:$/.test(URL.parse(serverUrl)?.protocol)) {
    throw new SetupError(`DATABASE_URL is not a PostgreSQL address. Write it as ${EXAMPLE_URL}.`);
  }
  const sql = 'SELECT rolname, rolcreatedb OR rolsuper AS can_create FROM pg_roles WHERE rolname = current_user';
  const { rows } = await executeSql(serverUrl, sql).catch((error) => {
    const advice = error instanceof pg.DatabaseError ? 'Set' : 'Start the server, or set';
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). ${advice} DATABASE_URL to ${EXAMPLE_URL}.`,
    );
  });
  if (!rows[0].can_create) {
    const role = pg.escapeIdentifier(rows[0].rolname);
    throw new SetupError(`Role ${role} may not create databases. As a superuser, run: ALTER ROLE ${role} CREATEDB;`);
  }
}

/** Creates a database unless it exists. `shouldReset` drops it first. */
export async function ensureDatabase(serverUrl, databaseName, { shouldReset }) {
  const identifier = pg.escapeIdentifier(databaseName);
  if (shouldReset) await executeSql(serverUrl, `DROP DATABASE IF EXISTS ${identifier}`);
  const { rowCount } = await executeSql(serverUrl, 'SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) await executeSql(serverUrl, `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`);
}

/** `WITH (FORCE)` would fail for a role without superuser rights whenever autovacuum is working in the database. */
export async function dropDatabase(serverUrl, databaseName) {
  const ownSessions = 'pg_stat_activity WHERE datname = $1 AND usename = current_user';
  await executeSql(serverUrl, `SELECT pg_terminate_backend(pid) FROM ${ownSessions}`, [databaseName]);
  await executeSql(serverUrl, `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}
