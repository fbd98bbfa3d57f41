const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 30_000;
/** A `Retry-After` may come from anything on the way, so it cannot silence a phone for long. */
const LONGEST_ASKED_WAIT_MS = 5 * 60_000;

/** How long to wait after `error`, which followed `failures` others in a row. */
export function backOff(failures, error) {
  const ceiling = Math.min(SLOWEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
  const asked = Math.min(error.retryAfterMs ?? 0, LONGEST_ASKED_WAIT_MS);
  // The jitter keeps every phone from coming back at once after an outage.
  return Math.max(ceiling * (0.5 + Math.random() / 2), asked);
}
