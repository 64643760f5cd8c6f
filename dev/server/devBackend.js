import { setTimeout as sleep } from 'node:timers/promises';
import { buildApi } from '../../server/src/api/buildApi.js';
import { createDatabase } from '../../server/src/database/connection.js';
import { runIngestion } from '../../server/src/ingestion/runIngestion.js';
import { startWorker } from '../../server/src/worker/startWorker.js';
import { createAdjustableClock } from './adjustableClock.js';
import { startHttpServer } from './httpServer.js';
import { startSampleSources } from './sampleSources.js';
import { createScenarioRoutes } from './scenarioRoutes.js';

const LOCK_RETRY_DELAY_MS = 200;
// API, worker and ingestion share the pool.
const POOL_SIZE = 20;

/**
 * Ingests once into the migrated database of `config`, then starts the API and the worker in this process.
 * Returns `{ port, ingestionResult, stop }`.
 */
export async function startDevBackend({ config, logger, pushGateway, startTime }) {
  const { db, pool, close } = createDatabase({ databaseUrl: config.databaseUrl, poolSize: POOL_SIZE, logger });
  // The sources have their own clock, so a scenario that moves the server's does not reveal future notices.
  const samples = config.isSampleData
    ? await startSampleSources({ pool, clock: createAdjustableClock(startTime) })
    : null;
  const ingestion = samples?.ingestionConfig ?? config.ingestion;
  const clock = createAdjustableClock(startTime);
  const dependencies = { db, pool, config: { ...config, ingestion }, clock, logger, pushGateway };

  async function ingestSources() {
    const result = await runIngestion(dependencies);
    if (!result.isSkipped) return result;
    // The worker holds the ingestion lock, and may have read the source before the latest edit.
    await sleep(LOCK_RETRY_DELAY_MS);
    return ingestSources();
  }

  const ingestionResult = await ingestSources();
  const server = await startHttpServer({
    api: buildApi({ db, clock, logger, pushGateway }),
    devRoutes: [createScenarioRoutes({ db, clock, samples, ingestSources }), pushGateway?.routes].filter(Boolean),
    host: config.host,
    port: config.port,
  });
  const worker = await startWorker(dependencies);

  async function stop() {
    await Promise.all([worker.stop(), server.close()]);
    await Promise.all([samples?.close(), close()]);
  }
  return { port: server.port, ingestionResult, stop };
}
