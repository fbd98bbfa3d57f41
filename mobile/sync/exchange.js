import { LIMITS } from "@pet-feeding-log/rules/limits";
import { DOCUMENT_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import {
  isAccessRefusal,
  isEviction,
  isTemporary,
  RefusedError,
  UnreachableError,
} from "../api/errors.js";
import { compareClocks } from "./clock.js";
import { fetchEverything, planComparison } from "./restore/compare.js";
import { isRemovalConfirmed, REMOVALS } from "./restore/removals.js";
import { withEarlierStamps, withLaterName, withUnconfirmedEdits } from "./restore/safeguards.js";
import { byOrder, isEntryItem, sequenceOf, settle, traceDependencies } from "./store/outbox.js";
import {
  deletesWhatWasNeverStored,
  isCurable,
  mendRefusedSlots,
  withoutFailure,
} from "./store/refusals.js";

// One push and one pull. The engine decides when they run, and gives each a `link`:
//   api, memberId   the server, and the member that this round acts as
//   sent            the versions of outbox items that the server accepted and no pull has shown yet
//   signal          optional, and aborts the round
//   store, session, now, newId

const MOST_RECORDS_A_PUSH = 250;
/** Even at four bytes a character, this stays under the server's 1 MB. */
const MOST_CHARACTERS_A_PUSH = 200_000;

/** Names one version of an outbox item, also across a reload of the store. */
const versionOf = ({ id, record }) => `${id}@${record.revision ?? 0}`;

const wasSentOn = (link) => (item) => link.sent.has(versionOf(item));

/** A round that outlives its account must neither send nor store anything more. */
export const isStillMember = ({ store, memberId }) =>
  store.getState().account?.memberId === memberId;

function recordToSend(item, documents, knownIds) {
  const { record } = item;
  if (sequenceOf(item)) return withEarlierStamps(item, documents);
  if (!isEntryItem(item)) return record;
  // The server takes only so many former months from a phone, and adds those that it knows itself.
  const formerMonths = record.formerMonths?.slice(-LIMITS.formerMonths);
  const entry = { ...record, formerMonths, baseRevision: item.baseRevision };
  if (!entry.slotId || knownIds.has(entry.slotId)) return entry;
  // An entry must not wait for a slot that was refused. Sent with none, it is matched by its time.
  const { slotId, mealDate, doseDate, ...unmatched } = entry;
  return unmatched;
}

/** The next request's worth of the outbox, in order, or null when there is none to send. */
function nextBatch({ outbox, documents }, wasSent) {
  if (outbox.every(wasSent)) return null;
  const { ready, knownIds } = traceDependencies(outbox, documents);
  const unsent = ready.filter((item) => !wasSent(item));
  if (unsent.length === 0) return null;

  const { collection } = unsent[0];
  const recordOf = (item) => recordToSend(item, documents, knownIds);
  const fresh = [];
  let characters = 0;
  for (const item of unsent.slice(0, MOST_RECORDS_A_PUSH)) {
    characters += JSON.stringify(recordOf(item)).length;
    const isFull = fresh.length > 0 && characters > MOST_CHARACTERS_A_PUSH;
    if (isFull || item.collection !== collection) break;
    fresh.push(item);
  }

  const items = fresh.some(sequenceOf)
    ? withUnconfirmedEdits(fresh, ready.filter(wasSent), sequenceOf)?.sort(byOrder)
    : fresh;
  return items ? { collection, items, records: items.map(recordOf) } : null;
}

export const findBatch = (link) =>
  link.signal?.aborted || !isStillMember(link)
    ? null
    : nextBatch(link.store.getState(), wasSentOn(link));

/** Resolves to a `{ status, code?, message?, field? }` for each record. */
function send({ api, signal }, { collection, records }) {
  function refusalOf(error) {
    if (!(error instanceof RefusedError) || isAccessRefusal(error)) throw error;
    return error;
  }
  if (collection === REMOVALS) {
    const remove = ({ id, keep, removedAt }) =>
      api.removeMember(id, keep, removedAt).then(() => ({ status: 200 }));
    return Promise.all(records.map((record) => remove(record).catch(refusalOf)));
  }
  return api
    .push(collection, records, signal)
    .catch((error) => Array(records.length).fill(refusalOf(error)));
}

function markFailed(store, failures, documentsWhenSent) {
  return store.update(({ outbox, documents }) => {
    // What cures the refusal, such as Pro, may have been pulled meanwhile. So the items go again.
    if (documents !== documentsWhenSent) return null;
    const failed = outbox
      .filter((item) => failures.has(versionOf(item)))
      .map((item) => ({ ...item, failure: failures.get(versionOf(item)) }));
    const kept = failed.filter((item) => !deletesWhatWasNeverStored(item));
    return {
      settle: failed.filter(deletesWhatWasNeverStored),
      queue: kept.map((item) => mendRefusedSlots(item, outbox, documents)),
    };
  });
}

/** Sends the outbox, in order, until nothing is left that can be sent. */
export async function push(link) {
  for (let batch = findBatch(link); batch; batch = findBatch(link)) {
    const { documents } = link.store.getState();
    const results = await send(link, batch);
    const failures = new Map();
    results.forEach(({ status, code, message, field }, at) => {
      const version = versionOf(batch.items[at]);
      if (status < 300) link.sent.add(version);
      else if (!isTemporary(status)) failures.set(version, { code, message, field });
    });
    if (failures.size > 0) await markFailed(link.store, failures, documents);
    if (results.some(({ status }) => isTemporary(status))) {
      throw new UnreachableError({ trouble: "serverError" });
    }
  }
}

/** With no cursor yet, it asks only for what Today needs. `backfill.js` fetches the rest. */
async function askForNews(link, { cursor }, wait) {
  const { api, signal, store, session } = link;
  try {
    return await api.pull(cursor ? { since: cursor, wait, signal } : { recent: true, signal });
  } catch (error) {
    // A server ends a membership in answer to a cursor only if it has all that the cursor covers.
    // So this is the one refusal on which the phone can clear its data and lose nothing.
    const isOfThisData = isStillMember(link) && store.getState().position.cursor === cursor;
    if (isEviction(error) && isOfThisData) await session.end(error.code);
    throw error;
  }
}

/** The change to the store that takes in the records of one answer. */
async function planNews(state, answer, wasSent) {
  const change = { ...settle(state.outbox, answer), shards: await state.archive.stage(answer) };

  if (DOCUMENT_COLLECTIONS.some((collection) => answer[collection].length > 0)) {
    const members = answer.members.map((member) => withLaterName(member, state));
    change.documents = {};
    for (const collection of DOCUMENT_COLLECTIONS) {
      const byId = { ...state.documents[collection] };
      for (const document of { ...answer, members }[collection]) byId[document.id] = document;
      change.documents[collection] = byId;
    }
    const mayNowPass = state.outbox.filter(
      (item) => isCurable(item) && !change.settle.includes(item),
    );
    change.queue.push(...mayNowPass.map(withoutFailure));
  }
  const { members } = change.documents ?? state.documents;
  const removals = state.outbox.filter(({ collection }) => collection === REMOVALS);
  change.settle.push(...removals.filter((item) => isRemovalConfirmed(item, members, wasSent)));
  return change;
}

/** Takes in one answer. Resolves to whether the phone is now up to date. */
export async function pull(link, wait = 0) {
  const { store, sent, now } = link;
  const { position } = store.getState();
  const sentBefore = [...sent];
  const askedAt = now();
  const news = await askForNews(link, position, position.mustCompare ? 0 : wait);
  const clocks = compareClocks({ askedAt, answeredAt: now(), serverTime: news.serverTime });
  const mustCompare = position.mustCompare || news.reset;
  const answer = mustCompare ? await fetchEverything(link, news) : news;
  const { cursor, hasMore } = answer;

  const saved = await store.update(async (state) => {
    // Another tab may have taken in these changes, or this phone may have left, meanwhile.
    const isOvertaken =
      !isStillMember(link) ||
      state.position.cursor !== position.cursor ||
      (state.position.mustCompare && !mustCompare);
    if (isOvertaken) return null;
    const { older = state.position.older } = answer;
    const change = mustCompare
      ? await planComparison(state, answer, link)
      : await planNews(state, answer, wasSentOn(link));
    const heard = hasMore ? {} : clocks;
    return {
      ...change,
      position: { ...state.position, ...heard, cursor, older, mustCompare: false },
    };
  });
  if (!saved || hasMore) return false;

  // Whatever was accepted before this pull began has now been shown, or was lost and goes again.
  if (mustCompare) sent.clear();
  else sentBefore.forEach((version) => sent.delete(version));
  return true;
}
