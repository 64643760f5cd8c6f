import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

// pg would parse `date` as local midnight, which shifts the day in JSON under Asia/Seoul.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

/**
 * Returns `{ db, pool, close }`. `db` is Kysely with camelCase identifiers over snake_case columns.
 * `poolOptions` are further options of `pg.Pool`.
 */
export function createDatabase({ databaseUrl, poolSize = 10, poolOptions, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...poolOptions,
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
