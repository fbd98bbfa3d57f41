import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { belongsTo, matchMeal, nearestMeal } from "./matching.js";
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
  const meal = countAs ?? matched ?? nearestMeal(pet, at, calendar);
  const own = events.filter((event) => event.petId === pet.id);
  const closest = findClosestDouble(own.filter(isFeeding).sort(byFedAt), {
    gapTo: (event) => Math.abs(fedAtOf(event) - at),
    isSame: (event) => meal && belongsTo(event, meal),
    eitherIsOffSchedule: (event) => !matched || !matchMeal(pet, fedAtOf(event), calendar),
  });
  return closest ?? (meal && judgeMeal(meal, own, at).skip);
}
