import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "sync-and-remind";

/** The least that the systems accept. They take it as a wish. */
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system may start the app for this alone, with no screen. */
export function defineBackgroundTask(work) {
  const { Success, Failed } = BackgroundTaskResult;
  defineTask(TASK, () =>
    work().then(
      () => Success,
      () => Failed,
    ),
  );
}

export const scheduleBackgroundTask = () =>
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
