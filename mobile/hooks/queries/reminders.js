import { editsOf } from "@pet-feeding-log/rules/records/edits";
import { callsStillCurrent, planReminders } from "@pet-feeding-log/rules/reminders/plan";
import { useMemo } from "react";
import { usePreferences } from "@/hooks/store/preferences";
import { useNow } from "@/hooks/useNow";
import { activeClient } from "@/runtime/households";
import { useSubmit } from "./action";
import { useClient, useHousehold, useIsPro } from "./household";
import { useRecent } from "./petDays";

/** The meals and doses that a notification would be pointing out now. */
export function useCurrentCalls() {
  const view = useHousehold();
  const recent = useRecent();
  const now = useNow();
  const client = useClient();
  const remindsOfMeals = usePreferences(({ remindersOn }) => remindersOn);

  return useMemo(() => {
    if (!recent) return [];
    const log = { ...view, ...recent, now, serverNow: client.serverNow() };
    const { due } = planReminders([log], { remindsOfMeals, limit: 0 });
    return callsStillCurrent(due, now);
  }, [view, recent, now, client, remindsOfMeals]);
}

/** Whether this phone has anything to remind of. Medication reminders have no switch. */
export function useIsReminding() {
  const remindsOfMeals = usePreferences(({ remindersOn }) => remindersOn);
  const { medications } = useHousehold();
  return (useIsPro() && medications.length > 0) || remindsOfMeals;
}

/** `originals` are the rules as the form first showed them, in the order of `rules`. */
export const useSaveReminderRules = () =>
  useSubmit(({ originals, rules }) => {
    const edits = rules.flatMap((rule, at) => editsOf("reminderRules", originals[at], rule));
    const changes = edits.map((edit) => ({ ...edit, slotId: edit.id }));
    return activeClient().queueing.editDocuments("reminderRules", changes);
  });
