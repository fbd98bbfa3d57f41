import fc from "fast-check";
import { ANDROID_ROW_BYTES, createDisk } from "./disk.js";

const KEYS = ["log/a", "log/b", "log/c"];
const LARGE = "🐶".repeat(ANDROID_ROW_BYTES / 4 + 1);

async function contentsOf(storage) {
  const keys = await storage.keys();
  const values = await storage.read(keys);
  return Object.fromEntries(keys.map((key, at) => [key, values[at]]));
}

test("a write cut short anywhere is saved whole or not at all, and leaves no litter", async () => {
  // With an odd start, a part would end between the two halves of an emoji.
  const value = fc.constantFrom(null, "1", "2", LARGE, `3${LARGE}`);
  const attempt = fc.record({
    changes: fc.dictionary(fc.constantFrom(...KEYS), value, { minKeys: 1 }),
    keysLeft: fc.integer({ min: 0, max: 30 }),
    isKilled: fc.boolean(),
  });

  const property = fc.asyncProperty(fc.array(attempt, { maxLength: 6 }), async (attempts) => {
    const disk = createDisk();
    const expected = {};
    let storage = disk.open();
    for (const { changes, keysLeft, isKilled } of attempts) {
      disk.keysLeft = keysLeft;
      await storage.write(new Map(Object.entries(changes))).then(
        () => Object.assign(expected, changes),
        (error) => expect(error.message).toBe("The disk is full"),
      );
      if (isKilled) {
        storage.close();
        storage = disk.open();
      }
      const held = await contentsOf(storage);
      const isRight = (key) => held[key] === (expected[key] ?? undefined);
      expect(KEYS.filter((key) => !isRight(key))).toEqual([]);
    }

    disk.keysLeft = Infinity;
    await storage.write(new Map(KEYS.map((key) => [key, null])));
    expect([...disk.cells.keys()]).toEqual(["log@committed"]);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test("what else the app keeps in AsyncStorage is neither shown nor touched", async () => {
  const disk = createDisk(new Map([["preferences", "{}"]]));
  const storage = disk.open();
  await storage.write(new Map([["log/a", "1"]]));
  expect(await contentsOf(storage)).toEqual({ "log/a": "1" });
  expect(disk.cells.get("preferences")).toBe("{}");
});
