import { bySeniority, distinctNames } from "@pet-feeding-log/rules/household";
import { compareCodes } from "@pet-feeding-log/rules/order";
import { findProblem, findRemovedSlotProblem } from "@pet-feeding-log/rules/records/consistency";
import { mapValues } from "@pet-feeding-log/rules/records/declared";
import { applyRecord } from "@pet-feeding-log/rules/records/documents";
import { createCalendar } from "@pet-feeding-log/rules/time/calendar";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { REMOVALS } from "../restore/removals.js";

export const syncStateOf = (item) => (item.failure ? "failed" : "pending");

function layOver(confirmed, outbox) {
  const documents = mapValues(confirmed, (byId) => ({ ...byId }));
  for (const item of outbox) {
    const { collection, record, madeAt } = item;
    if (collection === REMOVALS && !item.failure) {
      documents.members[record.id] = { ...documents.members[record.id], removedAt: toIso(madeAt) };
    } else if (collection in documents) {
      const held = documents[collection][record.id];
      const isOfRemovedSlot = findRemovedSlotProblem(collection, held, record);
      const edited = isOfRemovedSlot ? held : applyRecord(collection, held, record, madeAt);
      if (!held && findProblem(collection, edited)?.isMissing) continue;
      const syncState = held?.syncState === "failed" ? "failed" : syncStateOf(item);
      documents[collection][record.id] = { ...edited, syncState };
    }
  }
  return documents;
}

const living = (byId) => Object.values(byId).filter((document) => !document.deletedAt);

const byCreation = (a, b) => compareCodes(a.createdAt, b.createdAt) || compareCodes(a.id, b.id);

/**
 * The household as this phone shows it: what the server confirmed, with unsent edits laid over it.
 * A record with an unsent edit has a `syncState` of "pending" or "failed". Null until the first
 * pull has brought the documents and the last few days.
 */
export function buildView({ account, position, documents: confirmed, outbox }) {
  if (!account || !position.cursor) return null;
  const documents = layOver(confirmed, outbox);
  const household = documents.households[account.householdId];
  const me = documents.members[account.memberId];
  // A phone that rejoined as a new member has its old data before it has heard of itself.
  if (!me) return null;
  const everyMember = Object.values(documents.members).sort(bySeniority);
  const pets = living(documents.pets).sort(byCreation);
  const petIds = new Set(pets.map((pet) => pet.id));

  return {
    household,
    calendar: createCalendar(household),
    me,
    members: everyMember.filter((member) => !member.removedAt && !member.isMissing),
    /** Member id → name, past members too. */
    names: distinctNames(everyMember),
    pets,
    medications: living(documents.medications)
      .filter((medication) => petIds.has(medication.petId))
      .sort((a, b) => a.name.localeCompare(b.name) || compareCodes(a.id, b.id)),
    reminderRules: living(documents.reminderRules),
  };
}
