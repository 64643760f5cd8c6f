import { toKoreaDate } from '@munpae/domain';
import { runWithIngestionLock } from './ingestionLock.js';
import { publishStoredRecords } from './publishStoredRecords.js';
import { reserveRequest } from './requestQuota.js';
import { failRun, finishRun, startRun } from './runHistory.js';
import { openRecordStore } from './sourceRecords.js';
import { createSourceAdapters } from './sources/index.js';

// Every client can read a source's error, so an exception's own text goes to the log only.
const INTERNAL_ERROR = 'INTERNAL: Collection stopped on an unexpected error; see the server log.';

async function collectSource({ db, clock, logger }, { source, collect }, signal) {
  try {
    const { getStoredPayload, saveRecord, counts: recordCounts } = await openRecordStore({ db, clock }, source);
    const { error, counts } = await collect({
      getStoredPayload,
      saveRecord,
      reserveRequest: (dataset, dailyQuota) => reserveRequest({ db, clock }, dataset, dailyQuota),
      today: toKoreaDate(clock.now()),
    });
    if (error) logger.warn({ source, error }, 'Source failed');
    return { error, counts: { ...counts, ...recordCounts }, skipCounts: {} };
  } catch (error) {
    if (!signal.aborted) logger.error({ source, err: error }, 'Source collection threw');
    return { error: INTERNAL_ERROR, counts: {}, skipCounts: {} };
  }
}

async function collectAndPublish({ db, config, clock, logger, limits }, signal) {
  const adapters = createSourceAdapters({ config: config.ingestion, clock, logger, signal, limits });
  const collectEntry = async (adapter) => [adapter.source, await collectSource({ db, clock, logger }, adapter, signal)];
  const sources = Object.fromEntries(await Promise.all(adapters.map(collectEntry)));

  const { publishedCount, skipCounts } = await publishStoredRecords({ db, clock, logger, signal });
  for (const [source, result] of Object.entries(sources)) result.skipCounts = skipCounts[source] ?? {};
  return { sources, publishedCount };
}

/**
 * Collects all sources concurrently, then merges every stored record and publishes what changed. `config` is the result
 * of `loadConfig`; `limits` overrides the adapters' timeouts and caps. Returns
 * `{ isSkipped, sources: { [source]: { error, counts, skipCounts } }, publishedCount }`, skipped while another run is
 * in progress. Rejects if `signal` aborts or the database fails; records that were already saved stay.
 */
export async function runIngestion({ db, pool, config, clock, logger, signal, limits }) {
  const result = await runWithIngestionLock(pool, async (lockSignal) => {
    const runId = await startRun(db, clock.now());
    try {
      const runSignal = signal ? AbortSignal.any([signal, lockSignal]) : lockSignal;
      const summary = await collectAndPublish({ db, config, clock, logger, limits }, runSignal);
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
