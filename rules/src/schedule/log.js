import { addDays } from "../time/dates.js";
import { statedTimeOf } from "./clock.js";
import { countBelow } from "./timeline.js";

/** Whether an entry is a feeding or a giving, and not a skip, a treat or a withheld dose. */
export const wasGiven = (entry) => entry.kind === "fed" || Boolean(entry.givenAt);

const lastBelow = (dates, limit) => dates[countBelow(dates, limit) - 1] ?? null;

/**
 * Indexes the entries of one schedule by the occurrence that each is tied to. `ties` is a list of
 * `{ entry, slotId, date }`.
 */
export function indexLog({ slotsById, calendar }, ties) {
  const byDate = new Map();
  const datesBySlot = new Map();
  const getOrAdd = (map, key, empty) => map.get(key) ?? map.set(key, empty).get(key);

  for (const { entry, slotId, date } of ties) {
    const slot = slotsById.get(slotId);
    if (!slot) continue;
    getOrAdd(getOrAdd(byDate, date, new Map()), slot.id, []).push(entry);
    getOrAdd(datesBySlot, slot.id, []).push(date);
  }
  datesBySlot.forEach((dates) => dates.sort());

  // Few schedules ask for these, so they are worked out on first use.
  const otherDatesBySlot = new Map();
  function otherDatesOf(slotId) {
    if (otherDatesBySlot.has(slotId)) return otherDatesBySlot.get(slotId);
    const dates = ties
      .filter((tie) => wasGiven(tie.entry) && slotsById.get(tie.slotId)?.id !== slotId)
      .map(({ entry, date }) => date ?? calendar.dateOf(statedTimeOf(entry)));
    return getOrAdd(otherDatesBySlot, slotId, dates.sort());
  }

  return {
    entriesOf: ({ slotId, date }) => byDate.get(date)?.get(slotId) ?? [],
    slotIdsOn: (date) => [...(byDate.get(date)?.keys() ?? [])],
    lastDateBefore: ({ slotId, date }) => lastBelow(datesBySlot.get(slotId) ?? [], date),
    /** The last date, up to an occurrence's own, with a feeding or a giving of another slot or none. */
    lastOtherDate: ({ slotId, date }) => lastBelow(otherDatesOf(slotId), addDays(date, 1)),
  };
}
