import { compareCodes } from "../order.js";
import { addDays } from "../time/dates.js";
import { belongsTo, hasClosed, isInWindow } from "./matching.js";
import { everyMealOn } from "./schedule.js";

export const fedAtOf = (event) => Date.parse(event.fedAt);

export const byFedAt = (a, b) => fedAtOf(a) - fedAtOf(b) || compareCodes(a.id, b.id);

/** A skip is an event too, but never a feeding. */
export const isFeeding = (event) => event.kind === "fed" && !event.deletedAt;

const isSkip = (event) => event.kind === "skipped" && !event.deletedAt;

function statusOf(meal, feedings, skip, now) {
  if (feedings.length > 1) return "fedTwice";
  if (feedings.length === 1) return "fed";
  if (skip) return "skipped";
  if (!hasClosed(meal, now)) return "due";
  return meal.expected ? "missed" : "untracked";
}

/**
 * Adds `status`, `feedings` (oldest first) and `skip` to a meal. Besides due, fed, fedTwice,
 * skipped and missed, a meal is `untracked` when its window had ended before it was set up.
 */
export function judgeMeal(meal, events, now) {
  const own = events.filter((event) => belongsTo(event, meal)).sort(byFedAt);
  const feedings = own.filter(isFeeding);
  const skip = own.find(isSkip) ?? null;
  return { ...meal, feedings, skip, status: statusOf(meal, feedings, skip, now) };
}

/** A day's judged meals: those of its schedule, and any other that has something logged. */
export function judgeDay({ pet, date, events, now, calendar }) {
  return everyMealOn(pet, date, calendar)
    .map((meal) => judgeMeal(meal, events, now))
    .filter((meal) => meal.scheduled || meal.feedings.length > 0 || meal.skip);
}

/** Today's meals, with yesterday's or tomorrow's while their windows are open. */
export function mealsShownAt({ pet, events, now, calendar }) {
  const today = calendar.dateOf(now);
  const judge = (days) => judgeDay({ pet, date: addDays(today, days), events, now, calendar });
  const isOpen = (meal) => isInWindow(meal, now);
  return [...judge(-1).filter(isOpen), ...judge(0), ...judge(1).filter(isOpen)];
}

/** "early", "late" or null. A feeding is outside its meal's window when it was counted by hand. */
export function timingOf(event, meal) {
  if (!meal || !isFeeding(event)) return null;
  const fedAt = fedAtOf(event);
  const windows = [meal, ...meal.formerWindows.filter(({ until }) => fedAt <= until)];
  if (windows.some((window) => isInWindow(window, fedAt))) return null;
  return fedAt < meal.opensAt ? "early" : "late";
}
