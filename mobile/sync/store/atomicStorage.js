import { createTurns } from "../turns.js";

// AsyncStorage cannot write several keys as one on iOS, where even overwriting one can lose it, and
// cannot read a value of over 2 MB on Android. So a value lies in cells named `key@write.part`,
// which are never overwritten. A write's cells count from the moment that COMMITTED has its number.

const COMMITTED = "log@committed";
const CELL = /^(.+)@(\d+)\.(\d+|removed)$/;
/** UTF-16 units, each of which takes three bytes at most. */
const PART_LENGTH = 250_000;

const isRemoval = (cell) => cell.endsWith(".removed");

function cellsOf(key, value, write) {
  if (value === null) return [[`${key}@${write}.removed`, "-"]];
  const cells = [];
  for (let from = 0, to; from < value.length; from = to) {
    to = from + PART_LENGTH;
    // Half of a surrogate pair would not survive the trip to native code.
    if (value.codePointAt(to - 1) > 0xffff) to -= 1;
    cells.push([`${key}@${write}.${cells.length}`, value.slice(from, to)]);
  }
  return cells;
}

/** Which cells hold each key, which have been replaced, and which are of an unfinished write. */
function createIndex(names, committed) {
  const index = { committed, live: new Map(), replaced: [], unfinished: [], put };

  function put(key, cells) {
    index.replaced.push(...(index.live.get(key) ?? []), ...cells.filter(isRemoval));
    if (cells.some(isRemoval)) index.live.delete(key);
    else index.live.set(key, cells);
  }

  const found = names.map((name) => CELL.exec(name)).filter(Boolean);
  found.sort((a, b) => a[2] - b[2] || a[3] - b[3]);
  for (const [cell, key, write, part] of found) {
    if (Number(write) > committed) index.unfinished.push(cell);
    // Only a replaced value can have lost its first part, and a later cell then replaces it here.
    else if (part > 0 && index.live.has(key)) index.live.get(key).push(cell);
    else put(key, [cell]);
  }
  return index;
}

/** The storage that `layout.js` asks for, on top of AsyncStorage. */
export function createAtomicStorage(asyncStorage) {
  const takeTurn = createTurns();
  let known = null;

  async function scan() {
    const committed = Number(await asyncStorage.getItem(COMMITTED));
    return createIndex(await asyncStorage.getAllKeys(), committed);
  }

  /** One job at a time, so that no read meets a cell that is being swept away. */
  const inTurn = (job) =>
    takeTurn(async () => {
      try {
        return await job((known ??= await scan()));
      } catch (error) {
        known = null;
        throw error;
      }
    });

  async function remove(cells) {
    if (cells.length > 0) await asyncStorage.multiRemove(cells);
  }

  /** A removal's own cell goes last, or the value would be back. */
  async function sweep({ replaced }) {
    const cells = replaced.splice(0);
    await remove(cells.filter((cell) => !isRemoval(cell)));
    await remove(cells.filter(isRemoval));
  }

  return {
    keys: () => inTurn(({ live }) => [...live.keys()]),

    read: (keys) =>
      inTurn(async ({ live }) => {
        const cells = keys.flatMap((key) => live.get(key) ?? []);
        const parts = new Map(cells.length > 0 ? await asyncStorage.multiGet(cells) : []);
        const join = (ofKey) => ofKey?.map((cell) => parts.get(cell)).join("") ?? null;
        return keys.map((key) => join(live.get(key)));
      }),

    write: (changes) =>
      inTurn(async (index) => {
        if (changes.size === 0) return;
        const write = index.committed + 1;
        const written = [...changes].map(([key, value]) => [key, cellsOf(key, value, write)]);
        await remove(index.unfinished.splice(0));
        await asyncStorage.multiSet(written.flatMap(([, cells]) => cells));
        await asyncStorage.setItem(COMMITTED, String(write));

        index.committed = write;
        for (const [key, cells] of written) {
          const names = cells.map(([name]) => name);
          index.put(key, names);
        }
        // The write is saved whatever becomes of this. What it leaves, the next scan finds.
        await sweep(index).catch(() => (known = null));
      }),
  };
}
