import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { monthOf, reviseEntry } from "@pet-feeding-log/rules/records/entries";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { serverTimeAt, wrongClockOffset } from "../clock.js";
import { SaveError } from "../store/layout.js";
import {
  itemIdOf,
  latestRevisionIds,
  mendRefusedSlots,
  traceDependencies,
  withoutFailure,
} from "../store/outbox.js";

/** The confirmed entry as it is now, which may be in another month than a screen showed it in. */
async function findConfirmed(archive, collection, shown) {
  const findIn = async (months) =>
    (await archive.readMonths(collection, [shown.petId], months)).find(({ id }) => id === shown.id);
  return (
    (await findIn([monthOf(collection, shown)])) ??
    (await findIn([...archive.monthsOf(collection, shown.petId)]))
  );
}

/** The `{ record, changes, baseRevision }` of an entry's next revision, or null if the entry is gone. */
async function nextRevisionOf({ outbox, archive }, collection, shown, changes, revisionId) {
  const unsent = outbox.find(({ id }) => id === itemIdOf(collection, shown));
  const held = unsent?.record ?? (await findConfirmed(archive, collection, shown));
  if (!held || held.deletedAt) return null;
  const record = reviseEntry(collection, held, {
    ...held,
    ...changes,
    revision: held.revision + 1,
    revisionIds: latestRevisionIds(...(held.revisionIds ?? []), revisionId),
  });
  const baseRevision = unsent?.baseRevision ?? held.revision;
  return { record, changes: { ...unsent?.changes, ...changes }, baseRevision };
}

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
