import { CLOCK_TOLERANCE_MS, isClockWrong } from "@pet-feeding-log/rules/schedule/clock";

// What a phone knows of the server's clock. It is kept in the store's `position`: `heardAt`, by the
// phone's clock, and `clockOffset`, which added to that gives the server's time.

/**
 * `{ heardAt, clockOffset }` from one answer. If the server's time lies between asking and hearing,
 * the clocks agree and the answer was merely slow, as when a laptop slept before reading it.
 */
export function compareClocks({ askedAt, answeredAt, serverTime }) {
  const serverAt = Date.parse(serverTime);
  const heardAt = serverAt >= askedAt && serverAt <= answeredAt ? serverAt : answeredAt;
  return { heardAt, clockOffset: serverAt - heardAt };
}

/** The server's time as well as the phone can tell. It is never before the phone last heard. */
export function serverTimeAt({ heardAt, clockOffset }, phoneTime) {
  if (heardAt === null) return phoneTime;
  // A clock that has been set back since then is no longer off by the same amount.
  const wasSetBack = phoneTime < heardAt - CLOCK_TOLERANCE_MS;
  return Math.max(wasSetBack ? phoneTime : phoneTime + clockOffset, heardAt + clockOffset);
}

/** How far the server's clock is ahead of a wrong one. Null for a clock that is right. */
export function wrongClockOffset(position, phoneTime) {
  const offset = Math.round(serverTimeAt(position, phoneTime) - phoneTime);
  return isClockWrong(offset) ? offset : null;
}
