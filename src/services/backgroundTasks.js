import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

export const createBackgroundTaskService = () => ({
  /** `run` resolves to whether it succeeded. The system treats `intervalMinutes` as a minimum. */
  async registerTask({ name, intervalMinutes, run }) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(name, async () => ((await run()) ? Success : Failed));
    if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return;
    await BackgroundTask.registerTaskAsync(name, { minimumInterval: intervalMinutes });
  },
});
