const DOUBLE_TAP_MS = 600;

/**
 * Keeps ids busy while `work` runs and, if it resolves to true, for a moment longer, so that a
 * finger's double tap acts once.
 */
export function createTapLatch() {
  const latestTurns = new Map();

  /** For a choice that cannot be a stray tap: it waits for the work before it, and always runs. */
  async function inTurn(ids, work) {
    const turn = Promise.allSettled(ids.map((id) => latestTurns.get(id))).then(work);
    ids.forEach((id) => latestTurns.set(id, turn));
    const release = () =>
      ids.filter((id) => latestTurns.get(id) === turn).forEach((id) => latestTurns.delete(id));
    let hasActed = false;
    try {
      hasActed = await turn;
    } finally {
      if (hasActed) setTimeout(release, DOUBLE_TAP_MS);
      else release();
    }
  }

  async function unlessBusy(ids, work) {
    if (!ids.some((id) => latestTurns.has(id))) await inTurn(ids, work);
  }

  return { inTurn, unlessBusy };
}
