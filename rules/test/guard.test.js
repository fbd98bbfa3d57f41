import { findExtraBefore } from "../src/meals/guard.js";
import { GUARD_CASES } from "./guardCases.js";
import { createHousehold, MONDAY, TUESDAY } from "./oneHome.js";

const reasonAt = (home, moment, countAs) => home.ask(moment, { countAs })?.event ?? null;

test.each(GUARD_CASES)("$name: fed $fed, tap at $tap", ({ meals, fed, tap, logs }) => {
  const home = createHousehold({ meals });
  const earlier = home.feed(fed);
  expect(reasonAt(home, tap)).toBe(logs === undefined ? earlier : null);
  if (logs !== undefined) expect(home.match(tap)?.label ?? null).toBe(logs);
});

test("its gaps end at exactly 3 hours and 30 minutes", () => {
  const home = createHousehold();
  home.feed("15:00");
  expect(reasonAt(home, "17:59")).not.toBeNull();
  expect(reasonAt(home, "18:00")).toBeNull();

  const close = createHousehold({ meals: { First: "07:00", Second: "09:00" } });
  close.feed("07:50");
  expect(reasonAt(close, "08:19")).not.toBeNull();
  expect(reasonAt(close, "08:20")).toBeNull();
});

test("a feeding that was undone, or is another pet's, does not count", () => {
  const home = createHousehold();
  home.feed("07:40", { deletedAt: "2027-01-12T07:40:05.000Z" });
  home.feed("07:41", { petId: "luna" });
  expect(reasonAt(home, "07:45")).toBeNull();
});

test("it names the closest feeding, even one dated in the future", () => {
  const home = createHousehold();
  home.feed("06:10");
  const ahead = home.feed("07:55");
  expect(reasonAt(home, "07:45")).toBe(ahead);
});

test("a late feeding counted as a meal by hand is still outside every window", () => {
  const home = createHousehold({ meals: { Breakfast: "07:30", Lunch: "13:00" } });
  const late = home.feed("10:30", { slotId: "Breakfast", mealDate: TUESDAY });
  expect(reasonAt(home, "13:00")).toBe(late);
});

test("it reaches across midnight", () => {
  const home = createHousehold({ meals: { Supper: "23:30" } });
  const supper = home.feed(`${MONDAY} 22:05`);
  expect(reasonAt(home, "00:55")).toBe(supper);
  expect(reasonAt(home, "23:30")).toBeNull();
});

test("a fed meal that was moved still asks at its new time", () => {
  const home = createHousehold();
  const breakfast = home.feed("07:40");
  home.editSlot("Breakfast", { timeOfDay: "11:30" }, "08:00");
  expect(reasonAt(home, "11:30")).toBe(breakfast);
});

test("a fed meal that was removed and added again still asks", () => {
  const home = createHousehold();
  const breakfast = home.feed("06:30");
  home.editSlot("Breakfast", { active: false }, "07:00");
  home.editSlot("New", { label: "Breakfast", timeOfDay: "07:30" }, "07:00");
  expect(reasonAt(home, "08:30")).toBe(breakfast);
});

test("a meal chosen by hand is guarded, and so is the one whose window holds the time", () => {
  const home = createHousehold();
  const [breakfast] = home.day(TUESDAY, "20:00");
  const dinner = home.feed("19:20");
  expect(reasonAt(home, "14:00", breakfast)).toBeNull();
  expect(reasonAt(home, "16:40", breakfast)).toBe(dinner);
  const fedOnTime = home.feed("07:30");
  expect(reasonAt(home, "14:00", breakfast)).toBe(fedOnTime);
});

test("feeding a skipped meal asks, also a little after its window", () => {
  const home = createHousehold();
  const skip = home.feed("07:30", { kind: "skipped", note: "Fasting for the vet" });
  expect(reasonAt(home, "07:45")).toBe(skip);
  expect(reasonAt(home, "09:30")).toBe(skip);
  expect(reasonAt(home, "18:00")).toBeNull();
});

test("a treat at 15:40 does not stop Dinner, and a refused meal still does", () => {
  const home = createHousehold();
  home.treat("15:40");
  expect([home.ask("18:00"), home.match("18:00").label]).toEqual([null, "Dinner"]);
  home.feed("07:40", { appetite: "refused" });
  expect(home.ask("08:15")).toMatchObject({ type: "fed", event: { appetite: "refused" } });
});

test("logging a missed meal asks about an extra feeding between it and the next meal", () => {
  const home = createHousehold();
  const [breakfast] = home.day(TUESDAY, "22:00");
  home.feed("21:00");
  expect(reasonAt(home, "07:30", breakfast)).toBeNull();
  const extra = home.feed("10:45");
  expect(reasonAt(home, "07:30", breakfast)).toBe(extra);
  expect(reasonAt(home, "07:30")).toBe(extra);
});

test("an answer settles all that was known, and nothing that arrives later", () => {
  const home = createHousehold();
  home.feed("07:44");
  home.feed("07:30", { kind: "skipped" });
  const { keys: accepted } = home.ask("07:45");
  expect(home.ask("07:45", { accepted })).toBeNull();
  const news = home.feed("07:00");
  expect(home.ask("07:45", { accepted })).toMatchObject({ event: news });
});

test("a reminder can name the extra feeding that the guard would ask about", () => {
  const home = createHousehold();
  const [, meal] = home.day(TUESDAY, "12:00");
  home.feed("13:00");
  expect(findExtraBefore({ ...home, meal })).toBeNull();
  const extra = home.feed("16:00");
  expect(findExtraBefore({ ...home, meal })).toBe(extra);
});
