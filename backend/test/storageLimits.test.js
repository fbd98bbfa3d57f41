import { LIMITS } from "@pet-feeding-log/rules/limits";
import { SERVER_LIMITS } from "../src/limits.js";
import * as heavy from "./support/heavy.js";
import { newFamily } from "./support/phone.js";
import { DELETED_AT, edit, newEvent, newPet, times } from "./support/records.js";
import { describeServer } from "./support/servers.js";

const FULL = "409 limit_reached";
const monthsFrom = (year, count) =>
  times(count, (at) => new Date(Date.UTC(year, at)).toISOString().slice(0, 7));

describeServer("What one household may store", (server) => {
  let sam, alex, milo;
  const ofSam = () => `household_id = '${sam.householdId}'`;
  const setTally = (column, value) =>
    server.storage.run(
      `update households set ${column} = ${value} where id = '${sam.householdId}'`,
    );
  const countCommits = async () =>
    (await server.storage.query(`select seq from commits where ${ofSam()}`)).length;

  beforeEach(async () => {
    ({ sam, alex, milo } = await newFamily(server));
  });

  test("a full log takes nothing new, but can be read, and things can be deleted", async () => {
    const event = await sam.save("events", newEvent(milo));
    await setTally("log_bytes", SERVER_LIMITS.logBytes - 1);
    expect(await sam.push("events", newEvent(milo), newEvent(milo))).toEqual(["200", FULL]);
    const commitCount = await countCommits();

    const refused = [{ ...event, revision: 1 }, newEvent(milo, { deletedAt: DELETED_AT })];
    expect(await sam.push("events", ...refused, event)).toEqual([FULL, FULL, "200"]);
    expect(await sam.push("pets", edit(milo, { name: "Rex" }))).toEqual([FULL]);
    await sam.save("events", { ...event, deletedAt: DELETED_AT });
    await sam.save("pets", edit(milo, { deletedAt: DELETED_AT }));
    await sam.remove(alex);

    expect((await sam.pull()).events).toHaveLength(2);
    expect(await countCommits()).toBe(commitCount);
  });

  test("edits are counted, and running out of them stops no feeding", async () => {
    await setTally("edit_count", SERVER_LIMITS.editsEverMade - 1);
    const last = await sam.save("pets", edit(milo, { name: "Rex" }));
    expect(await sam.push("pets", edit(milo, { name: "Max" }), last)).toEqual([FULL, "200"]);
    await sam.save("events", newEvent(milo));
    await sam.save("pets", edit(milo, { deletedAt: DELETED_AT }));
  });

  test("deleted pets that are sent as copies count towards the documents", async () => {
    const notes = heavy.LONGEST_NOTE;
    const deletedPet = () =>
      heavy.editedPet({
        slotCount: 1,
        versionsPerSlot: 1,
        notes,
        stamps: { name: 1, notes: 1 },
        deletedAt: DELETED_AT,
      });
    let results;
    do results = await sam.push("pets", ...times(70, deletedPet));
    while (results.at(-1) === "200");

    expect(results.at(-1)).toBe(FULL);
    const { headers, body } = await sam.send("GET", "/sync");
    expect(headers.get("Content-Encoding")).toBe("gzip");
    const bytes = Buffer.byteLength(JSON.stringify(body.pets));
    expect(bytes / SERVER_LIMITS.documentBytes).toBeCloseTo(1, 1);
    expect(await alex.push("pets", newPet({ notes }))).toEqual([FULL]);
    await sam.save("events", newEvent(milo));
  });

  test("a pet stops growing while a phone can still send it back after a restore", async () => {
    const servings = times(3, () => ({ food: "Tuna", amount: 1, unit: "g" }));
    const pet = heavy.editedPet({ slotCount: 1, versionsPerSlot: 680 });
    const [slot] = pet.copy.slots;
    for (const version of slot.versions) version.servings = servings;
    await sam.save("pets", pet);
    const edits = times(30, () => edit(pet, { slots: [{ id: slot.id, servings }] }));
    const results = await sam.push("pets", ...edits);

    expect([results[0], results.at(-1)]).toEqual(["200", FULL]);
    await sam.save("pets", edit(pet, { copy: await sam.find("pets", pet.id) }));
    await sam.save("pets", edit(pet, { deletedAt: DELETED_AT }));
  });

  test("a copy with too long a history is refused", async () => {
    const pet = heavy.editedPet({ slotCount: 1960, versionsPerSlot: 1 });
    const medication = heavy.mostEditedMedication(milo, SERVER_LIMITS.timeVersionsToUpgrade + 1);
    expect(await sam.push("pets", pet, heavy.mostEditedPet())).toEqual([FULL, "200"]);
    expect(await sam.push("medications", medication)).toEqual([FULL]);
  });

  test("changes of zone are limited in number and in variety", async () => {
    const { zoneChanges, zonesEverUsed } = SERVER_LIMITS;
    const moveTo = (timeZone) => ({ id: sam.householdId, timeZone });
    const zones = Intl.supportedValuesOf("timeZone").slice(0, zonesEverUsed);
    const abroad = await sam.push("households", ...zones.map(moveTo));
    expect(abroad.indexOf(FULL)).toBe(zonesEverUsed - 1);

    const toAndFro = times(zoneChanges, (at) => moveTo(zones[at % 2]));
    const results = await sam.push("households", ...toAndFro);
    expect(results.indexOf(FULL)).toBe(zoneChanges - (zonesEverUsed - 1));
  });

  test("an entry's former months stay few, however they are sent", async () => {
    const most = LIMITS.formerMonths;
    const invented = newEvent(milo, {
      formerMonths: monthsFrom(2000, 1200),
      deletedAt: DELETED_AT,
    });
    expect(await sam.push("events", invented)).toEqual(["400 invalid formerMonths"]);

    const event = await sam.save(
      "events",
      newEvent(milo, { formerMonths: monthsFrom(2000, most) }),
    );
    const again = { ...event, formerMonths: monthsFrom(2010, most), revision: 1 };
    expect(await sam.push("events", again)).toEqual([FULL]);
    await sam.save("events", { ...again, deletedAt: DELETED_AT });
    expect((await sam.find("events", event.id)).formerMonths).toEqual(event.formerMonths);
  });

  test("a large push shares the database, a hundred records at a time", async () => {
    const before = await countCommits();
    await sam.saveAll(
      "events",
      times(LIMITS.recordsPerPush, () => newEvent(milo)),
    );
    const fewest = LIMITS.recordsPerPush / SERVER_LIMITS.recordsPerCommit;
    expect((await countCommits()) - before).toBeGreaterThanOrEqual(fewest);
  });
});
