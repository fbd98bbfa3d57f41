import { LIMITS } from "@pet-feeding-log/rules/limits";
import { COLLECTIONS, ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { monthOf, reviseEntry, supersedes } from "@pet-feeding-log/rules/records/entries";
import { parseShardKey, parseStored, shardKey } from "./layout.js";

// The entries that the server has confirmed, deleted ones too. They are stored in shards, each a
// list of rows for one collection, pet and month.
//
// An entry that has moved to another month leaves the row `{ id, movedTo }` in its former months.
// An earlier revision can still arrive, and this row keeps it from being filed as a second entry.

const MOST_CACHED_ROWS = 12_000;

const entriesIn = (shards) => [...shards.values()].flat().filter((row) => !row.movedTo);

/** Null for a value that is damaged. */
function parseShard(key, text) {
  const { time } = COLLECTIONS[parseShardKey(key).collection];
  const isRow = (row) => row?.id && typeof (row.movedTo ?? row[time]) === "string";
  const rows = parseStored(text);
  return Array.isArray(rows) && rows.every(isRow) ? rows : null;
}

/** Quotes inside a JSON string are escaped, so only a real field can match. */
const STORED_NOTE = /"note":("(?:[^"\\]|\\.)+")/g;

/** Shard key → rows, for the shards that change when these entries are filed. */
async function file(collection, entries, { read, monthsOf }) {
  /** Shard key → id → row. */
  const shards = new Map();
  const changedKeys = new Set();

  /** An entry's own shard, then those of its former months. Invented ones cost a bounded amount. */
  function keysOf(entry) {
    const { petId, formerMonths = [] } = entry;
    const stored = monthsOf(collection, petId);
    const former = formerMonths.filter((one, at) => at < LIMITS.formerMonths || stored.has(one));
    return [monthOf(collection, entry), ...former].map((one) => shardKey(collection, petId, one));
  }

  async function open(keys) {
    const stored = await read([...new Set(keys)].filter((key) => !shards.has(key)));
    stored.forEach((rows, key) => shards.set(key, new Map(rows.map((row) => [row.id, row]))));
  }

  function put(entry, keys) {
    keys.forEach((key, at) => {
      const row = at === 0 ? entry : { id: entry.id, movedTo: monthOf(collection, entry) };
      shards.get(key).set(entry.id, row);
      changedKeys.add(key);
    });
  }

  /** `row` is what was found under the entry's id: another revision of it, or a pointer to one. */
  async function replace(entry, row) {
    const key = shardKey(collection, entry.petId, row.movedTo ?? monthOf(collection, row));
    await open([key]);
    const held = shards.get(key).get(entry.id);
    if (held && supersedes(held, entry)) return;
    const revised = reviseEntry(collection, held, entry);
    const keys = [...new Set([...keysOf(revised), key])];
    await open(keys);
    put(revised, keys);
  }

  const keyLists = entries.map(keysOf);
  await open(keyLists.flat());
  for (const [at, entry] of entries.entries()) {
    const row = keyLists[at].map((key) => shards.get(key).get(entry.id)).find(Boolean);
    if (row) await replace(entry, row);
    else put(entry, keyLists[at]);
  }
  return [...changedKeys].map((key) => [key, [...shards.get(key).values()]]);
}

/** A damaged shard reads as empty, and calls `onDamage` so that it can be fetched again. */
export function createArchive(storage, storedKeys, onDamage) {
  /** "collection/petId" → the months that have a shard. */
  const index = new Map();
  /** Shard key → rows, least recently used first. */
  const cache = new Map();
  /** Shard key → notes, once searched, so that the next word typed reads no storage. */
  const notes = new Map();
  const damagedKeys = new Set();
  let cachedRows = 0;
  let commits = 0;

  const monthsOf = (collection, petId) => index.get(`${collection}/${petId}`) ?? new Set();

  function addToIndex(key) {
    const { collection, petId, month } = parseShardKey(key);
    if (month) index.set(`${collection}/${petId}`, monthsOf(collection, petId).add(month));
  }
  storedKeys.forEach(addToIndex);

  function isStored(key) {
    const { collection, petId, month } = parseShardKey(key);
    return monthsOf(collection, petId).has(month);
  }

  function forget(key) {
    cachedRows -= cache.get(key)?.length ?? 0;
    cache.delete(key);
  }

  function remember(key, rows) {
    forget(key);
    cache.set(key, rows);
    cachedRows += rows.length;
    while (cachedRows > MOST_CACHED_ROWS) forget(cache.keys().next().value);
  }

  function rowsOf(key, text) {
    const rows = parseShard(key, text);
    if (rows) return rows;
    damagedKeys.add(key);
    onDamage();
    return [];
  }

  /** Shard key → rows. */
  async function read(keys) {
    const shards = new Map(keys.map((key) => [key, isStored(key) ? cache.get(key) : []]));
    const uncached = keys.filter((key) => !shards.get(key));
    if (uncached.length > 0) {
      const commitsBefore = commits;
      const values = await storage.read(uncached);
      // What was read may be older than a write that has landed since.
      if (commits !== commitsBefore) return read(keys);
      uncached.forEach((key, at) => shards.set(key, rowsOf(key, values[at] ?? "[]")));
    }
    shards.forEach((rows, key) => isStored(key) && remember(key, rows));
    return shards;
  }

  async function readMonths(collection, petIds, months) {
    const keysOf = (petId) => months.map((month) => shardKey(collection, petId, month));
    return entriesIn(await read(petIds.flatMap(keysOf)));
  }

  /** Picking the notes out of the stored text takes a fraction of the time of parsing it. */
  function notesOf(key, text) {
    // A value that was cut short goes through the full check, which reports the damage.
    if (!text.endsWith("]")) return rowsOf(key, text).map(({ note }) => note);
    return Array.from(text.matchAll(STORED_NOTE), ([, quoted]) => parseStored(quoted));
  }

  /** The notes in some of a pet's stored months, of deleted entries too. */
  async function readNotes(collection, petId, months) {
    const keys = months.map((month) => shardKey(collection, petId, month));
    const unread = keys.filter((key) => !notes.has(key));
    if (unread.length > 0) {
      const commitsBefore = commits;
      const values = await storage.read(unread);
      if (commits !== commitsBefore) return readNotes(collection, petId, months);
      unread.forEach((key, at) => notes.set(key, notesOf(key, values[at] ?? "[]")));
    }
    return keys.flatMap((key) => notes.get(key));
  }

  return {
    monthsOf,
    readMonths,
    readNotes,
    damagedKeys,

    async readAll(collection) {
      const keys = [...index]
        .filter(([name]) => name.startsWith(`${collection}/`))
        .flatMap(([name, months]) =>
          [...months].map((month) => shardKey(collection, name.split("/")[1], month)),
        );
      return entriesIn(await read(keys));
    },

    /** The shards as they would be with an answer's entries filed. Nothing changes until `commit`. */
    async stage(answer) {
      const changed = [];
      for (const collection of ENTRY_COLLECTIONS.filter((name) => answer[name].length > 0)) {
        changed.push(...(await file(collection, answer[collection], { read, monthsOf })));
      }
      return new Map(changed);
    },

    commit(shards) {
      commits += 1;
      shards.forEach((rows, key) => {
        addToIndex(key);
        remember(key, rows);
        notes.delete(key);
        damagedKeys.delete(key);
      });
    },
  };
}
