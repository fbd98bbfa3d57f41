import { findExtraBefore } from "../meals/guard.js";
import { isFeeding, judgeDays } from "../meals/status.js";
import { judgeDoses } from "../medications/status.js";
import { trueTimeOf } from "../schedule/clock.js";
import { lookBackMs } from "../schedule/intervals.js";
import { activeSlots } from "../schedule/slots.js";
import { BASIC_RULE, findRule, isQuietAt, isRecipient, timesToRemind } from "./rule.js";

// A call is one reason to remind at one instant: `{ kind, occasion, at, pet, subject }`.
// Its `kind` is "meal" or "dose", and its `subject` is that meal or dose. A dose's call also has
// the `medication`. A meal's has `extra`: a feeding that the guard would ask about, or null.

const isUnlogged = ({ status }) => status === "due" || status === "missed";

const petsAtHome = ({ pets }) => pets.filter((pet) => !pet.archivedAt);

/** When Pro ends, on this phone's clock. */
const proEndOf = ({ household: { proUntil }, now, serverNow }) =>
  proUntil ? Date.parse(proUntil) + now - serverNow : -Infinity;

/** Identifies a lead reminder from one plan to the next. */
export const leadKeyOf = ({ subject, at }) => `${subject.slotId}@${at}`;

/** A meal after Pro has ended gets the basic reminder, even in a plan made before that. */
function ruleFor(meal, log) {
  const isPro = Math.max(meal.at, log.now) < proEndOf(log);
  return (isPro && findRule(log.reminderRules, meal.slotId, meal.aliases)) || BASIC_RULE;
}

/** A lead reminder that this phone had not scheduled by its time comes at mealtime instead. */
function timesFor(meal, rule, { now, calendar, wasScheduled }) {
  return timesToRemind(meal, rule, calendar).flatMap((time) => {
    const isLost =
      time.occasion === "lead" &&
      time.at <= now &&
      !wasScheduled(leadKeyOf({ subject: meal, at: time.at }));
    if (!isLost) return [time];
    return isQuietAt(meal.at, rule, calendar) ? [] : [{ occasion: "mealtime", at: meal.at }];
  });
}

function callsForMeal(meal, pet, events, log) {
  const rule = ruleFor(meal, log);
  if (!isRecipient(rule, log.me.id, log.members)) return [];
  // A feeding after the window has closed leaves the meal missed, but it needs no reminder.
  const isLate = (event) => meal.status === "missed" && trueTimeOf(event) > meal.closesAt;
  if (events.some((event) => isFeeding(event) && isLate(event))) return [];

  // Most planned meals are weeks away, and asking the guard about each would be slow.
  const since = meal.at - lookBackMs(pet);
  const isNear = (event) => trueTimeOf(event) > since;
  const extra = events.some(isNear)
    ? findExtraBefore({ pet, meal, events, calendar: log.calendar })
    : null;
  // Someone who fed after a reminder has answered it, even if the feeding is outside the window.
  const isAnswered = ({ occasion, at }) =>
    extra && (occasion === "followUp" || (at <= log.now && trueTimeOf(extra) >= at));
  return timesFor(meal, rule, log)
    .filter((time) => !isAnswered(time))
    .map((time) => ({ kind: "meal", ...time, pet, subject: meal, extra }));
}

/** The calls to this phone's member about the unlogged meals of some dates. */
export function mealCallsOn(dates, log) {
  const { now, calendar } = log;
  const isFedByHand = (pet) => activeSlots(pet).some((slot) => !slot.automatic);
  return petsAtHome(log)
    .filter(isFedByHand)
    .flatMap((pet) => {
      const events = log.events.filter((event) => event.petId === pet.id);
      return judgeDays({ pet, dates, events, now, calendar })
        .flatMap(({ meals }) => meals.filter(isUnlogged))
        .flatMap((meal) => callsForMeal(meal, pet, events, log));
    });
}

/**
 * Doses remind everyone, and quiet hours do not apply. Those after Pro's end stay in a plan made
 * before it, so that they stop only once the app can say so.
 */
export function doseCallsOn(dates, log) {
  const { medications, doses: givings, withheldDoses, now, calendar } = log;
  if (now >= proEndOf(log)) return [];
  return petsAtHome(log).flatMap((pet) =>
    medications
      .filter(({ petId }) => petId === pet.id)
      .flatMap((medication) => {
        const call = { kind: "dose", occasion: "dose", pet, medication };
        return judgeDoses({ medication, pet, dates, givings, withheldDoses, now, calendar })
          .filter(isUnlogged)
          .map((dose) => ({ ...call, at: dose.at, subject: dose }));
      }),
  );
}
