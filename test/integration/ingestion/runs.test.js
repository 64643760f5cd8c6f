import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { DAY_MS } from '@munpae/domain';
import { buildApi } from '../../../server/src/api/buildApi.js';
import { loadConfig } from '../../../server/src/config.js';
import { RULE_SETS } from '../../../server/src/eligibility/ruleSets.js';
import { formatStatus } from '../../../server/src/operations/formatStatus.js';
import { collectStatus, listProblems } from '../../../server/src/operations/status.js';
import { createApiClient } from '../../support/api.js';
import { assertNotices, readFindings, readNotices, readStatus, setUpIngestion } from './harness.js';
import { createHealthyState, createLhRevision, createLhRow, createMyhomeRow } from './providers.js';

const OPTIONS = { timeout: 60_000 };

async function startApi(context, { db, clock }) {
  const app = buildApi({ db, clock });
  context.after(() => app.close());
  const client = createApiClient(await app.listen({ host: '127.0.0.1', port: 0 }));
  return { ...client, fetchMeta: async () => (await client.sendRequest('/meta')).body };
}

const readOperatorStatus = ({ db, config, clock }) =>
  collectStatus({ db, config, now: clock.now(), ruleSets: RULE_SETS });

/** Starts a run in which `slowSource` never answers. Resolves to `stopRun` once `fastSource` is published. */
async function startSlowRun({ ingest, state, clock }, slowSource, fastSource) {
  state.intercept = (source) => source === slowSource && [];
  const controller = new AbortController();
  const run = ingest({ signal: controller.signal, limits: { publicationDelayMs: 0, timeoutMs: OPTIONS.timeout } });
  while ((await readStatus())[fastSource]?.updatedAt?.getTime() !== clock.now()) await delay(10);
  return function stopRun() {
    controller.abort();
    delete state.intercept;
    return assert.rejects(run, { name: 'AbortError' });
  };
}

test("a slow source does not hold back another's cancellation", OPTIONS, async (context) => {
  const ingestion = await setUpIngestion(context, createHealthyState());
  await ingestion.ingest();
  const { receivePushKinds } = await ingestion.addReminder('LH:1');
  ingestion.state.lhRows.unshift(createLhRevision(2, '[취소공고]'));

  const stopRun = await startSlowRun(ingestion, 'GH', 'LH');
  assert.equal((await readNotices())['LH:1'].withdrawn, true);
  assert.deepEqual(await receivePushKinds(), ['WITHDRAWN']);
  await stopRun();
});

test("a portal's new notice waits for its slow agency, which gives the id", OPTIONS, async (context) => {
  const ingestion = await setUpIngestion(context, { lhRows: [createLhRow(1)], myhomeRows: [createMyhomeRow(1, 1)] });
  const stopRun = await startSlowRun(ingestion, 'LH', 'MYHOME');
  await stopRun();
  await ingestion.ingest();
  await assertNotices({ 'LH:1': { aliases: ['LH:1', 'MYHOME:rental-1'] } });
});

test('a run stops a source at its deadline, and publishes the records that were stored', OPTIONS, async (context) => {
  const ingestion = await setUpIngestion(context, { myhomeRows: [createMyhomeRow(1, 1)] });
  const stopRun = await startSlowRun(ingestion, 'LH', 'MYHOME');
  await stopRun();

  ingestion.state.intercept = () => [];
  const { sources } = await ingestion.ingest({ limits: { runTimeoutMs: 20, timeoutMs: OPTIONS.timeout } });
  assert.match(sources.LH.error, /^UNAVAILABLE: .*deadline/);
  assert.equal((await readStatus()).LH.error, sources.LH.error);
  await assertNotices({ 'MYHOME:rental-1': {} });
});

test('the run after a clock 400 days ahead restores the timestamps, and devices sync from the start', async (context) => {
  const ingestion = await setUpIngestion(context, createHealthyState());
  const { ingest, state, clock } = ingestion;
  const { fetchMeta, fetchNotices } = await startApi(context, ingestion);
  await ingest();
  const { readReminders, receivePushKinds } = await ingestion.addReminder('GH:901');
  const { datasetId } = await fetchMeta();
  const { publishedAt } = (await readNotices())['LH:1'];

  clock.time += 400 * DAY_MS;
  state.lhRows = [createLhRow(1, { CLSG_DT: '2027.01.27' }), createLhRow(2, { PAN_NM: '용인 솔내 행복주택 모집' })];
  await ingest();
  assert.deepEqual(await receivePushKinds(), []);
  assert.equal((await readReminders())[0].state, 'CANCELLED');
  clock.time -= 400 * DAY_MS;
  state.intercept = (source) => source === 'GH' && [503, ''];
  await ingest();

  const now = new Date(clock.now()).toISOString();
  const [meta, { notices, syncedAt }] = [await fetchMeta(), await fetchNotices()];
  const timestamps = notices.flatMap((notice) => [notice.publishedAt, notice.updatedAt]);
  assert.deepEqual(
    [...timestamps, ...Object.values(meta.sourceUpdatedAt)].filter((timestamp) => timestamp > now),
    [],
  );
  assert.deepEqual([notices.length, syncedAt, meta.lastIngestAt], [6, now, now]);
  assert.equal((await readNotices())['LH:1'].publishedAt, publishedAt);
  assert.notEqual(meta.datasetId, datasetId);
  assert.equal((await readReminders())[0].state, 'SCHEDULED');

  state.lhRows[0].CLSG_DT = '2027.01.28';
  await ingest();
  assert.deepEqual((await fetchNotices({ updatedAfter: syncedAt })).ids, ['LH:1']);
  assert.equal((await fetchMeta()).datasetId, meta.datasetId);
});

test('a source without its key gets no request, and is neither failed nor stale', async (context) => {
  const ingestion = await setUpIngestion(context, createHealthyState());
  const { fetchMeta } = await startApi(context, ingestion);
  await ingestion.ingest();
  const config = loadConfig({ ...ingestion.env, HUG_API_KEY: '' });
  await ingestion.ingest({ config });

  const { sourceErrors, sourceUpdatedAt } = await fetchMeta();
  assert.deepEqual([sourceErrors, Object.keys(sourceUpdatedAt)], [{}, ['APPLYHOME', 'GH', 'LH', 'MYHOME']]);
  assert.ok(!ingestion.requests.some(({ path }) => path.startsWith('/Select')));
  assert.deepEqual(
    listProblems(await readOperatorStatus({ ...ingestion, config })).map((problem) => problem.split('\n')[0]),
    ['HUG:20270106-11: SOURCE_OFF: HUG is off, so the notice is no longer updated'],
  );
});

test("HUG's empty list needs the operator's attention for a day, and never reaches users", async (context) => {
  const ingestion = await setUpIngestion(context, { ...createHealthyState(), hugRows: [] });
  const { fetchMeta } = await startApi(context, ingestion);
  await ingestion.ingest();
  assert.deepEqual((await fetchMeta()).sourceErrors, {});
  assert.match(listProblems(await readOperatorStatus(ingestion)).join('\n'), /^HUG: .*empty.*$/);

  ingestion.clock.time += DAY_MS;
  await ingestion.ingest();
  const status = await readOperatorStatus(ingestion);
  assert.deepEqual(listProblems(status), []);
  assert.match(formatStatus(status, []), /Continuing warnings\n {2}HUG: /);
});

test('an invalid notice is counted and named, and its last valid version stays until a cancellation', async (context) => {
  const { db, ingest, state } = await setUpIngestion(context, { lhRows: [createLhRow(1)] });
  await ingest();
  const notices = await readNotices();
  // A stored value that a later schema no longer accepts.
  const createRow = (alias) => ({
    alias,
    field: 'units',
    value: '0',
    sourceValue: 'null',
    reason: '-',
    createdAt: new Date(0),
  });
  await db.insertInto('noticeCorrections').values(['LH:1', 'LH:3'].map(createRow)).execute();
  state.lhRows.push(createLhRow(3, { PAN_NM: '용인 솔내 행복주택 모집' }));

  assert.deepEqual((await ingest()).sources.LH.skipCounts, { INVALID_NOTICE: 2 });
  assert.deepEqual(await readNotices(), notices);
  assert.deepEqual((await readFindings()).slice(0, 2), ['LH:1 INVALID_NOTICE', 'LH:3 INVALID_NOTICE']);

  state.lhRows.push(createLhRevision(2, '[취소공고]'));
  await ingest();
  await assertNotices({ 'LH:1': { withdrawn: true, units: notices['LH:1'].units } });
});
