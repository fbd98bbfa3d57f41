import { COLLECTIONS, ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { supersedes } from "@pet-feeding-log/rules/records/entries";

// An outbox item is `{ id, order, collection, record, madeAt, failure? }`. It leaves the outbox
// only when a pull shows it, never on the push's answer, so a server that forgets loses nothing.

/** Not a collection: a member's removal, sent again to a server restored from before it. */
export const REMOVALS = "removals";

const MOST_RECORDS_A_PUSH = 250;
/** Even at four bytes a character, this stays under the server's 1 MB. */
const MOST_CHARACTERS_A_PUSH = 200_000;
/** With more of them unconfirmed, the next edit of a document waits for a pull. */
const MOST_EDITS_REPEATED = 10;

/** Refusals that a change to the household's pets, medications or plan can cure. */
const CURABLE = /^(pet_limit|pro_required|unknown_)/;

export const isEntryItem = (item) => COLLECTIONS[item.collection]?.type === "entry";

/** An entry has one item at most, since each revision holds the whole of it. */
export const itemIdOf = (collection, record) => `${collection}.${record.changeId ?? record.id}`;

export const byOrder = (a, b) => a.order - b.order;

export const withoutFailure = ({ failure, ...item }) => item;

export const isCurable = (item) => CURABLE.test(item.failure?.code ?? "");

/** The items that a pull has shown the server to hold. */
export function settledBy(outbox, answer) {
  if (outbox.length === 0) return [];
  const changeIds = new Set(answer.changeIds);
  const pulled = new Map(
    ENTRY_COLLECTIONS.flatMap((name) => answer[name]).map((entry) => [entry.id, entry]),
  );
  const isRemoved = (id) => answer.members.some((member) => member.id === id && member.removedAt);

  return outbox.filter((item) => {
    const { id, changeId } = item.record;
    if (item.collection === REMOVALS) return isRemoved(id);
    return isEntryItem(item) ? !supersedes(item.record, pulled.get(id)) : changeIds.has(changeId);
  });
}

const slotIdsOf = (record) => ((record.copy ?? record).slots ?? []).map((slot) => slot.id);

/** The documents and slots that an item edits, or brings into being. */
const subjectsOf = (item) => (isEntryItem(item) ? [] : [item.record.id, ...slotIdsOf(item.record)]);

/** The document whose edits must apply in order. Deletes and copies merge in any order. */
function sequenceOf({ collection, record }) {
  const isEdit = record.changeId && !record.copy && !record.deletedAt;
  return isEdit ? `${collection}.${record.id}` : null;
}

function parentsOf(item) {
  const { petId, medicationId } = item.record.copy ?? item.record;
  return [petId, medicationId].filter(Boolean);
}

/**
 * Sorts the outbox into `ready` items, and `waiting`: item id → the failed item that it waits for.
 * `knownIds` are the documents and slots that the server will have once the ready ones are sent.
 */
export function traceDependencies(outbox, documents) {
  const knownIds = new Set(Object.values(documents).flatMap(Object.keys));
  Object.values(documents.pets).forEach((pet) => slotIdsOf(pet).forEach((id) => knownIds.add(id)));
  const blockers = new Map();
  const ready = [];
  const waiting = new Map();

  for (const item of outbox) {
    const subjects = subjectsOf(item);
    const sequence = sequenceOf(item);
    const needs = [...parentsOf(item), ...subjects, sequence];
    const blocker = needs.map((id) => blockers.get(id)).find(Boolean);
    if (blocker) waiting.set(item.id, blocker);
    // It will go again by itself, and would then undo a later edit that had got ahead of it.
    else if (sequence && isCurable(item)) blockers.set(sequence, item);
    if (blocker || item.failure) {
      subjects.filter((id) => !knownIds.has(id)).forEach((id) => blockers.set(id, blocker ?? item));
    } else {
      subjects.forEach((id) => knownIds.add(id));
      ready.push(item);
    }
  }
  return { ready, waiting, knownIds };
}

function recordToSend(item, documents, knownIds) {
  const { collection, record } = item;
  // Told what this edit follows, even a restored server never lets a repeat of that undo it.
  if (sequenceOf(item)) {
    return { ...record, editStamps: documents[collection][record.id]?.editStamps };
  }
  if (collection !== "events" || !record.slotId || knownIds.has(record.slotId)) return record;
  // A feeding must not wait on a refused meal slot. Sent with none, the server matches it.
  const { slotId, mealDate, ...unmatched } = record;
  return unmatched;
}

/** The next request's worth of the outbox, in order, or null when there is none to send. */
export function nextBatch({ outbox, documents }, wasSent) {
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

  // A restored server may have lost an edit that no pull has shown yet. Sent again only later, it
  // would undo these, so it goes with them. A server that has it applies nothing twice.
  const sequences = new Set(fresh.map(sequenceOf).filter(Boolean));
  const unconfirmed = ready.filter((item) => wasSent(item) && sequences.has(sequenceOf(item)));
  if (unconfirmed.length > MOST_EDITS_REPEATED) return null;
  const items = [...unconfirmed, ...fresh].sort(byOrder);
  return { collection, items, records: items.map(recordOf) };
}
