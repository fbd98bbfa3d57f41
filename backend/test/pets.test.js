import { randomUUID } from "node:crypto";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { SERVER_LIMITS } from "../src/limits.js";
import { newFamily, newSam } from "./support/phone.js";
import { DELETED_AT, edit, newPet, newSlot, times } from "./support/records.js";
import { DAY, describeServer, START } from "./support/servers.js";

describeServer("Pets", (server) => {
  test("a new pet gets the defaults, and text as people type it is tidied", async () => {
    const sam = await newSam(server);
    const slot = newSlot("Breakfast", "07:30");
    const { id } = await sam.addPet({ name: " Zoë 🐾 ", portionAmount: "1½", slots: [slot] });

    expect(await sam.find("pets", id)).toMatchObject({
      name: "Zoë 🐾",
      portionAmount: 1.5,
      notes: "",
      deletedAt: null,
      slots: [{ ...slot, windowMinutes: 90, active: true, versions: [{ effectiveFrom: START }] }],
    });
  });

  test("edits from two phones merge by field and by slot", async () => {
    const { sam, alex, milo } = await newFamily(server);
    const [breakfast, dinner] = milo.slots;
    await Promise.all([
      sam.save("pets", edit(milo, { notes: "Slow", slots: [{ id: dinner.id, label: "Tea" }] })),
      alex.save("pets", edit(milo, { portionAmount: 2, slots: [{ ...breakfast, active: false }] })),
    ]);

    expect(await sam.find("pets", milo.id)).toMatchObject({
      notes: "Slow",
      portionAmount: 2,
      slots: [{ active: false }, { label: "Tea", timeOfDay: "18:00", active: true }],
    });
  });

  test("no made-up stamp can keep the household from editing a pet", async () => {
    const { sam, alex, milo } = await newFamily(server);
    const stamped = (stamp) => edit(milo, { name: "Max", editStamps: { [randomUUID()]: stamp } });
    expect(await sam.push("pets", stamped(2 ** 48))).toEqual(["400 invalid editStamps"]);
    await sam.save("pets", stamped(Date.parse(START) + SERVER_LIMITS.stampLeadMs - 1));

    for (const name of ["Rex", "Pip"]) {
      const { editStamps } = await alex.find("pets", milo.id);
      await alex.save("pets", edit(milo, { name, editStamps }));
      expect(await sam.find("pets", milo.id)).toMatchObject({ name });
    }
  });

  test("a replayed edit does not undo a later one, in the same batch or another", async () => {
    const { sam, milo } = await newFamily(server);
    const [first, second] = ["Max", "Rex"].map((name) => edit(milo, { name }));

    expect(await sam.push("pets", first, second, first)).toEqual(["200", "200", "200"]);
    const { cursor } = await sam.pull();
    expect(await sam.push("pets", first)).toEqual(["200"]);
    expect(await sam.pull()).toMatchObject({ cursor, pets: [{ name: "Rex" }] });
  });

  test("a repeat with no change id changes nothing", async () => {
    const { sam, milo } = await newFamily(server);
    const { cursor } = await sam.pull();
    expect(await sam.push("pets", milo)).toEqual(["200"]);
    expect((await sam.pull()).cursor).toBe(cursor);
  });

  test("deleting wins over a later edit, and over a fault in the same edit", async () => {
    const { sam, alex, milo } = await newFamily(server);
    const slots = [newSlot("Clash", "07:30")];
    await sam.save("pets", edit(milo, { deletedAt: DELETED_AT, slots }));
    await alex.save("pets", edit(milo, { name: "Rex", deletedAt: null }));

    const pet = await sam.find("pets", milo.id);
    expect(pet).toMatchObject({ name: "Milo", deletedAt: DELETED_AT });
    expect(pet.slots).toHaveLength(2);
  });

  test.each([
    [{ name: " " }, "name"],
    [{ name: undefined }, "name"],
    [{ species: "dragon" }, "species"],
    [{ portionAmount: "1,000" }, "portionAmount"],
    [{ notes: "x".repeat(501) }, "notes"],
    [{ slots: [] }, "slots"],
    [{ slots: times(7, (hour) => newSlot("Meal", `0${hour}:00`)) }, "slots"],
    [{ slots: [newSlot("A", "07:30"), newSlot("B", "07:30")] }, "slots[1].timeOfDay"],
    [{ slots: [newSlot("A", "24:00")] }, "slots[0].timeOfDay"],
    [{ slots: [newSlot(undefined, "07:30")] }, "slots[0].label"],
  ])("bad pet %# is refused by its field, and spares the rest of the batch", async (bad, field) => {
    const sam = await newSam(server);
    const good = newPet();
    expect(await sam.push("pets", newPet(bad), good)).toEqual([`400 invalid ${field}`, "200"]);
    expect((await sam.pull()).pets).toMatchObject([{ id: good.id }]);
  });

  test("a refused edit is not recorded, so it can be sent again once it fits", async () => {
    const { sam, milo } = await newFamily(server);
    const clash = edit(milo, { slots: [newSlot("Brunch", "07:30")] });
    expect(await sam.push("pets", clash)).toEqual(["400 invalid slots[2].timeOfDay"]);
    expect((await sam.pull()).changeIds).toEqual([]);

    await sam.save("pets", edit(milo, { slots: [{ id: milo.slots[0].id, active: false }] }));
    await sam.save("pets", clash);
    expect((await sam.find("pets", milo.id)).slots).toHaveLength(3);
  });

  test("an edit to a pet that the server lacks says so", async () => {
    const sam = await newSam(server);
    expect(await sam.push("pets", edit(newPet(), { name: "Rex" }))).toEqual(["404 unknown_record"]);
  });

  describe("limits", () => {
    test("acceptance check 6: a free household's third pet is not created", async () => {
      const { sam, alex } = await newFamily(server);
      const results = await Promise.all([sam, alex].map((phone) => phone.push("pets", newPet())));
      expect(results.flat().sort()).toEqual(["200", "402 pet_limit"]);
      expect((await sam.pull()).pets).toHaveLength(2);
    });

    test("deleting a pet frees its place, within one batch too", async () => {
      const { sam, milo } = await newFamily(server);
      const batch = [newPet(), newPet(), edit(milo, { deletedAt: DELETED_AT }), newPet()];
      expect(await sam.push("pets", ...batch)).toEqual(["200", "402 pet_limit", "200", "200"]);
    });

    test("a lapse keeps every pet and lets it be edited, but adds none", async () => {
      const { sam, milo } = await newFamily(server);
      await sam.buyPro();
      await Promise.all(times(3, () => sam.addPet()));
      server.time += 31 * DAY;

      const results = await sam.push("pets", edit(milo, { name: "Rex" }), newPet());
      expect(results).toEqual(["200", "402 pet_limit"]);
      expect((await sam.pull()).pets).toHaveLength(4);
    });

    test("Pro stops at the stated number of pets", async () => {
      const sam = await newSam(server);
      await sam.buyPro();
      const results = await sam.push("pets", ...times(LIMITS.petsPerHousehold + 1, () => newPet()));
      expect(results.slice(-2)).toEqual(["200", "409 limit_reached"]);
    });

    test("deleted pets cannot pile up without end", async () => {
      const sam = await newSam(server);
      const gone = () => newPet({ deletedAt: DELETED_AT });
      for (let made = 0; made < SERVER_LIMITS.documentsEverMade; made += LIMITS.recordsPerPush) {
        expect(await sam.push("pets", ...times(LIMITS.recordsPerPush, gone))).not.toContain(
          "409 limit_reached",
        );
      }
      expect(await sam.push("pets", gone())).toEqual(["409 limit_reached"]);
    });
  });

  describe("a phone's copy, after a restore", () => {
    /** The pet as a phone holds it after edits that the server under test never saw. */
    async function copyAfter(pet, ...edits) {
      const elsewhere = await newSam(server);
      await elsewhere.save("pets", pet);
      server.time += DAY;
      for (const fields of edits) await elsewhere.save("pets", edit(pet, fields));
      return { id: pet.id, changeId: randomUUID(), copy: await elsewhere.find("pets", pet.id) };
    }

    test("brings back a missing pet exactly", async () => {
      const sam = await newSam(server);
      const pet = newPet();
      const record = await copyAfter(pet, { slots: [{ ...pet.slots[0], timeOfDay: "10:00" }] });
      await sam.save("pets", record);
      expect(await sam.find("pets", pet.id)).toEqual(record.copy);
    });

    test("restores lost edits, and keeps those made since", async () => {
      const { sam, milo } = await newFamily(server);
      const record = await copyAfter(milo, { name: "Lost name", notes: "Lost notes" });
      server.time += DAY;
      await sam.save("pets", edit(milo, { name: "Newer name" }));
      await sam.save("pets", record);

      expect((await sam.pull()).pets).toMatchObject([{ name: "Newer name", notes: "Lost notes" }]);
    });

    test("of a deleted pet takes no place in a full household", async () => {
      const { sam } = await newFamily(server);
      await sam.addPet();
      const deleted = await copyAfter(newPet(), { deletedAt: DELETED_AT });
      const active = await copyAfter(newPet());
      expect(await sam.push("pets", deleted, active)).toEqual(["200", "402 pet_limit"]);
    });

    test("is refused if the united schedule has two meals at one time", async () => {
      const { sam, milo } = await newFamily(server);
      const record = await copyAfter(milo, { slots: [newSlot("Lunch", "12:00")] });
      await sam.save("pets", edit(milo, { slots: [newSlot("Snack", "12:00")] }));
      expect(await sam.push("pets", record)).toEqual(["400 invalid slots[3].timeOfDay"]);
    });

    test("is refused if it lacks what every pet has", async () => {
      const sam = await newSam(server);
      const undated = await copyAfter(newPet());
      delete undated.copy.createdAt;
      const timeless = await copyAfter(newPet());
      delete timeless.copy.slots[0].versions[0].timeOfDay;

      expect(await sam.push("pets", undated, { ...timeless, changeId: undefined })).toEqual([
        "400 invalid copy.createdAt",
        "400 invalid slots[0].timeOfDay",
      ]);
    });
  });
});
