import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";
import { Linking, Platform } from "react-native";
import { BackgroundSync } from "./backgroundModule";
import { accessOf } from "./permission";

/** "granted", "askable", "denied" or, on the web, "absent". */
export const readReminderAccess = async () => accessOf(await getPermissionsAsync());

export const requestReminderAccess = () =>
  requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });

export const openReminderSettings = () => Linking.openSettings();

/** Without this permission, which Android 14 denies at first, a reminder can be an hour late. */
export const readExactAlarmAccess = async () =>
  Platform.OS !== "android" || BackgroundSync.canScheduleExactAlarms();

/** Opens this app's own "Alarms & reminders" switch. */
export const openExactAlarmSettings = () => BackgroundSync.openExactAlarmSettings();
