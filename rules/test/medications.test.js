import fc from "fast-check";
import { findLapse } from "../src/medications/lapse.js";
import { dosesShownAt, judgeDoses, pastDoses, pastDosesBegin } from "../src/medications/status.js";
import { mergeCopy } from "../src/records/documents.js";
import { toIso } from "../src/time/dates.js";
import { createCourse } from "./oneCourse.js";
import { MONDAY, TUESDAY } from "./oneHome.js";

describe("the schedule", () => {
  test("runs from the start date to the end date, both included", () => {
    const course = createCourse({ startDate: MONDAY, endDate: TUESDAY, times: ["20:00", "08:00"] });
    const timesOn = (date) => course.scheduledOn(date).map((dose) => dose.timeOfDay);
    expect(timesOn("2027-01-10")).toEqual([]);
    expect(timesOn(MONDAY)).toEqual(["08:00", "20:00"]);
    expect(timesOn(TUESDAY)).toEqual(["08:00", "20:00"]);
    expect(timesOn("2027-01-13")).toEqual([]);
  });

  test.each([
    ["skipped", ["02:30"], "2027-03-14", "2027-03-14T07:30:00.000Z"],
    ["pushed onto another", ["02:30", "03:30"], "2027-03-14", "2027-03-14T07:30:00.000Z"],
    ["repeated", ["01:30"], "2027-11-07", "2027-11-07T05:30:00.000Z"],
  ])("has one dose for a time that daylight saving has %s", (_what, times, date, instant) => {
    const course = createCourse({ zone: "America/New_York", times });
    const [dose, ...others] = course.scheduledOn(date);
    expect([toIso(dose.at), others]).toEqual([instant, []]);

    course.give(dose, dose.at);
    expect(course.statuses(`${date} 12:00`, date)).toEqual({ [dose.timeOfDay]: "given" });
    expect(course.ask(dose, dose.at + 3_600_000)).toMatchObject({ giving: course.givings[0] });
  });
});

describe("a dose's status", () => {
  test("is due until its window ends, and then missed", () => {
    const course = createCourse();
    expect(course.statuses("09:30")).toEqual({ "08:00": "due", "20:00": "due" });
    expect(course.statuses("09:31")).toEqual({ "08:00": "missed", "20:00": "due" });
  });

  test("follows its living givings, and no other medication's", () => {
    const course = createCourse();
    course.give("08:00", "08:01", { medicationId: "another" });
    course.give("08:00", "08:02", { deletedAt: "2027-01-12T08:03:00.000Z" });
    expect(course.statuses("08:30")["08:00"]).toBe("due");
    course.give("08:00", "08:05");
    expect(course.statuses("08:30")["08:00"]).toBe("given");
    course.give("08:00", "08:10");
    expect(course.statuses("08:30")["08:00"]).toBe("givenTwice");
  });

  test("is not missed for the morning of a medication added at noon", () => {
    const course = createCourse({ since: "12:00", startDate: TUESDAY });
    expect(course.statuses("22:00")).toEqual({ "08:00": "untracked", "20:00": "missed" });
    course.give("08:00", "08:00");
    expect(course.statuses("22:00")["08:00"]).toBe("given");
  });

  test("a 23:30 dose given after midnight is Monday's, and Tuesday's is still due", () => {
    const course = createCourse({ times: ["23:30"] });
    const shownAt = (moment) =>
      dosesShownAt({ ...course.at(moment), medications: [course.medication] });
    course.give(shownAt("01:15")[0], "01:15");

    expect(shownAt("01:16")).toMatchObject([
      { date: MONDAY, status: "given" },
      { date: TUESDAY, status: "due" },
    ]);
    expect(course.ask("23:30", "23:30")).toBeNull();
    course.give("23:30", "23:30");
    expect(shownAt("23:31")).toMatchObject([{ date: TUESDAY }]);
  });
});

describe("when the times are edited at noon, after the 08:00 dose was given", () => {
  test.each([
    [["08:00"], ["21:00"], { "21:00": "given" }],
    [["08:00", "20:00"], ["13:00", "20:00"], { "13:00": "given", "20:00": "due" }],
    [["08:00", "14:00"], ["13:00", "19:00"], { "13:00": "given", "19:00": "due" }],
    [["08:00", "20:00"], ["20:00"], { "08:00": "given", "20:00": "due" }],
    [["08:00", "20:00"], ["19:00"], { "08:00": "given", "19:00": "due" }],
    [["08:00"], ["08:00", "14:00"], { "08:00": "given", "14:00": "due" }],
    [["08:00"], ["09:00", "21:00"], { "08:00": "given", "09:00": "untracked", "21:00": "due" }],
  ])("%j to %j", (times, edited, statuses) => {
    const course = createCourse({ times });
    course.give("08:00", "08:05");
    course.edit({ times: edited }, "12:00");
    expect(course.statuses("12:01")).toEqual(statuses);
  });

  test("earlier days keep their times, and a restored server keeps that history", () => {
    const course = createCourse({ times: ["08:00"] });
    const backup = course.medication;
    course.edit({ times: ["09:00"] }, "12:00");
    course.medication = mergeCopy("medications", backup, course.medication);
    const timeOn = (date) => course.scheduledOn(date)[0].timeOfDay;
    expect([timeOn(MONDAY), timeOn(TUESDAY)]).toEqual(["08:00", "09:00"]);
  });

  test("a phone that has not heard of the edit still logs the same dose", () => {
    const course = createCourse({ times: ["08:00"] });
    const [stale] = course.scheduledOn(TUESDAY);
    course.edit({ times: ["13:00"] }, `${MONDAY} 12:00`);
    course.give("13:00", "13:00");
    expect(course.ask(stale, "19:00")).toMatchObject({ giving: course.givings[0] });
    course.give(stale, "08:00");
    expect(course.statuses("14:00")).toEqual({ "13:00": "givenTwice" });
  });
});

describe("when the times are edited again and again in one day", () => {
  test("a dose that moves onto a dropped time keeps its own giving, and takes no other", () => {
    const course = createCourse();
    course.give("08:00", "08:05");
    course.give("20:00", "20:05");
    course.edit({ times: ["08:00"] }, "21:00");
    course.edit({ times: ["20:00"] }, "21:01");
    const doses = judgeDoses({ ...course.at("21:02"), dates: [TUESDAY] });
    expect(doses.map((dose) => dose.givings)).toEqual(course.givings.map((giving) => [giving]));
  });

  test("a giving follows its dose, and not a later dose that takes over its time", () => {
    const course = createCourse();
    course.give("08:00", "08:05");
    course.edit({ times: ["09:00", "20:00"] }, "08:10");
    course.edit({ times: ["08:00", "09:00"] }, "08:11");
    expect(course.statuses("08:12")).toEqual({ "08:00": "due", "09:00": "given" });
    course.give("08:00", "08:15");
    expect(course.statuses("08:16")).toEqual({ "08:00": "given", "09:00": "given" });
  });

  test("a time dropped on an earlier day is free to move a given dose to", () => {
    const course = createCourse();
    course.edit({ times: ["08:00"] }, `${MONDAY} 12:00`);
    course.give("08:00", "08:05");
    course.edit({ times: ["20:00"] }, "12:00");
    expect(course.statuses("12:01")).toEqual({ "20:00": "given" });
  });

  test("giving whatever is not yet given loses no giving, and never reads as twice", () => {
    const times = fc.subarray(["06:00", "08:00", "09:00", "14:00", "20:00"], { minLength: 1 });
    const steps = fc.array(fc.oneof(times, fc.nat(4)), { maxLength: 14 });
    const property = fc.property(times, steps, (first, steps) => {
      const course = createCourse({ times: first });
      const judge = () => judgeDoses({ ...course.at("23:45"), dates: [TUESDAY] });
      steps.forEach((step, turn) => {
        const moment = `23:${10 + turn}`;
        if (Array.isArray(step)) course.edit({ times: step }, moment);
        else if (judge()[step]?.givings.length === 0) course.give(judge()[step], moment);
        expect(judge().flatMap((dose) => dose.givings)).toHaveLength(course.givings.length);
        expect(judge().map((dose) => dose.status)).not.toContain("givenTwice");
      });
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
  });
});

describe("when the household's zone changes", () => {
  test.each([
    ["America/New_York", "due"],
    ["Asia/Tokyo", "due"],
    ["Etc/GMT+12", "due"],
    ["Pacific/Auckland", "untracked"],
  ])("to %s, the morning dose stays given", (zone, evening) => {
    const course = createCourse();
    course.give("08:00", "08:05");
    course.home.changeZone(zone, "09:00");
    expect(course.statuses("09:01")).toEqual({ "08:00": "given", "20:00": evening });
    expect(course.ask("08:00", "13:00")).toMatchObject({ giving: course.givings[0] });
  });

  test("a phone that has not heard of it still logs the same dose", () => {
    const course = createCourse();
    const [stale] = course.scheduledOn(TUESDAY);
    course.home.changeZone("America/New_York", "06:00");
    course.give(stale, "08:00");
    expect(course.statuses("13:00")).toEqual({ "08:00": "given", "20:00": "due" });
  });
});

describe("the guard", () => {
  test.each([
    ["the same dose, hours later", ["08:00", "20:00"], "08:05", "08:00", "15:00", true],
    ["the next dose, on time", ["08:00", "20:00"], "08:05", "20:00", "20:00", false],
    ["the next dose, soon after a late one", ["08:00", "20:00"], "18:00", "20:00", "20:00", true],
    ["close doses, under 30 minutes apart", ["08:00", "09:00"], "08:25", "09:00", "08:50", true],
    ["close doses, each on time", ["08:00", "09:00"], "08:00", "09:00", "09:00", false],
  ])("on %s", (_what, times, givenAt, time, tap, asks) => {
    const course = createCourse({ times });
    const giving = course.give("08:00", givenAt);
    expect(course.ask(time, tap)?.giving).toBe(asks ? giving : undefined);
  });

  test("asks about a dose that is hours away, and not about one that is open or missed", () => {
    const course = createCourse();
    expect(course.ask("20:00", "18:29")).toMatchObject({ dueAt: course.home.at("20:00") });
    expect(course.ask("20:00", "18:30")).toBeNull();
    expect(course.ask("08:00", "12:00")).toBeNull();
  });
});

describe("past doses", () => {
  const list = (course, days) => {
    const asked = { ...course.at("12:00"), days };
    const since = pastDosesBegin(asked) ?? "";
    const givings = asked.givings.filter(({ scheduledAt }) => scheduledAt >= since);
    const { doses, hasEarlier } = pastDoses({ ...asked, givings });
    return [doses.map(({ date, status }) => `${date} ${status}`), hasEarlier];
  };

  test("go back a page at a time, as far as the day the medication was added", () => {
    const course = createCourse({ times: ["08:00"], since: "2027-01-10 07:00" });
    course.give("08:00", "08:05");
    expect(list(course, 2)).toEqual([[`${TUESDAY} given`, `${MONDAY} missed`], true]);
    expect(pastDosesBegin({ ...course.at("12:00"), days: 2 })).toBe(MONDAY);
    expect(list(course, 30)).toEqual([[...list(course, 2)[0], "2027-01-10 missed"], false]);
  });

  test("are none before the course starts, but keep what was given before a change of dates", () => {
    expect(list(createCourse({ startDate: "2027-02-01" }), 14)).toEqual([[], false]);
    const course = createCourse({ since: "07:00" });
    course.give("08:00", "08:05");
    course.edit({ startDate: "2027-02-01" }, "09:00");
    expect(list(course, 14)).toEqual([[`${TUESDAY} given`], false]);
  });
});

test.each([
  [null, null, null],
  ["2027-01-18", null, null],
  ["2027-01-16", null, "ending"],
  ["2027-01-16", "2027-01-15", null],
  ["2027-01-16", "2027-01-16", "ending"],
  ["2027-01-10", TUESDAY, "ended"],
  ["2027-01-10", MONDAY, null],
])("with Pro until %s and a course until %s, the lapse is %s", (proUntil, endDate, lapse) => {
  const { medication, home } = createCourse({ endDate });
  const state = { household: { proUntil }, serverNow: home.at("12:00"), calendar: home.calendar };
  expect(findLapse({ ...state, medications: [medication] })).toBe(lapse);
  expect(findLapse({ ...state, medications: [] })).toBeNull();
});
