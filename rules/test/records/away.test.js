import { VALIDATION } from "../../src/input/fields.js";
import { LIMITS } from "../../src/limits.js";
import { findProblem } from "../../src/records/consistency.js";
import { applyChange, mergeCopy } from "../../src/records/documents.js";
import { RECORD_SCHEMAS } from "../../src/records/schemas.js";
import { addDays } from "../../src/time/dates.js";

const NOW = Date.parse("2027-03-01T08:00:00Z");
const [PET, SLOT] = ["a", "b"].map((digit) => `00000000-0000-4000-8000-${digit.repeat(12)}`);
const stayFrom = (from) => ({ from, until: addDays(from, 3) });
const [kennel, trip, visit] = ["2027-03-10", "2027-04-10", "2027-05-10"].map(stayFrom);

const slots = [{ id: SLOT, label: "Breakfast", timeOfDay: "07:30" }];
const milo = applyChange("pets", undefined, { id: PET, name: "Milo", slots, away: [kennel] }, NOW);

const received = (record) => RECORD_SCHEMAS.pets.validate({ id: PET, ...record }, VALIDATION).value;
const edit = (pet, change, seconds = 1) =>
  applyChange("pets", pet, received(change), NOW + seconds * 1000);

test("two phones' stays both stand, and one that was removed meanwhile stays removed", () => {
  const moved = edit(milo, { addAway: [trip], removeAway: [kennel] });
  expect(edit(moved, { addAway: [visit] }).away).toEqual([trip, visit]);
});

test("a stay that two phones add, or that is saved unchanged, is there once", () => {
  expect(edit(milo, { addAway: [kennel] }).away).toEqual([kennel]);
  expect(edit(milo, { addAway: [kennel], removeAway: [kennel] }).away).toEqual([kennel]);
});

test("a whole list replaces the stays, and an edit of something else leaves them", () => {
  const added = edit(milo, { addAway: [trip] });
  expect(edit(added, { away: [visit] }).away).toEqual([visit]);
  expect(edit(added, { away: [] }).away).toEqual([]);
  expect(edit(added, { notes: "Shy" }).away).toEqual([kennel, trip]);
});

test("a restored server gets back the stays that it lost, beside one added since", () => {
  const lost = edit(milo, { addAway: [trip], removeAway: [kennel] }, 1);
  const restored = edit(milo, { addAway: [visit] }, 2);
  const { copy } = received({ copy: lost });
  expect(mergeCopy("pets", restored, { ...copy, id: PET }).away).toEqual([trip, visit]);
});

test("stays cannot be added past the limit", () => {
  const dates = Array.from({ length: LIMITS.awaySpansPerPet }, (_, day) => addDays(trip.from, day));
  const full = edit(milo, { away: dates.map(stayFrom) });
  expect(findProblem("pets", full, milo)).toBeNull();
  expect(findProblem("pets", edit(full, { addAway: [kennel] }), full)).toMatchObject({
    field: "away",
  });
});
