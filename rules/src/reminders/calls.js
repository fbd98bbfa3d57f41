import { fedAtOf, isFeeding, judgeDay } from "../meals/status.js";
import { judgeDoses } from "../medications/status.js";
import { BASIC_RULE, isRecipient, timesToRemind } from "./rule.js";

// A call is one reason to remind at one instant: `{ kind, occasion, at, pet, subject }`.
// Its `kind` is "meal" or "dose", which is what its `subject` is. A dose's has the `medication`.

const isUnlogged = ({ status }) => ["due", "missed", "overdue"].includes(status);

/** A feeding too late for the meal's window leaves it missed, but needs no nudge. */
function wasFedLate(meal, events) {
  const isAfter = (event) => isFeeding(event) && fedAtOf(event) > meal.closesAt;
  return events.some((event) => event.petId === meal.petId && isAfter(event));
}

/** The calls for one date's unlogged meals that go to `me`. */
export function mealCallsOn(date, { pets, reminderRules, me, members, events, now, calendar }) {
  return pets.flatMap((pet) =>
    judgeDay({ pet, date, events, now, calendar })
      .filter((meal) => isUnlogged(meal) && !(meal.status === "missed" && wasFedLate(meal, events)))
      .flatMap((meal) => {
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
      .filter(isUnlogged)
      .map((dose) => ({ ...call, at: dose.at, subject: dose }));
  });
}
