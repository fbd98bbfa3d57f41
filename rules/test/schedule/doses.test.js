import { findDoseDoubles } from "../../src/medications/guard.js";
import { judgeDoses, nextDoseOf } from "../../src/medications/status.js";
import { isDueNow } from "../../src/schedule/windows.js";
import { datesBetween, toIso } from "../../src/time/dates.js";
import { createCourse } from "../oneCourse.js";
import { MONDAY, TUESDAY } from "../oneHome.js";

const LAST_WEEK = datesBetween("2027-01-04", MONDAY);
const slotAt = (course, time) => course.medication.slots.find((slot) => slot.timeOfDay === time).id;

describe("edits", () => {
  test("08:00 is given, and the times become 12:00 and 00:00: 12:00 reads given", () => {
    const course = createCourse();
    const giving = course.give("08:00", "08:02");
    course.edit({ times: ["12:00", "00:00"] }, "09:00");
    expect(course.statuses("12:00")).toEqual({ "00:00": "untracked", "12:00": "given" });
    expect(course.ask("12:00", "12:00")).toMatchObject({ giving });
  });

  test.each([
    ["09:00", "08:45"],
    ["13:00", "13:00"],
  ])("after the 08:02 dose, %s is added and 08:00 removed: a tap at %s asks", (time, tap) => {
    const course = createCourse();
    const giving = course.give("08:00", "08:02");
    course.edit({ times: ["08:00", time, "20:00"] }, "08:10");
    course.edit({ times: [time, "20:00"] }, "08:11");
    expect(course.ask(time, tap)).toMatchObject({ giving });
    expect(course.ask("20:00", "20:00")).toBeNull();
  });

  test("moving last night's dose past midnight asks before the next one comes too soon", () => {
    const course = createCourse();
    const giving = course.give(course.scheduledOn(MONDAY)[1], `${MONDAY} 20:00`);
    course.edit({ times: ["12:00", "00:00"] }, `${MONDAY} 21:00`);
    expect(course.ask("00:00", "00:00")).toMatchObject({ giving });
  });

  test("one phone moves 20:00 to 21:00 while another adds 14:00, and both stay", () => {
    const course = createCourse();
    const evening = slotAt(course, "20:00");
    course.edit({ slots: [{ id: "afternoon", timeOfDay: "14:00" }] }, "06:00");
    course.edit({ slots: [{ id: evening, timeOfDay: "21:00" }] }, "06:01");
    expect(Object.keys(course.statuses("06:02"))).toEqual(["08:00", "14:00", "21:00"]);
  });

  test.each([
    ["extending a course that ended six days ago", { endDate: "2027-01-20" }],
    ["moving the start date earlier", { startDate: "2027-01-01" }],
    ["moving the start date later", { startDate: "2027-01-06" }],
    ["removing a time", { times: ["08:00"] }],
    ["changing the dose", { dose: "3 units" }],
  ])("%s leaves past days as they were", (_what, change) => {
    const course = createCourse({ startDate: "2027-01-05", endDate: "2027-01-06" });
    const past = () => judgeDoses({ ...course.at("12:00"), dates: LAST_WEEK });
    const before = past();
    course.edit(change, "06:00");
    expect(before.map((dose) => dose.status)).toEqual(Array(4).fill("missed"));
    expect(past()).toEqual(before);
  });
});

describe("a giving that names only its scheduled time", () => {
  const NO_SLOT = { slotId: undefined, doseDate: undefined };

  test("follows its dose through a move and a change of zone", () => {
    const course = createCourse();
    course.give("08:00", "08:05", NO_SLOT);
    course.edit({ times: ["13:00", "20:00"] }, "09:00");
    course.home.changeZone("America/New_York", "10:00");
    expect(course.statuses("10:00")).toEqual({ "13:00": "given", "20:00": "due" });
  });

  test("finds a dose that had moved the day before", () => {
    const course = createCourse();
    const [stale] = course.scheduledOn(TUESDAY);
    course.edit({ times: ["13:00", "20:00"] }, `${MONDAY} 06:00`);
    course.give(stale, "08:00", NO_SLOT);
    expect(course.statuses("10:00")).toEqual({ "13:00": "given", "20:00": "due" });
  });

  test("is the dose whose window holds it, or else a dose of its own that is guarded too", () => {
    const course = createCourse();
    const scriptAt = (time) =>
      course.give("08:00", time, { ...NO_SLOT, scheduledAt: toIso(course.home.at(time)) });
    scriptAt("08:07");
    const giving = scriptAt("17:30");
    expect(course.statuses("18:00")).toEqual({
      "08:00": "given",
      "17:30": "given",
      "20:00": "due",
    });
    expect(course.ask("20:00", "20:00")).toMatchObject({ giving });
  });
});

test("a withheld dose is not missed, and giving it asks", () => {
  const course = createCourse();
  const withheld = course.withhold("08:00", "Did not eat");
  expect(course.statuses("12:00")).toEqual({ "08:00": "withheld", "20:00": "due" });
  expect(course.ask("08:00", "08:10")).toMatchObject({ type: "withheld", withheld });
  course.give("08:00", "08:10");
  expect(judgeDoses({ ...course.at("12:00"), dates: [TUESDAY] })[0]).toMatchObject({
    status: "given",
    withheld,
  });
});

test("givings that the guard would have asked about are flagged", () => {
  const course = createCourse();
  const [earlier, later] = [course.give("08:00", "18:00"), course.give("20:00", "20:00")];
  course.give(course.scheduledOn(MONDAY)[1], `${MONDAY} 20:00`);
  expect(findDoseDoubles(course.at("20:00"))).toEqual([{ earlier, later }]);
});

describe("patterns", () => {
  const courseWith = (settings, fields) =>
    createCourse({
      times: undefined,
      slots: [{ id: "pill", timeOfDay: "08:00", ...settings }],
      ...fields,
    });

  test("a dose can be on chosen weekdays", () => {
    const course = courseWith({ days: [1, 4] });
    const dates = judgeDoses({ ...course.at("12:00"), dates: LAST_WEEK }).map(({ date }) => date);
    expect(dates).toEqual(["2027-01-04", "2027-01-07", MONDAY]);
    expect(nextDoseOf(course.at("12:00")).date).toBe("2027-01-14");
  });

  test("one every 30 days is counted from its last giving, and asks until then", () => {
    const course = courseWith({ everyDays: 30 }, { startDate: "2027-03-01" });
    const first = nextDoseOf(course.at("12:00"));
    expect(first.date).toBe("2027-03-01");
    const giving = course.give(first, "2027-03-01 21:00");
    const laterDosesAt = (moment) =>
      course.home.card(moment, { medications: [course.medication], doses: course.givings })
        .laterDoses;
    expect(laterDosesAt("2027-03-01 21:00")).toMatchObject([{ dose: { date: "2027-03-31" } }]);
    expect(laterDosesAt("2027-03-31 06:00")).toEqual([]);
    const tooSoon = { ...first, date: "2027-03-10" };
    expect(course.ask(tooSoon, "2027-03-10 08:00")).toMatchObject({
      giving,
      nextDueDate: "2027-03-31",
    });
  });

  test("one every few days waits for its hour on its due date, and not once it is overdue", () => {
    const course = courseWith({ timeOfDay: "20:00", everyDays: 3 });
    course.give(course.scheduledOn("2027-01-09")[0], "2027-01-09 20:00");
    const doseAt = (moment) => nextDoseOf(course.at(moment));
    const dueNow = ["07:40", "18:30", "23:00", "2027-01-13 07:40"].map((moment) =>
      isDueNow(doseAt(moment), course.home.at(moment)),
    );
    expect(dueNow).toEqual([false, true, true, true]);
    expect(course.ask("20:00", "07:40")).toMatchObject({ type: "early" });
    expect(course.ask("20:00", "18:30")).toBeNull();
  });

  test("a time that replaces another is counted from that one's last giving", () => {
    const course = courseWith({ everyDays: 7 });
    course.give(course.scheduledOn("2027-01-09")[0], "2027-01-09 08:00");
    const evening = { id: "evening", timeOfDay: "20:00", everyDays: 7 };
    course.edit({ slots: [{ id: "pill", active: false }, evening] }, "09:00");
    expect(nextDoseOf(course.at("12:00")).date).toBe("2027-01-16");
  });

  test("a weekly dose that is moved to the next day asks, and a week later does not", () => {
    const course = courseWith({ days: [1] });
    const giving = course.give(course.scheduledOn(MONDAY)[0], `${MONDAY} 08:00`);
    course.edit({ slots: [{ id: "pill", days: [2] }] }, `${MONDAY} 12:00`);
    expect(course.ask("08:00", "08:00")).toMatchObject({ giving });
    expect(course.ask(course.scheduledOn("2027-01-19")[0], "2027-01-19 08:00")).toBeNull();
  });

  test("no dose is due or missed while the pet is away or archived", () => {
    const course = createCourse();
    course.home.editPet({ away: [{ from: MONDAY, until: MONDAY }] }, "05:00");
    course.home.editPet({ archivedAt: "2027-01-12T05:00:00.000Z" }, "05:00");
    expect(course.statuses("12:00", MONDAY)).toEqual({ "08:00": "away", "20:00": "away" });
    expect([course.statuses("12:00"), nextDoseOf(course.at("12:00"))]).toEqual([{}, null]);
  });
});
