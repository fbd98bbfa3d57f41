import { millisecondsInDay } from "date-fns/constants";

// Calendar dates are `YYYY-MM-DD` strings. Their arithmetic runs in UTC, where every day has 24
// hours, so the device's zone plays no part.

export const toIso = (instant) => new Date(instant).toISOString();

export function addDays(date, days) {
  return toIso(Date.parse(date) + days * millisecondsInDay).slice(0, 10);
}

export function daysBetween(from, to) {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** Every date from `from` to `to`, both included. */
export function datesBetween(from, to) {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => addDays(from, day));
}
