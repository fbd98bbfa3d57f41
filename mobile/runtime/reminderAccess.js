import { create } from "zustand";
import { readReminderAccess } from "@/platform/reminderAccess";

/** Whether notifications may show: undefined until read, then as `readReminderAccess` says. */
export const reminderAccess = create(() => ({ access: undefined }));

export async function updateReminderAccess() {
  const access = await readReminderAccess();
  reminderAccess.setState({ access });
  return access;
}
