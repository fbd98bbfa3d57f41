const DOUBLE_TAP_MS = 600;

/**
 * Returns `once(ids, work)`, which ignores a call while any of its ids is busy. When `work`
 * resolves to true, they stay busy a moment longer, so that a finger's double tap acts once.
 */
export function createTapLatch() {
  const busy = new Set();

  return async function once(ids, work) {
    if (ids.some((id) => busy.has(id))) return;
    ids.forEach((id) => busy.add(id));
    const release = () => ids.forEach((id) => busy.delete(id));
    let hasActed = false;
    try {
      hasActed = await work();
    } finally {
      if (hasActed) setTimeout(release, DOUBLE_TAP_MS);
      else release();
    }
  };
}
