import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'catch-up';

// A wish: the system picks the time, by the battery, the network and how much the app is used.
const EVERY_MINUTES = 60;

export const BackgroundService = {
  /** Call it as the bundle loads: the system starts the task without any screen. */
  define: (work) =>
    defineTask(TASK, () =>
      work().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    ),

  /** Gives whether the system runs background tasks at all. Expo Go does not. */
  async setWanted(wanted) {
    const status = await BackgroundTask.getStatusAsync();
    if (status !== BackgroundTask.BackgroundTaskStatus.Available) return false;
    await (wanted
      ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK));
    return true;
  },
};
