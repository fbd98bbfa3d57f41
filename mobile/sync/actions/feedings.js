import { findReasonToAsk } from "@pet-feeding-log/rules/meals/guard";
import {
  matchMeal,
  mealAfterMove,
  mealFields,
  mealOfEvent,
} from "@pet-feeding-log/rules/meals/matching";
import { servingsAt } from "@pet-feeding-log/rules/meals/schedule";
import { fedAtOf, isFeeding } from "@pet-feeding-log/rules/meals/status";
import { isSameValue } from "@pet-feeding-log/rules/records/declared";
import { loggedAtOf } from "@pet-feeding-log/rules/schedule/clock";
import { intervalSlotsOf } from "@pet-feeding-log/rules/schedule/intervals";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { wrongClockOffset } from "../clock.js";
import { isRecentLogDamaged, readAround } from "../store/reading.js";

/** How long a tap waits to hear from the other phones before it decides on what it has. */
export const CATCH_UP_LIMIT_MS = 1000;

/** The guard's answer when the pet or the medication has been deleted meanwhile. */
export const GONE = { type: "gone", keys: [] };

/** Its answer when it finds nothing, in a log that may have lost the entry that matters. */
const DAMAGED = { type: "damaged", keys: ["damaged"] };

/** Resolves to what `guard(state, one, clockOffsetMs)` says of each of `wanted`, on the latest news. */
export async function guardEach({ store, engine, now }, wanted, guard) {
  await engine.caughtUp(CATCH_UP_LIMIT_MS);
  // Also waits for a save that is under way, and rereads the disk after one that failed.
  const state = await store.open();
  const clockOffsetMs = wrongClockOffset(state.position, now());
  const reasons = await Promise.all(wanted.map((one) => guard(state, one, clockOffsetMs)));
  // The guard's own reads may have been the first to find the damage.
  if (![state, store.getState()].some((one) => isRecentLogDamaged(one, now()))) return reasons;
  return reasons.map(
    (reason, at) => reason ?? (wanted[at].accepted?.includes("damaged") ? null : DAMAGED),
  );
}

/** Of two phones that log at once, only the later one would have been asked. */
export const wasLoggedBefore = (entry) => (other) =>
  other.id !== entry.id && loggedAtOf(other) <= loggedAtOf(entry);

export const findPet = ({ view }, petId) => view?.pets.find(({ id }) => id === petId);

const eventsAround = (state, pet, instants, clockOffsetMs) =>
  readAround(state, "events", { petIds: [pet.id], instants, clockOffsetMs });

/** Matching needs the log only to know whether an every-N-days meal is due. */
const eventsToMatchBy = (state, pet, ...instants) =>
  intervalSlotsOf(pet).length > 0 ? eventsAround(state, pet, instants) : [];

async function guard(state, { pet: shown, at, countAs, accepted }, clockOffsetMs) {
  const pet = findPet(state, shown.id);
  if (!pet) return GONE;
  const events = await eventsAround(state, pet, [at, countAs?.at ?? at], clockOffsetMs);
  const { calendar } = state.view;
  return findReasonToAsk({ pet, events, at, calendar, countAs, accepted, clockOffsetMs });
}

async function draftFeeding(state, { pet: shown, at, countAs, accepted, ...details }) {
  const pet = findPet(state, shown.id) ?? shown;
  const events = await eventsToMatchBy(state, pet, at);
  const meal = countAs ?? matchMeal(pet, at, state.view.calendar, events);
  const served = details.served ?? servingsAt(pet, meal?.slotId, at);
  const when = { fedAt: toIso(at), ...mealFields(meal) };
  return { petId: pet.id, kind: "fed", note: "", ...details, ...when, served };
}

/** The fields that change when an event gets a new time, or is counted as another meal. */
async function fieldsOfMove(state, event, { at, countAs }) {
  const pet = findPet(state, event.petId);
  if (!pet || (at === undefined && countAs === undefined)) return {};
  const { calendar } = state.view;
  const newAt = at ?? fedAtOf(event);
  const events = await eventsToMatchBy(state, pet, newAt, fedAtOf(event));
  const meal =
    countAs === undefined ? mealAfterMove({ pet, event, at, events, calendar }) : countAs;
  // What the schedule filled in follows the meal. An amount that its author changed stays.
  const wasFilledIn =
    isFeeding(event) && isSameValue(event.served, servingsAt(pet, event.slotId, fedAtOf(event)));
  return {
    ...(at !== undefined && { fedAt: toIso(at), clockOffsetMs: null }),
    ...mealFields(meal),
    ...(wasFilledIn && { served: servingsAt(pet, meal?.slotId, newAt) }),
  };
}

/** A feeding to log is `{ pet, at, countAs? }`, where `countAs` is a meal chosen by hand. */
export function createFeedings({ store, engine, queueing, now }) {
  return {
    /**
     * The guard. Resolves to a reason to ask, or null, for each feeding. A feeding's `accepted` lists
     * the keys of the reasons that the user has already answered.
     */
    check: (feedings) => guardEach({ store, engine, now }, feedings, guard),

    /** What the guard would have said of a logged feeding, had the phone known what it knows now. */
    async recheck({ id, petId, fedAt, clockOffsetMs }, accepted) {
      const state = store.getState();
      const pet = findPet(state, petId);
      const events = pet ? await eventsAround(state, pet, [Date.parse(fedAt)], clockOffsetMs) : [];
      const event = events.find((one) => one.id === id);
      if (!event) return null;
      const { calendar } = state.view;
      return findReasonToAsk({
        pet,
        events: events.filter(wasLoggedBefore(event)),
        at: fedAtOf(event),
        calendar,
        countAs: mealOfEvent(pet, event, calendar),
        clockOffsetMs: event.clockOffsetMs,
        accepted,
      });
    },

    /** A feeding may also have a `note`, an `appetite`, `fedBy`, and its own `served`. */
    async log(feedings) {
      const drafts = feedings.map((feeding) => draftFeeding(store.getState(), feeding));
      return queueing.addEntries("events", await Promise.all(drafts));
    },

    treat: ({ pet, at, ...details }) =>
      queueing.addEntries("events", [
        { petId: pet.id, kind: "treat", note: "", ...details, fedAt: toIso(at), ...mealFields() },
      ]),

    /** A skip is filed at its meal's time, so that it shows on the day that it is about. */
    skip: (meal, note) =>
      queueing.addEntries("events", [
        { petId: meal.petId, kind: "skipped", note, fedAt: toIso(meal.at), ...mealFields(meal) },
      ]),

    /**
     * Changes any of `at`, `countAs` (a meal, or null for none), `note`, `appetite`, `served` and
     * `fedBy`. A new time is matched again unless a meal is named.
     */
    async revise(event, { at, countAs, ...details }) {
      const moved = await fieldsOfMove(store.getState(), event, { at, countAs });
      return queueing.reviseEntries("events", [event], { ...moved, ...details });
    },
  };
}
