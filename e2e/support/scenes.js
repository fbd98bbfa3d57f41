/** Sam and Alex with Milo (Breakfast 07:30, Dinner 18:00), at 07:40. */
export async function morning(world, petDetails = {}) {
  const sam = await world.household("Sam");
  const milo = await sam.addPet("Milo", petDetails);
  const alex = await sam.invite("Alex");
  await world.setTime("07:40");
  return { sam, alex, milo };
}
