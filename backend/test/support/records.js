import { randomUUID } from "node:crypto";

export const DELETED_AT = "2027-03-01T12:00:00.000Z";

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
export const idsOf = (records) => records.map(({ id }) => id).sort();

export const newSlot = (label, timeOfDay) => ({ id: randomUUID(), label, timeOfDay });

export const newPet = (fields) => ({
  id: randomUUID(),
  name: "Milo",
  species: "dog",
  slots: [newSlot("Breakfast", "07:30"), newSlot("Dinner", "18:00")],
  ...fields,
});

export const edit = ({ id }, fields) => ({ id, changeId: randomUUID(), ...fields });

export const newEvent = (pet, fields) => ({
  id: randomUUID(),
  petId: pet.id,
  fedAt: "2027-03-01T07:40:00.000Z",
  ...fields,
});

export const newMedication = (pet, fields) => ({
  id: randomUUID(),
  petId: pet.id,
  name: "Thyroxine",
  dose: "1 tablet",
  times: ["08:00"],
  startDate: "2027-03-01",
  ...fields,
});

export const newDose = (medication, fields) => ({
  id: randomUUID(),
  medicationId: medication.id,
  scheduledAt: "2027-03-01T08:00:00.000Z",
  givenAt: "2027-03-01T08:05:00.000Z",
  ...fields,
});

export const newWeight = (pet, fields) => ({
  id: randomUUID(),
  petId: pet.id,
  weighedAt: "2027-03-01T09:00:00.000Z",
  amount: 4.25,
  unit: "kg",
  ...fields,
});

export const newRule = (slot, fields) => ({ id: slot.id, slotId: slot.id, ...fields });
