import { Socket } from 'node:net';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

// pg would parse `date` as local midnight, which shifts the day in JSON under Asia/Seoul.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

// pg's own `query_timeout` would return the stalled connection to the pool, possibly inside a transaction.
function createSocket(timeoutMs) {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy(new Error(`The database sent nothing for ${timeoutMs} ms`)));
}

/**
 * Returns `{ db, pool, close }`. `db` is Kysely with camelCase identifiers over snake_case columns.
 * A connection that is silent for `socketTimeoutMs` (0: no limit) is closed, which fails its query.
 */
export function createDatabase({ databaseUrl, poolSize = 10, socketTimeoutMs = 0, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    stream: () => createSocket(socketTimeoutMs),
  });
  // A lost connection emits `error` on its client, and on the pool too while idle. Unhandled, it ends the process.
  pool.on('connect', (client) => client.on('error', (error) => logger?.warn({ code: error.code }, error.message)));
  pool.on('error', () => {});
  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool, close: () => pool.end() };
}
