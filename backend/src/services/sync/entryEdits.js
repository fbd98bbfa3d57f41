import { matchMeal, mealFields, nearestMealOfSlot } from "@pet-feeding-log/rules/meals/matching";
import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { reviseEntry, supersedes } from "@pet-feeding-log/rules/records/entries";
import { createCalendar } from "@pet-feeding-log/rules/time/calendar";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { invalid, Refusal } from "../../errors/refusal.js";
import { findEntries } from "../../repositories/recordRepository.js";

/** The `slotId` and `mealDate` of an event. What the sender leaves out is worked out here. */
function mealOfRecord(draft, pet, { slotId, mealDate, fedAt, deletedAt }) {
  if (slotId === null) return mealFields(null);
  const slot = pet.slots.find(({ id }) => id === slotId);
  if (slotId && !slot) {
    // Nothing about its meal may stand in the way of a delete.
    if (deletedAt) return mealFields(null);
    throw new Refusal("unknown_slot", { field: "slotId" });
  }
  if (slot && mealDate) return { slotId, mealDate };

  const calendar = createCalendar(draft.household);
  const at = Date.parse(fedAt);
  return mealFields(
    slot ? nearestMealOfSlot(pet, slot, at, calendar) : matchMeal(pet, at, calendar),
  );
}

function eventFields(draft, held, record) {
  const { petId, kind, fedAt, note, appetite, deletedAt } = record;
  if (held && held.petId !== petId) throw invalid("petId", "An entry cannot move to another pet");
  const pet = draft.get("pets", petId);
  if (!pet) throw new Refusal("unknown_pet", { field: "petId" });

  const meal = mealOfRecord(draft, pet, record);
  if (kind === "skipped" && !meal.slotId && !deletedAt) {
    throw invalid("slotId", "A skip must be of a meal");
  }
  return { petId, kind, fedAt, ...meal, note, ...(appetite && { appetite }) };
}

function doseFields(draft, held, { medicationId, scheduledAt, givenAt, deletedAt }) {
  if (held && held.medicationId !== medicationId) {
    throw invalid("medicationId", "A dose cannot move to another medication");
  }
  const medication = draft.get("medications", medicationId);
  if (!medication) throw new Refusal("unknown_medication", { field: "medicationId" });

  const wasGivenUnderPro = Date.parse(givenAt) <= Date.parse(draft.household.proUntil);
  if (!(held || deletedAt || draft.isPro || wasGivenUnderPro)) throw new Refusal("pro_required");
  return { medicationId, petId: medication.petId, scheduledAt, givenAt };
}

const OWN_FIELDS = { events: eventFields, doses: doseFields };

/** Reads what a batch of entries needs, and gives the function that applies one of them. */
export async function prepareEntryEdits({ draft, caller, collection, records }) {
  const { author } = COLLECTIONS[collection];
  const stored = await findEntries(draft.db, draft.id, collection, records);
  const heldById = new Map(stored.map((entry) => [entry.id, entry]));

  return (record) => {
    const held = heldById.get(record.id);
    if (held && held[author] !== caller.memberId) throw new Refusal("not_author");
    if (!supersedes(record, held)) return;

    const entry = reviseEntry(collection, held, {
      id: record.id,
      [author]: caller.memberId,
      ...OWN_FIELDS[collection](draft, held, record),
      revision: record.revision,
      createdAt: held?.createdAt ?? record.createdAt ?? toIso(draft.now),
      deletedAt: record.deletedAt ?? null,
      formerMonths: record.formerMonths,
    });
    heldById.set(entry.id, entry);
    draft.putEntry(collection, entry);
  };
}
