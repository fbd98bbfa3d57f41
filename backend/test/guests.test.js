import { join, newFamily, newSam, outcome } from "./support/phone.js";
import { DELETED_AT, edit, newEvent } from "./support/records.js";
import { DAY, describeServer } from "./support/servers.js";

const LAST_DAY = "2027-03-03";

describeServer("A guest", (server) => {
  const setTime = (iso) => (server.time = Date.parse(iso));
  const moveLastDay = async (phone, { memberId }, accessUntil) =>
    outcome(await phone.send("PUT", `/members/${memberId}/access`, { accessUntil }));

  test("logs like anyone else until the last day ends on the household's clock", async () => {
    const sam = await newSam(server, { timeZone: "America/New_York" });
    const milo = await sam.addPet();
    const kim = await sam.addMember("Kim", LAST_DAY);
    const key = await kim.recoveryKey();

    setTime("2027-03-04T04:59:59.999Z");
    await kim.save("events", newEvent(milo));
    await kim.save("pets", edit(milo, { notes: "Shy" }));
    const { cursor } = await sam.pull();

    setTime("2027-03-04T05:00:00.000Z");
    expect(outcome(await kim.send("POST", "/events", { events: [] }))).toBe("403 member_removed");
    expect((await sam.pull(cursor)).members).toMatchObject([
      { id: kim.memberId, accessUntil: LAST_DAY, removedAt: "2027-03-04T05:00:00.000Z" },
    ]);
    expect(await kim.standing()).toBe("403 member_removed");
    const recovery = await sam.send("POST", "/recover", { recoveryKey: key, deviceId: "d" });
    expect(outcome(recovery)).toBe("404 recovery_key_unknown");
  });

  test("hears nothing on a sync that was held since before the end", async () => {
    const { sam, milo } = await newFamily(server);
    const held = await (await sam.addMember("Kim", LAST_DAY)).hold();
    server.time += 3 * DAY;
    await sam.save("events", newEvent(milo));
    expect(outcome(await held.answer)).toBe("403 member_removed");
  });

  test("cannot archive or delete a pet, but can leave", async () => {
    const { sam, milo } = await newFamily(server);
    const kim = await sam.addMember("Kim", LAST_DAY);
    const edits = [edit(milo, { archivedAt: DELETED_AT }), edit(milo, { deletedAt: DELETED_AT })];

    expect(await kim.push("pets", ...edits)).toEqual(edits.map(() => "403 guest_not_allowed"));
    expect(outcome(await kim.remove(kim))).toBe("204");
  });

  test("has their day moved, or lifted, by another member", async () => {
    const { sam, alex } = await newFamily(server);
    const [kim, lee] = [await sam.addMember("Kim", LAST_DAY), await sam.addMember("Lee", LAST_DAY)];
    expect(await moveLastDay(alex, kim, "2027-02-28")).toBe("400 invalid accessUntil");
    expect(await moveLastDay(alex, sam, LAST_DAY)).toBe("409 not_guest");
    expect(await moveLastDay(alex, kim, "2027-03-05")).toBe("200");
    expect(await moveLastDay(alex, lee, null)).toBe("200");

    setTime("2027-03-05T23:59:00Z");
    expect(await kim.standing()).toBe("200");
    setTime("2027-03-06T00:00:00Z");
    expect(await moveLastDay(alex, kim, "2027-03-09")).toBe("404 unknown_member");
    expect(await kim.standing()).toBe("403 member_removed");
    expect(outcome(await lee.send("POST", "/invites"))).toBe("201");
  });

  test("cannot be invited for a day that has passed, or join after it", async () => {
    const sam = await newSam(server);
    for (const accessUntil of ["2027-02-28", "2027-02-30", "Friday"]) {
      const answer = await sam.send("POST", "/invites", { accessUntil });
      expect(outcome(answer)).toBe("400 invalid accessUntil");
    }
    const code = await sam.invite("2027-03-01");
    setTime("2027-03-02T00:00:00Z");
    expect(outcome(await join(server, code))).toBe("410 invite_expired");
  });

  test("is never left alone with the household, and never becomes its owner", async () => {
    const sam = await newSam(server);
    await sam.addMember("Kim", LAST_DAY);
    expect(outcome(await sam.remove(sam))).toBe("409 last_member");

    const alex = await sam.addMember("Alex");
    expect(outcome(await sam.remove(sam))).toBe("204");
    expect(await alex.find("members", alex.memberId)).toMatchObject({ role: "owner" });
  });
});
