import { join, sync } from "./doing.js";
import { deliver, drop, loseAnswer, only, SERVER_URL as serverUrl } from "./line.js";
import { eventually, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const world = setUpWorld();
const keyOf = (phone) => phone.membership.getRecoveryKey();

async function expectToRecover(phone, recoveryKey) {
  const replacement = await world.newPhone();
  await replacement.membership.recover({ serverUrl, recoveryKey });
  await sync(replacement);
  expect(viewOf(replacement).me.id).toBe(viewOf(phone).me.id);
  return replacement;
}

describe("the key that was written down works again", () => {
  test("after a restore that lost nothing else, with nobody touching the app", async () => {
    const sam = await world.founder();
    await world.server.backUp();
    const key = await keyOf(sam);
    await world.server.restore();
    sam.engine.start();
    await eventually(() => expect(viewOf(sam).me.recoveryKeyId).toBeDefined());
    await expectToRecover(sam, key);
  });

  test("on a server that lost everything, from a phone that was itself recovered", async () => {
    const sam = await world.founder();
    const replacement = await expectToRecover(sam, await keyOf(sam));
    const key = await keyOf(replacement);
    await world.server.loseEverything();
    await replacement.membership.startAgain({ serverUrl });
    await sync(replacement);
    await expectToRecover(sam, key);
  });

  test("for a member whom the backup lacks, once they have rejoined", async () => {
    const sam = await world.founder();
    await world.server.backUp();
    const alex = await world.newPhone();
    await join(alex, sam, "Alex");
    const key = await keyOf(alex);
    await world.server.restore();
    await expect(keyOf(alex)).rejects.toMatchObject({ code: "unknown_token" });
    await join(alex, sam, "Alex");
    await expectToRecover(alex, key);
  });

  test("after a request for a key that timed out arrives late, and replaces it", async () => {
    const sam = await world.founder();
    sam.line.carry = only("createRecoveryKey", drop);
    await expect(keyOf(sam)).rejects.toThrow("could not be reached");
    const late = sam.line.calls.at(-1);
    sam.line.carry = deliver;
    const key = await keyOf(sam);
    await late.send();
    await sync(sam);
    await expectToRecover(sam, key);
  });
});

test("a key is spent by a recovery, though the first answer was lost", async () => {
  const sam = await world.founder();
  const recoveryKey = await keyOf(sam);
  const replacement = await world.newPhone();
  replacement.line.carry = only("recover", loseAnswer);
  await expect(replacement.membership.recover({ serverUrl, recoveryKey })).rejects.toThrow();
  replacement.line.carry = deliver;
  await replacement.membership.recover({ serverUrl, recoveryKey });
  await sync(replacement);

  await expect(sam.membership.recover({ serverUrl, recoveryKey })).rejects.toMatchObject({
    code: "recovery_key_unknown",
  });
  expect(await keyOf(replacement)).not.toBe(recoveryKey);
});

test("a key that one device replaces is not brought back by the other", async () => {
  const sam = await world.founder();
  const recoveryKey = await keyOf(sam);
  const tablet = await world.newPhone();
  await tablet.membership.addDevice(await sam.membership.createDeviceLink());
  await sync(tablet);
  expect(await keyOf(tablet)).toBeNull();

  const newer = await tablet.membership.replaceRecoveryKey();
  await sync(sam, tablet);
  expect(await keyOf(sam)).toBeNull();
  await expect(expectToRecover(sam, recoveryKey)).rejects.toThrow("not valid");
  await expectToRecover(sam, newer);
});

test("a key that the server knows is not sent again with each sync", async () => {
  const sam = await world.founder();
  await keyOf(sam);
  sam.line.calls.length = 0;
  await sync(sam);
  expect(sam.line.calls.map(({ name }) => name)).toEqual(["pull"]);
});

test("the same key shows in another tab, and with no connection", async () => {
  const sam = await world.founder();
  const tab = await world.newPhone({ disk: sam.disk, keychain: sam.keychain });
  const key = await keyOf(sam);
  sam.line.carry = drop;
  expect([await keyOf(tab), await keyOf(sam)]).toEqual([key, key]);
});
