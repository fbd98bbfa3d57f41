import { findSlot } from "../records/slots.js";
import { occurrenceOf, occurrencesOn, scheduleOf } from "../schedule/occurrences.js";
import { settingsInForce } from "../schedule/timeline.js";

/** A meal's own servings, or else the pet's usual food and portion, as far as they are known. */
export function servingsFrom(
  { servings = [] },
  { foodBrand, foodName, portionAmount, portionUnit },
) {
  if (servings.length > 0) return servings;
  const food = [foodBrand, foodName].filter(Boolean).join(" ");
  if (!food && !portionAmount) return [];
  return [{ food, amount: portionAmount, unit: portionAmount ? portionUnit : null }];
}

const detailsOf = (slot, pet) => ({
  label: slot.label,
  automatic: Boolean(slot.automatic),
  servings: servingsFrom(slot, pet),
});

export const mealScheduleOf = (pet, calendar) =>
  scheduleOf({ owner: pet, pet, calendar, detailsOf });

export const mealOf = (pet, slot, date, calendar) =>
  occurrenceOf(mealScheduleOf(pet, calendar), slot, date);

/** The meals that a feeding on a date can be counted as, every-N-days ones included. */
export const scheduledMealsOn = (pet, date, calendar) =>
  occurrencesOn(mealScheduleOf(pet, calendar), date).filter((meal) => meal.scheduled);

/** What a feeding of a slot, or of none, was served by the schedule as it stood at that instant. */
export function servingsAt(pet, slotId, instant) {
  const slot = slotId && findSlot(pet.slots, slotId);
  return servingsFrom(slot ? settingsInForce(slot, instant) : {}, settingsInForce(pet, instant));
}
