import { setImmediate as letOthersRun, setTimeout as sleep } from "node:timers/promises";
import { Refusal } from "../errors/refusal.js";
import { SERVER_LIMITS } from "../limits.js";

// All households share the server's one thread. These keep any one of them from holding it.

const SLICE_MS = 8;

/** Long enough for another request to get from its first byte to its answer. */
export const pause = () => sleep(2);

/**
 * Gives `inTurn(key, job, bytes?)`, which runs the jobs of one key one at a time, with pauses
 * between. `bytes` is the memory that a job holds while it waits, which is limited for each key.
 */
export function createTurns() {
  const queues = new Map();

  return async function inTurn(key, job, bytes = 0) {
    const queue = queues.get(key) ?? { last: null, bytes: 0 };
    if (queue.bytes + bytes > SERVER_LIMITS.bytesUnderWay) {
      const message = "Too much is being sent at once. Wait for the earlier answers.";
      throw new Refusal("rate_limited", { message, retryAfterSeconds: 1 });
    }
    const running = queue.last ? queue.last.then(letOthersRun, letOthersRun).then(job) : job();
    queues.set(key, Object.assign(queue, { last: running, bytes: queue.bytes + bytes }));
    try {
      return await running;
    } finally {
      queue.bytes -= bytes;
      if (queue.last === running) queues.delete(key);
    }
  };
}

/** Maps as many of the first items as fit in a few milliseconds, and at least one. */
export async function mapSlice(items, change) {
  const endsAt = performance.now() + SLICE_MS;
  const results = [];
  for (const item of items) {
    results.push(await change(item));
    if (performance.now() > endsAt) break;
  }
  return results;
}

/** Maps all the items, with a pause after each slice of time. */
export async function mapInSlices(items, change) {
  const results = [];
  while (results.length < items.length) {
    const startedAt = performance.now();
    results.push(...(await mapSlice(items.slice(results.length), change)));
    if (performance.now() - startedAt > SLICE_MS) await pause();
  }
  return results;
}
