import { millisecondsInMinute, minutesInHour } from "date-fns/constants";
import { LIMITS } from "../limits.js";
import { addDays } from "../time/dates.js";

// A dose is one of a medication's times on one household date:
//   { medicationId, petId, date, timeOfDay, formerTimes, at, opensAt, closesAt, expected }
// `formerTimes`: what its time was before it was moved.
// `expected`: it was set up before its window ended, so somebody could have logged it.

const REACH = LIMITS.windowMinutes.default * millisecondsInMinute;

const minutesOf = (time) => Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));

/** Times have no ids, so an edit that drops one and adds another has moved it: new time → old. */
function findMoves(dropped, added) {
  if (dropped.length === added.length) return new Map(added.map((to, at) => [to, dropped[at]]));
  const distance = ([to, from]) => Math.abs(minutesOf(to) - minutesOf(from));
  const pairs = added.flatMap((to) => dropped.map((from) => [to, from]));
  const moves = new Map();
  for (const [to, from] of pairs.sort((a, b) => distance(a) - distance(b))) {
    if (!moves.has(to) && ![...moves.values()].includes(from)) moves.set(to, from);
  }
  return moves;
}

/** `before` and the result map each time of day, in order, to `{ since, formerTimes }`. */
function applyVersion(before, { times, effectiveFrom }) {
  const sorted = [...times].sort();
  const moves = findMoves(
    [...before.keys()].filter((time) => !times.includes(time)),
    sorted.filter((time) => !before.has(time)),
  );
  const historyOf = (time) => {
    if (before.has(time)) return before.get(time);
    if (!moves.has(time)) return { since: Date.parse(effectiveFrom), formerTimes: [] };
    const { since, formerTimes } = before.get(moves.get(time));
    return { since, formerTimes: [...formerTimes, moves.get(time)] };
  };
  return new Map(sorted.map((time) => [time, historyOf(time)]));
}

export const hasEndedBy = ({ endDate }, date) => Boolean(endDate) && endDate < date;

export function doseOf(medication, { date, timeOfDay, at, since = Infinity, formerTimes = [] }) {
  const window = { at, opensAt: at - REACH, closesAt: at + REACH };
  const { id: medicationId, petId } = medication;
  const expected = since <= window.closesAt;
  return { medicationId, petId, date, timeOfDay, formerTimes, ...window, expected };
}

/** A date's doses in order of time, as the last edit made by the end of that date left them. */
export function scheduledDosesOn(medication, date, calendar) {
  if (date < medication.startDate || hasEndedBy(medication, date)) return [];
  const dayEnd = calendar.instantOf(addDays(date, 1), "00:00");
  const times = medication.timeVersions
    .filter((version, index) => index === 0 || Date.parse(version.effectiveFrom) < dayEnd)
    .reduce(applyVersion, new Map());

  const doses = [...times].map(([timeOfDay, history]) =>
    doseOf(medication, { date, timeOfDay, at: calendar.instantOf(date, timeOfDay), ...history }),
  );
  // Daylight saving can push one time onto another. Two doses are never due at once.
  const byInstant = new Map(doses.map((dose) => [dose.at, dose]));
  return [...byInstant.values()].sort((a, b) => a.at - b.at);
}
