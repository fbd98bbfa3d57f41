import { LIMITS } from "@pet-feeding-log/rules/limits";
import { COLLECTIONS, ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { isSameValue } from "@pet-feeding-log/rules/records/declared";
import { descendsFrom, reviseEntry, supersedes } from "@pet-feeding-log/rules/records/entries";
import { findSlot } from "@pet-feeding-log/rules/records/slots";
import { withEarlierStamps, withUnconfirmedEdits } from "../restore/safeguards.js";

// The outbox holds the changes that this phone has made and the server has not confirmed. An item:
//   id            `collection.ID`, with an edit's `changeId` or an entry's own id
//   order         its place in the outbox
//   collection    where its record belongs
//   record        a whole entry, or an edit of a document
//   madeAt        when it was made, by the server's clock as well as the phone knew it
//   changes       for a revision of an entry, the fields that this phone changed
//   baseRevision  and the revision that it made those changes to
//   failure       `{ code, message, field? }`, once the server has refused it
//
// An item leaves only when a pull shows it, never on the push's answer. So a server that accepts a
// change and then forgets it is sent it again.

const MOST_RECORDS_A_PUSH = 250;
/** Even at four bytes a character, this stays under the server's 1 MB. */
const MOST_CHARACTERS_A_PUSH = 200_000;

/** Refusals that a change to the household's pets, medications or plan can cure. */
const CURABLE = /^(pet_limit|pro_required|unknown_)/;

export const isEntryItem = (item) => COLLECTIONS[item.collection]?.type === "entry";

/** An entry has one item at most, since each revision holds the whole of it. */
export const itemIdOf = (collection, record) => `${collection}.${record.changeId ?? record.id}`;

export const byOrder = (a, b) => a.order - b.order;

export const withoutFailure = ({ failure, ...item }) => item;

export const isCurable = (item) => CURABLE.test(item.failure?.code ?? "");

/** An entry whose only time the server refuses, as from a clock in 1970, needs no deleting there. */
export const deletesWhatWasNeverStored = ({ collection, record, failure }) =>
  Boolean(record.deletedAt && failure.field) &&
  failure.field === COLLECTIONS[collection].time &&
  !record.formerMonths;

export const latestRevisionIds = (...ids) => [...new Set(ids)].slice(-LIMITS.revisionsRemembered);

/** Whether the server's entry is newer than the one that this phone revised, and both live. */
const hasMovedOn = ({ record, baseRevision }, pulled) =>
  pulled?.revision > baseRevision && !pulled.deletedAt && !record.deletedAt;

/** The item with its changes made again on top of a revision that reached the server first. */
function redo(item, pulled) {
  const { collection, record, changes } = item;
  const revised = reviseEntry(collection, pulled, {
    ...pulled,
    ...changes,
    revision: Math.max(pulled.revision, record.revision) + 1,
    revisionIds: latestRevisionIds(...(pulled.revisionIds ?? []), ...record.revisionIds),
  });
  return withoutFailure({ ...item, record: revised, baseRevision: pulled.revision });
}

/** The change to the outbox, `{ settle, queue }`, once a pull has shown what the server holds. */
export function settle(outbox, answer) {
  const change = { settle: [], queue: [] };
  if (outbox.length === 0) return change;
  const changeIds = new Set(answer.changeIds);
  const pulledById = new Map(
    ENTRY_COLLECTIONS.flatMap((name) => answer[name]).map((entry) => [entry.id, entry]),
  );
  for (const item of outbox) {
    const { record } = item;
    const pulled = pulledById.get(record.id);
    const isShown = isEntryItem(item)
      ? !supersedes(record, pulled)
      : changeIds.has(record.changeId);
    const isBehind = hasMovedOn(item, pulled);
    if (isShown || isBehind) change.settle.push(item);
    if (isBehind && !descendsFrom(pulled, record)) change.queue.push(redo(item, pulled));
  }
  return change;
}

/**
 * Later edits of a new slot wait for the item that adds it. If the server refuses that item, they
 * could never put it right. So they are folded into it, and it goes again.
 */
export function mendRefusedSlots(item, outbox, documents) {
  const { collection, record, order } = item;
  if (!item.failure || !record.slots) return item;
  const heldSlots = documents[collection][record.id]?.slots ?? [];
  const laterEdits = outbox
    .filter((other) => other.order > order && other.record.id === record.id)
    .flatMap((other) => other.record.slots ?? []);
  const slots = record.slots.map((slot) =>
    findSlot(heldSlots, slot.id)
      ? slot
      : Object.assign({}, slot, ...laterEdits.filter(({ id }) => id === slot.id)),
  );
  if (isSameValue(slots, record.slots)) return item;
  return withoutFailure({ ...item, record: { ...record, slots } });
}

const slotIdsOf = (record) =>
  ((record.copy ?? record).slots ?? []).flatMap(({ id, aliases = [] }) => [id, ...aliases]);

/** The documents and slots that an item edits or creates. */
const subjectsOf = (item) => (isEntryItem(item) ? [] : [item.record.id, ...slotIdsOf(item.record)]);

/** Names the document of an edit, whose edits must apply in order. Deletes and copies need none. */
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
  const held = Object.values(documents).flatMap(Object.values);
  const knownIds = new Set(held.flatMap((document) => [document.id, ...slotIdsOf(document)]));
  const blockers = new Map();
  const ready = [];
  const waiting = new Map();

  for (const item of outbox) {
    const subjects = subjectsOf(item);
    const sequence = sequenceOf(item);
    const needs = [...parentsOf(item), ...subjects, sequence];
    const blocker = needs.map((id) => blockers.get(id)).find(Boolean);
    if (blocker) waiting.set(item.id, blocker);
    // A curable edit goes again by itself, and would then undo a later edit that had overtaken it.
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
export function nextBatch({ outbox, documents }, wasSent) {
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

  const items = withUnconfirmedEdits(fresh, ready.filter(wasSent), sequenceOf)?.sort(byOrder);
  return items ? { collection, items, records: items.map(recordOf) } : null;
}
