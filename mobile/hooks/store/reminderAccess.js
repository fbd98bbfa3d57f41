import { create } from "zustand";
import { readReminderAccess, requestReminderAccess } from "@/platform/reminderAccess";
import { usePreferences } from "./preferences";

/** Whether notifications may show: undefined until read, then as `readReminderAccess` says. */
export const useReminderAccess = create(() => ({ access: undefined }));

export async function updateReminderAccess() {
  const access = await readReminderAccess();
  useReminderAccess.setState({ access });
  return access;
}

export const endReminderPrompt = () => usePreferences.setState({ wasAskedAboutReminders: true });

/** Shows the system's question, if it still can. */
export async function askForReminders() {
  if (useReminderAccess.getState().access !== "askable") return;
  await requestReminderAccess();
  await updateReminderAccess();
  endReminderPrompt();
}

/** For when a pet has been added: the first time that a reminder could be of use. */
export function askForRemindersOnce() {
  const { remindersOn, wasAskedAboutReminders } = usePreferences.getState();
  if (remindersOn && !wasAskedAboutReminders) askForReminders().catch(console.warn);
}
