import { randomUUID } from "node:crypto";
import { describePetDay } from "@pet-feeding-log/rules/meals/petDay";
import { likelyTimeOf } from "@pet-feeding-log/rules/schedule/clock";
import { readRecent } from "../store/reading.js";
import { buyPro, editPet, feed, join, sync } from "./doing.js";
import { drop } from "./line.js";
import { logOf, petOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const HOUR = 3_600_000;
const at = (moment) => Date.parse(`2027-${moment}Z`);

let realNow;
beforeEach(() => void (realNow = at("01-12T05:00")));
const now = () => realNow;
const world = setUpWorld({ now });

/** Sam and Alex, whose clocks are right unless Sam's is set to run fast. */
async function couple(fastBy = 0) {
  const sam = await world.founder({ now: () => realNow + fastBy });
  const alex = await world.newPhone({ now });

  await join(alex, sam, "Alex");
  await sync(alex, sam);
  return { sam, alex };
}

async function cardOf(phone) {
  const recent = await readRecent(phone.store.getState(), phone.now());
  return describePetDay({ ...viewOf(phone), ...recent, pet: petOf(phone), now: phone.now() });
}

async function check(phone) {
  const [reason] = await phone.feedings.check([{ pet: petOf(phone), at: phone.now() }]);
  return reason;
}

const editSlot = (phone, index, settings) =>
  editPet(phone, { slots: [{ id: petOf(phone).slots[index].id, ...settings }] });

describe("what was served", () => {
  const wet = [{ food: "Tuna", amount: 0.5, unit: "can" }];
  const dry = [{ food: "Kibble", amount: 25, unit: "g" }];

  async function afterDinner() {
    const { sam, alex } = await couple();
    await editSlot(sam, 0, { servings: wet });
    await editSlot(sam, 1, { servings: dry });
    realNow = at("01-12T18:05");
    return { sam, alex, event: await feed(sam) };
  }

  test("stays with a feeding when its meal is edited", async () => {
    const { sam, alex } = await afterDinner();
    await editSlot(sam, 1, { servings: wet });
    await sync(sam, alex);
    expect(await logOf(alex)).toMatchObject([{ served: dry }]);
  });

  test("follows the feeding to another meal, unless its author changed it", async () => {
    const { sam, event } = await afterDinner();
    const [moved] = await sam.feedings.revise(event, { at: at("01-12T07:35") });
    expect(moved.served).toEqual(wet);
    expect((await cardOf(sam)).meals.map(({ status }) => status)).toEqual(["fed", "due"]);

    const served = [{ ...wet[0], amount: 1 }];
    const [changed] = await sam.feedings.revise(moved, { served });
    expect(await sam.feedings.revise(changed, { at: realNow })).toMatchObject([{ served }]);
  });
});

test("a treat reaches the other phone as a treat, with no meal, and stops nobody", async () => {
  const { sam, alex } = await couple();
  realNow = at("01-12T17:40");
  const [{ id }] = await sam.feedings.treat({ pet: petOf(sam), at: realNow });
  await sync(sam, alex);
  expect(await cardOf(alex)).toMatchObject({ treats: [{ id, slotId: null }], lastFeeding: null });
  expect(await check(alex)).toBeNull();
});

test("late news is told only to the phone that logged second, until it removes its entry", async () => {
  const { sam, alex } = await couple();
  realNow = at("01-12T09:05");
  const first = await feed(sam);
  realNow = at("01-12T09:10");
  const second = await feed(alex);
  expect(await alex.feedings.recheck(second)).toBeNull();
  await sync(sam, alex, sam);

  expect(await alex.feedings.recheck(second)).toMatchObject({ event: { id: first.id } });
  expect(await sam.feedings.recheck(first)).toBeNull();
  await alex.queueing.removeEntries("events", [second]);
  expect(await alex.feedings.recheck(second)).toBeNull();
});

test("the guard says that a pet is gone when another phone has deleted it", async () => {
  const { sam, alex } = await couple();
  const pet = petOf(alex);
  await sam.queueing.removeDocument("pets", pet.id);
  await sync(sam, alex);
  expect(await alex.feedings.check([{ pet, at: realNow }])).toMatchObject([{ type: "gone" }]);
});

test("a feeding on a clock 11 hours fast is asked about, and its likely time can be taken", async () => {
  const { sam, alex } = await couple(11 * HOUR);
  realNow = at("01-12T07:40");
  const event = await feed(sam);
  await sync(sam, alex);
  expect(await check(alex)).toMatchObject({ event: { id: event.id } });

  await sam.feedings.revise(event, { at: likelyTimeOf(event) });
  await sync(sam, alex);
  const { meals, lastFeeding } = await cardOf(alex);
  expect([meals.map(({ status }) => status), likelyTimeOf(lastFeeding)]).toEqual([
    ["fed", "due"],
    null,
  ]);
});

test("a meal every 90 days is counted from a feeding that is months back", async () => {
  const { sam } = await couple();
  await editSlot(sam, 0, { everyDays: 90 });
  await editSlot(sam, 1, { active: false });
  const { id } = await feed(sam);
  await sync(sam);
  sam.line.carry = drop;

  realNow = at("04-01T12:00");
  expect(await check(sam)).toMatchObject({ event: { id }, nextDueDate: "2027-04-12" });
  realNow = at("04-20T12:00");
  expect(await check(sam)).toBeNull();
  expect((await cardOf(sam)).meals).toMatchObject([{ status: "due", dueDate: "2027-04-12" }]);
});

describe("doses", () => {
  async function onInsulin() {
    const { sam, alex } = await couple();
    await buyPro(sam);
    const insulin = { name: "Insulin", dose: "2 units", times: ["08:00"], startDate: "2027-01-01" };
    await sam.queueing.editDocuments("medications", [
      { id: randomUUID(), petId: petOf(sam).id, ...insulin },
    ]);
    await sync(sam, alex);
    realNow = at("01-12T08:02");
    const [dose] = (await cardOf(sam)).doses;
    return { sam, alex, giving: { medication: viewOf(sam).medications[0], dose, at: realNow } };
  }

  test("a giving keeps its dose when the medication's changes", async () => {
    const { sam, alex, giving } = await onInsulin();
    await sam.doses.log([giving]);
    realNow += HOUR;
    await sam.queueing.editDocuments("medications", [
      { id: giving.medication.id, dose: "3 units" },
    ]);
    await sync(sam, alex);
    expect((await cardOf(alex)).doses).toMatchObject([{ givings: [{ dose: "2 units" }] }]);
    expect(await alex.doses.check([giving])).toMatchObject([{ type: "given" }]);
  });

  test("one that was withheld on another phone is late news, with its reason", async () => {
    const { sam, alex, giving } = await onInsulin();
    await sam.doses.withhold(giving.dose, "Did not eat");
    const [given] = await alex.doses.log([giving]);
    await sync(sam, alex);
    expect(await alex.doses.recheck(given)).toMatchObject({ withheld: { note: "Did not eat" } });
  });
});
