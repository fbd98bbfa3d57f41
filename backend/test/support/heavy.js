import { randomUUID } from "node:crypto";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { SERVER_LIMITS } from "../../src/limits.js";
import { DELETED_AT, times } from "./records.js";

// The costliest records that a household can send, for the tests and the benchmark.

const FIRST_EDIT = Date.parse("2020-01-01T00:00Z");
const DAY = 24 * 60 * 60 * 1000;

/** 500 characters as a reader counts them, and 12 kB. */
export const LONGEST_NOTE = "👩‍👩‍👧‍👦".repeat(LIMITS.note);

export const versionAt = (step, fields) => {
  const stamp = FIRST_EDIT + step * DAY;
  return { ...fields, effectiveFrom: toIso(stamp), stamp };
};

export const copyOf = (id, fields) => ({
  id,
  copy: { createdAt: toIso(FIRST_EDIT), updatedAt: toIso(FIRST_EDIT), stamps: {}, ...fields },
});

const timeOfDayAt = (step) => toIso(step * 7 * 60_000).slice(11, 16);

/** A whole pet, as a phone sends it after a restore. All its meals but the last are retired. */
export function editedPet({ slotCount, versionsPerSlot, ...fields }) {
  const slots = times(slotCount, (slot) => ({
    id: randomUUID(),
    versions: times(versionsPerSlot, (edit) => {
      const step = slot * versionsPerSlot + edit;
      const isRetired = edit === versionsPerSlot - 1 && slot < slotCount - 1;
      const first = edit === 0 && { label: "Meal", windowMinutes: 360, active: true };
      return versionAt(step, {
        ...first,
        ...(isRetired ? { active: false } : { timeOfDay: timeOfDayAt(step) }),
      });
    }),
  }));
  return copyOf(randomUUID(), { name: "Milo", slots, stamps: { name: 1 }, ...fields });
}

/** With as many meals and edits as a pet can have. */
export const mostEditedPet = (fields) =>
  editedPet({ slotCount: LIMITS.slotsEverMade, versionsPerSlot: 9, ...fields });

export const largeDeletedPet = () => mostEditedPet({ deletedAt: DELETED_AT });

/** As the first release kept it, with every time replaced in every edit. */
export function mostEditedMedication(pet, editCount = SERVER_LIMITS.timeVersionsToUpgrade) {
  const most = LIMITS.timesPerMedication;
  const timesAt = (step) => times(most - (step % 2), (at) => timeOfDayAt(step * most + at));
  const timeVersions = times(editCount, (step) => versionAt(step, { times: timesAt(step) }));
  const fields = { petId: pet.id, name: "Insulin", dose: "2 units", startDate: "2020-01-01" };
  const stamps = { petId: 1, name: 1, dose: 1, startDate: 1 };
  return copyOf(randomUUID(), { ...fields, timeVersions, stamps });
}

/** One zone's name, in another mix of letter case for each number. */
export const spellingOf = (number) =>
  [..."America/Argentina/Buenos_Aires"]
    .map((letter, at) => ((number >> at) & 1 ? letter.toUpperCase() : letter.toLowerCase()))
    .join("");
