import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { jest } from "@jest/globals";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { millisecondsInDay } from "date-fns/constants";
import { isHistoryWhole } from "../store/reading.js";
import { editPet, feed, join, sync } from "./doing.js";
import { withImpostor } from "./impostor.js";
import { deliver, drop, only } from "./line.js";
import { eventually, failuresOf, logOf, outboxOf, petOf, troubleOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

// States in which a phone could otherwise stay for good.

const world = setUpWorld();
const isWhole = (phone) => isHistoryWhole(phone.store.getState());

afterEach(() => jest.useRealTimers());

describe("on a slow link", () => {
  /** Runs a sync whose first request `serve(response, pass)` answers, as the clock is moved by hand. */
  async function syncSlowly(phone, serve) {
    let outcome;
    await withImpostor(
      () => {},
      async (url, impostor) => {
        phone.line.carry = (call) => {
          phone.line.carry = deliver;
          return call.send({ url });
        };
        jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
        const syncing = sync(phone).then(
          () => "synced",
          (error) => error.trouble,
        );
        const [, response] = await once(impostor, "request");
        // Both ends are in this process, so a turn of its event loop delivers what was written.
        const pass = async (ms) => {
          await sleep(1);
          await sleep(1);
          await jest.advanceTimersByTimeAsync(ms);
        };
        await serve(response, pass);
        outcome = await syncing;
      },
    );
    return outcome;
  }

  async function firstAnswerFor(sam) {
    const newcomer = await world.newPhone({ keychain: sam.keychain });
    const answer = await (await newcomer.session.connect()).pull({ recent: true });
    return { newcomer, pieces: JSON.stringify(answer).match(/.{1,400}/g) };
  }

  test("an answer that is still arriving is waited for", async () => {
    const { newcomer, pieces } = await firstAnswerFor(await world.founder());
    expect(pieces.length).toBeGreaterThan(2);
    const outcome = await syncSlowly(newcomer, async (response, pass) => {
      for (const piece of pieces) {
        response.write(piece);
        await pass(7000);
      }
      response.end();
    });
    expect([outcome, petOf(newcomer).name]).toEqual(["synced", "Milo"]);
  });

  test("an answer that has stopped arriving is given up", async () => {
    const { newcomer, pieces } = await firstAnswerFor(await world.founder());
    const outcome = await syncSlowly(newcomer, async (response, pass) => {
      response.write(pieces[0]);
      await pass(8000);
    });
    expect(outcome).toBe("unreachable");
  });

  test("a large push is given the time that it takes to send", async () => {
    const sam = await world.founder();
    const draft = { petId: petOf(sam).id, fedAt: toIso(Date.now()), note: "n".repeat(LIMITS.note) };
    const events = await sam.queueing.addEntries("events", Array(200).fill(draft));
    const outcome = await syncSlowly(sam, async (response, pass) => {
      await pass(20_000);
      response.end(JSON.stringify({ results: events.map(() => ({ status: 200 })) }));
    });
    expect(outcome).toBe("synced");
  });
});

describe("damaged storage", () => {
  function damage({ disk }, keyPart, change = (text) => text.slice(0, -9)) {
    const cell = [...disk.cells.keys()].find((name) => name.includes(keyPart));
    disk.cells.set(cell, change(disk.cells.get(cell)));
  }

  async function withTwoMonths() {
    const { sam, alex } = await world.couple();
    const old = await feed(sam, { at: Date.now() - 70 * millisecondsInDay });
    const recent = await feed(sam);
    await sync(sam, alex);
    return { sam, alex, old, recent };
  }

  test.each([
    ["cut short", undefined],
    ["not a list", () => "{}"],
    ["with a row that is no entry", (text) => text.replace("[", "[null,")],
  ])("a month that is %s reads as incomplete, and is fetched again", async (_name, change) => {
    const { sam, old, recent } = await withTwoMonths();
    damage(sam, old.fedAt.slice(0, 7), change);
    const again = await world.relaunch(sam);
    expect(await logOf(again)).toMatchObject([{ id: recent.id }]);
    await eventually(() => expect(isWhole(again)).toBe(false));

    again.engine.start();
    await eventually(() => expect([isWhole(again), troubleOf(again)]).toEqual([true, null]));
    expect(await logOf(again)).toMatchObject([{ id: old.id }, { id: recent.id }]);
  });

  test("a month into which news is filed is fetched again, wherever the app is killed", async () => {
    const { sam, alex, recent } = await withTwoMonths();
    await feed(alex, { at: Date.parse(recent.fedAt) });
    await sync(alex);
    damage(sam, recent.fedAt.slice(0, 7));
    for (const survivor of await world.killedAtEveryKey(sam, sync)) {
      await sync(survivor);
      expect(await logOf(survivor)).toEqual(await logOf(alex));
    }
  });

  test.each(["account", "documents", "position", "format"])(
    "the %s is put right, and what was unsent is sent",
    async (name) => {
      const { sam } = await withTwoMonths();
      await feed(sam);
      damage(sam, `log/${name}@`, () => "{");
      const again = await world.relaunch(sam);
      await sync(again);
      expect(await logOf(again)).toHaveLength(3);
      await world.expectEqualToServer(again);
    },
  );
});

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

test("two devices of one member that revise an entry at once both keep their change", async () => {
  const sam = await world.founder();
  const event = await feed(sam);
  const tablet = await world.newPhone();
  await tablet.membership.addDevice(await sam.membership.createDeviceLink());
  await sync(sam, tablet);
  await sam.feedings.revise(event, { note: "Slowly" });
  await tablet.feedings.revise(event, { appetite: "some" });
  await sync(sam, tablet, sam);
  expect(await logOf(sam)).toMatchObject([{ note: "Slowly", appetite: "some" }]);
  await world.expectEqualToServer(sam, tablet);
});

test("a phone that a restored server turns away keeps all that the server lacks", async () => {
  const { sam, alex } = await world.couple();
  await world.server.backUp();
  await feed(sam);
  await sync(sam);
  await world.server.restore();
  await alex.membership.removeMember(viewOf(sam).me.id);
  await feed(sam);
  sam.engine.start();
  await eventually(() => expect(troubleOf(sam)).toBe("unrecognised"));
  await expect(sync(sam)).rejects.toMatchObject({ code: "server_restored" });
  expect(await logOf(sam)).toHaveLength(2);
});

test("a repeated removal also removes whomever that member let in after the restore", async () => {
  const { sam, alex } = await world.couple();
  await world.server.backUp();
  await sam.membership.removeMember(viewOf(alex).me.id);
  await sync(sam);
  await world.server.restore();
  await join(await world.newPhone(), alex, "Also Alex");
  await alex.membership.leave();
  await sync(sam);
  expect([viewOf(sam).members.map((one) => one.displayName), outboxOf(sam)]).toEqual([["Sam"], []]);
});
