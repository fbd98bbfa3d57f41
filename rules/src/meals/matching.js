import { addDays, toMinute } from "../time/dates.js";
import { everyMealOn, mealOf } from "./schedule.js";

export const hasClosed = (meal, instant) => toMinute(instant) > meal.closesAt;

export const isInWindow = (meal, instant) => meal.opensAt <= instant && !hasClosed(meal, instant);

export const belongsTo = (event, meal) =>
  event.slotId === meal.slotId && event.mealDate === meal.date;

/** The fields that tie an event to a meal, or to none. */
export const mealFields = (meal) => ({
  slotId: meal?.slotId ?? null,
  mealDate: meal?.date ?? null,
});

/** Yesterday, today and tomorrow: a window can reach across midnight. */
export function datesAround(instant, calendar) {
  const today = calendar.dateOf(instant);
  return [addDays(today, -1), today, addDays(today, 1)];
}

function mealsAround(pet, instant, calendar) {
  return datesAround(instant, calendar).flatMap((date) => everyMealOn(pet, date, calendar));
}

/** The meal nearest in time, or null of none. A tie goes to the earlier one. */
function nearestOf(meals, instant) {
  const distance = (meal) => Math.abs(meal.at - toMinute(instant));
  return [...meals].sort((a, b) => distance(a) - distance(b) || a.at - b.at)[0] ?? null;
}

/** The meal that a feeding at this instant belongs to, or null outside every window. */
export function matchMeal(pet, instant, calendar) {
  const open = mealsAround(pet, instant, calendar).filter((meal) => isInWindow(meal, instant));
  const scheduled = open.filter((meal) => meal.scheduled);
  // A backdated feeding may match a slot added later, but never at the cost of one that was there.
  return nearestOf(
    scheduled.length > 0 ? scheduled : open.filter((meal) => !meal.existed),
    instant,
  );
}

/** The scheduled meal nearest to an instant, whatever its window. */
export function nearestMeal(pet, instant, calendar) {
  const scheduled = mealsAround(pet, instant, calendar).filter((meal) => meal.scheduled);
  return nearestOf(scheduled, instant);
}

/** One slot's meal nearest to an instant, for an event that names a slot and no date. */
export function nearestMealOfSlot(pet, slot, instant, calendar) {
  const meals = datesAround(instant, calendar).map((date) => mealOf(pet, slot, date, calendar));
  return nearestOf(meals, instant);
}

/** The meal that an event is tied to, or null. */
export function mealOfEvent(pet, event, calendar) {
  const slot = pet.slots.find(({ id }) => id === event.slotId);
  return slot ? mealOf(pet, slot, event.mealDate, calendar) : null;
}
