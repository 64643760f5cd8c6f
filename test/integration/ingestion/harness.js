import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';
import { MINUTE_MS } from '@munpae/domain';
import { createFakePushGateway } from '../../../dev/push/fakePushGateway.js';
import { loadConfig } from '../../../server/src/config.js';
import { runIngestion } from '../../../server/src/ingestion/runIngestion.js';
import { deliverDueNotifications } from '../../../server/src/reminders/delivery.js';
import { saveDevice } from '../../../server/src/reminders/devices.js';
import { listReminders, saveReminder } from '../../../server/src/reminders/reminders.js';
import { runReminderTransaction } from '../../../server/src/reminders/transactions.js';
import { createCapturingLogger } from '../../support/logs.js';
import { NOW } from '../../support/notices.js';
import { createScratchDatabase } from '../../support/scratchDatabase.js';
import { startProviders } from './providers.js';

const COMMAND_PATH = fileURLToPath(new URL('../../../server/bin/ingest.js', import.meta.url));
const TABLE_NAMES = [
  'devices',
  'noticeAliases',
  'notices',
  'sourceRecords',
  'sourceRequestCounts',
  'sourceStatuses',
  'ingestionRuns',
];

// One scratch database serves the tests of one file, which run one at a time.
const { db, pool, databaseUrl, drop } = await createScratchDatabase();
after(drop);

export async function clearDatabase() {
  for (const tableName of TABLE_NAMES) await db.deleteFrom(tableName).execute();
  await db.updateTable('dataset').set({ syncedAt: null, lastIngestAt: null }).execute();
}

/** Returns the stored notices by id, in order of first publication. */
export async function readNotices() {
  const rows = await db.selectFrom('notices').selectAll().orderBy('sequenceNumber').execute();
  return Object.fromEntries(
    rows.map(({ id, content, updatedAt }) => [id, { ...content, updatedAt: updatedAt.toISOString() }]),
  );
}

export async function readStatus() {
  const statuses = await db.selectFrom('sourceStatuses').selectAll().execute();
  const dataset = await db.selectFrom('dataset').select(['syncedAt', 'lastIngestAt']).executeTakeFirst();
  return { ...dataset, ...Object.fromEntries(statuses.map(({ source, ...status }) => [source, status])) };
}

/** Starts `npm run ingest`'s script. Returns `{ child, result }`, where `result` resolves to `{ exitCode, output }`. */
function startCommand(env, argumentList) {
  let child;
  const result = new Promise((resolve) => {
    child = execFile(process.execPath, [COMMAND_PATH, ...argumentList], { env }, (_error, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, output: stdout + stderr }),
    );
  });
  return { child, result };
}

/** Sets a D-1 push reminder for a new install. Returns `{ readReminders, receivePushKinds }`. */
async function addReminder({ clock, logger }, noticeId, windowId) {
  const pushGateway = createFakePushGateway();
  const options = { installId: randomUUID(), hasGateway: true, now: clock.now() };
  await runReminderTransaction(db, async (trx) => {
    await saveDevice(trx, { ...options, settings: { pushToken: 'token', notificationsEnabled: true } });
    await saveReminder(trx, { ...options, request: { noticeId, offsetDays: 1, windowId } });
  });
  return {
    readReminders: () => listReminders(db, options),
    async receivePushKinds() {
      await deliverDueNotifications({ db, clock, logger, pushGateway });
      return pushGateway.sentMessages.splice(0).map(({ payload }) => payload.kind);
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
  const dependencies = { db, pool, config: loadConfig(env), clock, logger };
  return {
    ...dependencies,
    state,
    requests,
    logLines,
    ingest({ limits, ...overrides } = {}) {
      clock.time += MINUTE_MS;
      requests.length = 0;
      return runIngestion({ ...dependencies, limits: { retryDelayMs: 0, ...limits }, ...overrides });
    },
    startCommand: (argumentList = [], overrides = {}) =>
      startCommand({ ...process.env, ...env, ...overrides }, argumentList),
    addReminder: (noticeId, windowId) => addReminder(dependencies, noticeId, windowId),
  };
}
