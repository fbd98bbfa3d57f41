import { feed, join, sync } from "./doing.js";
import { SERVER_URL as serverUrl } from "./line.js";
import { logOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

const world = setUpWorld();

/** Sam removes Alex and logs a feeding. Then the server goes back to before both, with nothing kept. */
async function restoreBeforeRemoval() {
  const { sam, alex } = await world.couple();
  const kim = await world.newPhone();
  await join(kim, alex, "Kim");
  const recoveryKey = await alex.membership.getRecoveryKey();
  const { code: samsInvite } = await sam.membership.invite();
  await sync(sam);
  await world.server.backUp();
  await sam.membership.removeMember(viewOf(alex).me.id, [viewOf(kim).me.id]);
  await feed(sam);
  await sync(sam);
  await world.server.restore();
  return { sam, kim, recoveryKey, samsInvite };
}

/** The same, after which Alex has `returned` with the old key. */
async function returnByOldKey() {
  const { sam, kim, recoveryKey } = await restoreBeforeRemoval();
  const returned = await world.newPhone();
  await returned.membership.recover({ serverUrl, recoveryKey });
  await sync(returned);
  return { sam, kim, returned };
}

describe("a removed member whom a restore lets back in", () => {
  test("cannot wipe the owner's phone, whose feedings come back with an invite", async () => {
    const { sam, kim, returned } = await returnByOldKey();
    await returned.membership.removeMember(viewOf(sam).me.id);
    await feed(sam);
    await expect(sync(sam)).rejects.toMatchObject({ code: "server_restored" });
    expect(await logOf(sam)).toHaveLength(2);

    await join(sam, kim, "Sam");
    await sync(sam, kim);
    expect(await logOf(kim)).toHaveLength(2);
    await expect(sync(returned)).rejects.toMatchObject({ code: "member_removed" });
  });

  test.each(["stays", "leaves"])("loses a second identity, whether the first %s", async (then) => {
    const { sam, returned } = await returnByOldKey();
    const second = await world.newPhone();
    await join(second, returned, "Alex again");
    if (then === "leaves") await returned.membership.leave();
    await sync(sam);

    expect(viewOf(sam).members.map(({ displayName }) => displayName)).toEqual(["Sam", "Kim"]);
    await expect(sync(second)).rejects.toMatchObject({ code: "member_removed" });
  });

  test("loses an identity that came in by another member's revived invite", async () => {
    const { sam, kim, samsInvite: code } = await restoreBeforeRemoval();
    const [second, third, lee] = [
      await world.newPhone(),
      await world.newPhone(),
      await world.newPhone(),
    ];
    await second.membership.join({ serverUrl, displayName: "Alex again", code });
    await join(third, second, "Alex once more");
    await join(lee, kim, "Lee");
    await sync(sam);

    expect(viewOf(sam).members.map(({ displayName }) => displayName)).toEqual([
      "Sam",
      "Kim",
      "Lee",
    ]);
    await expect(sync(third)).rejects.toMatchObject({ code: "member_removed" });
  });
});
