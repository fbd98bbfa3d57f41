import fc from "fast-check";
import { execFileSync } from "node:child_process";
import { findReasonToAsk } from "../src/meals/guard.js";
import { belongsTo } from "../src/meals/matching.js";
import { isInWindow } from "../src/schedule/windows.js";
import { addDays, datesBetween } from "../src/time/dates.js";
import { CLOCK_CHANGES, holds, MINUTE, SEEDED, timeOfDay } from "./arbitraries.js";
import { createHousehold } from "./oneHome.js";

const minutesAround = fc.integer({ min: -2160, max: 2160 });

const scenes = fc
  .record({
    change: fc.constantFrom(...CLOCK_CHANGES),
    times: fc.uniqueArray(timeOfDay, { minLength: 1, maxLength: 6 }),
    fedMinutes: fc.array(minutesAround, { maxLength: 12 }),
  })
  .map(({ change: [zone, date], times, fedMinutes }) => ({ zone, date, times, fedMinutes }));

function stage({ zone, date, times, fedMinutes }) {
  const meals = Object.fromEntries(times.map((time, index) => [`Meal ${index}`, time]));
  const home = createHousehold({ zone, meals });
  const around = (minutes) => home.at(`${date} 12:00`) + minutes * MINUTE;
  fedMinutes.forEach((minutes) => home.feed(around(minutes)));
  const dates = datesBetween(addDays(date, -3), addDays(date, 3));
  const judge = () => dates.map((day) => home.day(day, around(9000)));
  return { home, around, dates, judge };
}

test("a feeding matches one meal when some window holds it, the nearest, and otherwise none", () => {
  holds(scenes, (scene) => {
    const { home, judge } = stage(scene);
    const meals = judge().flat();
    for (const event of home.events) {
      const fedAt = Date.parse(event.fedAt);
      const distance = (meal) => Math.abs(meal.at - fedAt);
      const open = meals.filter((meal) => isInWindow(meal, fedAt));
      const matched = meals.filter((meal) => belongsTo(event, meal));
      expect(matched.map(distance)).toEqual(open.length ? [Math.min(...open.map(distance))] : []);
    }
  });
});

test("each slot has one meal a day, shown at its time unless the clocks skip it", () => {
  holds(scenes, (scene) => {
    const { dates, judge } = stage(scene);
    const clock = new Intl.DateTimeFormat("sv", {
      timeZone: scene.zone,
      dateStyle: "short",
      timeStyle: "short",
    });
    judge().forEach((meals, day) => {
      expect(meals.map((meal) => meal.timeOfDay).sort()).toEqual([...scene.times].sort());
      for (const meal of meals) {
        const wanted = `${dates[day]} ${meal.timeOfDay}`;
        const turns = [-60, -30, 0].filter(
          (gap) => clock.format(meal.at + gap * MINUTE) === wanted,
        );
        // No earlier turn of that clock time exists, and only a day of change may have none at all.
        expect(turns).toEqual(turns.length === 0 && dates[day] === scene.date ? [] : [0]);
      }
    });
  });
});

test("no status, and no answer of the guard, depends on the order of arrival", () => {
  holds(scenes, minutesAround, fc.infiniteStream(fc.nat()), (scene, tapMinutes, ranks) => {
    const { home, around, judge } = stage(scene);
    const observe = () => [judge(), findReasonToAsk({ ...home, at: around(tapMinutes) })];
    const before = observe();
    const rankOf = new Map(home.events.map((event) => [event, ranks.next().value]));
    home.events.sort((a, b) => rankOf.get(a) - rankOf.get(b));
    expect(observe()).toEqual(before);
  });
});

test("editing a schedule changes no earlier day", () => {
  const settings = fc.record(
    {
      label: fc.constant("Renamed"),
      timeOfDay,
      windowMinutes: fc.integer({ min: 5, max: 360 }),
      active: fc.boolean(),
    },
    { requiredKeys: [] },
  );
  holds(scenes, settings, timeOfDay, minutesAround, (scene, edit, addedTime, editMinutes) => {
    const { home, around, dates, judge } = stage(scene);
    const editedAt = around(editMinutes);
    const earlierDays = () => judge().slice(0, dates.indexOf(home.calendar.dateOf(editedAt)));
    const before = earlierDays();
    home.editSlot("Meal 0", edit, editedAt);
    home.editSlot("Added", { label: "Added", timeOfDay: addedTime }, editedAt);
    expect(before.length).toBeGreaterThan(0);
    expect(earlierDays()).toEqual(before);
  });
});

test("no result depends on the device's zone", () => {
  const script = `
    import { createHousehold } from ${JSON.stringify(new URL("oneHome.js", import.meta.url))};
    const days = ${JSON.stringify(fc.sample(scenes, { ...SEEDED, numRuns: 40 }))}.map((scene) => {
      const meals = Object.fromEntries(scene.times.map((time) => [time, time]));
      const home = createHousehold({ zone: scene.zone, meals });
      const noon = home.at(scene.date + " 12:00");
      scene.fedMinutes.forEach((minutes) => home.feed(noon + minutes * ${MINUTE}));
      return [home.day(scene.date, noon), home.events];
    });
    console.log(JSON.stringify({ offset: new Date(0).getTimezoneOffset(), days }));`;
  const runIn = (TZ) =>
    JSON.parse(
      execFileSync(process.execPath, ["--input-type=module", "-e", script], { env: { TZ } }),
    );

  const [utc, ...others] = ["UTC", "Europe/Berlin", "America/Santiago"].map(runIn);
  for (const other of others) {
    expect(other.offset).not.toBe(utc.offset);
    expect(other.days).toEqual(utc.days);
  }
});
