import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { toIso, toMinute } from "./dates.js";

const LARGEST_OFFSET = 15 * millisecondsInHour;
const WALL_CLOCK_PARTS = ["year", "month", "day", "hour", "minute"];

/** The device cannot place this zone. Guessing an offset would show the wrong meal. */
export class ZoneError extends Error {
  constructor(zone, cause) {
    super(`This device cannot read the time zone "${zone}".`, { cause });
    this.name = "ZoneError";
    this.zone = zone;
  }
}

const zones = new Map();

function openZone(zone) {
  if (!zones.has(zone)) {
    try {
      // Numeric parts only: Hermes has no `longOffset`, and mis-splits zone names on iOS.
      const numeric = Object.fromEntries(WALL_CLOCK_PARTS.map((part) => [part, "numeric"]));
      const format = new Intl.DateTimeFormat("en-US", {
        ...numeric,
        hour12: false,
        timeZone: zone,
      });
      zones.set(zone, { format, offsetsByDay: new Map() });
    } catch (cause) {
      throw new ZoneError(zone, cause);
    }
  }
  return zones.get(zone);
}

function lookUpOffset(zone, instant) {
  const minuteStart = toMinute(instant);
  const parts = openZone(zone).format.formatToParts(minuteStart);
  const [year, month, day, hour, minute] = WALL_CLOCK_PARTS.map((type) =>
    Number(parts.find((part) => part.type === type)?.value),
  );
  // With `hour12: false`, some engines call the hour after midnight 24.
  const offset = Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStart;
  const isTwelveHour = parts.some((part) => part.type === "dayPeriod");
  if (isTwelveHour || !(Math.abs(offset) <= LARGEST_OFFSET)) throw new ZoneError(zone);
  return offset;
}

function offsetAtStartOf(zone, utcDay) {
  const { offsetsByDay } = openZone(zone);
  if (!offsetsByDay.has(utcDay)) {
    offsetsByDay.set(utcDay, lookUpOffset(zone, utcDay * millisecondsInDay));
  }
  return offsetsByDay.get(utcDay);
}

/** Milliseconds ahead of UTC. Intl is slow, so it is asked per instant only on a day of change. */
export function offsetAt(zone, instant) {
  const utcDay = Math.floor(instant / millisecondsInDay);
  const offset = offsetAtStartOf(zone, utcDay);
  return offset === offsetAtStartOf(zone, utcDay + 1) ? offset : lookUpOffset(zone, instant);
}

/** What a wall clock in the zone shows: `{ date: "2027-03-14", time: "07:40" }`. */
export function toWallClock(instant, zone) {
  const shown = toIso(instant + offsetAt(zone, instant));
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}

/** A skipped clock time moves forward by the gap, and a repeated one takes its first turn. */
export function toInstant(date, time, zone) {
  const shown = Date.parse(`${date}T${time}:00Z`);
  const before = offsetAt(zone, shown - millisecondsInDay);
  const after = offsetAt(zone, shown + millisecondsInDay);
  const fits = (offset) => offsetAt(zone, shown - offset) === offset;
  return shown - (fits(before) || !fits(after) ? before : after);
}

export function isKnownZone(zone) {
  try {
    lookUpOffset(zone, 0);
    return true;
  } catch {
    return false;
  }
}
