import { ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { monthOf } from "@pet-feeding-log/rules/records/entries";
import { parseShardKey, shardKey } from "./layout.js";

const MOST_CACHED_ENTRIES = 12_000;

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

  /** Shard key → entry id → the entry to put there, or null to take a moved entry out. */
  function planFiling(entriesByCollection) {
    const plan = new Map();
    const stored = new Set();
    const file = (collection, { id, petId }, month, entry) => {
      const key = shardKey(collection, petId, month);
      if (!plan.has(key)) {
        if (monthsOf(collection, petId).has(month)) stored.add(key);
        plan.set(key, new Map());
      }
      plan.get(key).set(id, entry);
    };
    for (const collection of ENTRY_COLLECTIONS) {
      for (const entry of entriesByCollection[collection]) {
        entry.formerMonths?.forEach((month) => file(collection, entry, month, null));
        file(collection, entry, monthOf(collection, entry), entry);
      }
    }
    return { plan, stored };
  }

  return {
    monthsOf,

    async readMonths(collection, petIds, months) {
      const keys = petIds.flatMap((petId) =>
        months
          .filter((month) => monthsOf(collection, petId).has(month))
          .map((month) => shardKey(collection, petId, month)),
      );
      return [...(await read(keys)).values()].flat();
    },

    async readAll(collection) {
      const keys = [...index]
        .filter(([name]) => name.startsWith(`${collection}/`))
        .flatMap(([name, months]) =>
          [...months].map((month) => shardKey(collection, name.split("/")[1], month)),
        );
      return [...(await read(keys)).values()].flat();
    },

    /** The shards as they would be with these entries filed. Nothing changes until `commit`. */
    async stage(entriesByCollection) {
      const { plan, stored } = planFiling(entriesByCollection);
      const held = await read([...stored]);
      const shards = new Map();
      for (const [key, filed] of plan) {
        const kept = (held.get(key) ?? []).filter(({ id }) => !filed.has(id));
        shards.set(key, [...kept, ...[...filed.values()].filter(Boolean)]);
      }
      return shards;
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
