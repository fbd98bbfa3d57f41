import { millisecondsInDay } from "date-fns/constants";
import { datesAround } from "../meals/matching.js";
import { compareCodes } from "../order.js";
import { toInstant } from "../time/zones.js";
import { doseOf, everyDoseOn } from "./schedule.js";

// A giving is one record of the `doses` collection: somebody gave the dose of `scheduledAt`.

export const givenAtOf = (giving) => Date.parse(giving.givenAt);

export const byGivenAt = (a, b) => givenAtOf(a) - givenAtOf(b) || compareCodes(a.id, b.id);

export const givingsOf = (medication, givings) =>
  givings.filter((giving) => giving.medicationId === medication.id && !giving.deletedAt);

export const isSameDose = (a, b) => a.date === b.date && a.timeOfDay === b.timeOfDay;

/**
 * The dose that a giving was logged for, even if that dose's time or the household's zone has
 * changed since. One that has left the schedule comes back as it was logged.
 */
export function matchDose(medication, { scheduledAt, createdAt }, calendar) {
  const [at, loggedAt] = [scheduledAt, createdAt].map((iso) => Date.parse(iso));
  // Doses can have one time in turn. The giving is for the one that had it then, or had it last.
  const turns = datesAround(at, calendar)
    .flatMap((date) => everyDoseOn(medication, date, calendar))
    .flatMap((dose) => [
      ...dose.formerTimes.map((former) => ({ dose, ...former })),
      { dose, time: dose.timeOfDay, until: Infinity },
    ]);
  // A phone that had not yet heard of a change of zone still logged in the one before it.
  const zones = [loggedAt, at - 2 * millisecondsInDay].map(calendar.zoneAt);

  for (const zone of zones) {
    const fitting = turns
      .filter(({ dose, time }) => toInstant(dose.date, time, zone) === at)
      .sort((a, b) => a.until - b.until);
    const turn = fitting.find(({ until }) => until > loggedAt) ?? fitting.at(-1);
    if (turn) return turn.dose;
  }
  const { date, time } = calendar.wallClockOf(at);
  return doseOf(medication, { date, timeOfDay: time, at });
}
