import { randomUUID } from "node:crypto";
import { addPet, buyPro, editPet, feed, sync } from "./doing.js";
import { only } from "./line.js";
import { eventually, failuresOf, logOf, outboxOf, petOf, troubleOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const world = setUpWorld();
const namesOf = (phone) => viewOf(phone).pets.map(({ name }) => name);
const failedItemOf = (phone) => outboxOf(phone).find((item) => item.failure);

/** Alex takes the last free place while Sam, offline, adds Luna and feeds her and Milo. */
async function loseTheRace(overrides) {
  const { sam, alex } = await world.couple(overrides);
  await addPet(alex, "Rex");
  await sync(alex);
  await addPet(sam, "Luna");
  await feed(sam, { name: "Luna" });
  await feed(sam);
  return { sam, alex };
}

describe("the pet that loses the race for the last free place", () => {
  test("stays as failed with its feedings, and holds up nothing else", async () => {
    const { sam, alex } = await loseTheRace();
    await sync(sam, alex);
    const again = await world.relaunch(sam);
    await sync(again);
    expect(failedItemOf(again).failure).toEqual({
      code: "pet_limit",
      message: "Adding another pet needs Pro",
    });
    const luna = petOf(again, "Luna");
    expect(luna.syncState).toBe("failed");
    expect(await logOf(again, { petIds: [luna.id] })).toMatchObject([{ syncState: "pending" }]);
    expect(namesOf(alex)).toEqual(["Milo", "Rex"]);
    expect(await logOf(alex)).toMatchObject([{ petId: petOf(alex).id }]);
  });

  test.each([
    ["somebody buys Pro", buyPro],
    [
      "another pet is deleted",
      (alex) => alex.queueing.removeDocument("pets", petOf(alex, "Rex").id),
    ],
  ])("goes through by itself once %s", async (_name, makeRoom) => {
    const { sam, alex } = await loseTheRace();
    await editPet(sam, { notes: "Shy" }, "Luna");
    [sam, alex].forEach((phone) => phone.engine.start());
    await eventually(() => expect(failuresOf(sam)).toEqual(["pet_limit"]));
    await makeRoom(alex);
    await eventually(() => expect(outboxOf(sam)).toEqual([]));
    await eventually(async () => expect(await logOf(alex)).toHaveLength(2));
    expect(petOf(alex, "Luna").notes).toBe("Shy");
  });

  test("goes through when Pro is bought while the refusal is on its way", async () => {
    const { sam, alex } = await loseTheRace();
    sam.line.carry = only("push", async (call) => {
      const results = await call.send();
      if (results[0].code !== "pet_limit") return results;
      await buyPro(alex);
      await eventually(() => expect(viewOf(sam).household.proUntil).not.toBeNull());
      return results;
    });
    sam.engine.start();
    await eventually(() => expect(outboxOf(sam)).toEqual([]));
    expect(namesOf(sam)).toContain("Luna");
  });

  test.each([
    ["discarded", (sam) => sam.queueing.discard(failedItemOf(sam).id)],
    ["deleted", (sam) => sam.queueing.removeDocument("pets", petOf(sam, "Luna").id)],
  ])("takes its feedings with it when %s", async (_name, giveUp) => {
    const { sam } = await loseTheRace();
    await sync(sam);
    await giveUp(sam);
    expect([namesOf(sam), outboxOf(sam)]).toEqual([["Milo", "Rex"], []]);
    expect(await logOf(sam)).toHaveLength(1);
  });

  test("is not sent again in a rush when its refusal cannot be saved", async () => {
    const waits = [];
    const { sam } = await loseTheRace({ retryDelay: () => void waits.push("backed off") });
    sam.disk.keysLeft = 0;
    sam.line.calls.length = 0;
    sam.engine.start();
    await eventually(() => expect(waits).toHaveLength(2));
    await sam.store.open();
    await sam.session.connect().then((api) => api.getOffer());
    expect(waits).toHaveLength(2);
    expect(troubleOf(sam)).toBe("cannotSave");
  });
});

describe("a schedule that clashes with another phone's", () => {
  async function clash() {
    const { sam, alex } = await world.couple();
    const atNoon = (label) => ({ id: randomUUID(), label, timeOfDay: "12:00" });
    const [theirs, ours] = [atNoon("Lunch"), atNoon("Snack")];
    await editPet(alex, { slots: [theirs] });
    await sync(alex);
    await editPet(sam, { slots: [ours] });
    await editPet(sam, { notes: "No chicken" });
    await feed(sam, { at: Date.parse("2090-01-01T12:00Z") });
    await sync(sam, alex);
    return { sam, alex, theirs, ours };
  }

  test("fails alone and says why, while the notes and a feeding of that meal get through", async () => {
    const { sam, alex, theirs } = await clash();
    expect(outboxOf(sam)).toMatchObject([
      { failure: { code: "invalid", message: "Another meal is already at this time" } },
    ]);
    expect(petOf(alex).notes).toBe("No chicken");
    expect(await logOf(alex)).toMatchObject([{ slotId: theirs.id }]);
  });

  test("is sent again only on retry, and can no longer be discarded then", async () => {
    const { sam, alex, theirs, ours } = await clash();
    await editPet(alex, { slots: [{ id: theirs.id, active: false }] });
    await sync(alex, sam);
    const { id } = failedItemOf(sam);
    await sam.queueing.retry(id);
    await sam.queueing.discard(id);
    await sync(sam, alex);
    expect(petOf(alex).slots.at(-1)).toMatchObject({ id: ours.id, active: true });
    expect(outboxOf(sam)).toEqual([]);
  });

  test("gives way to the household's when discarded", async () => {
    const { sam, alex } = await clash();
    await sam.queueing.discard(failedItemOf(sam).id);
    expect(petOf(sam)).toEqual(petOf(alex));
  });
});

test("an edit of somebody else's entry fails, and discarding it shows theirs again", async () => {
  const { sam, alex } = await world.couple();
  const event = await feed(sam);
  await sync(sam, alex);
  await alex.feedings.revise(event, { note: "Not mine" });
  await feed(alex);
  await sync(alex, sam);
  expect(failuresOf(alex)).toEqual(["not_author"]);
  expect((await logOf(alex))[0]).toMatchObject({ note: "Not mine", syncState: "failed" });
  await alex.queueing.discard(failedItemOf(alex).id);
  expect(await logOf(alex)).toEqual(await logOf(sam));
  expect(await logOf(sam)).toHaveLength(2);
});

test("an edit that waits for Pro is not overtaken by a later one", async () => {
  const { sam, alex } = await world.couple();
  const [{ id }] = petOf(sam).slots;
  const setLead = (leadMinutes) =>
    sam.queueing.editDocuments("reminderRules", [{ id, slotId: id, leadMinutes }]);
  await buyPro(alex);
  await setLead(5);
  await sync(sam);
  await (await alex.session.connect()).endPurchase();
  await setLead(10);
  await sync(sam);
  expect(failuresOf(sam)).toEqual(["pro_required"]);
  await buyPro(alex);
  await setLead(20);
  await sync(sam, alex);
  expect([viewOf(alex).reminderRules[0].leadMinutes, outboxOf(sam)]).toEqual([20, []]);
});

test("a refused entry goes through once it is corrected", async () => {
  const sam = await world.founder();
  const event = await feed(sam, { at: Date.parse("1999-06-01T07:30Z") });
  await sync(sam);
  expect(failuresOf(sam)).toEqual(["invalid"]);
  await sam.feedings.revise(event, { at: Date.now() });
  await sync(sam);
  expect([outboxOf(sam), (await logOf(sam)).length]).toEqual([[], 1]);
});
