// The app's stores, the API, PostgreSQL and the delivery job, with a relay that is reached over HTTP.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@munpae/domain';
import Fastify from 'fastify';
import { createRelayGateway } from '../../server/src/reminders/relayGateway.js';
import { createNotice } from '../support/notices.js';
import { startDevice } from '../support/reminderDevice.js';
import { parseKoreaTime, setUpReminderServer } from '../support/reminderServer.js';

const PUSH_TOKEN = 'native-token';
const server = setUpReminderServer();
const notice = createNotice();

/** Starts a relay that answers `relay.status`, and a phone with D-7 and D-1 reminders. */
async function setUpRelay(context) {
  const relay = { status: 202, requests: [] };
  const app = Fastify({ forceCloseConnections: true });
  app.post('/push', ({ headers, body }, reply) => {
    relay.requests.push({ authorization: headers.authorization, ...body });
    reply.code(relay.status).send();
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  context.after(() => app.close());
  const pushGateway = createRelayGateway({ relayUrl: `${origin.replace('//', '//munpae:secret@')}/push` });

  await server.publish(notice);
  const device = await startDevice(server, { pushToken: PUSH_TOKEN });
  await device.updateSettings({ language: 'ko' });
  await device.setReminders(notice, [7, 1]);

  /** Moves the clock with the app closed, and returns the requests that the relay received. */
  async function deliverAt(timestamp) {
    server.now = timestamp;
    device.notifications.fireDueNotifications();
    await server.deliver({ pushGateway });
    return relay.requests.splice(0);
  }
  return { relay, device, deliverAt };
}

test('a reminder reaches the relay once, in the documented form, and the phone does not repeat it', async (context) => {
  const { device, deliverAt } = await setUpRelay(context);
  assert.deepEqual(await deliverAt(parseKoreaTime('2027-01-10 08:59')), []);
  assert.deepEqual(await deliverAt(parseKoreaTime('2027-01-10 09:00')), [
    {
      authorization: `Basic ${btoa('munpae:secret')}`,
      token: PUSH_TOKEN,
      payload: {
        id: 'reminder:LH:1001:7:2027-01-17',
        kind: 'REMINDER',
        noticeId: 'LH:1001',
        title: `D-7 · ${notice.title}`,
        body: '1.17(일) 17:00까지 접수 · 7일 남았어요',
        expiresAt: '2027-01-17T08:00:00.000Z',
      },
    },
  ]);
  await device.restart();
  assert.deepEqual(await deliverAt(server.now + HOUR_MS), []);
  assert.deepEqual(device.notifications.displayed, []);
});

test('a changed deadline is pushed once and moves the reminders, without a sync', async (context) => {
  const { deliverAt } = await setUpRelay(context);
  server.now += HOUR_MS;
  await server.publish({ ...notice, applyEnd: '2027-01-20' });
  const changes = await deliverAt(server.now + MINUTE_MS);
  assert.deepEqual(
    changes.map(({ payload }) => payload.kind),
    ['DEADLINE_CHANGED'],
  );
  assert.match(changes[0].payload.body, /1\.20\(수\)/);
  assert.deepEqual(await deliverAt(parseKoreaTime('2027-01-10 09:00')), []);
  const reminders = await deliverAt(parseKoreaTime('2027-01-13 09:00'));
  assert.deepEqual(
    reminders.map(({ payload }) => payload.id),
    ['reminder:LH:1001:7:2027-01-20'],
  );
});

test('after a 500 the same request is repeated until it succeeds', async (context) => {
  const { relay, deliverAt } = await setUpRelay(context);
  relay.status = 500;
  const failedRequests = await deliverAt(parseKoreaTime('2027-01-10 09:00'));
  assert.equal(failedRequests.length, 1);
  relay.status = 200;
  assert.deepEqual(await deliverAt(server.now + 2 * MINUTE_MS), failedRequests);
  assert.deepEqual(await deliverAt(server.now + HOUR_MS), []);
});

test('after a 410 the next sync shows the missed reminder, and the phone delivers the later one', async (context) => {
  const { relay, device, deliverAt } = await setUpRelay(context);
  relay.status = 410;
  await deliverAt(parseKoreaTime('2027-01-10 09:00'));
  server.now += MINUTE_MS;
  await device.restart();
  assert.deepEqual(await deliverAt(parseKoreaTime('2027-01-16 09:00')), []);
  assert.deepEqual(
    device.notifications.displayed.map(({ id }) => id),
    ['reminder:LH:1001:7:2027-01-17', 'reminder:LH:1001:1:2027-01-17'],
  );
});
