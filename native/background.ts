import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import type { Background } from '../src/device/background';

const TASK_NAME = 'refresh-inbox';
const INTERVAL_MINUTES = 15;

export const background: Background = {
  define(work) {
    defineTask(TASK_NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  async setEnabled(isEnabled) {
    if (isEnabled) {
      await registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
    } else if (await isTaskRegisteredAsync(TASK_NAME)) {
      await unregisterTaskAsync(TASK_NAME);
    }
  },
};
