import { randomUUID } from "node:crypto";
import { newFamily, newSam } from "./support/phone.js";
import { DELETED_AT, edit, newEvent, newSlot, times } from "./support/records.js";
import { describeServer, START } from "./support/servers.js";

describeServer("Feedings", (server) => {
  test("a script's bare feeding is matched to its meal, under the token's member", async () => {
    const { sam, alex, milo } = await newFamily(server);
    const sent = newEvent(milo, { fedAt: "2027-03-01T08:40+01:00", memberId: alex.memberId });
    await sam.save("events", sent);

    expect((await alex.pull()).events).toStrictEqual([
      {
        id: sent.id,
        petId: milo.id,
        memberId: sam.memberId,
        kind: "fed",
        fedAt: "2027-03-01T07:40:00.000Z",
        slotId: milo.slots[0].id,
        mealDate: "2027-03-01",
        note: "",
        revision: 0,
        createdAt: START,
        deletedAt: null,
      },
    ]);
  });

  test("matching is in household time, and reaches across midnight", async () => {
    const sam = await newSam(server, { timeZone: "Asia/Tokyo" });
    const pet = await sam.addPet({ slots: [newSlot("Supper", "23:30")] });
    await sam.save("events", newEvent(pet, { fedAt: "2027-03-03T00:10+09:00" }));
    expect((await sam.pull()).events).toMatchObject([{ mealDate: "2027-03-02" }]);
  });

  test.each([
    ["outside every window", () => ({ fedAt: "2027-03-01T09:01Z" }), null, null],
    ["sent with no meal", () => ({ slotId: null, mealDate: "2027-03-01" }), null, null],
    ["sent with only a slot", (dinner) => ({ slotId: dinner.id }), "Dinner", "2027-03-01"],
    [
      "counted as a meal by hand",
      (dinner) => ({ slotId: dinner.id, mealDate: "2027-02-28" }),
      "Dinner",
      "2027-02-28",
    ],
  ])("the meal of a feeding %s", async (_how, fieldsFor, label, mealDate) => {
    const { sam, milo } = await newFamily(server);
    await sam.save("events", newEvent(milo, fieldsFor(milo.slots[1])));
    const slotId = milo.slots.find((slot) => slot.label === label)?.id ?? null;
    expect((await sam.pull()).events).toMatchObject([{ slotId, mealDate }]);
  });

  test("two members' feedings of one meal are both kept", async () => {
    const { sam, alex, milo } = await newFamily(server);
    await Promise.all([sam, alex].map((phone) => phone.save("events", newEvent(milo))));
    const meal = { slotId: milo.slots[0].id, mealDate: "2027-03-01" };
    expect((await sam.pull()).events).toMatchObject([meal, meal]);
  });

  test("one feeding sent many times at once is stored once", async () => {
    const { sam, milo } = await newFamily(server);
    const event = newEvent(milo);
    await Promise.all(times(10, () => sam.save("events", event)));
    const { cursor, events } = await sam.pull();
    await sam.save("events", { ...event, id: event.id.toUpperCase() });

    expect(events).toHaveLength(1);
    expect((await sam.pull()).cursor).toBe(cursor);
  });

  test("only a higher revision replaces a feeding, which is then matched again", async () => {
    const { sam, milo } = await newFamily(server);
    const first = newEvent(milo, { fedAt: "2027-03-01T18:05Z", appetite: "some" });
    const moved = { ...first, fedAt: "2027-04-01T06:35Z", appetite: null, revision: 2 };
    const late = [first, { ...first, revision: 1 }, { ...first, revision: 2 }];

    expect(await sam.push("events", first, moved, ...late)).toEqual(times(5, () => "200"));
    const event = await sam.find("events", first.id);
    expect(event).toMatchObject({ slotId: milo.slots[0].id, formerMonths: ["2027-03"] });
    expect(event).not.toHaveProperty("appetite");
  });

  test("a delete is final, also when it arrives before the feeding", async () => {
    const { sam, milo } = await newFamily(server);
    const [seen, unseen] = [newEvent(milo, { revision: 3 }), newEvent(milo)];
    await sam.save("events", seen);
    for (const event of [seen, unseen]) {
      await sam.save("events", { ...event, revision: 0, deletedAt: DELETED_AT });
      await sam.save("events", { ...event, revision: 9, deletedAt: null });
    }

    const tombstone = { petId: milo.id, fedAt: seen.fedAt, deletedAt: DELETED_AT };
    expect((await sam.pull()).events).toMatchObject([tombstone, tombstone]);
  });

  test("only its author edits or deletes a feeding", async () => {
    const { sam, alex, milo } = await newFamily(server);
    const event = await sam.save("events", newEvent(milo));
    const changes = [{ note: "Mine", revision: 1 }, { deletedAt: DELETED_AT }];

    const results = await alex.push("events", ...changes.map((c) => ({ ...event, ...c })));
    expect(results).toEqual(["403 not_author", "403 not_author"]);
    expect((await sam.pull()).events).toMatchObject([{ note: "", deletedAt: null }]);
  });

  test("a feeding cannot move to another pet, or name another pet's slot", async () => {
    const { sam, milo } = await newFamily(server);
    const luna = await sam.addPet({ name: "Luna" });
    const event = await sam.save("events", newEvent(milo));

    const moved = { ...event, petId: luna.id, revision: 1 };
    const crossed = newEvent(milo, { slotId: luna.slots[0].id });
    const results = await sam.push("events", moved, crossed, { ...crossed, deletedAt: DELETED_AT });
    expect(results).toEqual(["400 invalid petId", "404 unknown_slot", "200"]);
  });

  test("a feeding logged offline is stored although its pet was deleted meanwhile", async () => {
    const { sam, alex, milo } = await newFamily(server);
    await sam.save("pets", edit(milo, { deletedAt: DELETED_AT }));
    await alex.save("events", newEvent(milo));
    expect((await sam.pull()).events).toHaveLength(1);
  });

  test("a skip needs a meal", async () => {
    const { sam, milo } = await newFamily(server);
    const skip = (fields) => newEvent(milo, { kind: "skipped", note: "Fasting", ...fields });
    const tomorrow = { slotId: milo.slots[0].id, mealDate: "2027-03-02" };

    const results = await sam.push("events", skip(tomorrow), skip({ fedAt: "2027-03-01T12:00Z" }));
    expect(results).toEqual(["200", "400 invalid slotId"]);
    expect((await sam.pull()).events).toMatchObject([{ kind: "skipped", ...tomorrow }]);
  });

  test("each bad record gets its own answer, in order, and spoils no other", async () => {
    const { sam, milo } = await newFamily(server);
    const cases = [
      [{ id: "1" }, "400 invalid id"],
      [{ petId: randomUUID() }, "404 unknown_pet"],
      [{ fedAt: undefined }, "400 invalid fedAt"],
      [{ fedAt: "2027-03-01T07:40" }, "400 invalid fedAt"],
      [{ fedAt: "2027-02-30T07:40Z" }, "400 invalid fedAt"],
      [{ fedAt: "1999-12-31T23:59Z" }, "400 invalid fedAt"],
      [{ fedAt: "2100-01-01T00:00Z" }, "400 invalid fedAt"],
      [{ fedAt: "2000-01-01T00:00Z" }, "200"],
      [{ fedAt: "2099-12-31T23:59Z" }, "200"],
      [{ kind: "snack" }, "400 invalid kind"],
      [{ revision: -1 }, "400 invalid revision"],
      [{ note: "🐶".repeat(500) }, "200"],
      [{ note: "🐶".repeat(501) }, "400 invalid note"],
      [{ note: "a\0b" }, "400 invalid note"],
      [{ note: "\ud83d" }, "400 invalid note"],
    ];
    const events = cases.map(([fields]) => newEvent(milo, fields));
    const { body } = await sam.send("POST", "/events", { events: [...events, null] });

    expect(body.results.map(({ id }) => id)).toEqual([...events.map(({ id }) => id), null]);
    expect(await sam.push("events", ...events)).toEqual(cases.map(([, expected]) => expected));
    expect((await sam.pull()).events).toHaveLength(3);
  });
});
