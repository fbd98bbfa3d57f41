import { judgeDays, timingOf } from "../../src/meals/status.js";
import { datesBetween } from "../../src/time/dates.js";
import { createHousehold, MONDAY, TUESDAY } from "../oneHome.js";

const jan = (day) => `2027-01-${String(day).padStart(2, "0")}`;
const [FRIDAY, SATURDAY, SUNDAY] = [15, 16, 17].map(jan);

/** "date status" of every meal on a run of January's days. */
function mealsOver(home, first, last, moment) {
  const dates = datesBetween(jan(first), jan(last));
  return judgeDays({ ...home, dates, now: home.at(moment) })
    .flatMap((day) => day.meals)
    .map(({ date, status }) => `${date} ${status}`);
}

describe("weekdays", () => {
  test("Breakfast at 09:30 at weekends is on time at 09:40 on Saturday", () => {
    const Breakfast = { timeOfDay: "07:30", dayTimes: { 6: "09:30", 7: "09:30" } };
    const home = createHousehold({ meals: { Breakfast } });
    const event = home.feed(`${SATURDAY} 09:40`);
    const meals = home.day(SATURDAY, `${SATURDAY} 12:00`);
    expect(meals).toMatchObject([{ status: "fed", at: home.at(`${SATURDAY} 09:30`) }]);
    expect(timingOf(event, meals[0])).toBeNull();
    expect(home.match(`${FRIDAY} 09:40`)).toBeNull();
  });

  test("a weekday Lunch is neither matched nor missed on Sunday, and is next on Monday", () => {
    const home = createHousehold({
      meals: { Lunch: { timeOfDay: "12:30", days: [1, 2, 3, 4, 5] } },
    });
    expect(home.feed(`${SUNDAY} 12:30`).slotId).toBeNull();
    expect(mealsOver(home, 15, 17, `${SUNDAY} 23:00`)).toEqual([`${FRIDAY} missed`]);
    expect(home.card(`${FRIDAY} 15:00`).nextMeal.date).toBe(jan(18));
  });

  test("a weekly meal that has just been fed is next due in seven days", () => {
    const home = createHousehold({ meals: { Fish: { timeOfDay: "12:30", days: [2] } } });
    home.feed("12:30");
    expect(home.card("12:30").nextMeal.date).toBe(jan(19));
  });
});

describe("every 10 days, fed on 4 January", () => {
  function snake() {
    const home = createHousehold({ meals: { Mouse: { timeOfDay: "19:00", everyDays: 10 } } });
    return { home, fed: home.feed(`${jan(4)} 19:00`) };
  }

  test.each(["09:00", "19:00"])("a tap on the 6th at %s asks, and names the 14th", (time) => {
    const { home, fed } = snake();
    const reason = { type: "fed", event: fed, nextDueDate: jan(14) };
    expect(home.ask(`${jan(6)} ${time}`)).toMatchObject(reason);
    expect(home.card(`${jan(6)} ${time}`)).toMatchObject({
      meals: [],
      nextMeal: { date: jan(14) },
    });
  });

  test("it is due from the 14th, all day and with no question, and is never missed", () => {
    const { home } = snake();
    expect(home.ask(`${jan(13)} 23:59`)).not.toBeNull();
    expect(home.ask(`${jan(14)} 00:00`)).toBeNull();
    expect(mealsOver(home, 5, 14, `${jan(14)} 23:00`)).toEqual([`${jan(14)} due`]);
    expect(mealsOver(home, 5, 17, `${jan(16)} 09:00`)).toEqual([
      `${jan(16)} due`,
      `${jan(17)} due`,
    ]);
    expect(home.card(`${jan(16)} 09:00`).meals).toMatchObject([{ dueDate: jan(14) }]);
  });

  test("fed on the 16th, it is one meal, late, and the next is on the 26th", () => {
    const { home } = snake();
    const event = home.feed(`${jan(16)} 10:00`);
    expect(mealsOver(home, 5, 25, `${jan(16)} 10:00`)).toEqual([`${jan(16)} fed`]);
    const card = home.card(`${jan(16)} 10:00`);
    expect(timingOf(event, card.meals[0])).toBe("late");
    expect(card).toMatchObject({ nextMeal: { date: jan(26) }, doubles: [] });
  });

  test("fed again on the 6th, it is early and flagged, and the count starts again", () => {
    const { home, fed } = snake();
    const later = home.feed(`${jan(6)} 09:00`);
    const card = home.card(`${jan(6)} 09:00`);
    expect(timingOf(later, card.meals[0])).toBe("early");
    expect(card).toMatchObject({ nextMeal: { date: jan(16) }, doubles: [{ earlier: fed, later }] });
  });

  test("a skip starts the count again, and feeding before it ends asks", () => {
    const { home } = snake();
    const event = home.feed(`${jan(14)} 19:00`, { kind: "skipped", note: "Shedding" });
    expect(home.card(`${jan(14)} 09:00`).nextMeal.date).toBe(jan(24));
    const reason = { type: "skipped", event, nextDueDate: jan(24) };
    expect(home.ask(`${jan(18)} 19:00`)).toMatchObject(reason);
  });

  test("one that falls due while the pet is away waits for its return", () => {
    const { home } = snake();
    home.editPet({ away: [{ from: jan(12), until: jan(20) }] }, `${jan(5)} 12:00`);
    expect(home.card(`${jan(6)} 12:00`).nextMeal).toMatchObject({
      date: jan(21),
      dueDate: jan(14),
    });
  });
});

describe("a pet with daily meals is put on one meal every 10 days", () => {
  function changedOn(moment, fedAt) {
    const home = createHousehold();
    const fed = home.feed(fedAt);
    const slots = [
      { id: "Breakfast", active: false },
      { id: "Dinner", everyDays: 10 },
    ];
    home.editPet({ slots }, moment);
    return { home, fed };
  }

  test.each([
    ["an extra feeding", `${jan(4)} 22:00`, jan(14)],
    ["a meal that has been removed", `${jan(4)} 07:30`, jan(14)],
    ["that very morning's feeding", `${jan(6)} 07:30`, jan(16)],
  ])("it is counted from %s, and the guard asks", (_what, fedAt, nextDueDate) => {
    const { home, fed } = changedOn(`${jan(6)} 12:00`, fedAt);
    expect(home.card(`${jan(6)} 18:00`).nextMeal.date).toBe(nextDueDate);
    expect(home.ask(`${jan(6)} 18:00`)).toMatchObject({ event: fed, nextDueDate });
    expect(home.ask(`${nextDueDate} 18:00`)).toBeNull();
  });

  test("a meal that was fed on time earlier that day does not become early", () => {
    const { home } = changedOn(`${jan(6)} 20:00`, `${jan(5)} 18:00`);
    const event = home.feed(`${jan(6)} 18:00`);
    const dinner = home.day(jan(6), `${jan(6)} 21:00`).find(({ label }) => label === "Dinner");
    expect(dinner).toMatchObject({ everyDays: 10, feedings: [event] });
    expect(timingOf(event, dinner)).toBeNull();
  });
});

describe("an every-N-days meal beside daily ones", () => {
  function cat() {
    const meals = { Dinner: "18:00", Fish: { timeOfDay: "18:30", everyDays: 3 } };
    const home = createHousehold({ meals });
    home.feed(`${jan(9)} 18:30`);
    return home;
  }

  test("takes no feeding until it is due, and then none that is hours before it", () => {
    const home = cat();
    expect(home.match(`${MONDAY} 18:25`).label).toBe("Dinner");
    expect(home.match(`${MONDAY} 22:00`)).toBeNull();
    expect(home.match("12:00")).toBeNull();
    expect(home.match("18:25").label).toBe("Fish");
  });

  test("waits past its window until it is logged", () => {
    const home = cat();
    expect(home.feed("22:00").slotId).toBe("Fish");
    expect(home.match("23:00")).toBeNull();
  });
});

describe("the feeder's meal", () => {
  const withFeeder = (settings) =>
    createHousehold({ meals: { Lunch: { timeOfDay: "12:30", automatic: true, ...settings } } });

  test("is never due or missed, and is fed only when something logs it", () => {
    const home = withFeeder();
    expect(mealsOver(home, 11, 12, "12:30")).toEqual([
      `${MONDAY} automatic`,
      `${TUESDAY} automatic`,
    ]);
    expect(home.card("06:00")).toMatchObject({ nextMeal: null, meals: [{ date: TUESDAY }] });
    home.feed("12:30");
    expect(home.statuses(TUESDAY, "20:00")).toEqual({ Lunch: "fed" });
  });

  test("makes the guard ask a person who feeds near it, but not the feeder", () => {
    const home = withFeeder();
    const types = ["09:30", "09:31", "12:30", "15:29", "15:30"].map((time) => home.ask(time)?.type);
    expect(types).toEqual([undefined, "feeder", "feeder", "feeder", undefined]);
    expect(home.ask("12:30", { byFeeder: true })).toBeNull();
    home.feed("12:20");
    expect(home.ask("12:30", { byFeeder: true }).type).toBe("fed");
  });

  test("that comes every 3 days keeps its rhythm with nothing logged", () => {
    const home = withFeeder({ everyDays: 3 });
    home.feed(`${jan(4)} 12:30`);
    expect(mealsOver(home, 5, 12, "12:00")).toEqual([
      `${jan(7)} automatic`,
      `${jan(10)} automatic`,
    ]);
  });
});

describe("away from 10 to 16 January", () => {
  function atTheKennel() {
    const home = createHousehold({ meals: { Dinner: "18:00" } });
    home.editPet({ away: [{ from: jan(10), until: jan(16) }] }, `${jan(9)} 12:00`);
    return home;
  }

  test("that week shows as away, with no misses", () => {
    const week = datesBetween(jan(10), jan(16)).map((date) => `${date} away`);
    const meals = mealsOver(atTheKennel(), 9, 17, `${SUNDAY} 12:00`);
    expect(meals).toEqual([`${jan(9)} missed`, ...week, `${SUNDAY} due`]);
  });

  test("the card says until when, and logging is still matched and guarded", () => {
    const home = atTheKennel();
    expect(home.card("12:00")).toMatchObject({
      away: { until: jan(16) },
      nextMeal: { date: SUNDAY },
    });
    const event = home.feed("18:00");
    expect(home.statuses(TUESDAY, "20:00")).toEqual({ Dinner: "fed" });
    expect(home.ask("19:00")).toMatchObject({ event });
  });
});

test("an archived pet keeps its earlier days, and misses nothing until it is brought back", () => {
  const home = createHousehold();
  home.editPet({ archivedAt: "2027-01-11T12:00:00.000Z" }, `${MONDAY} 12:00`);
  expect(home.card("12:00")).toMatchObject({ nextMeal: null, openMeal: null });
  home.editPet({ archivedAt: null }, `${jan(13)} 12:00`);
  expect(mealsOver(home, 11, 13, `${jan(13)} 12:00`)).toEqual([
    `${MONDAY} missed`,
    `${jan(13)} untracked`,
    `${jan(13)} due`,
  ]);
});
