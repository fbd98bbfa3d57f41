import { createAtomicStorage } from "../store/atomicStorage.js";
import { StaleStorageError } from "../store/layout.js";

export const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/**
 * Stands in for AsyncStorage at its worst. Like iOS, it writes one key at a time, so a call can be
 * cut short anywhere. Like Android, it cannot read a row of over 2 MB.
 */
function createAsyncStorage(disk) {
  const { cells } = disk;

  function put(key, value) {
    if (disk.keysLeft <= 0) throw new Error("The disk is full");
    disk.keysLeft -= 1;
    if (value === null) cells.delete(key);
    else cells.set(key, value.toWellFormed());
  }

  function get(key) {
    if (Buffer.byteLength(cells.get(key) ?? "") > ANDROID_ROW_BYTES) throw new Error("Row too big");
    return cells.get(key) ?? null;
  }

  return {
    getAllKeys: async () => [...cells.keys()].reverse(),
    getItem: async (key) => get(key),
    setItem: async (key, value) => put(key, value),
    multiGet: async (keys) => keys.map((key) => [key, get(key)]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => put(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => put(key, null)),
  };
}

/** A phone's storage that can be watched, made to fail and shared like that of browser tabs. */
export function createDisk(cells = new Map()) {
  const tabs = new Set();
  let writes = 0;
  const disk = {
    /** What AsyncStorage holds. */
    cells,
    keysRead: [],
    keysWritten: [],
    /** How many more of AsyncStorage's keys it will write before it fails. */
    keysLeft: Infinity,
    /** When false, a tab learns of another's write only by being refused its own. */
    tellsTabs: true,
    open,
  };
  let storage;

  /** The storage as one run of the app, or one tab, sees it. `close` is that run being killed. */
  function open() {
    if (tabs.size === 0) storage = createAtomicStorage(createAsyncStorage(disk));
    const tab = { writesSeen: writes };
    tabs.add(tab);
    return {
      keys() {
        tab.writesSeen = writes;
        return storage.keys();
      },
      read(keys) {
        disk.keysRead.push(...keys);
        return storage.read(keys);
      },
      async write(changes) {
        if (!tabs.has(tab)) throw new Error("The app has been killed");
        if (tab.writesSeen !== writes) throw new StaleStorageError();
        tab.writesSeen = ++writes;
        await storage.write(changes);
        disk.keysWritten.push(...changes.keys());
        const others = disk.tellsTabs ? [...tabs].filter((other) => other !== tab) : [];
        others.forEach((other) => other.onOutsideWrite?.());
      },
      onOutsideWrite: (listener) => void (tab.onOutsideWrite = listener),
      close: () => void tabs.delete(tab),
    };
  }

  return disk;
}
