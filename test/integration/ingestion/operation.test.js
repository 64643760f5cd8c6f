import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@munpae/domain';
import { createIngestionJobs } from '../../../server/src/ingestion/jobs.js';
import { getIngestionReport } from '../../../server/src/ingestion/report.js';
import { findLatestFullRun } from '../../../server/src/ingestion/runHistory.js';
import { API_KEY } from '../../../server/src/ingestion/sources/fixtures.js';
import { readNotices, readStatus, setUpIngestion } from './harness.js';
import { createHealthyState, createLhRow } from './providers.js';

const OPTIONS = { timeout: 60_000 };
const OWN_SESSIONS = 'FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user';

async function waitForSessionCount(pool, condition, sessionCount) {
  while ((await pool.query(`SELECT ${OWN_SESSIONS} AND ${condition}`)).rowCount !== sessionCount) await delay(10);
}

/**
 * Calls `startRun`, and then `interruptRun(run, client)` while its publication has written notices but not committed.
 * Asserts that nothing of it is visible, and that the next run publishes it and notifies once.
 */
async function assertRecovery(context, startRun, interruptRun) {
  const ingestion = await setUpIngestion(context, createHealthyState());
  const { db, pool, ingest, state, addReminder } = ingestion;
  await ingest();
  const { receivePushKinds } = await addReminder('LH:1');
  const earlier = [await readNotices(), await readStatus()];
  state.lhRows = [createLhRow(1, { CLSG_DT: '2027.01.27' }), createLhRow(2)];

  const client = await pool.connect();
  try {
    await client.query('BEGIN; LOCK TABLE notice_aliases');
    const run = startRun(ingestion);
    await waitForSessionCount(pool, "wait_event_type = 'Lock' AND backend_xid IS NOT NULL", 1);
    await interruptRun(run, client);
  } finally {
    client.release(true);
  }
  await waitForSessionCount(pool, "pid IN (SELECT pid FROM pg_locks WHERE locktype = 'advisory')", 0);
  assert.deepEqual([await readNotices(), await readStatus()], earlier);
  assert.deepEqual(await receivePushKinds(), []);

  // The saved records are published even if their source has gone down since.
  state.intercept = (source) => source === 'LH' && [503, ''];
  assert.equal((await ingest()).publishedCount, 2);
  assert.equal((await readNotices())['LH:1'].dateChanges[0].previous, '2027-01-20');
  assert.deepEqual(await receivePushKinds(), ['DEADLINE_CHANGED']);
  assert.deepEqual(
    (await getIngestionReport(db)).runs.map(({ publishedCount }) => publishedCount),
    [2, 0, 5],
  );
}

test('kill -9 during publication loses nothing', OPTIONS, (context) =>
  assertRecovery(
    context,
    ({ startCommand }) => startCommand(),
    async ({ child, result }) => {
      child.kill('SIGKILL');
      await result;
    },
  ),
);

test('lost database connections during publication lose nothing', OPTIONS, (context) =>
  assertRecovery(
    context,
    ({ ingest }) => assert.rejects(ingest()),
    async (rejection, client) => {
      await client.query(`SELECT pg_terminate_backend(pid, 10000) ${OWN_SESSIONS} AND pid <> pg_backend_pid()`);
      await rejection;
    },
  ),
);

/** Starts a run that waits on HUG, and resolves to `{ run }` once that request has arrived. */
async function startStalledRun({ ingest, state }, signal) {
  const request = new Promise((resolve) => {
    state.intercept = (source) => {
      if (source !== 'HUG') return undefined;
      resolve();
      return [];
    };
  });
  const run = ingest({ signal });
  await request;
  delete state.intercept;
  return { run };
}

test('runs never overlap, and an aborted run frees the lock without publishing', OPTIONS, async (context) => {
  const ingestion = await setUpIngestion(context, createHealthyState());
  const controller = new AbortController();
  const { run } = await startStalledRun(ingestion, controller.signal);
  assert.equal((await ingestion.ingest()).isSkipped, true);
  assert.match((await ingestion.startCommand().result).output, /another ingestion is in progress/);

  controller.abort();
  await assert.rejects(run, { name: 'AbortError' });
  const { syncedAt, lastIngestAt, ...statuses } = await readStatus();
  const results = Object.values(statuses).filter(({ updatedAt, error }) => updatedAt || error);
  assert.deepEqual([syncedAt, lastIngestAt, results], [null, null, []]);
  assert.equal((await ingestion.ingest()).publishedCount, 5);
});

test('a run stops when it loses only the connection that holds its lock', OPTIONS, async (context) => {
  const ingestion = await setUpIngestion(context, createHealthyState());
  const { run } = await startStalledRun(ingestion);
  await Promise.all([
    assert.rejects(run, { code: '57P01' }),
    ingestion.pool.query(
      `SELECT pg_terminate_backend(pid) ${OWN_SESSIONS} AND query LIKE 'SELECT pg_try_advisory_lock%'`,
    ),
  ]);
  assert.deepEqual(await readNotices(), {});
  assert.notEqual((await getIngestionReport(ingestion.db)).runs[0].error, null);
});

test('two workers ingest once per period of the injected clock, and once after downtime', async (context) => {
  const ingestion = await setUpIngestion(context, createHealthyState());
  const workers = [createIngestionJobs(ingestion), createIngestionJobs(ingestion)];
  const helpers = { abortSignal: new AbortController().signal };
  const runCounts = [];
  for (const elapsedMs of [0, 55 * MINUTE_MS, 5 * MINUTE_MS, 5 * MINUTE_MS, 3 * DAY_MS, 5 * MINUTE_MS]) {
    ingestion.clock.time += elapsedMs;
    await Promise.all(workers.map(({ taskList, cronItems }) => taskList[cronItems[0].task]({}, helpers)));
    runCounts.push((await getIngestionReport(ingestion.db)).runs.length);
  }
  assert.deepEqual(runCounts, [1, 1, 2, 2, 3, 3]);
});

test('the command prints counts per source, and exits 1 if one failed', async (context) => {
  const { startCommand, state } = await setUpIngestion(context, createHealthyState());
  const success = await startCommand().result;
  assert.match(success.output, /LH +ok +requests=\d+ rows=1 /);
  assert.equal(success.exitCode, 0);

  state.intercept = (source) => source === 'MYHOME' && [401, `Unauthorized ${API_KEY}`];
  const failure = await startCommand().result;
  assert.match(failure.output, /^MYHOME: AUTH: /m);
  assert.deepEqual([failure.exitCode, failure.output.includes(API_KEY)], [1, false]);
});

test('--dry-run checks each dataset, needs no database and writes nothing', async (context) => {
  const { db, startCommand } = await setUpIngestion(context, createHealthyState());
  const [success, withoutKey, misspelt] = await Promise.all([
    startCommand(['--dry-run'], { DATABASE_URL: '' }).result,
    startCommand([], { npm_config_dry_run: 'true', HUG_API_KEY: '' }).result,
    startCommand(['--dryrun']).result,
  ]);
  assert.match(success.output, /LH supply +\d+ +ok/);
  assert.match(withoutKey.output, /HUG is off: HUG_API_KEY is not set/);
  assert.deepEqual([success.exitCode, withoutKey.exitCode, misspelt.exitCode], [0, 0, 2]);
  assert.deepEqual((await getIngestionReport(db)).runs, []);
});

test('--source collects one source, and does not count as the scheduled run', async (context) => {
  const { db, startCommand, requests } = await setUpIngestion(context, createHealthyState());
  const [success, disabled, unknown] = await Promise.all([
    startCommand(['--source', 'LH']).result,
    startCommand(['--source', 'HUG'], { HUG_API_KEY: '' }).result,
    startCommand(['--source', 'XH']).result,
  ]);
  assert.deepEqual([success.exitCode, disabled.exitCode, unknown.exitCode], [0, 1, 2]);
  assert.equal(disabled.output, 'HUG is off: HUG_API_KEY is not set.\n');
  assert.match(unknown.output, /'XH' is invalid.*LH/);
  assert.deepEqual(Object.keys(await readNotices()), ['LH:1']);
  assert.ok(requests.every(({ path }) => path.startsWith('/B552555/')));
  assert.equal(await findLatestFullRun(db), undefined);
});
