import { LIMITS } from "../limits.js";
import { compareCodes } from "../order.js";
import { indexLog } from "../schedule/log.js";
import { occurrenceOf, occurrencesOn } from "../schedule/occurrences.js";
import { datesAround, isInWindow, nearestOf, windowAround } from "../schedule/windows.js";
import { toIso } from "../time/dates.js";
import { doseScheduleOf } from "./schedule.js";

// A giving is an entry of the `doses` collection. It names its dose by `slotId` and `doseDate`, and
// so does an entry of `withheldDoses`. Scripts and version 1 give only the dose's `scheduledAt`.

export const givenAtOf = (giving) => Date.parse(giving.givenAt);

export const byGivenAt = (a, b) => givenAtOf(a) - givenAtOf(b) || compareCodes(a.id, b.id);

/** A medication's living entries, out of the household's. */
export const entriesOf = (medication, entries = []) =>
  entries.filter((entry) => entry.medicationId === medication.id && !entry.deletedAt);

/** The fields that tie an entry to a dose. */
export const doseFields = ({ medicationId, petId, slotId, date, at }) => ({
  medicationId,
  petId,
  scheduledAt: toIso(at),
  slotId,
  doseDate: date,
});

/** Two doses can have had the same time, one after the other. This is the one that had it then. */
function doseThatWasAt(doses, at, loggedAt) {
  const fitting = doses
    .flatMap((dose) => dose.windows.map((window) => ({ dose, ...window })))
    .filter((window) => window.at === at)
    .sort((a, b) => compareCodes(a.until, b.until));
  return (fitting.find(({ until }) => until > loggedAt) ?? fitting.at(-1))?.dose;
}

/** A phone that had not heard of an edit logs a time that the slot had on some earlier day. */
function doseThatOnceWasAt(schedule, at) {
  const { date, time } = schedule.calendar.wallClockOf(at);
  const hadTime = (slot) => slot.versions.some(({ timeOfDay }) => timeOfDay === time);
  const slot = schedule.active.find(hadTime) ?? schedule.owner.slots.find(hadTime);
  return slot && occurrenceOf(schedule, slot, date);
}

/** A dose outside the schedule, which only a script can log. */
function doseOfNoSlot({ owner, pet, calendar }, at) {
  const { date, time } = calendar.wallClockOf(at);
  return {
    medicationId: owner.id,
    petId: pet.id,
    slotId: null,
    date,
    timeOfDay: time,
    ...windowAround(at, LIMITS.windowMinutes.default),
    windows: [],
    everyDays: null,
    dueDate: null,
    amount: null,
    isAway: false,
    isDropped: true,
    scheduled: false,
    expected: false,
  };
}

/** `matchDose`, for a medication's schedule. */
export function matchDoseIn(schedule, { slotId, doseDate, scheduledAt, createdAt }) {
  const at = Date.parse(scheduledAt);
  const slot = schedule.slotsById.get(slotId);
  if (slot && doseDate) return occurrenceOf(schedule, slot, doseDate);

  const dates = datesAround(at, schedule.calendar);
  if (slot) {
    const ofSlot = dates.map((date) => occurrenceOf(schedule, slot, date));
    return slot.everyDays ? ofSlot[1] : nearestOf(ofSlot, at);
  }
  const doses = dates.flatMap((date) => occurrencesOn(schedule, date));
  const open = doses.filter((dose) => dose.scheduled && isInWindow(dose, at));
  return (
    doseThatWasAt(doses, at, Date.parse(createdAt)) ??
    doseThatOnceWasAt(schedule, at) ??
    nearestOf(open, at) ??
    doseOfNoSlot(schedule, at)
  );
}

/** The dose that an entry was logged for, even if its time or the zone has changed since. */
export const matchDose = (medication, entry, calendar, pet) =>
  matchDoseIn(doseScheduleOf({ medication, pet, calendar }), entry);

/** The dose that a giving on `date` is of. Given early, an every-N-days one is counted anew. */
export function doseGivenOn(date, dose, course) {
  if (!dose.lastDate || dose.date <= date) return dose;
  const schedule = doseScheduleOf(course);
  return occurrenceOf(schedule, schedule.slotsById.get(dose.slotId), date);
}

/** A medication's `schedule`, the `log` of its entries, and the `ties` of each to its dose. */
export function openDoses({ givings, withheldDoses, ...course }) {
  const schedule = doseScheduleOf(course);
  const ties = [givings, withheldDoses]
    .flatMap((entries) => entriesOf(course.medication, entries))
    .map((entry) => {
      const dose = matchDoseIn(schedule, entry);
      return { entry, dose, slotId: dose.slotId, date: dose.date };
    });
  return { schedule, ties, log: indexLog(schedule, ties) };
}
