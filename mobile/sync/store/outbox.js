import { COLLECTIONS, ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { descendsFrom, supersedes } from "@pet-feeding-log/rules/records/entries";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { serverTimeAt, wrongClockOffset } from "../clock.js";
import { SaveError } from "./layout.js";
import { isCurable, mendRefusedSlots, withoutFailure } from "./refusals.js";
import { nextRevisionOf, redo } from "./revisions.js";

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

export const isEntryItem = (item) => COLLECTIONS[item.collection]?.type === "entry";

/** An entry has one item at most, since each revision holds the whole of it. */
export const itemIdOf = (collection, record) => `${collection}.${record.changeId ?? record.id}`;

export const byOrder = (a, b) => a.order - b.order;

/** Puts changes in the outbox. Each function resolves once its change is on disk. */
export function createQueueing({ store, now, newId }) {
  /** `makeItems(state)` gives the `record` of each item, and what else it has. Resolves to the records. */
  async function enqueue(collection, makeItems) {
    let items;
    await store.update(async (state) => {
      const { account, outbox, documents, position } = state;
      if (!account) throw new SaveError(new Error("This phone has left its household."));
      const nextOrder = (outbox[outbox.length - 1]?.order ?? 0) + 1;
      const madeAt = serverTimeAt(position, now());
      items = (await makeItems(state)).map((made, at) => {
        const id = itemIdOf(collection, made.record);
        return { id, order: nextOrder + at, collection, madeAt, ...made };
      });
      const mended = outbox
        .filter((item) => item.failure)
        .map((item) => mendRefusedSlots(item, [...outbox, ...items], documents))
        .filter((item) => !item.failure);
      return { queue: [...mended, ...items] };
    });
    return items.map((item) => item.record);
  }

  const newEntry = (collection, { account }, fields) => ({
    record: {
      ...fields,
      id: newId(),
      [COLLECTIONS[collection].author]: account.memberId,
      revision: 0,
      deletedAt: null,
    },
  });

  /** Resolves to the new entries. On a phone whose clock is wrong, they record by how much. */
  const addEntries = (collection, drafts) =>
    enqueue(collection, (state) => {
      const clockOffsetMs = wrongClockOffset(state.position, now());
      const isMarked = clockOffsetMs !== null && "clockOffsetMs" in COLLECTIONS[collection].fields;
      const common = { createdAt: toIso(now()), ...(isMarked && { clockOffsetMs }) };
      return drafts.map((draft) => newEntry(collection, state, { ...common, ...draft }));
    });

  const reviseEntries = (collection, entries, changes) =>
    enqueue(collection, async (state) => {
      const revisions = entries.map((entry) =>
        nextRevisionOf(state, collection, entry, changes, newId()),
      );
      return (await Promise.all(revisions)).filter(Boolean);
    });

  /** Each change is `{ id, ...only what changed }`. It takes effect now, by the server's clock. */
  const editDocuments = (collection, changes) =>
    enqueue(collection, ({ position }) => {
      const effectiveFrom = toIso(serverTimeAt(position, now()));
      return changes.map((change) => ({ record: { ...change, changeId: newId(), effectiveFrom } }));
    });

  /** Drops a failed item, and whatever was waiting for it. One that is on its way again stays. */
  const discard = (itemId) =>
    store.update(({ outbox, documents }) => {
      if (!outbox.some(({ id, failure }) => id === itemId && failure)) return null;
      const { waiting } = traceDependencies(outbox, documents);
      return { settle: outbox.filter(({ id }) => id === itemId || waiting.get(id)?.id === itemId) };
    });

  return {
    addEntries,
    reviseEntries,
    editDocuments,
    discard,

    removeEntries: (collection, entries) =>
      reviseEntries(collection, entries, { deletedAt: toIso(now()) }),

    /** A delete is final, so undoing one logs the same entry again under a new id. */
    restoreEntry: (collection, { syncState, formerMonths, revisionIds, ...entry }) =>
      enqueue(collection, (state) => [newEntry(collection, state, entry)]),

    removeDocument(collection, id) {
      const { outbox, documents } = store.getState();
      const first = outbox.find((item) => item.collection === collection && item.record.id === id);
      const serverRefusedIt = first?.failure && !documents[collection][id];
      if (serverRefusedIt) return discard(first.id);
      return editDocuments(collection, [{ id, deletedAt: toIso(now()) }]);
    },

    retry: (itemId) =>
      store.update(({ outbox }) => ({
        queue: outbox.filter(({ id }) => id === itemId).map(withoutFailure),
      })),
  };
}

/** Whether the server's entry is newer than the one that this phone revised, and both live. */
const hasMovedOn = ({ record, baseRevision }, pulled) =>
  pulled?.revision > baseRevision && !pulled.deletedAt && !record.deletedAt;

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

const slotIdsOf = (record) =>
  ((record.copy ?? record).slots ?? []).flatMap(({ id, aliases = [] }) => [id, ...aliases]);

/** The documents and slots that an item edits or creates. */
const subjectsOf = (item) => (isEntryItem(item) ? [] : [item.record.id, ...slotIdsOf(item.record)]);

/** Names the document of an edit, whose edits must apply in order. Deletes and copies need none. */
export function sequenceOf({ collection, record }) {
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
