import { editsOf } from "@pet-feeding-log/rules/records/edits";
import { callsStillCurrent, planReminders } from "@pet-feeding-log/rules/reminders/plan";
import { useEffect, useMemo, useState } from "react";
import { usePreferences } from "@/hooks/store/preferences";
import { useNow } from "@/hooks/useNow";
import { activeClient } from "@/runtime/households";
import { useSubmit } from "./action";
import { useRecent } from "./feedings";
import { useHousehold, useIsPro } from "./household";

/** Longer than a double tap, whose second half must find the page where the first left it. */
const LAG_MS = 800;

function useLagging(value) {
  const [lagging, setLagging] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setLagging(value), LAG_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return lagging;
}

/** The meals and doses that a notification would be pointing out now. */
export function useCurrentCalls() {
  const view = useHousehold();
  const recent = useLagging(useRecent());
  const now = useNow();
  const isPro = useIsPro();
  const remindsOfMeals = usePreferences(({ remindersOn }) => remindersOn);

  return useMemo(() => {
    if (!recent) return [];
    const { due } = planReminders({ ...view, ...recent, now, isPro, remindsOfMeals, limit: 0 });
    return callsStillCurrent(due, now);
  }, [view, recent, now, isPro, remindsOfMeals]);
}

/** `originals` are the rules as the form first showed them, in the order of `rules`. */
export const useSaveReminderRules = () =>
  useSubmit(({ originals, rules }) => {
    const edits = rules.flatMap((rule, at) => editsOf("reminderRules", originals[at], rule));
    const changes = edits.map((edit) => ({ ...edit, slotId: edit.id }));
    return activeClient().queueing.editDocuments("reminderRules", changes);
  });
