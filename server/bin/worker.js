import { runCommand } from '../src/operations/runCommand.js';
import { waitForShutdownSignal } from '../src/operations/shutdown.js';
import { createRelayGateway } from '../src/reminders/relayGateway.js';
import { startWorker } from '../src/worker/startWorker.js';

await runCommand(async ({ config, logger, clock, db, pool }) => {
  const shutdownSignal = waitForShutdownSignal(logger);
  const pushGateway = config.pushRelayUrl && createRelayGateway({ relayUrl: config.pushRelayUrl });
  const worker = await startWorker({ db, pool, config, clock, logger, pushGateway });
  logger.info({ isPushAvailable: Boolean(pushGateway) }, 'Worker started');
  await shutdownSignal;
  await worker.stop();
});
