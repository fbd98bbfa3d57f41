import {
  COLLECTIONS,
  DOCUMENT_COLLECTIONS,
  ENTRY_COLLECTIONS,
} from "@pet-feeding-log/rules/records/collections";
import { mergeCopy } from "@pet-feeding-log/rules/records/documents";
import { reviseEntry, supersedes } from "@pet-feeding-log/rules/records/entries";
import { itemIdOf, REMOVALS, settledBy, withoutFailure } from "./outbox.js";
import { byId, positionAfter, withLaterName } from "./receiving.js";

// A server restored from a backup has lost its latest changes. The phone compares all that it holds
// with all that the server holds, drops nothing, and sends again whatever it may write.

function compareDocuments(state, collection, theirs, newId) {
  const kept = byId(theirs);
  const resend = [];
  for (const held of Object.values(state.documents[collection])) {
    const { id } = held;
    const served = kept[id];
    const mayWrite = collection !== "members" || id === state.account.memberId;

    if (!mayWrite) {
      kept[id] = served ? withLaterName(served, state) : { ...held, isMissing: true };
    } else if (mergeCopy(collection, served, held) !== served) {
      resend.push([collection, { id, changeId: newId(), copy: held }]);
    }

    const removalWasLost =
      held.removedAt && served?.joinedAt === held.joinedAt && !served.removedAt;
    if (removalWasLost) resend.push([REMOVALS, { id }]);
  }
  return { kept, resend };
}

async function compareEntries(state, collection, theirs) {
  const { author } = COLLECTIONS[collection];
  const { memberId, formerMemberIds } = state.account;
  const servedById = new Map(theirs.map((entry) => [entry.id, entry]));
  const unheld = new Map(servedById);
  const replacing = [];
  const resend = [];
  for (const held of await state.archive.readAll(collection)) {
    const served = servedById.get(held.id);
    unheld.delete(held.id);
    if (supersedes(held, served)) {
      const mayWrite = served
        ? served[author] === memberId
        : [memberId, ...formerMemberIds].includes(held[author]);
      if (mayWrite) resend.push([collection, held]);
    } else if (JSON.stringify(held) !== JSON.stringify(served)) {
      replacing.push(reviseEntry(collection, held, served));
    }
  }
  return { toFile: [...replacing, ...unheld.values()], resend };
}

/** The change to the store that merges it with `whole`, an answer with all the server holds. */
export async function planComparison(state, whole, { now, newId }) {
  const documents = {};
  const entries = {};
  let resend = [];
  for (const collection of DOCUMENT_COLLECTIONS) {
    const compared = compareDocuments(state, collection, whole[collection], newId);
    documents[collection] = compared.kept;
    resend = resend.concat(compared.resend);
  }
  for (const collection of ENTRY_COLLECTIONS) {
    const compared = await compareEntries(state, collection, whole[collection]);
    entries[collection] = compared.toFile;
    resend = resend.concat(compared.resend);
  }

  const settled = new Set(settledBy(state.outbox, whole));
  const unsettled = state.outbox.filter((item) => !settled.has(item));
  const unsettledIds = new Set(unsettled.map((item) => item.id));
  // What the server lost is older than anything still waiting, which may depend on it.
  const firstOrder = (state.outbox[0]?.order ?? 0) - resend.length;
  const resent = resend
    .map(([collection, record], at) => {
      const id = itemIdOf(collection, record);
      return { id, order: firstOrder + at, collection, record, madeAt: now };
    })
    .filter((item) => !unsettledIds.has(item.id));
  const resentIds = new Set(resent.map((item) => item.id));

  return {
    queue: [...resent, ...unsettled.filter((item) => item.failure).map(withoutFailure)],
    settle: [...settled].filter((item) => !resentIds.has(item.id)),
    shards: await state.archive.stage(entries),
    documents,
    position: positionAfter(state.position, whole, now),
  };
}
