import { findDoubles } from "../meals/guard.js";
import { belongsTo } from "../meals/matching.js";
import { judgeDays, timingOf } from "../meals/status.js";
import { matchDose } from "../medications/matching.js";
import { judgeDoses } from "../medications/status.js";
import { compareCodes } from "../order.js";
import { COLLECTIONS, ENTRY_COLLECTIONS } from "../records/collections.js";
import { lookBackMs } from "../schedule/intervals.js";
import { datesBetween, toIso } from "../time/dates.js";
import { isInRange, narrowRange } from "./ranges.js";

// A row is one line of History:
//   key, at, date    what it is ordered by, and its household date
//   pet
//   collection, entry    what was logged; absent for a meal or a dose that nobody logged
//   meal, or dose and medication    the judged one that it is about, if any
//   isDoubled, timing    for a feeding: whether the guard would have asked, and "late" or "early"
//
// A `log` is `{ events, doses, withheldDoses, weights }`. It reaches past the
// range on both sides, far enough to hold every entry of the range's meals and doses.

export const byRowTime = (a, b) => a.at - b.at || compareCodes(a.key, b.key);

/** A feeding after midnight counts on the day that its meal was for, and so does a dose. */
export const dateMeantBy = (row) => (row.meal ?? row.dose ?? row).date;

function toEntryRow(collection, entry, pet, calendar) {
  const time = entry[COLLECTIONS[collection].time];
  const at = Date.parse(time);
  // With the time in its key, a list that holds its place never follows a row that has moved.
  return { key: `${entry.id}/${time}`, at, date: calendar.dateOf(at), pet, collection, entry };
}

function toUnloggedRow(pet, subject) {
  const { slotId, date, at } = subject.meal ?? subject.dose;
  return {
    key: `${subject.medication?.id ?? pet.id}/${slotId}/${date}`,
    at,
    date,
    pet,
    ...subject,
  };
}

const distinct = (dates) => [...new Set(dates.filter(Boolean))].sort();

/** The ids of the feedings near some rows that the guard would have asked about. */
function findDoubledIds(rows, { pet, log, calendar }) {
  if (rows.length === 0) return new Set();
  const reach = lookBackMs(pet);
  const [from, to] = [toIso(rows[0].at - reach), toIso(rows.at(-1).at + reach)];
  const events = log.events.filter(({ fedAt }) => from <= fedAt && fedAt <= to);
  const doubles = findDoubles({ pet, events, calendar });
  return new Set(doubles.flatMap(({ earlier, later }) => [earlier.id, later.id]));
}

function withMeals(rows, scene) {
  const { pet, log, unlogged, now, calendar } = scene;
  const dates = distinct([...unlogged.dates, ...rows.map(({ entry }) => entry.mealDate)]);
  const days = judgeDays({ pet, dates, events: log.events, now, calendar });
  const mealsByDate = new Map(days.map(({ date, meals }) => [date, meals]));
  const doubledIds = findDoubledIds(rows, scene);

  const logged = rows.map((row) => {
    const meal = mealsByDate.get(row.entry.mealDate)?.find((one) => belongsTo(row.entry, one));
    const isDoubled = doubledIds.has(row.entry.id);
    return { ...row, meal, isDoubled, timing: timingOf(row.entry, meal) };
  });
  const empty = days
    .flatMap((day) => day.meals)
    .filter((meal) => meal.feedings.length === 0 && !meal.skip && unlogged.isWanted(meal));
  return [...logged, ...empty.map((meal) => toUnloggedRow(pet, { meal }))];
}

function withDoses(rows, medication, { pet, log, unlogged, now, calendar }) {
  const own = rows.filter(({ entry }) => entry.medicationId === medication.id);
  const loggedDates = own.map(({ entry }) => matchDose(medication, entry, calendar, pet).date);
  const dates = distinct([...unlogged.dates, ...loggedDates]);
  const { doses: givings, withheldDoses } = log;
  const doses = judgeDoses({ medication, pet, dates, givings, withheldDoses, now, calendar });

  const entriesOf = (dose) => [...dose.givings, ...dose.withholdings];
  const doseOf = new Map(doses.flatMap((dose) => entriesOf(dose).map(({ id }) => [id, dose])));
  const empty = doses.filter((dose) => entriesOf(dose).length === 0 && unlogged.isWanted(dose));
  return [
    ...own.map((row) => ({ ...row, medication, dose: doseOf.get(row.entry.id) })),
    ...empty.map((dose) => toUnloggedRow(pet, { dose, medication })),
  ];
}

/** One pet's entries that pass `where`, as rows that have not been judged, oldest first. */
export const listEntries = ({ pet, log, range, calendar }, where) =>
  ENTRY_COLLECTIONS.flatMap((collection) =>
    log[collection]
      .filter((entry) => entry.petId === pet.id && where(entry, collection))
      .map((entry) => toEntryRow(collection, entry, pet, calendar)),
  )
    .filter(({ date }) => isInRange(date, range))
    .sort(byRowTime);

function listRowsOfPet(pet, { medications, log, range, now, calendar, where, unloggedWhere }) {
  const rows = listEntries({ pet, log, range, calendar }, where);
  const rowsOf = (name) => rows.filter(({ collection }) => collection === name);
  const lived = { from: calendar.dateOf(Date.parse(pet.createdAt)), to: calendar.dateOf(now) };
  const { from, to } = narrowRange(range, lived);
  const unlogged = {
    dates: unloggedWhere ? datesBetween(from, to) : [],
    isWanted: (one) => unloggedWhere?.(one) && isInRange(one.date, { from, to }),
  };
  const scene = { pet, log, unlogged, now, calendar };
  return [
    ...withMeals(rowsOf("events"), scene),
    ...medications
      .filter(({ petId }) => petId === pet.id)
      .flatMap((medication) => withDoses(rows, medication, scene)),
    ...rowsOf("weights"),
  ];
}

/**
 * The rows of some `pets` and `medications` in a `range`, oldest first. `where(entry, collection)`
 * chooses among the entries. Meals and doses with nothing logged get a row only if they pass
 * `unloggedWhere(mealOrDose)`.
 */
export const listRows = ({ pets, where = () => true, ...scene }) =>
  pets.flatMap((pet) => listRowsOfPet(pet, { ...scene, where })).sort(byRowTime);

/** Judges some rows of `listEntries`. That is slow, so it is done only for those that are shown. */
export function judgeRows(rows, scene) {
  const ids = new Set(rows.map(({ entry }) => entry.id));
  return listRows({ ...scene, where: ({ id }) => ids.has(id) });
}

/**
 * Newest-first rows as list items, with a `{ type: "day" }` before each day's. A move to a zone
 * further west can bring a date round twice, so a day's key also says which turn it is.
 */
export function withDayHeaders(rows) {
  const turns = new Map();
  return rows.flatMap((row, index) => {
    const { key, date } = row;
    const item = { type: "row", key, row };
    if (date === rows[index - 1]?.date) return [item];
    turns.set(date, (turns.get(date) ?? 0) + 1);
    return [{ type: "day", key: `${date}/${turns.get(date)}`, date }, item];
  });
}
