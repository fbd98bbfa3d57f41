import { randomUUID } from "node:crypto";
import { createHouseholds, MOST_HOUSEHOLDS, TooManyHouseholdsError } from "../households.js";
import { createMemoryKeychain, createMemoryStorage } from "./device.js";
import { feed, sync } from "./doing.js";
import { createLine, deliver, drop, SERVER_URL as serverUrl } from "./line.js";
import { eventually, logOf, outboxOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const world = setUpWorld();
const running = [];
afterEach(() => running.splice(0).forEach((households) => households.stop()));

const newKeychains = () => Array.from({ length: MOST_HOUSEHOLDS }, () => createMemoryKeychain());

/** Kim's phone. Passing another's `storage` and `keychains` opens the app again. */
async function openApp({ storage = createMemoryStorage(), keychains = newKeychains() } = {}) {
  const line = createLine(() => world.server.getUrl());
  const households = createHouseholds({
    openStorage: () => storage,
    openKeychain: (place) => keychains[place],
    createApi: line.createApi,
    newId: randomUUID,
    retryDelay: () => 10,
  });
  await households.open();
  running.push(households);
  return { ...households, storage, keychains, line };
}

const idOf = (client) => client.store.getState().account?.householdId;

async function joinHouseholdOf(app, host) {
  const { code } = await host.membership.invite();
  await app.add(({ membership }) => membership.join({ serverUrl, displayName: "Kim", code }));
  await sync(app.getActive());
  return app.getActive();
}

async function sitterOfTwo() {
  const [sam, robin, app] = [await world.founder(), await world.founder(), await openApp()];
  const [atSams, atRobins] = [await joinHouseholdOf(app, sam), await joinHouseholdOf(app, robin)];
  return { sam, robin, app, atSams, atRobins };
}

test("each household has its own log and sign-in, and one sync covers them all", async () => {
  const { sam, robin, app, atSams, atRobins } = await sitterOfTwo();
  const [first, second] = [await feed(atSams), await feed(atRobins)];
  await app.syncOnce();
  await sync(sam, robin);
  expect(await logOf(sam)).toMatchObject([{ id: first.id }]);
  expect(await logOf(robin)).toMatchObject([{ id: second.id }]);

  const again = await openApp(app);
  const logs = await Promise.all(again.joined().map((client) => logOf(client)));
  expect(logs).toEqual([await logOf(sam), await logOf(robin)]);
});

test("the household shown last is shown on the next launch", async () => {
  const { sam, robin, app } = await sitterOfTwo();
  expect(idOf((await openApp(app)).getActive())).toBe(idOf(robin));
  await app.show(idOf(sam));
  expect(idOf((await openApp(app)).getActive())).toBe(idOf(sam));
});

test("a reinstall that keeps the keychain brings back every household", async () => {
  const { sam, robin, app } = await sitterOfTwo();
  const reinstalled = await openApp({ keychains: app.keychains });
  await reinstalled.syncOnce();
  expect(reinstalled.joined().map((one) => viewOf(one).household.id)).toEqual(
    [sam, robin].map(idOf),
  );
});

test("removal from one clears only that one, and keeps a list of what it never sent", async () => {
  const { sam, robin, app, atSams, atRobins } = await sitterOfTwo();
  await feed(atSams);
  const unsent = await feed(atRobins);
  await atRobins.queueing.removeEntries("events", [await feed(atRobins)]);
  await robin.membership.removeMember(viewOf(atRobins).me.id);
  await expect(app.syncOnce()).rejects.toMatchObject({ code: "member_removed" });
  expect([app.joined().map(idOf), idOf(app.getActive())]).toEqual([[idOf(sam)], idOf(sam)]);
  expect([outboxOf(atSams), (await logOf(atSams)).length]).toEqual([[], 1]);
  expect(await app.keychains[atRobins.place].read()).toBeNull();

  // Another household takes the same place, and the list is still there to be read.
  const again = await openApp(app);
  const { store, session } = await joinHouseholdOf(again, await world.founder());
  expect(store.getState().farewell).toMatchObject({
    reason: "member_removed",
    householdName: "Sam's household",
    unsent: [{ collection: "events", petName: "Milo", at: unsent.fedAt }],
  });
  await session.dismissFarewell();
  expect((await openApp(app)).clients.filter((one) => one.store.getState().farewell)).toEqual([]);
});

test("only the household on screen holds a request open, and the others still send", async () => {
  const { sam, app, atSams } = await sitterOfTwo();
  const held = new Set();
  app.line.carry = (call) => {
    if (call.args[0]?.wait) held.add(call);
    return deliver(call).finally(() => held.delete(call));
  };
  const heldCursors = () => [...held].map((call) => call.args[0].since);
  const cursorOfActive = () => app.getActive().store.getState().position.cursor;
  app.start();
  await feed(atSams);
  await eventually(async () => {
    await sync(sam);
    expect([(await logOf(sam)).length, heldCursors()]).toEqual([1, [cursorOfActive()]]);
  });

  await app.show(idOf(sam));
  await eventually(() =>
    expect([outboxOf(atSams), heldCursors()]).toEqual([[], [cursorOfActive()]]),
  );
});

test("a sign-in to a household that the phone has goes to the place with its data", async () => {
  const { sam, app, atSams } = await sitterOfTwo();
  const { id } = await feed(atSams);
  const recoveryKey = await atSams.membership.getRecoveryKey();
  await app.add(({ membership }) => membership.recover({ serverUrl, recoveryKey }));
  expect([app.joined().length, app.getActive().place]).toEqual([2, atSams.place]);
  await app.syncOnce();
  await sync(sam);
  expect(await logOf(sam)).toMatchObject([{ id }]);
});

test("a phone takes ten households, and a failed attempt takes no place", async () => {
  const app = await openApp();
  const create = () =>
    app.add(({ membership }) =>
      membership.create({ serverUrl, displayName: "A", timeZone: "UTC" }),
    );
  app.line.carry = drop;
  await expect(create()).rejects.toThrow("could not be reached");
  app.line.carry = deliver;
  for (let count = 0; count < MOST_HOUSEHOLDS; count += 1) await create();
  await expect(create()).rejects.toThrow(TooManyHouseholdsError);
  expect(new Set(app.joined().map(idOf)).size).toBe(10);
});

test("the list of what was never sent survives a kill before the keychain is cleared", async () => {
  const { robin, app, atRobins } = await sitterOfTwo();
  await feed(atRobins);
  const credentials = await atRobins.session.getCredentials();
  await robin.membership.removeMember(credentials.memberId);
  await expect(app.syncOnce()).rejects.toMatchObject({ code: "member_removed" });
  await app.keychains[atRobins.place].write(credentials);

  const again = await openApp(app);
  await expect(again.syncOnce()).rejects.toMatchObject({ code: "member_removed" });
  expect(again.clients[atRobins.place].store.getState().farewell.unsent).toHaveLength(1);
});
