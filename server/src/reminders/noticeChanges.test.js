import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMultiWindowNotice, createNotice } from '../../../test/support/notices.js';
import { parseKoreaTime, setUpReminderServer } from '../../../test/support/reminderServer.js';

const server = setUpReminderServer();
const notice = createNotice();
const sale = createMultiWindowNotice();

async function followNotice(followedNotice, offsets, windowId) {
  await server.publish(followedNotice);
  const client = server.createClient();
  await client.putDevice({ pushToken: client.installId, locale: 'en' });
  for (const offsetDays of offsets) await client.putReminder(followedNotice.id, offsetDays, windowId);
  return client;
}

const describeReminders = async (client) =>
  (await client.listReminders()).map(
    ({ noticeId, offsetDays, fireAt, state }) => `${noticeId} D-${offsetDays} ${fireAt.slice(5, 10)} ${state}`,
  );

async function deliverChanges() {
  await server.deliver();
  const changes = server.pushGateway.sentMessages.splice(0).filter(({ payload }) => payload.kind !== 'REMINDER');
  return changes.map(({ payload }) => payload.body.split('\n')[1]);
}

test('a new deadline schedules sent reminders again, cancels passed ones and is pushed once', async () => {
  const client = await followNotice(notice, [7, 3, 1]);
  server.now = parseKoreaTime('2027-01-10 09:00');
  await server.deliver();

  await server.publish({ ...notice, applyEnd: '2027-01-20' });
  assert.deepEqual(await describeReminders(client), [
    'LH:1001 D-7 01-13 SCHEDULED',
    'LH:1001 D-3 01-17 SCHEDULED',
    'LH:1001 D-1 01-19 SCHEDULED',
  ]);
  assert.deepEqual(await deliverChanges(), ['Sun, Jan 17 17:00 → Wed, Jan 20 17:00 · 10 days left']);
  assert.equal((await client.listReminders())[0].notifiedDeadline, '2027-01-20');

  await server.publish({ ...notice, applyEnd: '2027-01-12' });
  assert.deepEqual(await describeReminders(client), [
    'LH:1001 D-7 01-05 CANCELLED',
    'LH:1001 D-3 01-09 CANCELLED',
    'LH:1001 D-1 01-11 SCHEDULED',
  ]);
  assert.equal((await deliverChanges()).length, 1);
  await server.publish({ ...notice, applyEnd: '2027-01-12', units: 1 });
  assert.deepEqual(await deliverChanges(), []);
});

test('changes that precede the push collapse into one, or into none when they cancel out', async () => {
  await followNotice(notice, [1]);
  for (const applyEnd of ['2027-01-20', '2027-01-17']) await server.publish({ ...notice, applyEnd });
  assert.deepEqual(await deliverChanges(), []);
  for (const applyEnd of ['2027-01-20', '2027-01-22']) await server.publish({ ...notice, applyEnd });
  assert.deepEqual(await deliverChanges(), ['Sun, Jan 17 17:00 → Fri, Jan 22 17:00 · 15 days left']);
});

test('a change published during the push of another is pushed next', async () => {
  await followNotice(notice, [1]);
  await server.publish({ ...notice, applyEnd: '2027-01-20' });
  await server.deliver({ pushGateway: { send: () => server.publish({ ...notice, applyEnd: '2027-01-22' }) } });
  assert.deepEqual(await deliverChanges(), ['Wed, Jan 20 17:00 → Fri, Jan 22 17:00 · 15 days left']);
});

test("revealed and vanished windows move the default deadline, and another group's date does not", async () => {
  const client = await followNotice({ ...sale, applicationWindows: [] }, [1]);
  await server.publish(sale);
  assert.equal((await client.listReminders())[0].deadlineDate, '2027-01-18');
  assert.deepEqual(await deliverChanges(), [
    'Special supply (특별공급): Wed, Jan 20 17:00 → Mon, Jan 18 17:00 · 11 days left',
  ]);

  const [first, special, general] = sale.applicationWindows;
  const extended = { ...general, endDate: '2027-01-22' };
  await server.publish({ ...sale, applyEnd: '2027-01-22', applicationWindows: [first, special, extended] });
  assert.deepEqual(await deliverChanges(), []);

  await server.publish({ ...sale, applyEnd: '2027-01-22', applicationWindows: [first, extended] });
  assert.equal((await client.listReminders())[0].deadlineDate, '2027-01-22');
  assert.deepEqual(await deliverChanges(), [
    'General supply (일반공급): Mon, Jan 18 17:00 → Fri, Jan 22 17:00 · 15 days left',
  ]);
});

test('a withdrawal cancels the reminders and is pushed once', async () => {
  const client = await followNotice(notice, [3, 1]);
  await server.publish({ ...notice, withdrawn: true });
  assert.deepEqual(await describeReminders(client), ['LH:1001 D-3 01-14 CANCELLED', 'LH:1001 D-1 01-16 CANCELLED']);
  assert.deepEqual(await deliverChanges(), ['Its reminders are cancelled.']);
  await server.publish({ ...notice, withdrawn: true, applyEnd: '2027-01-30' });
  assert.deepEqual(await deliverChanges(), []);
});

test('a merge moves reminders, and announces the date only to installs that did not follow the survivor', async () => {
  const duplicate = createNotice({ id: 'MYHOME:rental-7', applyEnd: '2027-01-19' });
  const moved = await followNotice(duplicate, [1]);
  const both = await followNotice(notice, [7, 1]);
  await both.sendRequest('DELETE', `/reminders/${(await both.listReminders())[0].id}`);
  for (const offsetDays of [7, 3, 1]) await both.putReminder(duplicate.id, offsetDays);

  await server.publish({ ...duplicate, mergedIntoId: notice.id }, { ...notice, aliases: [notice.id, duplicate.id] });
  assert.deepEqual(await describeReminders(moved), ['LH:1001 D-1 01-16 SCHEDULED']);
  assert.deepEqual(await describeReminders(both), [
    'LH:1001 D-7 01-10 SCHEDULED',
    'LH:1001 D-3 01-14 SCHEDULED',
    'LH:1001 D-1 01-16 SCHEDULED',
  ]);
  await server.deliver();
  assert.deepEqual(
    server.pushGateway.sentMessages.map(({ token }) => token),
    [moved.installId],
  );
});

test('reminders are recomputed without a gateway, including those created during the publication', async () => {
  await server.reset({ hasGateway: false });
  await server.publish(notice);
  for (const applyEnd of ['2027-01-20', '2027-01-21', '2027-01-22']) {
    let isPublished = false;
    async function addReminders() {
      while (!isPublished) assert.equal((await server.createClient().putReminder(notice.id, 1)).status, 200);
    }
    const publication = server.publish({ ...notice, applyEnd }).finally(() => (isPublished = true));
    await Promise.all([publication, ...Array.from({ length: 6 }, addReminders)]);
    const dates = await server.db.selectFrom('reminders').select('deadlineDate').distinct().execute();
    assert.deepEqual(dates, [{ deadlineDate: applyEnd }]);
  }
});
