import { millisecondsInMinute } from "date-fns/constants";
import { addDays } from "../time/dates.js";

// A meal is one slot on one household date:
//   { petId, slotId, date, label, timeOfDay, at, opensAt, closesAt, scheduled, expected }
// `scheduled`: the slot was part of that day's schedule.
// `expected`: somebody could have logged it in time, so it can be missed.

/** The slot's settings just before an instant. Versions hold only the fields that they changed. */
function settingsBefore(slot, instant) {
  const made = slot.versions.filter(
    (version, index) => index === 0 || Date.parse(version.effectiveFrom) < instant,
  );
  return Object.assign({}, ...made);
}

function windowOf({ timeOfDay, windowMinutes }, date, calendar) {
  const at = calendar.instantOf(date, timeOfDay);
  const reach = windowMinutes * millisecondsInMinute;
  return { at, opensAt: at - reach, closesAt: at + reach };
}

/** Whether the day's window ran out while the slot stood as it did just before `instant`. */
function ranOutBefore(slot, instant, date, calendar) {
  const settings = settingsBefore(slot, instant);
  const { closesAt } = windowOf(settings, date, calendar);
  return closesAt < instant && closesUnderOwnSettings(slot, closesAt, date, calendar);
}

/** False when an edit put the window in the past, where nobody could have met it. */
function closesUnderOwnSettings(slot, closesAt, date, calendar) {
  if (closesAt < Date.parse(slot.versions[0].effectiveFrom)) return false;
  if (closesAt < calendar.zoneChosenAt(date)) return false;
  const settings = settingsBefore(slot, closesAt + 1);
  return settings.active && windowOf(settings, date, calendar).closesAt === closesAt;
}

/** One slot on one date, as the last edit made by the end of that date left it. */
export function mealOf(pet, slot, date, calendar) {
  const dayEnd = calendar.instantOf(addDays(date, 1), "00:00");
  const settings = settingsBefore(slot, dayEnd);
  const window = windowOf(settings, date, calendar);
  const existed = Date.parse(slot.versions[0].effectiveFrom) < dayEnd;

  const dayStart = calendar.instantOf(date, "00:00");
  const editTimes = slot.versions.map((version) => Date.parse(version.effectiveFrom));
  const ranOutBeforeAnEdit = editTimes.some(
    (editedAt) =>
      editedAt >= dayStart && editedAt < dayEnd && ranOutBefore(slot, editedAt, date, calendar),
  );
  const knownInTime =
    window.closesAt >= dayEnd || closesUnderOwnSettings(slot, window.closesAt, date, calendar);
  const scheduled = existed && (settings.active || ranOutBeforeAnEdit);

  return {
    petId: pet.id,
    slotId: slot.id,
    date,
    label: settings.label,
    timeOfDay: settings.timeOfDay,
    ...window,
    existed,
    scheduled,
    expected: scheduled && (knownInTime || ranOutBeforeAnEdit),
  };
}

export const byMealTime = (a, b) => a.at - b.at || a.slotId.localeCompare(b.slotId);

/** Every slot the pet has ever had, on one date, in order of time. */
export function everyMealOn(pet, date, calendar) {
  return pet.slots.map((slot) => mealOf(pet, slot, date, calendar)).sort(byMealTime);
}

export function scheduledMealsOn(pet, date, calendar) {
  return everyMealOn(pet, date, calendar).filter((meal) => meal.scheduled);
}

/** The slots of the pet's present schedule, in order of time. */
export function activeSlots(pet) {
  return pet.slots
    .filter((slot) => slot.active)
    .sort((a, b) => a.timeOfDay.localeCompare(b.timeOfDay));
}
