import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { getStores, loadStores } from '../stores';

const TASK_NAME = 'munpae-sync';
// The server ingests every three hours. The system treats the interval as a minimum.
const INTERVAL_MINUTES = 180;

async function runBackgroundSync(services) {
  const stores = getStores(services);
  await loadStores(stores);
  // A read that failed in an earlier run of this process would block the reminders.
  await stores.storage.getState().flushAll();
  const result = await stores.sync.getState().syncNow();
  // The system may suspend the process as soon as the task resolves.
  await stores.storage.getState().flushAll();
  return result === 'FAILED' ? BackgroundTask.BackgroundTaskResult.Failed : BackgroundTask.BackgroundTaskResult.Success;
}

/** Call at the top level of an entry point: a background launch mounts no component. */
export async function registerBackgroundSync(services) {
  TaskManager.defineTask(TASK_NAME, () => runBackgroundSync(services));
  if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return;
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
