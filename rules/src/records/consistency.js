import { LIMITS } from "../limits.js";
import { COLLECTIONS } from "./collections.js";
import { FIELDS, SLOT_FIELDS } from "./declared.js";
import { doSlotsClash, findSlot } from "./slots.js";
import { everyVersionOf } from "./stamps.js";

// Rules about a whole document, which no single field of an edit can be checked against.
// Each gives `{ field, message }`, or null.

/** For a pet's or a medication's active slots, in the order in which they were entered. */
export function findScheduleProblem(collection, slots) {
  const { most, noun } = COLLECTIONS[collection].slots;
  if (slots.length < 1 || slots.length > most) {
    return { field: "slots", message: `There must be 1 to ${most} ${noun}s` };
  }
  const repeat = slots.findIndex((slot, index) =>
    slots.slice(0, index).some((earlier) => doSlotsClash(earlier, slot)),
  );
  if (repeat === -1) return null;
  return {
    field: `slots[${repeat}].timeOfDay`,
    message: `Another ${noun} is already at this time`,
  };
}

const missing = (field) => ({ field, message: `${field} is required`, isMissing: true });

function findSlotsProblem(collection, { slots }, held) {
  if (slots.length === 0) return missing("slots");
  for (const [index, { versions }] of slots.entries()) {
    const field = SLOT_FIELDS[collection].required.find((key) => versions[0][key] === undefined);
    if (field) return missing(`slots[${index}].${field}`);
  }
  if (slots.length > Math.max(LIMITS.slotsEverMade, held?.slots?.length ?? 0)) {
    const { noun } = COLLECTIONS[collection].slots;
    const message = `At most ${LIMITS.slotsEverMade} ${noun}s can be added, removed ones included`;
    return { field: "slots", message };
  }
  const active = slots.filter((slot) => slot.active);
  return findScheduleProblem(collection, active);
}

export function findCourseProblem({ startDate, endDate }) {
  if (!endDate || endDate >= startDate) return null;
  return { field: "endDate", message: "The end date is before the start date" };
}

function findQuietHoursProblem({ quietStart, quietEnd }) {
  if ((quietStart === null) === (quietEnd === null)) return null;
  return { field: "quietEnd", message: "Quiet hours need both a start and an end" };
}

function findAwayProblem({ away }, held) {
  if (away.length <= Math.max(LIMITS.awaySpansPerPet, held?.away?.length ?? 0)) return null;
  return { field: "away", message: `A pet can have at most ${LIMITS.awaySpansPerPet} stays away` };
}

const CHECKS = {
  pets: findAwayProblem,
  medications: findCourseProblem,
  reminderRules: findQuietHoursProblem,
};

function findVersionsProblem(document, held) {
  const most = Math.max(LIMITS.versionsPerRecord, held ? everyVersionOf(held).length : 0);
  if (everyVersionOf(document).length <= most) return null;
  const field = document.times ? "times" : document.slots ? "slots" : "timeZone";
  return { field, message: `${field} can be changed at most ${LIMITS.versionsPerRecord} times` };
}

/**
 * `held` is the document before the edit, if there was one. `isMissing` marks a required field that
 * was never given.
 */
export function findProblem(collection, document, held) {
  const { required, fixed } = FIELDS[collection];
  const unset = required.find((field) => document[field] === undefined);
  if (unset) return missing(unset);
  const moved = held && fixed.find((field) => document[field] !== held[field]);
  if (moved) return { field: moved, message: `${moved} cannot be changed` };

  return (
    findVersionsProblem(document, held) ??
    (document.slots && findSlotsProblem(collection, document, held)) ??
    CHECKS[collection]?.(document, held) ??
    null
  );
}

/**
 * An edit of a slot that is no longer there, as when another phone removed it first. Applied, it
 * would change nothing that shows, and its author would never learn why. `isUnknown` marks a slot
 * that the document has never had.
 */
export function findRemovedSlotProblem(collection, held, { changeId, slots: edits = [] }) {
  if (!held || !changeId || changeId in held.editStamps) return null;
  const { required } = SLOT_FIELDS[collection] ?? {};
  for (const [index, edit] of edits.entries()) {
    const slot = findSlot(held.slots ?? [], edit.id);
    const isNew = !slot && required.every((field) => edit[field] !== undefined);
    if (isNew || slot?.active || (slot && edit.active !== undefined)) continue;
    const subject = slot?.label ?? `This ${COLLECTIONS[collection].slots.noun}`;
    return {
      field: `slots[${index}]`,
      message: `${subject} was removed before this change arrived`,
      isUnknown: !slot,
    };
  }
  return null;
}
