import { monthOf, reviseEntry, supersedes } from "@pet-feeding-log/rules/records/entries";
import { shardKey } from "./layout.js";

// An entry that has moved leaves `{ id, movedTo }` in each of its former months. A restored server
// can send a revision from before the move, which must neither double the entry nor undo the move.

/** The shards that an entry is in: its own month's, then its former months'. */
function keysOf(collection, entry) {
  const months = [monthOf(collection, entry), ...(entry.formerMonths ?? [])];
  return months.map((month) => shardKey(collection, entry.petId, month));
}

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

  function put(collection, entry, keys) {
    keys.forEach((key, at) => {
      const row = at === 0 ? entry : { id: entry.id, movedTo: monthOf(collection, entry) };
      shards.get(key).set(entry.id, row);
      changedKeys.add(key);
    });
  }

  /** `row` is what was found under the entry's id: an earlier or later revision, or a pointer. */
  async function replace(collection, entry, row) {
    const key = shardKey(collection, entry.petId, row.movedTo ?? monthOf(collection, row));
    await open([key]);
    const held = shards.get(key).get(entry.id);
    if (supersedes(held, entry)) return;
    const revised = reviseEntry(collection, held, entry);
    const keys = keysOf(collection, revised);
    await open(keys);
    put(collection, revised, keys);
  }

  async function add(collection, entries) {
    const keyLists = entries.map((entry) => keysOf(collection, entry));
    await open(keyLists.flat());
    for (const [at, entry] of entries.entries()) {
      const row = keyLists[at].map((key) => shards.get(key).get(entry.id)).find(Boolean);
      if (row) await replace(collection, entry, row);
      else put(collection, entry, keyLists[at]);
    }
  }

  return {
    add,
    changedShards: () =>
      new Map([...changedKeys].map((key) => [key, [...shards.get(key).values()]])),
  };
}
