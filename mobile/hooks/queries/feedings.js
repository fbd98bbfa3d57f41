import { describePetDay } from "@pet-feeding-log/rules/meals/petDay";
import { fedAtOf, isFeeding } from "@pet-feeding-log/rules/meals/status";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { openSheet, showToast } from "@/hooks/store/overlays";
import { useNow } from "@/hooks/useNow";
import { activeClient } from "@/runtime/households";
import { readRecent } from "@/sync/store/reading";
import { formatMoment, nameOf } from "@/utils/format";
import { t } from "@/utils/translate";
import { asAction, useSubmit } from "./action";
import { guardedLogOf, removerOf, undoAction } from "./entries";
import { useClient, useHousehold } from "./household";
import { logQuery } from "./queryClient";

export const recentQuery = (client) =>
  logQuery(client, ["recent"], (state) => readRecent(state, Date.now()));

/** `{ events, doses }` of the days around now, or undefined for the instant before they are read. */
export const useRecent = () => useQuery(recentQuery(useClient())).data;

/**
 * What each pet's card says (see `describePetDay`), kept current as time passes. A day that has
 * not changed stays the same object, so feeding one pet redraws one card.
 */
export function usePetDays() {
  const { pets, calendar } = useHousehold();
  const now = useNow();
  const select = useCallback(
    ({ events }) => pets.map((pet) => describePetDay({ pet, events, now, calendar })),
    [pets, now, calendar],
  );
  return useQuery({ ...recentQuery(useClient()), select }).data;
}

export const usePetDay = (petId) => usePetDays()?.find((day) => day.pet.id === petId);

const detailsAction = (event) => ({
  label: t("history.entry.details"),
  onPress: () => openSheet("entry", { event }),
});

function questionAbout({ pet }, reason) {
  const { names, calendar } = activeClient().store.getState().view;
  const name = nameOf(names, reason.memberId);
  const time = formatMoment(fedAtOf(reason), calendar, Date.now());
  const skipped = reason.note ? "today.guard.skippedWithReason" : "today.guard.skipped";
  return {
    title: pet.name,
    message: t(isFeeding(reason) ? "today.guard.fed" : skipped, { name, time, why: reason.note }),
    confirmLabel: t(isFeeding(reason) ? "today.guard.logAgain" : "today.guard.logAnyway"),
    icon: "bowl-mix",
  };
}

/** The one way to log feedings, each `{ pet, at, countAs? }`. */
export const { onTap: tapFed, onChoice: logFeedings } = guardedLogOf({
  collection: "events",
  actionsOf: ({ feedings }) => feedings,
  subjectOf: ({ pet }) => pet,
  questionAbout,
  describeLogged: ({ pet }, values) => t("today.logged", { pet: pet.name, ...values }),
  offersFor: (events) => (events.length === 1 ? [detailsAction(events[0])] : []),
});

export const useSkipMeal = () =>
  useSubmit(async ({ meal, reason }) => {
    const { feedings, queueing } = activeClient();
    const events = await feedings.skip(meal, reason);
    const undo = undoAction(() => queueing.removeEntries("events", events));
    showToast(t("today.skip.done", { meal: meal.label }), [undo]);
  });

export const countAsMeal = asAction(async ({ event, meal }) => {
  const { feedings } = activeClient();
  await feedings.revise(event, { countAs: meal });
  const undo = undoAction(() => feedings.revise(event, { countAs: null }));
  showToast(t("today.counted", { meal: meal.label }), [undo]);
});

export const useReviseEvent = () =>
  useSubmit(async ({ event, changes }) => {
    await activeClient().feedings.revise(event, changes);
    showToast(t("history.entry.saved"));
  });

export const removeEvent = removerOf("events");
