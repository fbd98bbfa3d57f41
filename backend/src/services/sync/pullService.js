import {
  API_VERSION,
  COLLECTIONS,
  ENTRY_COLLECTIONS,
} from "@pet-feeding-log/rules/records/collections";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { Refusal } from "../../errors/refusal.js";
import { SERVER_LIMITS } from "../../limits.js";
import { findPageBefore } from "../../repositories/entryRepository.js";
import { findPage } from "../../repositories/recordRepository.js";
import { refusalForCursor } from "../households/admission.js";
import { createTurns } from "../turns.js";
import { formatCursor, formatOlder, START } from "./cursor.js";
import { readRecent } from "./recentEntries.js";

const EVERY_LIST = [...Object.keys(COLLECTIONS), "changeIds"];

/** The records are stored as JSON, so an answer is joined as text and nothing is parsed. */
function toJson(fields, names, lists, now) {
  const summary = JSON.stringify({ apiVersion: API_VERSION, serverTime: toIso(now), ...fields });
  const arrays = names.map((name) => `"${name}":[${lists[name] ?? ""}]`);
  return `${summary.slice(0, -1)},${arrays.join(",")}}`;
}

function positionOf({ head, cutAtSeq, reset }) {
  const entrySeq = cutAtSeq ?? head.seq;
  const cursor = formatCursor({ ...head, entrySeq });
  return { cursor, hasMore: cutAtSeq !== null, progress: entrySeq / head.seq, reset };
}

function listsOf(rows) {
  const bodiesIn = (name) => rows.filter((row) => row.collection === name).map(({ body }) => body);
  return Object.fromEntries(ENTRY_COLLECTIONS.map((name) => [name, bodiesIn(name).join(",")]));
}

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

/** Each of its functions gives the answer to a `GET /sync`, as JSON text. */
export function createPullService({ database, store, waitingRoom, now }) {
  const inTurn = createTurns();
  const answerWith = (page) => toJson(positionOf(page), EVERY_LIST, page.lists, now());

  /** A cursor that this database never issued is answered from the start, with `reset`. */
  async function readPage(caller, cursor, limit = SERVER_LIMITS.entriesPerPage) {
    const page = await findPage(database.db, caller.householdId, cursor, limit);
    const draft = await store.admitAt(caller, page.head).catch((error) => {
      throw refusalForCursor(error, cursor, page);
    });
    // Admitting the caller has removed a guest whose last day was over.
    if (draft.seq > page.head.seq) return readPage(caller, cursor, limit);
    if (page.markAtSeq === cursor.mark) return { ...page, draft, reset: false };
    return { ...(await readPage(caller, START)), reset: true };
  }

  /** The answer, or null if nothing is new and the request can still be held. */
  async function readNews(caller, cursor, hold) {
    const isLastTry = !hold || hold.isOver;
    const page = await inTurn(caller.householdId, () => readPage(caller, cursor));
    return isLastTry || page.reset || page.head.seq > cursor.entrySeq ? answerWith(page) : null;
  }

  return {
    /**
     * What changed after the cursor. With nothing to tell, it waits up to `wait` seconds. When the
     * wait begins, `onHold` is given a function that cuts it short.
     */
    async pull(caller, { since = START, wait }, onHold) {
      // Entered before the first read, so that a commit between the two is not missed.
      const hold = waitingRoom.enter(caller, wait);
      try {
        let news = await readNews(caller, since, hold);
        if (!news) onHold(() => hold.end());
        while (!news) {
          await hold.next();
          news = await readNews(caller, since, hold);
        }
        return news;
      } finally {
        hold?.end();
      }
    },

    /** The documents and the entries that Today needs. Whatever changes meanwhile comes again. */
    pullRecent: (caller) =>
      inTurn(caller.householdId, async () => {
        const page = await readPage(caller, START, 0);
        const { rows, older } = await readRecent(page.draft);
        const fields = { ...positionOf(page), older: older && formatOlder(older) };
        return toJson(fields, EVERY_LIST, { ...page.lists, ...listsOf(rows) }, now());
      }),

    pullOlder: (caller, place) =>
      inTurn(caller.householdId, async () => {
        const { db, id } = await store.admit(caller);
        const { lists, last } = await findPageBefore(db, id, place);
        const older = last ? formatOlder({ ...place, ...last }) : null;
        return toJson({ older }, ENTRY_COLLECTIONS, lists, now());
      }),
  };
}
