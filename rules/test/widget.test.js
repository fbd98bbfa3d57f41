import { buildTimeline } from "../src/widget/timeline.js";
import { createHousehold, TUESDAY } from "./oneHome.js";

const WEDNESDAY = "2027-01-13";

const logOf = (home, moment, fields) => {
  return { ...home, pets: [{ ...home.pet, ...fields }], now: home.at(moment) };
};

const timelineAt = (...details) => buildTimeline([logOf(...details)]);

/** The meal that a timeline made at `madeAt` shows at a later moment. */
function shownAt(home, madeAt, moment) {
  const { frames } = timelineAt(home, madeAt);
  const [{ meal }] = frames.findLast(({ at }) => at <= home.at(moment)).pets;
  return [meal.label, meal.status, meal.date];
}

test.each([
  ["09:00", ["Breakfast", "fed", TUESDAY]],
  ["09:01", ["Dinner", "due", TUESDAY]],
  ["19:30", ["Dinner", "due", TUESDAY]],
  ["19:31", ["Breakfast", "due", WEDNESDAY]],
  [`${WEDNESDAY} 07:40`, ["Breakfast", "due", WEDNESDAY]],
])("made after a feeding at 07:40, at %s it shows %j", (moment, shown) => {
  const home = createHousehold();
  home.feed("07:40");
  expect(shownAt(home, "07:40", moment)).toEqual(shown);
});

test("turns when windows open and end and at midnight, and runs out after three days", () => {
  const home = createHousehold();
  const { frames, endsAt } = timelineAt(home, "07:40");
  const times = frames.map(({ at }) => home.calendar.timeOf(at));
  expect(times.slice(0, 6)).toEqual(["07:40", "09:01", "16:30", "19:31", "00:00", "06:00"]);
  expect(endsAt).toBe(home.at("2027-01-15 00:00"));
});

test("after midnight, last night's meal shows while it is due and never as a tick", () => {
  const home = createHousehold({ meals: { Supper: "23:30" } });
  expect(shownAt(home, "23:35", `${WEDNESDAY} 00:10`)).toEqual(["Supper", "due", TUESDAY]);
  home.feed("23:35");
  expect(shownAt(home, "23:35", "23:59")).toEqual(["Supper", "fed", TUESDAY]);
  expect(shownAt(home, "23:35", `${WEDNESDAY} 00:10`)).toEqual(["Supper", "due", WEDNESDAY]);
});

test("a skipped meal shows ahead of its time, and is not the last feeding", () => {
  const home = createHousehold();
  const feeding = home.feed("07:40");
  home.feed("18:00", { kind: "skipped" });
  expect(shownAt(home, "12:00", "12:00")).toEqual(["Dinner", "skipped", TUESDAY]);
  expect(timelineAt(home, "19:00").frames[0].pets[0].lastFeeding).toBe(feeding);
});

test("of two open meals, the one still due shows", () => {
  const home = createHousehold({ meals: { First: "07:00", Second: "09:00" } });
  home.feed("07:00");
  expect(shownAt(home, "07:00", "07:29")).toEqual(["First", "fed", TUESDAY]);
  expect(shownAt(home, "07:00", "08:15")).toEqual(["Second", "due", TUESDAY]);
});

test("a meal every 10 days shows its next day, and is then due until it is logged", () => {
  const home = createHousehold({ meals: { Mouse: "18:00" } });
  home.editSlot("Mouse", { everyDays: 10 }, "2027-01-01 00:00");
  home.feed("2027-01-04 18:00");
  expect(shownAt(home, "2027-01-06 12:00", "2027-01-07 12:00")).toEqual([
    "Mouse",
    "due",
    "2027-01-14",
  ]);
  expect(shownAt(home, "2027-01-13 12:00", "2027-01-15 08:00")).toEqual([
    "Mouse",
    "due",
    "2027-01-15",
  ]);
});

test("a pet that is away has nothing due, and an archived one is left out", () => {
  const home = createHousehold();
  const petsWith = (fields) => timelineAt(home, "07:40", fields).frames[0].pets;
  expect(petsWith({ away: [{ from: TUESDAY, until: WEDNESDAY }] })[0].meal.status).toBe("away");
  expect(petsWith({ archivedAt: "2027-01-01T00:00:00.000Z" })).toEqual([]);
});

test("across households and zones, pets with an open meal come first, fed or not", () => {
  const [london, newYork] = [createHousehold(), createHousehold({ zone: "America/New_York" })];
  newYork.feed("07:30");
  const now = newYork.at("07:40");
  const { frames } = buildTimeline([logOf(london, now), logOf(newYork, now, { name: "Tom" })]);
  const namesAt = (moment) =>
    frames.findLast(({ at }) => at <= moment).pets.map(({ pet }) => pet.name);
  expect(namesAt(now)).toEqual(["Tom", "Milo"]);
  expect(namesAt(london.at("18:00"))).toEqual(["Milo", "Tom"]);
});
