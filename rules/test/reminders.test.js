import fc from "fast-check";
import { callsStillCurrent, nextCheckAt, planReminders } from "../src/reminders/plan.js";
import { BASIC_RULE } from "../src/reminders/rule.js";
import { toIso } from "../src/time/dates.js";
import { createCourse } from "./oneCourse.js";
import { createHousehold, MONDAY, TUESDAY } from "./oneHome.js";

const [SAM, ALEX] = [{ id: "sam" }, { id: "alex" }];

const PRO = { id: "home", proUntil: "2099-01-01T00:00:00.000Z" };
const FREE = { id: "home", proUntil: null };

/** What Sam's phone holds. A `rule` is Breakfast's. */
const logOf = (home, moment, { rule, ...changes } = {}) => ({
  household: PRO,
  pets: [home.pet],
  events: home.events,
  calendar: home.calendar,
  now: home.at(moment),
  serverNow: home.at(moment),
  medications: [],
  doses: [],
  withheldDoses: [],
  reminderRules: rule ? [{ ...BASIC_RULE, slotId: "Breakfast", ...rule }] : [],
  me: SAM,
  members: [SAM, ALEX],
  ...changes,
});

const plan = (home, moment, { remindsOfMeals = true, limit, leadKeys, ...changes } = {}) =>
  planReminders([logOf(home, moment, changes)], { remindsOfMeals, limit, leadKeys });

/** The clock times of what is still to come on a date. */
const timesOn = (date, home, ...rest) =>
  plan(home, ...rest)
    .upcoming.filter(({ at }) => home.calendar.dateOf(at) === date)
    .map(({ at }) => home.calendar.timeOf(at));

const tuesday = (...details) => timesOn(TUESDAY, ...details);

describe("the basic reminder", () => {
  test("comes at each meal's time, unless the meal is fed or skipped", () => {
    const home = createHousehold();
    expect(tuesday(home, "07:00")).toEqual(["07:30", "18:00"]);
    const feeding = home.feed("07:20");
    home.feed("18:00", { kind: "skipped" });
    expect(tuesday(home, "07:21")).toEqual([]);
    feeding.deletedAt = feeding.fedAt;
    expect(tuesday(home, "07:22")).toEqual(["07:30"]);
  });

  test("a 02:30 slot in New York has one reminder on 14 March 2027, at 03:30", () => {
    const home = createHousehold({ zone: "America/New_York", meals: { Night: "02:30" } });
    expect(timesOn("2027-03-14", home, "2027-03-13 12:00")).toEqual(["03:30"]);
    expect(toIso(plan(home, "2027-03-13 12:00").upcoming[0].at)).toBe("2027-03-14T07:30:00.000Z");
  });

  test("a repeated 01:30 reminds once, at its first turn", () => {
    const home = createHousehold({ zone: "America/New_York", meals: { Night: "01:30" } });
    const [first, second] = plan(home, "2027-11-06 12:00").upcoming.map(({ at }) => toIso(at));
    expect([first, second]).toEqual(["2027-11-07T05:30:00.000Z", "2027-11-08T06:30:00.000Z"]);
  });

  test("a 23:30 slot fed on Tuesday at 00:10 still reminds on Tuesday", () => {
    const home = createHousehold({ meals: { Supper: "23:30" } });
    expect(plan(home, "00:09").due.map(({ at }) => at)).toEqual([home.at(`${MONDAY} 23:30`)]);
    home.feed("00:10");
    expect(plan(home, "00:11").due).toEqual([]);
    expect(tuesday(home, "00:11")).toEqual(["23:30"]);
  });

  test("follows a slot that is moved or removed", () => {
    const home = createHousehold();
    home.editSlot("Breakfast", { timeOfDay: "10:00" }, "06:00");
    home.editSlot("Dinner", { active: false }, "06:00");
    expect(tuesday(home, "06:01")).toEqual(["10:00"]);
  });

  test("is shared by meals at one minute, and names only the pets still open", () => {
    const home = createHousehold();
    const pets = [home.pet, { ...home.pet, id: "luna", name: "Luna" }];
    home.feed("07:20");
    const names = plan(home, "07:21", { pets }).upcoming.map(({ calls }) =>
      calls.map(({ pet }) => pet.name),
    );
    expect(names.slice(0, 2)).toEqual([["Luna"], ["Milo", "Luna"]]);
  });
});

describe("a schedule beyond every day", () => {
  const SATURDAY = "2027-01-16";
  const edited = (slotId, settings) => {
    const home = createHousehold();
    home.editSlot(slotId, settings, "2027-01-01 00:00");
    return home;
  };
  const firstReminders = (home, moment, changes) =>
    plan(home, moment, changes)
      .upcoming.slice(0, 2)
      .map(({ at }) => toIso(at).slice(0, 16));

  test("reminds at a weekday's own time, and not on a weekday that is left out", () => {
    expect(timesOn(SATURDAY, edited("Breakfast", { dayTimes: { 6: "09:30" } }), "05:00")).toEqual([
      "09:30",
      "18:00",
    ]);
    expect(timesOn(SATURDAY, edited("Breakfast", { days: [1, 2, 3, 4, 5] }), "05:00")).toEqual([
      "18:00",
    ]);
  });

  test("never reminds of the feeder's meal", () => {
    const rule = { leadMinutes: 15, followUpMinutes: 30 };
    expect(tuesday(edited("Breakfast", { automatic: true }), "05:00", { rule })).toEqual(["18:00"]);
  });

  test.each([
    [10, ["2027-01-14T18:00", "2027-01-15T18:00"]],
    [365, ["2028-01-04T18:00", "2028-01-05T18:00"]],
  ])("every %i days, fed on 4 January, reminds daily from its day on", (everyDays, times) => {
    const home = createHousehold({ meals: { Mouse: "18:00" } });
    home.editSlot("Mouse", { everyDays }, "2027-01-01 00:00");
    home.feed("2027-01-04 18:00");
    expect(firstReminders(home, "05:00")).toEqual(times);
  });

  test("is silent, doses too, while the pet is away or archived", () => {
    const { home, medication } = createCourse({ petId: "pets" });
    const withPet = (fields) => ({ pets: [{ ...home.pet, ...fields }], medications: [medication] });
    const away = withPet({ away: [{ from: "2027-01-10", until: SATURDAY }] });
    expect(firstReminders(home, "05:00", away)).toEqual(["2027-01-17T07:30", "2027-01-17T08:00"]);
    expect(firstReminders(home, "05:00", withPet({ archivedAt: toIso(home.at("04:00")) }))).toEqual(
      [],
    );
  });

  test.each([
    ["Australia/Sydney", "14:00", "2027-01-12T20:30"],
    ["America/Los_Angeles", "2027-01-13 01:00", "2027-01-13T02:00"],
  ])("after a move to %s at %s, the next one is at its clock time there", (zone, moment, next) => {
    const home = createHousehold();
    home.changeZone(zone, moment);
    expect(firstReminders(home, moment)[0]).toBe(next);
  });
});

describe("a Pro rule", () => {
  const NUDGING = { leadMinutes: 15, followUpMinutes: 120 };

  test.each([
    [NUDGING, ["07:15", "09:30"]],
    [{ ...NUDGING, quietStart: "22:00", quietEnd: "07:16" }, ["09:30"]],
    [{ ...NUDGING, quietStart: "22:00", quietEnd: "07:15" }, ["07:15", "09:30"]],
    [{ ...NUDGING, quietStart: "09:30", quietEnd: "19:00" }, ["07:15"]],
    [{ recipientIds: [ALEX.id] }, []],
    [{ recipientIds: [ALEX.id, SAM.id] }, ["07:30"]],
    [{ recipientIds: ["someone who left"] }, ["07:30"]],
  ])("%j reminds Sam of Breakfast at %j, and leaves Dinner alone", (rule, times) => {
    expect(tuesday(createHousehold(), "05:00", { rule })).toEqual([...times, "18:00"]);
  });

  test("does not apply without Pro", () => {
    const settings = { rule: { ...NUDGING, recipientIds: [ALEX.id] }, household: FREE };
    expect(tuesday(createHousehold(), "05:00", settings)).toEqual(["07:30", "18:00"]);
  });

  test.each(["07:40", "09:10"])("drops its follow-up after a feeding at %s", (moment) => {
    const home = createHousehold();
    expect(tuesday(home, "09:15", { rule: NUDGING })).toEqual(["09:30", "18:00"]);
    home.feed(moment);
    expect(tuesday(home, "09:15", { rule: NUDGING })).toEqual(["18:00"]);
  });

  test("gives way to the basic reminder from the moment that Pro ends", () => {
    const home = createHousehold();
    const household = { ...PRO, proUntil: toIso(home.at("12:00")) };
    const settings = { rule: { ...NUDGING, recipientIds: [SAM.id] }, household };
    expect(tuesday(home, "05:00", settings)).toEqual(["07:15", "09:30", "18:00"]);
    expect(timesOn("2027-01-13", home, "05:00", settings)).toEqual(["07:30", "18:00"]);
  });

  test("names an extra feeding at the meal's reminder, and then has no follow-up", () => {
    const home = createHousehold();
    const extra = home.feed("05:30");
    expect(tuesday(home, "05:31", { rule: NUDGING })).toEqual(["07:15", "18:00"]);
    expect(plan(home, "05:31", { rule: NUDGING }).upcoming[0].calls[0].extra).toBe(extra);
  });

  test("moves a lead time that passed unscheduled to the meal's time", () => {
    const home = createHousehold();
    const [short, long] = [10, 30].map((leadMinutes) => ({ leadMinutes }));
    const { leadKeys } = plan(home, "06:00", { rule: short });
    expect(tuesday(home, "07:15", { rule: long, leadKeys })).toEqual(["07:30", "18:00"]);
    expect(tuesday(home, "07:25", { rule: short, leadKeys })).toEqual(["18:00"]);
    const quiet = { ...long, quietStart: "07:20", quietEnd: "08:00" };
    expect(tuesday(home, "07:15", { rule: quiet, leadKeys })).toEqual(["18:00"]);
  });

  test("reaches across midnight both ways", () => {
    const early = createHousehold({ meals: { Breakfast: "00:30" } });
    expect(tuesday(early, "12:00", { rule: { leadMinutes: 60 } })).toEqual(["23:30"]);
    const late = createHousehold({ meals: { Breakfast: "23:30" } });
    expect(tuesday(late, "00:10", { rule: { followUpMinutes: 240 } })).toEqual(["03:30", "23:30"]);
  });
});

describe("medication", () => {
  function onCourse(fields) {
    const course = createCourse({ petId: "pets", ...fields });
    return { course, settings: { medications: [course.medication], doses: course.givings } };
  }

  test("reminds until it is given, through quiet hours and with meal reminders off", () => {
    const { course, settings } = onCourse();
    const rule = { quietStart: "00:00", quietEnd: "23:59", recipientIds: [ALEX.id] };
    const muted = { ...settings, rule, remindsOfMeals: false };
    expect(tuesday(course.home, "07:00", muted)).toEqual(["08:00", "20:00"]);
    course.give("08:00", "07:50");
    expect(tuesday(course.home, "07:51", muted)).toEqual(["20:00"]);
    expect(tuesday(course.home, "07:51", { ...muted, household: FREE })).toEqual([]);
  });

  test("does not remind of a withheld dose", () => {
    const { course, settings } = onCourse();
    const scheduledAt = toIso(course.home.at("08:00"));
    const withheldDoses = [{ id: "withheld", medicationId: course.medication.id, scheduledAt }];
    expect(
      tuesday(course.home, "07:00", { ...settings, withheldDoses, remindsOfMeals: false }),
    ).toEqual(["20:00"]);
  });

  test("wins a tie for the last place", () => {
    const { course, settings } = onCourse({ times: ["18:00"] });
    const { upcoming } = plan(course.home, "07:00", { ...settings, limit: 2 });
    expect(upcoming.map(({ kind, isLast }) => [kind, isLast])).toEqual([
      ["meal", false],
      ["dose", true],
    ]);
  });

  test("that ends does not ask to open the app", () => {
    const { course, settings } = onCourse({ endDate: TUESDAY });
    const { upcoming } = plan(course.home, "07:00", { ...settings, remindsOfMeals: false });
    expect(upcoming.map(({ isLast }) => isLast)).toEqual([false, false]);
  });
});

test("whatever the rule, the plan is the soonest sixty, and the last of them says so", () => {
  const hour = fc.integer({ min: 0, max: 23 }).map((at) => `${String(at).padStart(2, "0")}:00`);
  const rules = fc.record({
    leadMinutes: fc.integer({ min: 0, max: 120 }),
    followUpMinutes: fc.option(fc.integer({ min: 15, max: 240 })),
  });
  const schedules = fc.uniqueArray(hour, { minLength: 1, maxLength: 3 });

  const property = fc.property(schedules, rules, hour, (times, rule, moment) => {
    const meals = Object.fromEntries(times.map((time, at) => [at || "Breakfast", time]));
    const home = createHousehold({ meals });
    const idsOf = ({ upcoming }) => upcoming.map(({ id }) => id);
    const planned = plan(home, moment, { rule });
    expect(idsOf(planned)).toEqual(idsOf(plan(home, moment, { rule, limit: 999 })).slice(0, 60));
    expect(planned.upcoming.findIndex(({ isLast }) => isLast)).toBe(59);
  });
  fc.assert(property, { seed: 10, numRuns: 40 });
});

test("a busy household leaves a quiet one its next three of the sixty", () => {
  const busy = createHousehold({ meals: { A: "06:00", B: "10:00", C: "14:00", D: "18:00" } });
  const quiet = createHousehold({ meals: { Mouse: "18:00" } });
  quiet.editSlot("Mouse", { everyDays: 40 }, "2027-01-01 00:00");
  quiet.feed("2027-01-04 18:00");
  const logs = [logOf(busy, "05:00"), logOf(quiet, "05:00", { household: { id: "quiet" } })];
  const { upcoming } = planReminders(logs, { remindsOfMeals: true });

  const marksOf = (id) => upcoming.filter((one) => one.householdId === id).map((one) => one.isLast);
  expect(marksOf("quiet")).toEqual([false, false, true]);
  expect(marksOf("home")).toEqual([...Array(56).fill(false), true]);
});

test.each([
  [1, "07:00", "07:29"],
  [1, "07:29", "07:39"],
  [9, "07:00", "07:21"],
  [9, "07:21", "17:51"],
  [9, "07:30", "17:51"],
])("with a lead of %i minutes, the check after %s is at %s", (minutes, moment, next) => {
  const home = createHousehold({ meals: { First: "07:30", Second: "07:40", Dinner: "18:00" } });
  expect(nextCheckAt(plan(home, moment), home.at(moment), minutes * 60_000)).toBe(home.at(next));
});

test("an open app points a meal out from its reminder until its window ends", () => {
  const home = createHousehold();
  const currentAt = (moment, rule) =>
    callsStillCurrent(plan(home, moment, { rule, limit: 0 }).due, home.at(moment)).map(
      ({ occasion }) => occasion,
    );
  expect(["07:29", "07:30", "09:00", "09:01"].map((moment) => currentAt(moment))).toEqual([
    [],
    ["mealtime"],
    ["mealtime"],
    [],
  ]);
  expect(currentAt("08:00", { followUpMinutes: 30 })).toEqual(["followUp"]);
  expect(currentAt("11:45", { followUpMinutes: 240 })).toEqual(["followUp"]);
});
