import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { monthOf, reviseEntry } from "@pet-feeding-log/rules/records/entries";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { SaveError } from "../store/layout.js";
import { itemIdOf, traceDependencies, withoutFailure } from "../store/outbox.js";

/** The entry as this phone holds it now: maybe newer than a screen showed it, moved, or gone. */
async function latestOf({ outbox, archive }, collection, shown) {
  const item = outbox.find(({ id }) => id === itemIdOf(collection, shown));
  if (item) return item.record;
  const findIn = async (months) =>
    (await archive.readMonths(collection, [shown.petId], months)).find(({ id }) => id === shown.id);
  return (
    (await findIn([monthOf(collection, shown)])) ??
    (await findIn([...archive.monthsOf(collection, shown.petId)]))
  );
}

/** Writes to the phone first. Each function resolves once its change is on disk. */
export function createQueueing({ store, now, newId }) {
  async function enqueue(collection, makeRecords) {
    const { queue } = await store.update(async (state) => {
      if (!state.account) throw new SaveError(new Error("This phone has left its household."));
      const nextOrder = (state.outbox[state.outbox.length - 1]?.order ?? 0) + 1;
      const items = (await makeRecords(state)).map((record, at) => {
        const id = itemIdOf(collection, record);
        return { id, order: nextOrder + at, collection, record, madeAt: now() };
      });
      return { queue: items };
    });
    return queue.map((item) => item.record);
  }

  /** Resolves to the new entries. */
  const addEntries = (collection, drafts) =>
    enqueue(collection, ({ account }) =>
      drafts.map((draft) => ({
        createdAt: toIso(now()),
        ...draft,
        id: newId(),
        [COLLECTIONS[collection].author]: account.memberId,
        revision: 0,
        deletedAt: null,
      })),
    );

  const reviseEntries = (collection, entries, changes) =>
    enqueue(collection, async (state) => {
      const latest = await Promise.all(entries.map((entry) => latestOf(state, collection, entry)));
      return latest
        .filter((held) => held && !held.deletedAt)
        .map((held) =>
          reviseEntry(collection, held, { ...held, ...changes, revision: held.revision + 1 }),
        );
    });

  /** Each change is `{ id, ...only what changed }`. */
  const editDocuments = (collection, changes) =>
    enqueue(collection, () =>
      changes.map((change) => ({ ...change, changeId: newId(), effectiveFrom: toIso(now()) })),
    );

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

    /** A delete is final, so undoing one logs a copy under a new id. */
    restoreEntry: (collection, { syncState, formerMonths, ...entry }) =>
      addEntries(collection, [entry]),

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
