import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@munpae/domain';
import { recordIngestion } from '../../../test/support/api.js';
import { NOW } from '../../../test/support/notices.js';
import { createScratchDatabase } from '../../../test/support/scratchDatabase.js';
import { loadConfig } from '../config.js';
import { formatStatus } from './formatStatus.js';
import { collectStatus, listProblems } from './status.js';

const { db, drop } = await createScratchDatabase();
const ruleSets = [{ effectiveUntil: '2027-03-31' }, { effectiveUntil: '2026-03-31' }];
const config = loadConfig({ DATA_GO_KR_SERVICE_KEY: 'test-key' }, { requiresDatabase: false });
const collectAt = (now) => collectStatus({ db, config, now, ruleSets });
let emptyStatus;
let healthyStatus;

before(async () => {
  emptyStatus = await collectAt(NOW);
  await recordIngestion({ db, clock: { now: () => NOW } });
  healthyStatus = await collectAt(NOW + 3 * HOUR_MS);
});
after(drop);

test('reports every enabled source before the first run, and nothing after a successful one', () => {
  assert.deepEqual(
    listProblems(emptyStatus),
    ['APPLYHOME', 'GH', 'LH', 'MYHOME'].map((source) => `${source}: never succeeded`),
  );
  assert.deepEqual(listProblems(healthyStatus), []);
  const text = formatStatus(healthyStatus, []);
  assert.match(text, /2027-01-07 10:00 +0 s +0 +ok/);
  assert.match(text, /LH +3\.0 h/);
  assert.match(text, /Sources that are off\n {2}HUG: HUG_API_KEY is not set/);
  assert.match(text, /Valid until 2027-03-31; days left: 83/);
});

test('reports a source that fails while the others succeed', async () => {
  const now = NOW + 9 * HOUR_MS;
  await recordIngestion({ db, clock: { now: () => now } }, { GH: 'FORMAT: The list has no rows' });
  const status = await collectAt(now);
  assert.deepEqual(listProblems(status), ['GH: FORMAT: The list has no rows', 'GH: no success for more than 7 h']);
  assert.match(formatStatus(status, listProblems(status)), /failed: GH/);
});

test('reports invalid rows, a success in the future and each finding', () => {
  const source = { ...healthyStatus.sources[2], ageHours: -9600, counts: { invalidRows: 2 } };
  const finding = { noticeId: 'GH:9', code: 'NO_DEADLINE', detail: 'none', title: '모집', url: 'https://gh.example/9' };
  assert.deepEqual(listProblems({ ...healthyStatus, sources: [source], findings: [finding] }), [
    "LH: the last success is in the future; check the worker's clock",
    'LH: invalid rows: 2',
    'GH:9: NO_DEADLINE: none\n모집\nhttps://gh.example/9',
  ]);
});

test('reports a failed run, late or failed reminders, and expiring rules', () => {
  const problems = listProblems({
    ...healthyStatus,
    runs: [{ finishedAt: null }, { finishedAt: new Date(NOW), error: 'Connection terminated' }],
    reminders: { delayMs: 11 * MINUTE_MS, failedCount: 3 },
    rules: { effectiveUntil: '2027-02-05', daysLeft: 29 },
  });
  assert.deepEqual(problems, [
    'Ingestion: the latest run did not finish: Connection terminated',
    'Reminders: delivery is more than 10 min late',
    'Reminders: pushes that failed in the last 24 h: 3',
    'Eligibility rules: add the rule set that follows 2027-02-05',
  ]);
});
