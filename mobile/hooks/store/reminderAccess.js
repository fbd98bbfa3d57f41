import { requestReminderAccess } from "@/platform/reminderAccess";
import { reminderAccess, updateReminderAccess } from "@/runtime/reminderAccess";
import { usePreferences } from "./preferences";

export { reminderAccess as useReminderAccess, updateReminderAccess };

export const endReminderPrompt = () => usePreferences.setState({ wasAskedAboutReminders: true });

/** Shows the system's question, if it still can. */
export async function askForReminders() {
  if (reminderAccess.getState().access !== "askable") return;
  await requestReminderAccess();
  await updateReminderAccess();
  endReminderPrompt();
}

/** For when a pet has been added: the first time that a reminder could be of use. */
export function askForRemindersOnce() {
  const { remindersOn, wasAskedAboutReminders } = usePreferences.getState();
  if (remindersOn && !wasAskedAboutReminders) askForReminders().catch(console.warn);
}
