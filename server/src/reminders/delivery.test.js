import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@munpae/domain';
import Fastify from 'fastify';
import { insertPushReminders } from '../../../test/support/dueReminders.js';
import { createNotice } from '../../../test/support/notices.js';
import { parseKoreaTime, setUpReminderServer } from '../../../test/support/reminderServer.js';
import { MAX_ATTEMPT_COUNT } from './delivery.js';
import { createRelayGateway } from './relayGateway.js';
import { getReminderReport } from './report.js';

const server = setUpReminderServer();
const notice = createNotice();
const FIRE_AT = parseKoreaTime('2027-01-10 09:00');
const failingGateway = { send: () => Promise.reject(new Error('Unavailable')) };

async function createDueReminder(settings = { pushToken: 'token' }) {
  await server.publish(notice);
  const client = server.createClient();
  await client.putDevice(settings);
  await client.putReminder(notice.id, 7);
  server.now = FIRE_AT;
  return { ...client, getReminder: async () => (await client.listReminders())[0] };
}

test('pushes a reminder at its time, once, also after the time is moved to later that day', async () => {
  const client = await createDueReminder();
  server.now = FIRE_AT - 1;
  assert.equal((await server.deliver()).pushedCount, 0);
  server.now = FIRE_AT;
  await server.deliver();
  await client.putDevice({ reminderTime: '20:00' });
  server.now += 12 * HOUR_MS;
  await server.deliver();
  const payload = {
    id: 'reminder:LH:1001:7:2027-01-17',
    kind: 'REMINDER',
    noticeId: 'LH:1001',
    title: 'D-7 · 수원 새빛마을 행복주택 입주자 모집',
    body: '1.17(일) 17:00까지 접수 · 7일 남았어요',
    expiresAt: '2027-01-17T08:00:00.000Z',
  };
  assert.deepEqual(server.pushGateway.sentMessages, [{ token: 'token', payload }]);
  assert.equal((await client.getReminder()).state, 'SENT');
});

test('after an outage it pushes the true days left', async () => {
  await createDueReminder();
  server.now = parseKoreaTime('2027-01-17 16:59');
  await server.deliver();
  assert.match(server.pushGateway.sentMessages[0].payload.title, /^D-Day/);
});

test('never pushes after the closing time', async () => {
  const client = await createDueReminder();
  server.now = parseKoreaTime('2027-01-17 17:00');
  assert.equal((await server.deliver()).pushedCount, 0);
  assert.equal((await client.getReminder()).state, 'CANCELLED');
});

for (const [name, settings, expectedState] of [
  ['had no token', {}, 'SENT'],
  ['had notifications off', { pushToken: 'token', notificationsEnabled: false }, 'CANCELLED'],
]) {
  test(`does not push a reminder that came due while the device ${name}`, async () => {
    const client = await createDueReminder(settings);
    await client.putDevice({ pushToken: 'token', notificationsEnabled: true });
    assert.equal((await server.deliver()).pushedCount, 0);
    assert.equal((await client.getReminder()).state, expectedState);
  });
}

test('retries with a growing delay, then fails, and the report shows both', async () => {
  const client = await createDueReminder();
  const retryCounts = [];
  for (const minuteCount of [0, 0, 1, 2, 3]) {
    server.now = FIRE_AT + minuteCount * MINUTE_MS;
    retryCounts.push((await server.deliver({ pushGateway: failingGateway })).retriedCount);
  }
  assert.deepEqual(retryCounts, [1, 0, 1, 0, 1]);
  const expectedReport = { scheduledCount: 1, overdueCount: 1, failedCount: 0, delayMs: 3 * MINUTE_MS };
  assert.deepEqual(await getReminderReport(server.db, server.now), expectedReport);

  for (let attemptCount = 3; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    server.now += HOUR_MS;
    await server.deliver({ pushGateway: failingGateway });
  }
  assert.equal((await client.getReminder()).state, 'FAILED');
  assert.equal((await getReminderReport(server.db, server.now)).failedCount, 1);
});

test('a worker without a gateway leaves a push to one that has it', async () => {
  await createDueReminder();
  assert.equal((await server.deliver({ pushGateway: undefined })).retriedCount, 1);
  server.now += MINUTE_MS;
  assert.equal((await server.deliver()).pushedCount, 1);
});

test('clears an invalid token and accepts only a different one', async () => {
  const client = await createDueReminder();
  server.pushGateway.invalidTokens.add('token');
  await server.deliver();
  const { state, channel } = await client.getReminder();
  assert.deepEqual([state, channel], ['FAILED', 'LOCAL']);
  assert.equal((await client.putDevice({ pushToken: 'token' })).body.channel, 'LOCAL');
  assert.equal((await client.putDevice({ pushToken: 'new-token' })).body.channel, 'PUSH');
});

test('keeps a token that replaced the invalid one during the send', async () => {
  const client = await createDueReminder();
  const send = () => client.putDevice({ pushToken: 'new-token' }).then(() => 'INVALID_TOKEN');
  await server.deliver({ pushGateway: { send } });
  assert.equal((await client.getReminder()).channel, 'PUSH');
});

test('keeps a reminder scheduled if its deadline moves during the send', async () => {
  const client = await createDueReminder();
  await server.deliver({ pushGateway: { send: () => server.publish({ ...notice, applyEnd: '2027-01-25' }) } });
  const { state, fireAt } = await client.getReminder();
  assert.deepEqual([state, fireAt], ['SCHEDULED', '2027-01-18T00:00:00.000Z']);
});

test('concurrent runs push each of several batches once', async () => {
  await server.publish(notice);
  server.now = await insertPushReminders(server.pool, [notice], 1500);
  await Promise.all([server.deliver(), server.deliver()]);
  const tokens = server.pushGateway.sentMessages.map(({ token }) => token);
  assert.deepEqual([tokens.length, new Set(tokens).size], [1500, 1500]);
});

test('the relay gateway posts the message and maps the status, without leaking the token', async (context) => {
  const relay = Fastify({ forceCloseConnections: true });
  const bodies = [];
  relay.post('/', ({ body }, reply) => {
    bodies.push(body);
    reply.code(body.payload.status).send();
  });
  const { send } = createRelayGateway({ relayUrl: await relay.listen({ host: '127.0.0.1', port: 0 }) });
  context.after(() => relay.close());
  assert.equal(await send('secret', { status: 202 }), 'SENT');
  assert.deepEqual(bodies, [{ token: 'secret', payload: { status: 202 } }]);
  assert.equal(await send('secret', { status: 410 }), 'INVALID_TOKEN');
  for (const status of [302, 404, 429, 500]) {
    await assert.rejects(send('secret', { status }), (error) => {
      assert.deepEqual(
        [error.message, { ...error }, error.cause],
        [`Push relay request failed: HTTP ${status}`, {}, undefined],
      );
      return true;
    });
  }
});
