import { mealOfEvent } from "../meals/matching.js";
import { fedAtOf, isFeeding, timingOf } from "../meals/status.js";

// An entry is an event as History lists it: `{ event, date, isDoubled }`.

const mealIdOf = ({ slotId, mealDate }) => slotId + mealDate;

/** `events` must reach far enough either side to hold every feeding of the meals that matter. */
export function toEntries(events, calendar) {
  const feedingsByMeal = new Map();
  const isOfMeal = (event) => isFeeding(event) && Boolean(event.slotId);
  for (const mealId of events.filter(isOfMeal).map(mealIdOf)) {
    feedingsByMeal.set(mealId, (feedingsByMeal.get(mealId) ?? 0) + 1);
  }
  return events.map((event) => ({
    event,
    date: calendar.dateOf(fedAtOf(event)),
    isDoubled: isOfMeal(event) && feedingsByMeal.get(mealIdOf(event)) > 1,
  }));
}

/** An entry's `meal` as it stood that day, and its `flags`: skipped, fedTwice, late or early. */
export function judgeEntry({ event, isDoubled }, pet, calendar) {
  const meal = mealOfEvent(pet, event, calendar);
  const flags = [!isFeeding(event) && "skipped", isDoubled && "fedTwice", timingOf(event, meal)];
  return { meal, flags: flags.filter(Boolean) };
}

/**
 * Newest-first entries as list items, with a `{ type: "day" }` before each day's. A move to a zone
 * further west can bring a date round twice, so a day's key also says which turn it is.
 */
export function withDayHeaders(entries) {
  const turns = new Map();
  return entries.flatMap((entry, index) => {
    const { event, date } = entry;
    // With the time in its key, a list that holds its place never follows a row that has moved.
    const row = { type: "entry", key: `${event.id}/${event.fedAt}`, entry };
    if (date === entries[index - 1]?.date) return [row];
    turns.set(date, (turns.get(date) ?? 0) + 1);
    return [{ type: "day", key: `${date}/${turns.get(date)}`, date }, row];
  });
}
