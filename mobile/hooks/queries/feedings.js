import { openSheet, showToast } from "@/hooks/store/overlays";
import { buzzSuccess } from "@/platform/haptics";
import { activeClient } from "@/runtime/households";
import { formatList, formatMoment } from "@/utils/format";
import { describeFeedingQuestion } from "@/utils/guardWording";
import { t } from "@/utils/translate";
import { asAction, useSubmit } from "./action";
import {
  passGuard,
  removeEntry,
  undoAction,
  undoOfLog,
  unlessBusy,
  watchForLateNews,
} from "./entries";

const detailsAction = (event) => ({
  label: t("history.entry.details"),
  onPress: () => openSheet("entry", { event }),
});

/** One pet's toast shows in its card. That of "Fed all" belongs to no card. */
function showLogged(client, message, events) {
  const undo = undoOfLog(client, "events", events);
  buzzSuccess();
  if (events.length > 1) showToast(message, [undo]);
  else showToast(message, [detailsAction(events[0]), undo], { petId: events[0].petId });
}

/** The one way to log feedings, each `{ pet, at?, countAs?, fedBy? }`: guard, store, offer Undo. */
export const logFeedings = asAction(async (wanted) => {
  const client = activeClient();
  const { feedings, store } = client;
  const passed = await passGuard(wanted, feedings.check, ({ pet }, reason) =>
    describeFeedingQuestion(pet, reason, store.getState().view),
  );
  if (passed.length === 0) return;

  const events = await feedings.log(passed);
  const pets = formatList(passed.map(({ pet }) => pet.name));
  const time = formatMoment(passed[0].at, store.getState().view.calendar, Date.now());
  showLogged(client, t("today.logged", { pets, time }), events);

  passed.forEach(({ pet, accepted }, index) => {
    const entry = events[index];
    const recheck = () => feedings.recheck(entry, accepted);
    watchForLateNews(client, { collection: "events", entry, subject: pet.name, recheck });
  });
});

export const tapFed = (pets) =>
  unlessBusy(
    pets.map(({ id }) => id),
    () => logFeedings(pets.map((pet) => ({ pet }))),
  );

export const logTreat = asAction(async (pet) => {
  const client = activeClient();
  const events = await client.feedings.treat({ pet, at: Date.now() });
  showLogged(client, t("today.treat.logged", { pet: pet.name }), events);
});

export const useSkipMeal = () =>
  useSubmit(async ({ meal, reason }) => {
    const client = activeClient();
    const events = await client.feedings.skip(meal, reason);
    showToast(t("today.skip.done", { meal: meal.label }), [undoOfLog(client, "events", events)]);
  });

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

export const removeEvent = (event) => removeEntry("events", event);
