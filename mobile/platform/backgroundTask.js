import { millisecondsInMinute } from "date-fns/constants";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppRegistry, Platform } from "react-native";
import { BackgroundSync } from "./backgroundModule";

/** `SyncService.kt` starts a task of this name. */
const TASK = "sync-and-remind";

/** The shortest interval that the systems accept. They may run the task less often. */
const INTERVAL_MINUTES = 15;

const IS_ANDROID = Platform.OS === "android";
const ANDROID_12 = 31;

let runTask;
let runsUnderWay = 0;

/** Call it as the bundle loads: the system may start the app for this alone, with no screen. */
export function defineBackgroundTask(work) {
  const { Success, Failed } = BackgroundTaskResult;
  // It never rejects, because React Native would then keep the phone awake until the time limit.
  runTask = () =>
    work().then(
      () => Success,
      () => Failed,
    );
  defineTask(TASK, runTask);
  if (IS_ANDROID) AppRegistry.registerHeadlessTask(TASK, () => runTask);
}

export const scheduleBackgroundTask = () =>
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });

/** Call it as the app leaves the screen. The task then gets about 30 seconds, with working timers. */
export async function runBackgroundTaskNow() {
  if (IS_ANDROID) return BackgroundSync.startTask();
  runsUnderWay += 1;
  await BackgroundSync.beginBackgroundTime();
  await runTask();
  runsUnderWay -= 1;
  if (runsUnderWay === 0) await BackgroundSync.endBackgroundTime();
}

/**
 * Sets Android's one alarm for the task. `chooseTime(leadMs)` gives its instant, or null for none.
 * A dozing phone fires one alarm per app every nine minutes, unless they are exact ones on Android
 * 12 or later. With a shorter lead than that, the task's alarm would delay the reminder's.
 */
export async function setBackgroundAlarm(chooseTime) {
  if (!IS_ANDROID) return;
  const isUnhindered =
    Platform.Version >= ANDROID_12 && (await BackgroundSync.canScheduleExactAlarms());
  const at = chooseTime((isUnhindered ? 1 : 9) * millisecondsInMinute);
  await (at === null ? BackgroundSync.cancelAlarm() : BackgroundSync.setAlarm(at));
}
