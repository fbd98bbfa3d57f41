import { date as dateField } from "../input/fields.js";
import { addDays } from "../time/dates.js";

// A range is `{ from, to }` in household dates, both included. An end that is left out is open.
// A period names one in a word that fits in a link: "30" (days), "all" or "2027-03-01_2027-03-14".

export const PRESET_PERIODS = ["7", "30", "90", "365", "all"];

/** The two dates may come in either order, and one alone is a single day. */
export const periodBetween = (first, second = first) => [first, second].sort().join("_");

export function isPeriod(text) {
  if (PRESET_PERIODS.includes(text)) return true;
  const dates = String(text).split("_");
  const areReal = dates.length === 2 && dates.every((date) => !dateField.validate(date).error);
  return areReal && dates[0] <= dates[1];
}

export function rangeOf(period, today) {
  if (period === "all") return {};
  if (PRESET_PERIODS.includes(period)) return { from: addDays(today, 1 - period), to: today };
  const [from, to] = period.split("_");
  return { from, to };
}

export const isInRange = (date, { from = date, to = date }) => from <= date && date <= to;

/** The part of a range that lies within `bounds`. It ends before it starts if there is none. */
export const narrowRange = (range, bounds) => ({
  from: range.from > bounds.from ? range.from : bounds.from,
  to: range.to < bounds.to ? range.to : bounds.to,
});
