import { monthOf, reviseEntry, supersedes } from "../../src/records/entries.js";

const DELETED = "2027-03-01T08:00:00.000Z";
const inMonth = (month, rest) => ({ fedAt: `${month}-15T07:30:00.000Z`, ...rest });

test.each([
  ["anything replaces nothing", { revision: 0 }, undefined, true],
  ["a higher revision replaces", { revision: 2 }, { revision: 1 }, true],
  ["the same revision does not", { revision: 1 }, { revision: 1 }, false],
  ["a lower revision does not", { revision: 0 }, { revision: 1 }, false],
  ["a delete replaces any revision", { revision: 0, deletedAt: DELETED }, { revision: 5 }, true],
  ["nothing replaces a delete", { revision: 9 }, { revision: 1, deletedAt: DELETED }, false],
])("%s", (_name, incoming, held, expected) => {
  expect(supersedes(incoming, held)).toBe(expected);
});

test("an entry is filed under the UTC month of its own time", () => {
  expect(monthOf("events", { fedAt: "2027-01-31T23:59:59.999Z" })).toBe("2027-01");
  const dose = { scheduledAt: "2027-01-31T23:00:00.000Z", givenAt: "2027-02-01T00:10:00.000Z" };
  expect(monthOf("doses", dose)).toBe("2027-02");
});

test("an entry lists every other month that it has been in", () => {
  const moveTo = (held, month) => reviseEntry("events", held, inMonth(month));
  const first = moveTo(undefined, "2027-01");
  expect(moveTo(first, "2027-01")).toEqual(inMonth("2027-01"));
  const third = moveTo(moveTo(first, "2027-03"), "2027-02");
  expect(third.formerMonths).toEqual(["2027-01", "2027-03"]);
  expect(moveTo(third, "2027-01").formerMonths).toEqual(["2027-02", "2027-03"]);
});

test("a server that lost an entry keeps the months that the phone reports", () => {
  const reported = inMonth("2027-02", { formerMonths: ["2027-01"] });
  expect(reviseEntry("events", undefined, reported)).toEqual(reported);
});
