import { LIMITS } from "@pet-feeding-log/rules/limits";
import { monthOf, reviseEntry } from "@pet-feeding-log/rules/records/entries";
import { withoutFailure } from "./refusals.js";

// Makes the outbox item that changes or deletes an entry, also when another device has changed it too.

const latestRevisionIds = (...ids) => [...new Set(ids)].slice(-LIMITS.revisionsRemembered);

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
export async function nextRevisionOf({ outbox, archive }, collection, shown, changes, revisionId) {
  const unsent = outbox.find(
    (item) => item.collection === collection && item.record.id === shown.id,
  );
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

/** The item with its changes made again on top of a revision that reached the server first. */
export function redo(item, pulled) {
  const { collection, record, changes } = item;
  const revised = reviseEntry(collection, pulled, {
    ...pulled,
    ...changes,
    revision: Math.max(pulled.revision, record.revision) + 1,
    revisionIds: latestRevisionIds(...(pulled.revisionIds ?? []), ...record.revisionIds),
  });
  return withoutFailure({ ...item, record: revised, baseRevision: pulled.revision });
}
