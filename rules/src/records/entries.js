import { COLLECTIONS } from "./collections.js";

/** The UTC month that an entry is filed under, such as `2027-03`. */
export const monthOf = (collection, entry) => entry[COLLECTIONS[collection].time].slice(0, 7);

/** A delete is final. Short of that, only a higher revision replaces what is held. */
export function supersedes(incoming, held) {
  if (!held) return true;
  if (held.deletedAt) return false;
  return Boolean(incoming.deletedAt) || incoming.revision > held.revision;
}

/** Whether `entry` is the revision `other`, or was made from it. */
export const descendsFrom = ({ revisionIds = [] }, other) =>
  revisionIds.includes(other.revisionIds?.at(-1));

/**
 * Whether a pushed revision would undo one that its sender has not seen, made on another device
 * since its `baseRevision`. The sender makes its changes again once it has pulled that one.
 */
export const isOvertaken = (record, held) =>
  held?.revision > record.baseRevision && !record.deletedAt && !descendsFrom(record, held);

/**
 * The entry that replaces `held`. It lists the other months that it has been filed under, so that
 * a phone finds its old copy without reading the whole history.
 */
export function reviseEntry(collection, held, incoming) {
  const { formerMonths: reported = [], ...entry } = incoming;
  const known = held ? [...(held.formerMonths ?? []), monthOf(collection, held)] : [];
  const months = new Set([...known, ...reported]);
  months.delete(monthOf(collection, entry));
  return months.size > 0 ? { ...entry, formerMonths: [...months].sort() } : entry;
}

/**
 * The declared fields of a pushed entry. A revision holds the whole entry, but its sender may not
 * know of the fields added since version 1, so those keep their values unless it sends null.
 */
export function fieldsOfRevision(collection, held, record) {
  const values = Object.entries(COLLECTIONS[collection].fields).map(([name, { since }]) => [
    name,
    record[name] === undefined && since > 1 ? held?.[name] : record[name],
  ]);
  return Object.fromEntries(values.filter(([, value]) => value !== undefined && value !== null));
}
