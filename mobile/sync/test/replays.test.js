import { LIMITS } from "@pet-feeding-log/rules/limits";
import { editPet, feed, sync } from "./doing.js";
import { drop, only } from "./line.js";
import { logOf, petOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const world = setUpWorld();

/** Syncs, and gives the function that makes the phone's last push arrive again. */
async function syncAndRecord(phone) {
  await sync(phone);
  return phone.line.calls.findLast(({ name }) => name === "push").send;
}

/** Sends the outbox, and hears nothing from the server but the push's answer. */
async function pushOnly(phone) {
  const { carry } = phone.line;
  phone.line.carry = only("pull", drop);
  await expect(sync(phone)).rejects.toThrow("could not be reached");
  phone.line.carry = carry;
}

const settingsOf = (phone, text) => ({
  notes: text,
  slots: [{ id: petOf(phone).slots[0].id, label: text }],
});

function expectSecond(phone) {
  const { notes, slots } = petOf(phone);
  expect(notes).toBe("Second");
  expect(slots[0].versions.map(({ label }) => label)).toEqual(["Breakfast", "First", "Second"]);
}

describe.each([
  ["the same phone", "sam"],
  ["another phone", "alex"],
])("an edit that reaches a restored server again undoes no later one by %s", (_name, who) => {
  async function editOnce() {
    const phones = await world.couple();
    await world.server.backUp();
    await editPet(phones.sam, settingsOf(phones.sam, "First"));
    const replay = await syncAndRecord(phones.sam);
    await sync(phones.alex);
    const editAgain = () => editPet(phones[who], settingsOf(phones[who], "Second"));
    return { ...phones, replay, editAgain };
  }

  test.each(["before", "after"])("when it arrives %s the phones' copies", async (order) => {
    const { sam, alex, replay, editAgain } = await editOnce();
    await editAgain();
    await sync(sam, alex);
    await world.server.restore();
    if (order === "after") await sync(sam, alex);
    await replay();
    await sync(sam, alex, sam);
    expectSecond(sam);
    await world.expectEqualToServer(sam, alex);
  });

  test("that was sent before the restore was noticed", async () => {
    const { sam, alex, replay, editAgain } = await editOnce();
    await world.server.restore();
    await editAgain();
    await pushOnly({ sam, alex }[who]);
    await replay();
    await sync(sam, alex, sam);
    expectSecond(sam);
    await world.expectEqualToServer(sam, alex);
  });
});

test("an edit that its phone never saw confirmed keeps its place when it is sent again", async () => {
  const { sam, alex } = await world.couple();
  await world.server.backUp();
  await editPet(sam, settingsOf(sam, "First"));
  await pushOnly(sam);
  await sync(alex);
  await editPet(alex, settingsOf(alex, "Second"));
  await sync(alex);
  await world.server.restore();
  const again = await world.relaunch(sam);
  await sync(again, alex, again);
  expectSecond(again);
  await world.expectEqualToServer(again, alex);
});

test("a long run of unconfirmed edits that a restore lost ends on the last of them", async () => {
  const sam = await world.founder();
  await world.server.backUp();
  await editPet(sam, { notes: "First" });
  for (let count = 0; count < LIMITS.editsRemembered; count += 1) {
    await editPet(sam, { foodBrand: `Brand ${count}` });
  }
  await pushOnly(sam);
  await world.server.restore();
  await editPet(sam, { notes: "Second" });
  await sync(sam);
  expect(petOf(sam).notes).toBe("Second");
  await world.expectEqualToServer(sam);
});

describe("what a restore lost of a member who has left stays on the other phones", () => {
  test.each([
    ["a move", (alex, event) => alex.feedings.revise(event, { at: Date.parse("2026-03-01") })],
    ["a delete", (alex, event) => alex.queueing.removeEntries("events", [event])],
  ])("%s, when the entry's first push arrives again", async (_name, change) => {
    const { sam, alex } = await world.couple();
    await world.server.backUp();
    const event = await feed(alex, { at: Date.parse("2026-01-31T18:00Z") });
    const replay = await syncAndRecord(alex);
    await change(alex, event);
    await sync(alex, sam);
    const before = await logOf(sam);
    await world.server.restore();
    await sync(sam);
    await replay();
    await sync(sam);
    expect(await logOf(await world.askServer(sam))).toMatchObject([{ fedAt: event.fedAt }]);
    expect(await logOf(sam)).toEqual(before);
  });

  test("a new name, when their removal is sent again", async () => {
    const { sam, alex } = await world.couple();
    const { id } = viewOf(alex).me;
    await world.server.backUp();
    await alex.queueing.editDocuments("members", [{ id, displayName: "Alexandra" }]);
    await sync(alex);
    await alex.membership.leave();
    await sync(sam);
    await world.server.restore();
    await sync(sam);
    expect([viewOf(sam).members.length, viewOf(sam).names.get(id)]).toEqual([1, "Alexandra"]);
  });
});
