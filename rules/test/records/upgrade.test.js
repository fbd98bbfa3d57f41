import { findProblem } from "../../src/records/consistency.js";
import { applyChange, asItStood, mergeCopy } from "../../src/records/documents.js";
import { upgradeDocument } from "../../src/records/upgrade.js";

// Documents as version 1 stored them. The server's and the phone's tests open whole samples.

const version = (day, settings, effectiveFrom = `2026-10-${day}T08:00:00.000Z`) => ({
  ...settings,
  effectiveFrom,
  stamp: Date.parse(`2026-10-${day}T08:00:00Z`),
});
const stored = (fields) => ({
  id: "7d444840-9dc0-41d1-b245-5ffdce74fad2",
  ...fields,
  updatedAt: "2026-10-12T08:00:00.000Z",
  deletedAt: null,
  stamps: { name: version(10).stamp },
  editStamps: {},
});
const BREAKFAST = { label: "Breakfast", timeOfDay: "07:30", windowMinutes: 90, active: true };
const petAdded = (createdAt) =>
  stored({
    name: "Milo",
    foodName: "Lamb",
    createdAt,
    slots: [{ id: "breakfast", ...BREAKFAST, versions: [version(10, BREAKFAST, createdAt)] }],
  });
const PET = petAdded("2026-10-10T08:00:00.000Z");
const NOW = Date.parse("2027-01-01T00:00Z");

test("a pet gains the newer fields, keeps its own, and can be edited", () => {
  const pet = upgradeDocument("pets", PET);
  expect(pet).toMatchObject({ ...PET, away: [], archivedAt: null, vetName: "" });
  expect(pet.slots[0]).toMatchObject({ servings: [], everyDays: null, automatic: false });
  expect(upgradeDocument("pets", pet)).toBe(pet);
  expect(findProblem("pets", applyChange("pets", PET, { notes: "Shy" }, NOW))).toBeNull();
});

test("a dated field that is newer than a pet has its default on the pet's earlier days", () => {
  const { archivedAt, versions, ...pet } = upgradeDocument("pets", PET);
  const older = { ...pet, versions: versions.map(({ archivedAt, ...first }) => first) };
  const archived = applyChange("pets", older, { archivedAt: "2027-01-01T00:00:00.000Z" }, NOW);
  expect(asItStood(archived, NOW - 1).archivedAt).toBeNull();
});

test("a pet that a fast clock dated years ahead begins when it reached the server", () => {
  const pet = upgradeDocument("pets", petAdded("2035-01-01T00:00:00.000Z"));
  expect(pet).toEqual(upgradeDocument("pets", PET));
});

test("a copy from before an upgrade adds nothing to the upgraded document", () => {
  const edited = applyChange("pets", PET, { foodName: "Duck" }, NOW);
  expect(mergeCopy("pets", edited, PET)).toBe(edited);
});

test("a medication's lists of times become slots, and still read as the same lists", () => {
  const lists = [["08:00", "20:00"], ["09:00", "20:00"], ["09:00"]];
  const timeVersions = lists.map((times, at) => version(10 + at, { times }));
  const before = stored({ name: "Insulin", dose: "2 units", times: ["09:00"], timeVersions });
  const medication = upgradeDocument("medications", before);

  expect(medication).toMatchObject(before);
  expect(medication.slots).toMatchObject([
    {
      timeOfDay: "09:00",
      active: true,
      versions: [{ timeOfDay: "08:00" }, { timeOfDay: "09:00" }],
    },
    { timeOfDay: "20:00", active: false },
  ]);
  expect(upgradeDocument("medications", before)).toEqual(medication);
});
