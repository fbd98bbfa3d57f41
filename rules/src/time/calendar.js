import { toInstant, toWallClock } from "./zones.js";

/**
 * Household time. Instants are epoch milliseconds, dates `YYYY-MM-DD` and times `HH:mm`.
 * A change of zone applies from the day it is made, so earlier days read as they did.
 */
export function createCalendar({ zoneVersions }) {
  const eras = zoneVersions.map(({ timeZone, effectiveFrom }, index) => {
    if (index === 0) return { timeZone, since: -Infinity, firstDate: "" };
    const since = Date.parse(effectiveFrom);
    // The two zones may disagree about the date. The later one leaves no earlier day rewritten.
    const [, firstDate] = [zoneVersions[index - 1].timeZone, timeZone]
      .map((zone) => toWallClock(since, zone).date)
      .sort();
    return { timeZone, since, firstDate };
  });
  const newestFirst = eras.reverse();

  const zoneAt = (instant) => newestFirst.find((era) => era.since <= instant).timeZone;
  const zoneOn = (date) => newestFirst.find((era) => era.firstDate <= date).timeZone;
  const wallClockOf = (instant) => toWallClock(instant, zoneAt(instant));

  return {
    zoneAt,
    wallClockOf,
    dateOf: (instant) => wallClockOf(instant).date,
    timeOf: (instant) => wallClockOf(instant).time,
    instantOf: (date, time) => toInstant(date, time, zoneOn(date)),
    /** When the zone that governs this date was chosen. */
    zoneChosenAt: (date) => newestFirst.find((era) => era.firstDate <= date).since,
  };
}
