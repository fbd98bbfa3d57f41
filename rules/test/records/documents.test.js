import fc from "fast-check";
import { LIMITS } from "../../src/limits.js";
import { applyChange, applyRecord, asItStood, mergeCopy } from "../../src/records/documents.js";

const NOW = Date.parse("2027-03-01T08:00:00Z");
const DELETED = "2027-03-02T08:00:00.000Z";
const breakfast = { id: "breakfast", label: "Breakfast", timeOfDay: "07:30" };
const milo = applyChange("pets", undefined, { id: "milo", name: "Milo", slots: [breakfast] }, NOW);
const edit = (pet, change, seconds) => applyChange("pets", pet, change, NOW + seconds * 1000);

describe("a change", () => {
  test("makes a document with the defaults for what it leaves out", () => {
    expect(milo).toMatchObject({ species: "other", portionAmount: null, deletedAt: null });
    expect(milo.slots).toMatchObject([{ ...breakfast, windowMinutes: 90, active: true }]);
  });

  test("sets only the editable fields that it names, and leaves the original alone", () => {
    const before = structuredClone(milo);
    const edited = edit(milo, { notes: "Shy", createdAt: DELETED, stamps: { name: 0 } }, 1);
    expect(edited).toEqual({
      ...before,
      notes: "Shy",
      updatedAt: "2027-03-01T08:00:01.000Z",
      stamps: { ...before.stamps, notes: NOW + 1000 },
    });
    expect(milo).toEqual(before);
  });

  test("keeps each version of a slot, from when the phone made it", () => {
    const effectiveFrom = "2027-03-01T08:00:00.500Z";
    const slots = [{ id: "breakfast", timeOfDay: "10:00" }];
    expect(edit(milo, { slots, effectiveFrom }, 1).slots).toMatchObject([
      {
        label: "Breakfast",
        timeOfDay: "10:00",
        versions: [{ timeOfDay: "07:30" }, { timeOfDay: "10:00", effectiveFrom }],
      },
    ]);
  });

  test("made on a clock that is years fast takes effect when it arrives", () => {
    const change = { foodName: "Lamb", effectiveFrom: "2035-01-01T00:00:00.000Z" };
    expect(edit(milo, change, 1).versions[1].effectiveFrom).toBe("2027-03-01T08:00:01.000Z");
  });

  test("keeps the earlier food and portion", () => {
    const first = edit(milo, { foodName: "Lamb", portionAmount: 80, portionUnit: "g" }, 10);
    const second = edit(first, { foodName: "Duck" }, 20);
    const stood = (seconds) => asItStood(second, NOW + seconds * 1000);
    expect(stood(-5)).toMatchObject({ foodName: "", portionAmount: null });
    expect(stood(15)).toMatchObject({ foodName: "Lamb", portionAmount: 80 });
    expect(stood(20)).toMatchObject({ foodName: "Duck", portionAmount: 80, portionUnit: "g" });
  });

  test("is stamped above the last one, even when the server's clock has gone back", () => {
    expect(edit(milo, { name: "Miles" }, -3600).stamps.name).toBe(NOW + 1);
  });

  test("is remembered by its id, until 50 others have followed it", () => {
    const ids = Array.from({ length: LIMITS.editsRemembered + 1 }, (_, at) => `edit ${at}`);
    const edited = ids.reduce((pet, changeId, at) => edit(pet, { changeId }, at + 1), milo);
    expect(Object.keys(edited.editStamps)).toEqual(ids.slice(1));
    expect(edited.editStamps["edit 1"]).toBe(NOW + 2000);
  });

  test("does nothing to a deleted document", () => {
    const deleted = edit(milo, { deletedAt: DELETED }, 1);
    expect(edit(deleted, { name: "Miles", deletedAt: null }, 2)).toBe(deleted);
  });
});

describe("a phone's copy", () => {
  test("that adds nothing gives the held document itself", () => {
    const newer = edit(milo, { name: "Miles" }, 1);
    expect(mergeCopy("pets", newer, milo)).toBe(newer);
  });

  test("brings back a lost document whole, under the record's id", () => {
    const copy = { ...edit(milo, { notes: "Shy" }, 1), id: "other" };
    expect(applyRecord("pets", undefined, { id: "milo", copy }, 0)).toEqual({
      ...copy,
      id: "milo",
    });
  });

  test("wins only the fields that it changed later", () => {
    const copy = edit(milo, { name: "Miles", notes: "Older" }, 1);
    const held = edit(milo, { notes: "Newer" }, 2);
    expect(mergeCopy("pets", held, copy)).toMatchObject({ name: "Miles", notes: "Newer" });
  });

  test("brings back a household's zones, and never its Pro", () => {
    const home = { id: "home", name: "Home", timeZone: "Europe/London" };
    const held = { ...applyChange("households", undefined, home, NOW), proUntil: null };
    const moved = applyChange("households", held, { timeZone: "Asia/Tokyo" }, NOW + 1);
    const copy = { ...moved, proUntil: DELETED, stamps: { ...moved.stamps, proUntil: NOW } };
    expect(mergeCopy("households", held, copy)).toMatchObject({
      timeZone: "Asia/Tokyo",
      zoneVersions: [{ timeZone: "Europe/London" }, { timeZone: "Asia/Tokyo" }],
      proUntil: null,
    });
  });

  test("gives, in either order, what the edits would have with no restore", () => {
    const text = fc.string({ minLength: 1, maxLength: 3 });
    const change = fc.oneof(
      fc.record({ name: text, notes: text }, { requiredKeys: [] }),
      text.map((label) => ({ slots: [{ id: "breakfast", label }] })),
    );
    const changes = fc.array(change, { maxLength: 6 });
    const applyAll = (pet, list, from) =>
      list.reduce((held, one, at) => edit(held, one, from + at), pet);
    const settingsOf = ({ updatedAt, ...pet }) => pet;

    const property = fc.property(changes, changes, (lost, later) => {
      const copy = applyAll(milo, lost, 1);
      const held = applyAll(milo, later, 100);
      const expected = settingsOf(applyAll(copy, later, 100));
      expect(settingsOf(mergeCopy("pets", held, copy))).toEqual(expected);
      expect(settingsOf(mergeCopy("pets", copy, held))).toEqual(expected);
    });
    fc.assert(property, { seed: 1 });
  });

  test.each([
    [
      "pets",
      { name: "Milo", slots: [breakfast] },
      (text) => ({ notes: text, slots: [{ id: "breakfast", label: text }] }),
    ],
    ["medications", { times: ["07:00"] }, (text) => ({ times: [text] })],
    ["households", { timeZone: "UTC" }, (text) => ({ timeZone: text })],
  ])("of %s puts repeats of lost edits back in their places", (collection, fields, changeTo) => {
    const backup = applyChange(collection, undefined, { id: "one", ...fields }, NOW);
    const lost = ["a", "b", "c"].map((text) => ({
      changeId: text,
      effectiveFrom: DELETED,
      ...changeTo(text),
    }));
    const applyAll = (document, changes, from) =>
      changes.reduce(
        (held, change, at) => applyChange(collection, held, change, from + at),
        document,
      );
    const copy = applyAll(backup, lost, NOW + 1000);

    const repeats = fc.shuffledSubarray(lost);
    const property = fc.property(repeats, repeats, (before, after) => {
      const merged = mergeCopy(collection, applyAll(backup, before, NOW + 2000), copy);
      expect(applyAll(merged, after, NOW + 3000)).toEqual({
        ...copy,
        updatedAt: expect.any(String),
      });
    });
    fc.assert(property, { seed: 1 });
  });

  test("cannot undo a delete, and brings back one that was lost", () => {
    const deleted = edit(milo, { deletedAt: DELETED }, 1);
    const renamed = edit(milo, { name: "Miles" }, 2);
    expect(mergeCopy("pets", deleted, renamed).deletedAt).toBe(DELETED);
    expect(mergeCopy("pets", renamed, deleted).deletedAt).toBe(DELETED);
  });
});
