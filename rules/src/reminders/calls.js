import { fedAtOf, isFeeding, judgeDay } from "../meals/status.js";
import { judgeDoses } from "../medications/status.js";
import { BASIC_RULE, isRecipient, timesToRemind } from "./rule.js";

// A call is one reason to remind at one instant: `{ kind, occasion, at, pet, subject }`.
// Its `kind` is "meal" or "dose", which is what its `subject` is. A dose's has the `medication`.

/** A feeding too late for a meal's window leaves it missed, but in need of no nudge. */
function mealsWaitingOn(date, pet, { events: householdEvents, now, calendar }) {
  const events = householdEvents.filter((event) => event.petId === pet.id);
  const wasFedSince = (meal) =>
    events.some((event) => isFeeding(event) && fedAtOf(event) > meal.closesAt);
  return judgeDay({ pet, date, events, now, calendar }).filter(
    (meal) => meal.status === "due" || (meal.status === "missed" && !wasFedSince(meal)),
  );
}

/** The calls for one date's unlogged meals that go to `me`. */
export function mealCallsOn(date, household) {
  const { pets, reminderRules, me, members, calendar } = household;
  return pets.flatMap((pet) =>
    mealsWaitingOn(date, pet, household).flatMap((meal) => {
      const rule = reminderRules.find(({ slotId }) => slotId === meal.slotId) ?? BASIC_RULE;
      const times = isRecipient(rule, me.id, members) ? timesToRemind(meal, rule, calendar) : [];
      return times.map((time) => ({ kind: "meal", ...time, pet, subject: meal }));
    }),
  );
}

/** Doses remind everyone, and know no quiet hours. */
export function doseCallsOn(date, { pets, medications, doses: givings, now, calendar }) {
  return medications.flatMap((medication) => {
    const pet = pets.find(({ id }) => id === medication.petId);
    const call = { kind: "dose", occasion: "dose", pet, medication };
    return judgeDoses({ medication, dates: [date], givings, now, calendar })
      .filter(({ status }) => status === "due" || status === "overdue")
      .map((dose) => ({ ...call, at: dose.at, subject: dose }));
  });
}
