import { jest } from "@jest/globals";
import { addDays, datesBetween } from "../src/time/dates.js";
import { isKnownZone, toWallClock, ZoneError } from "../src/time/zones.js";

const NOON = Date.parse("2027-01-12T12:00Z");

afterEach(() => jest.restoreAllMocks());

test.each([
  ["Asia/Kathmandu", "2027-01-12", "17:45"],
  ["Pacific/Auckland", "2027-01-13", "01:00"],
  ["Pacific/Pago_Pago", "2027-01-12", "01:00"],
  ["Europe/London", "2027-01-12", "12:00"],
])("noon UTC in %s is %s %s", (zone, date, time) => {
  expect(toWallClock(NOON, zone)).toEqual({ date, time });
});

test("an unknown zone throws and is never read as UTC", () => {
  expect(isKnownZone("Mars/Olympus_Mons")).toBe(false);
  expect(() => toWallClock(NOON, "Mars/Olympus_Mons")).toThrow(ZoneError);
});

test.each([
  ["drops a part", "Asia/Dubai", (parts) => parts.filter(({ type }) => type !== "minute")],
  ["ignores the 24-hour option", "Asia/Baku", (parts) => [...parts, { type: "dayPeriod" }]],
  [
    "counts years in another era",
    "Asia/Bangkok",
    (parts) => parts.map((part) => (part.type === "year" ? { ...part, value: "2570" } : part)),
  ],
])("an engine that %s throws instead of giving a wrong time", (_fault, zone, garble) => {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts").mockImplementation(function (instant) {
    return garble(formatToParts.call(this, instant));
  });
  expect(() => toWallClock(NOON, zone)).toThrow(ZoneError);
});

test("Intl is asked only for numeric parts, which Hermes has", () => {
  const { DateTimeFormat } = Intl;
  const spy = jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation((...args) => new DateTimeFormat(...args));
  toWallClock(NOON, "Africa/Nairobi");
  const [[, { timeZone, hour12, ...parts }]] = spy.mock.calls;
  expect(new Set(Object.values(parts))).toEqual(new Set(["numeric"]));
});

test("dates step over month ends and leap days", () => {
  expect(addDays("2027-01-01", -1)).toBe("2026-12-31");
  expect(datesBetween("2028-02-28", "2028-03-01")).toEqual([
    "2028-02-28",
    "2028-02-29",
    "2028-03-01",
  ]);
});
