import { randomUUID } from "node:crypto";
import { matchDose } from "@pet-feeding-log/rules/medications/matching";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { SERVER_URL } from "./line.js";
import { petOf, viewOf } from "./seeing.js";

export async function sync(...phones) {
  for (const phone of phones) await phone.engine.syncOnce();
}

export async function addPet(phone, name) {
  const slots = [
    { id: randomUUID(), label: "Breakfast", timeOfDay: "07:30" },
    { id: randomUUID(), label: "Dinner", timeOfDay: "18:00" },
  ];
  await phone.queueing.editDocuments("pets", [{ id: randomUUID(), name, slots }]);
  return petOf(phone, name);
}

export const editPet = (phone, changes, name) =>
  phone.queueing.editDocuments("pets", [{ id: petOf(phone, name).id, ...changes }]);

export async function feed(phone, { name, at = phone.now() } = {}) {
  const [event] = await phone.feedings.log([{ pet: petOf(phone, name), at }]);
  return event;
}

export async function weigh(phone, { at = phone.now(), amount = 4.25 } = {}) {
  const draft = { petId: petOf(phone).id, weighedAt: toIso(at), amount, unit: "kg" };
  return (await phone.queueing.addEntries("weights", [draft]))[0];
}

export async function addMedication(phone, details) {
  const course = { id: randomUUID(), petId: petOf(phone).id, name: "Apoquel", dose: "1 tablet" };
  const slots = [{ id: randomUUID(), timeOfDay: "08:00" }];
  await phone.queueing.editDocuments("medications", [{ ...course, slots, ...details }]);
  return viewOf(phone).medications.find(({ id }) => id === course.id);
}

/** The dose of a medication that is nearest to an instant. */
export function doseAt(phone, medication, at) {
  const { pets, calendar } = viewOf(phone);
  const pet = pets.find(({ id }) => id === medication.petId);
  return matchDose(medication, { scheduledAt: toIso(at) }, calendar, pet);
}

export const buyPro = async (phone) => (await phone.session.connect()).purchase();

export async function join(phone, host, displayName) {
  const { code } = await host.membership.invite();
  await phone.membership.join({ serverUrl: SERVER_URL, displayName, code });
  await sync(phone);
}
