import { listRuns } from './runHistory.js';

const REPORTED_RUN_COUNT = 10;

/**
 * Returns the latest `runs`, newest first, as `{ id, startedAt, finishedAt, error, publishedCount, sources }`, and
 * `sources`, the latest result of each source in them: `{ [source]: { error, warnings, counts, skipCounts } }`.
 */
export async function getIngestionReport(db) {
  const runs = await listRuns(db, REPORTED_RUN_COUNT);
  return { runs, sources: Object.assign({}, ...runs.toReversed().map(({ sources }) => sources)) };
}
