import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@munpae/domain';
import { insertPushReminders } from '../../../test/support/dueReminders.js';
import { createNotice } from '../../../test/support/notices.js';
import { parseKoreaTime, setUpReminderServer } from '../../../test/support/reminderServer.js';
import { MAX_ATTEMPT_COUNT, MAX_REJECTED_ATTEMPT_COUNT } from './attempts.js';
import { REJECTION_COOLDOWN_MS } from './pushTokens.js';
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

test('a rejected token hands the device to the local channel, and can be registered again after a week', async () => {
  const client = await createDueReminder();
  server.pushGateway.invalidTokens.add('token');
  await server.deliver();
  assert.equal((await client.getReminder()).channel, 'LOCAL');
  server.now += REJECTION_COOLDOWN_MS - 1;
  assert.equal((await client.putDevice({ pushToken: 'token' })).body.channel, 'LOCAL');
  server.now += 1;
  assert.equal((await client.putDevice({ pushToken: 'token' })).body.channel, 'PUSH');
});

test('a new token replaces a rejected one at once', async () => {
  const client = await createDueReminder();
  server.pushGateway.invalidTokens.add('token');
  await server.deliver();
  assert.equal((await client.putDevice({ pushToken: 'new-token' })).body.channel, 'PUSH');
});

for (const [name, isPermanent, expectedState, expectedPushCount] of [
  ['are pushed if the rejection was wrong', false, 'SENT', 2],
  ['fail, and never count as sent, if it is invalid', true, 'FAILED', 0],
]) {
  test(`until the device registers again, the reminders of a rejected token ${name}`, async () => {
    const client = await createDueReminder();
    await client.putReminder(notice.id, 1);
    server.pushGateway.invalidTokens.add('token');
    await server.deliver();
    if (!isPermanent) server.pushGateway.invalidTokens.clear();
    for (const fireAt of [FIRE_AT, parseKoreaTime('2027-01-16 09:00')]) {
      for (let attemptIndex = 0; attemptIndex < MAX_REJECTED_ATTEMPT_COUNT; attemptIndex += 1) {
        server.now = fireAt + attemptIndex * HOUR_MS;
        await server.deliver();
      }
    }
    const states = (await client.listReminders()).map(({ state }) => state);
    assert.deepEqual(
      [states, server.pushGateway.sentMessages.length],
      [[expectedState, expectedState], expectedPushCount],
    );
  });
}

test('a push token belongs to the install that registered it last', async () => {
  const client = await createDueReminder();
  const otherClients = [server.createClient(), server.createClient()];
  const responses = await Promise.all(otherClients.map(({ putDevice }) => putDevice({ pushToken: 'token' })));
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200],
  );
  assert.equal((await server.pool.query("SELECT FROM devices WHERE push_token = 'token'")).rowCount, 1);
  assert.deepEqual([(await client.getReminder()).channel, (await server.deliver()).pushedCount], ['LOCAL', 0]);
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
