import { millisecondsInDay } from "date-fns/constants";
import { WEEKDAYS } from "../input/fields.js";
import { correctedTime, likelyTimeOf } from "../schedule/clock.js";
import {
  coversTap,
  findDoubled,
  firstUnanswered,
  nextDueAfter,
  pairDoubles,
} from "../schedule/doubles.js";
import { lookBackMs, withDueDate } from "../schedule/intervals.js";
import { occurrencesOn } from "../schedule/occurrences.js";
import { addedAtOf, lastEditedAtOf } from "../schedule/timeline.js";
import { isInWindow, windowInForce } from "../schedule/windows.js";
import { doseFields, givenAtOf, matchDoseIn, openDoses } from "./matching.js";

/** After a change of times, a dose that comes this much of the usual gap or less is asked about. */
const DOUBTFUL_SHARE = 0.75;

/** A dose is always chosen by hand, so it is the same one at both times of a wrong clock. */
function placingsOf(dose, statedAt, likelyAt) {
  const isOnTime = (at) => isInWindow(dose, at) || isInWindow(windowInForce(dose, at) ?? dose, at);
  return [statedAt, likelyAt]
    .filter((at) => at !== null)
    .map((at) => ({ at, occurrences: [dose], isOffSchedule: dose.isDropped || !isOnTime(at) }));
}

const placeGivings = (ties) =>
  ties
    .filter(({ entry }) => entry.givenAt)
    .flatMap(({ entry, dose }) =>
      placingsOf(dose, givenAtOf(entry), likelyTimeOf(entry)).map((one) => ({ ...one, entry })),
    );

/** The fewest days from one day with a dose to the next, by a medication's present slots. */
function daysApartOf(slots) {
  const weekdays = WEEKDAYS.filter((day) =>
    slots.some((slot) => !slot.everyDays && slot.days.includes(day)),
  );
  const gaps = weekdays.map((day, at) => (weekdays[at + 1] ?? weekdays[0] + WEEKDAYS.length) - day);
  return Math.min(...gaps, ...slots.map((slot) => slot.everyDays).filter(Boolean));
}

/** Once the times or the zone have changed, nobody can be sure which dose an earlier giving was. */
function withDoubt(placings, schedule, date) {
  const { owner, calendar } = schedule;
  const changedAt = Math.max(
    ...owner.slots.map(lastEditedAtOf).filter((at) => at > addedAtOf(owner)),
    ...calendar.zoneChangesOn(date).map(({ at }) => at),
  );
  const dosesThatDay = occurrencesOn(schedule, date).filter((dose) => !dose.isDropped).length;
  const usualGapMs = (daysApartOf(schedule.active) * millisecondsInDay) / Math.max(1, dosesThatDay);
  const doubtMs = DOUBTFUL_SHARE * usualGapMs;
  return placings.map((placing) => (placing.at <= changedAt ? { ...placing, doubtMs } : placing));
}

/**
 * The guard for doses: why to ask before logging one as given at `at`, or null.
 *   { type: "given", giving, nextDueDate? }        The closest giving that it may double.
 *   { type: "withheld", withheld, nextDueDate? }   It was withheld on purpose.
 *   { type: "early", dueAt }                       Its day or its window has not come.
 * `dose` is as a screen showed it, which may be from before another phone's edit. `clockOffsetMs`
 * and `accepted` are as for meals.
 */
export function findReasonToAskAboutDose({ dose: shown, at, clockOffsetMs, accepted, ...course }) {
  const { schedule, log, ties } = openDoses(course);
  const dose = withDueDate(schedule, log, matchDoseIn(schedule, doseFields(shown)));
  const taps = placingsOf(dose, at, correctedTime(at, clockOffsetMs));

  const doubled = findDoubled(taps, withDoubt(placeGivings(ties), schedule, dose.date));
  const withheld = ties.filter((tie) => !tie.entry.givenAt && coversTap(tie.dose, taps[0]));
  const isBeforeItsDay = dose.dueDate > dose.date;
  const isEarly = isBeforeItsDay || taps.some((tap) => tap.at < dose.opensAt);
  const dueAt = isBeforeItsDay ? course.calendar.instantOf(dose.dueDate, dose.timeOfDay) : dose.at;

  const findings = [
    ...doubled.map(({ entry, occurrences }) => ({
      key: entry.id,
      reason: { type: "given", giving: entry, ...nextDueAfter(occurrences, taps) },
    })),
    ...withheld.map(({ entry, dose: its }) => ({
      key: entry.id,
      reason: { type: "withheld", withheld: entry, ...nextDueAfter([its], taps) },
    })),
    ...(isEarly ? [{ key: "early", reason: { type: "early", dueAt } }] : []),
  ];
  return firstUnanswered(findings, accepted);
}

/** Pairs `{ earlier, later }` of a medication's givings that the guard's three rules connect. */
export const findDoseDoubles = (course) =>
  pairDoubles(placeGivings(openDoses(course).ties), lookBackMs(course.medication));
