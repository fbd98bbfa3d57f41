import { millisecondsInMinute } from "date-fns/constants";
import { ask, closeToast, openSheet, showToast, useOverlays } from "@/hooks/store/overlays";
import { buzzSuccess, buzzWarning } from "@/platform/haptics";
import { activeClient } from "@/runtime/households";
import { formatList, formatMoment } from "@/utils/format";
import {
  describeDoseQuestion,
  describeFeedingQuestion,
  describeLateNews,
} from "@/utils/guardWording";
import { t } from "@/utils/translate";
import { toastFailure, useSubmit } from "./action";

// Logging from a screen: ask if the guard has a reason to, save the entry, and offer to take it back.

/** For this long after a tap the bowl may not be down yet, so late news is worth a warning. */
const LATE_NEWS_MS = 2 * millisecondsInMinute;

const busyIds = new Set();

/**
 * For a change to the log, whose result the store shows. Unlike a mutation, it redraws nothing as it
 * runs, and can outlive its screen. A failure shows as a toast.
 */
export const asAction =
  (work) =>
  (...input) =>
    work(...input).catch(toastFailure);

export const tapFed = (pets) =>
  unlessBusy(
    pets.map(({ id }) => id),
    () => logFeedings(pets.map((pet) => ({ pet }))),
  );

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

/** The one way to log a dose as given, `{ medication, dose, at? }`: guard, store, offer Undo. */
export const logGiving = asAction(async (wanted) => {
  const client = activeClient();
  const { doses, store } = client;
  const { medication } = wanted;
  const [passed] = await passGuard([wanted], doses.check, (_wanted, reason) =>
    describeDoseQuestion(medication, reason, store.getState().view),
  );
  if (!passed) return;

  const [entry] = await doses.log([passed]);
  const time = formatMoment(passed.at, store.getState().view.calendar, Date.now());
  const message = t("today.dose.logged", { medication: medication.name, time });
  buzzSuccess();
  showToast(message, [undoOfLog(client, "doses", [entry])], { petId: medication.petId });

  const recheck = () => doses.recheck(entry, passed.accepted);
  watchForLateNews(client, { collection: "doses", entry, subject: medication.name, recheck });
});

export const tapGiven = (medication, dose) =>
  unlessBusy([medication.id], () => logGiving({ medication, dose }));

export const useWithholdDose = () =>
  useSubmit(async ({ medication, dose, reason }) => {
    const client = activeClient();
    const entries = await client.doses.withhold(dose, reason);
    const message = t("today.withhold.done", { medication: medication.name });
    showToast(message, [undoOfLog(client, "withheldDoses", entries)]);
  });

/** A tap can wait a second for news. Another on the same pet or medication meanwhile is dropped. */
async function unlessBusy(ids, work) {
  if (ids.some((id) => busyIds.has(id))) return;
  ids.forEach((id) => busyIds.add(id));
  await work().finally(() => ids.forEach((id) => busyIds.delete(id)));
}

function askWithBuzz(question) {
  buzzWarning();
  return ask({ ...question, tone: "attention" });
}

/**
 * Resolves to those of `wanted` that may be logged. Others can log while a question is open, so all
 * of them are checked again after each answer. One with no `at` is for now: the moment of the tap,
 * or of the answer if it was asked about.
 */
async function passGuard(wanted, check, questionAbout, tappedAt = Date.now()) {
  const timed = wanted.map(({ answeredAt = tappedAt, ...one }) => ({ at: answeredAt, ...one }));
  const reasons = timed.length > 0 ? await check(timed) : [];
  const index = reasons.findIndex(Boolean);
  if (index < 0) return timed;

  const [one, reason] = [wanted[index], reasons[index]];
  const isGone = reason.type === "gone";
  if (isGone) showToast(t("today.gone"));
  const rest = [...wanted];
  if (!isGone && (await askWithBuzz(questionAbout(one, reason)))) {
    const accepted = [...(one.accepted ?? []), ...reason.keys];
    rest[index] = { ...one, accepted, answeredAt: Date.now() };
  } else {
    rest.splice(index, 1);
  }
  return passGuard(rest, check, questionAbout, tappedAt);
}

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

export const undoAction = (undo) => ({ label: t("common.undo"), onPress: asAction(undo) });

/** The Undo of new entries. It names them, so that its toast can go if they are removed otherwise. */
const undoOfLog = ({ queueing }, collection, entries) => ({
  ...undoAction(() => queueing.removeEntries(collection, entries)),
  entryIds: entries.map(({ id }) => id),
});

/** Closes the toast whose action would remove this entry and no other. */
function closeToastOf(entry) {
  const removesOnlyIt = ({ entryIds }) => entryIds?.every((id) => id === entry.id);
  const toast = useOverlays.getState().toasts.find(({ actions }) => actions.some(removesOnlyIt));
  if (toast) closeToast(toast.key);
}

export const removeEntry = asAction(async (collection, entry, { queueing } = activeClient()) => {
  await queueing.removeEntries(collection, [entry]);
  closeToastOf(entry);
  showToast(t("today.removed"), [undoAction(() => queueing.restoreEntry(collection, entry))]);
});

/**
 * Offers to remove a new entry as soon as news shows that the guard would have asked about it. The
 * offer goes again if the other entry is removed first, so that the meal is not left with neither.
 */
function watchForLateNews(client, { collection, entry, subject, recheck }) {
  let until = Date.now() + LATE_NEWS_MS;
  let seenCursor = client.store.getState().position.cursor;
  let warningKey = null;

  function warn(reason, view) {
    const keep = { label: t("today.lateNews.keep"), onPress: stop };
    const onPress = () => removeEntry(collection, entry, client);
    const remove = { label: t("today.lateNews.remove"), onPress, entryIds: [entry.id] };
    const how = { petId: entry.petId, isWarning: true, shownForMs: LATE_NEWS_MS };
    until = Date.now() + LATE_NEWS_MS;
    closeToastOf(entry);
    buzzWarning();
    return showToast(describeLateNews(subject, reason, view), [keep, remove], how);
  }

  async function look({ position, view }) {
    if (!view || Date.now() > until) return stop();
    if (position.cursor === seenCursor) return;
    seenCursor = position.cursor;
    const reason = await recheck();
    if (reason) warningKey ??= warn(reason, view);
    else if (warningKey) {
      closeToast(warningKey);
      stop();
    }
  }

  const stop = client.store.subscribe(asAction(look));
}
