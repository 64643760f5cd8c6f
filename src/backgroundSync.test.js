import { HOUR_MS } from '@munpae/domain';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { createNativeApp } from '../test/jest/renderApp';
import { createManualClock, createTestServices } from '../test/support/appServices';
import { createNotice, NOW } from '../test/support/notices';
import { registerBackgroundSync } from './backgroundSync';

const { Failed, Success } = BackgroundTask.BackgroundTaskResult;

/** Starts the process as the system does for a background task, with no component mounted. */
async function launchInBackground(options) {
  const app = createNativeApp(options);
  await registerBackgroundSync(app.services);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  return { ...app, taskName, runTask };
}

beforeEach(() => jest.clearAllMocks());

test('registers the task only where the system allows it', async () => {
  BackgroundTask.getStatusAsync.mockResolvedValueOnce(BackgroundTask.BackgroundTaskStatus.Restricted);
  await launchInBackground();
  const { taskName } = await launchInBackground();
  expect(BackgroundTask.registerTaskAsync.mock.calls).toEqual([[taskName, { minimumInterval: 180 }]]);
});

test('reports a failure without a connection', async () => {
  const { runTask } = await launchInBackground({ isReachable: false });
  expect(await runTask()).toBe(Failed);
});

test('a cold background launch moves a reminder to the changed deadline', async () => {
  const notice = createNotice();
  const { notifications } = createTestServices();
  const firstLaunch = await launchInBackground({ notices: [notice], services: { notifications } });
  firstLaunch.stores.bookmarks.getState().addBookmark(notice, { offsets: [1] });
  await firstLaunch.runTask();

  const clock = createManualClock(NOW + 3 * HOUR_MS);
  const { server, runTask } = await launchInBackground({ notices: [notice], services: { notifications, clock } });
  server.publish([{ ...notice, applyEnd: '2027-01-12' }]);
  expect(await runTask()).toBe(Success);
  expect(await notifications.listScheduled()).toEqual([
    expect.objectContaining({ fireAt: Date.parse('2027-01-11T09:00:00+09:00') }),
  ]);
  expect(notifications.displayed).toHaveLength(1);
});
