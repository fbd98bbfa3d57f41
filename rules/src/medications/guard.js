import { findClosestDouble } from "../meals/guard.js";
import { isInWindow } from "../meals/matching.js";
import { toIso } from "../time/dates.js";
import { byGivenAt, givenAtOf, givingsOf, isSameDose, matchDose } from "./matching.js";

/**
 * What should give pause before a dose is logged as given at `at`: `{ giving }`, the closest one
 * that it may double, or `{ dueAt }` when the dose is still hours away. Null means no question.
 * `dose` is as a screen showed it, which may be from before another phone's edit.
 */
export function findReasonToAskAboutDose({ medication, dose: shown, givings, at, now, calendar }) {
  const doseFor = (giving) => matchDose(medication, giving, calendar);
  const dose = doseFor({ scheduledAt: toIso(shown.at), createdAt: toIso(now) });

  const giving = findClosestDouble(givingsOf(medication, givings).sort(byGivenAt), {
    gapTo: (other) => Math.abs(givenAtOf(other) - at),
    isSame: (other) => isSameDose(doseFor(other), dose),
    eitherIsOffSchedule: (other) =>
      !isInWindow(dose, at) || !isInWindow(doseFor(other), givenAtOf(other)),
  });
  if (giving) return { giving };
  return at < dose.opensAt ? { dueAt: dose.at } : null;
}
