import { millisecondsInDay } from "date-fns/constants";
import { datesAround } from "../meals/matching.js";
import { toInstant } from "../time/zones.js";
import { doseOf, scheduledDosesOn } from "./schedule.js";

// A giving is one record of the `doses` collection: somebody gave the dose of `scheduledAt`.

export const givenAtOf = (giving) => Date.parse(giving.givenAt);

export const byGivenAt = (a, b) => givenAtOf(a) - givenAtOf(b) || a.id.localeCompare(b.id);

export const givingsOf = (medication, givings) =>
  givings.filter((giving) => giving.medicationId === medication.id && !giving.deletedAt);

export const isSameDose = (a, b) => a.date === b.date && a.timeOfDay === b.timeOfDay;

/**
 * The dose that a giving was logged for, even if that dose's time or the household's zone has
 * changed since. One that has left the schedule comes back as it was logged.
 */
export function matchDose(medication, { scheduledAt, createdAt }, calendar) {
  const at = Date.parse(scheduledAt);
  const doses = datesAround(at, calendar).flatMap((date) =>
    scheduledDosesOn(medication, date, calendar),
  );
  // A phone that had not yet heard of a change of zone still logged in the one before it.
  const zones = [Date.parse(createdAt), at - 2 * millisecondsInDay].map(calendar.zoneAt);

  for (const zone of zones) {
    const fits = ({ date }, time) => toInstant(date, time, zone) === at;
    const match =
      doses.find((dose) => fits(dose, dose.timeOfDay)) ??
      doses.find((dose) => dose.formerTimes.some((time) => fits(dose, time)));
    if (match) return match;
  }
  const { date, time } = calendar.wallClockOf(at);
  return doseOf(medication, { date, timeOfDay: time, at });
}
