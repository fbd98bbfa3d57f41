import { buildTimeline } from "../src/widget/timeline.js";
import { createHousehold, TUESDAY } from "./oneHome.js";

const WEDNESDAY = "2027-01-13";

const timelineAt = (home, moment) =>
  buildTimeline({ ...home, pets: [home.pet], now: home.at(moment) });

/** The meal that a timeline made at `madeAt` shows at a later moment. */
function shownAt(home, madeAt, moment) {
  const { entries } = timelineAt(home, madeAt);
  const [{ meal }] = entries.findLast(({ at }) => at <= home.at(moment)).pets;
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
  const { entries, endsAt } = timelineAt(home, "07:40");
  const times = entries.map(({ at }) => home.calendar.timeOf(at));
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
  expect(timelineAt(home, "19:00").entries[0].pets[0].lastFeeding).toBe(feeding);
});

test("of two open meals, the one still due shows", () => {
  const home = createHousehold({ meals: { First: "07:00", Second: "09:00" } });
  home.feed("07:00");
  expect(shownAt(home, "07:00", "07:29")).toEqual(["First", "fed", TUESDAY]);
  expect(shownAt(home, "07:00", "08:15")).toEqual(["Second", "due", TUESDAY]);
});
