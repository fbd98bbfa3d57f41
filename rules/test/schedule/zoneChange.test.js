import { timingOf } from "../../src/meals/status.js";
import { addDays, toIso } from "../../src/time/dates.js";
import { createHousehold, MONDAY, TUESDAY } from "../oneHome.js";

// The household starts in London, which is on UTC in January.

const WEDNESDAY = addDays(TUESDAY, 1);
const shown = (home, event) => home.calendar.wallClockOf(Date.parse(event.fedAt));

test("to New York at 19:00, on-time meals stay on time, and Today is on the new clock", () => {
  const home = createHousehold();
  const events = ["07:40", "18:05"].map((time) => home.feed(time));
  home.changeZone("America/New_York", "19:00");

  const { meals, lastFeeding, doubles } = home.card("19:00");
  expect(meals.map((meal, index) => timingOf(events[index], meal))).toEqual([null, null]);
  expect([meals.map((meal) => meal.status), doubles]).toEqual([["fed", "fed"], []]);
  expect(home.calendar.timeOf(home.at("19:00"))).toBe("14:00");
  expect(shown(home, lastFeeding)).toEqual({ date: TUESDAY, time: "13:05" });
});

test("a late feeding stays late, even if the new zone's window holds it", () => {
  const home = createHousehold();
  const event = home.feed("12:50", { slotId: "Breakfast", mealDate: TUESDAY });
  home.changeZone("America/New_York", "19:00");
  expect(timingOf(event, home.day(TUESDAY, "19:00")[0])).toBe("late");
});

test.each([
  ["America/New_York", "19:00"],
  ["Europe/Berlin", "19:00"],
  ["Australia/Sydney", "10:00"],
])("after a move to %s at %s, a typed 07:40 is shown as 07:40, and is Breakfast", (zone, time) => {
  const home = createHousehold();
  const dinner = home.feed(`${MONDAY} 18:05`);
  home.changeZone(zone, time);
  const event = home.feed(home.calendar.instantOf(TUESDAY, "07:40"), {
    createdAt: toIso(home.at(time)),
  });

  expect(shown(home, event)).toEqual({ date: TUESDAY, time: "07:40" });
  expect(event).toMatchObject({ slotId: "Breakfast", mealDate: TUESDAY });
  expect(timingOf(event, home.day(TUESDAY, time)[0])).toBeNull();
  expect(shown(home, dinner)).toEqual({ date: MONDAY, time: "18:05" });
});

test("to Sydney at 14:00, the next meal is Wednesday's Breakfast, and no Dinner is at 05:00", () => {
  const home = createHousehold();
  const breakfast = home.feed("07:40");
  home.changeZone("Australia/Sydney", "14:00");

  expect(toIso(home.card("14:00").nextMeal.at)).toBe("2027-01-12T20:30:00.000Z");
  expect(home.statuses(TUESDAY, "14:00")).toEqual({ Breakfast: "fed", Dinner: "untracked" });
  expect(home.match("18:00")).toBeNull();
  expect(shown(home, breakfast)).toEqual({ date: TUESDAY, time: "07:40" });
});

test("to Los Angeles at 17:00 there, Dinner is due in an hour", () => {
  const home = createHousehold();
  home.changeZone("America/Los_Angeles", `${WEDNESDAY} 01:00`);
  const { nextMeal } = home.card(`${WEDNESDAY} 01:00`);
  expect(nextMeal).toMatchObject({
    label: "Dinner",
    date: TUESDAY,
    at: home.at(`${WEDNESDAY} 02:00`),
  });
});

test.each(["America/Los_Angeles", "Australia/Sydney"])(
  "a move to %s that is undone leaves no trace",
  (zone) => {
    const home = createHousehold();
    const event = home.feed("02:00");
    home.changeZone(zone, "14:00");
    home.changeZone("Europe/London", "14:05");
    expect(shown(home, event)).toEqual({ date: TUESDAY, time: "02:00" });
    expect(home.statuses(TUESDAY, "14:05")).toEqual({ Breakfast: "missed", Dinner: "due" });
    expect(home.card("14:05").nextMeal.at).toBe(home.at("18:00"));
  },
);
