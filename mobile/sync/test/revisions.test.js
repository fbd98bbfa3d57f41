import { LIMITS } from "@pet-feeding-log/rules/limits";
import { feed, sync } from "./doing.js";
import { deliver, drop, only } from "./line.js";
import { logOf, outboxOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

// Several devices of one member revise the same entry, each before it has heard of the others.

const world = setUpWorld();

async function oneFeedingOnThreeDevices() {
  const phone = await world.founder();
  const event = await feed(phone);
  const [tablet, laptop] = [await world.newPhone(), await world.newPhone()];
  for (const device of [tablet, laptop]) {
    await device.membership.addDevice(await phone.membership.createDeviceLink());
  }
  await sync(phone, tablet, laptop);
  async function revise(device, ...changes) {
    for (const change of changes) await device.feedings.revise(event, change);
  }
  return { phone, tablet, laptop, event, revise };
}

const notes = (count) => Array.from({ length: count }, (_, at) => ({ note: `Note ${at + 1}` }));
const appetites = (count) => Array(count).fill({ appetite: "some" });

test.each([
  [1, 1],
  [1, 3],
  [3, 1],
  [2, LIMITS.revisionsRemembered + 2],
])("both changes stay when one makes %d revisions and the other %d", async (first, second) => {
  const { phone, tablet, revise } = await oneFeedingOnThreeDevices();
  await revise(phone, ...notes(first));
  await revise(tablet, ...appetites(second));
  await sync(phone, tablet, phone);
  expect(await logOf(phone)).toMatchObject([{ note: `Note ${first}`, appetite: "some" }]);
  await world.expectEqualToServer(phone, tablet);
});

test("a change stays when it is overtaken a second time", async () => {
  const { phone, tablet, laptop, revise } = await oneFeedingOnThreeDevices();
  await revise(phone, { note: "Slowly" });
  await revise(tablet, { appetite: "some" });
  await revise(laptop, { fedBy: "Grandma" });
  await sync(phone);
  let pushes = 0;
  tablet.line.carry = only("push", (call) => (++pushes > 1 ? drop() : deliver(call)));
  await expect(sync(tablet)).rejects.toThrow();
  tablet.line.carry = deliver;

  await sync(laptop, tablet, phone, laptop);
  expect(await logOf(phone)).toMatchObject([
    { note: "Slowly", appetite: "some", fedBy: "Grandma" },
  ]);
  await world.expectEqualToServer(phone, tablet, laptop);
});

test("a change that was stored is not made again after another device has undone it", async () => {
  const { phone, tablet, revise } = await oneFeedingOnThreeDevices();
  await revise(phone, { appetite: "some" });
  phone.line.carry = only("pull", drop);
  await expect(sync(phone)).rejects.toThrow();
  await sync(tablet);
  await revise(tablet, { appetite: null });
  await sync(tablet);

  const again = await world.relaunch(phone);
  await sync(again);
  expect([(await logOf(again))[0].appetite, outboxOf(again)]).toEqual([undefined, []]);
});

test("a delete wins over revisions that it has not heard of", async () => {
  const { phone, tablet, laptop, event, revise } = await oneFeedingOnThreeDevices();
  await revise(phone, ...notes(3));
  await tablet.queueing.removeEntries("events", [event]);
  await revise(laptop, ...appetites(5));
  await sync(phone, tablet, laptop, phone);
  expect(await logOf(phone)).toEqual([]);
  await world.expectEqualToServer(phone, tablet, laptop);
});
