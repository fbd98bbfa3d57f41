import { millisecondsInMinute } from "date-fns/constants";
import { describePetDay } from "../meals/petDay.js";
import { judgeDays, lastFeedingOf } from "../meals/status.js";
import { hasClosed, isInWindow } from "../schedule/windows.js";
import { addDays, datesBetween } from "../time/dates.js";

/** Today and the next two days. After that, what the phone knew is too old to show. */
const DAYS_COVERED = 3;

const endOf = ({ calendar, now }) => calendar.startOf(addDays(calendar.dateOf(now), DAYS_COVERED));

/** An open meal that is still due, or else the open one that is done, or else the next. */
function mealToShow(meals, at, today) {
  const isDue = (meal) => meal.status === "due";
  // Yesterday's meal shows only while it is due, since its tick would be mistaken for today's.
  const left = meals.filter((meal) => !hasClosed(meal, at) && (meal.date >= today || isDue(meal)));
  const open = left.filter((meal) => isInWindow(meal, at));
  return open.find(isDue) ?? open[open.length - 1] ?? left[0];
}

/** Each pet of one household, with its meals and the instants at which what it shows can change. */
function schedulesOf(log) {
  const { now, calendar } = log;
  const today = calendar.dateOf(now);
  const dates = datesBetween(addDays(today, -1), addDays(today, DAYS_COVERED));
  const midnights = dates.map((date) => calendar.startOf(date));

  return log.pets
    .filter((pet) => !pet.archivedAt)
    .map((pet) => {
      const events = log.events.filter((event) => event.petId === pet.id);
      const meals = judgeDays({ pet, dates, events, now, calendar }).flatMap((day) => day.meals);
      // A meal stays open for the whole minute in which its window ends.
      const edges = meals.flatMap(({ opensAt, closesAt }) => [
        opensAt,
        (Math.floor(closesAt / millisecondsInMinute) + 1) * millisecondsInMinute,
      ]);
      return {
        log,
        pet,
        meals,
        laterMeal: describePetDay({ pet, events, now: endOf(log), calendar }).nextMeal,
        lastFeeding: lastFeedingOf(events, now) ?? null,
        changes: [...midnights, ...edges],
      };
    });
}

function petAt(at, { log, pet, meals, laterMeal, lastFeeding }) {
  const meal = mealToShow(meals, at, log.calendar.dateOf(at)) ?? laterMeal;
  return { log, pet, meal, lastFeeding, isOpen: Boolean(meal) && isInWindow(meal, at) };
}

/**
 * What a widget shows of a phone's households if nothing more is logged, so that it can roll over
 * with the app closed. Gives `frames`, each `{ at, pets }` and good until the next, and `endsAt`,
 * when the last runs out. Each of the `pets` is `{ log, pet, meal, lastFeeding, isOpen }`.
 * Those with an open meal come first, fed or not, so that feeding one moves none of them.
 */
export function buildTimeline(logs) {
  const [{ now }] = logs;
  const endsAt = Math.min(...logs.map(endOf));
  const schedules = logs.flatMap(schedulesOf);
  const changes = schedules.flatMap((one) => one.changes).filter((at) => at > now && at < endsAt);

  const frames = [...new Set([now, ...changes])]
    .sort((a, b) => a - b)
    .map((at) => ({
      at,
      pets: schedules.map((schedule) => petAt(at, schedule)).sort((a, b) => b.isOpen - a.isOpen),
    }));
  return { frames, endsAt };
}
