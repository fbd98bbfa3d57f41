import { addMinutes } from "date-fns/addMinutes";
import { compareCodes } from "../order.js";
import { addDays } from "../time/dates.js";

// A meal is one slot on one household date:
//   { petId, slotId, date, label, timeOfDay, at, opensAt, closesAt, formerWindows, ... }
// `existed`: the slot had been added by the end of that date.
// `scheduled`: the slot was part of that day's schedule.
// `expected`: somebody could have logged it in time, so it can be missed.

const timelines = new WeakMap();

/** When each version took effect. Every meal asks, and a slot gathers versions for years. */
function timelineOf({ versions }) {
  if (!timelines.has(versions)) {
    const [addedAt, ...editedAt] = versions.map((version) => Date.parse(version.effectiveFrom));
    timelines.set(versions, { addedAt, editedAt, settingsByEditCount: [] });
  }
  return timelines.get(versions);
}

/** The slot's settings just before an instant. Versions hold only the fields that they changed. */
function settingsBefore(slot, instant) {
  const { editedAt, settingsByEditCount } = timelineOf(slot);
  const editCount = editedAt.reduce((count, at) => count + Number(at < instant), 0);
  const isMade = (_version, index) => index === 0 || editedAt[index - 1] < instant;
  return (settingsByEditCount[editCount] ??= Object.assign({}, ...slot.versions.filter(isMade)));
}

export const windowAround = (at, minutes) => ({
  at,
  opensAt: addMinutes(at, -minutes).getTime(),
  closesAt: addMinutes(at, minutes).getTime(),
});

const windowOf = ({ timeOfDay, windowMinutes }, date, calendar) =>
  windowAround(calendar.instantOf(date, timeOfDay), windowMinutes);

/** False when an edit put the window in the past, where nobody could have met it. */
function closesUnderOwnSettings(slot, closesAt, date, calendar) {
  if (closesAt < timelineOf(slot).addedAt) return false;
  if (closesAt < calendar.zoneChosenAt(date)) return false;
  const settings = settingsBefore(slot, closesAt + 1);
  return settings.active && windowOf(settings, date, calendar).closesAt === closesAt;
}

/** The windows that the meal had earlier on its date, each `until` the edit that replaced it. */
function formerWindowsOf(slot, date, calendar, dayEnd) {
  const dayStart = calendar.instantOf(date, "00:00");
  const { editedAt } = timelineOf(slot);
  return editedAt
    .filter((until) => until >= dayStart && until < dayEnd)
    .map((until) => ({ ...windowOf(settingsBefore(slot, until), date, calendar), until }));
}

/** One slot on one date, as the last edit made by the end of that date left it. */
export function mealOf(pet, slot, date, calendar) {
  const dayEnd = calendar.instantOf(addDays(date, 1), "00:00");
  const settings = settingsBefore(slot, dayEnd);
  const window = windowOf(settings, date, calendar);
  const formerWindows = formerWindowsOf(slot, date, calendar, dayEnd);
  const couldBeMet = ({ closesAt }) => closesUnderOwnSettings(slot, closesAt, date, calendar);

  const existed = timelineOf(slot).addedAt < dayEnd;
  const ranOutBeforeAnEdit = formerWindows.some(
    (old) => old.closesAt < old.until && couldBeMet(old),
  );
  const scheduled = existed && (settings.active || ranOutBeforeAnEdit);
  const expected =
    scheduled && (ranOutBeforeAnEdit || window.closesAt >= dayEnd || couldBeMet(window));

  const { label, timeOfDay } = settings;
  const standing = { formerWindows, existed, scheduled, expected };
  return { petId: pet.id, slotId: slot.id, date, label, timeOfDay, ...window, ...standing };
}

export const byMealTime = (a, b) => a.at - b.at || compareCodes(a.slotId, b.slotId);

/** Cards, the guard and reminders all ask about the same few dates, again after every change. */
const MOST_DATES_REMEMBERED = 16;
const remembered = new WeakMap();

/** Every slot the pet has ever had, on one date, in order of time. */
export function everyMealOn(pet, date, calendar) {
  let known = remembered.get(pet);
  if (known?.calendar !== calendar || known.byDate.size > MOST_DATES_REMEMBERED) {
    known = { calendar, byDate: new Map() };
    remembered.set(pet, known);
  }
  if (!known.byDate.has(date)) {
    const meals = pet.slots.map((slot) => mealOf(pet, slot, date, calendar));
    known.byDate.set(date, meals.sort(byMealTime));
  }
  return known.byDate.get(date);
}

export function scheduledMealsOn(pet, date, calendar) {
  return everyMealOn(pet, date, calendar).filter((meal) => meal.scheduled);
}

/** The slots of the pet's present schedule, in order of time. */
export function activeSlots(pet) {
  return pet.slots
    .filter((slot) => slot.active)
    .sort((a, b) => compareCodes(a.timeOfDay, b.timeOfDay));
}
