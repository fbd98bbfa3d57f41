import { activeSlots } from "../meals/schedule.js";
import { editableFields } from "./documents.js";

// An edit carries only what the user changed, so that two phones' edits merge by field and by slot.

const SLOT_SETTINGS = ["label", "timeOfDay", "windowMinutes"];

/** `{ id, ...the fields that differ }`, or null when none does. */
function differences(fields, original, values) {
  const differs = (field) => JSON.stringify(values[field]) !== JSON.stringify(original?.[field]);
  const changed = fields.filter((field) => values[field] !== undefined && differs(field));
  if (changed.length === 0) return null;
  return { id: values.id, ...Object.fromEntries(changed.map((field) => [field, values[field]])) };
}

/** The changes that turn `original` (undefined for a new document) into the form's `values`. */
export function editsOf(collection, original, values) {
  const details = differences(editableFields(collection), original, values);
  if (collection !== "pets") return details ? [details] : [];
  if (!original) return [{ ...details, slots: values.slots }];

  const before = activeSlots(original);
  const matching = (slots, { id }) => slots.find((slot) => slot.id === id);
  const slots = [
    ...values.slots.map((slot) => differences(SLOT_SETTINGS, matching(before, slot), slot)),
    ...before.map((slot) => !matching(values.slots, slot) && { id: slot.id, active: false }),
  ].filter(Boolean);
  // Apart, so that a schedule that clashes with another phone's does not take the notes with it.
  return [details, slots.length > 0 && { id: original.id, slots }].filter(Boolean);
}
