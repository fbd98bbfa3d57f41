import { compareCodes } from "../order.js";

/** The slots of a pet's or a medication's present schedule, in order of time. */
export const activeSlots = ({ slots }) =>
  slots.filter((slot) => slot.active).sort((a, b) => compareCodes(a.timeOfDay, b.timeOfDay));

/** The `{ from, until }` of the pet's time away that holds a date, or null. */
export const awaySpanOn = (pet, date) =>
  pet.away.find(({ from, until }) => from <= date && date <= until) ?? null;
