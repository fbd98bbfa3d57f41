// The app's own native module, with the limits that the two systems put on it.
import { AppRegistry, Platform } from "react-native";

const headlessTasks = new Map();
AppRegistry.registerHeadlessTask = (name, getTask) => headlessTasks.set(name, getTask);

/** Starts a JavaScript task as Android does for a service or a widget. */
export const runHeadlessTask = (name, data = {}) => headlessTasks.get(name)()(data);

/** The system's side, for tests. */
export const background = {
  reset() {
    Object.assign(background, {
      allowsExactAlarms: true,
      alarmAt: null,
      /** How many tasks have been granted time and have not ended. */
      runningTasks: 0,
    });
    openExactAlarmSettings.mockClear();
  },

  /** Fires the alarm, if its time has come. Resolves when the task has ended. */
  async fireAlarm() {
    if (background.alarmAt === null || background.alarmAt > Date.now()) return;
    background.alarmAt = null;
    await runService();
  },
};

async function runService() {
  background.runningTasks += 1;
  await runHeadlessTask("sync-and-remind");
  background.runningTasks -= 1;
}

export const openExactAlarmSettings = jest.fn(async () => {});

export const BackgroundSync = Platform.select({
  android: {
    canScheduleExactAlarms: async () => background.allowsExactAlarms,
    openExactAlarmSettings,
    startTask: async () => void runService(),
    setAlarm: async (at) => void (background.alarmAt = at),
    cancelAlarm: async () => void (background.alarmAt = null),
  },
  ios: {
    beginBackgroundTime: async () => void (background.runningTasks = 1),
    endBackgroundTime: async () => void (background.runningTasks = 0),
  },
});

background.reset();
