import { jest } from "@jest/globals";
import { mealScheduleOf } from "../../src/meals/schedule.js";
import { occurrencesOn } from "../../src/schedule/occurrences.js";
import { datesBetween } from "../../src/time/dates.js";
import { isKnownZone, offsetAt, toInstant } from "../../src/time/zones.js";
import { createHousehold, TUESDAY } from "../oneHome.js";

afterEach(() => jest.restoreAllMocks());

function countFormatters() {
  const { DateTimeFormat } = Intl;
  const make = (...args) => new DateTimeFormat(...args);
  return jest.spyOn(Intl, "DateTimeFormat").mockImplementation(make).mock.calls;
}

test("every spelling of a zone shares one formatter", () => {
  const made = countFormatters();
  const spellings = ["America/Denver", "america/denver", "AMERICA/dEnVeR"];
  expect([spellings.every(isKnownZone), made.length]).toEqual([true, 1]);
});

test("the formatters of zones that nobody uses any more are let go", () => {
  isKnownZone("Asia/Seoul");
  Intl.supportedValuesOf("timeZone").slice(0, 64).forEach(isKnownZone);
  const made = countFormatters();
  isKnownZone("Asia/Seoul");
  expect(made).toHaveLength(1);
});

test("five years of days ask Intl about once a week, or less", () => {
  const { calls } = jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts").mock;
  const dates = datesBetween("2022-01-01", "2026-12-31");
  dates.forEach((date) => toInstant(date, "07:30", "America/Chicago"));
  expect(calls.length).toBeGreaterThan(0);
  expect(calls.length).toBeLessThan(dates.length / 6);
});

test.each(["Africa/Casablanca", "Asia/Gaza", "Africa/Cairo", "Australia/Lord_Howe"])(
  "sampling misses none of the clock changes of %s",
  (timeZone) => {
    const format = new Intl.DateTimeFormat("sv", {
      timeZone,
      dateStyle: "short",
      timeStyle: "short",
    });
    const wrong = datesBetween("2020-01-01", "2030-12-31").filter((date) => {
      const instant = Date.parse(date);
      return Date.parse(`${format.format(instant)}Z`) - instant !== offsetAt(timeZone, instant);
    });
    expect(wrong).toEqual([]);
  },
);

test.each(["2026-06-01 00:00", `${TUESDAY} 23:00`])(
  "2,000 meals removed at %s leave a date with few to match against",
  (removedAt) => {
    const home = createHousehold();
    const [first] = home.pet.slots[0].versions;
    const removal = { active: false, effectiveFrom: new Date(home.at(removedAt)).toISOString() };
    const removed = Array.from({ length: 2000 }, (_, index) => ({
      id: `old-${index}`,
      active: false,
      versions: [{ ...first, timeOfDay: "03:00" }, removal],
    }));
    home.pet = { ...home.pet, slots: [...removed, ...home.pet.slots] };

    expect(occurrencesOn(mealScheduleOf(home.pet, home.calendar), TUESDAY).length).toBeLessThan(30);
    expect(home.match("07:40").slotId).toBe("Breakfast");
    home.feed("03:00", { slotId: "old-1999", mealDate: TUESDAY });
    expect(home.day(TUESDAY, "12:00")).toContainEqual(
      expect.objectContaining({ slotId: "old-1999", status: "fed" }),
    );
  },
);
