import { createStore, getMany, promisifyRequest } from "idb-keyval";
import { StaleStorageError } from "@/sync/store/layout";

const database = createStore("pet-feeding-log", "log");
const otherTabs = new BroadcastChannel("pet-feeding-log");

/**
 * The storage of one place, whose contract is in `sync/store/layout.js`. Tabs share the database,
 * and plain HTTP has no Web Locks. So every write raises the place's counter in the same
 * transaction, and is refused if another tab has raised it first.
 */
export function openStorage(place) {
  const counter = place === 0 ? "writeCount" : `writeCount${place}`;
  const readCounter = async (table) => (await promisifyRequest(table.get(counter))) ?? 0;
  let seenCount = 0;

  return {
    keys: () =>
      database("readonly", async (table) => {
        seenCount = await readCounter(table);
        return seenCount === 0 ? [] : promisifyRequest(table.getAllKeys());
      }),

    read: async (keys) => (await getMany(keys, database)).map((value) => value ?? null),

    write: (changes) =>
      database("readwrite", async (table) => {
        if ((await readCounter(table)) !== seenCount) throw new StaleStorageError();
        changes.forEach((value, key) =>
          value === null ? table.delete(key) : table.put(value, key),
        );
        table.put(seenCount + 1, counter);
        await promisifyRequest(table.transaction);
        seenCount += 1;
        otherTabs.postMessage(place);
      }),

    // A tab that still runs the first release names no place, and writes only to the first.
    onOutsideWrite: (listener) =>
      otherTabs.addEventListener("message", ({ data }) => (data ?? 0) === place && listener()),
  };
}
