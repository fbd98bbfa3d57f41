import { withDayHeaders } from "../../src/history/rows.js";
import { summarize } from "../../src/history/summary.js";
import { createCalendar } from "../../src/time/calendar.js";

// March 2027 in New York, where the clocks go forward on the 14th. Offsets are written out here, so
// that no expectation leans on the code under test.
const calendar = createCalendar({ zoneVersions: [{ timeZone: "America/New_York" }] });
const dateOf = (day) => `2027-03-${String(day).padStart(2, "0")}`;
const isoOf = (day, time) =>
  new Date(`${dateOf(day)}T${time}${day < 14 ? "-05:00" : "-04:00"}`).toISOString();

const createdAt = "2027-02-01T00:00:00.000Z";
const slot = (id, timeOfDay, ...edits) => ({
  id,
  active: true,
  versions: [
    { label: id, timeOfDay, windowMinutes: 90, active: true, effectiveFrom: createdAt },
    ...edits,
  ],
});
const pet = {
  id: "milo",
  createdAt,
  away: [],
  versions: [{ effectiveFrom: createdAt }],
  slots: [
    slot("Breakfast", "07:30", { timeOfDay: "10:00", effectiveFrom: isoOf(20, "05:00") }),
    slot("Supper", "23:30"),
  ],
};

const event = (slotId, day, fedAt, details) => {
  const mealDate = slotId && dateOf(day);
  return {
    id: slotId + fedAt,
    petId: "milo",
    kind: "fed",
    note: "",
    slotId,
    mealDate,
    fedAt,
    ...details,
  };
};

/** By day of the month. Every other meal was fed on the dot. */
const UNUSUAL = {
  Breakfast: {
    3: [],
    9: [event("Breakfast", 9, isoOf(9, "07:30"), { kind: "skipped", note: "Vet" })],
    // Late by the schedule of the time, though it would be on time by today's.
    16: [event("Breakfast", 16, isoOf(16, "10:00"), { appetite: "some" })],
    22: ["10:00", "10:20"].map((time) => event("Breakfast", 22, isoOf(22, time))),
  },
  Supper: {
    5: [event("Supper", 5, isoOf(6, "00:10"), { appetite: "refused", note: "Sleepy" })],
    27: [],
    31: [event("Supper", 31, "2027-04-01T04:20:00.000Z")],
  },
};

const events = Array.from({ length: 31 }, (_, index) => index + 1)
  .flatMap((day) =>
    Object.entries({ Breakfast: day < 20 ? "07:30" : "10:00", Supper: "23:30" }).flatMap(
      ([slotId, time]) => UNUSUAL[slotId][day] ?? [event(slotId, day, isoOf(day, time))],
    ),
  )
  .concat(event(null, 12, isoOf(12, "15:00")))
  .sort((a, b) => a.fedAt.localeCompare(b.fedAt));

const summaryOf = (from, to, now = "2027-04-10T12:00Z") => {
  const log = { events, doses: [], withheldDoses: [], weights: [] };
  const range = { from: dateOf(from), to: dateOf(to) };
  return summarize({
    pet,
    medications: [],
    log,
    isWhole: true,
    range,
    now: Date.parse(now),
    calendar,
  });
};

test("a month with a clock change, a schedule edit, a skip and a double adds up", () => {
  const { totals, appetites, notes } = summaryOf(1, 31);
  expect(totals).toEqual({
    scheduled: 62,
    given: 58,
    extras: 1,
    daysAway: 0,
    outcomes: {
      fed: 56,
      late: 1,
      early: 0,
      fedTwice: 1,
      refused: 1,
      skipped: 1,
      missed: 2,
      automatic: 0,
    },
  });
  expect(appetites).toEqual({ all: [], some: ["2027-03-16"], refused: ["2027-03-05"] });
  expect(notes.map((row) => row.entry.note)).toEqual(["Sleepy", "Vet"]);
});

test("two meals a day across the clock change read as three days of two", () => {
  const { days } = summaryOf(13, 15);
  expect(days.map((day) => day.meals.map((meal) => meal.outcome))).toEqual(
    Array(3).fill(["fed", "fed"]),
  );
});

test("a meal that is still due, and the days to come, are not counted", () => {
  const { days, totals } = summaryOf(27, 31, isoOf(27, "12:00"));
  expect(days).toHaveLength(1);
  expect(totals).toMatchObject({ given: 1, scheduled: 1 });
});

test("a date that comes round twice has two headers with different keys", () => {
  const rows = [13, 14, 13].map((day, key) => ({ key, date: dateOf(day) }));
  expect(new Set(withDayHeaders(rows).map((item) => item.key)).size).toBe(6);
});
