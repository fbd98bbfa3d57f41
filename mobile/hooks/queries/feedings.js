import { describePetDay } from "@pet-feeding-log/rules/meals/petDay";
import { fedAtOf, isFeeding } from "@pet-feeding-log/rules/meals/status";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { ask, openSheet, showToast } from "@/hooks/store/overlays";
import { useNow } from "@/hooks/useNow";
import { buzzSuccess, buzzWarning } from "@/platform/haptics";
import { client } from "@/runtime/client";
import { readRecent } from "@/sync/store/reading";
import { describeError } from "@/utils/describeError";
import { formatMoment, nameOf } from "@/utils/format";
import { createTapLatch } from "@/utils/tapLatch";
import { t } from "@/utils/translate";
import { useAction, useSubmit } from "./action";
import { useHousehold } from "./household";
import { LOG_KEY } from "./queryClient";

const { store, feedings, queueing } = client;

const RECENT = {
  queryKey: [LOG_KEY, "recent"],
  queryFn: () => readRecent(store.getState(), Date.now()),
};

/** `{ events, doses }` of the days around now, or undefined for the instant before they are read. */
export const useRecent = () => useQuery(RECENT).data;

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
  return useQuery({ ...RECENT, select }).data;
}

export const usePetDay = (petId) => usePetDays()?.find((day) => day.pet.id === petId);

/** A toast's "Undo". It outlives the screen that showed it, so it cannot be a hook's mutation. */
export const undoAction = (undo) => ({
  label: t("common.undo"),
  onPress: () => undo().catch((error) => showToast(describeError(error))),
});

const detailsAction = (event) => ({
  label: t("history.entry.details"),
  onPress: () => openSheet("entry", { event }),
});

function askAbout(pet, reason) {
  const { names, calendar } = store.getState().view;
  const name = nameOf(names, reason.memberId);
  const time = formatMoment(fedAtOf(reason), calendar, Date.now());
  const skipped = reason.note ? "today.guard.skippedWithReason" : "today.guard.skipped";
  buzzWarning();
  return ask({
    title: pet.name,
    message: t(isFeeding(reason) ? "today.guard.fed" : skipped, { name, time, why: reason.note }),
    confirmLabel: t(isFeeding(reason) ? "today.guard.logAgain" : "today.guard.logAnyway"),
    icon: "bowl-mix",
    tone: "attention",
  });
}

async function guardAndLog(wanted) {
  const reasons = await feedings.findReasonsToAsk(wanted);
  const confirmed = [];
  for (const [at, feeding] of wanted.entries()) {
    if (!reasons[at] || (await askAbout(feeding.pet, reasons[at]))) confirmed.push(feeding);
  }
  if (confirmed.length === 0) return false;

  const events = await feedings.log(confirmed);
  const { calendar } = store.getState().view;
  const message = t("today.logged", {
    count: events.length,
    pet: confirmed[0].pet.name,
    time: formatMoment(confirmed[0].at, calendar, Date.now()),
  });
  buzzSuccess();
  const undo = undoAction(() => queueing.removeEntries("events", events));
  showToast(message, events.length === 1 ? [detailsAction(events[0]), undo] : [undo]);
  return true;
}

const oncePerTap = createTapLatch();

/** The one way to log feedings, each `{ pet, at, countAs? }`: guard, store, then offer undo. */
export const useLogFeedings = () =>
  useAction((wanted) =>
    oncePerTap(
      wanted.map(({ pet }) => pet.id),
      () => guardAndLog(wanted),
    ),
  ).mutate;

export const useSkipMeal = () =>
  useSubmit(async ({ meal, reason }) => {
    const events = await feedings.skip(meal, reason);
    const undo = undoAction(() => queueing.removeEntries("events", events));
    showToast(t("today.skip.done", { meal: meal.label }), [undo]);
  });

export const useCountAs = () =>
  useAction(async ({ event, meal }) => {
    await feedings.revise(event, { countAs: meal });
    const undo = undoAction(() => feedings.revise(event, { countAs: null }));
    showToast(t("today.counted", { meal: meal.label }), [undo]);
  }).mutate;

export const useReviseEvent = () =>
  useSubmit(async ({ event, changes }) => {
    await feedings.revise(event, changes);
    showToast(t("history.entry.saved"));
  });

export const useRemoveEvent = () =>
  useAction(async (event) => {
    await queueing.removeEntries("events", [event]);
    showToast(t("today.removed"), [undoAction(() => queueing.restoreEntry("events", event))]);
  }).mutate;
