import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { LIMITS } from "../limits.js";
import { toIso } from "../time/dates.js";
import { isKnownZone } from "../time/zones.js";
import { matching } from "./text.js";

// Dates and instants are read part by part, because `Date.parse` on Hermes turns an impossible
// value, such as month 13, into a real one.

const DAY = String.raw`(\d{4})-(\d\d)-(\d\d)`;
const CLOCK = String.raw`([01]\d|2[0-3]):([0-5]\d)`;
const SECONDS = String.raw`(?::([0-5]\d)(?:[.,](\d{1,3})\d{0,9})?)?`;
/** In a query or a form, a plus sign that was not escaped arrives as a space. */
const ZONE = String.raw`(?: ?(?:Z|UTC|GMT)| ?([+ -])([01]\d|2[0-3])(?::?([0-5]\d))?)`;
const DATE = new RegExp(`^${DAY}$`);
const INSTANT = new RegExp(`^${DAY}[T ]${CLOCK}${SECONDS}${ZONE}$`, "i");

const { min: FIRST_YEAR, max: LAST_YEAR } = LIMITS.years;
const START = Date.UTC(FIRST_YEAR, 0);
const END = Date.UTC(LAST_YEAR + 1, 0);
const OUT_OF_RANGE = `{#label} must be in the years ${FIRST_YEAR} to ${LAST_YEAR}`;
const NOT_A_DAY = "{#label} is not on the calendar";

/** Midnight UTC on that day, or NaN if there is no such day. */
function startOfDay(year, month, day) {
  const start = new Date(0);
  start.setUTCFullYear(Number(year), month - 1, Number(day));
  return start.getUTCMonth() === month - 1 ? start.getTime() : NaN;
}

function readInstant(text) {
  const [, year, month, day, hour, minute, second = 0, fraction = "", sign, ...zone] =
    INSTANT.exec(text);
  const [zoneHours, zoneMinutes] = zone.map((part) => Number(part ?? 0));
  const offset = (sign === "-" ? -1 : 1) * (zoneHours * 60 + zoneMinutes);
  const minutes = hour * 60 + Number(minute) - offset;
  const milliseconds = second * 1000 + Number(fraction.padEnd(3, "0"));
  return startOfDay(year, month, day) + minutes * millisecondsInMinute + milliseconds;
}

function isInRange(at, marginDays) {
  const margin = marginDays * millisecondsInDay;
  return at >= START - margin && at < END + margin;
}

const dateWithin = (marginDays) =>
  matching(DATE, "a date such as 2027-03-14").custom((text, { message }) => {
    const start = startOfDay(...text.split("-"));
    if (Number.isNaN(start)) return message(NOT_A_DAY);
    return isInRange(start, marginDays) ? text : message(OUT_OF_RANGE);
  });

const instantWith = (finish) =>
  matching(INSTANT, "an ISO 8601 time with a zone, such as 2027-03-14T07:40Z")
    .trim()
    .custom((text, helpers) => {
      const at = readInstant(text);
      return Number.isNaN(at) ? helpers.message(NOT_A_DAY) : finish(at, helpers);
    });

export const date = dateWithin(0);

/**
 * Given in UTC, where a time written in the range's last evening can fall just outside the range.
 * An entry that was stored with such a time can still be revised and deleted.
 */
export const instant = instantWith((at, { original, state, message }) => {
  const { revision, deletedAt } = state.ancestors[0] ?? {};
  const year = Number.parseInt(original, 10);
  const mayOverhang = (year >= FIRST_YEAR && year <= LAST_YEAR) || revision > 0 || deletedAt;
  return isInRange(at, mayOverhang ? 1 : 0) ? toIso(at) : message(OUT_OF_RANGE);
});

/** The date of the meal or dose that an instant belongs to, which can be a day or two from it. */
export const scheduledDate = dateWithin(3);

/**
 * When a record was made or deleted. Nobody can correct such a time by hand, so one from a clock
 * that is decades off is brought into range instead of being refused.
 */
export const recordedAt = instantWith((at) => toIso(Math.min(Math.max(at, START), END - 1)));

export const timeOfDay = matching(new RegExp(`^${CLOCK}$`), "a time such as 07:30").messages({
  "string.empty": "{#label} is required",
});

export const timeZone = matching(/^[A-Za-z][\w+/-]{0,63}$/, "an IANA time zone").custom(
  (value, { message }) =>
    isKnownZone(value) ? value : message("{#label} must be an IANA time zone"),
);
