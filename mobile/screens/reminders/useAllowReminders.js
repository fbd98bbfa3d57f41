import { useAction } from "@/hooks/queries/action";
import { askForReminders, useReminderAccess } from "@/hooks/store/reminderAccess";
import { openReminderSettings } from "@/platform/reminderAccess";
import { t } from "@/utils/translate";

/** The `{ label, onPress }` that leads to notifications being allowed, or null if nothing can. */
export function useAllowReminders() {
  const { access } = useReminderAccess();
  const ask = useAction(askForReminders).mutate;
  if (access === "askable") return { label: t("reminders.allow"), onPress: () => ask() };
  if (access !== "denied" || !openReminderSettings) return null;
  return { label: t("common.openSettings"), onPress: openReminderSettings };
}
