import { findReasonToAsk } from "@pet-feeding-log/rules/meals/guard";
import { matchMeal, mealFields } from "@pet-feeding-log/rules/meals/matching";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { NEARBY_MS, readEntries } from "../store/reading.js";

/** How long a tap waits to hear from the other phones before it decides on what it has. */
export const CATCH_UP_LIMIT_MS = 1000;

export async function stateToGuardOn({ store, engine }) {
  await engine.caughtUp(CATCH_UP_LIMIT_MS);
  // Also waits for a save that is under way, and rereads the disk after one that failed.
  return store.open();
}

/** A feeding to log is `{ pet, at, countAs? }`, where `countAs` is a meal chosen by hand. */
export function createFeedings({ store, engine, queueing }) {
  function fieldsOf({ pet, at, countAs }) {
    const { pets, calendar } = store.getState().view;
    const latest = pets.find(({ id }) => id === pet.id) ?? pet;
    return { fedAt: toIso(at), ...mealFields(countAs ?? matchMeal(latest, at, calendar)) };
  }

  return {
    /** The guard. Resolves to the event that should give pause for each feeding, or null. */
    async findReasonsToAsk(feedings) {
      const state = await stateToGuardOn({ store, engine });
      const { pets, calendar } = state.view;
      return Promise.all(
        feedings.map(async ({ pet: shown, at, countAs }) => {
          const pet = pets.find(({ id }) => id === shown.id) ?? shown;
          const range = { petIds: [pet.id], from: at - NEARBY_MS, to: at + NEARBY_MS };
          const events = await readEntries(state, "events", range);
          return findReasonToAsk({ pet, events, at, calendar, countAs });
        }),
      );
    },

    log: (feedings) =>
      queueing.addEntries(
        "events",
        feedings.map((feeding) => ({
          petId: feeding.pet.id,
          kind: "fed",
          note: "",
          ...fieldsOf(feeding),
        })),
      ),

    /** A skip is filed at its meal's time, so that it shows on the day that it is about. */
    skip: (meal, reason) =>
      queueing.addEntries("events", [
        {
          petId: meal.petId,
          kind: "skipped",
          note: reason,
          fedAt: toIso(meal.at),
          ...mealFields(meal),
        },
      ]),

    /**
     * Changes any of `at`, `countAs` (a meal, or null for none), `note` and `appetite`.
     * A new time is matched again unless a meal is named.
     */
    revise(event, { at, countAs, ...details }) {
      const pet = store.getState().view.pets.find(({ id }) => id === event.petId);
      const moved = at === undefined || !pet ? {} : fieldsOf({ pet, at });
      const assigned = countAs === undefined ? {} : mealFields(countAs);
      return queueing.reviseEntries("events", [event], { ...details, ...moved, ...assigned });
    },
  };
}
