import fc from "fast-check";

export const SEEDED = { seed: 20270106, numRuns: 150 };
export const MINUTE = 60_000;

/** A zone and a day on which its clocks change. */
export const CLOCK_CHANGES = [
  ["America/New_York", "2027-03-14"],
  ["Europe/Berlin", "2026-10-25"],
  // By half an hour.
  ["Australia/Lord_Howe", "2027-04-04"],
  ["Australia/Lord_Howe", "2027-10-03"],
  // At midnight.
  ["America/Santiago", "2027-04-04"],
  ["America/Santiago", "2027-09-05"],
  ["America/Havana", "2027-11-07"],
  // Zones at half and three quarters past the hour.
  ["America/St_Johns", "2027-03-14"],
  ["Pacific/Chatham", "2027-09-26"],
];

const pad = (number) => String(number).padStart(2, "0");
export const timeOfDay = fc
  .nat(95)
  .map((quarter) => `${pad(quarter >> 2)}:${pad((quarter % 4) * 15)}`);

export const holds = (...parts) => fc.assert(fc.property(...parts), SEEDED);
