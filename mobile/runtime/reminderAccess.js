import { create } from "zustand";
import { readExactAlarmAccess, readReminderAccess } from "@/platform/reminderAccess";

/**
 * `access` is whether notifications may show: undefined until read, then as `readReminderAccess`
 * says. `isPunctual` is false while Android may deliver them late.
 */
export const reminderAccess = create(() => ({ access: undefined, isPunctual: true }));

export async function updateReminderAccess() {
  const [access, isPunctual] = await Promise.all([readReminderAccess(), readExactAlarmAccess()]);
  reminderAccess.setState({ access, isPunctual });
  return access;
}
