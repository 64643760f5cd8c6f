import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { hashInstallId } from '@munpae/domain';
import { createMultiWindowNotice } from '../support/notices.js';
import { parseKoreaTime, setUpReminderServer } from '../support/reminderServer.js';

const server = setUpReminderServer();
const sale = createMultiWindowNotice();

const MIGRATIONS_URL = new URL('../../server/migrations/', import.meta.url);
const FIRST_RELEASE_MIGRATION_COUNT = 3;

async function runMigrations(startIndex, endIndex) {
  for (const name of (await readdir(MIGRATIONS_URL)).sort().slice(startIndex, endIndex)) {
    await server.pool.query(await readFile(new URL(name, MIGRATIONS_URL), 'utf8'));
  }
}

test('reminders stored before they had a kind keep their id, window, history and pending push', async () => {
  const client = server.createClient();
  const known = { windowId: 'general', date: '2027-01-19', time: '17:00', isWithdrawn: false };
  await server.pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await runMigrations(0, FIRST_RELEASE_MIGRATION_COUNT);
  const { id: noticeId, applyEnd, updatedAt } = sale;
  await server.db
    .insertInto('notices')
    .values({ id: noticeId, applyEnd, updatedAt, content: JSON.stringify(sale) })
    .execute();
  await server.db.insertInto('noticeAliases').values({ alias: noticeId, noticeId }).execute();
  await server.pool.query(`
    INSERT INTO devices (install_id, push_token, channel, reminder_time, locale, last_seen_at)
    VALUES ('${client.installId}', 'token', 'PUSH', '09:00', 'en', '2027-01-07');
    INSERT INTO reminders
      (install_id, notice_id, offset_days, window_id, deadline_date, fire_at, state, next_attempt_at, pushed_deadlines)
    SELECT '${client.installId}', 'LH:2001', offset_days, 'general', '2027-01-20', fire_at, state, fire_at, pushed
    FROM (VALUES (7, '2027-01-13Z'::timestamptz, 'SENT', '{2027-01-20}'::text[]),
      (3, '2027-01-17Z', 'SCHEDULED', '{}'), (1, '2027-01-19Z', 'SCHEDULED', '{}')) AS stored (offset_days, fire_at, state, pushed);
    INSERT INTO change_notifications (install_id, notice_id, window_id, known, next_attempt_at)
    VALUES ('${client.installId}', 'LH:2001', 'general',
      '${JSON.stringify({ ...known, noticeUpdatedAt: sale.updatedAt })}', '2027-01-13Z')`);
  await runMigrations(FIRST_RELEASE_MIGRATION_COUNT);

  const getStoredId = (offsetDays) => `${hashInstallId(client.installId)}-${offsetDays}-LH:2001`;
  server.now = parseKoreaTime('2027-01-13 10:00');
  await client.putDevice({ reminderTime: '20:00' });
  await client.sendRequest('DELETE', `/reminders/${getStoredId(3)}`);
  assert.equal((await client.putReminder(sale.id, 1, 'general')).status, 200);
  assert.deepEqual(
    (await client.listReminders()).map(({ id, kind, windowId, state }) => [id, kind, windowId, state]),
    [
      [getStoredId(7), 'APPLICATION', 'general', 'SENT'],
      [getStoredId(3), 'APPLICATION', 'general', 'CANCELLED'],
      [getStoredId(1), 'APPLICATION', 'general', 'SCHEDULED'],
    ],
  );
  for (const time of ['2027-01-13 20:00', '2027-01-19 20:00']) {
    server.now = parseKoreaTime(time);
    await server.deliver();
  }
  assert.deepEqual(
    server.pushGateway.sentMessages.map(({ payload }) => payload.body.split('\n').at(-1)),
    [
      'General supply (일반공급): Tue, Jan 19 17:00 → Wed, Jan 20 17:00 · 7 days left',
      'General supply (일반공급): Apply by Wed, Jan 20 17:00 · 1 day left',
    ],
  );
});
