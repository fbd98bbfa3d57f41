import { LIMITS } from "@pet-feeding-log/rules/limits";
import { SERVER_LIMITS } from "../src/limits.js";
import { describeOnEachDatabase } from "./support/databases.js";
import { newSam, outcome } from "./support/phone.js";
import { edit, newEvent, times } from "./support/records.js";
import { serversPerTest } from "./support/servers.js";
import { until } from "./support/waiting.js";

describeOnEachDatabase("A deleted household's long history", ({ newStorage }) => {
  const start = serversPerTest();
  let storage, server, sam, neighbour;

  const usualLimits = { ...SERVER_LIMITS };
  afterEach(() => Object.assign(SERVER_LIMITS, usualLimits));

  async function countHistory({ householdId }) {
    const selects = ["entries", "changes", "commits"].map(
      (table) => `select seq from ${table} where household_id = '${householdId}'`,
    );
    return (await storage.query(selects.join(" union all "))).length;
  }

  async function expectOnlySamsToGo() {
    await until(async () => (await countHistory(sam)) === SERVER_LIMITS.marksKeptOfDeleted);
    expect((await neighbour.via(server).pull()).events).toHaveLength(1);
  }

  beforeEach(async () => {
    SERVER_LIMITS.marksKeptOfDeleted = 1;
    storage = await newStorage();
    server = await start(storage.options);
    [sam, neighbour] = [await newSam(server), await newSam(server)];
    await neighbour.save("events", newEvent(await neighbour.addPet()));

    const milo = await sam.addPet();
    while ((await countHistory(sam)) < 3 * SERVER_LIMITS.changesErasedAtOnce) {
      const events = times(LIMITS.recordsPerPush, () => newEvent(milo, { slotId: null }));
      await sam.push("events", ...events);
      await sam.save("pets", edit(milo, { notes: "Hungry" }));
    }
  });

  test("is out of reach at once, and then erased", async () => {
    expect(outcome(await sam.send("DELETE", `/households/${sam.householdId}`))).toBe("204");
    expect(outcome(await sam.send("GET", "/sync"))).toBe("403 household_deleted");
    await expectOnlySamsToGo();
  });

  test("is erased by the next start, if the server stopped first", async () => {
    await server.close();
    await storage.run(`update households set deleted_at = 1 where id = '${sam.householdId}'`);
    server = await start(storage.options);
    await expectOnlySamsToGo();
  });
});
