import { millisecondsInMinute } from "date-fns/constants";
import { LIMITS } from "../limits.js";
import { compareCodes } from "../order.js";
import { timeOnWeekday } from "../records/slots.js";
import { remember } from "../remember.js";
import { addDays, weekdayOf } from "../time/dates.js";
import { toInstant } from "../time/zones.js";
import { awaySpanOn } from "./slots.js";
import { addedAtOf, editsBetween, lastEditedAtOf, settingsInForce } from "./timeline.js";
import { windowAround } from "./windows.js";

// An occurrence is one slot on one household date: a meal of a pet, or a dose of a medication.
// docs/rules.md describes its fields.

/** An edit made this long before a date starts can still move one of its open windows. */
const WIDEST_WINDOW = LIMITS.windowMinutes.max * millisecondsInMinute;

/** Far more than a person does in a day. These keep matching cheap whatever a script does. */
const MOST_REMOVED_SLOTS_A_DAY = 16;
const MOST_CHANGES_A_DAY = 24;

/** Cards, the guard and reminders ask about the same dates again after every change. */
const MOST_DATES_REMEMBERED = 40;

const schedules = new WeakMap();

/**
 * The schedule of `owner`, which is the pet itself or one of its medications. `detailsOf` gives the
 * fields that only a meal or only a dose has, from the slot's and the owner's settings.
 */
export function scheduleOf({ owner, pet, calendar, detailsOf }) {
  const known = schedules.get(owner);
  if (known?.pet === pet && known.calendar === calendar) return known;

  const slotsById = new Map(
    owner.slots.flatMap((slot) => [slot.id, ...(slot.aliases ?? [])].map((id) => [id, slot])),
  );
  const active = owner.slots.filter((slot) => slot.active);
  const removed = owner.slots
    .filter((slot) => !slot.active)
    .map((slot) => ({ slot, addedAt: addedAtOf(slot), removedAt: lastEditedAtOf(slot) }))
    .sort((a, b) => a.removedAt - b.removedAt);
  const byDate = new Map();
  const schedule = { owner, pet, calendar, detailsOf, slotsById, active, removed, byDate };
  schedules.set(owner, schedule);
  return schedule;
}

const dayOf = (date, calendar) => ({
  date,
  weekday: weekdayOf(date),
  start: calendar.startOf(date),
  end: calendar.startOf(addDays(date, 1)),
  zoneChanges: calendar.zoneChangesOn(date),
});

/** False while the pet is archived, and outside a medication's course. */
function isRunning({ owner, pet }, date, instant) {
  const { startDate = date, endDate } = settingsInForce(owner, instant);
  return !settingsInForce(pet, instant).archivedAt && startDate <= date && !(date > endDate);
}

/** The instants at which an edit may have moved, added or dropped the slot on that day. */
function changesOf({ owner, pet }, slot, { start, end, zoneChanges }) {
  const edits = [slot, owner, pet].flatMap((one) => editsBetween(one, start - WIDEST_WINDOW, end));
  const all = new Set([...edits, ...zoneChanges.map(({ at }) => at)]);
  const sinceAdded = [...all].filter((at) => at > addedAtOf(slot));
  return sinceAdded.sort((a, b) => a - b).slice(-MOST_CHANGES_A_DAY);
}

/** How the slot stood on that day `from` each change `until` the next. */
function periodsOf(schedule, slot, day) {
  const starts = [addedAtOf(slot), ...changesOf(schedule, slot, day)];
  return starts.map((from, index) => {
    const until = starts[index + 1] ?? Infinity;
    const lastInstant = Math.min(until, day.end) - 1;
    const settings = settingsInForce(slot, lastInstant);
    const time = timeOnWeekday(settings, day.weekday);
    const timeOfDay = time ?? settings.timeOfDay;
    const formerZone = day.zoneChanges.find(({ at }) => at >= until)?.zoneBefore;
    const at = formerZone
      ? toInstant(day.date, timeOfDay, formerZone)
      : schedule.calendar.instantOf(day.date, timeOfDay);
    const minutes = settings.windowMinutes ?? LIMITS.windowMinutes.default;
    return {
      settings,
      timeOfDay,
      isOn: settings.active && time !== null && isRunning(schedule, day.date, lastInstant),
      window: { ...windowAround(at, minutes), from, until, isWeekly: !settings.everyDays },
    };
  });
}

/** A window that an edit put in the past, or took away before its end, cannot be missed. */
const runsItsCourse = ({ isOn, window: { from, until, closesAt } }) =>
  isOn && from <= closesAt && closesAt < until;

function buildOccurrence(schedule, slot, day) {
  const { owner, pet, detailsOf } = schedule;
  const periods = periodsOf(schedule, slot, day);
  const latest = periods.at(-1);
  const completed = periods.filter(runsItsCourse).at(-1);
  const { settings, timeOfDay, window } = latest.isOn ? latest : (completed ?? latest);
  const everyDays = settings.everyDays ?? null;
  const existed = addedAtOf(slot) < day.end;

  return {
    petId: pet.id,
    slotId: slot.id,
    ...(slot.aliases && { aliases: slot.aliases }),
    date: day.date,
    timeOfDay,
    at: window.at,
    opensAt: everyDays ? day.start : window.opensAt,
    closesAt: everyDays ? day.end - millisecondsInMinute : window.closesAt,
    windows: periods.filter((period) => period.isOn).map((period) => period.window),
    everyDays,
    dueDate: null,
    isAway: awaySpanOn(pet, day.date) !== null,
    existed,
    isDropped: !latest.isOn,
    scheduled: existed && (latest.isOn || (Boolean(completed) && !everyDays)),
    expected: existed && Boolean(completed),
    ...detailsOf(settings, settingsInForce(owner, day.end - 1), owner),
  };
}

/** One slot on one date, as the last edit made by the end of that date left it. */
export const occurrenceOf = (schedule, slot, date) =>
  occurrencesOn(schedule, date).find(({ slotId }) => slotId === slot.id) ??
  buildOccurrence(schedule, slot, dayOf(date, schedule.calendar));

export const byTime = (a, b) => a.at - b.at || compareCodes(a.slotId, b.slotId);

/** A date's occurrences in order of time, also those of slots that were off or not yet added. */
export function occurrencesOn(schedule, date) {
  return remember(schedule.byDate, date, MOST_DATES_REMEMBERED, () => {
    const day = dayOf(date, schedule.calendar);
    const sinceRemoved = schedule.removed
      .filter(({ addedAt, removedAt }) => addedAt < day.end && removedAt >= day.start)
      .slice(0, MOST_REMOVED_SLOTS_A_DAY)
      .map(({ slot }) => slot);
    return [...schedule.active, ...sinceRemoved]
      .map((slot) => buildOccurrence(schedule, slot, day))
      .sort(byTime);
  });
}

export const isSameOccurrence = (a, b) =>
  a.date === b.date && a.slotId === b.slotId && (a.slotId !== null || a.at === b.at);
