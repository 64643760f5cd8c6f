import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';

const CONCURRENT_JOB_COUNT = 4;
const RESTART_DELAY_MS = 5000;

// graphile-worker reports every completed job as `info`, and delivery polls every few seconds.
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

/**
 * Runs `jobGroups`, a list of `{ taskList, cronItems, startupTasks? }`, on graphile-worker and returns `{ stop }`.
 * `stop` waits for running jobs, whose `abortSignal` fires after five seconds.
 */
export async function startJobRunner({ pool, logger, jobGroups, restartDelayMs = RESTART_DELAY_MS }) {
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');

  async function startRunner() {
    for (const task of jobGroups.flatMap(({ startupTasks = [] }) => startupTasks)) {
      await pool.query('SELECT graphile_worker.add_job($1, job_key => $2, max_attempts => 1)', [
        task,
        `${task}:startup`,
      ]);
    }
    return run({
      pgPool: pool,
      noHandleSignals: true,
      concurrency: CONCURRENT_JOB_COUNT,
      logger: new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
      taskList: Object.assign({}, ...jobGroups.map(({ taskList }) => taskList)),
      parsedCronItems: parseCronItems(jobGroups.flatMap(({ cronItems }) => cronItems)),
      // Unbatched, a failure to record a job's outcome is an unhandled rejection. Batched, it stops the runner.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  async function restartRunner() {
    while (!signal.aborted) {
      try {
        await sleep(restartDelayMs, undefined, { signal });
        return await startRunner();
      } catch (error) {
        if (!signal.aborted) logger.error({ err: error }, 'Job runner failed to restart');
      }
    }
    return null;
  }

  async function superviseRunner(firstRunner) {
    for (let runner = firstRunner; runner; runner = await restartRunner()) {
      await Promise.race([Promise.allSettled([runner.promise]), stopRequest]);
      if (signal.aborted) await Promise.allSettled([runner.stop(), runner.promise]);
      else logger.error(`Job runner stopped unexpectedly; restarting in ${restartDelayMs} ms`);
    }
  }

  const supervision = superviseRunner(await startRunner());
  return {
    async stop() {
      stopController.abort();
      await supervision;
    },
  };
}
