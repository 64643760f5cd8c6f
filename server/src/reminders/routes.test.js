import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getReminderId } from '@munpae/domain';
import { createMultiWindowNotice, createNotice } from '../../../test/support/notices.js';
import { parseKoreaTime, setUpReminderServer } from '../../../test/support/reminderServer.js';
import { purgeExpiredData } from './purge.js';
import { MAX_SCHEDULED_REMINDERS } from './requests.js';

const server = setUpReminderServer();
const notice = createNotice({ aliases: ['LH:1001', 'MYHOME:rental-7'] });

const countRows = async (table) => (await server.db.selectFrom(table).select('installId').execute()).length;

test('PUT /reminders needs neither a device nor a gateway, accepts an alias and is idempotent', async () => {
  await server.reset({ hasGateway: false });
  await server.publish(notice);
  const client = server.createClient();
  const responses = await Promise.all(notice.aliases.map((alias) => client.putReminder(alias, 7)));
  assert.deepEqual(responses[0], responses[1]);
  const { id, noticeId, fireAt, state, channel } = responses[0].body;
  assert.equal(id, getReminderId({ installId: client.installId, noticeId: notice.id, offsetDays: 7 }));
  assert.deepEqual([noticeId, fireAt, state, channel], [notice.id, '2027-01-10T00:00:00.000Z', 'SCHEDULED', 'LOCAL']);
  assert.deepEqual(await client.listReminders(), [responses[0].body]);
  assert.equal((await client.putDevice({ pushToken: 'token' })).body.channel, 'LOCAL');

  server.now = parseKoreaTime('2027-01-10 09:01');
  assert.deepEqual(await client.putReminder(notice.id, 7), responses[0]);
});

test('the window defaults to the earliest deadline, and another can be chosen', async () => {
  await server.publish(createMultiWindowNotice());
  const client = server.createClient();
  for (const [windowId, fireAt] of [
    [undefined, '2027-01-17T00:00:00.000Z'],
    ['pre-subscription', '2027-01-14T00:00:00.000Z'],
    ['FINAL', '2027-01-19T00:00:00.000Z'],
  ]) {
    assert.equal((await client.putReminder('LH:2001', 1, windowId)).body.fireAt, fireAt);
  }
});

test('device settings reach existing reminders, and omitted ones are kept', async () => {
  await server.publish(notice);
  const client = server.createClient();
  await client.putReminder(notice.id, 1);
  for (const [settings, channel] of [
    [{ reminderTime: '20:30' }, 'LOCAL'],
    [{ pushToken: 'token' }, 'PUSH'],
    [{ notificationsEnabled: false }, 'LOCAL'],
    [{ notificationsEnabled: true, defaultOffsets: [7, 1] }, 'PUSH'],
    [{ pushToken: null }, 'LOCAL'],
  ]) {
    const [reminder] = (await client.putDevice(settings)).body.reminders;
    assert.deepEqual([reminder.fireAt, reminder.channel], ['2027-01-16T11:30:00.000Z', channel]);
  }
});

test('DELETE cancels idempotently, and the reminder can be chosen again', async () => {
  await server.publish(notice);
  const client = server.createClient();
  const { id } = (await client.putReminder(notice.id, 3)).body;
  for (const path of [id, encodeURIComponent(id), 'unknown']) {
    assert.equal((await client.sendRequest('DELETE', `/reminders/${path}`)).status, 204);
  }
  await server.publish({ ...notice, applyEnd: '2027-01-25' });
  assert.equal((await client.listReminders())[0].state, 'CANCELLED');
  const { state, fireAt } = (await client.putReminder(notice.id, 3)).body;
  assert.deepEqual([state, fireAt], ['SCHEDULED', '2027-01-22T00:00:00.000Z']);
});

test("one install can neither read nor change another's data", async () => {
  await server.publish(notice);
  const [owner, other] = [server.createClient(), server.createClient()];
  const reminder = (await owner.putReminder(notice.id, 3)).body;
  assert.deepEqual(await other.listReminders(), []);
  await other.sendRequest('DELETE', `/reminders/${reminder.id}`);
  assert.equal((await other.sendRequest('PUT', `/devices/${owner.installId}`, { reminderTime: '01:00' })).status, 403);
  assert.equal((await other.sendRequest('DELETE', `/devices/${owner.installId}`)).status, 403);
  assert.deepEqual(await owner.listReminders(), [reminder]);
  assert.equal(await countRows('devices'), 1);
});

test('each refusal names its cause and stores nothing', async () => {
  await server.publish(
    notice,
    createNotice({ id: 'LH:2', withdrawn: true }),
    createNotice({ id: 'LH:3', applyEnd: '2027-01-09' }),
  );
  const { putReminder, putDevice } = server.createClient();
  for (const [response, expectedStatus, expectedCode, pattern] of [
    [await putReminder('LH:404', 1), 404, 'NOTICE_NOT_FOUND', /noticeId/],
    [await putReminder('LH:2', 1), 409, 'NOTICE_WITHDRAWN', /withdrawn/],
    [await putReminder('LH:3', 3), 422, 'FIRE_AT_IN_PAST', /fireAt/],
    [await putReminder(notice.id, 1, 'unknown'), 422, 'WINDOW_NOT_FOUND', /windowId/],
    [await putReminder(notice.id, 2), 400, 'INVALID_PARAMETER', /offsetDays/],
    [await putReminder('LH:\u0000', 1), 400, 'INVALID_PARAMETER', /noticeId/],
    [await putDevice({ reminderTime: '24:00' }), 400, 'INVALID_PARAMETER', /reminderTime/],
    [await putDevice({ pushToken: 'x'.repeat(20_000) }), 413, 'BODY_TOO_LARGE', /body/],
  ]) {
    assert.deepEqual([response.status, response.body.code], [expectedStatus, expectedCode]);
    assert.match(response.body.message, pattern);
  }
  assert.equal(await countRows('devices'), 0);
});

test('concurrent requests cannot exceed the limit per install', async () => {
  const notices = Array.from({ length: MAX_SCHEDULED_REMINDERS + 4 }, (_, index) =>
    createNotice({ id: `LH:${index}` }),
  );
  await server.publish(...notices);
  const client = server.createClient();
  await client.putReminder('LH:0', 1);
  await server.pool.query(
    `INSERT INTO reminders (install_id, notice_id, offset_days, deadline_date, fire_at, state, next_attempt_at)
     SELECT install_id, unnest($1::text[]), offset_days, deadline_date, fire_at, state, fire_at FROM reminders`,
    [notices.slice(1, -6).map(({ id }) => id)],
  );
  const responses = await Promise.all(notices.slice(-6).map(({ id }) => client.putReminder(id, 1)));
  assert.equal(responses.filter(({ body }) => body.code === 'TOO_MANY_REMINDERS').length, 4);
  assert.equal((await client.putReminder('LH:0', 1)).status, 200);
});

test('DELETE /devices removes everything stored for the install', async () => {
  await server.publish(notice);
  const client = server.createClient();
  await client.putDevice({ pushToken: 'token' });
  await client.putReminder(notice.id, 1);
  await server.publish({ ...notice, applyEnd: '2027-01-25' });
  assert.equal((await client.sendRequest('DELETE', `/devices/${client.installId.toUpperCase()}`)).status, 204);
  assert.deepEqual(await Promise.all(['devices', 'reminders', 'changeNotifications'].map(countRows)), [0, 0, 0]);
});

test('the purge removes installs idle for a year, unless they have a scheduled reminder', async () => {
  await server.publish(notice, createNotice({ id: 'LH:2', applyEnd: '2028-06-30' }));
  const [idle, waiting, active] = [server.createClient(), server.createClient(), server.createClient()];
  await Promise.all([idle.putReminder(notice.id, 1), waiting.putReminder('LH:2', 1), active.putReminder(notice.id, 1)]);
  server.now = parseKoreaTime('2027-06-01 09:00');
  await active.putDevice({});
  await server.deliver();
  const counts = await purgeExpiredData(server.db, parseKoreaTime('2028-02-01 04:20'));
  assert.deepEqual(counts, { deviceCount: 1, reminderCount: 1 });
  const devices = await server.db.selectFrom('devices').select('installId').execute();
  assert.deepEqual(new Set(devices.map(({ installId }) => installId)), new Set([waiting.installId, active.installId]));
});
