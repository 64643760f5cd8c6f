import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Fastify from 'fastify';
import { BATCH_SIZE, LEASE_MS } from '../../server/src/reminders/delivery.js';
import { insertPushReminders } from '../support/dueReminders.js';
import { createNotice } from '../support/notices.js';
import { setUpReminderServer } from '../support/reminderServer.js';

const REMINDER_COUNT = 700;
const ANSWERED_COUNT = 50;

const server = setUpReminderServer();

test(
  'with two workers and one killed mid-batch, every due reminder is delivered',
  { timeout: 120_000 },
  async (context) => {
    const notice = createNotice();
    await server.publish(notice);
    const fireAt = await insertPushReminders(server.pool, [notice], REMINDER_COUNT);

    // The relay stops answering the first worker partway through its batch.
    const messages = { first: [], second: [] };
    const relay = Fastify({ forceCloseConnections: true });
    relay.post('/:worker', ({ params: { worker }, body }, reply) => {
      if (worker === 'first' && messages.first.length === ANSWERED_COUNT) return;
      messages[worker].push(body);
      reply.send();
    });
    const relayOrigin = await relay.listen({ host: '127.0.0.1', port: 0 });
    context.after(() => relay.close());

    function startWorker(name) {
      const workerArguments = [server.databaseUrl, `${relayOrigin}/${name}`, fireAt];
      const worker = fork(new URL('../support/reminderWorker.js', import.meta.url), workerArguments, { execArgv: [] });
      context.after(() => worker.kill('SIGKILL'));
      return worker;
    }
    async function waitUntil(isMet) {
      while (!(await isMet())) await sleep(20, undefined, { signal: context.signal });
    }
    const hasNoRows = async (condition) =>
      (await server.pool.query(`SELECT FROM reminders WHERE ${condition}`)).rowCount === 0;

    const firstWorker = startWorker('first');
    await waitUntil(() => messages.first.length === ANSWERED_COUNT);
    const secondWorker = startWorker('second');
    // Either process can take a delivery job, and one that is already delivering ignores it.
    await waitUntil(async () => {
      await server.pool.query("SELECT graphile_worker.add_job('deliverNotifications', job_key => 'test')");
      return messages.second.length > 0;
    });
    firstWorker.kill('SIGKILL');
    await once(firstWorker, 'exit');

    await waitUntil(async () => {
      const { rowCount } = await server.pool.query("SELECT FROM reminders WHERE state = 'SCHEDULED'");
      return rowCount === BATCH_SIZE;
    });
    const listTokens = () => [...messages.first, ...messages.second].map(({ token }) => token);
    assert.equal(new Set(listTokens()).size, listTokens().length, 'a leased reminder was pushed twice');

    secondWorker.send(fireAt + LEASE_MS);
    await once(secondWorker, 'message');
    await waitUntil(() => hasNoRows("state <> 'SENT'"));
    assert.equal(new Set(listTokens()).size, REMINDER_COUNT);
    assert.equal(listTokens().length, REMINDER_COUNT + ANSWERED_COUNT);
    for (const { token, payload } of messages.first) {
      assert.equal(messages.second.find((message) => message.token === token).payload.id, payload.id);
    }
  },
);
