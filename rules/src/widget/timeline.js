import { millisecondsInMinute } from "date-fns/constants";
import { hasClosed, isInWindow } from "../meals/matching.js";
import { byFedAt, isFeeding, judgeDay } from "../meals/status.js";
import { addDays, datesBetween } from "../time/dates.js";

/** Today and the next two. A log older than that says nothing about the day. */
const DAYS_COVERED = 3;

/** An open meal that is still due, else the one just dealt with, else the next. */
function mealToShow(meals, at, today) {
  const isDue = (meal) => meal.status === "due";
  // Yesterday's tick would read as today's.
  const left = meals.filter((meal) => !hasClosed(meal, at) && (meal.date >= today || isDue(meal)));
  const open = left.filter((meal) => isInWindow(meal, at));
  return open.find(isDue) ?? open[open.length - 1] ?? left[0] ?? null;
}

/**
 * What a widget shows if nothing more is logged, so that it can roll over with the app closed.
 * Gives `entries`, each `{ at, pets }` and good until the next, and `endsAt`, when the last runs
 * out. Each of the `pets` is `{ pet, meal, lastFeeding }`.
 */
export function buildTimeline({ pets, events: householdEvents, now, calendar }) {
  const today = calendar.dateOf(now);
  const firstDateLeftOut = addDays(today, DAYS_COVERED);
  const dates = datesBetween(addDays(today, -1), firstDateLeftOut);
  const endsAt = calendar.instantOf(firstDateLeftOut, "00:00");

  const logs = pets.map((pet) => {
    const events = householdEvents.filter((event) => event.petId === pet.id);
    const meals = dates.flatMap((date) => judgeDay({ pet, date, events, now, calendar }));
    return { pet, meals, lastFeeding: events.filter(isFeeding).sort(byFedAt).pop() ?? null };
  });

  const turns = [
    ...dates.map((date) => calendar.instantOf(date, "00:00")),
    ...logs
      .flatMap(({ meals }) => meals)
      .flatMap(({ opensAt, closesAt }) => [opensAt, closesAt + millisecondsInMinute]),
  ].filter((at) => at > now && at < endsAt);

  const entries = [...new Set([now, ...turns])]
    .sort((a, b) => a - b)
    .map((at) => ({
      at,
      pets: logs.map(({ meals, ...log }) => {
        return { ...log, meal: mealToShow(meals, at, calendar.dateOf(at)) };
      }),
    }));
  return { entries, endsAt };
}
