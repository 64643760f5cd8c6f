import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

/** Returns `DATABASE_URL`, or the address that `psql postgres` would use. */
export function getServerUrl(env = process.env) {
  if (env.DATABASE_URL) return env.DATABASE_URL;
  const port = env.PGPORT ?? '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`));
  const query = new URLSearchParams({ host: env.PGHOST ?? socketDirectory ?? 'localhost' });
  return `postgresql://${encodeURIComponent(env.PGUSER ?? userInfo().username)}@localhost:${port}/postgres?${query}`;
}

export const getDatabaseUrl = (serverUrl, databaseName) =>
  Object.assign(new URL(serverUrl), { pathname: databaseName }).href;

export async function executeSql(databaseUrl, sql, values) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}
