import { addDays } from "../time/dates.js";
import { matchMeal, nearestMeal } from "./matching.js";
import { byFedAt, fedAtOf, isFeeding, judgeDay, judgeMeal, mealsShownAt } from "./status.js";

const isUnlogged = (meal) => meal.feedings.length === 0 && !meal.skip;

/**
 * All that a pet's card says at one moment:
 * - `meals`: the judged meals to show, and `tomorrow`: the next day's
 * - `openMeal`: the meal that "Fed" would log now, or null
 * - `nextMeal`: the first one still due
 * - `lastFeeding`
 * - `extras`: today's feedings of no meal, each with the unlogged meal it could `countAs`
 */
export function describePetDay({ pet, events: householdEvents, now, calendar }) {
  const events = householdEvents.filter((event) => event.petId === pet.id);
  const today = calendar.dateOf(now);
  const meals = mealsShownAt({ pet, events, now, calendar });
  const tomorrow = judgeDay({ pet, date: addDays(today, 1), events, now, calendar });
  const feedings = events.filter(isFeeding).sort(byFedAt);
  const judge = (meal) => meal && judgeMeal(meal, events, now);

  const extras = feedings
    .filter((event) => !event.slotId && calendar.dateOf(fedAtOf(event)) === today)
    .map((event) => {
      const nearest = judge(nearestMeal(pet, fedAtOf(event), calendar));
      return { event, countAs: nearest && isUnlogged(nearest) ? nearest : null };
    });

  return {
    pet,
    meals,
    tomorrow,
    openMeal: judge(matchMeal(pet, now, calendar)),
    nextMeal: [...meals, ...tomorrow].find((meal) => meal.status === "due") ?? null,
    lastFeeding: feedings[feedings.length - 1] ?? null,
    extras,
  };
}
