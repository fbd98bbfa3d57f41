import { createMemoryKeychain } from "./device.js";
import { addPet, feed, join, sync } from "./doing.js";
import { deliver, drop, loseAnswer, only, SERVER_URL as serverUrl } from "./line.js";
import { eventually, householdKeysOf, logOf, outboxOf, troubleOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const world = setUpWorld();
const idOf = (phone) => viewOf(phone).me.id;
const memberNamesOf = (phone) => viewOf(phone).members.map((member) => member.displayName);
const create = (phone) => phone.membership.create({ serverUrl, displayName: "A", timeZone: "UTC" });

function endsOf(phone) {
  const reasons = new Set();
  phone.session.onEnd((reason) => reasons.add(reason));
  return reasons;
}

async function expectCleared(phone) {
  expect(phone.store.getState()).toMatchObject({ account: null, view: null, outbox: [] });
  expect([await householdKeysOf(phone), await phone.keychain.read()]).toEqual([[], null]);
}

/** Holds back the answer to the phone's next call until `release()`. */
function holdNextAnswer(phone) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const answered = new Promise((resolve) => {
    phone.line.carry = (call) => {
      phone.line.carry = deliver;
      return call.send().finally(() => resolve() ?? released);
    };
  });
  return { answered, release };
}

describe("the phone clears its data", () => {
  test("when its member is removed, also while it holds a sync", async () => {
    const { sam, alex } = await world.couple();
    await feed(alex);
    await sync(alex);
    const alexId = idOf(alex);
    const reasons = endsOf(alex);
    alex.engine.start();
    await sam.membership.removeMember(alexId);
    await eventually(() => expectCleared(alex));
    expect([...reasons]).toEqual(["member_removed"]);
    await sync(sam);
    expect([memberNamesOf(sam), viewOf(sam).names.get(alexId)]).toEqual([["Sam"], "Alex"]);
    expect(await logOf(sam)).toMatchObject([{ memberId: alexId }]);
  });

  test("when its household is gone, though the answer to the delete was lost", async () => {
    const sam = await world.founder();
    const reasons = endsOf(sam);
    sam.line.carry = only("deleteHousehold", loseAnswer);
    await expect(sam.membership.deleteHousehold()).rejects.toThrow("could not be reached");
    await expect(sync(sam)).rejects.toMatchObject({ code: "household_deleted" });
    await expectCleared(sam);
    expect([...reasons]).toEqual(["household_deleted"]);
  });

  test("on leaving, which is not told as a removal when the held sync hears first", async () => {
    const { sam, alex } = await world.couple();
    const reasons = endsOf(sam);
    sam.engine.start();
    sam.line.carry = only("removeMember", async (call) => {
      await call.send();
      await eventually(() => expectCleared(sam));
    });
    await sam.membership.leave();
    expect([...reasons]).toEqual(["left"]);
    await sync(alex);
    expect(viewOf(alex).members).toMatchObject([{ displayName: "Alex", role: "owner" }]);
  });

  test("of one of two members who remove each other at once", async () => {
    const { sam, alex } = await world.couple();
    const removals = [
      sam.membership.removeMember(idOf(alex)),
      alex.membership.removeMember(idOf(sam)),
    ];
    await Promise.allSettled(removals);
    await Promise.allSettled([sync(sam), sync(alex)]);
    expect([sam, alex].filter(viewOf).map(memberNamesOf)).toEqual([[expect.any(String)]]);
  });
});

describe("the phone keeps its data", () => {
  test("when its token is unknown, and says so", async () => {
    const sam = await world.founder();
    await world.server.loseEverything();
    await feed(sam);
    sam.engine.start();
    await eventually(() => expect(troubleOf(sam)).toBe("unrecognised"));
    expect(await logOf(sam)).toMatchObject([{ syncState: "pending" }]);
    expect(await sam.keychain.read()).not.toBeNull();
  });

  test("when leaving needs a connection, or is refused to the last member", async () => {
    const sam = await world.founder();
    await expect(sam.membership.leave()).rejects.toMatchObject({ code: "last_member" });
    sam.line.carry = drop;
    await expect(sam.membership.deleteHousehold()).rejects.toThrow("could not be reached");
    expect(viewOf(sam).pets).toHaveLength(1);
  });

  test("when the keychain is locked, and syncs once it opens", async () => {
    const sam = await world.founder();
    const keychain = { ...sam.keychain, read: () => Promise.reject(new Error("Locked")) };
    const again = await world.relaunch(sam, { keychain });
    await feed(again);
    await expect(sync(again)).rejects.toMatchObject({ code: "unknown_token" });
    keychain.read = sam.keychain.read;
    await sync(again);
    expect([outboxOf(again), (await logOf(again)).length]).toEqual([[], 1]);
  });

  test.each([
    ["a removal", (sam, alex) => sam.membership.removeMember(idOf(alex))],
    ["a pull", () => {}],
  ])("and mixes in nothing, when %s from its former household arrives late", async (_n, before) => {
    const { sam, alex } = await world.couple();
    await before(sam, alex);
    const { answered, release } = holdNextAnswer(alex);
    const late = sync(alex).catch(() => {});
    await answered;
    await alex.membership.leave();
    await create(alex);
    await sync(alex);
    await addPet(alex, "Rex");
    release();
    await late;
    await sync(sam);
    expect(viewOf(alex).pets).toMatchObject([{ name: "Rex", syncState: "pending" }]);
    expect(viewOf(sam).pets).toMatchObject([{ name: "Milo" }]);
  });
});

describe("coming back", () => {
  test("a token with no data syncs everything again", async () => {
    const sam = await world.founder();
    await feed(sam);
    await sync(sam);
    const reinstalled = await world.newPhone({ keychain: sam.keychain });
    expect(viewOf(reinstalled)).toBeNull();
    await sync(reinstalled);
    expect([idOf(reinstalled), await logOf(reinstalled)]).toEqual([idOf(sam), await logOf(sam)]);
  });

  test("data with no token is kept, and what was unsent is sent after joining again", async () => {
    const { sam, alex } = await world.couple();
    const { id } = await feed(alex);
    const again = await world.relaunch(alex, { keychain: createMemoryKeychain() });
    again.engine.start();
    await eventually(() => expect(troubleOf(again)).toBe("unrecognised"));
    expect(await logOf(again)).toMatchObject([{ id, syncState: "pending" }]);

    const views = [];
    again.store.subscribe(({ view }) => views.push(view));
    await join(again, sam, "Alex");
    await eventually(() => expect([outboxOf(again), troubleOf(again)]).toEqual([[], null]));
    await sync(sam);
    expect(await logOf(sam)).toMatchObject([{ id, memberId: idOf(again) }]);
    expect(views.filter((view) => view && !view.me)).toEqual([]);
  });

  test("a join retried after a lost answer and a restart makes one member", async () => {
    const sam = await world.founder();
    const details = { serverUrl, displayName: "Alex", code: (await sam.membership.invite()).code };
    const alex = await world.newPhone();
    alex.line.carry = loseAnswer;
    await expect(alex.membership.join(details)).rejects.toThrow("could not be reached");
    const again = await world.relaunch(alex);
    await again.membership.join(details);
    await sync(again);
    expect(memberNamesOf(again)).toEqual(["Sam", "Alex"]);
  });

  test("a removal ends the open invites", async () => {
    const { sam, alex } = await world.couple();
    const { code } = await sam.membership.invite();
    await sam.membership.removeMember(idOf(alex));
    const joining = (await world.newPhone()).membership.join({ serverUrl, displayName: "A", code });
    await expect(joining).rejects.toMatchObject({ status: 410 });
  });

  test("a recovery key restores the member on a new phone and signs the old one out", async () => {
    const sam = await world.founder();
    const event = await feed(sam);
    await sync(sam);
    const recoveryKey = await sam.membership.getRecoveryKey();
    expect(await (await world.relaunch(sam)).membership.getRecoveryKey()).toBe(recoveryKey);

    const replacement = await world.newPhone();
    await replacement.membership.recover({ serverUrl, recoveryKey });
    await sync(replacement);
    await replacement.feedings.revise(event, { note: "Still mine" });
    await sync(replacement);
    expect([idOf(replacement), outboxOf(replacement)]).toEqual([idOf(sam), []]);
    await expect(sync(sam)).rejects.toMatchObject({ code: "unknown_token" });
    expect(await logOf(sam)).toHaveLength(1);
  });
});
