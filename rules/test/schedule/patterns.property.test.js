import fc from "fast-check";
import { findDoubles } from "../../src/meals/guard.js";
import { judgeDays, timingOf } from "../../src/meals/status.js";
import { doseFields } from "../../src/medications/matching.js";
import { judgeDoses } from "../../src/medications/status.js";
import { addDays, datesBetween, toIso } from "../../src/time/dates.js";
import { CLOCK_CHANGES, holds, MINUTE, timeOfDay } from "../arbitraries.js";
import { createCourse } from "../oneCourse.js";
import { createHousehold } from "../oneHome.js";

const ZONES = [
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "Asia/Kathmandu",
  "America/Santiago",
  "UTC",
];
const weekday = fc.integer({ min: 1, max: 7 });
const timing = {
  timeOfDay,
  days: fc.uniqueArray(weekday, { minLength: 1 }),
  dayTimes: fc.dictionary(weekday.map(String), timeOfDay, { maxKeys: 2, noNullPrototype: true }),
  everyDays: fc.constantFrom(null, null, 2, 3),
};
const mealSettings = {
  ...timing,
  automatic: fc.boolean(),
  windowMinutes: fc.constantFrom(5, 90, 360),
};
const some = (fields, requiredKeys = []) => fc.record(fields, { requiredKeys });

/** Four days either side of noon on a day when the clocks change. */
const minutesAround = fc.integer({ min: -5760, max: 5760 });

const scenesOf = (settings) =>
  fc.record({
    change: fc.constantFrom(...CLOCK_CHANGES),
    slots: fc.array(some(settings, ["timeOfDay"]), { minLength: 1, maxLength: 4 }),
    loggedMinutes: fc.array(minutesAround, { maxLength: 14 }),
    nowMinutes: minutesAround,
  });

const spanOf = (date) => datesBetween(addDays(date, -6), addDays(date, 6));

/** A pet that has been fed up to `now`. */
function stage({ change: [zone, date], slots, loggedMinutes, nowMinutes }) {
  const meals = Object.fromEntries(slots.map((slot, index) => [`Meal ${index}`, slot]));
  const home = createHousehold({ zone, meals });
  const around = (minutes) => home.at(`${date} 12:00`) + minutes * MINUTE;
  const past = loggedMinutes.filter((minutes) => minutes <= nowMinutes).sort((a, b) => a - b);
  const asked = past.filter((minutes) => {
    const reason = home.ask(around(minutes));
    home.feed(around(minutes));
    return reason?.type === "fed";
  });
  const now = around(nowMinutes);
  const judge = () => judgeDays({ ...home, dates: spanOf(date), now });
  return { home, now, judge, asked: asked.map(around) };
}

const scenes = scenesOf(mealSettings);

test("no edit of a pattern, and no archiving, changes an earlier day", () => {
  const edits = some({ ...mealSettings, active: fc.boolean() });
  holds(scenes, edits, fc.boolean(), (scene, edit, isArchived) => {
    const { home, now, judge } = stage(scene);
    const facts = ({ slotId, at, status, dueDate, label }) => ({
      slotId,
      at,
      status,
      dueDate,
      label,
    });
    const earlierDays = () =>
      judge()
        .filter(({ date }) => date < home.calendar.dateOf(now))
        .map(({ meals }) => meals.map(facts));
    const before = earlierDays();
    home.editSlot("Meal 0", { ...edit, label: "Renamed" }, now);
    home.editPet({ archivedAt: isArchived ? toIso(now) : null }, now);
    expect(earlierDays()).toEqual(before);
  });
});

test("no edit of a medication changes an earlier day", () => {
  const course = some({
    startDate: fc.constantFrom("2026-02-01", "2028-01-01"),
    endDate: fc.constant("2026-03-01"),
    dose: fc.constant("2 tablets"),
  });
  holds(scenesOf(timing), some(timing), course, (scene, slotEdit, courseEdit) => {
    const [zone, date] = scene.change;
    const slots = scene.slots.map((slot, index) => ({ ...slot, id: `slot-${index}` }));
    const course = createCourse({ zone, times: undefined, slots });
    const now = course.home.at(`${date} 12:00`) + scene.nowMinutes * MINUTE;
    const dates = spanOf(date).filter((day) => day < course.home.calendar.dateOf(now));
    const judge = () => judgeDoses({ ...course.at(now), dates });
    judge()
      .filter((_, index) => index % 2)
      .forEach((dose) => course.give(dose, dose.at));
    const facts = () => judge().map((dose) => [doseFields(dose), dose.status, dose.amount]);
    const before = facts();
    course.edit({ ...courseEdit, slots: [{ id: "slot-0", ...slotEdit }] }, now);
    expect(facts()).toEqual(before);
  });
});

test("nothing on a card depends on the order in which entries arrived", () => {
  holds(scenes, fc.infiniteStream(fc.nat()), (scene, ranks) => {
    const { home, now, judge } = stage(scene);
    const observe = () => [judge(), home.card(now), home.ask(now)];
    const before = observe();
    const rankOf = new Map(home.events.map((event) => [event, ranks.next().value]));
    home.events.sort((a, b) => rankOf.get(a) - rankOf.get(b));
    expect(observe()).toEqual(before);
  });
});

test("every feeding is in one meal or none, and only an ordinary meal is ever missed", () => {
  holds(scenes, (scene) => {
    const { home, judge } = stage(scene);
    const meals = judge().flatMap((day) => day.meals);
    const ids = (events) => events.map(({ id }) => id).sort();
    expect(ids(meals.flatMap((meal) => meal.feedings))).toEqual(
      ids(home.events.filter(({ slotId }) => slotId)),
    );
    const missed = meals.filter(({ status }) => status === "missed");
    expect(missed.filter((meal) => meal.everyDays || meal.automatic)).toEqual([]);
  });
});

test("all that the guard asked about is flagged, and nothing else", () => {
  holds(scenes, (scene) => {
    const { home, asked } = stage(scene);
    const flagged = findDoubles(home).map(({ later }) => Date.parse(later.fedAt));
    expect(new Set(flagged)).toEqual(new Set(asked));
  });
});

describe("a change of zone", () => {
  const zones = fc.constantFrom(...ZONES);

  test("alters no feeding's status, and shows none in the future", () => {
    holds(scenes, zones, (scene, zone) => {
      const { home, now, judge } = stage(scene);
      const statuses = () =>
        judge()
          .flatMap((day) => day.meals)
          .flatMap((meal) =>
            meal.feedings.map((event) => [event.id, meal.status, timingOf(event, meal)].join()),
          )
          .sort();
      const before = statuses();
      home.changeZone(zone, now);
      expect(statuses()).toEqual(before);

      const clockOf = (instant) => Object.values(home.calendar.wallClockOf(instant)).join(" ");
      const today = home.calendar.dateOf(now);
      const shownToday = home.events
        .map(({ fedAt }) => clockOf(Date.parse(fedAt)))
        .filter((clock) => clock >= today);
      expect(shownToday.filter((clock) => clock > clockOf(now))).toEqual([]);
    });
  });

  test("shows a typed time as it was typed, and the next meal at its clock time", () => {
    const typed = fc.record({ days: fc.integer({ min: -1, max: 1 }), time: timeOfDay });
    holds(scenes, zones, typed, (scene, timeZone, { days, time }) => {
      // Daylight saving skips no time this late in the day.
      fc.pre(time >= "04:00");
      const { home, now } = stage(scene);
      home.changeZone(timeZone, now);
      const date = addDays(home.calendar.dateOf(now), days);
      expect(home.calendar.wallClockOf(home.calendar.instantOf(date, time))).toEqual({
        date,
        time,
      });

      const { nextMeal } = home.card(now);
      fc.pre(nextMeal?.at > now && nextMeal.timeOfDay >= "04:00");
      const clock = new Intl.DateTimeFormat("sv", { timeZone, timeStyle: "short" });
      expect(clock.format(nextMeal.at)).toBe(nextMeal.timeOfDay);
    });
  });
});
