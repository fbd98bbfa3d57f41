import { compareCodes } from "../order.js";
import { byTime } from "../schedule/occurrences.js";
import { findNextDue, listDay, shownAt, unloggedStatusOf } from "../schedule/status.js";
import { addedAtOf } from "../schedule/timeline.js";
import { datesAround } from "../schedule/windows.js";
import { addDays, datesBetween } from "../time/dates.js";
import { byGivenAt, entriesOf, givenAtOf, openDoses } from "./matching.js";

// Most functions here take a course: `{ medication, pet, givings, withheldDoses, now, calendar }`.

const isLogged = (dose) => dose.givings.length > 0 || dose.withholdings.length > 0;

function statusOf(dose, givings, withholdings, now) {
  if (givings.length > 1) return "givenTwice";
  if (givings.length === 1) return "given";
  return withholdings.length > 0 ? "withheld" : unloggedStatusOf(dose, now);
}

function judgeDose(dose, entries, now) {
  const givings = entries.filter((entry) => entry.givenAt).sort(byGivenAt);
  const withholdings = entries
    .filter((entry) => !entry.givenAt)
    .sort((a, b) => compareCodes(a.createdAt, b.createdAt) || compareCodes(a.id, b.id));
  const status = statusOf(dose, givings, withholdings, now);
  return { ...dose, givings, withholdings, withheld: withholdings[0] ?? null, status };
}

/** Date → the judged doses that belong to no slot. */
function judgeDosesOfNoSlot(ties, now) {
  const byDate = new Map();
  for (const { dose, entry } of ties.filter(({ slotId }) => slotId === null)) {
    const byInstant = byDate.get(dose.date) ?? new Map();
    const entries = [...(byInstant.get(dose.at)?.entries ?? []), entry];
    byDate.set(dose.date, byInstant.set(dose.at, { dose, entries }));
  }
  return (date) =>
    [...(byDate.get(date)?.values() ?? [])].map(({ dose, entries }) =>
      judgeDose(dose, entries, now),
    );
}

/** Daylight saving can push one dose's time onto another's. Two are never due at once. */
const withoutCoinciding = (doses) =>
  doses.filter((dose) => {
    const twins = doses.filter((other) => other.at === dose.at && !other.isDropped);
    return isLogged(dose) || dose.isDropped || (dose === twins[0] && !twins.some(isLogged));
  });

/** Reads a course's entries once, and gives `judgeDate` for any number of dates. */
function openCourse({ now, ...course }) {
  const { schedule, log, ties } = openDoses(course);
  const today = course.calendar.dateOf(now);
  const ofNoSlotOn = judgeDosesOfNoSlot(ties, now);
  function judgeDate(date) {
    const listed = listDay(schedule, log, date, today);
    const judged = listed.map((dose) => judgeDose(dose, log.entriesOf(dose), now));
    return [...withoutCoinciding(judged), ...ofNoSlotOn(date)].sort(byTime);
  }
  return { schedule, log, today, judgeDate };
}

/** A medication's judged doses on some dates: those of its schedule, and any other with an entry. */
export const judgeDoses = ({ dates, ...course }) => dates.flatMap(openCourse(course).judgeDate);

/** The doses that Today shows of one pet's medications, in order of time. */
export function dosesShownAt({ medications, ...rest }) {
  const { now, calendar } = rest;
  // Last night's dose, given late, must not vanish and leave only the next one in sight.
  const wasGivenToday = ({ givings }) =>
    givings.some((giving) => calendar.dateOf(givenAtOf(giving)) === calendar.dateOf(now));
  const shownOf = (medication) => {
    const days = datesAround(now, calendar).map(openCourse({ ...rest, medication }).judgeDate);
    return shownAt(now, days, isLogged, wasGivenToday);
  };
  return medications.flatMap(shownOf).sort(byTime);
}

/** The first dose that is still due, however far ahead, or null. */
export function nextDoseOf(course) {
  const { schedule, log, today, judgeDate } = openCourse(course);
  return findNextDue(schedule, log, today, judgeDate);
}

/** The first and last dates up to now on which the course has ever had a dose, or none. */
function trackedSpanOf(medication, now, calendar) {
  const today = calendar.dateOf(now);
  const addedOn = calendar.dateOf(addedAtOf(medication));
  const starts = medication.versions.map(({ startDate }) => startDate).filter(Boolean);
  const editedOn = calendar.dateOf(Date.parse(medication.versions.at(-1).effectiveFrom));
  // An end date that was set afterwards leaves the days up to that edit as they were.
  const endedOn = medication.endDate ? [medication.endDate, editedOn].sort()[1] : today;
  const first = [starts.sort()[0], addedOn].sort()[1];
  const last = [endedOn, today].sort()[0];
  return first <= last ? [first, last] : [];
}

/** The date before which `pastDoses` needs no entries, or undefined when it needs them all. */
export function pastDosesBegin({ medication, days, now, calendar }) {
  const [first, last] = trackedSpanOf(medication, now, calendar);
  const begin = last && addDays(last, 1 - days);
  return begin > first ? begin : undefined;
}

/** `{ doses, hasEarlier }`: the last `days` days of a course up to now, newest first. */
export function pastDoses({ days, ...course }) {
  const { medication, givings, now, calendar } = course;
  const dateOf = ({ scheduledAt }) => calendar.dateOf(Date.parse(scheduledAt));
  const given = entriesOf(medication, givings).map(dateOf);
  const known = [...trackedSpanOf(medication, now, calendar), ...given].sort();
  if (known.length === 0) return { doses: [], hasEarlier: false };

  const last = known.at(-1);
  const first = [known[0], addDays(last, 1 - days)].sort()[1];
  const doses = judgeDoses({ ...course, dates: datesBetween(first, last) });
  const isPast = (dose) => isLogged(dose) || dose.status === "missed";
  return { doses: doses.filter(isPast).reverse(), hasEarlier: first > known[0] };
}
