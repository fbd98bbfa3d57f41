import { setImmediate as letOthersRun, setTimeout as sleep } from "node:timers/promises";

// All households share the server's one thread. These keep any one of them from holding it.

const SLICE_MS = 8;

/** Long enough for another request to get from its first byte to its answer. */
export const pause = () => sleep(2);

/** Gives `inTurn(key, job)`, which runs the jobs of one key one at a time, with pauses between. */
export function createTurns() {
  const lastJobs = new Map();

  return async function inTurn(key, job) {
    const earlier = lastJobs.get(key);
    const running = earlier ? earlier.then(letOthersRun, letOthersRun).then(job) : job();
    lastJobs.set(key, running);
    try {
      return await running;
    } finally {
      if (lastJobs.get(key) === running) lastJobs.delete(key);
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
