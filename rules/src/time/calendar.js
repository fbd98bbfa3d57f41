import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { addDays, datesBetween } from "./dates.js";
import { toInstant, toWallClock } from "./zones.js";

// An era is a run of dates kept in one zone: `{ timeZone, firstDate, start }`. A change of zone
// takes over the whole of the date on which it is made, so that Today is on one clock, and earlier
// dates keep the zone that they had.
//
// After a move east, some hours are both the end of the last old date and the start of the first
// new one. They are shown on the old clock. A time that is typed for those hours on the new clock
// is stored one millisecond past its minute, which lets every phone show it again as it was typed.

const ON_NEW_CLOCK_MS = 1;
const LONGEST_OVERLAP = 26 * millisecondsInHour;

/** Newest first. */
function erasOf([first, ...changes]) {
  let eras = [{ timeZone: first.timeZone, firstDate: "", start: -Infinity }];
  for (const { timeZone, effectiveFrom } of changes) {
    const changedAt = Date.parse(effectiveFrom);
    const firstDate = toWallClock(changedAt, timeZone).date;
    const earlier = eras.filter((era) => era.firstDate < firstDate);
    const oldMidnight = toInstant(firstDate, "00:00", earlier[0].timeZone);
    const start = oldMidnight <= changedAt ? oldMidnight : toInstant(firstDate, "00:00", timeZone);
    eras = [{ timeZone, firstDate, start }, ...earlier];
  }
  return eras;
}

/** Date → the changes of zone, each `{ at, zoneBefore }`, that could move an open meal of it. */
function changesByDate(zoneVersions) {
  const byDate = new Map();
  zoneVersions.slice(1).forEach(({ timeZone, effectiveFrom }, index) => {
    const change = { at: Date.parse(effectiveFrom), zoneBefore: zoneVersions[index].timeZone };
    const [first, last] = [change.zoneBefore, timeZone]
      .map((zone) => toWallClock(change.at, zone).date)
      .sort();
    for (const date of datesBetween(first, addDays(last, 1))) {
      if (!byDate.has(date)) byDate.set(date, []);
      byDate.get(date).push(change);
    }
  });
  return byDate;
}

function buildCalendar(zoneVersions) {
  const eras = erasOf(zoneVersions);
  const changes = changesByDate(zoneVersions);
  const indexAt = (instant) => eras.findIndex((era) => era.start <= instant);
  const indexOn = (date) => eras.findIndex((era) => era.firstDate <= date);

  function zoneAt(instant) {
    const index = indexAt(instant);
    const isOnNewClock =
      instant % millisecondsInMinute === ON_NEW_CLOCK_MS &&
      eras[index - 1]?.start - instant <= LONGEST_OVERLAP;
    return eras[isOnNewClock ? index - 1 : index].timeZone;
  }

  function instantOf(date, time) {
    const index = indexOn(date);
    const instant = toInstant(date, time, eras[index].timeZone);
    const shownIn = indexAt(instant);
    if (shownIn === index) return instant;
    return toInstant(date, time, eras[Math.min(index, shownIn)].timeZone) + ON_NEW_CLOCK_MS;
  }

  function startOf(date) {
    const era = eras[indexOn(date)];
    return era.firstDate === date ? era.start : toInstant(date, "00:00", era.timeZone);
  }

  const wallClockOf = (instant) => toWallClock(instant, zoneAt(instant));

  return {
    zoneAt,
    wallClockOf,
    instantOf,
    startOf,
    dateOf: (instant) => wallClockOf(instant).date,
    timeOf: (instant) => wallClockOf(instant).time,
    zoneChangesOn: (date) => changes.get(date) ?? [],
  };
}

const calendars = new WeakMap();

/**
 * Household time. Instants are epoch milliseconds, dates `YYYY-MM-DD` and times `HH:mm`. The same
 * zones give the same object, so that schedules worked out with it can be reused.
 */
export function createCalendar({ zoneVersions }) {
  if (!calendars.has(zoneVersions)) calendars.set(zoneVersions, buildCalendar(zoneVersions));
  return calendars.get(zoneVersions);
}
