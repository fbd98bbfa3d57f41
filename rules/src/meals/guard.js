import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { belongsTo, matchMeal, nearestMeal } from "./matching.js";
import { byFedAt, fedAtOf, isFeeding, judgeMeal } from "./status.js";

const OFF_SCHEDULE_GAP = 3 * millisecondsInHour;
const SMALLEST_GAP = 30 * millisecondsInMinute;

/** Whether two feedings (or doses) are so close that the second is probably an accident. */
export function isTooSoon(gap, eitherIsOffSchedule) {
  return gap < (eitherIsOffSchedule ? OFF_SCHEDULE_GAP : SMALLEST_GAP);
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
  const gapTo = (event) => Math.abs(fedAtOf(event) - at);

  const mayBeDoubled = (event) => {
    if (meal && belongsTo(event, meal)) return true;
    if (gapTo(event) >= OFF_SCHEDULE_GAP) return false;
    return isTooSoon(gapTo(event), !matched || !matchMeal(pet, fedAtOf(event), calendar));
  };
  const [closest] = own
    .filter((event) => isFeeding(event) && mayBeDoubled(event))
    .sort((a, b) => gapTo(a) - gapTo(b) || byFedAt(a, b));

  return closest ?? (meal && judgeMeal(meal, own, at).skip);
}
