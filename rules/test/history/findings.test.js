import { toCsv } from "../../src/csv.js";
import { listRows } from "../../src/history/rows.js";
import { hasNoteMatching } from "../../src/history/search.js";
import { summarize } from "../../src/history/summary.js";
import { applyChange } from "../../src/records/documents.js";
import { createCourse } from "../oneCourse.js";
import { createHousehold, MONDAY, TUESDAY } from "../oneHome.js";

const sceneOf = (home, { from = MONDAY, now = "12:00", medications = [], doses = [] } = {}) => ({
  pet: home.pet,
  pets: [home.pet],
  medications,
  log: { events: home.events, doses, withheldDoses: [], weights: [] },
  isWhole: true,
  range: { from },
  now: home.at(now),
  calendar: home.calendar,
});

function editPet(home, change, moment) {
  home.pet = applyChange("pets", home.pet, { id: home.pet.id, ...change }, home.at(moment));
}

const served = (food, amount, unit) => ({ served: [{ food, amount, unit }] });

test("amounts add up only within a food and a unit, and today stays out of an average", () => {
  const home = createHousehold();
  home.feed(`${MONDAY} 07:30`, { ...served("Kibble", 0.333, "cup"), appetite: "some" });
  home.feed(`${MONDAY} 18:00`, served("kibble", 0.667, "cup"));
  home.feed(`${MONDAY} 13:00`);
  home.feed(`${MONDAY} 15:00`, { kind: "treat", ...served("Kibble", 1, "cup") });
  home.feed("07:30", served("Kibble", 0.25, "cup"));
  home.feed("11:00", served("Kibble", 30, "g"));

  const { foods, unmeasured, treats } = summarize(sceneOf(home));
  expect(foods).toMatchObject([
    { unit: "cup", total: 1.25, dailyAverage: 1, days: [{ offered: 1, some: 0.333 }, {}] },
    { unit: "g", total: 30, dailyAverage: 30 },
  ]);
  expect({ unmeasured, treats }).toEqual({ unmeasured: 1, treats: [MONDAY] });
});

test("a feeder's meals and days away are counted apart, and neither is missed", () => {
  const home = createHousehold();
  home.editSlot("Dinner", { automatic: true }, "2027-01-01 00:00");
  editPet(home, { away: [{ from: "2027-01-08", until: "2027-01-10" }] }, "2027-01-01 00:00");
  const { totals } = summarize(sceneOf(home, { from: "2027-01-08" }));
  expect(totals).toMatchObject({
    scheduled: 2,
    daysAway: 3,
    outcomes: { missed: 2, automatic: 1 },
  });
});

test("an every-10-days meal that waited two days is one meal, fed late", () => {
  const home = createHousehold({ meals: { Mouse: "18:00" } });
  home.editSlot("Mouse", { everyDays: 10 }, "2026-01-01 00:00");
  ["2027-01-04 18:00", "2027-01-16 18:00"].forEach((moment) => home.feed(moment));
  const { totals } = summarize(sceneOf(home, { from: "2027-01-05", now: "2027-01-20 12:00" }));
  expect(totals).toMatchObject({ given: 1, scheduled: 1, outcomes: { late: 1 } });
});

test("filling in a food, or a slip put right the same day, is no change", () => {
  const home = createHousehold();
  const portion = (portionAmount) => ({ portionAmount, portionUnit: "g" });
  editPet(home, { foodName: "Kibble", ...portion(80) }, "2027-01-05 10:00");
  editPet(home, portion(800), "2027-01-07 10:00");
  editPet(home, portion(80), "2027-01-07 10:01");
  editPet(home, portion(70), `${MONDAY} 10:00`);
  const [from, to] = [80, 70].map((amount) => ({ amount, unit: "g" }));
  expect(summarize(sceneOf(home, { from: "2027-01-01" })).changes).toEqual([
    { date: MONDAY, kind: "portion", from, to },
  ]);
});

test("a giving from the first release is counted, and no amount is made up for it", () => {
  const course = createCourse({ dose: "2 units" });
  course.give("08:00", "08:02");
  course.give("20:00", "20:02", { dose: "3 units" });
  const doses = { medications: [course.medication], doses: course.givings };
  const { courses } = summarize(sceneOf(course.home, { ...doses, from: TUESDAY, now: "22:00" }));
  expect(courses).toMatchObject([
    { given: [TUESDAY, TUESDAY], missed: [], amounts: [{ dose: "3 units", count: 1 }] },
  ]);
});

test("rows flag two extras that the guard would have asked about, and no treat", () => {
  const home = createHousehold();
  ["09:05", "09:10"].forEach((moment) => home.feed(moment));
  home.feed("09:15", { kind: "treat" });
  expect(listRows(sceneOf(home)).map((row) => row.isDoubled)).toEqual([true, true, false]);
});

test.each([
  ["vomit", "Vomited twice", true],
  ["twice  VOMIT", "Vomited twice", true],
  ["pate", "Left the Pâté", true],
  ["didn't", "Didn’t finish", true],
  ["吐", "朝に吐いた", true],
  [".*", "Vomited twice", false],
  ["vomit blood", "Vomited twice", false],
])("a search for %j in %j gives %s", (search, note, isFound) => {
  expect(hasNoteMatching(search)({ note })).toBe(isFound);
});

test("the CSV keeps its six columns for treats, buttons and people without a phone", () => {
  const home = createHousehold();
  home.feed("07:30", { memberId: "sam", fedBy: "Grandma", appetite: "refused" });
  home.feed("15:00", { memberId: "sam", kind: "treat", note: "A chew" });
  home.feed("18:00", { memberId: "sam", fedBy: "=Button", buttonId: "button" });
  const csv = toCsv({ ...home, pets: [home.pet], names: new Map([["sam", "Sam"]]) });
  expect(csv.split("\r\n").slice(1, -1)).toEqual([
    "2027-01-12,07:30,Milo,Breakfast,Grandma (logged by Sam),Refused",
    "2027-01-12,15:00,Milo,,Sam,Treat: A chew",
    `2027-01-12,18:00,Milo,Dinner,"'=Button",`,
  ]);
});

test("the CSV names a renamed meal as it was named on the day", () => {
  const home = createHousehold();
  home.feed(`${MONDAY} 07:30`);
  home.editSlot("Breakfast", { label: "Morning" }, "00:05");
  home.feed("07:30");
  const csv = toCsv({ ...home, pets: [home.pet], names: new Map() });
  expect(csv.match(/(?<=Milo,)\w+/g)).toEqual(["Breakfast", "Morning"]);
});

test("a summary without its medications counts none of their notes", () => {
  const home = createHousehold();
  const scene = sceneOf(home);
  const at = new Date(home.at("08:00")).toISOString();
  const withheld = { id: "w", petId: home.pet.id, medicationId: "m", scheduledAt: at, note: "Ill" };
  scene.log.withheldDoses.push(withheld);
  expect(summarize(scene).notes).toEqual([]);
});
