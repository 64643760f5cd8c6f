import { findLatestFullRun } from './runHistory.js';
import { runIngestion } from './runIngestion.js';
import { isIngestionDue } from './schedule.js';

const INGESTION_TASK = 'ingestNotices';

/**
 * Returns the graphile-worker task and schedule of ingestion. The task runs every five minutes and compares the run
 * history with `clock`, so it catches up after downtime, and a manual run of all sources counts as the scheduled one.
 */
export function createIngestionJobs({ db, pool, config, clock, logger }) {
  async function ingestNotices(_payload, { abortSignal }) {
    try {
      if (!isIngestionDue(await findLatestFullRun(db), clock.now())) return;
      await runIngestion({ db, pool, config, clock, logger, signal: abortSignal });
    } catch (error) {
      // The schedule retries. graphile-worker would keep a failed job for ever.
      logger[abortSignal.aborted ? 'info' : 'error']({ err: error }, 'Ingestion did not finish');
    }
  }

  return {
    taskList: { [INGESTION_TASK]: ingestNotices },
    cronItems: [{ task: INGESTION_TASK, match: '*/5 * * * *', options: { maxAttempts: 1 } }],
    startupTasks: [INGESTION_TASK],
  };
}
