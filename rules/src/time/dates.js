import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

// Calendar dates are `YYYY-MM-DD` strings. Their arithmetic runs in UTC, where every day has 24
// hours, so the device's zone plays no part.

export const toIso = (instant) => new Date(instant).toISOString();

/** People read times to the minute, so a feeding shown as 09:00 is judged as 09:00. */
export const toMinute = (instant) =>
  Math.floor(instant / millisecondsInMinute) * millisecondsInMinute;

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

/** Monday is 1, and Sunday 7. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;
