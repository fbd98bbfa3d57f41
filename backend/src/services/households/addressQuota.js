import { LRUCache } from "lru-cache";
import { Refusal } from "../../errors/refusal.js";

const REMEMBERED_ADDRESSES = 100_000;

/** Lets each address do something `limit` times in a period that starts with its first time. */
export function createAddressQuota({ limit, periodMs, message, now }) {
  const tallies = new LRUCache({ max: REMEMBERED_ADDRESSES });

  function tallyOf(address) {
    const held = tallies.get(address);
    return held?.endsAt > now() ? held : { used: 0, endsAt: now() + periodMs };
  }

  return {
    assertLeft(address) {
      const { used, endsAt } = tallyOf(address);
      if (used < limit) return;
      const retryAfterSeconds = Math.ceil((endsAt - now()) / 1000);
      throw new Refusal("rate_limited", { message, retryAfterSeconds });
    },

    use(address) {
      const tally = tallyOf(address);
      tallies.set(address, { ...tally, used: tally.used + 1 });
    },
  };
}
