import { matchMeal, mealFields, nearestMealOfSlot } from "@pet-feeding-log/rules/meals/matching";
import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { FIELDS } from "@pet-feeding-log/rules/records/declared";
import { fieldsOfRevision, reviseEntry, supersedes } from "@pet-feeding-log/rules/records/entries";
import { findSlot } from "@pet-feeding-log/rules/records/slots";
import { createCalendar } from "@pet-feeding-log/rules/time/calendar";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { invalid, Refusal } from "../../errors/refusal.js";
import { findEntries } from "../../repositories/recordRepository.js";

/** The `slotId` and `mealDate` of an event. What the sender leaves out is worked out here. */
function mealOfRecord(draft, pet, { kind, slotId, mealDate, fedAt, deletedAt }) {
  if (slotId === null || kind === "treat") return mealFields(null);
  const slot = findSlot(pet.slots, slotId);
  if (slotId && !slot) {
    // Nothing about its meal may stand in the way of a delete.
    if (deletedAt) return mealFields(null);
    throw new Refusal("unknown_slot", { field: "slotId" });
  }
  if (slot && mealDate) return { slotId: slot.id, mealDate };

  const calendar = createCalendar(draft.household);
  const at = Date.parse(fedAt);
  return mealFields(
    slot ? nearestMealOfSlot(pet, slot, at, calendar) : matchMeal(pet, at, calendar),
  );
}

function eventFields(draft, pet, record) {
  const meal = mealOfRecord(draft, pet, record);
  if (record.kind === "skipped" && !meal.slotId && !record.deletedAt) {
    throw invalid("slotId", "A skip must be of a meal");
  }
  return meal;
}

function doseFields(draft, held, { medicationId, scheduledAt, givenAt = scheduledAt, deletedAt }) {
  const medication = draft.get("medications", medicationId);
  if (!medication) throw new Refusal("unknown_medication", { field: "medicationId" });

  const wasGivenUnderPro = Date.parse(givenAt) <= Date.parse(draft.household.proUntil);
  if (!(held || deletedAt || draft.isPro || wasGivenUnderPro)) throw new Refusal("pro_required");
  return { petId: medication.petId };
}

/** What the server works out for an entry, once it has found its pet or medication. */
function derivedFields(draft, collection, held, record) {
  if (record.medicationId) return doseFields(draft, held, record);
  const pet = draft.get("pets", record.petId);
  if (!pet) throw new Refusal("unknown_pet", { field: "petId" });
  return collection === "events" ? eventFields(draft, pet, record) : {};
}

/** Reads what a batch of entries needs, and gives the function that applies one of them. */
export async function prepareEntryEdits({ draft, caller, collection, records }) {
  const { author } = COLLECTIONS[collection];
  const stored = await findEntries(draft.db, draft.id, collection, records);
  const heldById = new Map(stored.map((entry) => [entry.id, entry]));

  return (record) => {
    const held = heldById.get(record.id);
    if (held && held[author] !== caller.memberId) throw new Refusal("not_author");
    if (!supersedes(record, held)) return;

    const fields = fieldsOfRevision(collection, held, record);
    const moved = held && FIELDS[collection].fixed.find((name) => fields[name] !== held[name]);
    if (moved) throw invalid(moved, `${moved} cannot be changed`);

    const entry = reviseEntry(collection, held, {
      id: record.id,
      [author]: caller.memberId,
      ...fields,
      ...derivedFields(draft, collection, held, record),
      revision: record.revision,
      createdAt: held?.createdAt ?? record.createdAt ?? toIso(draft.now),
      deletedAt: record.deletedAt ?? null,
      formerMonths: record.formerMonths,
    });
    heldById.set(entry.id, entry);
    draft.putEntry(collection, entry);
  };
}
