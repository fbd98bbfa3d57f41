import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { SERVER_LIMITS } from "../../limits.js";
import { findPage } from "../../repositories/syncRepository.js";
import { formatCursor, START } from "./cursor.js";

const { entriesPerPage } = SERVER_LIMITS;
const LISTS = [...Object.keys(COLLECTIONS), "changeIds"];

/** The records are stored as JSON, so the answer is joined as text and nothing is parsed. */
function toJson({ head, lists, entryCount, lastEntrySeq, reset }, now) {
  const hasMore = entryCount === entriesPerPage && lastEntrySeq < head.seq;
  const entrySeq = hasMore ? lastEntrySeq : head.seq;
  const summary = JSON.stringify({
    cursor: formatCursor({ ...head, entrySeq }),
    hasMore,
    progress: entrySeq / head.seq,
    reset,
    serverTime: toIso(now),
  });
  const arrays = LISTS.map((name) => `"${name}":[${lists[name] ?? ""}]`);
  return `${summary.slice(0, -1)},${arrays.join(",")}}`;
}

const isNextFor = (cursor, { before, after }) =>
  before.mark === cursor.mark && before.seq === cursor.entrySeq && after.seq > before.seq;

/** What `findPage` would give to a phone that has everything before this commit. */
function pageOf({ draft, after }) {
  const items = { changeIds: [...draft.changeIds] };
  for (const { collection, record } of [...draft.documents.values(), ...draft.entries.values()]) {
    (items[collection] ??= []).push(record);
  }
  const lists = {};
  for (const [name, list] of Object.entries(items)) lists[name] = JSON.stringify(list).slice(1, -1);
  return { head: after, lists, reset: false };
}

export function createPullService({ database, store, waitingRoom, now }) {
  async function read(caller, cursor) {
    const page = await findPage(database.db, caller.householdId, cursor, entriesPerPage);
    await store.admitAt(caller, page.head);
    if (page.markAtSeq === cursor.mark) return { ...page, reset: false };
    return { ...(await read(caller, START)), reset: true };
  }

  /** Null, and not the page, so that a held request keeps nothing in memory. */
  async function readNews(caller, cursor) {
    const page = await read(caller, cursor);
    return page.reset || page.head.seq > cursor.entrySeq ? page : null;
  }

  return {
    /**
     * What changed after the cursor, as JSON text. With nothing to tell, it waits up to `wait`
     * seconds. `onHold` is given a function that cuts the wait short.
     */
    async pull(caller, { since = START, wait }, onHold) {
      // Entered before the first read, so that a commit between the two is not missed.
      const hold = waitingRoom.enter(caller, wait);
      if (hold) onHold(() => hold.end());
      try {
        while (hold && !hold.isOver) {
          const news = await readNews(caller, since);
          if (news) return toJson(news, now());
          const commit = await hold.next();
          if (commit && isNextFor(since, commit)) {
            await store.admitAt(caller, commit.after);
            return toJson(pageOf(commit), now());
          }
        }
        return toJson(await read(caller, since), now());
      } finally {
        hold?.end();
      }
    },
  };
}
