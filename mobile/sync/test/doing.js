import { randomUUID } from "node:crypto";
import { SERVER_URL } from "./line.js";
import { petOf } from "./seeing.js";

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

export const buyPro = async (phone) => (await phone.session.connect()).purchase();

export async function join(phone, host, displayName) {
  const { code } = await host.membership.invite();
  await phone.membership.join({ serverUrl: SERVER_URL, displayName, code });
  await sync(phone);
}
