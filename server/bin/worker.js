import { createDatabase } from '../src/database/connection.js';
import { runCommand } from '../src/operations/runCommand.js';
import { waitForShutdownSignal } from '../src/operations/shutdown.js';
import { createRelayGateway } from '../src/reminders/relayGateway.js';
import { startWorker } from '../src/worker/startWorker.js';

// Shorter than the lease of a claimed reminder.
const SOCKET_TIMEOUT_MS = 45_000;
const SESSION_POOL_SIZE = 7;

async function runWorker({ config, logger, clock, db }) {
  // LISTEN and session locks keep a connection silent, so they have a pool without the socket timeout.
  const { pool, close } = createDatabase({ databaseUrl: config.databaseUrl, poolSize: SESSION_POOL_SIZE, logger });
  const shutdownSignal = waitForShutdownSignal(logger);
  const pushGateway = config.pushRelayUrl && createRelayGateway({ relayUrl: config.pushRelayUrl });
  const worker = await startWorker({ db, pool, config, clock, logger, pushGateway });
  logger.info({ isPushAvailable: Boolean(pushGateway) }, 'Worker started');
  await shutdownSignal;
  await worker.stop();
  await close();
}

await runCommand(runWorker, { socketTimeoutMs: SOCKET_TIMEOUT_MS });
