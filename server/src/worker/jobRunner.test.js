import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';
import { createCapturingLogger } from '../../../test/support/logs.js';
import { startOutage } from '../../../test/support/outage.js';
import { createScratchDatabase } from '../../../test/support/scratchDatabase.js';
import { startJobRunner } from './jobRunner.js';

const { pool, databaseName, drop } = await createScratchDatabase();
after(drop);

const countJobs = async () => (await pool.query('SELECT FROM graphile_worker.jobs')).rowCount;

test('runs the start-up tasks of every group, and waits for a running job when it stops', async () => {
  const events = new EventEmitter();
  const starts = Promise.all([once(events, 'first'), once(events, 'second')]);
  const release = once(events, 'release');
  const finishedTasks = [];
  const jobGroups = ['first', 'second'].map((name) => ({
    taskList: {
      async [name]() {
        events.emit(name);
        await release;
        await pool.query('SELECT 1');
        finishedTasks.push(name);
      },
    },
    cronItems: [{ task: name, match: '0 0 29 2 *' }],
    startupTasks: [name],
  }));
  const runner = await startJobRunner({ pool, logger: createCapturingLogger().logger, jobGroups });
  await starts;

  const stopping = runner.stop();
  events.emit('release');
  await stopping;
  assert.deepEqual(finishedTasks.sort(), ['first', 'second']);
  assert.equal(await countJobs(), 0);
});

test('resumes after an outage that begins while a job runs', async (context) => {
  // graphile-worker prints a trace for each worker that the outage ends.
  context.mock.method(console, 'trace', () => {});
  const events = new EventEmitter();
  const restartFailure = once(events, 'Job runner failed to restart');
  const recovery = once(events, 'recovery');
  const { logger } = createCapturingLogger();
  logger.error = (_fields, message) => events.emit(message);
  let endOutage;
  async function runTask() {
    if (endOutage) events.emit('recovery');
    else endOutage = await startOutage(databaseName);
  }
  const jobGroups = [{ taskList: { runTask }, cronItems: [], startupTasks: ['runTask'] }];

  const runner = await startJobRunner({ pool, logger, jobGroups, restartDelayMs: 20 });
  await restartFailure;
  await endOutage();
  await recovery;
  await runner.stop();
  // Only the job whose outcome was lost remains.
  assert.equal(await countJobs(), 1);
});
