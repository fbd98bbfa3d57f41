import { compareCodes } from "../order.js";
import { isSameValue } from "../records/declared.js";
import { settingsOf } from "../records/versions.js";
import { isInRange } from "./ranges.js";

// A change is `{ date, kind, subject?, from, to }`. By `kind`, `from` and `to` are:
//   food      the usual food's name
//   portion   the usual `{ amount, unit }`
//   servings  the servings of the meal named by `subject`, where [] means the usual food
//   dose      the dose of the medication named by `subject`

/**
 * Each day on which `read(settings)` ended up different from the day before. A slip that is put
 * right on the same day is thus no change, and neither is an edit on the day of setting up.
 */
function changesOf(versions, calendar, read) {
  const valueByDate = new Map();
  let settings = {};
  for (const version of versions) {
    settings = settingsOf([settings, version]);
    valueByDate.set(calendar.dateOf(Date.parse(version.effectiveFrom)), read(settings));
  }
  const ends = [...valueByDate];
  return ends
    .slice(1)
    .map(([date, to], before) => ({ date, from: ends[before][1], to }))
    .filter(({ from, to }) => !isSameValue(from, to));
}

const foodOf = ({ foodBrand, foodName }) => [foodBrand, foodName].filter(Boolean).join(" ");

const portionOf = ({ portionAmount: amount, portionUnit: unit }) => amount && { amount, unit };

/** Filling in or clearing a field changes what is known, and not what the pet is fed. */
const isBetweenKnownValues = ({ from, to }) => Boolean(from && to);

/** The changes to a pet's food, portions and doses within a range, oldest first. */
export function findChanges({ pet, medications, range, calendar }) {
  const find = (kind, { versions }, read, subject) =>
    changesOf(versions, calendar, read).map((change) => ({ ...change, kind, subject }));
  return [
    ...find("food", pet, foodOf),
    ...find("portion", pet, portionOf),
    ...pet.slots.flatMap((slot) => find("servings", slot, (one) => one.servings ?? [], slot.label)),
    ...medications.flatMap((one) => find("dose", one, ({ dose }) => dose, one.name)),
  ]
    .filter((change) => isBetweenKnownValues(change) && isInRange(change.date, range))
    .sort((a, b) => compareCodes(a.date, b.date));
}
