import { Refusal } from "../errors/refusal.js";
import { SERVER_LIMITS } from "../limits.js";

/**
 * Gives `reserve(res, bytes)`, which counts a body or an answer against its household's share of
 * memory until the answer has been sent, and throws if the share is used up. A request has one
 * reservation, which a later call replaces. A short one is not counted, so a feeding gets through.
 */
export function createReservations() {
  const bytesByHousehold = new Map();

  function setShare({ locals }, bytes) {
    const { householdId } = locals.caller;
    const others = (bytesByHousehold.get(householdId) ?? 0) - (locals.reservedBytes ?? 0);
    if (others + bytes > SERVER_LIMITS.bytesUnderWay && others > 0) {
      const message = "Too much is under way at once. Wait for the earlier answers.";
      throw new Refusal("rate_limited", { message, retryAfterSeconds: 1 });
    }
    locals.reservedBytes = bytes;
    if (others + bytes > 0) bytesByHousehold.set(householdId, others + bytes);
    else bytesByHousehold.delete(householdId);
  }

  return function reserve(res, bytes) {
    const isFirst = res.locals.reservedBytes === undefined;
    if (res.closed || (isFirst && bytes <= SERVER_LIMITS.shortBodyBytes)) return;
    setShare(res, bytes);
    if (isFirst) res.once("close", () => setShare(res, 0));
  };
}
