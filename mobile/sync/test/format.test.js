import { readFileSync } from "node:fs";
import { FORMAT_VERSION, KEYS, NewerFormatError } from "../store/layout.js";
import { readEntries } from "../store/reading.js";
import { createMemoryKeychain, openPhone } from "./device.js";
import { createDisk } from "./disk.js";
import { logOf, viewOf } from "./seeing.js";

// A sample is a phone's storage as that format's release wrote it. It is never edited: a new format
// adds a sample, and every earlier one must still open whole.
function diskOf(format) {
  const sample = readFileSync(new URL(`samples/format-${format}.json`, import.meta.url), "utf8");
  return createDisk(new Map(Object.entries(JSON.parse(sample))));
}

test("there is a sample of the present format", async () => {
  const storage = diskOf(FORMAT_VERSION).open();
  expect(await storage.read([KEYS.format])).toEqual([String(FORMAT_VERSION)]);
});

test.each([1, 2])("data of format %i opens whole", async (format) => {
  const phone = await openPhone({ storage: diskOf(format).open() });
  const { household, me, names, pets, medications, reminderRules } = viewOf(phone);
  expect([household.name, household.timeZone]).toEqual(["Sam's household", "UTC"]);
  expect([me.displayName, [...names.values()]]).toEqual(["Sam", ["Sam", "Alex"]]);
  expect(pets.map(({ name, notes, syncState }) => [name, notes, syncState])).toEqual([
    ["Milo", "No chicken", "pending"],
    ["Luna", "", undefined],
    ["Rex", "", "failed"],
  ]);
  expect(pets[0].slots[1].versions).toMatchObject([{ timeOfDay: "18:00" }, { timeOfDay: "19:00" }]);
  expect(medications).toMatchObject([{ name: "Apoquel", times: ["08:00"] }]);
  expect(reminderRules).toMatchObject([{ leadMinutes: 15 }]);

  const rowOf = ({ fedAt, memberId, note, syncState }) => [
    fedAt,
    names.get(memberId),
    note,
    syncState,
  ];
  expect((await logOf(phone)).map(rowOf)).toEqual([
    ["2026-12-31T07:40:00.000Z", "Sam", "", undefined],
    ["2027-01-01T07:35:00.000Z", "Sam", "Ate slowly 🐶", undefined],
    ["2027-01-01T18:10:00.000Z", "Alex", "", undefined],
    ["2027-01-02T07:45:00.000Z", "Sam", "", "pending"],
  ]);
  const state = phone.store.getState();
  expect(await readEntries(state, "doses")).toMatchObject([
    { givenAt: "2026-12-31T08:05:00.000Z" },
  ]);
  expect(state.position).toMatchObject({ cursor: expect.any(String), mustCompare: false });
});

describe("data of a newer format is refused and left untouched", () => {
  async function upgrade(disk) {
    const newer = { [KEYS.format]: String(FORMAT_VERSION + 1), [KEYS.documents]: "not JSON" };
    await disk.open().write(new Map(Object.entries(newer)));
    return new Map(disk.cells);
  }

  test("on launch, even with another household's token in the keychain", async () => {
    const disk = diskOf(1);
    const before = await upgrade(disk);
    const keychain = createMemoryKeychain({
      householdId: "other",
      memberId: "other",
      token: "any",
    });
    await expect(openPhone({ storage: disk.open(), keychain })).rejects.toThrow(NewerFormatError);
    expect(disk.cells).toEqual(before);
  });

  test("when another tab upgrades it under an open one", async () => {
    const disk = diskOf(1);
    const phone = await openPhone({ storage: disk.open() });
    const before = await upgrade(disk);
    const feeding = { pet: viewOf(phone).pets[0], at: Date.now() };
    await expect(phone.feedings.log([feeding])).rejects.toThrow(NewerFormatError);
    await expect(phone.session.forget("left")).rejects.toThrow(NewerFormatError);
    expect(disk.cells).toEqual(before);
  });
});
