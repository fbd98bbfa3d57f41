import { rmSync } from "node:fs";
import { openSqlite } from "../src/database/sqlite.js";
import {
  describeOnEachDatabase,
  describeOnPostgres,
  describeOnSqlite,
} from "./support/databases.js";
import { newFamily, newSam, outcome, request } from "./support/phone.js";
import { idsOf, newEvent, times } from "./support/records.js";
import { processesPerTest, serversPerTest } from "./support/servers.js";
import { SMALL_DISK } from "./support/smallDisk.js";
import { until } from "./support/waiting.js";

/** Logs feedings from several connections until each fails. Notes what was acknowledged. */
function writeUntilFailure(phone, pet) {
  const acknowledged = [];
  async function write() {
    for (;;) {
      const event = newEvent(pet, { note: "n".repeat(500) });
      const answer = await phone.send("POST", "/events", { events: [event] }).catch(() => null);
      if (answer?.status !== 200) return answer ? outcome(answer) : "no answer";
      expect(answer.body.results).toEqual([{ id: event.id, status: 200 }]);
      acknowledged.push(event.id);
    }
  }
  return { acknowledged, failures: Promise.all(times(8, write)) };
}

const storedIdsOf = async (phone) => idsOf((await phone.pullPages()).flatMap((p) => p.events));
const healthOf = async (server) => outcome(await request(server, "GET", "/health"));

describeOnEachDatabase("Stopping", ({ newStorage }) => {
  const launch = processesPerTest();
  const start = serversPerTest();

  test("kill -9 under write load loses no acknowledged write", async () => {
    const storage = await newStorage();
    const server = await launch(storage.environment);
    const { sam, milo } = await newFamily(server);
    const { acknowledged, failures } = writeUntilFailure(sam, milo);
    await until(() => acknowledged.length >= 100);
    await server.stop("SIGKILL");
    await failures;

    const stored = await storedIdsOf(sam.via(await start(storage.options)));
    expect(stored).toEqual(expect.arrayContaining(acknowledged));
  });

  test("SIGTERM answers held syncs and every write that it stored, then exits", async () => {
    const storage = await newStorage();
    const server = await launch(storage.environment);
    const { sam, milo } = await newFamily(server);
    const held = await (await newSam(server)).hold();
    const { acknowledged, failures } = writeUntilFailure(sam, milo);
    await until(() => acknowledged.length >= 20);

    expect(await server.stop("SIGTERM")).toBe(0);
    expect(await held.answer).toMatchObject({ status: 200, body: { events: [] } });
    expect(await failures).toEqual(times(8, () => "no answer"));
    expect(await storedIdsOf(sam.via(await start(storage.options)))).toEqual(acknowledged.sort());
  });
});

describeOnEachDatabase("Filling up", ({ newStorage, restartDatabase }) => {
  const launch = processesPerTest();
  const start = serversPerTest();

  test("a full disk gives a 5xx, keeps serving reads, and loses nothing acknowledged", async () => {
    const storage = await newStorage();
    await restartDatabase(SMALL_DISK);
    const server = await launch(storage.environment, SMALL_DISK);
    const { sam, milo } = await newFamily(server);
    const { acknowledged, failures } = writeUntilFailure(sam, milo);

    expect(await failures).toEqual(times(8, () => "500 server_error"));
    expect(acknowledged.length).toBeGreaterThan(0);
    expect(await storedIdsOf(sam)).toEqual(acknowledged.sort());

    await server.stop("SIGKILL");
    await restartDatabase();
    const withRoom = sam.via(await start(storage.options));
    const { id } = await withRoom.save("events", newEvent(milo));
    expect(await storedIdsOf(withRoom)).toEqual([...acknowledged, id].sort());
  });
});

describeOnSqlite("Failing storage", ({ newStorage }) => {
  const start = serversPerTest();

  test("a deleted file gives a 5xx, instead of taking writes that nobody will find", async () => {
    const { options } = await newStorage();
    const server = await start(options);
    const { sam, milo } = await newFamily(server);
    expect(await healthOf(server)).toBe("200");
    rmSync(options.dataDir, { recursive: true });

    const answer = await sam.send("POST", "/events", { events: [newEvent(milo)] });
    expect(outcome(answer)).toBe("500 server_error");
    expect(await healthOf(server)).toBe("503 database_unavailable");
  });

  test("a write that fails halfway leaves nothing, and spares those that share its commit", async () => {
    const storage = await newStorage();
    const database = await openSqlite(storage.options);
    const insert = (db, id) =>
      db.insertInto("changes").values({ household_id: "h", id, seq: 1 }).execute();

    const results = await Promise.allSettled([
      database.transact((db) => insert(db, "first")),
      database.transact((db) => insert(db, "half").then(() => insert(db, "first"))),
      database.transact((db) => insert(db, "last")),
    ]);
    await database.close();
    expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
    expect(idsOf(await storage.query("select id from changes"))).toEqual(["first", "last"]);
  });
});

describeOnPostgres("Failing storage", ({ newStorage }) => {
  const start = serversPerTest();

  test("a crashed database gives a 5xx, and is back with every acknowledged write", async () => {
    const storage = await newStorage();
    const server = await start(storage.options);
    const { sam, milo } = await newFamily(server);
    const { acknowledged, failures } = writeUntilFailure(sam, milo);
    await until(() => acknowledged.length >= 50);
    const bringBack = await storage.takeAway();

    expect(await failures).toEqual(times(8, () => "500 server_error"));
    expect(outcome(await sam.send("GET", "/sync"))).toBe("500 server_error");
    expect(await healthOf(server)).toBe("503 database_unavailable");

    await bringBack();
    expect(await healthOf(server)).toBe("200");
    expect(await storedIdsOf(sam)).toEqual(expect.arrayContaining(acknowledged));
  });
});
