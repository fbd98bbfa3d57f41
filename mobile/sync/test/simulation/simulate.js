import { setImmediate as nextTurn } from "node:timers/promises";
import { ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { buyPro, sync } from "../doing.js";
import { deliver, loseAnswer, SERVER_URL as serverUrl } from "../line.js";
import { createRandom } from "../random.js";
import { viewOf } from "../seeing.js";
import { createActions } from "./actions.js";
import { createLedger } from "./ledger.js";
import { createNetwork } from "./network.js";

const STEPS = 400;
const MOST_ROUNDS_TO_SETTLE = 60;

const stateOf = (phone) => phone.store.getState();
const ignore = () => {};

function unlessDiskIsFull(error) {
  if (error.name !== "SaveError") throw error;
}

/**
 * One household's bad day, decided by `seed`: Sam, Alex with two tabs, and a sitter who comes and
 * goes, all running the app's own sync loop. Sam and the sitter may start on the `releasedApp` and
 * update along the way. Then everything mends, and the outcome is checked.
 */
export async function simulate(seed, { world, clock, releasedApp }) {
  const random = createRandom(seed);
  const ledger = createLedger();
  const network = createNetwork({ random, onPush: ledger.notePush });
  const actions = createActions({ random, ledger });

  function deviceOptions() {
    const offBy = (random.below(25) - 12) * millisecondsInHour;
    // A back-off lasts until the simulation ends it, so no real timer has a say.
    return { now: () => clock.now + offBy, newId: random.id, retryDelay: ignore };
  }

  const newPhoneOfAnyRelease = () =>
    world.newPhone({ ...deviceOptions(), app: random.pick([releasedApp, undefined]) });

  function goLive(phone) {
    phone.line.carry = network.carry;
    phone.engine.start();
    return phone;
  }

  /** Through Sam's token, with no network trouble. */
  const asSam = () => world.newPhone({ keychain: phones.sam.keychain });

  /** Sometimes the first answer is lost, and the user tries again. */
  async function join(phone, displayName) {
    const { code } = await samsApi.createInvite();
    for (const treat of random.pick([[deliver], [loseAnswer, deliver]])) {
      phone.line.carry = (call) => (call.name === "join" ? treat : network.carry)(call);
      await phone.membership.join({ serverUrl, displayName, code }).catch(ignore);
    }
    ledger.noteJoin(stateOf(phone).account.memberId, displayName);
  }

  const phones = { sam: await newPhoneOfAnyRelease() };
  await phones.sam.membership.create({ serverUrl, displayName: "Sam", timeZone: "Europe/Berlin" });
  await sync(phones.sam);
  ledger.noteJoin(viewOf(phones.sam).me.id, "Sam");
  await actions.addPet(phones.sam);
  const samsApi = await (await asSam()).session.connect();
  phones.alex = await world.newPhone(deviceOptions());
  await join(phones.alex, "Alex");
  const { disk, keychain } = phones.alex;
  phones.alexTab = await world.newPhone({ ...deviceOptions(), disk, keychain });
  phones.sitter = await newPhoneOfAnyRelease();
  const everyPhone = () => Object.values(phones);
  const somePhone = () => random.pick(everyPhone());
  everyPhone().forEach(goLive);

  async function useApp() {
    const phone = somePhone();
    const action = random.weighted(actions.openTo(phone, { isSitter: phone === phones.sitter }));
    if (viewOf(phone)) await Promise.resolve(action(phone)).catch(unlessDiskIsFull);
  }

  /** With no `app`, the phone comes back on the present release. */
  async function relaunch(name, app) {
    phones[name] = goLive(await world.relaunch(phones[name], { ...deviceOptions(), app }));
  }

  function killApp() {
    const name = random.pick(Object.keys(phones));
    return relaunch(name, random.below(3) > 0 ? phones[name].app : undefined);
  }

  function damageAMonth() {
    const { cells } = phones.sam.disk;
    const cell = random.pick([...cells.keys()].filter((name) => /\/\d{4}-\d\d@/.test(name)));
    if (!cell || phones.sam.app) return null;
    cells.set(cell, cells.get(cell).slice(0, -1));
    return relaunch("sam");
  }

  const sitterIsShutOut = () => phones.sitter.engine.getStatus().trouble === "unrecognised";

  async function letSitterIn() {
    phones.sitter.disk.keysLeft = Infinity;
    const { account } = stateOf(phones.sitter);
    if (account && !sitterIsShutOut()) return;
    const { members } = await samsApi.pull({ recent: true });
    const member = members.find(({ id }) => id === account?.memberId);
    // A later restore has let her back in, which her phone finds when it next tries.
    if (member && !member.removedAt) return phones.sitter.engine.restart();
    // A restored server that has removed her leaves her data alone, so she starts over herself.
    if (member) await phones.sitter.session.forget(null);
    await join(phones.sitter, "Kim");
  }

  function removeSitter() {
    const { account } = stateOf(phones.sitter);
    if (account) phones.alex.membership.removeMember(account.memberId).catch(ignore);
  }

  async function backUp() {
    await world.server.backUp();
    ledger.noteBackup();
  }

  async function restore() {
    if (!ledger.hasBackup()) return backUp();
    await ledger.noteRestore([phones.sam, phones.alex].map(stateOf));
    await world.server.restore();
    for (let count = random.below(6); count > 0; count -= 1) network.replay();
  }

  const restoreWeight = random.pick([0, 1, 2]);
  const happenings = [
    [220, network.step],
    [4, network.replay],
    [50, useApp],
    [14, () => somePhone().engine.restart()],
    [3, () => somePhone().engine.syncOnce().catch(ignore) && null],
    [4, () => (somePhone().disk.keysLeft = random.below(12))],
    [8, () => (somePhone().disk.keysLeft = Infinity)],
    [5, killApp],
    [5, letSitterIn],
    [1, removeSitter],
    [1, () => random.pick([samsApi.purchase, samsApi.endPurchase])()],
    [1, world.server.restart],
    [Math.sign(restoreWeight), backUp],
    [restoreWeight, restore],
    // What both the phone and a restored server have lost is gone, so a day has only one of the two.
    [restoreWeight === 0 ? 2 : 0, damageAMonth],
  ];
  for (let step = 0; step < STEPS; step += 1) {
    clock.now += millisecondsInMinute;
    await random.weighted(happenings)();
    await nextTurn();
  }

  // With Pro, no pet has a reason left to stay refused.
  const server = await asSam();
  await buyPro(server);
  for (const name of Object.keys(phones)) {
    phones[name].disk.keysLeft = Infinity;
    if (phones[name].app) await relaunch(name);
    else phones[name].engine.restart();
  }
  const remaining = () =>
    everyPhone()
      .map(stateOf)
      .filter(({ account }) => account);
  let quietRounds = 0;
  for (let round = 0; round < MOST_ROUNDS_TO_SETTLE && quietRounds < 4; round += 1) {
    clock.now += millisecondsInMinute;
    await nextTurn();
    await network.advanceAll();
    // Reading finds any damaged month that nothing has opened yet.
    await Promise.all(ENTRY_COLLECTIONS.map((one) => stateOf(phones.sam).archive.readAll(one)));
    if (sitterIsShutOut() && round % 10 === 2) await letSitterIn();
    await sync(server);
    const isQuiet = ({ outbox, position }) =>
      outbox.length === 0 && !position.older && position.cursor === stateOf(server).position.cursor;
    quietRounds = remaining().every(isQuiet) ? quietRounds + 1 : 0;
  }
  await ledger.expectOutcome(stateOf(server), remaining());
}
