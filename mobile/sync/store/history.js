import { toEntries } from "@pet-feeding-log/rules/history/entries";
import { isInRange } from "@pet-feeding-log/rules/history/ranges";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { byFedAt, fedAtOf, isFeeding } from "@pet-feeding-log/rules/meals/status";
import { millisecondsInDay } from "date-fns/constants";
import { NEARBY_MS, readEntries, readNewest } from "./reading.js";

// History's reads. A filter is `{ petId?, from?, to? }`, in household dates with both included.

/** Wider than the filter's days in any zone, by enough to hold every feeding of their meals. */
const spanAround = ({ petId, from, to }) => ({
  petIds: petId && [petId],
  from: from && Date.parse(from) - NEARBY_MS,
  to: to && Date.parse(to) + millisecondsInDay + NEARBY_MS,
});

/** The entries of a filter's days and of a few either side, oldest first. */
export async function readAround(state, filter) {
  return toEntries(await readEntries(state, "events", spanAround(filter)), state.view.calendar);
}

/** A filter's entries, oldest first. With a `floor`, only that event and those after it. */
export async function readMatching(state, filter, floor) {
  const from = floor ? floor.fedAt.slice(0, 10) : filter.from;
  const entries = await readAround(state, { ...filter, from });
  return entries.filter(
    ({ event, date }) => isInRange(date, filter) && (!floor || byFedAt(event, floor) >= 0),
  );
}

/** The last event of the page that follows the event `before`, or null if no more come after it. */
export async function findPageEnd(state, filter, before) {
  const where = (event) => isInRange(state.view.calendar.dateOf(fedAtOf(event)), filter);
  const wanted = { ...spanAround(filter), limit: LIMITS.historyPage + 1, before, where };
  const events = await readNewest(state, "events", wanted);
  return events.length > LIMITS.historyPage ? events[LIMITS.historyPage - 1] : null;
}

/** A pet's latest feedings as entries, newest first. */
export async function readLastFeedings(state, petId, limit) {
  const events = await readNewest(state, "events", { petIds: [petId], limit, where: isFeeding });
  const entries = await readMatching(state, { petId }, events[events.length - 1]);
  return entries.filter(({ event }) => isFeeding(event)).reverse();
}
