import { randomUUID } from "node:crypto";
import { describeOnEachDatabase } from "../../../backend/test/support/databases.js";
import { addPet, editPet, feed, join, sync } from "./doing.js";
import { deliver, loseAnswer, only, SERVER_URL as serverUrl } from "./line.js";
import { eventually, logOf, outboxOf, petOf, troubleOf, viewOf } from "./seeing.js";
import { setUpWorld } from "./world.js";

describeOnEachDatabase("A server restored from an older backup", ({ newStorage }) => {
  const world = setUpWorld({ newStorage });

  test("is sent again what was logged, edited and deleted since", async () => {
    const { sam, alex } = await world.couple();
    const [edited, deleted] = [await feed(sam), await feed(alex)];
    await sync(sam, alex);
    await world.server.backUp();
    await sam.feedings.revise(edited, { note: "Moved", at: Date.parse("2026-01-05T07:30Z") });
    await alex.queueing.removeEntries("events", [deleted]);
    await addPet(sam, "Luna");
    await sync(sam, alex);
    const added = await feed(alex, { name: "Luna" });
    await sync(alex, sam);
    const before = await logOf(sam);

    await world.server.restore();
    await sync(alex);
    expect(await logOf(alex)).toEqual(before);
    await sync(sam, alex);
    expect(before).toMatchObject([{ id: edited.id, note: "Moved" }, { id: added.id }]);
    expect(await logOf(sam)).toEqual(before);
    await world.expectEqualToServer(sam, alex);
  });

  test("is noticed even after its counter has passed the phone's", async () => {
    const { sam, alex } = await world.couple();
    await world.server.backUp();
    await feed(sam);
    await sync(sam);
    await world.server.restore();
    for (let count = 0; count < 5; count += 1) {
      await feed(alex);
      await sync(alex);
    }
    await sync(sam, alex);
    expect(await logOf(alex)).toHaveLength(6);
    await world.expectEqualToServer(sam, alex);
  });

  test("is noticed by open apps with nobody touching them", async () => {
    const { sam, alex } = await world.couple();
    await world.server.backUp();
    await feed(sam);
    await sync(sam);
    await world.server.restore();
    [sam, alex].forEach((phone) => phone.engine.start());
    await eventually(async () => expect(await logOf(alex)).toHaveLength(1));
  });

  test("gets back each field and slot, under whatever was changed after the restore", async () => {
    const { sam, alex } = await world.couple();
    const { household, me } = viewOf(sam);
    await world.server.backUp();
    const lunch = { id: randomUUID(), label: "Lunch", timeOfDay: "12:00" };
    await editPet(sam, { notes: "Lost", foodBrand: "Acme", slots: [lunch] });
    await sam.queueing.editDocuments("members", [{ id: me.id, displayName: "Samira" }]);
    await sam.queueing.editDocuments("households", [{ id: household.id, timeZone: "Asia/Tokyo" }]);
    await sync(sam);
    await world.server.restore();
    await editPet(alex, { notes: "Newer" });
    await sync(alex, sam, alex);

    expect(petOf(alex)).toMatchObject({
      notes: "Newer",
      foodBrand: "Acme",
      slots: [{}, {}, lunch],
    });
    expect(viewOf(alex).names.get(me.id)).toBe("Samira");
    expect(viewOf(alex).household.timeZone).toBe("Asia/Tokyo");
    await world.expectEqualToServer(sam, alex);
  });

  test("is told again of a deleted pet and of a removed member", async () => {
    const { sam, alex } = await world.couple();
    await world.server.backUp();
    await sam.queueing.removeDocument("pets", petOf(sam).id);
    await sam.membership.removeMember(viewOf(alex).me.id);
    await sync(sam);
    await world.server.restore();
    await sync(sam);
    await expect(sync(alex)).rejects.toMatchObject({ code: "member_removed" });
    expect([viewOf(sam).pets, viewOf(sam).members.length]).toEqual([[], 1]);
    await world.expectEqualToServer(sam);
  });

  test("cannot make a phone erase what it lacks, by removing that phone's member", async () => {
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

  test("is told to remove whomever a removed member has let in since the restore", async () => {
    const { sam, alex } = await world.couple();
    await world.server.backUp();
    await sam.membership.removeMember(viewOf(alex).me.id);
    await sync(sam);
    await world.server.restore();
    await join(await world.newPhone(), alex, "Also Alex");
    await alex.membership.leave();
    await sync(sam);
    expect([viewOf(sam).members.map((one) => one.displayName), outboxOf(sam)]).toEqual([
      ["Sam"],
      [],
    ]);
  });

  test("gets back a button's feeding, and another member's correction of it", async () => {
    const { sam, alex } = await world.couple();
    const { token } = await (await sam.session.connect()).connectButton("Kitchen");
    await world.server.backUp();
    await fetch(`${world.server.getUrl()}/feed`, {
      method: "POST",
      headers: { Authorization: `Bearer ${token}` },
    });
    await sync(sam, alex);
    const [pressed] = await logOf(alex);
    await alex.feedings.revise(pressed, { note: "Half a scoop" });
    await sync(alex);
    await world.server.restore();
    await sync(sam, alex, sam);
    expect(await logOf(sam)).toMatchObject([{ fedBy: "Kitchen", note: "Half a scoop" }]);
    await world.expectEqualToServer(sam, alex);
  });

  test("takes a feeding of a pet that it lost, sent before the restore was noticed", async () => {
    const sam = await world.founder();
    await world.server.backUp();
    await addPet(sam, "Luna");
    await sync(sam);
    await world.server.restore();
    await feed(sam, { name: "Luna" });
    await editPet(sam, { notes: "Shy" }, "Luna");
    await sync(sam);
    expect([petOf(sam, "Luna").notes, (await logOf(sam)).length]).toEqual(["Shy", 1]);
    await world.expectEqualToServer(sam);
  });

  test("gets a feeding that it accepted and lost before any pull showed it", async () => {
    const sam = await world.founder();
    await world.server.backUp();
    await feed(sam);
    sam.line.carry = only("pull", loseAnswer);
    await expect(sync(sam)).rejects.toThrow();
    await world.server.restore();
    const again = await world.relaunch(sam);
    await sync(again);
    expect(await logOf(await world.askServer(again))).toHaveLength(1);
  });

  test("never applies a lost edit after a later one from the same phone", async () => {
    const sam = await world.founder();
    await world.server.backUp();
    sam.line.carry = only("pull", loseAnswer);
    await editPet(sam, { notes: "First", foodBrand: "Acme" });
    await expect(sync(sam)).rejects.toThrow();
    await world.server.restore();
    sam.line.carry = deliver;
    await editPet(sam, { notes: "Second" });
    await sync(sam);
    expect(petOf(sam)).toMatchObject({ notes: "Second", foodBrand: "Acme" });
    await world.expectEqualToServer(sam);
  });

  test("lets a member whom it lacks rejoin by invite, as the same member", async () => {
    const sam = await world.founder();
    await world.server.backUp();
    const alex = await world.newPhone();
    await join(alex, sam, "Alex");
    const { memberId } = await feed(alex);
    await sync(alex, sam);
    await world.server.restore();
    await feed(alex);
    await sync(sam);
    await expect(sync(alex)).rejects.toMatchObject({ code: "unknown_token" });
    expect([viewOf(sam).members.length, viewOf(sam).names.get(memberId)]).toEqual([1, "Alex"]);
    expect(await logOf(sam)).toHaveLength(1);

    await join(alex, sam, "Alex");
    await sync(sam);
    expect(await logOf(sam)).toMatchObject([{ memberId }, { memberId }]);
    await world.expectEqualToServer(sam, alex);
  });
});

describeOnEachDatabase("A server that has lost the whole household", ({ newStorage }) => {
  const world = setUpWorld({ newStorage });

  async function lose() {
    const { sam, alex } = await world.couple();
    await sam.queueing.editDocuments("households", [
      { id: viewOf(sam).household.id, name: "Home" },
    ]);
    await Promise.all([feed(sam), feed(alex)]);
    await sync(sam, alex, sam);
    await world.server.loseEverything();
    return { sam, alex, before: await logOf(sam) };
  }

  test("is given it again by one phone, and the others rejoin by invite", async () => {
    const { sam, alex, before } = await lose();
    await sam.membership.startAgain({ serverUrl });
    await sync(sam);
    await expect(alex.membership.startAgain({ serverUrl })).rejects.toMatchObject({
      code: "household_exists",
    });
    await join(alex, sam, "Alex");
    await sync(sam);
    expect([viewOf(alex).household.name, await logOf(alex)]).toEqual(["Home", before]);
    await world.expectEqualToServer(sam, alex);
  });

  test("does not strand a phone that starts again after a lost answer", async () => {
    const { sam } = await lose();
    sam.line.carry = only("createHousehold", loseAnswer);
    await expect(sam.membership.startAgain({ serverUrl })).rejects.toThrow("could not be reached");
    const again = await world.relaunch(sam);
    again.engine.start();
    await again.membership.startAgain({ serverUrl: "http://moved.test" });
    await sync(again);
    expect(again.store.getState().account.serverUrl).toBe("http://moved.test");
    const server = await world.askServer(again);
    expect([viewOf(server).household.name, petOf(server).name]).toEqual(["Home", "Milo"]);
    expect(await logOf(server)).toMatchObject([{ memberId: viewOf(sam).me.id }]);
  });
});
