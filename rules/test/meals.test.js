import { mealAfterMove } from "../src/meals/matching.js";
import { timingOf } from "../src/meals/status.js";
import { datesBetween, toIso } from "../src/time/dates.js";
import { createHousehold, MONDAY, TUESDAY } from "./oneHome.js";

const WEDNESDAY = "2027-01-13";

describe("matching", () => {
  test.each([
    ["06:00", "Breakfast"],
    ["09:00", "Breakfast"],
    ["05:59", undefined],
    ["09:01", undefined],
  ])("a feeding at %s belongs to %s", (time, label) => {
    expect(createHousehold().match(time)?.label).toBe(label);
  });

  test("a window's last minute counts whole, as the clock shows it", () => {
    const home = createHousehold();
    expect(home.match(home.at("09:00") + 59_999).label).toBe("Breakfast");
    expect(home.match(home.at("06:00") - 1)).toBeNull();
  });

  test("the nearest meal wins, and a tie goes to the earlier", () => {
    const home = createHousehold({ meals: { First: "07:00", Second: "09:00" } });
    expect(home.match("08:00").label).toBe("First");
    expect(home.match("08:01").label).toBe("Second");
  });

  test("a 23:30 meal fed at 00:10 is the day before's", () => {
    const home = createHousehold({ meals: { Supper: "23:30" } });
    expect(home.feed("00:10").mealDate).toBe(MONDAY);
    expect(home.statuses(MONDAY, "00:10")).toEqual({ Supper: "fed" });
    expect(home.statuses(TUESDAY, "00:10")).toEqual({ Supper: "due" });
  });

  test("a slot's own window is used", () => {
    const home = createHousehold();
    home.editSlot("Breakfast", { windowMinutes: 15 }, `${MONDAY} 12:00`);
    expect(home.match("07:45").label).toBe("Breakfast");
    expect(home.match("07:46")).toBeNull();
  });
});

describe("daylight saving", () => {
  const instantsOn = (home, date) => home.day(date, `${date} 00:00`).map((meal) => toIso(meal.at));

  test("a skipped 02:30 in New York is one meal, at 03:30", () => {
    const home = createHousehold({ zone: "America/New_York", meals: { Night: "02:30" } });
    expect(instantsOn(home, "2027-03-14")).toEqual(["2027-03-14T07:30:00.000Z"]);
    expect(home.calendar.timeOf(Date.parse("2027-03-14T07:30Z"))).toBe("03:30");
  });

  test("a repeated 02:30 in Berlin is one meal, at its first turn", () => {
    const home = createHousehold({ zone: "Europe/Berlin", meals: { Night: "02:30" } });
    expect(instantsOn(home, "2026-10-25")).toEqual(["2026-10-25T00:30:00.000Z"]);
  });

  test("20:00 in Berlin is 19:00 UTC, then 18:00 UTC", () => {
    const home = createHousehold({ zone: "Europe/Berlin", meals: { Dinner: "20:00" } });
    expect(instantsOn(home, "2027-03-27")).toEqual(["2027-03-27T19:00:00.000Z"]);
    expect(instantsOn(home, "2027-03-28")).toEqual(["2027-03-28T18:00:00.000Z"]);
  });
});

describe("status", () => {
  test("a meal is due until its window has ended, then missed", () => {
    const home = createHousehold();
    expect(home.statuses(TUESDAY, "09:00")).toEqual({ Breakfast: "due", Dinner: "due" });
    expect(home.statuses(TUESDAY, "09:01")).toEqual({ Breakfast: "missed", Dinner: "due" });
  });

  test("fed, fed twice, and due again when the feedings are deleted", () => {
    const home = createHousehold();
    const feedings = [home.feed("07:40")];
    expect(home.statuses(TUESDAY, "08:00").Breakfast).toBe("fed");
    feedings.push(home.feed("07:45"));
    expect(home.statuses(TUESDAY, "08:00").Breakfast).toBe("fedTwice");
    feedings.forEach((event) => (event.deletedAt = event.fedAt));
    expect(home.statuses(TUESDAY, "08:00").Breakfast).toBe("due");
  });

  test("a skipped meal is not missed, is never the last feeding, and yields to a feeding", () => {
    const home = createHousehold();
    const dinner = home.feed(`${MONDAY} 18:00`);
    home.feed("07:30", { kind: "skipped" });
    expect(home.statuses(TUESDAY, "12:00").Breakfast).toBe("skipped");
    expect(home.card("12:00").lastFeeding).toBe(dinner);
    home.feed("08:00");
    expect(home.statuses(TUESDAY, "12:00").Breakfast).toBe("fed");
  });

  test.each([
    ["09:20", "late"],
    ["05:30", "early"],
    ["08:00", null],
  ])("a feeding at %s counted as Breakfast is %s", (time, timing) => {
    const home = createHousehold();
    const event = home.feed(time, { slotId: "Breakfast", mealDate: TUESDAY });
    const [breakfast] = home.day(TUESDAY, "12:00");
    expect(breakfast.status).toBe("fed");
    expect(timingOf(event, breakfast)).toBe(timing);
  });

  test("a pet added at noon has not missed this morning's Breakfast, which can still be logged", () => {
    const home = createHousehold({ since: "12:00" });
    expect(home.statuses(TUESDAY, "12:00")).toEqual({ Breakfast: "untracked", Dinner: "due" });
    expect(home.statuses(MONDAY, "12:00")).toEqual({});
    home.feed("07:35");
    home.feed(`${MONDAY} 18:10`);
    expect(home.statuses(TUESDAY, "12:00").Breakfast).toBe("fed");
    expect(home.statuses(MONDAY, "12:00")).toEqual({ Dinner: "fed" });
  });
});

describe("schedule edits", () => {
  test("a week fed on time is unchanged when Breakfast moves and is renamed", () => {
    const home = createHousehold();
    const week = datesBetween("2027-01-05", MONDAY);
    week.forEach((date) => ["07:30", "18:00"].forEach((time) => home.feed(`${date} ${time}`)));
    const before = week.map((date) => home.day(date, "12:00"));

    home.editSlot("Breakfast", { timeOfDay: "10:00", label: "Brunch" }, "06:00");

    expect(week.map((date) => home.day(date, "12:00"))).toEqual(before);
    expect(before.flat().map((meal) => meal.status)).toEqual(Array(14).fill("fed"));
    expect(home.day(TUESDAY, "06:00")[0]).toMatchObject({ label: "Brunch", timeOfDay: "10:00" });
  });

  test("a meal already fed today stays fed when it is moved, and does not turn early", () => {
    const home = createHousehold();
    const event = home.feed("07:40");
    home.editSlot("Breakfast", { timeOfDay: "10:00" }, "08:00");
    const [breakfast] = home.day(TUESDAY, "12:00");
    expect(breakfast.status).toBe("fed");
    expect(timingOf(event, breakfast)).toBeNull();
  });

  test("moving a meal into the past makes no miss, and renaming a missed one hides none", () => {
    const home = createHousehold();
    home.editSlot("Dinner", { timeOfDay: "09:30" }, "12:00");
    home.editSlot("Breakfast", { label: "Morning" }, "12:00");
    expect(home.statuses(TUESDAY, "12:01")).toEqual({ Morning: "missed", Dinner: "untracked" });
    expect(home.statuses(WEDNESDAY, `${WEDNESDAY} 12:00`).Dinner).toBe("missed");
  });

  test("a removed slot keeps what had already happened today, and nothing after", () => {
    const home = createHousehold({
      meals: { Breakfast: "07:30", Lunch: "12:00", Dinner: "18:00" },
    });
    home.feed("11:50");
    home.editSlot("Supper", { label: "Supper", timeOfDay: "22:00" }, "12:10");
    ["Breakfast", "Lunch", "Dinner"].forEach((id) => home.editSlot(id, { active: false }, "12:10"));
    expect(home.statuses(TUESDAY, "20:00")).toEqual({
      Breakfast: "missed",
      Lunch: "fed",
      Supper: "due",
    });
    expect(home.statuses(WEDNESDAY, "20:00")).toEqual({ Supper: "due" });
    expect(home.match("18:00")).toBeNull();
  });

  test("a slot added later takes no backdated feeding from one that was there", () => {
    const home = createHousehold({ meals: { First: "07:00" } });
    home.editSlot("Second", { label: "Second", timeOfDay: "09:00" }, "05:00");
    expect(home.match(`${MONDAY} 08:20`).label).toBe("First");
    expect(home.match("08:20").label).toBe("Second");
  });

  test("an edit from a phone whose clock is years ahead does not block later ones", () => {
    const home = createHousehold();
    home.editSlot("Breakfast", { timeOfDay: "05:00" }, "2031-01-01 00:00");
    home.editSlot("Breakfast", { timeOfDay: "08:00" }, "06:00");
    expect(home.day(TUESDAY, "06:00")[0].timeOfDay).toBe("08:00");
    expect(home.day("2031-06-01", "06:00")[0].timeOfDay).toBe("08:00");
  });

  test.each([
    ["America/New_York", "05:00"],
    ["Asia/Tokyo", "02:00"],
  ])("a move to %s at %s leaves earlier days as they were", (zone, movedAt) => {
    const home = createHousehold();
    const event = home.feed(`${MONDAY} 18:05`);
    const before = home.day(MONDAY, "12:00");
    home.changeZone(zone, movedAt);
    expect(home.day(MONDAY, "12:00")).toEqual(before);
    expect(home.calendar.timeOf(Date.parse(event.fedAt))).toBe("18:05");
    expect(home.calendar.timeOf(home.day(WEDNESDAY, "12:00")[0].at)).toBe("07:30");
  });

  test("a change of zone that puts a meal in the past makes no miss", () => {
    const home = createHousehold();
    home.changeZone("Asia/Tokyo", "05:00");
    expect(home.statuses(TUESDAY, "05:01")).toEqual({ Breakfast: "untracked", Dinner: "due" });
  });
});

describe("changing a feeding's time", () => {
  const mealAt = (home, event, moment) =>
    mealAfterMove({ ...home, event, at: home.at(moment) })?.label ?? null;

  test("from 18:05 to 07:35 makes it Breakfast, and to 14:00 an extra", () => {
    const home = createHousehold();
    const event = home.feed("18:05");
    expect([mealAt(home, event, "07:35"), mealAt(home, event, "14:00")]).toEqual([
      "Breakfast",
      null,
    ]);
  });

  test("goes by the windows of that time, though Breakfast has moved to 11:00 since", () => {
    const home = createHousehold();
    const event = home.feed("07:54");
    home.editSlot("Breakfast", { timeOfDay: "11:00" }, "08:00");
    expect(mealAt(home, event, "07:35")).toBe("Breakfast");
    expect(mealAt(home, event, "08:30")).toBeNull();
  });

  test("keeps a meal that was counted by hand, unless the time is in another's window", () => {
    const home = createHousehold();
    const event = home.feed("12:50", { slotId: "Breakfast", mealDate: TUESDAY });
    expect(mealAt(home, event, "11:00")).toBe("Breakfast");
    expect(mealAt(home, event, "17:00")).toBe("Dinner");
  });

  test("never makes a treat a meal", () => {
    const home = createHousehold();
    expect(mealAt(home, home.treat("15:40"), "18:00")).toBeNull();
  });
});

test("a feeding of a slot that two phones both added belongs to the one meal", () => {
  const home = createHousehold();
  home.editSlot("Lunch", { label: "Lunch", timeOfDay: "12:30" }, "05:00");
  home.editSlot("Other phone's", { label: "Lunch", timeOfDay: "12:30" }, "05:01");
  const event = home.feed("10:00", { slotId: "Other phone's", mealDate: TUESDAY });
  expect(home.day(TUESDAY, "10:00").map((meal) => meal.feedings)).toEqual([[], [event], []]);
});
