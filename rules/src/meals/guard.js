import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { belongsTo, matchMeal, mealFields, nearestMeal } from "./matching.js";
import { byFedAt, fedAtOf, isFeeding, judgeMeal } from "./status.js";

const OFF_SCHEDULE_GAP = 3 * millisecondsInHour;
const SMALLEST_GAP = 30 * millisecondsInMinute;

/**
 * The closest of some feedings (or doses), given oldest first, that a new one may double: it is of
 * the same meal, or so near in time that the new one is probably an accident.
 */
export function findClosestDouble(entries, { gapTo, isSame, eitherIsOffSchedule }) {
  const isTooSoon = (entry) =>
    gapTo(entry) < SMALLEST_GAP || (gapTo(entry) < OFF_SCHEDULE_GAP && eitherIsOffSchedule(entry));
  return entries
    .filter((entry) => isSame(entry) || isTooSoon(entry))
    .sort((a, b) => gapTo(a) - gapTo(b))[0];
}

/**
 * The event that should give pause before logging a feeding at `at`: the closest feeding that it
 * may double, or else the skip of its meal. Null means that it can be logged with no question.
 * `countAs` is the meal chosen by hand, if any.
 */
export function findReasonToAsk({ pet, events, at, calendar, countAs }) {
  const matched = matchMeal(pet, at, calendar);
  const meals = [countAs, matched ?? (!countAs && nearestMeal(pet, at, calendar))].filter(Boolean);
  const own = events.filter((event) => event.petId === pet.id);
  // Matched again, since the slot that it was logged to may have been replaced by another.
  const rematch = (event) => mealFields(matchMeal(pet, fedAtOf(event), calendar));
  const isOfTheMeal = (tie) => meals.some((meal) => belongsTo(tie, meal));
  const closest = findClosestDouble(own.filter(isFeeding).sort(byFedAt), {
    gapTo: (event) => Math.abs(fedAtOf(event) - at),
    isSame: (event) => isOfTheMeal(event) || isOfTheMeal(rematch(event)),
    eitherIsOffSchedule: (event) => !matched || !rematch(event).slotId,
  });
  return closest ?? meals.map((meal) => judgeMeal(meal, own, at).skip).find(Boolean) ?? null;
}
