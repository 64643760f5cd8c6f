import { HOUR_MS, MINUTE_MS } from '@munpae/domain';
import { getUptimeAsync } from 'expo-device';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { createNativeApp } from '../../test/jest/renderApp';
import { createManualClock } from '../../test/support/appServices';
import { createNotice } from '../../test/support/notices';
import { registerBackgroundSync } from '../backgroundSync';

const { mockDevice } = require('expo-notifications');

const isAndroid = Platform.OS === 'android';
// Its D-7, D-3 and D-1 are due at 09:00 on January 10, 14 and 16.
const notice = createNotice();

const parseKoreaTime = (koreaTime) => Date.parse(`2027-${koreaTime}:00+09:00`);
const listCountdowns = () => mockDevice.presented.map(({ content }) => content.title.split(' · ')[0]);

/** Runs the background task in a new process, as for a user who does not open the app. */
async function runBackgroundTask(koreaTime, offsets) {
  const clock = createManualClock(parseKoreaTime(koreaTime));
  const { services, stores } = createNativeApp({ notices: [notice], services: { clock } });
  await registerBackgroundSync(services);
  if (offsets) stores.bookmarks.getState().addBookmark(notice, { offsets });
  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  await runTask();
}

function removeDueAlarms(koreaTime) {
  const requests = [...mockDevice.scheduledById.values()].filter(
    ({ identifier, trigger }) => trigger.date <= parseKoreaTime(koreaTime) && mockDevice.alarmIds.has(identifier),
  );
  requests.forEach(({ identifier }) => mockDevice.scheduledById.delete(identifier));
  return requests;
}

const fireAlarms = (koreaTime) => mockDevice.presented.push(...removeDueAlarms(koreaTime));
const dismissAll = () => mockDevice.presented.forEach(({ identifier }) => mockDevice.dismissedIds.add(identifier));

function bootPhone(koreaTime) {
  getUptimeAsync.mockResolvedValue(2 * MINUTE_MS);
  if (isAndroid) removeDueAlarms(koreaTime);
  else fireAlarms(koreaTime);
}

beforeEach(async () => {
  mockDevice.permission = { status: 'granted', granted: true, canAskAgain: true };
  getUptimeAsync.mockResolvedValue(50 * HOUR_MS);
  await runBackgroundTask('01-07T12:00', [7, 3, 1]);
});

test('a reminder that came due while the phone was off arrives once', async () => {
  const [id] = mockDevice.scheduledById.keys();
  bootPhone('01-10T09:20');
  await runBackgroundTask('01-10T09:22');
  dismissAll();
  await runBackgroundTask('01-10T12:22');
  expect(mockDevice.presented.map(({ identifier }) => identifier)).toEqual([id]);
  expect(mockDevice.scheduledById.size).toBe(2);
});

test('Android replaces the reminders of several days off by one with the true days left', async () => {
  bootPhone('01-15T12:00');
  await runBackgroundTask('01-15T12:02');
  expect(listCountdowns()).toEqual(isAndroid ? ['D-2'] : ['D-7', 'D-3']);
});

test('nothing is recovered after the closing time', async () => {
  bootPhone('01-17T17:30');
  mockDevice.presented = [];
  await runBackgroundTask('01-17T17:32');
  expect(listCountdowns()).toEqual([]);
});

test('a dismissed reminder is not repeated, even by a later reboot', async () => {
  fireAlarms('01-10T09:00');
  dismissAll();
  await runBackgroundTask('01-10T11:00');
  bootPhone('01-10T12:00');
  await runBackgroundTask('01-10T14:00');
  expect(listCountdowns()).toEqual(['D-7']);
});

test('a reminder that fired after a reboot and is still displayed is not repeated', async () => {
  bootPhone('01-10T08:00');
  fireAlarms('01-10T09:00');
  await runBackgroundTask('01-10T10:00');
  expect(listCountdowns()).toEqual(['D-7']);
});

test('the first run after a force stop restores the alarms', async () => {
  if (isAndroid) mockDevice.alarmIds.clear();
  await runBackgroundTask('01-08T12:00');
  fireAlarms('01-16T09:00');
  expect(listCountdowns()).toEqual(['D-7', 'D-3', 'D-1']);
});

test('notifications that are disabled despite the runtime permission count as denied', async () => {
  mockDevice.permission = { status: 'denied', granted: true, canAskAgain: true };
  expect(await createNativeApp().services.notifications.getPermissionStatus('en')).toBe('DENIED');
});
