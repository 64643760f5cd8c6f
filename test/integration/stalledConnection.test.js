import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createDatabase } from '../../server/src/database/connection.js';
import { createReminderJobs } from '../../server/src/reminders/jobs.js';
import { startJobRunner } from '../../server/src/worker/jobRunner.js';
import { insertPushReminders } from '../support/dueReminders.js';
import { createCapturingLogger } from '../support/logs.js';
import { createNotice } from '../support/notices.js';
import { setUpReminderServer } from '../support/reminderServer.js';

const server = setUpReminderServer();

test('a worker logs a stalled connection and delivers on another', { timeout: 60_000 }, async (context) => {
  const notice = createNotice();
  await server.publish(notice);
  server.now = await insertPushReminders(server.pool, [notice], 1);
  const { logger, lines } = createCapturingLogger();
  const { db, pool, close } = createDatabase({ databaseUrl: server.databaseUrl, socketTimeoutMs: 3000, logger });
  once(pool, 'acquire').then(([client]) => client.connection.stream.cork());

  const jobGroups = [createReminderJobs({ ...server, db, logger })];
  const runner = await startJobRunner({ pool: server.pool, logger, jobGroups });
  context.after(() => runner.stop().then(close));
  while (server.pushGateway.sentMessages.length === 0) await sleep(50, undefined, { signal: context.signal });
  assert.match(lines.join(''), /The database sent nothing for 3000 ms/);
});
