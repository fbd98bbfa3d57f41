import { APPETITES } from "../input/fields.js";
import { isFeeding, judgeDay, timingOf } from "../meals/status.js";
import { compareCodes } from "../order.js";
import { datesBetween } from "../time/dates.js";
import { isInRange } from "./ranges.js";

/** How a meal can have gone. One that is still due, or that nobody could have logged, has none. */
const OUTCOMES = ["fed", "late", "early", "fedTwice", "skipped", "notLogged"];

function outcomeOf(meal) {
  if (meal.status === "fed") return timingOf(meal.feedings[0], meal) ?? "fed";
  if (meal.status === "missed") return "notLogged";
  return OUTCOMES.includes(meal.status) ? meal.status : null;
}

/** The figures of some days: meals by outcome, `given` out of `scheduled`, and `extras`. */
export function tally(days) {
  const outcomes = Object.fromEntries(OUTCOMES.map((outcome) => [outcome, 0]));
  const judged = days.flatMap((day) => day.meals).filter((meal) => meal.outcome);
  judged.forEach(({ outcome }) => (outcomes[outcome] += 1));
  return {
    outcomes,
    scheduled: judged.length,
    given: judged.length - outcomes.skipped - outcomes.notLogged,
    extras: days.reduce((sum, day) => sum + day.extras.length, 0),
  };
}

/** A meal fed after midnight counts on the day that it was for. */
function groupByDayMeant(entries) {
  const groups = new Map();
  for (const entry of entries) {
    const date = entry.event.mealDate ?? entry.date;
    if (!groups.has(date)) groups.set(date, []);
    groups.get(date).push(entry);
  }
  return groups;
}

/** The range, without the days before the pet's log began or after today. */
function datesCovered({ pet, loggedDates, range, now, calendar }) {
  const logged = loggedDates.filter((date) => isInRange(date, range));
  const [began] = [calendar.dateOf(Date.parse(pet.createdAt)), ...logged].sort();
  const today = calendar.dateOf(now);
  return datesBetween(range.from > began ? range.from : began, range.to < today ? range.to : today);
}

/** Every slot with a meal on these days, named and ordered as it last was. */
function slotsOf(days) {
  const latest = new Map(days.flatMap((day) => day.meals).map((meal) => [meal.slotId, meal]));
  return [...latest.values()]
    .sort((a, b) => compareCodes(a.timeOfDay, b.timeOfDay))
    .map(({ slotId, label }) => ({ slotId, label }));
}

/**
 * How one pet ate over a range, each day judged by the schedule that it had. `entries` are that
 * pet's, oldest first, from a few days before the range to a few days after.
 */
export function summarize({ pet, entries, range, now, calendar }) {
  const byDate = groupByDayMeant(entries);
  const loggedDates = [...byDate.keys()];

  const days = datesCovered({ pet, loggedDates, range, now, calendar }).map((date) => {
    const own = byDate.get(date) ?? [];
    const events = own.map((entry) => entry.event);
    const meals = judgeDay({ pet, date, events, now, calendar });
    return {
      date,
      entries: own,
      meals: meals.map((meal) => ({ ...meal, outcome: outcomeOf(meal) })),
      extras: events.filter((event) => isFeeding(event) && !event.slotId),
    };
  });

  const datesWith = (appetite) =>
    days.flatMap((day) =>
      day.entries.filter(({ event }) => event.appetite === appetite).map(() => day.date),
    );

  return {
    days,
    slots: slotsOf(days),
    totals: tally(days),
    /** Appetite → the date of each feeding that it was noted for. */
    appetites: Object.fromEntries(APPETITES.map((appetite) => [appetite, datesWith(appetite)])),
    notes: days.flatMap((day) => day.entries).filter(({ event }) => event.note),
  };
}
