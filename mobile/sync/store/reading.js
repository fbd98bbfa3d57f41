import { isFeeding } from "@pet-feeding-log/rules/meals/status";
import { compareCodes } from "@pet-feeding-log/rules/order";
import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { monthOf } from "@pet-feeding-log/rules/records/entries";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { millisecondsInDay } from "date-fns/constants";
import { syncStateOf } from "./view.js";

// Reads of the log from one state of the store. They give living entries only, with unsent ones
// laid over the confirmed and marked by a `syncState`. A range is `from` (included) to `to` (not),
// in epoch milliseconds; `petIds` defaults to every pet.

/** Wide enough for any meal of yesterday or tomorrow, and for a feeding counted toward one. */
export const NEARBY_MS = 3 * millisecondsInDay;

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
 * than it takes. `before` is the last entry of the previous page.
 */
export async function readNewest(state, collection, { limit, before, where, ...range }) {
  const { months, read } = prepare(state, collection, range);
  const compare = oldestFirst(collection);
  const isWanted = (entry) => (!before || compare(entry, before) < 0) && (!where || where(entry));
  const found = [];
  for (const month of months.reverse()) {
    if (found.length >= limit) break;
    if (before && month > monthOf(collection, before)) continue;
    const entries = (await read([month])).filter(isWanted);
    found.push(...entries.sort(compare).reverse().slice(0, limit));
  }
  return found.slice(0, limit);
}

/** What Today, reminders and widgets need: the days around now, and each pet's last feeding. */
export async function readRecent(state, now) {
  const from = now - NEARBY_MS;
  const [events, doses] = await Promise.all([
    readEntries(state, "events", { from }),
    readEntries(state, "doses", { from }),
  ]);
  const fedLately = new Set(events.filter(isFeeding).map((event) => event.petId));
  const earlier = await Promise.all(
    state.view.pets
      .filter((pet) => !fedLately.has(pet.id))
      .map((pet) => readNewest(state, "events", { petIds: [pet.id], limit: 1, where: isFeeding })),
  );
  return { events: [...earlier.flat(), ...events], doses };
}
