import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { remember } from "../remember.js";
import { toIso, toMinute } from "./dates.js";

const LARGEST_OFFSET = 15 * millisecondsInHour;
const WALL_CLOCK_PARTS = ["year", "month", "day", "hour", "minute"];

/** Offsets are sampled this far apart. No zone changes its clocks and back again in less. */
const SAMPLE_GAP = 14 * millisecondsInDay;

/** Requests choose the zones and the instants, so every cache has a limit. */
const MOST_ZONES = 64;
const MOST_SAMPLES = 4096;

/** The device cannot place this zone. Guessing an offset would show the wrong meal. */
export class ZoneError extends Error {
  constructor(zone, cause) {
    super(`This device cannot read the time zone "${zone}".`, { cause });
    this.name = "ZoneError";
    this.zone = zone;
  }
}

const zones = new Map();

function formatterFor(zone) {
  // Numeric parts only: Hermes has no `longOffset`, and mis-splits zone names on iOS.
  const numeric = Object.fromEntries(WALL_CLOCK_PARTS.map((part) => [part, "numeric"]));
  try {
    return new Intl.DateTimeFormat("en-US", { ...numeric, hour12: false, timeZone: zone });
  } catch (cause) {
    throw new ZoneError(zone, cause);
  }
}

/** Intl takes a zone's name in any letter case, so every spelling shares one formatter. */
const openZone = (zone) =>
  remember(zones, zone.toLowerCase(), MOST_ZONES, () => ({
    format: formatterFor(zone),
    offsets: new Map(),
    changes: new Map(),
  }));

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

/** The first minute after a sample at which the offset is no longer the sample's. */
function findChange(zone, sampledAt, offset) {
  let [before, after] = [sampledAt, sampledAt + SAMPLE_GAP];
  while (after - before > millisecondsInMinute) {
    const middle = toMinute((before + after) / 2);
    if (lookUpOffset(zone, middle) === offset) before = middle;
    else after = middle;
  }
  return after;
}

/** Milliseconds ahead of UTC. Intl is slow on a phone, so it is asked as seldom as possible. */
export function offsetAt(zone, instant) {
  const { offsets, changes } = openZone(zone);
  const sample = (at) => remember(offsets, at, MOST_SAMPLES, () => lookUpOffset(zone, at));
  const start = Math.floor(instant / SAMPLE_GAP) * SAMPLE_GAP;
  const [before, after] = [sample(start), sample(start + SAMPLE_GAP)];
  if (before === after) return before;
  const changedAt = remember(changes, start, MOST_SAMPLES, () => findChange(zone, start, before));
  return instant < changedAt ? before : after;
}

// Formatting every entry's instant afresh was the largest cost of a long export.
const dateTexts = new Map();
const timeTexts = new Map();

/** What a wall clock in the zone shows: `{ date: "2027-03-14", time: "07:40" }`. */
export function toWallClock(instant, zone) {
  const shown = instant + offsetAt(zone, instant);
  const midnight = Math.floor(shown / millisecondsInDay) * millisecondsInDay;
  const minute = toMinute(shown - midnight);
  return {
    date: remember(dateTexts, midnight, MOST_SAMPLES, () => toIso(midnight).slice(0, 10)),
    time: remember(timeTexts, minute, MOST_SAMPLES, () => toIso(minute).slice(11, 16)),
  };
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
