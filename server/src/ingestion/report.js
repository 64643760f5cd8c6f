import { isRunComplete, listRuns } from './runHistory.js';

const REPORTED_RUN_COUNT = 10;

/**
 * Returns the latest `runs`, newest first, as `{ id, startedAt, finishedAt, error, publishedCount, sources }`, and the
 * `sources` of the latest complete one: `{ [source]: { error, counts, skipCounts } }`.
 */
export async function getIngestionReport(db) {
  const runs = await listRuns(db, REPORTED_RUN_COUNT);
  return { runs, sources: runs.find(isRunComplete)?.sources ?? {} };
}
