import { randomUUID } from "node:crypto";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { editPet, feed, join, sync } from "./doing.js";
import { withImpostor } from "./impostor.js";
import { deliver, drop, only } from "./line.js";
import { eventually, failuresOf, logOf, outboxOf, petOf, troubleOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

// States in which a phone could otherwise stay for good.

const world = setUpWorld();

test("months that an entry never was in cost a bounded number of writes", async () => {
  const { sam, alex } = await world.couple();
  await feed(sam);
  await sync(sam);
  const formerMonths = Array.from({ length: 1200 }, (_, at) =>
    toIso(Date.UTC(2000, at)).slice(0, 7),
  );
  alex.line.carry = only("pull", async (call) => {
    const answer = await call.send();
    return { ...answer, events: answer.events.map((event) => ({ ...event, formerMonths })) };
  });
  alex.disk.keysWritten.length = 0;
  await sync(alex);
  expect(alex.disk.keysWritten.length).toBeLessThanOrEqual(LIMITS.formerMonths + 2);
  expect(await logOf(alex)).toHaveLength(1);
});

test("an entry moved through more months than the server allows can still be deleted", async () => {
  const { sam, alex } = await world.couple();
  const event = await feed(sam);
  for (let month = 0; month < LIMITS.formerMonths + 4; month += 1) {
    await sam.feedings.revise(event, { at: Date.UTC(2020, month) });
    await sync(sam, ...(month % 9 === 0 ? [alex] : []));
  }
  expect(failuresOf(sam)).toEqual(["limit_reached"]);
  await sam.queueing.removeEntries("events", [event]);
  await sync(sam, alex);
  expect([outboxOf(sam), await logOf(sam), await logOf(alex)]).toEqual([[], [], []]);
});

test("the address can be changed offline, and the token then goes only there", async () => {
  const sam = await world.founder();
  const tab = await world.newPhone({ disk: sam.disk, keychain: sam.keychain });
  const moved = "http://moved.test";
  for (const phone of [sam, tab]) {
    phone.line.carry = (call) => (call.serverUrl === moved ? deliver : drop)(call);
    phone.engine.start();
  }
  await feed(sam);
  await eventually(() => expect(troubleOf(sam)).toBe("unreachable"));

  await sam.session.changeAddress(moved);
  await eventually(() =>
    expect([outboxOf(sam), troubleOf(sam), troubleOf(tab)]).toEqual([[], null, null]),
  );
  const reinstalled = await world.newPhone({ keychain: sam.keychain });
  await sync(reinstalled);
  expect([...new Set(reinstalled.line.calls.map((call) => call.serverUrl))]).toEqual([moved]);
});

test("a keychain that cannot be read leads to Reconnect, after which the feedings go", async () => {
  const { sam, alex } = await world.couple();
  let isReadable = false;
  const keychain = {
    ...alex.keychain,
    read: () =>
      isReadable ? alex.keychain.read() : Promise.reject(new Error("Decryption failed")),
    write: (credentials) => alex.keychain.write(credentials).then(() => (isReadable = true)),
  };
  const transferred = await world.relaunch(alex, { keychain });
  const { id } = await feed(transferred);
  transferred.engine.start();
  await eventually(() => expect(troubleOf(transferred)).toBe("unrecognised"));
  await join(transferred, sam, "Alex");
  await sync(sam);
  expect(await logOf(sam)).toMatchObject([{ id }]);
});

test.each([
  ["offline", false],
  ["unreachable", true],
])("no answer is %s when the device's having a network is %s", async (trouble, hasNetwork) => {
  const sam = await world.founder({ isOnline: async () => hasNetwork });
  await withImpostor(
    (request) => request.socket.destroy(),
    async (url) => {
      sam.line.carry = (call) => call.send({ url });
      await expect(sam.membership.invite()).rejects.toMatchObject({ trouble });
      sam.engine.start();
      await eventually(() => expect(troubleOf(sam)).toBe(trouble));
    },
  );
});

describe("a new meal that clashes with another phone's", () => {
  async function addSnackAtLunchTime() {
    const { sam, alex } = await world.couple();
    const [lunch, snack] = ["Lunch", "Snack"].map((label) => {
      return { id: randomUUID(), label, timeOfDay: "12:00" };
    });
    await editPet(alex, { slots: [lunch] });
    await sync(alex);
    await editPet(sam, { slots: [snack] });
    return { sam, alex, snack };
  }

  const activeMealsOf = (phone) =>
    petOf(phone).slots.flatMap((slot) => (slot.active ? `${slot.label} ${slot.timeOfDay}` : []));

  describe.each([
    ["after it is refused", sync],
    ["before it is sent", () => {}],
  ])("is put right %s", (_name, meanwhile) => {
    test.each([
      ["by moving it", { timeOfDay: "15:00" }, ["Snack 15:00"]],
      ["by removing it", { active: false }, []],
    ])("%s", async (_how, fix, added) => {
      const { sam, alex, snack } = await addSnackAtLunchTime();
      await meanwhile(sam);
      await editPet(sam, { slots: [{ id: snack.id, ...fix }] });
      sam.engine.start();
      await eventually(() => expect([outboxOf(sam), failuresOf(sam)]).toEqual([[], []]));
      await sync(alex);
      expect(activeMealsOf(alex)).toEqual([
        "Breakfast 07:30",
        "Dinner 18:00",
        "Lunch 12:00",
        ...added,
      ]);
    });
  });
});
