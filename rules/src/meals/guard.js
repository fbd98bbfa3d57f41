import { correctedTime, likelyTimeOf, loggedAtOf } from "../schedule/clock.js";
import {
  coversTap,
  findDoubled,
  firstUnanswered,
  mayDouble,
  nextDueAfter,
  pairDoubles,
} from "../schedule/doubles.js";
import { hasComeRound, lookBackMs, withDueDate } from "../schedule/intervals.js";
import { datesAround, isInWindow } from "../schedule/windows.js";
import {
  matchByPresentWindows,
  matchByWindow,
  matchIn,
  mealOfEvent,
  nearestMeal,
  openMeals,
  weeklyMealsAround,
} from "./matching.js";
import { byFedAt, fedAtOf, isFeeding, isSkip, judgeDayIn } from "./status.js";

/** A tap or a feeding at one instant, as `schedule/doubles.js` compares them. */
function place(meals, at, countAs) {
  const { pet, calendar } = meals.schedule;
  const inWindow = matchByWindow(meals, at);
  const matched = inWindow ?? (!countAs && matchIn(meals, at));
  const hasOwnMeal = countAs || (matched && hasComeRound(matched));
  return {
    at,
    occurrences: [countAs, matched].filter(Boolean),
    nearest: hasOwnMeal ? null : nearestMeal(pet, at, calendar),
    isOffSchedule: !inWindow,
  };
}

/** A feeding at the time that it states, and also at its likely time if its clock was wrong. */
function placeFeeding(meals, entry) {
  const { pet, calendar } = meals.schedule;
  const meal = mealOfEvent(pet, entry, calendar);
  const stated = place(meals, fedAtOf(entry), meal && withDueDate(meals.schedule, meals.log, meal));
  stated.isOffSchedule ||= !meal;
  // Its meal may have been removed and added again, and then the new one has been fed too.
  const replacement = meal?.isDropped && matchByPresentWindows(meals, stated.at);
  if (replacement) stated.occurrences.push(replacement);

  const likelyAt = likelyTimeOf(entry);
  const placings = likelyAt === null ? [stated] : [stated, place(meals, likelyAt)];
  return placings.map((placing) => ({ ...placing, entry }));
}

const placeFeedings = (meals, events) =>
  events
    .filter((event) => event.petId === meals.schedule.pet.id && isFeeding(event))
    .flatMap((event) => placeFeeding(meals, event));

/** An extra feeding between a meal and the next was probably that meal, given late. */
function isExtraAfterMealOf(tap, { entry, at }, { pet, calendar }) {
  if (entry.slotId) return false;
  return tap.occurrences.some((meal) => {
    const next = weeklyMealsAround(pet, meal.at, calendar).find((other) => other.at > meal.at);
    return !meal.everyDays && meal.at < at && at < (next?.at ?? Infinity);
  });
}

/** The tap's every-N-days meal, if it is not due yet because it is counted from this feeding. */
function mealCountedFrom(tap, { entry }, { calendar }) {
  const dateOfFeeding = () => entry.mealDate ?? calendar.dateOf(fedAtOf(entry));
  return tap.occurrences.find(
    (meal) => meal.isOnlySlot && meal.dueDate > meal.date && meal.lastDate === dateOfFeeding(),
  );
}

function feedingFindings(meals, events, taps) {
  const { schedule } = meals;
  const isDouble = (tap, other) =>
    mayDouble(tap, other) ||
    isExtraAfterMealOf(tap, other, schedule) ||
    mealCountedFrom(tap, other, schedule);
  return findDoubled(taps, placeFeedings(meals, events), isDouble).map((other) => {
    const counted = mealCountedFrom(taps[0], other, schedule);
    const next = counted ? { nextDueDate: counted.dueDate } : nextDueAfter(other.occurrences, taps);
    return { key: other.entry.id, reason: { type: "fed", event: other.entry, ...next } };
  });
}

/** `{ event, meal }` for each skip of a meal that the taps were meant for. */
function skipsFor({ schedule: { pet, calendar } }, events, taps) {
  return events
    .filter((event) => event.petId === pet.id && isSkip(event))
    .sort(byFedAt)
    .map((event) => ({ event, meal: mealOfEvent(pet, event, calendar) }))
    .filter(({ meal }) => meal && taps.some((tap) => coversTap(meal, tap)));
}

const skipFindings = (meals, events, taps) =>
  skipsFor(meals, events, taps).map(({ event, meal }) => ({
    key: event.id,
    reason: { type: "skipped", event, ...nextDueAfter([meal], taps) },
  }));

/** A feeder's meal that nothing has logged is taken to be served at its time. */
function feederFindings(meals, taps) {
  return taps.flatMap((tap) =>
    datesAround(tap.at, meals.schedule.calendar)
      .flatMap((date) => judgeDayIn(meals, date, tap.at))
      .filter((meal) => meal.status === "automatic")
      .filter((meal) => {
        const occurrences = isInWindow(meal, tap.at) ? [meal] : [];
        return mayDouble(tap, { at: meal.at, occurrences, isOffSchedule: false });
      })
      .map((meal) => ({ key: `${meal.slotId}/${meal.date}`, reason: { type: "feeder", meal } })),
  );
}

/**
 * The double-feeding guard: why to ask before logging a feeding at `at`, or null.
 *   { type: "fed", event, nextDueDate? }       The closest feeding that it may double.
 *   { type: "skipped", event, nextDueDate? }   Its meal was skipped.
 *   { type: "feeder", meal }                   The feeder serves a meal near it.
 * `countAs` is a meal chosen by hand, and `clockOffsetMs` how wrong the tapping phone's clock is.
 * `accepted` holds the `keys` of the reasons that the user has already answered.
 */
export function findReasonToAsk({ pet, events, at, calendar, countAs, ...tap }) {
  const meals = openMeals(pet, events, calendar);
  const correctedAt = correctedTime(at, tap.clockOffsetMs);
  const taps = [place(meals, at, countAs)];
  if (correctedAt !== null) taps.push(place(meals, correctedAt));

  const findings = [
    ...feedingFindings(meals, events, taps),
    ...skipFindings(meals, events, taps),
    ...(tap.byFeeder ? [] : feederFindings(meals, taps)),
  ];
  return firstUnanswered(findings, tap.accepted);
}

/** The feeding that the guard would name if a meal were fed at its time, or null. */
export function findExtraBefore({ pet, meal, events, calendar }) {
  const reason = findReasonToAsk({ pet, events, at: meal.at, calendar, countAs: meal });
  return reason?.type === "fed" ? reason.event : null;
}

/** Pairs `{ earlier, later }` of a pet's feedings that the guard asks about, or would have. */
export function findDoubles({ pet, events, calendar }) {
  const meals = openMeals(pet, events, calendar);
  const { schedule } = meals;
  const wasFilledInAfter = (meal, extra) =>
    !extra.entry.slotId &&
    loggedAtOf(meal.entry) > loggedAtOf(extra.entry) &&
    isExtraAfterMealOf(meal, extra, schedule);
  const isDouble = (later, earlier) =>
    mayDouble(later, earlier) ||
    mealCountedFrom(later, earlier, schedule) ||
    wasFilledInAfter(earlier, later);
  return pairDoubles(placeFeedings(meals, events), lookBackMs(pet), isDouble);
}

/** `{ event, meal }`: the skip that the guard would have named before an extra feeding, or null. */
export function findSkipBefore(meals, events, extra) {
  const loggedBefore = events.filter((event) => loggedAtOf(event) <= loggedAtOf(extra));
  return skipsFor(meals, loggedBefore, placeFeeding(meals, extra))[0] ?? null;
}
