import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'alarm-top-up';
const INTERVAL_MINUTES = 6 * 60;

/** Call at module scope: the system starts the bundle with no screen and looks for the task. */
export function topUpInBackground(topUp: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await topUp()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  // The plan rings without this task, and the next launch registers it again.
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
