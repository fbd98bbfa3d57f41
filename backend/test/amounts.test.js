import { newFamily } from "./support/phone.js";
import { DELETED_AT, edit, newDose, newEvent, newMedication, newSlot } from "./support/records.js";
import { DAY, describeServer } from "./support/servers.js";

const KIBBLE = { foodBrand: "Acme", foodName: "Kibble", portionAmount: 80, portionUnit: "g" };
const USUAL = [{ food: "Acme Kibble", amount: 80, unit: "g" }];
const WET = [{ food: "Tuna", amount: 0.5, unit: "can" }];

describeServer("What a script leaves out", (server) => {
  let sam, alex, luna;
  const stored = async (collection, record) =>
    sam.find(collection, (await sam.save(collection, record)).id);

  beforeEach(async () => {
    ({ sam, alex } = await newFamily(server));
    await sam.buyPro();
    const slots = [newSlot("Breakfast", "07:30"), { ...newSlot("Dinner", "18:00"), servings: WET }];
    luna = await sam.addPet({ ...KIBBLE, slots });
  });

  test("a feeding is served what its meal had at that time", async () => {
    server.time += DAY;
    await sam.save("pets", edit(luna, { portionAmount: 1, portionUnit: "cup" }));
    const servedAt = async (fedAt) => (await stored("events", newEvent(luna, { fedAt }))).served;

    expect(await servedAt("2027-03-01T07:40Z")).toEqual(USUAL);
    expect(await servedAt("2027-03-01T18:10Z")).toEqual(WET);
    expect(await servedAt("2027-03-02T07:40Z")).toEqual([{ ...USUAL[0], amount: 1, unit: "cup" }]);
  });

  test("a giving has the dose of that time, and keeps it", async () => {
    const insulin = await sam.save("medications", newMedication(luna, { dose: "2 units" }));
    const earlier = await sam.save("doses", newDose(insulin));
    server.time += DAY;
    await sam.save("medications", edit(insulin, { dose: "3 units" }));
    const doseOf = async (fields) => (await stored("doses", newDose(insulin, fields))).dose;

    expect(await doseOf({ ...earlier, revision: 1 })).toBe("2 units");
    expect(await doseOf({ givenAt: "2027-03-01T20:00Z" })).toBe("2 units");
    expect(await doseOf({ givenAt: "2027-03-02T08:00Z" })).toBe("3 units");
    expect(await doseOf({ dose: "1 unit" })).toBe("1 unit");
  });

  test("a revision keeps what was served, unless it says otherwise", async () => {
    const event = await sam.save("events", newEvent(luna, { served: WET, fedBy: "Grandma" }));
    const noted = await stored("events", { ...newEvent(luna), id: event.id, revision: 1 });
    expect(noted).toMatchObject({ served: WET, fedBy: "Grandma" });
    const cleared = await stored("events", { ...event, served: null, revision: 2 });
    expect(cleared).not.toHaveProperty("served");
  });

  test.each([
    ["a treat", { kind: "treat" }],
    ["a skip", { kind: "skipped" }],
    ["an entry that says it has no amount", { served: null }],
    ["an entry that a phone sends again", { memberId: newSlot().id }],
    ["a revision of an entry that the server lost", { revision: 1 }],
  ])("no amount is made up for %s", async (_entry, fields) => {
    const event = newEvent(luna, fields);
    expect(await stored("events", event)).not.toHaveProperty("served");
    const revised = { ...event, served: undefined, memberId: undefined, revision: 2 };
    expect(await stored("events", revised)).not.toHaveProperty("served");
  });

  test("a feeding is matched by the weekday's own time", async () => {
    const [breakfast] = luna.slots;
    await sam.save("pets", edit(luna, { slots: [{ id: breakfast.id, dayTimes: { 6: "09:30" } }] }));
    const slotAt = async (fedAt) => (await stored("events", newEvent(luna, { fedAt }))).slotId;
    expect(await slotAt("2027-03-06T09:40Z")).toBe(breakfast.id);
    expect(await slotAt("2027-03-05T09:40Z")).toBeNull();
  });

  test.each([
    ["in one request", (events) => sam.saveAll("events", events)],
    [
      "one by one",
      async (events) => {
        for (const event of events) await sam.save("events", event);
      },
    ],
  ])("a meal of every 10 days is counted from its last feeding, sent %s", async (_how, send) => {
    const mouse = { ...newSlot("Mouse", "12:00"), everyDays: 10 };
    await sam.save("pets", edit(luna, { slots: [mouse] }));
    const fedOn = (day) => newEvent(luna, { fedAt: `2027-03-${day}T15:00Z` });
    await send([fedOn("01"), fedOn("03"), fedOn("11")]);

    const { events } = await sam.pull();
    expect(events.map(({ slotId }) => slotId)).toEqual([mouse.id, null, mouse.id]);
  });

  test("any member can revise or delete a button's feeding, and its author stays", async () => {
    const event = await sam.save("events", newEvent(luna, { buttonId: newSlot().id }));
    const own = await sam.save("events", newEvent(luna));
    await alex.save("events", { ...event, note: "Jammed", revision: 1 });
    await alex.save("events", { ...event, deletedAt: DELETED_AT });

    const expected = { memberId: sam.memberId, buttonId: event.buttonId, deletedAt: DELETED_AT };
    expect(await sam.find("events", event.id)).toMatchObject(expected);
    const disguised = { ...own, buttonId: event.buttonId, revision: 1 };
    expect(await alex.push("events", disguised)).toEqual(["403 not_author"]);
  });
});

describeServer("An archived pet", (server) => {
  test("leaves the free limit, and coming back counts as adding one", async () => {
    const { sam, milo } = await newFamily(server);
    await sam.addPet();
    await sam.save("pets", edit(milo, { archivedAt: DELETED_AT }));
    const third = await sam.addPet();
    await sam.save("pets", edit(milo, { notes: "Much missed" }));

    expect(await sam.push("pets", edit(milo, { archivedAt: null }))).toEqual(["402 pet_limit"]);
    await sam.save("pets", edit(third, { deletedAt: DELETED_AT }));
    await sam.save("pets", edit(milo, { archivedAt: null }));
  });
});
