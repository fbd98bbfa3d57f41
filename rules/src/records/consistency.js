import { LIMITS } from "../limits.js";
import { editableFields } from "./documents.js";

// Rules about a whole document, which no single field of an edit can be checked against.
// Each gives `{ field, message }`, or null.

/** For a pet's active slots, in the order in which they were entered. */
export function findScheduleProblem(slots) {
  if (slots.length < 1 || slots.length > LIMITS.slotsPerPet) {
    return { field: "slots", message: `A pet has 1 to ${LIMITS.slotsPerPet} meals` };
  }
  const times = slots.map((slot) => slot.timeOfDay);
  const repeat = times.findIndex((time, index) => times.indexOf(time) < index);
  if (repeat === -1) return null;
  return { field: `slots[${repeat}].timeOfDay`, message: "Another meal is already at this time" };
}

const SLOT_SETTINGS = ["label", "timeOfDay", "windowMinutes", "active"];

const missing = (field) => ({ field, message: `${field} is required`, isMissing: true });

function findPetProblem({ slots }) {
  if (slots.length === 0) return missing("slots");
  for (const [index, slot] of slots.entries()) {
    const field = SLOT_SETTINGS.find((key) => slot.versions[0][key] === undefined);
    if (field) return missing(`slots[${index}].${field}`);
  }
  return findScheduleProblem(slots.filter((slot) => slot.active));
}

export function findCourseProblem({ startDate, endDate }) {
  if (!endDate || endDate >= startDate) return null;
  return { field: "endDate", message: "The end date is before the start date" };
}

function findQuietHoursProblem({ quietStart, quietEnd }) {
  if ((quietStart === null) === (quietEnd === null)) return null;
  return { field: "quietEnd", message: "Quiet hours need both a start and an end" };
}

const CHECKS = {
  pets: findPetProblem,
  medications: findCourseProblem,
  reminderRules: findQuietHoursProblem,
};

/** `isMissing` marks a required field that was never given. */
export function findProblem(collection, document) {
  const unset = editableFields(collection).find((field) => document[field] === undefined);
  if (unset) return missing(unset);

  const { slots, zoneVersions, timeVersions } = document;
  const versions = zoneVersions ?? timeVersions ?? slots?.flatMap((slot) => slot.versions) ?? [];
  if (versions.length > LIMITS.versionsPerRecord) {
    const field = slots ? "slots" : timeVersions ? "times" : "timeZone";
    return { field, message: `${field} can be changed at most ${LIMITS.versionsPerRecord} times` };
  }
  return CHECKS[collection]?.(document) ?? null;
}
