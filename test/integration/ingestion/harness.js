import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';
import { MINUTE_MS } from '@munpae/domain';
import { createFakePushGateway } from '../../../dev/push/fakePushGateway.js';
import { loadConfig } from '../../../server/src/config.js';
import { loadFindings } from '../../../server/src/ingestion/findings.js';
import { pickFields } from '../../../server/src/ingestion/merging/scheduleFields.js';
import { runIngestion } from '../../../server/src/ingestion/runIngestion.js';
import { deliverDueNotifications } from '../../../server/src/reminders/delivery.js';
import { saveDevice } from '../../../server/src/reminders/devices.js';
import { listReminders, saveReminder } from '../../../server/src/reminders/reminders.js';
import { runReminderTransaction } from '../../../server/src/reminders/transactions.js';
import { createCapturingLogger } from '../../support/logs.js';
import { NOW } from '../../support/notices.js';
import { createScratchDatabase } from '../../support/scratchDatabase.js';
import { startProviders } from './providers.js';

// A run publishes once however slow the machine is, unless a test shortens the delay.
const TEST_LIMITS = { retryDelayMs: 0, publicationDelayMs: 10 * MINUTE_MS };

// One scratch database serves the tests of one file, which run one at a time.
const { db, pool, databaseUrl, drop } = await createScratchDatabase();
after(drop);

// Other tables refer to `notices`, so it is emptied last.
const { rows: tables } = await pool.query(`
  SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('dataset', 'schema_migrations')
  ORDER BY tablename = 'notices'`);

export async function clearDatabase() {
  await pool.query(tables.map(({ tablename }) => `DELETE FROM ${tablename}`).join(';'));
  await db.updateTable('dataset').set({ syncedAt: null, lastIngestAt: null }).execute();
}

/** Returns the stored notices by id, in order of first publication. */
export async function readNotices() {
  const rows = await db.selectFrom('notices').selectAll().orderBy('sequenceNumber').execute();
  return Object.fromEntries(
    rows.map(({ id, content, updatedAt }) => [id, { ...content, updatedAt: updatedAt.toISOString() }]),
  );
}

/** Asserts the ids of all stored notices, and the given fields of each. Null stands for an absent field. */
export async function assertNotices(expected) {
  const notices = await readNotices();
  assert.deepEqual(Object.keys(notices).sort(), Object.keys(expected).sort());
  for (const [id, fields] of Object.entries(expected)) {
    assert.deepEqual(pickFields(notices[id], Object.keys(fields)), fields);
  }
}

/** Returns `<notice id> <code>` for each finding that `npm run status` names. */
export const readFindings = async () => (await loadFindings(db)).map(({ noticeId, code }) => `${noticeId} ${code}`);

export async function readStatus() {
  const statuses = await db.selectFrom('sourceStatuses').selectAll().execute();
  const dataset = await db.selectFrom('dataset').select(['syncedAt', 'lastIngestAt']).executeTakeFirst();
  return { ...dataset, ...Object.fromEntries(statuses.map(({ source, ...status }) => [source, status])) };
}

/** Starts a script of server/bin. Returns `{ child, result }`, where `result` resolves to `{ exitCode, output }`. */
function startCommand(name, env, argumentList) {
  const path = fileURLToPath(new URL(`../../../server/bin/${name}.js`, import.meta.url));
  let child;
  const result = new Promise((resolve) => {
    child = execFile(process.execPath, [path, ...argumentList], { env }, (_error, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, output: stdout + stderr }),
    );
  });
  return { child, result };
}

/** Sets a D-1 push reminder for a new install. Returns `{ readReminders, receivePushKinds }`. */
async function addReminder({ clock, logger, pushGateway }, noticeId, windowId) {
  const options = { installId: randomUUID(), hasGateway: true, now: clock.now() };
  const pushToken = `token-${options.installId}`;
  await runReminderTransaction(db, async (trx) => {
    await saveDevice(trx, { ...options, settings: { pushToken, notificationsEnabled: true } });
    await saveReminder(trx, { ...options, request: { noticeId, offsetDays: 1, windowId } });
  });
  let receivedCount = 0;
  return {
    readReminders: () => listReminders(db, options),
    async receivePushKinds() {
      await deliverDueNotifications({ db, clock, logger, pushGateway });
      const messages = pushGateway.sentMessages.filter(({ token }) => token === pushToken).slice(receivedCount);
      receivedCount += messages.length;
      return messages.map(({ payload }) => payload.kind);
    },
  };
}

/** Empties the database and points ingestion at loopback providers that serve `state`; see `startProviders`. */
export async function setUpIngestion(testContext, state = {}) {
  await clearDatabase();
  const { environment, requests } = await startProviders(testContext, state);
  const env = { ...environment, DATABASE_URL: databaseUrl };
  const { logger, lines: logLines } = createCapturingLogger();
  const clock = { time: NOW, now: () => clock.time };
  const dependencies = { db, pool, config: loadConfig(env), clock, logger, pushGateway: createFakePushGateway() };
  return {
    ...dependencies,
    env,
    state,
    requests,
    logLines,
    ingest({ limits, ...overrides } = {}) {
      clock.time += MINUTE_MS;
      requests.length = 0;
      return runIngestion({ ...dependencies, limits: { ...TEST_LIMITS, ...limits }, ...overrides });
    },
    startCommand: (argumentList = [], overrides = {}) =>
      startCommand('ingest', { ...process.env, ...env, ...overrides }, argumentList),
    runScript: (name, ...argumentList) => startCommand(name, { ...process.env, ...env }, argumentList).result,
    addReminder: (noticeId, windowId) => addReminder(dependencies, noticeId, windowId),
  };
}
