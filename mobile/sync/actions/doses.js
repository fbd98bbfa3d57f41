import { findReasonToAskAboutDose } from "@pet-feeding-log/rules/medications/guard";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { NEARBY_MS, readEntries } from "../store/reading.js";
import { stateToGuardOn } from "./feedings.js";

/** A giving to log is `{ medication, dose, at }`. */
export function createDoses({ store, engine, queueing, now }) {
  return {
    /** The guard. Resolves to what should give pause for each giving, or null. */
    async findReasonsToAsk(wanted) {
      const state = await stateToGuardOn({ store, engine });
      const { medications, calendar } = state.view;
      return Promise.all(
        wanted.map(async ({ medication: shown, dose, at }) => {
          const medication = medications.find(({ id }) => id === shown.id) ?? shown;
          const range = { petIds: [medication.petId], from: Math.min(at, dose.at) - NEARBY_MS };
          const givings = await readEntries(state, "doses", range);
          return findReasonToAskAboutDose({ medication, dose, givings, at, now: now(), calendar });
        }),
      );
    },

    log: (wanted) =>
      queueing.addEntries(
        "doses",
        wanted.map(({ medication, dose, at }) => ({
          medicationId: medication.id,
          petId: medication.petId,
          scheduledAt: toIso(dose.at),
          givenAt: toIso(at),
        })),
      ),
  };
}
