import { findReasonToAskAboutDose } from "@pet-feeding-log/rules/medications/guard";
import { doseFields, givenAtOf, matchDose } from "@pet-feeding-log/rules/medications/matching";
import { asItStood } from "@pet-feeding-log/rules/records/documents";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { NEARBY_MS, readAround } from "../store/reading.js";
import { findPet, GONE, guardEach, wasLoggedBefore } from "./feedings.js";

const findMedication = ({ view }, id) => view?.medications.find((one) => one.id === id);

/** A medication with its pet and its entries around some instants, as the rules take them. */
async function readCourse(state, medication, instants, clockOffsetMs) {
  // Once a weekly dose has moved to another day, the guard asks about givings up to 6 days back.
  const earlier = Math.min(...instants) - NEARBY_MS;
  const range = { petIds: [medication.petId], instants: [...instants, earlier], clockOffsetMs };
  const [givings, withheldDoses] = await Promise.all([
    readAround(state, "doses", range),
    readAround(state, "withheldDoses", range),
  ]);
  const pet = findPet(state, medication.petId);
  return { medication, pet, givings, withheldDoses, calendar: state.view.calendar };
}

async function guard(state, { medication: shown, dose, at, accepted }, clockOffsetMs) {
  const medication = findMedication(state, shown.id);
  if (!medication) return GONE;
  const course = await readCourse(state, medication, [at, dose.at], clockOffsetMs);
  return findReasonToAskAboutDose({ ...course, dose, at, accepted, clockOffsetMs });
}

function draftGiving(state, { medication: shown, dose, at }) {
  const medication = findMedication(state, shown.id) ?? shown;
  return { ...doseFields(dose), givenAt: toIso(at), dose: asItStood(medication, at).dose };
}

/** A giving to log is `{ medication, dose, at }`. The guard works as it does for feedings. */
export function createDoses({ store, engine, queueing, now }) {
  return {
    check: (givings) => guardEach({ store, engine, now }, givings, guard),

    async recheck(logged, accepted) {
      const state = store.getState();
      const medication = findMedication(state, logged.medicationId);
      if (!medication) return null;
      const instants = [givenAtOf(logged), Date.parse(logged.scheduledAt)];
      const course = await readCourse(state, medication, instants, logged.clockOffsetMs);
      const giving = course.givings.find(({ id }) => id === logged.id);
      if (!giving) return null;
      return findReasonToAskAboutDose({
        ...course,
        givings: course.givings.filter(wasLoggedBefore(giving)),
        dose: matchDose(medication, giving, course.calendar, course.pet),
        at: givenAtOf(giving),
        clockOffsetMs: giving.clockOffsetMs,
        accepted,
      });
    },

    log(givings) {
      const drafts = givings.map((giving) => draftGiving(store.getState(), giving));
      return queueing.addEntries("doses", drafts);
    },

    withhold: (dose, note) => queueing.addEntries("withheldDoses", [{ ...doseFields(dose), note }]),

    /** Changes a giving's time `at`, or the `dose` that was given. */
    revise(giving, { at, ...details }) {
      const moved = at !== undefined && { givenAt: toIso(at), clockOffsetMs: null };
      return queueing.reviseEntries("doses", [giving], { ...moved, ...details });
    },
  };
}
