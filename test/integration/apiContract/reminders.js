import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getReminderId } from '@munpae/domain';
import { createApiClient } from '../../support/api.js';
import { createMultiWindowNotice, createNotice } from '../../support/notices.js';

const putReminder = (client, body) => client.sendRequest('/reminders', { method: 'PUT', body });
const putDevice = (client, body) => client.sendRequest(`/devices/${client.installId}`, { method: 'PUT', body });
const deleteReminder = (client, id) => client.sendRequest(`/reminders/${encodeURIComponent(id)}`, { method: 'DELETE' });

async function summarizeReminders(client) {
  const { body } = await client.sendRequest('/reminders');
  return body.reminders.map(({ noticeId, fireAt, state }) => `${noticeId} ${fireAt} ${state}`);
}

export function defineReminderTests(fixture) {
  test('creates a reminder idempotently, by id or alias, and cancels it idempotently', async () => {
    const { api, client } = fixture;
    await api.publish([createNotice({ aliases: ['LH:1001', 'MYHOME:rental-7'] })]);
    const { body } = await putReminder(client, { noticeId: 'MYHOME:rental-7', offsetDays: 7 });
    assert.equal(body.id, getReminderId({ installId: client.installId, noticeId: 'LH:1001', offsetDays: 7 }));
    assert.deepEqual((await putReminder(client, { noticeId: 'LH:1001', offsetDays: 7 })).body, body);
    assert.deepEqual(await summarizeReminders(client), ['LH:1001 2027-01-10T00:00:00.000Z SCHEDULED']);

    for (const id of [body.id, body.id, 'unknown']) assert.equal((await deleteReminder(client, id)).status, 204);
    assert.deepEqual(await summarizeReminders(client), ['LH:1001 2027-01-10T00:00:00.000Z CANCELLED']);
  });

  test('applies the window, the reminder time and the push token to a reminder', async () => {
    const { api, client } = fixture;
    await api.publish([createMultiWindowNotice()]);
    const created = await putReminder(client, { noticeId: 'LH:2001', offsetDays: 1, windowId: 'special' });
    assert.deepEqual([created.body.fireAt, created.body.channel], ['2027-01-17T00:00:00.000Z', 'LOCAL']);

    const [updated] = (await putDevice(client, { pushToken: 'token-1', reminderTime: '20:30' })).body.reminders;
    assert.deepEqual([updated.fireAt, updated.channel], ['2027-01-17T11:30:00.000Z', 'PUSH']);
    const { body } = await putDevice(client, { notificationsEnabled: false });
    assert.deepEqual([body.reminderTime, body.channel], ['20:30', 'LOCAL']);
  });

  test('a reminder follows a new deadline, a merge and a withdrawal', async () => {
    const { api, client } = fixture;
    const survivor = createNotice({ id: 'LH:1', applyEnd: '2027-01-25' });
    await api.publish([survivor, createNotice({ id: 'GH:2' })]);
    await putReminder(client, { noticeId: 'GH:2', offsetDays: 3 });

    await api.publish([createNotice({ id: 'GH:2', applyEnd: '2027-01-20' })]);
    assert.deepEqual(await summarizeReminders(client), ['GH:2 2027-01-17T00:00:00.000Z SCHEDULED']);
    survivor.aliases.push('GH:2');
    await api.publish([survivor, createNotice({ id: 'GH:2', mergedIntoId: 'LH:1' })]);
    assert.deepEqual(await summarizeReminders(client), ['LH:1 2027-01-22T00:00:00.000Z SCHEDULED']);
    await api.publish([{ ...survivor, withdrawn: true }]);
    assert.deepEqual(await summarizeReminders(client), ['LH:1 2027-01-22T00:00:00.000Z CANCELLED']);
  });

  test('refuses a reminder that cannot fire, naming the cause, unless allowInactive is set', async () => {
    const { api, client } = fixture;
    await api.publish([
      createNotice({ id: 'LH:1', applyEnd: '2027-01-09' }),
      createNotice({ id: 'LH:2', withdrawn: true }),
    ]);
    const cases = [
      [{ noticeId: 'LH:9', offsetDays: 1 }, 404, 'NOTICE_NOT_FOUND'],
      [{ noticeId: 'LH:2', offsetDays: 1 }, 409, 'NOTICE_WITHDRAWN'],
      [{ noticeId: 'LH:1', offsetDays: 3 }, 422, 'FIRE_AT_IN_PAST'],
      [{ noticeId: 'LH:1', offsetDays: 1, windowId: 'special' }, 422, 'WINDOW_NOT_FOUND'],
      [{ noticeId: 'LH:1', offsetDays: 1, kind: 'CONTRACT' }, 422, 'DATE_UNKNOWN'],
    ];
    for (const [request, ...expected] of cases) {
      const { status, body } = await putReminder(client, request);
      assert.deepEqual([status, body.code], expected);
    }
    assert.deepEqual(await summarizeReminders(client), []);

    for (const [request] of cases) await putReminder(client, { ...request, allowInactive: true });
    assert.deepEqual(await summarizeReminders(client), [
      'LH:1 2027-01-06T00:00:00.000Z CANCELLED',
      'LH:1 2027-01-08T00:00:00.000Z SCHEDULED',
      'LH:2 2027-01-16T00:00:00.000Z CANCELLED',
      'LH:1 null CANCELLED',
    ]);
  });

  test('keeps the kinds of one offset apart, and records a delivery that the device reports', async () => {
    const { api, client } = fixture;
    await api.publish([createNotice({ documentEnd: '2027-02-05' })]);
    const request = { noticeId: 'LH:1001', offsetDays: 1 };
    await putReminder(client, { ...request, deliveredDeadline: '2027-01-17' });
    await deleteReminder(client, (await putReminder(client, { ...request, kind: 'DOCUMENTS' })).body.id);
    assert.deepEqual(await summarizeReminders(client), [
      'LH:1001 2027-01-16T00:00:00.000Z SENT',
      'LH:1001 2027-02-04T00:00:00.000Z CANCELLED',
    ]);
    assert.equal((await putReminder(client, { ...request, kind: 'WINNERS' })).status, 400);
  });

  test("an install can delete its own data, and can neither read nor change another's", async () => {
    const { api, client } = fixture;
    const otherClient = createApiClient(api.origin);
    const devicePath = `/devices/${client.installId}`;
    await api.publish([createNotice()]);
    const { body } = await putReminder(client, { noticeId: 'LH:1001', offsetDays: 1 });

    assert.deepEqual(await summarizeReminders(otherClient), []);
    await deleteReminder(otherClient, body.id);
    assert.equal((await otherClient.sendRequest(devicePath, { method: 'DELETE' })).status, 403);
    assert.equal((await otherClient.sendRequest(devicePath, { method: 'PUT', body: {} })).status, 403);
    assert.deepEqual(await summarizeReminders(client), ['LH:1001 2027-01-16T00:00:00.000Z SCHEDULED']);

    const headers = { 'x-install-id': client.installId.toUpperCase() };
    assert.equal((await client.sendRequest(devicePath, { method: 'DELETE', headers })).status, 204);
    assert.deepEqual(await summarizeReminders(client), []);
  });
}
