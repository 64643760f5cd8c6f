import { toKoreaDate } from '@munpae/domain';
import { getIngestionReport } from './report.js';
import { reserveRequest } from './requestQuota.js';
import { openRecordStore } from './sourceRecords.js';
import { createStateStore } from './sources/adapterState.js';

// Every client can read a source's error, so an exception's own text goes to the log only.
const INTERNAL_ERROR = 'INTERNAL: Collection stopped on an unexpected error; see the server log.';
const DEADLINE_ERROR = "UNAVAILABLE: Collection did not finish before the run's deadline.";

/** Gives each of `warnings` the `firstSeenAt` of the same warning in the source's previous run, or the present time. */
async function addFirstSeenTimes({ db, clock }, source, warnings) {
  if (warnings.length === 0) return warnings;
  const previousWarnings = (await getIngestionReport(db)).sources[source]?.warnings ?? [];
  return warnings.map((warning) => {
    const previous = previousWarnings.find(
      ({ code, sourceId }) => code === warning.code && sourceId === warning.sourceId,
    );
    return { ...warning, firstSeenAt: Math.min(previous?.firstSeenAt ?? Infinity, clock.now()) };
  });
}

/**
 * Stores the records of one adapter, and resolves to `{ error, warnings, counts }` whatever happens.
 * The adapter stops when either of `signal` and `deadlineSignal` aborts.
 */
export async function collectSource({ db, clock, logger, signal, deadlineSignal }, { source, collect }) {
  let store;
  try {
    store = await openRecordStore({ db, clock }, source);
    const { error, warnings, counts } = await collect({
      getStoredPayload: store.getStoredPayload,
      saveRecord: store.saveRecord,
      reserveRequest: (dataset, dailyQuota) => reserveRequest({ db, clock }, dataset, dailyQuota),
      stateStore: createStateStore(db, source),
      today: toKoreaDate(clock.now()),
    });
    if (error) logger.warn({ source, error }, 'Source failed');
    return {
      error,
      warnings: await addFirstSeenTimes({ db, clock }, source, warnings),
      counts: { ...counts, ...store.counts },
    };
  } catch (error) {
    const result = { error: deadlineSignal.aborted ? DEADLINE_ERROR : INTERNAL_ERROR, warnings: [] };
    if (signal.aborted || deadlineSignal.aborted) logger.warn({ source }, 'Source collection was stopped');
    else logger.error({ source, err: error }, 'Source collection threw');
    return { ...result, counts: { ...store?.counts } };
  }
}
