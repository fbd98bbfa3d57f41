import { monthOf, reviseEntry, supersedes } from "@pet-feeding-log/rules/records/entries";
import { shardKey } from "./layout.js";

// An entry that has moved leaves `{ id, movedTo }` in each of its former months. A restored server
// can send a revision from before the move, which must neither double the entry nor undo the move.

const monthsOf = (collection, entry) => [monthOf(collection, entry), ...(entry.formerMonths ?? [])];

/** Puts pulled entries in their months, in memory. `read(keys)` gives shard key → stored rows. */
export function createFiling(read) {
  /** Shard key → id → row. */
  const shards = new Map();
  const changedKeys = new Set();

  async function open(keys) {
    const unopened = [...new Set(keys)].filter((key) => !shards.has(key));
    const stored = await read(unopened);
    for (const key of unopened) {
      shards.set(key, new Map(stored.get(key)?.map((row) => [row.id, row])));
    }
  }

  async function add(collection, entries) {
    const keyOf = ({ petId }, month) => shardKey(collection, petId, month);
    const keysOf = (entry) => monthsOf(collection, entry).map((month) => keyOf(entry, month));
    const rowIn = (key, { id }) => shards.get(key).get(id);

    await open(entries.flatMap(keysOf));
    for (const entry of entries) {
      let held = keysOf(entry)
        .map((key) => rowIn(key, entry))
        .find(Boolean);
      if (held?.movedTo) {
        await open([keyOf(entry, held.movedTo)]);
        held = rowIn(keyOf(entry, held.movedTo), entry);
      }
      if (held && supersedes(held, entry)) continue;

      const filed = held ? reviseEntry(collection, held, entry) : entry;
      if (held?.formerMonths) await open(keysOf(held));
      const pointer = { id: entry.id, movedTo: monthOf(collection, entry) };
      keysOf(filed).forEach((key, at) => {
        shards.get(key).set(entry.id, at === 0 ? filed : pointer);
        changedKeys.add(key);
      });
    }
  }

  return {
    add,
    changedShards: () =>
      new Map([...changedKeys].map((key) => [key, [...shards.get(key).values()]])),
  };
}
