import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { addDays, daysBetween } from "../time/dates.js";
import { byTrueTime } from "./clock.js";
import { isSameOccurrence } from "./occurrences.js";

// The guard for meals and for doses compares placings. A placing is an entry, or a tap, at one of
// the times at which it may have happened (a wrong clock gives it two):
//   entry           The feeding or giving. A tap has none.
//   at              The instant.
//   occurrences     The meals or doses that it is of.
//   nearest         For a time in no window, the meal that it was probably meant for.
//   isOffSchedule   Its time is outside every window.
//   doubtMs         Optional: a longer gap within which it gives pause.

const OFF_SCHEDULE_GAP = 3 * millisecondsInHour;
const SMALLEST_GAP = 30 * millisecondsInMinute;

const gapBetween = (a, b) => Math.abs(a.at - b.at);

const targetsOf = ({ occurrences, nearest }) => (nearest ? [...occurrences, nearest] : occurrences);

/** Whether logging `other` leaves `target` with nothing to wait for. */
export const covers = (other, target) =>
  target.everyDays && target.slotId === other.slotId
    ? Math.abs(daysBetween(other.date, target.date)) < target.everyDays
    : isSameOccurrence(target, other);

export const coversTap = (occurrence, tap) =>
  targetsOf(tap).some((target) => covers(occurrence, target));

/** The guard's three rules. */
export function mayDouble(tap, other) {
  const usualGap = tap.isOffSchedule || other.isOffSchedule ? OFF_SCHEDULE_GAP : SMALLEST_GAP;
  return (
    gapBetween(tap, other) < Math.max(usualGap, other.doubtMs ?? 0) ||
    other.occurrences.some((occurrence) => coversTap(occurrence, tap))
  );
}

/** The placings among `others` that one of a tap's placings may double, closest first. */
export const findDoubled = (taps, others, isDouble = mayDouble) =>
  taps
    .flatMap((tap) => others.filter((one) => isDouble(tap, one)).map((one) => ({ tap, one })))
    .sort(
      (a, b) =>
        gapBetween(a.tap, a.one) - gapBetween(b.tap, b.one) || byTrueTime(a.one.entry, b.one.entry),
    )
    .map(({ one }) => one);

/** `{ nextDueDate }` when a tap is for an every-N-days slot that `logged` has just covered. */
export function nextDueAfter(logged, taps) {
  for (const target of taps.flatMap(targetsOf).filter(({ everyDays }) => everyDays)) {
    const last = logged.find((occurrence) => covers(occurrence, target));
    if (last) return { nextDueDate: addDays(last.date, target.everyDays) };
  }
  return {};
}

/**
 * The first of some `{ key, reason }` that the user has not yet accepted, or null. It carries the
 * `keys` of them all, so that one answer settles all that is known now, and nothing that comes later.
 */
export function firstUnanswered(findings, accepted = []) {
  const open = findings.filter(({ key }) => !accepted.includes(key));
  if (open.length === 0) return null;
  return { ...open[0].reason, keys: [...new Set(open.map(({ key }) => key))] };
}

/**
 * Pairs `{ earlier, later }` of entries where the guard would have asked, by
 * `isDouble(later, earlier)`. Every such entry is in at least one pair.
 * Placings more than `reachMs` apart are not compared.
 */
export function pairDoubles(placings, reachMs, isDouble = mayDouble) {
  const inOrder = placings.map(({ entry }) => entry).sort(byTrueTime);
  const ranks = new Map(inOrder.map((entry, rank) => [entry, rank]));
  const byRank = (a, b) => ranks.get(a.entry) - ranks.get(b.entry);
  const paired = new Set();
  const pairs = [];

  function compare(a, b) {
    const [earlier, later] = byRank(a, b) < 0 ? [a, b] : [b, a];
    if (a.entry === b.entry || !isDouble(later, earlier)) return;
    pairs.push({ earlier: earlier.entry, later: later.entry });
    paired.add(a.entry).add(b.entry);
  }

  // An entry needs only one partner, so a burst of presses is not compared each with each.
  const sorted = [...placings].sort((a, b) => a.at - b.at || byRank(a, b));
  let unpaired = [];
  sorted.forEach((placing, index) => {
    const isInReach = (other) => other && placing.at - other.at <= reachMs;
    for (let back = index - 1; !paired.has(placing.entry) && isInReach(sorted[back]); back -= 1) {
      compare(sorted[back], placing);
    }
    unpaired = unpaired.filter((other) => isInReach(other) && !paired.has(other.entry));
    if (paired.has(placing.entry)) unpaired.forEach((other) => compare(other, placing));
    else unpaired.push(placing);
  });
  return pairs;
}
