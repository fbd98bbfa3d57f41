import { likelyTimeOf } from "../../src/schedule/clock.js";
import { createCourse } from "../oneCourse.js";
import { createHousehold, MONDAY } from "../oneHome.js";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const YEAR = 365 * 24 * HOUR;

const feedOnClock = (home, moment, fastBy) =>
  home.feed(home.at(moment) + fastBy, { clockOffsetMs: -fastBy });

describe.each([
  ["11 hours fast", 11 * HOUR],
  ["5 hours slow", -5 * HOUR],
  ["in 2035", 8 * YEAR],
  ["in 2001", -26 * YEAR],
])("with a clock that is %s", (_what, fastBy) => {
  test("its feeding at 07:40 makes another phone ask at 07:45", () => {
    const home = createHousehold();
    const event = feedOnClock(home, "07:40", fastBy);
    expect(likelyTimeOf(event)).toBe(home.at("07:40"));
    expect(home.ask("07:45")).toMatchObject({ event });
  });

  test("its own tap is asked about another phone's feeding", () => {
    const home = createHousehold();
    const event = home.feed("07:40");
    expect(home.ask(home.at("07:45") + fastBy, { clockOffsetMs: -fastBy })).toMatchObject({
      event,
    });
  });

  test("its feeding is on the card, is flagged, and gives way to a later one", () => {
    const home = createHousehold();
    const earlier = feedOnClock(home, "07:40", fastBy);
    const later = home.feed("07:45");
    const { meals, extras, doubles, lastFeeding } = home.card("08:00");
    const onCard = [...meals.flatMap((meal) => meal.feedings), ...extras.map((one) => one.event)];
    expect(onCard).toContain(earlier);
    expect([doubles, lastFeeding]).toEqual([[{ earlier, later }], later]);
  });

  test("its giving of another dose makes the dose guard ask", () => {
    const course = createCourse();
    const giving = course.give("20:00", course.home.at("08:00") + fastBy, {
      clockOffsetMs: -fastBy,
    });
    expect(course.ask("08:00", "08:05")).toMatchObject({ giving });
  });
});

test("a future time with no mark never leads the card over a real feeding", () => {
  const home = createHousehold();
  const real = home.feed(`${MONDAY} 18:00`);
  home.feed("18:40");
  expect(home.card("07:45").lastFeeding).toBe(real);
});

test.each([undefined, null, 5 * MINUTE, -Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER])(
  "an offset of %s gives no likely time, and breaks no card",
  (clockOffsetMs) => {
    const home = createHousehold();
    const event = home.feed("07:40", { clockOffsetMs });
    expect([likelyTimeOf(event), home.card("08:00").lastFeeding]).toEqual([null, event]);
  },
);
