import { ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { sqliteStorages } from "../../../backend/test/support/databases.js";
import { createMemoryKeychain, openPhone } from "./device.js";
import { createDisk } from "./disk.js";
import { addPet, join, sync } from "./doing.js";
import { createLine, SERVER_URL } from "./line.js";
import { entriesOf, outboxOf, viewOf } from "./seeing.js";
import { startTestServer } from "./server.js";

/** Gives the ways to make phones that reach `getUrl()`. They stop when their test ends. */
export function setUpPhones(getUrl) {
  const phones = [];
  afterEach(() => phones.splice(0).forEach((phone) => phone.engine.stop()));

  /** Passing another phone's `disk` and `keychain` opens a second tab. `app` is another release. */
  async function newPhone({
    disk = createDisk(),
    keychain = createMemoryKeychain(),
    app,
    ...rest
  } = {}) {
    const line = createLine(getUrl, app);
    const { createApi } = line;
    const device = { storage: disk.open(), keychain, createApi, retryDelay: () => 10, ...rest };
    const phone = { ...(await openPhone(device, app)), app, disk, keychain, line };
    phones.push(phone);
    return phone;
  }

  /** Kills the app, and opens it again on the same device. */
  function relaunch(phone, overrides) {
    phone.engine.stop();
    phone.device.storage.close();
    phone.disk.keysLeft = Infinity;
    return newPhone({ disk: phone.disk, keychain: phone.keychain, ...overrides });
  }

  /** A second phone with all that this one has on disk and in its keychain. */
  async function copyOf(phone) {
    const keychain = createMemoryKeychain(await phone.keychain.read());
    return newPhone({ disk: createDisk(new Map(phone.disk.cells)), keychain });
  }

  /** Runs `work` on copies of a phone, killed after 0, 1, 2… keys. Gives each one, relaunched. */
  async function killedAtEveryKey(phone, work) {
    const survivors = [];
    for (let keys = 0, isDone = false; !isDone; keys += 1) {
      const copy = await copyOf(phone);
      copy.disk.keysLeft = keys;
      isDone = await work(copy).then(
        () => true,
        (error) => error.name !== "SaveError",
      );
      survivors.push(await relaunch(copy));
    }
    expect(survivors.length).toBeGreaterThan(3);
    return survivors;
  }

  /** Sam, with a household and Milo. */
  async function founder(overrides) {
    const sam = await newPhone(overrides);
    await sam.membership.create({ serverUrl: SERVER_URL, displayName: "Sam", timeZone: "UTC" });
    await sync(sam);
    await addPet(sam, "Milo");
    await sync(sam);
    return sam;
  }

  /** Sam and Alex, both up to date. `overrides` are for Sam's phone. */
  async function couple(overrides) {
    const sam = await founder(overrides);
    const alex = await newPhone();
    await join(alex, sam, "Alex");
    await sync(sam);
    return { sam, alex };
  }

  /** What the server holds of this phone's household, as a phone with no past sees it. */
  async function askServer({ keychain }) {
    const newcomer = await newPhone({ keychain });
    await sync(newcomer);
    return newcomer;
  }

  async function expectEqualToServer(...compared) {
    const contentsOf = async (phone) => {
      const { household, pets, medications, members } = viewOf(phone);
      const log = await Promise.all(ENTRY_COLLECTIONS.map((name) => entriesOf(phone, name)));
      return { household, pets, medications, members, log, outbox: outboxOf(phone) };
    };
    const expected = await contentsOf(await askServer(compared[0]));
    for (const phone of compared) expect(await contentsOf(phone)).toEqual(expected);
  }

  return {
    newPhone,
    relaunch,
    copyOf,
    killedAtEveryKey,
    founder,
    couple,
    askServer,
    expectEqualToServer,
  };
}

/** Gives each test a real server of its own, on SQLite by default, and phones that reach it. */
export function setUpWorld({ newStorage = sqliteStorages(), now, startFirst } = {}) {
  const world = setUpPhones(() => world.server.getUrl());
  beforeEach(async () => {
    world.server = await startTestServer(newStorage, { now }, startFirst);
  });
  afterEach(() => world.server.close());
  return world;
}
