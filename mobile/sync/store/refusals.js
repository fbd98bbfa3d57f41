import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { isSameValue } from "@pet-feeding-log/rules/records/declared";
import { findSlot } from "@pet-feeding-log/rules/records/slots";

// What becomes of an outbox item that the server has refused, which has a `failure`.

/** Refusals that a change to the household's pets, medications or plan can cure. */
const CURABLE = /^(pet_limit|pro_required|unknown_)/;

export const withoutFailure = ({ failure, ...item }) => item;

export const isCurable = (item) => CURABLE.test(item.failure?.code ?? "");

/** An entry whose only time the server refuses, as from a clock in 1970, needs no deleting there. */
export const deletesWhatWasNeverStored = ({ collection, record, failure }) =>
  Boolean(record.deletedAt && failure.field) &&
  failure.field === COLLECTIONS[collection].time &&
  !record.formerMonths;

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
