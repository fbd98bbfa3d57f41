import { ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { createFiling } from "./filing.js";
import { parseShardKey, shardKey } from "./layout.js";

const MOST_CACHED_ENTRIES = 12_000;

const entriesIn = (shards) => [...shards.values()].flat().filter((row) => !row.movedTo);

/** The entries that the server has confirmed, tombstones too, read a month at a time. */
export function createArchive(storage, storedKeys) {
  /** "collection/petId" → the months that hold something. */
  const index = new Map();
  /** Shard key → entries, least recently used first. */
  const cache = new Map();
  let cachedEntries = 0;
  let commits = 0;

  function addToIndex(key) {
    const shard = parseShardKey(key);
    if (!shard) return;
    const name = `${shard.collection}/${shard.petId}`;
    index.set(name, (index.get(name) ?? new Set()).add(shard.month));
  }
  storedKeys.forEach(addToIndex);

  const monthsOf = (collection, petId) => index.get(`${collection}/${petId}`) ?? new Set();

  function forget(key) {
    cachedEntries -= cache.get(key)?.length ?? 0;
    cache.delete(key);
  }

  function remember(key, entries) {
    forget(key);
    cache.set(key, entries);
    cachedEntries += entries.length;
    while (cachedEntries > MOST_CACHED_ENTRIES) forget(cache.keys().next().value);
  }

  /** Shard key → entries. */
  async function read(keys) {
    const shards = new Map(keys.map((key) => [key, cache.get(key)]));
    const uncached = keys.filter((key) => !shards.get(key));
    if (uncached.length > 0) {
      const commitsBefore = commits;
      const values = await storage.read(uncached);
      if (commits !== commitsBefore) return read(keys);
      uncached.forEach((key, at) => shards.set(key, JSON.parse(values[at] ?? "[]")));
    }
    shards.forEach((entries, key) => remember(key, entries));
    return shards;
  }

  /** Shard key → rows, with none for a month that holds nothing yet. */
  function readForFiling(keys) {
    const isStored = ({ collection, petId, month }) => monthsOf(collection, petId).has(month);
    return read(keys.filter((key) => isStored(parseShardKey(key))));
  }

  return {
    monthsOf,

    async readMonths(collection, petIds, months) {
      const keys = petIds.flatMap((petId) =>
        months
          .filter((month) => monthsOf(collection, petId).has(month))
          .map((month) => shardKey(collection, petId, month)),
      );
      return entriesIn(await read(keys));
    },

    async readAll(collection) {
      const keys = [...index]
        .filter(([name]) => name.startsWith(`${collection}/`))
        .flatMap(([name, months]) =>
          [...months].map((month) => shardKey(collection, name.split("/")[1], month)),
        );
      return entriesIn(await read(keys));
    },

    /** The shards as they would be with these entries filed. Nothing changes until `commit`. */
    async stage(entriesByCollection) {
      const filing = createFiling(readForFiling);
      for (const collection of ENTRY_COLLECTIONS) {
        await filing.add(collection, entriesByCollection[collection]);
      }
      return filing.changedShards();
    },

    commit(shards) {
      commits += 1;
      shards.forEach((entries, key) => {
        addToIndex(key);
        remember(key, entries);
      });
    },
  };
}
