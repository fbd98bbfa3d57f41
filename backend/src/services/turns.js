import { setImmediate as letOthersRun } from "node:timers/promises";

// All households share the server's one thread. These keep any one of them from holding it.

const SLICE_MS = 8;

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

/** Hands `takeSlice` the items that are left, until it has given a result for each of them. */
export async function inSlices(items, takeSlice) {
  const results = await takeSlice(items);
  while (results.length < items.length) {
    await letOthersRun();
    results.push(...(await takeSlice(items.slice(results.length))));
  }
  return results;
}
