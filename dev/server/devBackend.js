import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@munpae/domain';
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
// Every caller waits for the whole run, so an intermediate publication would only delay it.
const INGESTION_LIMITS = { publicationDelayMs: HOUR_MS };

/**
 * Ingests once into the migrated database of `config`, then starts the API and the worker in this process.
 * Returns `{ port, ingestionResult, stop }`. `hasDocuments` is passed to the mock sources.
 */
export async function startDevBackend({ config, logger, pushGateway, startTime, hasDocuments }) {
  const { db, pool, close } = createDatabase({ databaseUrl: config.databaseUrl, poolSize: POOL_SIZE, logger });
  // The sources have their own clock, so a scenario that moves the server's does not reveal future notices.
  const samples = config.isSampleData
    ? await startSampleSources({ pool, clock: createAdjustableClock(startTime), hasDocuments })
    : null;
  const ingestion = samples?.ingestionConfig ?? config.ingestion;
  const clock = createAdjustableClock(startTime);
  const dependencies = { db, pool, config: { ...config, ingestion }, clock, logger, pushGateway };

  async function ingestSources(selectedSources) {
    const result = await runIngestion({ ...dependencies, selectedSources, limits: INGESTION_LIMITS });
    if (!result.isSkipped) return result;
    // The worker holds the ingestion lock, and may have read the source before the latest edit.
    await sleep(LOCK_RETRY_DELAY_MS);
    return ingestSources(selectedSources);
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
