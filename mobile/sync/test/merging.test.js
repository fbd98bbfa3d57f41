import { randomUUID } from "node:crypto";
import { findRule } from "@pet-feeding-log/rules/reminders/rule";
import { buyPro, editPet, feed, sync } from "./doing.js";
import { logOf, outboxOf, petOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const world = setUpWorld();
const pushesOf = (phone) => phone.line.calls.filter(({ name }) => name === "push");

async function replayEveryPush(phone) {
  for (const call of pushesOf(phone).reverse()) await call.send();
}

describe("pets", () => {
  test("merge by field", async () => {
    const { sam, alex } = await world.couple();
    await editPet(sam, { portionAmount: 0.5 });
    await editPet(alex, { notes: "No chicken" });
    await sync(sam, alex, sam);
    expect(petOf(sam)).toMatchObject({ portionAmount: 0.5, notes: "No chicken" });
    expect(petOf(alex)).toEqual(petOf(sam));
  });

  test("merge by slot, and by setting within a slot", async () => {
    const { sam, alex } = await world.couple();
    const [breakfast, dinner] = petOf(sam).slots;
    await editPet(sam, { slots: [{ id: breakfast.id, timeOfDay: "08:00" }] });
    await editPet(alex, { slots: [{ id: breakfast.id, label: "Morning" }] });
    await editPet(alex, { slots: [{ id: dinner.id, timeOfDay: "19:00" }] });
    await sync(sam, alex, sam);
    expect(petOf(sam).slots).toMatchObject([
      { label: "Morning", timeOfDay: "08:00" },
      { label: "Dinner", timeOfDay: "19:00" },
    ]);
    expect(petOf(alex)).toEqual(petOf(sam));
  });

  test("keep the reminder rule of a meal that two phones added", async () => {
    const { sam, alex } = await world.couple();
    await buyPro(sam);
    const [first, id] = [randomUUID(), randomUUID()];
    await editPet(sam, { slots: [{ id: first, label: "Lunch", timeOfDay: "12:30" }] });
    await editPet(alex, { slots: [{ id, label: "Lunch", timeOfDay: "12:30" }] });
    await alex.queueing.editDocuments("reminderRules", [{ id, slotId: id, leadMinutes: 15 }]);
    await sync(sam, alex, sam);
    const [, , lunch, ...others] = petOf(sam).slots;
    expect([outboxOf(alex), others]).toEqual([[], []]);
    expect(findRule(viewOf(sam).reminderRules, lunch.id, lunch.aliases).leadMinutes).toBe(15);
  });

  test("take the edit that arrives last, whatever the phones' clocks say", async () => {
    const { sam, alex } = await world.couple({ now: () => Date.now() + 86_400_000 });
    await editPet(sam, { notes: "From a phone a day ahead" });
    await editPet(alex, { notes: "Arrived last" });
    await sync(sam, alex, sam);
    expect(petOf(sam).notes).toBe("Arrived last");
  });

  test.each(["before", "after"])("stay deleted when an edit arrives %s", async (order) => {
    const { sam, alex } = await world.couple();
    await sam.queueing.removeDocument("pets", petOf(sam).id);
    await editPet(alex, { notes: "Too late" });
    await feed(alex);
    await (order === "before" ? sync(alex, sam, alex) : sync(sam, alex, sam));
    expect([viewOf(sam).pets, viewOf(alex).pets, outboxOf(alex)]).toEqual([[], [], []]);
  });

  test("keep a later edit when an earlier one is replayed", async () => {
    const { sam, alex } = await world.couple();
    await editPet(sam, { notes: "First" });
    await sync(sam, alex);
    await editPet(alex, { name: "Miles", notes: "Second" });
    await sync(alex);
    const before = viewOf(alex).pets;
    await replayEveryPush(sam);
    await sync(alex);
    expect(before).toMatchObject([{ name: "Miles", notes: "Second" }]);
    expect(viewOf(alex).pets).toEqual(before);
  });
});

describe("entries", () => {
  test("are neither doubled, reverted nor revived by a replay", async () => {
    const { sam, alex } = await world.couple();
    const [edited, deleted] = [await feed(sam), await feed(sam)];
    await sync(sam);
    await sam.feedings.revise(edited, { note: "Ate slowly" });
    await sam.queueing.removeEntries("events", [deleted]);
    await sync(sam);
    await replayEveryPush(sam);
    await sync(alex);
    expect(await logOf(alex)).toMatchObject([{ id: edited.id, note: "Ate slowly" }]);
  });

  test("stay deleted, and undoing the delete logs a copy under a new id", async () => {
    const { sam, alex } = await world.couple();
    const event = await feed(sam);
    await sam.queueing.removeEntries("events", [event]);
    await sync(sam);
    await sam.feedings.revise(event, { note: "Too late" });
    expect([await logOf(sam), outboxOf(sam)]).toEqual([[], []]);

    await sam.queueing.restoreEntry("events", event);
    await sync(sam, alex);
    const [copy, ...others] = await logOf(alex);
    // When it was first logged decides which dose a giving is for, so the copy keeps that too.
    expect([copy.fedAt, copy.createdAt, others]).toEqual([event.fedAt, event.createdAt, []]);
    expect(copy.id).not.toBe(event.id);
  });

  test("keep an edit made while the first version was on its way", async () => {
    const { sam, alex } = await world.couple();
    const event = await feed(sam);
    sam.line.carry = async (call) => {
      const answer = await call.send();
      if (call.args[1]?.[0].revision === 0) await sam.feedings.revise(event, { note: "Late" });
      return answer;
    };
    await sync(sam, alex);
    expect(await logOf(alex)).toMatchObject([{ note: "Late" }]);
  });

  test("are in one month only after moving, also on a phone that missed a move", async () => {
    const { sam, alex } = await world.couple();
    const event = await feed(sam, { at: Date.parse("2026-01-31T18:00Z") });
    await sync(sam, alex);
    for (const time of ["2026-02-01T07:30Z", "2026-03-01T07:30Z"]) {
      // Each edit starts from the copy that a screen showed before any move.
      await sam.feedings.revise(event, { at: Date.parse(time) });
      expect(await logOf(sam)).toHaveLength(1);
      await sync(sam);
    }
    await sync(alex);
    const moved = [{ id: event.id, fedAt: "2026-03-01T07:30:00.000Z", mealDate: "2026-03-01" }];
    expect([await logOf(sam), await logOf(alex)]).toMatchObject([moved, moved]);
    expect(outboxOf(sam)).toEqual([]);
  });
});
