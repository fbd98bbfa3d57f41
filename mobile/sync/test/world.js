import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { readEntries } from "../store/reading.js";
import { createMemoryKeychain, openPhone } from "./device.js";
import { createDisk } from "./disk.js";
import { createLine, SERVER_URL } from "./line.js";
import { startTestServer } from "./server.js";

const GIVE_UP_MS = 15_000;

/** Waits until `check` stops throwing. */
export async function eventually(check) {
  for (const deadline = Date.now() + GIVE_UP_MS; Date.now() < deadline; await sleep(5)) {
    try {
      return await check();
    } catch {
      // Not yet.
    }
  }
  return check();
}

export const viewOf = (phone) => phone.store.getState().view;
export const outboxOf = (phone) => phone.store.getState().outbox;
export const logOf = (phone, range) => readEntries(phone.store.getState(), "events", range);
export const petOf = (phone, name = "Milo") => viewOf(phone).pets.find((pet) => pet.name === name);
export const failuresOf = (phone) => outboxOf(phone).flatMap((item) => item.failure?.code ?? []);

export async function sync(...phones) {
  for (const phone of phones) await phone.engine.syncOnce();
}

export async function addPet(phone, name) {
  const slots = [
    { id: randomUUID(), label: "Breakfast", timeOfDay: "07:30" },
    { id: randomUUID(), label: "Dinner", timeOfDay: "18:00" },
  ];
  await phone.queueing.editDocuments("pets", [{ id: randomUUID(), name, slots }]);
  return petOf(phone, name);
}

export const editPet = (phone, changes, name) =>
  phone.queueing.editDocuments("pets", [{ id: petOf(phone, name).id, ...changes }]);

export async function feed(phone, { name, at = phone.now() } = {}) {
  const [event] = await phone.feedings.log([{ pet: petOf(phone, name), at }]);
  return event;
}

export const buyPro = async (phone) => (await phone.session.connect()).purchase();

export async function join(phone, host, displayName) {
  const { code } = await host.membership.invite();
  await phone.membership.join({ serverUrl: SERVER_URL, displayName, code });
  await sync(phone);
}

/** Gives each test of a file a real server of its own, and phones that reach it. */
export function setUpWorld(serverOptions) {
  const phones = [];
  const world = { newPhone, relaunch, founder, couple };

  /** Passing another phone's `disk` and `keychain` opens a second tab. */
  async function newPhone({
    disk = createDisk(),
    keychain = createMemoryKeychain(),
    ...rest
  } = {}) {
    const line = createLine(world.server);
    const { createApi } = line;
    const device = { storage: disk.open(), keychain, createApi, retryDelay: () => 10, ...rest };
    const phone = { ...(await openPhone(device)), disk, keychain, line };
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

  beforeEach(async () => {
    world.server = await startTestServer(serverOptions);
  });

  afterEach(async () => {
    phones.splice(0).forEach((phone) => phone.engine.stop());
    await world.server.close();
  });

  return world;
}
