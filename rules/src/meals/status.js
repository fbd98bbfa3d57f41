import { millisecondsInMinute } from "date-fns/constants";
import { compareCodes } from "../order.js";
import { byTrueTime, CLOCK_TOLERANCE_MS, trueTimeOf } from "../schedule/clock.js";
import { awaySpanOn } from "../schedule/slots.js";
import { listDay, unloggedStatusOf } from "../schedule/status.js";
import { isInWindow, windowInForce } from "../schedule/windows.js";
import { openMeals } from "./matching.js";

export const fedAtOf = (event) => Date.parse(event.fedAt);

export const byFedAt = (a, b) => fedAtOf(a) - fedAtOf(b) || compareCodes(a.id, b.id);

/** Skips and treats are events too, but never feedings. */
export const isFeeding = (event) => event.kind === "fed" && !event.deletedAt;

export const isSkip = (event) => event.kind === "skipped" && !event.deletedAt;

export const isTreat = (event) => event.kind === "treat" && !event.deletedAt;

/** The latest feeding, or null. One that is dated in the future leads only when there is no other. */
export function lastFeedingOf(events, now) {
  const feedings = events.filter(isFeeding).sort(byTrueTime);
  const past = feedings.filter((event) => trueTimeOf(event) <= now + CLOCK_TOLERANCE_MS);
  return past.at(-1) ?? feedings[0] ?? null;
}

function statusOf(meal, feedings, skips, now) {
  if (feedings.length > 1) return "fedTwice";
  if (feedings.length === 1) return "fed";
  return skips.length > 0 ? "skipped" : unloggedStatusOf(meal, now);
}

/** Adds to a meal its `status`, its `feedings` and `skips` (oldest first) and the first `skip`. */
export function judgeMeal(meal, log, now) {
  const events = [...log.entriesOf(meal)].sort(byFedAt);
  const [feedings, skips] = [events.filter(isFeeding), events.filter(isSkip)];
  const status = statusOf(meal, feedings, skips, now);
  return { ...meal, feedings, skips, skip: skips[0] ?? null, status };
}

/** `judgeDay`, for what `openMeals` gives. */
export function judgeDayIn({ schedule, log }, date, now) {
  const meals = listDay(schedule, log, date, schedule.calendar.dateOf(now));
  return meals.map((meal) => judgeMeal(meal, log, now));
}

/** A day's judged meals: those of its schedule, and any other that has something logged. */
export const judgeDay = ({ pet, date, events, now, calendar }) =>
  judgeDayIn(openMeals(pet, events, calendar), date, now);

/** `{ date, isAway, meals }` for each of many dates, going through the events only once. */
export function judgeDays({ pet, dates, events, now, calendar }) {
  const meals = openMeals(pet, events, calendar);
  return dates.map((date) => ({
    date,
    isAway: awaySpanOn(pet, date) !== null,
    meals: judgeDayIn(meals, date, now),
  }));
}

/** The windows by which a feeding is on time. No later edit or change of zone alters them. */
function windowsFor(event, meal) {
  const fedAt = fedAtOf(event);
  const atTheTime = meal.windows.filter(({ from, until }) => from <= fedAt && fedAt <= until);
  // A time that was typed in afterwards may have been meant by the schedule as it is now.
  const wasTapped = Math.abs(Date.parse(event.createdAt) - fedAt) < millisecondsInMinute;
  return wasTapped && atTheTime.length > 0 ? atTheTime : [...atTheTime, meal];
}

/** "early", "late" or null. An every-N-days meal goes by its date, and must have been judged. */
export function timingOf(event, meal) {
  if (!meal || !isFeeding(event)) return null;
  // A feeding from before the slot was changed to every N days still goes by its window.
  if (meal.everyDays && !windowInForce(meal, fedAtOf(event))?.isWeekly) {
    if (!meal.lastDate || meal.date === meal.dueDate) return null;
    return meal.date < meal.dueDate ? "early" : "late";
  }
  const windows = windowsFor(event, meal);
  if (windows.some((window) => isInWindow(window, fedAtOf(event)))) return null;
  return fedAtOf(event) < windows[0].opensAt ? "early" : "late";
}
