import { randomUUID } from "node:crypto";
import { readEntries } from "../../mobile/sync/store/reading.js";
import { morning } from "./scenes.js";
import { TODAY } from "./world.js";

const billing = (action) => (member) =>
  member.act(async ({ session }) => (await session.connect())[action]());

export const buyPro = billing("purchase");
export const endPro = billing("endPurchase");

export const editMedication = (member, change) =>
  member.act(({ queueing }) => queueing.editDocuments("medications", [change]));

/** What the server holds, as a member who is up to date sees it. */
export const viewOf = (member) => member.act(({ store }) => store.getState().view);
export const givingsOf = (member) =>
  member.act(({ store }) => readEntries(store.getState(), "doses"));

/** The morning scene with Pro, and Milo on Thyroxine at 08:00 and 20:00. */
export async function onMedication(world, details = {}) {
  const scene = await morning(world);
  await buyPro(scene.sam);
  const [medication] = await editMedication(scene.sam, {
    id: randomUUID(),
    petId: scene.milo.id,
    name: "Thyroxine",
    dose: "1 tablet",
    times: ["08:00", "20:00"],
    startDate: TODAY,
    ...details,
  });
  return { ...scene, medication };
}

/** A dose's row on a pet's card. While the dose is due, the card has `markButton` instead. */
export const doseRow = (page, time) =>
  page.getByRole("button", { name: new RegExp(`^Thyroxine · ${time}`) });

export const markButton = (page, time) =>
  page.getByRole("button", { name: `Mark given: Thyroxine, ${time}` });
