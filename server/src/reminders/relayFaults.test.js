import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@munpae/domain';
import Fastify from 'fastify';
import { insertPushReminders } from '../../../test/support/dueReminders.js';
import { createNotice } from '../../../test/support/notices.js';
import { setUpReminderServer } from '../../../test/support/reminderServer.js';
import { MAX_ATTEMPT_COUNT } from './attempts.js';
import { createReminderJobs } from './jobs.js';
import { createRelayGateway } from './relayGateway.js';

const server = setUpReminderServer();

/** Starts a relay with the route handler `handlePush`, and returns a gateway to it. */
async function startRelay(context, handlePush, { credentials = '', ...options } = {}) {
  const relay = Fastify({ forceCloseConnections: true });
  relay.post('/push', handlePush);
  const origin = await relay.listen({ host: '127.0.0.1', port: 0, backlog: 1024 });
  context.after(() => relay.close());
  return createRelayGateway({ relayUrl: `${origin.replace('//', `//${credentials}`)}/push?app=1`, ...options });
}

async function createDueReminders(count) {
  const notice = createNotice();
  await server.publish(notice);
  server.now = await insertPushReminders(server.pool, [notice], count);
}

const countRows = async (fromClause) => (await server.pool.query(`SELECT FROM ${fromClause}`)).rowCount;

test('the gateway posts the message and maps the status, without leaking the token', async (context) => {
  const requests = [];
  function handlePush({ body, headers, query }, reply) {
    requests.push([body, headers.authorization, query.app]);
    if (body.payload.status) reply.code(body.payload.status).send();
  }
  const { send } = await startRelay(context, handlePush, { credentials: 'munpae:a%40b@', timeoutMs: 2000 });
  assert.equal(await send('secret', { status: 202 }), 'SENT');
  assert.deepEqual(requests, [[{ token: 'secret', payload: { status: 202 } }, `Basic ${btoa('munpae:a@b')}`, '1']]);
  assert.equal(await send('secret', { status: 410 }), 'INVALID_TOKEN');
  for (const status of [302, 404, 429, 500, null]) {
    const error = await send('secret', { status }).then(assert.fail, (reason) => reason);
    const expectedMessage = `Push relay request failed: ${status ? `HTTP ${status}` : 'UND_ERR_HEADERS_TIMEOUT'}`;
    assert.deepEqual([error.message, { ...error }, error.cause], [expectedMessage, {}, undefined]);
  }
});

test('a slow relay has every concurrent push in flight, so none spends its timeout in a queue', async (context) => {
  const replies = [];
  const { send } = await startRelay(context, (_request, reply) => {
    if (replies.push(reply) === 800) replies.forEach((pendingReply) => pendingReply.send());
  });
  const results = await Promise.all(Array.from({ length: 800 }, () => send('token', {})));
  assert.deepEqual(new Set(results), new Set(['SENT']));
});

test('a relay that briefly answers 410 to everything costs no token and no reminder', async (context) => {
  await createDueReminders(1000);
  let statusCode = 410;
  const pushGateway = await startRelay(context, (_request, reply) => void reply.code(statusCode).send());
  assert.equal((await server.deliver({ pushGateway })).retriedCount, 1000);
  assert.equal(await countRows("devices WHERE channel = 'PUSH'"), 1000);

  statusCode = 200;
  server.now += MINUTE_MS;
  assert.equal((await server.deliver({ pushGateway })).pushedCount, 1000);
});

test('3,000 pushes pass a relay that takes 100 a second in 30 seconds, once each', async (context) => {
  await createDueReminders(3000);
  const tokens = [];
  let capacity;
  const pushGateway = await startRelay(context, ({ body }, reply) => {
    if ((capacity -= 1) < 0) reply.code(429).header('retry-after', 1);
    else tokens.push(body.token);
    reply.send();
  });
  for (let second = 0; second < 30; second += 1, server.now += 1000) {
    capacity = 100;
    await server.deliver({ pushGateway });
    assert.ok(capacity >= -100, 'a batch was sent after the relay had named a delay');
  }
  assert.deepEqual([tokens.length, new Set(tokens).size], [3000, 3000]);
});

test('the delivery job sends nothing before Retry-After, and throttling uses up no attempt', async (context) => {
  await createDueReminders(201);
  let requestCount = 0;
  const pushGateway = await startRelay(context, (_request, reply) => {
    requestCount += 1;
    reply.code(503).header('retry-after', new Date(Date.now() + 10 * MINUTE_MS).toUTCString());
    reply.send();
  });
  const { deliverNotifications } = createReminderJobs({ ...server, logger: { warn() {} }, pushGateway }).taskList;
  await server.pool.query('UPDATE reminders SET attempt_count = $1', [MAX_ATTEMPT_COUNT - 1]);
  const requestCounts = [];
  for (const durationMs of [0, 9 * MINUTE_MS, HOUR_MS]) {
    server.now += durationMs;
    await deliverNotifications({}, { addJob: async () => {} });
    requestCounts.push(requestCount);
  }
  assert.deepEqual(requestCounts, [200, 200, 400]);
  assert.equal(await countRows(`reminders WHERE state = 'SCHEDULED' AND attempt_count < ${MAX_ATTEMPT_COUNT}`), 201);
});
