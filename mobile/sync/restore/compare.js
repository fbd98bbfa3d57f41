import {
  COLLECTIONS,
  DOCUMENT_COLLECTIONS,
  ENTRY_COLLECTIONS,
} from "@pet-feeding-log/rules/records/collections";
import { isSameValue } from "@pet-feeding-log/rules/records/declared";
import { mergeCopy } from "@pet-feeding-log/rules/records/documents";
import { reviseEntry, supersedes } from "@pet-feeding-log/rules/records/entries";
import { PULLED_LISTS } from "../../api/index.js";
import { serverTimeAt } from "../clock.js";
import { itemIdOf, settle } from "../store/outbox.js";
import { withoutFailure } from "../store/refusals.js";
import { findLostRemovals, REMOVALS } from "./removals.js";
import { withLaterName } from "./safeguards.js";

// A server restored from a backup has lost its latest changes. The phone compares all that it holds
// with all that the server holds, drops nothing, and sends again whatever it may write.

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** All that the server holds, as one answer. An answer with `reset` is already its first page. */
export async function fetchEverything({ api, signal }, news) {
  let pages = [news.reset ? news : await api.pull({ signal })];
  while (pages[0].hasMore) {
    const page = await api.pull({ since: pages[0].cursor, signal });
    pages = page.reset ? [page] : [page, ...pages];
  }
  const [last] = pages;
  pages.reverse();
  const lists = PULLED_LISTS.map((list) => [list, pages.flatMap((page) => page[list])]);
  return { ...last, ...Object.fromEntries(lists), older: null };
}

/** Gives the documents to `keep`, and a copy to `resend` of each that the server is behind on. */
function compareDocuments(state, collection, theirs, newId) {
  const keep = byId(theirs);
  const resend = [];
  for (const held of Object.values(state.documents[collection])) {
    const { id } = held;
    const served = keep[id];
    if (collection === "members" && id !== state.account.memberId) {
      keep[id] = served ? withLaterName(served, state) : { ...held, isMissing: true };
    } else if (mergeCopy(collection, served, held) !== served) {
      resend.push({ id, changeId: newId(), copy: held });
    }
  }
  return { keep, resend };
}

function mayResend({ memberId, formerMemberIds }, collection, held, served) {
  const { author } = COLLECTIONS[collection];
  if (served) return served[author] === memberId || Boolean(served.buttonId);
  return [memberId, ...formerMemberIds].includes(held[author]);
}

/** Gives the server's entries to `file` on the phone, and the phone's to `resend`. */
async function compareEntries({ account, archive }, collection, theirs) {
  const unheld = new Map(theirs.map((entry) => [entry.id, entry]));
  const replacing = [];
  const resend = [];
  for (const held of await archive.readAll(collection)) {
    const served = unheld.get(held.id);
    unheld.delete(held.id);
    if (supersedes(held, served)) {
      if (mayResend(account, collection, held, served)) resend.push(held);
    } else if (!isSameValue(held, served)) {
      replacing.push(reviseEntry(collection, held, served));
    }
  }
  return { file: [...replacing, ...unheld.values()], resend };
}

/** Puts what the server lost ahead of the unsent changes, which may depend on it. */
function planOutbox(outbox, everything, lost, madeAt) {
  const { queue, settle: settled } = settle(outbox, everything);
  const unsettled = outbox.filter((item) => !settled.includes(item));
  const unsettledIds = new Set([...unsettled, ...queue].map((item) => item.id));
  const firstOrder = (outbox[0]?.order ?? 0) - lost.length;
  const resent = lost
    .map(([collection, record], at) => {
      const id = itemIdOf(collection, record);
      return { id, order: firstOrder + at, collection, record, madeAt };
    })
    .filter((item) => !unsettledIds.has(item.id));
  const retried = unsettled.filter((item) => item.failure).map(withoutFailure);
  return { queue: [...resent, ...queue, ...retried], settle: settled };
}

/** The change to the store that merges it with the answer of `fetchEverything`. */
export async function planComparison(state, everything, { now, newId }) {
  const documents = {};
  const entries = {};
  const lost = { [REMOVALS]: findLostRemovals(state, byId(everything.members)) };
  for (const collection of DOCUMENT_COLLECTIONS) {
    const { keep, resend } = compareDocuments(state, collection, everything[collection], newId);
    documents[collection] = keep;
    lost[collection] = resend;
  }
  for (const collection of ENTRY_COLLECTIONS) {
    const { file, resend } = await compareEntries(state, collection, everything[collection]);
    entries[collection] = file;
    lost[collection] = resend;
  }

  const lostInOrder = Object.entries(lost).flatMap(([collection, records]) =>
    records.map((record) => [collection, record]),
  );
  return {
    ...planOutbox(state.outbox, everything, lostInOrder, serverTimeAt(state.position, now())),
    shards: await state.archive.stage(entries),
    documents,
  };
}
