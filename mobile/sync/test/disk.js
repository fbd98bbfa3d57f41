import { StaleStorageError } from "../store/layout.js";

/**
 * A phone's storage that can be watched, made to fail and shared by browser tabs. Like iOS, it
 * writes one key at a time, so a step can be cut short anywhere.
 */
export function createDisk(values = new Map()) {
  const tabs = new Set();
  let writes = 0;
  const disk = {
    values,
    keysRead: [],
    keysWritten: [],
    /** How many more keys it will write before it fails. */
    keysLeft: Infinity,
    /** When false, a tab learns of another's write only by being refused its own. */
    tellsTabs: true,
    open,
  };

  function put(value, key) {
    if (disk.keysLeft <= 0) throw new Error("The disk is full");
    disk.keysLeft -= 1;
    disk.keysWritten.push(key);
    if (value === null) values.delete(key);
    else values.set(key, value);
  }

  /** The storage as one run of the app, or one tab, sees it. `close` is that run being killed. */
  function open() {
    const tab = { writesSeen: writes };
    tabs.add(tab);
    return {
      async keys() {
        tab.writesSeen = writes;
        return [...values.keys()];
      },
      async read(keys) {
        disk.keysRead.push(...keys);
        return keys.map((key) => values.get(key) ?? null);
      },
      async write(steps) {
        if (!tabs.has(tab)) throw new Error("The app has been killed");
        if (tab.writesSeen !== writes) throw new StaleStorageError();
        tab.writesSeen = ++writes;
        const others = disk.tellsTabs ? [...tabs].filter((other) => other !== tab) : [];
        queueMicrotask(() => others.forEach((other) => other.onOutsideWrite?.()));
        steps.forEach((step) => step.forEach(put));
      },
      onOutsideWrite: (listener) => void (tab.onOutsideWrite = listener),
      close: () => void tabs.delete(tab),
    };
  }

  return disk;
}
