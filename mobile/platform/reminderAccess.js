import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";
import { Linking, Platform } from "react-native";
import { accessOf } from "./permission";

const ANDROID_12 = 31;

/** "granted", "askable", "denied" or, on the web, "absent". */
export const readReminderAccess = async () => accessOf(await getPermissionsAsync());

export const requestReminderAccess = () =>
  requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });

export const openReminderSettings = () => Linking.openSettings();

/** Null where reminders are always on time. Whether exact alarms are allowed cannot be read. */
export const openExactAlarmSettings =
  Platform.OS === "android" && Platform.Version >= ANDROID_12
    ? () => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
    : null;
