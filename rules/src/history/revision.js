import {
  belongsTo,
  matchMeal,
  mealAfterMove,
  mealOfEvent,
  nearestMeal,
} from "../meals/matching.js";
import { scheduledMealsOn } from "../meals/schedule.js";
import { fedAtOf, isFeeding } from "../meals/status.js";
import { isSameValue } from "../records/declared.js";
import { byTime } from "../schedule/occurrences.js";

// A draft is an event as its form holds it: `{ date, time, mealKey }` and the fields of `detailsOf`.
// `mealKey` stays null until a meal is chosen by hand.

export const mealKeyOf = (meal) => (meal ? `${meal.slotId}/${meal.date}` : "none");

const detailsOf = ({ note, appetite, served, fedBy }) => ({
  note,
  appetite: appetite ?? null,
  served: (served ?? []).map(({ food, amount, unit }) => ({ food, amount, unit })),
  fedBy: fedBy ?? null,
});

export const draftOf = (event, calendar) => ({
  ...calendar.wallClockOf(fedAtOf(event)),
  mealKey: null,
  ...detailsOf(event),
});

/** Undefined for an untouched time, since the form shows neither its seconds nor its offset. */
function newTimeOf(event, { date, time }, calendar) {
  const shown = calendar.wallClockOf(fedAtOf(event));
  return date === shown.date && time === shown.time ? undefined : calendar.instantOf(date, time);
}

/**
 * The `choices` of meal for a feeding's draft, and the `meal` (or null) that saving it would give.
 * `events` are the recent ones, from which an every-N-days meal is counted.
 */
export function placeDraft({ pet, event, events, draft, calendar }) {
  const newTime = newTimeOf(event, draft, calendar);
  const at = newTime ?? fedAtOf(event);
  const held = mealOfEvent(pet, event, calendar);
  const unlessChosen =
    newTime === undefined ? held : mealAfterMove({ pet, event, at, events, calendar });

  const nearby = [
    unlessChosen,
    matchMeal(pet, at, calendar, events),
    nearestMeal(pet, at, calendar),
  ];
  const offered = [...scheduledMealsOn(pet, draft.date, calendar), ...nearby.filter(Boolean)];
  const choices = [...new Map(offered.map((one) => [mealKeyOf(one), one])).values()].sort(byTime);
  const chosen = [null, ...choices].find((one) => mealKeyOf(one) === draft.mealKey);
  return { choices, meal: chosen === undefined ? unlessChosen : chosen };
}

/** The `countAs` of a feeding whose time or meal has changed, and otherwise nothing. */
function mealChangeOf(scene, hasMoved) {
  const { event } = scene;
  const { meal } = placeDraft(scene);
  const keepsMeal = meal ? belongsTo(event, meal) : !event.slotId;
  return hasMoved || !keepsMeal ? { countAs: meal } : {};
}

/** Only what a draft changes, out of `at`, `countAs` and the details. Takes what `placeDraft` does. */
export function changesOf(scene) {
  const { event, draft, calendar } = scene;
  const at = newTimeOf(event, draft, calendar);
  const before = detailsOf(event);
  const details = Object.entries(detailsOf(draft));
  return {
    ...(at !== undefined && { at }),
    ...(isFeeding(event) && mealChangeOf(scene, at !== undefined)),
    ...Object.fromEntries(details.filter(([name, value]) => !isSameValue(value, before[name]))),
  };
}
