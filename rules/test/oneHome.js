import { findReasonToAsk } from "../src/meals/guard.js";
import { matchMeal, mealFields } from "../src/meals/matching.js";
import { describePetDay } from "../src/meals/petDay.js";
import { judgeDay } from "../src/meals/status.js";
import { applyChange } from "../src/records/documents.js";
import { createCalendar } from "../src/time/calendar.js";
import { toIso } from "../src/time/dates.js";
import { toInstant } from "../src/time/zones.js";

export const MONDAY = "2027-01-11";
export const TUESDAY = "2027-01-12";

/**
 * A household with one pet and a log, for tests to act on. A moment is "07:40" (on Tuesday) or
 * "2027-01-11 18:05", in the household's first zone. A slot's id is its label, and each of `meals`
 * is a time or a slot's settings.
 */
export function createHousehold({
  zone = "Europe/London",
  meals = { Breakfast: "07:30", Dinner: "18:00" },
  since = "2026-01-01 00:00",
} = {}) {
  const at = (moment) => {
    if (typeof moment === "number") return moment;
    const [time, date = TUESDAY] = moment.split(" ").reverse();
    return toInstant(date, time, zone);
  };
  const edit = (collection, held, change, moment) =>
    applyChange(collection, held, { id: collection, ...change }, at(moment));

  const slots = Object.entries(meals).map(([label, settings]) => ({
    id: label,
    label,
    ...(typeof settings === "string" ? { timeOfDay: settings } : settings),
  }));
  let household = edit("households", undefined, { name: "Home", timeZone: zone }, since);

  const home = {
    at,
    pet: edit("pets", undefined, { name: "Milo", slots }, since),
    calendar: createCalendar(household),
    events: [],

    editPet(change, moment) {
      home.pet = edit("pets", home.pet, change, moment);
    },

    editSlot: (id, settings, moment) => home.editPet({ slots: [{ id, ...settings }] }, moment),

    changeZone(timeZone, moment) {
      household = edit("households", household, { timeZone }, moment);
      home.calendar = createCalendar(household);
    },

    match: (moment) => matchMeal(home.pet, at(moment), home.calendar, home.events),

    ask: (moment, tap) => findReasonToAsk({ ...home, at: at(moment), ...tap }),

    card: (moment, more) => describePetDay({ ...home, now: at(moment), ...more }),

    feed(moment, details = {}) {
      const event = {
        id: `event-${home.events.length}`,
        petId: home.pet.id,
        kind: "fed",
        fedAt: toIso(at(moment)),
        createdAt: toIso(at(moment)),
        deletedAt: null,
        ...mealFields(home.match(moment)),
        ...details,
      };
      home.events.push(event);
      return event;
    },

    treat: (moment) => home.feed(moment, { kind: "treat", ...mealFields(null) }),

    day: (date, moment) => judgeDay({ ...home, date, now: at(moment) }),

    /** Label → status. */
    statuses: (date, moment) =>
      Object.fromEntries(home.day(date, moment).map((meal) => [meal.label, meal.status])),
  };
  return home;
}
