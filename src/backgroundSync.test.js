import { HOUR_MS } from '@munpae/domain';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { createNativeApp } from '../test/jest/renderApp';
import { createManualClock } from '../test/support/appServices';
import { createNotice } from '../test/support/notices';
import { registerBackgroundSync } from './backgroundSync';

const { mockDevice } = require('expo-notifications');
const { mockKeychain } = require('expo-secure-store');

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

describe('with a D-1 reminder and no screen mounted', () => {
  const notice = createNotice();
  const listAlarmTimes = () => [...mockDevice.scheduledById.values()].map(({ trigger }) => trigger.date);
  const listTitles = () => mockDevice.presented.map(({ content }) => content.title);
  let clock;
  let firstLaunch;

  /** Runs the task in a new process three hours later, against the server of the first launch. */
  async function runInNewProcess() {
    clock.advanceTime(3 * HOUR_MS);
    const { services, runTask } = await launchInBackground({ services: { clock } });
    services.httpClient.defaults.adapter = firstLaunch.services.httpClient.defaults.adapter;
    return { result: await runTask(), services };
  }

  function publishChange(patch) {
    clock.advanceTime(HOUR_MS);
    firstLaunch.server.publish([{ ...notice, ...patch }]);
  }

  beforeEach(async () => {
    mockDevice.permission = { status: 'granted', granted: true, canAskAgain: true };
    clock = createManualClock();
    firstLaunch = await launchInBackground({ notices: [notice], services: { clock } });
    firstLaunch.stores.bookmarks.getState().addBookmark(notice, { offsets: [1] });
    await firstLaunch.runTask();
  });

  test.each(['UNLOCKED', 'LOCKED', 'BEFORE_FIRST_UNLOCK'])(
    'an earlier deadline moves the alarm and is announced once, with the keychain %s',
    async (lockState) => {
      const installId = await firstLaunch.services.identity.getInstallId();
      mockKeychain.lockState = lockState;
      publishChange({ applyEnd: '2027-01-12' });
      expect((await runInNewProcess()).result).toBe(Success);
      expect(listAlarmTimes()).toEqual([Date.parse('2027-01-11T09:00:00+09:00')]);
      expect(listTitles()).toEqual(['Deadline changed']);

      mockKeychain.lockState = 'LOCKED';
      const { services } = await runInNewProcess();
      expect(listTitles()).toEqual(['Deadline changed']);
      expect(await services.identity.getInstallId()).toBe(installId);
      expect(services.logger.listEntries()).toEqual([]);
    },
  );

  test('a run without a connection keeps the alarm, and the next one follows a withdrawal', async () => {
    publishChange({ withdrawn: true });
    firstLaunch.server.isReachable = false;
    expect((await runInNewProcess()).result).toBe(Failed);
    expect(listAlarmTimes()).toEqual([Date.parse('2027-01-16T09:00:00+09:00')]);

    firstLaunch.server.isReachable = true;
    expect((await runInNewProcess()).result).toBe(Success);
    expect(listAlarmTimes()).toEqual([]);
    expect(listTitles()).toEqual([expect.stringMatching(/withdrawn/i)]);
  });
});
