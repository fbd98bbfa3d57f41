export async function readReminderAccess() {
  if (!window.Notification || !navigator.serviceWorker) return "absent";
  return Notification.permission === "default" ? "askable" : Notification.permission;
}

export const requestReminderAccess = () => Notification.requestPermission();

/** A page cannot open the browser's settings. */
export const openReminderSettings = null;

export const readExactAlarmAccess = async () => true;

export const openExactAlarmSettings = null;
