import { likelyTimeOf } from "@pet-feeding-log/rules/schedule/clock";
import { showToast } from "@/hooks/store/overlays";
import { activeClient } from "@/runtime/households";
import { t } from "@/utils/translate";
import { useSubmit } from "./action";
import { asAction, undoAction } from "./entries";

// Changes to an entry that is already in the log.

export const countAsMeal = asAction(async (event, meal) => {
  const { feedings } = activeClient();
  await feedings.revise(event, { countAs: meal });
  const undo = undoAction(() => feedings.revise(event, { countAs: null }));
  showToast(t("today.counted", { meal: meal.label }), [undo]);
});

export const noteAppetite = asAction(async (event, appetite) => {
  const { feedings } = activeClient();
  await feedings.revise(event, { appetite });
  const undo = undoAction(() => feedings.revise(event, { appetite: null }));
  const message = t("today.appetite.noted", { appetite: t(`history.appetite.${appetite}`) });
  showToast(message, [undo], { petId: event.petId });
});

export const useReviseEvent = () =>
  useSubmit(async ({ event, changes }) => {
    await activeClient().feedings.revise(event, changes);
    showToast(t("history.entry.saved"));
  });

/** For a feeding or a giving that was logged by a wrong clock. */
export const takeLikelyTime = asAction(async (entry) => {
  const { feedings, doses } = activeClient();
  await (entry.medicationId ? doses : feedings).revise(entry, { at: likelyTimeOf(entry) });
  showToast(t("today.clock.corrected"));
});
