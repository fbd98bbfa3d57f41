import { hasComeRound, withDueDate } from "../schedule/intervals.js";
import { indexLog } from "../schedule/log.js";
import { occurrenceOf, occurrencesOn } from "../schedule/occurrences.js";
import { datesAround, isInWindow, nearestOf, windowInForce } from "../schedule/windows.js";
import { mealOf, mealScheduleOf } from "./schedule.js";

export const belongsTo = ({ slotId, mealDate }, meal) =>
  mealDate === meal.date && (slotId === meal.slotId || Boolean(meal.aliases?.includes(slotId)));

/** The fields that tie an event to a meal, or to none. */
export const mealFields = (meal) => ({
  slotId: meal?.slotId ?? null,
  mealDate: meal?.date ?? null,
});

/** A pet's `schedule` and the `log` of its feedings and skips, ready for many look-ups. */
export function openMeals(pet, events, calendar) {
  const schedule = mealScheduleOf(pet, calendar);
  const ties = events
    .filter((event) => event.petId === pet.id && event.kind !== "treat" && !event.deletedAt)
    .map((entry) => ({ entry, slotId: entry.slotId, date: entry.mealDate }));
  return { schedule, log: indexLog(schedule, ties) };
}

/** An every-N-days meal is always of the day on which it is fed. */
function mealsAround({ schedule, log }, instant) {
  const dates = datesAround(instant, schedule.calendar);
  return dates
    .flatMap((date) => occurrencesOn(schedule, date))
    .filter((meal) => !meal.everyDays || meal.date === dates[1])
    .map((meal) => withDueDate(schedule, log, meal));
}

/** The nearest meal whose window, as `windowOf` gives it, holds the instant. */
function nearestOpen(meals, instant, windowOf) {
  const open = meals.filter((meal) => windowOf(meal) && isInWindow(windowOf(meal), instant));
  return nearestOf(open, instant, (meal) => windowOf(meal).at);
}

const presentWindowOf = (meal) => !meal.isDropped && meal.windows.at(-1);

/** The meal whose window holds the instant now, whatever the schedule was at that time. */
export function matchByPresentWindows(meals, instant) {
  const candidates = mealsAround(meals, instant).filter(hasComeRound);
  const existing = candidates.filter((meal) => meal.existed);
  // A backdated feeding may match a slot added later, but never at the cost of one that was there.
  return (
    nearestOpen(existing, instant, presentWindowOf) ??
    nearestOpen(candidates, instant, presentWindowOf)
  );
}

/**
 * The every-N-days meal that takes a feeding outside every other window: one that is waiting, or
 * else one that is not due yet but is clearly the one meant, being in its hour or all the pet eats.
 */
function matchInterval(meals, instant) {
  const candidates = mealsAround(meals, instant).filter((one) => one.everyDays && !one.isDropped);
  const hasNoOtherMeals = meals.schedule.active.every((slot) => slot.everyDays);
  const isWaiting = (meal) =>
    hasComeRound(meal) &&
    meals.log.entriesOf(meal).length === 0 &&
    (hasNoOtherMeals || meal.dueDate < meal.date || instant >= presentWindowOf(meal).opensAt);
  const isMeant = (meal) => hasNoOtherMeals || isInWindow(presentWindowOf(meal), instant);
  return (
    nearestOf(candidates.filter(isWaiting), instant) ??
    nearestOf(candidates.filter(isMeant), instant)
  );
}

/** The meal whose window held the instant at that time, or else holds it now. */
export const matchByWindow = (meals, instant) =>
  nearestOpen(mealsAround(meals, instant).filter(hasComeRound), instant, (meal) =>
    windowInForce(meal, instant),
  ) ?? matchByPresentWindows(meals, instant);

/** `matchMeal`, for what `openMeals` gives. */
export const matchIn = (meals, instant) =>
  matchByWindow(meals, instant) ?? matchInterval(meals, instant);

/** The meal that a feeding at this instant belongs to, or null. Only intervals need `events`. */
export const matchMeal = (pet, instant, calendar, events = []) =>
  matchIn(openMeals(pet, events, calendar), instant);

/** The meals of the weekly pattern from yesterday to tomorrow, in order of time. */
export const weeklyMealsAround = (pet, instant, calendar) =>
  datesAround(instant, calendar)
    .flatMap((date) => occurrencesOn(mealScheduleOf(pet, calendar), date))
    .filter((meal) => meal.scheduled && !meal.everyDays);

/** The scheduled meal nearest to an instant, whatever its window. */
export const nearestMeal = (pet, instant, calendar) =>
  nearestOf(weeklyMealsAround(pet, instant, calendar), instant);

/** One slot's meal nearest to an instant, for an event that names a slot and no date. */
export function nearestMealOfSlot(pet, slot, instant, calendar) {
  const meals = datesAround(instant, calendar).map((date) => mealOf(pet, slot, date, calendar));
  const scheduled = meals.filter((meal) => meal.scheduled);
  if (meals[1].everyDays) return meals[1];
  return nearestOf(scheduled.length > 0 ? scheduled : meals, instant);
}

/** The meal that an event is tied to, or null. */
export function mealOfEvent(pet, { slotId, mealDate }, calendar) {
  const schedule = mealScheduleOf(pet, calendar);
  const slot = schedule.slotsById.get(slotId);
  return slot ? occurrenceOf(schedule, slot, mealDate) : null;
}

/**
 * The meal of an event once its time is changed to `at`. One that was counted by hand keeps its
 * meal, unless the new time is in another's window.
 */
export function mealAfterMove({ pet, event, at, events = [], calendar }) {
  if (event.kind === "treat") return null;
  const others = events.filter(({ id }) => id !== event.id);
  const meals = openMeals(pet, others, calendar);
  const held = mealOfEvent(pet, event, calendar);
  const matchedBefore = matchIn(meals, Date.parse(event.fedAt));
  const wasCountedByHand = held && !(matchedBefore && belongsTo(event, matchedBefore));
  return wasCountedByHand ? (matchByWindow(meals, at) ?? held) : matchIn(meals, at);
}
