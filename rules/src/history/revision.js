import { belongsTo, matchMeal, mealOfEvent, nearestMeal } from "../meals/matching.js";
import { byMealTime, scheduledMealsOn } from "../meals/schedule.js";
import { fedAtOf } from "../meals/status.js";

// A draft is an event as its form holds it: `{ date, time, mealKey, note, appetite }`.
// `mealKey` stays null until a meal is chosen by hand.

export const mealKeyOf = (meal) => (meal ? `${meal.slotId}/${meal.date}` : "none");

export const draftOf = (event, calendar) => ({
  ...calendar.wallClockOf(fedAtOf(event)),
  mealKey: null,
  note: event.note,
  appetite: event.appetite ?? null,
});

/** Undefined for an untouched time, whose seconds and daylight-saving turn the form cannot show. */
function newTimeOf(event, { date, time }, calendar) {
  const shown = calendar.wallClockOf(fedAtOf(event));
  return date === shown.date && time === shown.time ? undefined : calendar.instantOf(date, time);
}

/** The `choices` of meal for a draft, and the `meal` (or null) that saving it would give. */
export function placeDraft({ pet, event, draft, calendar }) {
  const newTime = newTimeOf(event, draft, calendar);
  const at = newTime ?? fedAtOf(event);
  const matched = matchMeal(pet, at, calendar);
  const unlessChosen = newTime === undefined ? mealOfEvent(pet, event, calendar) : matched;

  const nearby = [unlessChosen, matched, nearestMeal(pet, at, calendar)].filter(Boolean);
  const byKey = new Map(
    [...scheduledMealsOn(pet, draft.date, calendar), ...nearby].map((one) => [mealKeyOf(one), one]),
  );
  const choices = [...byKey.values()].sort(byMealTime);
  const chosen = [null, ...choices].find((one) => mealKeyOf(one) === draft.mealKey);
  return { choices, meal: chosen === undefined ? unlessChosen : chosen };
}

/** Only what a draft changes, out of `at`, `countAs`, `note` and `appetite`. */
export function changesOf({ pet, event, draft, calendar }) {
  const at = newTimeOf(event, draft, calendar);
  const { meal } = placeDraft({ pet, event, draft, calendar });
  const keepsMeal = meal ? belongsTo(event, meal) : !event.slotId;
  return {
    ...(at !== undefined && { at }),
    ...((at !== undefined || !keepsMeal) && { countAs: meal }),
    ...(draft.note !== event.note && { note: draft.note }),
    ...(draft.appetite !== (event.appetite ?? null) && { appetite: draft.appetite }),
  };
}
