import { APPETITES } from "../input/fields.js";
import { fedAtOf, isFeeding, isTreat, judgeDays, timingOf } from "../meals/status.js";
import { judgeDoses } from "../medications/status.js";
import { compareCodes } from "../order.js";
import { datesBetween } from "../time/dates.js";
import { findChanges } from "./changes.js";
import { countUnmeasured, totalFoods } from "./food.js";
import { isInRange, narrowRange } from "./ranges.js";
import { listEntries } from "./rows.js";

const FED = ["fed", "late", "early", "fedTwice"];
const NOT_FED = ["refused", "skipped", "missed"];

/** How a meal went. "automatic" is a feeder's meal that nothing logged, and is counted apart. */
const OUTCOMES = [...FED, ...NOT_FED, "automatic"];

/** Null for a meal that is still due, or that nobody could have logged. */
function outcomeOf(meal, { now, isWhole }) {
  const { status, feedings } = meal;
  if (feedings.length > 0 && feedings.every((one) => one.appetite === "refused")) return "refused";
  if (status === "fed") return timingOf(feedings[0], meal) ?? "fed";
  if (status === "automatic" && meal.at > now) return null;
  if (status === "missed" && !isWhole) return null;
  return OUTCOMES.includes(status) ? status : null;
}

/** The figures of some days: meals by outcome, `given` out of `scheduled`, `extras`, `daysAway`. */
export function tally(days) {
  const outcomes = Object.fromEntries(OUTCOMES.map((outcome) => [outcome, 0]));
  for (const { outcome } of days.flatMap((day) => day.meals)) {
    if (outcome) outcomes[outcome] += 1;
  }
  const countOf = (names) => names.reduce((count, name) => count + outcomes[name], 0);
  return {
    outcomes,
    given: countOf(FED),
    scheduled: countOf([...FED, ...NOT_FED]),
    extras: days.flatMap((day) => day.extras).length,
    daysAway: days.filter((day) => day.isAway).length,
  };
}

/** Date → events. A meal fed after midnight counts on the day that it was for. */
function groupByDayMeant(events, calendar) {
  const groups = new Map();
  for (const event of events) {
    const date = event.mealDate ?? calendar.dateOf(fedAtOf(event));
    if (!groups.has(date)) groups.set(date, []);
    groups.get(date).push(event);
  }
  return groups;
}

/** The range, without the days before the pet's log began, or after today or its archiving. */
function spanCovered({ pet, range, now, calendar }, loggedDates) {
  const dateOf = (iso) => calendar.dateOf(Date.parse(iso));
  const today = calendar.dateOf(now);
  const logged = loggedDates.filter((date) => isInRange(date, range) && date <= today);
  const ends = [dateOf(pet.createdAt), pet.archivedAt ? dateOf(pet.archivedAt) : today];
  const dates = [...ends, ...logged].sort();
  return narrowRange(range, { from: dates[0], to: dates.at(-1) });
}

/** Every slot with a meal on these days, named and ordered as it last was. */
function slotsOf(days) {
  const latest = new Map(days.flatMap((day) => day.meals).map((meal) => [meal.slotId, meal]));
  return [...latest.values()]
    .sort((a, b) => compareCodes(a.timeOfDay, b.timeOfDay))
    .map(({ slotId, label }) => ({ slotId, label }));
}

/** The date of each dose by how it went, and how many givings there were of each amount. */
function summarizeCourse(medication, dates, { pet, log, isWhole, now, calendar }) {
  const { doses: givings, withheldDoses } = log;
  const doses = judgeDoses({ medication, pet, dates, givings, withheldDoses, now, calendar });
  const datesOf = (...statuses) =>
    doses.filter(({ status }) => statuses.includes(status)).map(({ date }) => date);
  const counts = new Map();
  for (const { dose } of doses.flatMap((one) => one.givings)) {
    if (dose) counts.set(dose, (counts.get(dose) ?? 0) + 1);
  }
  return {
    medication,
    given: datesOf("given", "givenTwice"),
    givenTwice: datesOf("givenTwice"),
    withheld: datesOf("withheld"),
    missed: isWhole ? datesOf("missed") : [],
    amounts: [...counts].map(([dose, count]) => ({ dose, count })),
  };
}

/**
 * How one `pet` fared over a `range`, each day judged by the schedule that it had. `medications`
 * and the `log` (see `rows.js`) are that pet's. Unless the log `isWhole`, an entry may be yet to
 * arrive, so nothing counts as missed. With no day to cover, `days` is empty.
 */
export function summarize(scene) {
  const { pet, medications, log, range, now, calendar } = scene;
  const weights = listEntries(scene, (_entry, collection) => collection === "weights");
  const eventsByDate = groupByDayMeant(log.events, calendar);
  const span = spanCovered(scene, [...eventsByDate.keys(), ...weights.map(({ date }) => date)]);
  const dates = datesBetween(span.from, span.to);

  const days = judgeDays({ pet, dates, events: log.events, now, calendar }).map((day) => {
    const events = eventsByDate.get(day.date) ?? [];
    const feedings = events.filter(isFeeding);
    return {
      ...day,
      meals: day.meals.map((meal) => ({ ...meal, outcome: outcomeOf(meal, scene) })),
      feedings,
      extras: feedings.filter((event) => !event.slotId),
      treats: events.filter(isTreat),
    };
  });
  const dateOfEach = (eventsOf) => days.flatMap((day) => eventsOf(day).map(() => day.date));
  const datesWith = (appetite) =>
    dateOfEach((day) => day.feedings.filter((event) => event.appetite === appetite));
  const isCovered = ({ medicationId }) =>
    !medicationId || medications.some(({ id }) => id === medicationId);

  return {
    span,
    days,
    slots: slotsOf(days),
    totals: tally(days),
    foods: totalFoods(days, calendar.dateOf(now)),
    unmeasured: countUnmeasured(days),
    /** Appetite → the date of each feeding that it was noted for. */
    appetites: Object.fromEntries(APPETITES.map((appetite) => [appetite, datesWith(appetite)])),
    treats: dateOfEach((day) => day.treats),
    changes: findChanges({ pet, medications, range, calendar }),
    courses: medications
      .map((medication) => summarizeCourse(medication, dates, scene))
      .filter(({ given, withheld, missed }) => given.length + withheld.length + missed.length > 0),
    /** These two are rows of `listEntries`. */
    weights,
    notes: listEntries(scene, (entry) => Boolean(entry.note) && isCovered(entry)),
  };
}
