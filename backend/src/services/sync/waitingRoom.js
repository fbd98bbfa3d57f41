import { Refusal } from "../../errors/refusal.js";
import { SERVER_LIMITS } from "../../limits.js";

/** One held sync. It costs a timer, and no database connection. */
class Hold {
  isOver = false;
  #hasNews = false;
  #resume;
  #timer;
  #onEnd;

  constructor({ tokenHash, seconds, onEnd }) {
    this.tokenHash = tokenHash;
    this.#onEnd = onEnd;
    this.#timer = setTimeout(() => this.end(), seconds * 1000);
  }

  /** Resolves on news or at the end. News that came since the last call counts. */
  async next() {
    if (!this.#hasNews) await new Promise((resolve) => (this.#resume = resolve));
    this.#hasNews = false;
  }

  wake() {
    this.#hasNews = true;
    this.#resume?.();
  }

  end() {
    if (this.isOver) return;
    this.isOver = true;
    clearTimeout(this.#timer);
    this.#onEnd();
    this.wake();
  }
}

/** The sync requests that this server is holding, by household. */
export function createWaitingRoom() {
  const holdsByHousehold = new Map();
  const everyHold = () => [...holdsByHousehold.values()].flatMap((holds) => [...holds]);
  let isClosed = false;

  return {
    /** Null when there is to be no waiting. Whoever gets a hold must end it. */
    enter({ householdId, tokenHash }, seconds) {
      if (seconds === 0 || isClosed) return null;
      const holds = holdsByHousehold.get(householdId) ?? new Set();
      const ownCount = [...holds].filter((hold) => hold.tokenHash === tokenHash).length;
      if (ownCount >= SERVER_LIMITS.heldSyncsPerPhone) {
        const message = `A phone can hold ${SERVER_LIMITS.heldSyncsPerPhone} syncs at a time`;
        throw new Refusal("rate_limited", { message, retryAfterSeconds: Math.ceil(seconds) });
      }

      const onEnd = () => {
        holds.delete(hold);
        if (holds.size === 0) holdsByHousehold.delete(householdId);
      };
      const hold = new Hold({ tokenHash, seconds, onEnd });
      holdsByHousehold.set(householdId, holds.add(hold));
      return hold;
    },

    /** The phone that made the commit hears last, since it has the least to learn. */
    wake(householdId, writer) {
      for (const hold of holdsByHousehold.get(householdId) ?? []) {
        if (hold.tokenHash === writer?.tokenHash) setImmediate(() => hold.wake());
        else hold.wake();
      }
    },

    wakeAll: () => everyHold().forEach((hold) => hold.wake()),

    close() {
      isClosed = true;
      everyHold().forEach((hold) => hold.end());
    },
  };
}
