import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE_MS } from '@munpae/domain';
import { collectSource } from './collectSource.js';
import { runWithIngestionLock } from './ingestionLock.js';
import { publishStoredRecords } from './publishStoredRecords.js';
import { failRun, finishRun, saveEnabledSources, saveSourceStatuses, startRun } from './runHistory.js';
import { listEnabledSources } from './sources/definitions.js';
import { createSourceAdapters } from './sources/index.js';

const DEFAULT_RUN_LIMITS = {
  // The 23:00 run must end before the nightly reload of the sources.
  runTimeoutMs: 30 * MINUTE_MS,
  // A publication parses every stored record, so sources that finish within this time share one.
  publicationDelayMs: 5_000,
};

const countStoredRecords = (results) =>
  Object.values(results).reduce((total, { counts }) => total + (counts.newRecords + counts.changedRecords || 0), 0);

/** Publishes whenever a source has finished with changes and the others are slow, and once all have finished. */
async function publishCollections(dependencies, collectionsBySource, publicationDelayMs) {
  const { db, clock, signal } = dependencies;
  const results = {};
  const pendingBySource = new Map();
  for (const [source, collection] of collectionsBySource) {
    const recordResult = (result) => {
      results[source] = result;
      pendingBySource.delete(source);
    };
    pendingBySource.set(source, collection.then(recordResult));
  }

  let publishedCount = 0;
  let publishedResults = {};
  for (;;) {
    await Promise.race([Promise.all(pendingBySource.values()), delay(publicationDelayMs, null, { ref: false })]);
    signal.throwIfAborted();
    if (pendingBySource.size === 0) break;
    const finishedResults = { ...results };
    const nextCollection = Promise.race(pendingBySource.values());
    if (countStoredRecords(finishedResults) > countStoredRecords(publishedResults)) {
      const publication = await publishStoredRecords(dependencies, { pendingSources: [...pendingBySource.keys()] });
      await saveSourceStatuses(db, finishedResults, clock.now());
      publishedCount += publication.publishedCount;
      publishedResults = finishedResults;
    }
    await nextCollection;
  }

  const publication = await publishStoredRecords(dependencies);
  const createEntry = (source) => [source, { ...results[source], skipCounts: publication.skipCounts[source] ?? {} }];
  return {
    sources: Object.fromEntries([...collectionsBySource.keys()].map(createEntry)),
    publishedCount: publishedCount + publication.publishedCount,
  };
}

async function collectAndPublish({ config, limits, selectedSources, ...dependencies }) {
  const { clock, logger, signal } = dependencies;
  const { runTimeoutMs, publicationDelayMs, ...adapterLimits } = { ...DEFAULT_RUN_LIMITS, ...limits };
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), runTimeoutMs);
  const adapterSignal = AbortSignal.any([signal, deadline.signal]);
  const collectionsBySource = new Map(
    createSourceAdapters({ config: config.ingestion, clock, logger, signal: adapterSignal, limits: adapterLimits })
      .filter(({ source }) => selectedSources?.includes(source) ?? true)
      .map((adapter) => [adapter.source, collectSource({ ...dependencies, deadlineSignal: deadline.signal }, adapter)]),
  );
  try {
    return await publishCollections(dependencies, collectionsBySource, publicationDelayMs);
  } finally {
    // After a failed publication, no adapter may outlive the ingestion lock.
    clearTimeout(timer);
    deadline.abort();
    await Promise.all(collectionsBySource.values());
  }
}

/**
 * Collects the enabled sources concurrently, and publishes what changed without waiting for a slow one.
 * Rejects if `signal` aborts or the database fails; records that were already saved stay.
 *
 * @param options.config the result of `loadConfig`
 * @param options.limits overrides of DEFAULT_RUN_LIMITS and of the adapters' timeouts and caps
 * @param options.selectedSources restricts the run to these sources
 * @returns `{ isSkipped, sources: { [source]: { error, warnings, counts, skipCounts } }, publishedCount }`, skipped
 *   while another run is in progress
 */
export async function runIngestion({ db, pool, config, clock, logger, signal, limits, selectedSources }) {
  const result = await runWithIngestionLock({ pool, logger }, async (lockSignal) => {
    const runId = await startRun(db, clock.now(), { isPartial: Boolean(selectedSources) });
    try {
      await saveEnabledSources(db, listEnabledSources(config.ingestion));
      const runSignal = signal ? AbortSignal.any([signal, lockSignal]) : lockSignal;
      const summary = await collectAndPublish({
        db,
        config,
        clock,
        logger,
        limits,
        selectedSources,
        signal: runSignal,
      });
      await finishRun(db, runId, summary, clock.now());
      logger.info({ runId, ...summary }, 'Ingestion finished');
      return { isSkipped: false, ...summary };
    } catch (error) {
      await failRun(db, runId, error, clock.now()).catch((err) => logger.warn({ runId, err }, 'Failure not recorded'));
      throw error;
    }
  });
  return result ?? { isSkipped: true, sources: {}, publishedCount: 0 };
}
