import { millisecondsInMinute } from "date-fns/constants";
import { LIMITS } from "../limits.js";
import { compareCodes } from "../order.js";

/** A phone's clock can be this far off and still count as right. */
export const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;

const EARLIEST = Date.UTC(LIMITS.years.min);
const LATEST = Date.UTC(LIMITS.years.max + 1);

export const isClockWrong = (offsetMs) => Math.abs(offsetMs) > CLOCK_TOLERANCE_MS;

/** What the right clock showed, or null when the clock was right or the offset makes no sense. */
export function correctedTime(instant, offsetMs) {
  const corrected = instant + offsetMs;
  return isClockWrong(offsetMs) && corrected >= EARLIEST && corrected < LATEST ? corrected : null;
}

/** The time that a feeding or a giving was logged with. */
export const statedTimeOf = (entry) => Date.parse(entry.fedAt ?? entry.givenAt);

/** Null unless the entry's phone knew that its clock was wrong. A skip has its meal's time. */
export const likelyTimeOf = (entry) =>
  entry.kind === "skipped" ? null : correctedTime(statedTimeOf(entry), entry.clockOffsetMs);

export const trueTimeOf = (entry) => likelyTimeOf(entry) ?? statedTimeOf(entry);

export const byTrueTime = (a, b) => trueTimeOf(a) - trueTimeOf(b) || compareCodes(a.id, b.id);

/** When an entry was written down, which may be long after the time that it states. */
export const loggedAtOf = (entry) => Date.parse(entry.createdAt) + (entry.clockOffsetMs ?? 0);
