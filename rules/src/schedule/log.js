import { countBelow } from "./timeline.js";

/**
 * Indexes the entries of one schedule by the occurrence that each is tied to. `ties` is a list of
 * `{ entry, slotId, date }`.
 */
export function indexLog({ slotsById }, ties) {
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

  return {
    entriesOf: ({ slotId, date }) => byDate.get(date)?.get(slotId) ?? [],
    slotIdsOn: (date) => [...(byDate.get(date)?.keys() ?? [])],
    lastDateBefore({ slotId, date }) {
      const dates = datesBySlot.get(slotId) ?? [];
      return dates[countBelow(dates, date) - 1] ?? null;
    },
  };
}
