import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNotice } from '../support/notices.js';
import { startDevice } from '../support/reminderDevice.js';
import { parseKoreaTime, setUpReminderServer } from '../support/reminderServer.js';

const server = setUpReminderServer();
const notice = createNotice();

/** Restores a phone's AsyncStorage on a second phone, and returns how many D-1 reminders each of the two receives. */
async function countRemindersAfterRestore({ isInstallIdRestored }) {
  await server.publish(notice);
  const original = await startDevice(server, { pushToken: 'original-token' });
  await original.setReminders(notice, [1]);
  await original.restart();

  const restored = await startDevice(server, { pushToken: 'restored-token' });
  await restored.restart(() => {
    original.services.storage.values.forEach((value, key) => restored.services.storage.values.set(key, value));
    if (isInstallIdRestored) restored.installId = original.installId;
  });

  server.now = parseKoreaTime('2027-01-16 09:00');
  await server.deliver();
  return [original, restored].map(({ notifications, pushToken }) => {
    notifications.fireDueNotifications();
    const pushes = server.pushGateway.sentMessages.filter(({ token }) => token === pushToken);
    return pushes.length + notifications.displayed.length;
  });
}

test('a backup restored on a second phone reminds both phones once', async () => {
  assert.deepEqual(await countRemindersAfterRestore({ isInstallIdRestored: false }), [1, 1]);
});

// The reason that the install id is in expo-secure-store and not in AsyncStorage.
test("a backup that included the install id would end the original phone's reminders", async () => {
  assert.deepEqual(await countRemindersAfterRestore({ isInstallIdRestored: true }), [0, 1]);
});
