import { findScheduleProblem } from "./consistency.js";
import { FIELDS, isSameValue, pick, SLOT_FIELDS } from "./declared.js";

// An edit carries only what the user changed, so that two phones' edits merge by field and by slot.

/** `{ id, ...the fields that differ }`, or null when none does. */
function differences({ names, pairs }, original, values) {
  const differs = (name) => name in values && !isSameValue(values[name], original?.[name]);
  const changed = [...names.filter(differs), ...pairs.filter((pair) => pair.some(differs)).flat()];
  const changes = pick({ ...original, ...values }, changed);
  return Object.keys(changes).length > 0 ? { id: values.id, ...changes } : null;
}

const findById = (slots, { id }) => slots.find((slot) => slot.id === id);

function slotEditsBetween(collection, before, after) {
  const edited = after.map((slot) =>
    differences(SLOT_FIELDS[collection], findById(before, slot), slot),
  );
  const removed = before.filter((slot) => !findById(after, slot));
  return [...edited.filter(Boolean), ...removed.map(({ id }) => ({ id, active: false }))];
}

function scheduleAfter(slots, edit) {
  const others = slots.filter(({ id }) => id !== edit.id);
  return edit.active === false ? others : [...others, { ...findById(slots, edit), ...edit }];
}

/**
 * Splits slot edits into the smallest steps that each leave a sound schedule. If one step clashes
 * with another phone's edit, the others still apply.
 */
function splitIntoSteps(collection, slots, edits) {
  if (edits.length === 0) return [];
  const alone = edits.find((edit) => !findScheduleProblem(collection, scheduleAfter(slots, edit)));
  if (!alone) return [edits];
  const rest = edits.filter((edit) => edit !== alone);
  return [[alone], ...splitIntoSteps(collection, scheduleAfter(slots, alone), rest)];
}

/**
 * The changes that turn `original` (undefined for a new document) into a form's `values`. If those
 * have `slots`, they are the whole of the new schedule.
 */
export function editsOf(collection, original, values) {
  const details = differences(FIELDS[collection], original, values);
  if (!values.slots) return details ? [details] : [];
  if (!original) return [{ ...details, slots: values.slots }];

  const isActive = (slot) => slot.active !== false;
  const before = original.slots.filter(isActive);
  const edits = slotEditsBetween(collection, before, values.slots.filter(isActive));
  const steps = splitIntoSteps(collection, before, edits);
  return [details, ...steps.map((slots) => ({ id: original.id, slots }))].filter(Boolean);
}
