import { isStillMember } from "./exchange.js";
import { FROM_THE_NEWEST } from "./store/layout.js";
import { settle } from "./store/outbox.js";

// Fetches the entries that the cursor has passed and the phone lacks, newest first: the older
// months after a first sync, and all of them after an upgrade or when a stored month is damaged.
// `position.older` says how far it has come, and is null once the history is whole.

/** Resolves to false if the phone must pull before it can go on. */
async function fetchPage(link) {
  const { api, signal, store } = link;
  const { older } = store.getState().position;
  const isFirstPage = older === FROM_THE_NEWEST;
  const page = await (isFirstPage
    ? api.pull({ recent: true, signal })
    : api.pullOlder(older, signal));

  const saved = await store.update(async ({ position, outbox, archive }) => {
    if (!isStillMember(link) || position.older !== older || position.mustCompare) return null;
    // The phone holds nothing newer than its cursor, or it could not tell that a restore lost it.
    if (isFirstPage && page.cursor !== position.cursor) return null;
    const shards = await archive.stage(page);
    return { ...settle(outbox, page), shards, position: { ...position, older: page.older } };
  });
  return Boolean(saved);
}

/** Takes the same `link` as a pull, and resolves to whether nothing is left to fetch. */
export async function backfill(link) {
  while (isStillMember(link) && link.store.getState().position.older) {
    if (!(await fetchPage(link))) return false;
  }
  return true;
}
