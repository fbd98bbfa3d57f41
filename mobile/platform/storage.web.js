import { createStore, getMany, promisifyRequest } from "idb-keyval";
import { StaleStorageError } from "@/sync/store/layout";

// Tabs share the database, and plain HTTP has no Web Locks. So every write raises a counter in
// its own transaction, and is refused if another tab has raised it first.
const WRITE_COUNT = "writeCount";

const database = createStore("pet-feeding-log", "log");
const otherTabs = new BroadcastChannel("pet-feeding-log");
let seenWriteCount = 0;

const readWriteCount = async (table) => (await promisifyRequest(table.get(WRITE_COUNT))) ?? 0;

/** The contract is in `sync/store/layout.js`. */
export const storage = {
  keys: () =>
    database("readonly", async (table) => {
      const keys = promisifyRequest(table.getAllKeys());
      seenWriteCount = await readWriteCount(table);
      return keys;
    }),

  read: async (keys) => (await getMany(keys, database)).map((value) => value ?? null),

  write: (changes) =>
    database("readwrite", async (table) => {
      if ((await readWriteCount(table)) !== seenWriteCount) throw new StaleStorageError();
      changes.forEach((value, key) => (value === null ? table.delete(key) : table.put(value, key)));
      table.put(seenWriteCount + 1, WRITE_COUNT);
      await promisifyRequest(table.transaction);
      seenWriteCount += 1;
      otherTabs.postMessage(null);
    }),

  onOutsideWrite: (listener) => otherTabs.addEventListener("message", listener),
};
