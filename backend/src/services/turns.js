import { setImmediate as letOthersRun, setTimeout as sleep } from "node:timers/promises";

// All households share the server's one thread. These keep any one of them from holding it.

const SLICE_MS = 8;

/** Long enough for another request to get from its first byte to its answer. */
export const pause = () => sleep(2);

export const hasRunLong = (startedAt) => performance.now() - startedAt > SLICE_MS;

/** Gives `inTurn(key, job)`, which runs the jobs of one key one at a time, with others between. */
export function createTurns() {
  /** Key → a promise that resolves when the next job may start. */
  const lastTurns = new Map();

  return function inTurn(key, job) {
    let startedAt;
    function start() {
      startedAt = performance.now();
      return job();
    }
    // A long job is followed by a pause even if none waits, since the next may be about to arrive.
    async function end() {
      if (hasRunLong(startedAt)) await pause();
      else if (lastTurns.get(key) !== turn) await letOthersRun();
      if (lastTurns.get(key) === turn) lastTurns.delete(key);
    }

    const running = lastTurns.get(key)?.then(start) ?? start();
    const turn = running.then(end, end);
    lastTurns.set(key, turn);
    return running;
  };
}

/** Maps as many of the first items as fit in a few milliseconds, and at least one. */
export async function mapSlice(items, change) {
  const startedAt = performance.now();
  const results = [];
  for (const item of items) {
    results.push(await change(item));
    if (hasRunLong(startedAt)) break;
  }
  return results;
}

/** Maps all the items, with a pause after each slice of time. */
export async function mapInSlices(items, change) {
  let startedAt = performance.now();
  const results = [];
  for (const item of items) {
    results.push(await change(item));
    if (!hasRunLong(startedAt)) continue;
    await pause();
    startedAt = performance.now();
  }
  return results;
}
