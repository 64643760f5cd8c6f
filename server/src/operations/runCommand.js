import { ConfigError, loadConfig } from '../config.js';
import { createDatabase } from '../database/connection.js';
import { listPendingMigrations } from '../database/migrations.js';
import { createLogger } from '../logger.js';

/** An error in the operator's input, which `runCommand` prints without a stack. */
export class CommandError extends Error {
  name = 'CommandError';
}

async function checkDatabase(pool, requiresSchema) {
  const pendingMigrations = await listPendingMigrations(pool).catch((error) => {
    throw new ConfigError(`Cannot query the database at DATABASE_URL: ${error.message || error.code}`);
  });
  if (requiresSchema && pendingMigrations.length > 0) {
    throw new ConfigError('The database at DATABASE_URL has pending migrations. Run `npm run migrate` first.');
  }
}

/**
 * Runs a production entry point: awaits `main({ config, logger, clock, db, pool })`, then closes the pool.
 * A ConfigError or CommandError is printed as a plain message and any other error is logged; both set exit code 1.
 */
export async function runCommand(main, { requiresDatabase = true, requiresSchema = true, ...databaseOptions } = {}) {
  const logger = createLogger();
  let database;
  try {
    const config = loadConfig(process.env, { requiresDatabase });
    logger.level = config.logLevel;
    if (requiresDatabase) {
      database = createDatabase({ databaseUrl: config.databaseUrl, logger, ...databaseOptions });
      await checkDatabase(database.pool, requiresSchema);
    }
    await main({ config, logger, clock: { now: () => Date.now() }, db: database?.db, pool: database?.pool });
  } catch (error) {
    if (error instanceof ConfigError || error instanceof CommandError) console.error(error.message);
    else logger.fatal({ err: error }, 'Command failed');
    process.exitCode = 1;
  } finally {
    await database?.close();
  }
}
