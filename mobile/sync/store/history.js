import { conditionsOf } from "@pet-feeding-log/rules/history/filter";
import { isInRange } from "@pet-feeding-log/rules/history/ranges";
import { byRowTime, listRows } from "@pet-feeding-log/rules/history/rows";
import { fedAtOf } from "@pet-feeding-log/rules/meals/status";
import { COLLECTIONS, ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { addDays, toIso } from "@pet-feeding-log/rules/time/dates";
import { millisecondsInDay } from "date-fns/constants";
import {
  isHistoryWhole,
  NEARBY_MS,
  readEntries,
  readLastOfIntervals,
  readNewest,
} from "./reading.js";

// History's reads. Filters, rows and logs are described in `rules/src/history`.

const FIRST_STRETCH_DAYS = 2;
const LONGEST_STRETCH_DAYS = 128;

/** Instants that hold a range of dates in any zone, with every entry of its meals and doses. */
const instantsAround = ({ from, to }) => ({
  from: from && Date.parse(from) - NEARBY_MS,
  to: to && Date.parse(to) + millisecondsInDay + NEARBY_MS,
});

/** A range's entries, after the earlier ones that say when its every-N-days slots were due. */
async function readWithLeadIn(state, collection, { petIds, from, to }) {
  const [leadIn, entries] = await Promise.all([
    from ? readLastOfIntervals(state, collection, { petIds, to: from }) : [],
    readEntries(state, collection, { petIds, from, to }),
  ]);
  return [...new Set(leadIn), ...entries];
}

/** The `pets` and `medications` that a filter covers. Without Pro, medications are hidden. */
function subjectsOf({ view }, { petId, petIds = petId && [petId], isPro }) {
  const isCovered = (id) => !petIds || petIds.includes(id);
  return {
    pets: view.pets.filter(({ id }) => isCovered(id)),
    medications: isPro ? view.medications.filter((one) => isCovered(one.petId)) : [],
  };
}

/** All that `listRows` and `summarize` need for a filter's pets and dates, except the time. */
export async function readScene(state, { from, to, ...filter }) {
  const { pets, medications } = subjectsOf(state, filter);
  const wanted = { petIds: pets.map(({ id }) => id), ...instantsAround({ from, to }) };
  const lists = await Promise.all(
    ENTRY_COLLECTIONS.map(async (name) => [name, await readWithLeadIn(state, name, wanted)]),
  );
  return {
    pets,
    medications,
    log: Object.fromEntries(lists),
    range: { from, to },
    calendar: state.view.calendar,
    isWhole: isHistoryWhole(state),
  };
}

/**
 * A filter's dates as ranges, newest first. They start short and grow, so that a busy home reads
 * a few days for a page. The outer ends stay open, for entries dated ahead or before the first pet.
 */
function stretchesOf(state, filter, now) {
  const { pets, calendar } = state.view;
  const began = calendar.dateOf(Math.min(now, ...pets.map((pet) => Date.parse(pet.createdAt))));
  const oldest = filter.from ?? began;
  const stretches = [];
  let { to } = filter;
  for (let days = FIRST_STRETCH_DAYS; ; days = Math.min(days * 4, LONGEST_STRETCH_DAYS)) {
    const from = addDays(to ?? calendar.dateOf(now), 1 - days);
    if (from <= oldest) return [...stretches, { from: filter.from, to }];
    stretches.push({ from, to });
    to = addDays(from, -1);
  }
}

/** The pets that may have a note that passes `where`, judged by whole months and without parsing. */
async function petIdsWithNote(state, filter, where) {
  const { from = 0, to } = instantsAround(filter);
  const [first, last] = [toIso(from).slice(0, 7), to ? toIso(to) : "9999"];
  const readStored = (petId, collection) => {
    const months = [...state.archive.monthsOf(collection, petId)];
    const wanted = months.filter((month) => first <= month && month < last);
    return state.archive.readNotes(collection, petId, wanted);
  };
  const reads = subjectsOf(state, filter).pets.map(async ({ id }) => {
    const stored = await Promise.all(ENTRY_COLLECTIONS.map((name) => readStored(id, name)));
    const isUnsent = state.outbox.some(({ record }) => record?.petId === id && where(record));
    return isUnsent || stored.flat().some((note) => where({ note })) ? [id] : [];
  });
  return (await Promise.all(reads)).flat();
}

/**
 * A filter's newest `rows`, and whether it `hasMore`. There are `count` of them, or more if it
 * takes more to reach the row `floor`. The filter may also carry a `where` of its own.
 * A read whose `signal` is aborted stops early, since nobody wants its answer.
 */
export async function readRows(state, filter, { count, floor, now, signal }) {
  const { where, unloggedWhere } = { ...conditionsOf(filter), ...filter };
  const isPastTheEnd = (row, index) => index >= count && (!floor || byRowTime(row, floor) < 0);
  let rows = [];
  for (const range of stretchesOf(state, filter, now)) {
    if (signal?.aborted) break;
    // Most months hold nothing that a search is after, and finding that out is far quicker.
    const stretch = { ...filter, ...range };
    if (filter.search) stretch.petIds = await petIdsWithNote(state, stretch, where);
    const scene = await readScene(state, stretch);
    // A meal whose feeding is still on its way would read as missed.
    const conditions = { where, unloggedWhere: scene.isWhole ? unloggedWhere : undefined };
    rows = rows.concat(listRows({ ...scene, ...conditions, now }).reverse());
    const end = rows.findIndex(isPastTheEnd);
    if (end >= 0) return { rows: rows.slice(0, end), hasMore: true };
  }
  return { rows, hasMore: false };
}

const eventsWantedBy = (state, { petId, ...range }) => ({
  petIds: petId && [petId],
  ...instantsAround(range),
  where: (event) => isInRange(state.view.calendar.dateOf(fedAtOf(event)), range),
});

/** The events of `{ petId?, from?, to? }`, oldest first. */
export async function readEvents(state, filter) {
  const { where, ...wanted } = eventsWantedBy(state, filter);
  return (await readEntries(state, "events", wanted)).filter(where);
}

/** How many events `readEvents` would give, counting no further than `limit`. */
export const countEvents = async (state, filter, limit) =>
  (await readNewest(state, "events", { ...eventsWantedBy(state, filter), limit })).length;

/** An entry as it is stored now, or null if it has been deleted. */
export async function readLatestOf(state, collection, shown) {
  const at = Date.parse(shown[COLLECTIONS[collection].time]);
  const wanted = { petIds: [shown.petId], limit: 1, where: ({ id }) => id === shown.id };
  const findIn = async (range) => (await readNewest(state, collection, { ...wanted, ...range }))[0];
  // Its author may have moved it to any other time, but that is rare.
  return (await findIn({ from: at, to: at + 1 })) ?? (await findIn({})) ?? null;
}
