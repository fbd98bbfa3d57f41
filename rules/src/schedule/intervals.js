import { millisecondsInDay } from "date-fns/constants";
import { addDays, daysBetween } from "../time/dates.js";
import { occurrencesOn } from "./occurrences.js";
import { addedAtOf, settingsInForce } from "./timeline.js";

// A slot with `everyDays` is counted from the date on which it was last logged. It has an
// occurrence on every date, and the log decides which of them are due.

/** Wide enough for any meal of yesterday or tomorrow, and for a feeding counted toward one. */
const NEARBY_DAYS = 3;

export const intervalSlotsOf = ({ slots }) => slots.filter((slot) => slot.active && slot.everyDays);

/** How far before an instant the entries of a pet or a medication can bear on it. */
export function lookBackMs(owner) {
  const days = Math.max(0, ...intervalSlotsOf(owner).map((slot) => slot.everyDays));
  return (days + NEARBY_DAYS) * millisecondsInDay;
}

/** A slot that has never been logged is due from the day it was added, or its course starts. */
function firstDueDate({ owner, calendar, slotsById }, { slotId, date, closesAt }) {
  const addedOn = calendar.dateOf(addedAtOf(slotsById.get(slotId)));
  const { startDate = addedOn } = settingsInForce(owner, closesAt);
  return [[addedOn, startDate].sort()[1], date].sort()[0];
}

function hasOtherSlots(schedule, { slotId, date, closesAt }) {
  const isActive = (other) =>
    other.existed && settingsInForce(schedule.slotsById.get(other.slotId), closesAt).active;
  return occurrencesOn(schedule, date).some((other) => other.slotId !== slotId && isActive(other));
}

/** Adds `dueDate`, and the `lastDate` that it is counted from, to an every-N-days occurrence. */
export function withDueDate(schedule, log, occurrence) {
  if (!occurrence.everyDays) return occurrence;
  // A schedule's only slot also counts from what was fed or given under an earlier schedule.
  const isOnlySlot = !hasOtherSlots(schedule, occurrence);
  const dates = [log.lastDateBefore(occurrence), isOnlySlot && log.lastOtherDate(occurrence)];
  const lastDate = dates.filter(Boolean).sort().at(-1) ?? null;
  const dueDate = lastDate
    ? addDays(lastDate, occurrence.everyDays)
    : firstDueDate(schedule, occurrence);

  // A pet's only meal can be fed at any hour. Any other meal, and a dose, waits for its window.
  const isAnyHour = isOnlySlot && !occurrence.medicationId;
  const window = dueDate === occurrence.date && !isAnyHour && occurrence.windows.at(-1);
  const opensAt = Math.max(occurrence.opensAt, window?.opensAt ?? 0);
  return { ...occurrence, isOnlySlot, lastDate, dueDate, opensAt };
}

export const hasComeRound = ({ dueDate, date }) => dueDate === null || dueDate <= date;

/**
 * Whether an occurrence that nobody has logged belongs on its date. An every-N-days one waits on
 * today and leaves no miss behind. A feeder does not wait, and keeps to its own rhythm.
 */
export function isAwaited(occurrence, today) {
  const { everyDays, automatic, dueDate, date } = occurrence;
  if (!everyDays) return true;
  const isItsDay = automatic ? daysBetween(dueDate, date) % everyDays === 0 : date >= today;
  return hasComeRound(occurrence) && isItsDay;
}
