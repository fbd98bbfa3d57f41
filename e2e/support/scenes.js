import { readEntries } from "../../mobile/sync/store/reading.js";

/** Sam and Alex with Milo (Breakfast 07:30, Dinner 18:00), at 07:40. */
export async function morning(world, petDetails = {}) {
  const sam = await world.household("Sam");
  const milo = await sam.addPet("Milo", petDetails);
  const alex = await sam.invite("Alex");
  await world.setTime("07:40");
  return { sam, alex, milo };
}

/** The morning scene, with more pets on Milo's schedule as `others`. */
export async function withPets(world, names, petDetails) {
  const scene = await morning(world, petDetails);
  await scene.sam.act(async ({ session }) => (await session.connect()).purchase());
  const others = [];
  for (const name of names) others.push(await scene.sam.addPet(name, petDetails));
  return { ...scene, others };
}

/** What the server holds, as a member who is up to date sees it. */
export const logOf = (member) => member.act(({ store }) => readEntries(store.getState(), "events"));
