import { isFeeding } from "@pet-feeding-log/rules/meals/status";
import { compareCodes } from "@pet-feeding-log/rules/order";
import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { monthOf } from "@pet-feeding-log/rules/records/entries";
import { findSlot } from "@pet-feeding-log/rules/records/slots";
import {
  correctedTime,
  likelyTimeOf,
  statedTimeOf,
  trueTimeOf,
} from "@pet-feeding-log/rules/schedule/clock";
import { intervalSlotsOf } from "@pet-feeding-log/rules/schedule/intervals";
import { wasGiven } from "@pet-feeding-log/rules/schedule/log";
import { activeSlots } from "@pet-feeding-log/rules/schedule/slots";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { millisecondsInDay } from "date-fns/constants";
import { wrongClockOffset } from "../clock.js";
import { FROM_THE_NEWEST, parseShardKey } from "./layout.js";
import { syncStateOf } from "./view.js";

// Reads of the log from one state of the store. They give living entries only, with unsent ones
// laid over the confirmed and marked by a `syncState`. A range is `from` (included) to `to` (not),
// in epoch milliseconds; `petIds` defaults to every pet.

/** Wide enough for any meal of yesterday or tomorrow, and for a feeding counted toward one. */
export const NEARBY_MS = 3 * millisecondsInDay;

/** False while older months, or a damaged one, are still being fetched. */
export const isHistoryWhole = ({ position }) => !position.older;

/** The latest month that was found damaged, until the last few days have been fetched again. */
export function latestDamagedMonth({ archive, position }) {
  const noted = position.older === FROM_THE_NEWEST && position.damagedMonth;
  const found = [...archive.damagedKeys].map((key) => parseShardKey(key).month);
  return [noted, ...found].filter(Boolean).sort().pop();
}

/** Whether this phone may have lost entries of the days around now. */
export const isRecentLogDamaged = (state, now) =>
  latestDamagedMonth(state) >= toIso(now - NEARBY_MS).slice(0, 7);

/** Stored times are all UTC and of one length, so they compare as text. */
function prepare(state, collection, { petIds, from, to }) {
  const pets = petIds ?? state.view.pets.map((pet) => pet.id);
  const lowest = from === undefined ? "" : toIso(from);
  const highest = to === undefined ? "9999" : toIso(to);
  const { time } = COLLECTIONS[collection];

  const items = state.outbox.filter((item) => item.collection === collection);
  const unsentIds = new Set(items.map((item) => item.record.id));
  const unsent = items
    .filter((item) => pets.includes(item.record.petId))
    .map((item) => ({ ...item.record, syncState: syncStateOf(item) }));

  const everyMonth = new Set([
    ...pets.flatMap((petId) => [...state.archive.monthsOf(collection, petId)]),
    ...unsent.map((entry) => monthOf(collection, entry)),
  ]);

  return {
    months: [...everyMonth]
      .filter((month) => month >= lowest.slice(0, 7) && month < highest)
      .sort(),
    async read(months) {
      const confirmed = await state.archive.readMonths(collection, pets, months);
      return [
        ...confirmed.filter((entry) => !unsentIds.has(entry.id)),
        ...unsent.filter((entry) => months.includes(monthOf(collection, entry))),
      ].filter((entry) => !entry.deletedAt && entry[time] >= lowest && entry[time] < highest);
    },
  };
}

function oldestFirst(collection) {
  const { time } = COLLECTIONS[collection];
  return (a, b) => compareCodes(a[time], b[time]) || compareCodes(a.id, b.id);
}

/** Every entry in a range, oldest first. */
export async function readEntries(state, collection, range = {}) {
  const { months, read } = prepare(state, collection, range);
  return (await read(months)).sort(oldestFirst(collection));
}

/**
 * The newest `limit` entries in a range that pass `where`, newest first, reading no more months
 * than it takes.
 */
export async function readNewest(state, collection, { limit, where = () => true, ...range }) {
  const { months, read } = prepare(state, collection, range);
  const compare = oldestFirst(collection);
  const found = [];
  for (const month of months.reverse()) {
    if (found.length >= limit) break;
    const entries = (await read([month])).filter(where);
    found.push(...entries.sort(compare).reverse().slice(0, limit));
  }
  return found.slice(0, limit);
}

/**
 * A slow clock files an entry under a time that may be years ago. `known` maps each month that
 * holds such entries to the latest of their likely times. This returns it with `entries` added.
 */
export function noteSlowMonths(known, entries) {
  let months = known;
  for (const entry of entries.filter(({ clockOffsetMs }) => clockOffsetMs > 0)) {
    const likelyAt = likelyTimeOf(entry);
    if (likelyAt === null) continue;
    const month = toIso(statedTimeOf(entry)).slice(0, 7);
    if (likelyAt > (months?.[month] ?? 0)) months = { ...months, [month]: likelyAt };
  }
  return months;
}

/** The entries of the months in which a slow clock filed something that happened after `from`. */
function readSlowMonths(state, collection, { petIds, from }) {
  const unsent = state.outbox.map(({ record }) => record);
  const noted = noteSlowMonths(state.slowMonths, unsent) ?? {};
  const { months, read } = prepare(state, collection, { petIds, to: from });
  return read(months.filter((month) => noted[month] >= from));
}

const LOGS_OF_SCHEDULES = { events: "pets", doses: "medications", withheldDoses: "medications" };

/** For each every-N-days slot, its pet and a test of whether the slot is counted from an entry. */
function intervalsOf({ view }, collection, petIds) {
  return (view[LOGS_OF_SCHEDULES[collection]] ?? []).flatMap((owner) => {
    const petId = owner.petId ?? owner.id;
    if (petIds && !petIds.includes(petId)) return [];
    const isOf = (slot) => (entry) =>
      entry.slotId ? Boolean(findSlot([slot], entry.slotId)) : entry.medicationId === owner.id;
    const tests = intervalSlotsOf(owner).map(isOf);
    // A slot that is the only one also counts from what was given under an earlier schedule.
    const isOfOwner = (entry) => (entry.medicationId ?? entry.petId) === owner.id;
    const isOnlySlot = tests.length === 1 && activeSlots(owner).length === 1;
    if (isOnlySlot) tests.push((entry) => isOfOwner(entry) && wasGiven(entry));
    return tests.map((where) => ({ petIds: [petId], where }));
  });
}

/** The last entry before `to` of each every-N-days slot, from which its next one is counted. */
export async function readLastOfIntervals(state, collection, { petIds, to }) {
  const readLast = (interval) => readNewest(state, collection, { ...interval, to, limit: 1 });
  const found = await Promise.all(intervalsOf(state, collection, petIds).map(readLast));
  return withoutRepeats(found.flat());
}

/**
 * All that bears on the meals or doses around some instants, oldest first: the entries of those
 * days, by their stated or their likely time, and the last earlier one of each every-N-days slot.
 * `clockOffsetMs` is for instants that were read from a wrong clock.
 */
export async function readAround(state, collection, { petIds, instants, clockOffsetMs }) {
  const corrected = instants.map((at) => correctedTime(at, clockOffsetMs) ?? at);
  const from = Math.min(...corrected) - NEARBY_MS;
  const intervals = intervalsOf(state, collection, petIds);
  // The first range has no end, since a fast clock files an entry in the future.
  const ranges = [
    { from },
    ...instants
      .filter((at) => at - NEARBY_MS < from)
      .map((at) => ({ from: at - NEARBY_MS, to: at + NEARBY_MS })),
  ];
  const found = await Promise.all([
    ...ranges.map((range) => readEntries(state, collection, { petIds, ...range })),
    readSlowMonths(state, collection, { petIds, from }),
    readLastOfIntervals(state, collection, { petIds, to: from }),
  ]);

  const isNear = (time) =>
    [...instants, ...corrected].some((at) => time !== null && Math.abs(time - at) <= NEARBY_MS);
  const isWanted = (entry) =>
    isNear(Date.parse(entry[COLLECTIONS[collection].time])) ||
    isNear(likelyTimeOf(entry)) ||
    intervals.some(({ where }) => where(entry));
  return withoutRepeats(found.flat().filter(isWanted)).sort(oldestFirst(collection));
}

const withoutRepeats = (entries) => [...new Map(entries.map((one) => [one.id, one])).values()];

/** What Today, reminders and widgets need: the days around now, and each pet's last feeding. */
export async function readRecent(state, now) {
  const clockOffsetMs = wrongClockOffset(state.position, now);
  const around = { instants: [now], clockOffsetMs };
  const [events, doses, withheldDoses] = await Promise.all(
    Object.keys(LOGS_OF_SCHEDULES).map((collection) => readAround(state, collection, around)),
  );
  const trueNow = now + (clockOffsetMs ?? 0);
  const isRecent = (at) => at <= trueNow && at > trueNow - NEARBY_MS;
  const recentFeedings = events.filter((event) => isFeeding(event) && isRecent(trueTimeOf(event)));
  const fedLately = new Set(recentFeedings.map((event) => event.petId));
  const readLastFeeding = ({ id }) =>
    readNewest(state, "events", { petIds: [id], to: trueNow, limit: 1, where: isFeeding });
  const earlier = await Promise.all(
    state.view.pets.filter((pet) => !fedLately.has(pet.id)).map(readLastFeeding),
  );
  return { events: withoutRepeats([...earlier.flat(), ...events]), doses, withheldDoses };
}
