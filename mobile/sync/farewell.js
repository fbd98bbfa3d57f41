import { endOfAccess, isGuest } from "@pet-feeding-log/rules/household";
import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { isEntryItem } from "./store/outbox.js";

const isLastDayOver = ({ me, calendar }, now) =>
  isGuest(me) && endOfAccess(me.accessUntil, calendar) <= now;

/**
 * What a phone keeps when the server ends its membership, so that the person can be told why, and
 * can pass on what never reached the others:
 * `{ reason, householdName, timeZone, unsent: [{ collection, entry, at, petName, medicationName }] }`
 * The `reason` is the server's code, or "last_day_over" for a guest whom nobody had to remove.
 */
export function farewellOf({ view, outbox, farewell }, code, now) {
  const reason = view && isLastDayOver(view, now) ? "last_day_over" : code;
  // A phone that was killed before it could clear its keychain is told a second time, with no data.
  if (!view) return farewell ?? { reason, householdName: null, timeZone: null, unsent: [] };
  const nameOf = (documents, id) => documents.find((one) => one.id === id)?.name ?? null;
  const unsent = outbox
    .filter((item) => isEntryItem(item) && !item.record.deletedAt)
    .map(({ collection, record }) => ({
      collection,
      entry: record,
      at: record[COLLECTIONS[collection].time],
      petName: nameOf(view.pets, record.petId),
      medicationName: nameOf(view.medications, record.medicationId),
    }));
  const { name: householdName, timeZone } = view.household;
  return { reason, householdName, timeZone, unsent };
}
