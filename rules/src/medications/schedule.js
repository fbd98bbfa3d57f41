import { minutesInHour } from "date-fns/constants";
import { LIMITS } from "../limits.js";
import { windowAround } from "../meals/schedule.js";
import { addDays } from "../time/dates.js";

// A dose is one of a medication's times on one household date:
//   { medicationId, petId, date, timeOfDay, formerTimes, at, opensAt, closesAt, ... }
// `formerTimes`: each `time` that it had, `until` the edit that moved it.
// `scheduled`: false if an edit on that date dropped it.
// `expected`: it was set up before its window ended, so somebody could have logged it.

const minutesOf = (time) => Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));

/** Times have no ids, so an edit that drops one and adds another has moved it: old time → new. */
function findMoves(dropped, added) {
  if (dropped.length === added.length) return new Map(dropped.map((from, at) => [from, added[at]]));
  const distance = ([from, to]) => Math.abs(minutesOf(to) - minutesOf(from));
  const pairs = added.flatMap((to) => dropped.map((from) => [from, to]));
  const moves = new Map();
  for (const [from, to] of pairs.sort((a, b) => distance(a) - distance(b))) {
    if (!moves.has(from) && ![...moves.values()].includes(to)) moves.set(from, to);
  }
  return moves;
}

/**
 * `before` and the result map each time of day to `{ since, formerTimes, scheduled }`. A dose that
 * is dropped keeps its time for the rest of the day, since it may have been given: an edit that
 * uses that time again brings it back, and moves no other dose onto it.
 */
function applyVersion(before, { times, effectiveFrom }, dayStart) {
  const editedAt = Date.parse(effectiveFrom);
  const moves = findMoves(
    [...before.keys()].filter((time) => before.get(time).scheduled && !times.includes(time)).sort(),
    times.filter((time) => !before.has(time)).sort(),
  );
  const after = new Map(
    times.map((time) => [time, { since: editedAt, formerTimes: [], scheduled: true }]),
  );
  for (const [time, dose] of before) {
    if (moves.has(time)) {
      const formerTimes = [...dose.formerTimes, { time, until: editedAt }];
      after.set(moves.get(time), { ...dose, formerTimes });
    } else if (after.has(time) || editedAt >= dayStart) {
      after.set(time, { ...dose, scheduled: times.includes(time) });
    }
  }
  return after;
}

export const hasEndedBy = ({ endDate }, date) => Boolean(endDate) && endDate < date;

export function doseOf({ id: medicationId, petId }, { at, since = Infinity, ...details }) {
  const window = windowAround(at, LIMITS.windowMinutes.default);
  return { medicationId, petId, ...details, ...window, expected: since <= window.closesAt };
}

/** A date's doses in order of time, as the last edit made by the end of that date left them. */
export function everyDoseOn(medication, date, calendar) {
  if (date < medication.startDate || hasEndedBy(medication, date)) return [];
  const [dayStart, dayEnd] = [date, addDays(date, 1)].map((day) =>
    calendar.instantOf(day, "00:00"),
  );
  const times = medication.timeVersions
    .filter((version, index) => index === 0 || Date.parse(version.effectiveFrom) < dayEnd)
    .reduce((before, version) => applyVersion(before, version, dayStart), new Map());

  const doses = [...times.keys()].sort().map((timeOfDay) => {
    const at = calendar.instantOf(date, timeOfDay);
    return doseOf(medication, { date, timeOfDay, at, ...times.get(timeOfDay) });
  });
  // Daylight saving can push one time onto another. Two doses are never due at once.
  const byInstant = new Map(
    doses.sort((a, b) => a.scheduled - b.scheduled).map((dose) => [dose.at, dose]),
  );
  return [...byInstant.values()].sort((a, b) => a.at - b.at);
}

export const scheduledDosesOn = (medication, date, calendar) =>
  everyDoseOn(medication, date, calendar).filter((dose) => dose.scheduled);
