import { millisecondsInDay } from "date-fns/constants";
import { readRecent } from "../store/reading.js";
import { createDisk } from "./disk.js";
import { addPet, editPet, feed, sync } from "./doing.js";
import { SERVER_URL as serverUrl } from "./line.js";
import { eventually, householdKeysOf, logOf, outboxOf, petOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const world = setUpWorld();
const { copyOf, killedAtEveryKey } = world;

describe("a tap", () => {
  test("writes one key, and survives the app being killed as soon as it shows", async () => {
    const sam = await world.founder();
    sam.disk.keysWritten.length = 0;
    let diskWhenShown;
    sam.store.subscribe(() => (diskWhenShown ??= new Map(sam.disk.cells)));
    const { id } = await feed(sam);
    expect(sam.disk.keysWritten).toEqual([`log/outbox/events.${id}`]);

    const again = await world.newPhone({ disk: createDisk(diskWhenShown), keychain: sam.keychain });
    expect(await logOf(again)).toMatchObject([{ id, syncState: "pending" }]);
  });

  test("that cannot be saved says so, never shows as fed, and can be made again", async () => {
    const sam = await world.founder();
    sam.disk.keysLeft = 0;
    await expect(feed(sam)).rejects.toThrow("This phone could not save.");
    expect((await readRecent(sam.store.getState(), Date.now())).events).toEqual([]);
    sam.disk.keysLeft = Infinity;
    await feed(sam);
    await sync(sam);
    expect(await logOf(sam)).toHaveLength(1);
  });

  test("for two pets is saved for both or for neither", async () => {
    const sam = await world.founder();
    await addPet(sam, "Luna");
    const feedings = viewOf(sam).pets.map((pet) => ({ pet, at: Date.now() }));
    const survivors = await killedAtEveryKey(sam, (copy) => copy.feedings.log(feedings));
    const logs = await Promise.all(survivors.map((survivor) => logOf(survivor)));
    expect(logs.map((log) => log.length)).toEqual([0, 0, 0, 2]);
  });
});

describe("an app killed between any two keys", () => {
  test("of a sync ends equal to the server", async () => {
    const { sam, alex } = await world.couple();
    const moved = await feed(alex, { at: Date.now() - 90 * millisecondsInDay });
    await sync(alex, sam);
    await alex.feedings.revise(moved, { at: Date.now() });
    await addPet(alex, "Luna");
    await feed(alex, { name: "Luna" });
    await editPet(sam, { notes: "No chicken" });
    await feed(sam);
    await sync(await copyOf(sam), alex);

    for (const survivor of await killedAtEveryKey(sam, sync)) {
      await sync(survivor);
      expect([viewOf(survivor).pets, outboxOf(survivor)]).toEqual([viewOf(alex).pets, []]);
      expect(await logOf(survivor)).toEqual(await logOf(alex));
    }
    expect(await logOf(alex)).toHaveLength(3);
  });

  test("of taking in a moved entry shows it once, with no connection", async () => {
    const { sam, alex } = await world.couple();
    const [then, now] = [Date.parse("2026-01-31T18:00Z"), Date.parse("2026-02-01T07:30Z")];
    const moved = await feed(alex, { at: then });
    await sync(alex, sam);
    await alex.feedings.revise(moved, { at: now });
    await sync(alex);

    const times = new Set();
    for (const survivor of await killedAtEveryKey(sam, sync)) {
      const log = await logOf(survivor);
      expect(log).toMatchObject([{ id: moved.id }]);
      times.add(Date.parse(log[0].fedAt));
    }
    expect([...times]).toEqual([then, now]);
  });

  test("of a sync still notices a restore to just before it", async () => {
    const sam = await world.founder();
    await world.server.backUp();
    await feed(sam);
    for (const survivor of await killedAtEveryKey(sam, sync)) {
      await world.server.restore();
      await sync(survivor);
      expect(await logOf(await world.askServer(sam))).toHaveLength(1);
    }
  });

  test("of mending a restored server still mends it", async () => {
    const sam = await world.founder();
    await world.server.backUp();
    await addPet(sam, "Luna");
    await feed(sam, { name: "Luna" });
    await sync(sam);
    const restoreAndSync = (phone) => world.server.restore().then(() => sync(phone));

    for (const survivor of await killedAtEveryKey(sam, restoreAndSync)) {
      await restoreAndSync(survivor);
      expect(await logOf(await world.askServer(sam))).toMatchObject([
        { petId: petOf(sam, "Luna").id },
      ]);
    }
  });

  test("of clearing itself finishes that, and takes nothing to its next household", async () => {
    const { sam, alex } = await world.couple();
    await feed(alex);
    await sam.membership.removeMember(viewOf(alex).me.id);
    for (const survivor of await killedAtEveryKey(alex, sync)) {
      await expect(sync(survivor)).rejects.toThrow();
      expect(await householdKeysOf(survivor)).toEqual([]);
      await survivor.membership.create({ serverUrl, displayName: "Alex", timeZone: "UTC" });
      await sync(survivor);
      expect([viewOf(survivor).pets, outboxOf(survivor)]).toEqual([[], []]);
    }
  });
});

describe.each([
  ["that hear of each other's writes", true],
  ["that do not", false],
])("two tabs %s", (_name, tellsTabs) => {
  async function openTabs() {
    const { sam, alex } = await world.couple();
    sam.disk.tellsTabs = tellsTabs;
    const tabs = [sam, await world.newPhone({ disk: sam.disk, keychain: sam.keychain })];
    return { tabs, alex };
  }

  test("lose and double nothing while both log and sync", async () => {
    const { tabs, alex } = await openTabs();
    tabs.forEach((tab) => tab.engine.start());
    for (let turn = 0; turn < 10; turn += 1) {
      await Promise.all([...tabs, alex].map((phone) => feed(phone)));
      await sync(alex);
    }
    await eventually(async () => {
      await sync(alex);
      const log = await logOf(alex);
      expect(log).toHaveLength(30);
      for (const tab of tabs) expect(await logOf(tab)).toEqual(log);
    });
  });

  test("build on each other's edits of one entry", async () => {
    const { tabs, alex } = await openTabs();
    const event = await feed(tabs[0]);
    await tabs[1].feedings.revise(event, { note: "From the other tab" });
    await tabs[0].feedings.revise(event, { appetite: "some" });
    await sync(...tabs, alex);
    expect(await logOf(alex)).toMatchObject([{ note: "From the other tab", appetite: "some" }]);
  });

  test("both go on after one of them takes a new token", async () => {
    const { tabs, alex } = await openTabs();
    const recoveryKey = await tabs[0].membership.getRecoveryKey();
    await tabs[0].membership.recover({ serverUrl, recoveryKey });
    tabs[1].engine.start();
    await feed(tabs[1]);
    await eventually(() => expect(outboxOf(tabs[1])).toEqual([]));
    await sync(alex);
    expect(await logOf(alex)).toHaveLength(1);
  });
});

test("a tab shows what another logged offline, even one in the middle of reading", async () => {
  const sam = await world.founder();
  const storage = sam.disk.open();
  let interruption = null;
  const read = async (keys) => {
    const values = await storage.read(keys);
    await interruption?.();
    return values;
  };
  const tab = await world.newPhone({ storage: { ...storage, read }, keychain: sam.keychain });
  interruption = () => {
    interruption = null;
    return feed(sam);
  };
  await feed(sam);
  await eventually(async () => expect(await logOf(tab)).toHaveLength(2));
});
