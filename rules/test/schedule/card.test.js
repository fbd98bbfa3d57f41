import { daysToFeedTogether } from "../../src/meals/petDay.js";
import { servingsAt } from "../../src/meals/schedule.js";
import { createCourse } from "../oneCourse.js";
import { createHousehold, MONDAY, TUESDAY } from "../oneHome.js";

const WEDNESDAY = "2027-01-13";

const shown = (card) => card.meals.map((meal) => `${meal.date} ${meal.label}`);

test("shows yesterday's or tomorrow's meal only while its window is open", () => {
  const home = createHousehold({ meals: { Early: "00:30", Late: "23:30" } });
  home.feed(`${MONDAY} 23:30`);
  const today = [`${TUESDAY} Early`, `${TUESDAY} Late`];
  expect(shown(home.card("01:00"))).toEqual([`${MONDAY} Late`, ...today]);
  expect(shown(home.card("01:01"))).toEqual(today);
  expect(shown(home.card("23:00"))).toEqual([...today, `${WEDNESDAY} Early`]);
});

test("never names a meal hours away as the one that Fed would log", () => {
  const home = createHousehold();
  home.feed("07:40");
  expect(home.card("07:45").openMeal).toMatchObject({ label: "Breakfast", status: "fed" });
  expect(home.card("14:00")).toMatchObject({ openMeal: null, nextMeal: { label: "Dinner" } });
  expect(home.card("20:00").nextMeal).toMatchObject({ label: "Breakfast", date: WEDNESDAY });
});

test("offers an extra feeding its nearest meal, unless that is logged", () => {
  const home = createHousehold();
  home.feed("09:20");
  expect(home.card("09:30").extras[0].choices).toMatchObject([{ label: "Breakfast" }]);
  home.feed("07:30");
  expect(home.card("09:30").extras[0].choices).toEqual([]);
});

test.each([
  ["12:50", ["Breakfast"]],
  ["13:13", ["Breakfast"]],
  ["15:00", ["Breakfast"]],
  ["15:01", ["Breakfast", "Dinner"]],
])("with Breakfast missed, a feeding at %s can count as %j", (time, labels) => {
  const home = createHousehold();
  home.feed(time);
  expect(home.card(time).extras[0].choices.map((meal) => meal.label)).toEqual(labels);
});

test("a Dinner that nobody logged stays on the card until the next meal is logged", () => {
  const home = createHousehold();
  const missed = { date: MONDAY, label: "Dinner", status: "missed" };
  expect(home.card("00:30").meals[0]).toMatchObject(missed);
  expect(home.card("06:00").meals[0]).toMatchObject(missed);
  home.feed("07:30");
  expect(shown(home.card("07:30"))).toEqual([`${TUESDAY} Breakfast`, `${TUESDAY} Dinner`]);
});

test("doses sit with the meals in order of time, and last night's stays if nobody logged it", () => {
  const course = createCourse();
  course.home.feed(`${MONDAY} 18:00`);
  const rowsAt = (moment) =>
    course.home
      .card(moment, { medications: [course.medication], doses: course.givings })
      .rows.map(({ meal, dose = meal }) => `${dose.timeOfDay} ${dose.status}`);
  expect(rowsAt("06:00")).toEqual([
    "20:00 missed",
    "07:30 due",
    "08:00 due",
    "18:00 due",
    "20:00 due",
  ]);
  course.give("08:00", "08:00");
  expect(rowsAt("08:00")).toEqual(["07:30 due", "08:00 given", "18:00 due", "20:00 due"]);
});

test("a treat is counted, and is neither an extra nor the last feeding", () => {
  const home = createHousehold();
  home.treat(`${MONDAY} 15:40`);
  const breakfast = home.feed("07:30");
  const treats = [home.treat("15:40")];
  expect(home.card("16:00")).toMatchObject({
    treats,
    lastFeeding: breakfast,
    extras: [],
    doubles: [],
  });
});

test("a meal that was skipped twice and also fed keeps every reason", () => {
  const home = createHousehold();
  const skips = ["Fasting for the vet", "Sick"].map((note) =>
    home.feed("07:30", { kind: "skipped", note }),
  );
  home.feed("07:40");
  expect(home.day(TUESDAY, "08:00")[0]).toMatchObject({ status: "fed", skip: skips[0], skips });
});

test.each([
  ["two late feedings", ["09:05", "09:10"], [[0, 1]]],
  [
    "three of one meal",
    ["07:30", "07:40", "07:50"],
    [
      [0, 1],
      [1, 2],
    ],
  ],
  ["an early extra, then Dinner", ["16:00", "18:00"], [[0, 1]]],
  ["a lunchtime extra, then Dinner", ["13:00", "18:00"], []],
  ["an ordinary day", ["07:30", "14:00", "18:00"], []],
  ["yesterday's double", [`${MONDAY} 18:00`, `${MONDAY} 18:01`], []],
])("what is flagged of %s", (_what, times, pairs) => {
  const home = createHousehold();
  const events = times.map((time) => home.feed(time));
  const expected = pairs.map(([a, b]) => ({ earlier: events[a], later: events[b] }));
  expect(home.card("20:00").doubles).toEqual(expected);
});

test("a missed meal that is filled in after an extra is flagged, though the extra was nearer Dinner", () => {
  const home = createHousehold();
  const later = home.feed("14:00");
  const earlier = home.feed("07:30", { createdAt: home.feed("18:00").createdAt });
  expect(home.card("20:00").doubles).toEqual([{ earlier, later }]);
});

test.each([
  ["before it", "07:00", true],
  ["after it", "16:00", false],
])("an extra near a meal that was skipped %s", (_when, skippedAt, isFlagged) => {
  const home = createHousehold();
  const createdAt = new Date(home.at(skippedAt)).toISOString();
  const skip = home.feed("18:00", { kind: "skipped", createdAt });
  home.feed("15:00");
  expect(home.card("17:00").extras[0].skipped?.event).toBe(isFlagged ? skip : undefined);
});

test("a waiting every-N-days meal doubles a daily one only within 3 hours of it", () => {
  const Mouse = { timeOfDay: "07:00", everyDays: 7 };
  const home = createHousehold({ meals: { Breakfast: "07:30", Mouse } });
  const event = home.feed("07:30");
  expect([home.ask("09:30"), home.ask("12:00")]).toMatchObject([{ event }, null]);
});

test("Fed all takes the pets whose open meal is due and at most 45 minutes ahead", () => {
  const homes = ["18:00", "18:50", "18:51", "19:30", "16:00", "18:10"].map((Dinner) =>
    createHousehold({ meals: { Dinner } }),
  );
  homes.at(-1).feed("18:00");
  const days = homes.map((home) => home.card("18:05"));
  expect(daysToFeedTogether(days, homes[0].at("18:05"))).toEqual(days.slice(0, 2));
});

describe("what to give", () => {
  const usual = { foodBrand: "Purr", foodName: "Tuna", portionAmount: 0.5, portionUnit: "can" };
  const wet = [{ food: "Purr Tuna", amount: 0.5, unit: "can" }];
  const dry = [{ food: "Kibble", amount: 25, unit: "g" }];

  test("is the open meal's own servings, or else the pet's usual food", () => {
    const home = createHousehold({
      meals: { Breakfast: "07:30", Dinner: { timeOfDay: "18:00", servings: dry } },
    });
    expect(home.card("07:30").servings).toEqual([]);
    home.editPet(usual, "05:00");
    const servings = ["07:30", "14:00", "18:00"].map((time) => home.card(time).servings);
    expect(servings).toEqual([wet, wet, dry]);
  });

  test("and the meal that Fed logs follow an edit made later in the card's minute", () => {
    const home = createHousehold();
    home.editPet(
      { ...usual, slots: [{ id: "Breakfast", timeOfDay: "12:00" }] },
      home.at("07:30") + 30_000,
    );
    expect(home.card("07:30")).toMatchObject({ openMeal: null, servings: wet });
  });

  test("is taken from the schedule as it stood at that time", () => {
    const home = createHousehold();
    home.editPet(usual, `${MONDAY} 05:00`);
    home.editSlot("Breakfast", { servings: dry }, "08:00");
    home.editPet({ portionAmount: 2, portionUnit: "cup" }, "08:00");
    expect(servingsAt(home.pet, "Breakfast", home.at("07:40"))).toEqual(wet);
    expect(servingsAt(home.pet, "Breakfast", home.at("08:00"))).toEqual(dry);
    expect(home.day(MONDAY, "12:00").map((meal) => meal.servings)).toEqual([wet, wet]);
  });
});
