import { LRUCache } from "lru-cache";
import { Refusal } from "../../errors/refusal.js";

const REMEMBERED_ADDRESSES = 100_000;

/**
 * Limits wrong invite codes and recovery keys by address. A guess is counted after its look-up and
 * before its answer, so that a burst cannot outrun the count and right codes never use it up.
 */
export function createGuessCounter({ rateLimits: { wrongCodes, wrongCodeMinutes }, now }) {
  const tallies = new LRUCache({ max: REMEMBERED_ADDRESSES });

  return {
    count(address, { isRight }) {
      const held = tallies.get(address);
      const tally =
        held?.endsAt > now() ? held : { wrong: 0, endsAt: now() + wrongCodeMinutes * 60_000 };
      if (tally.wrong >= wrongCodes) {
        throw new Refusal("rate_limited", {
          message: "Too many wrong codes. Try again in a few minutes.",
          retryAfterSeconds: Math.ceil((tally.endsAt - now()) / 1000),
        });
      }
      if (!isRight) tallies.set(address, { ...tally, wrong: tally.wrong + 1 });
    },
  };
}
