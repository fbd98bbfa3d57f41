import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { sqlitePathIn } from "../src/database/sqlite.js";
import { describeOnEachDatabase, sqliteStorage, temporaryFolders } from "./support/databases.js";
import { newFamily, outcome } from "./support/phone.js";
import { idsOf, newEvent, times } from "./support/records.js";
import { runCli, serversPerTest } from "./support/servers.js";

describeOnEachDatabase("A restore from an older backup", ({ newStorage }) => {
  const start = serversPerTest();

  test("is noticed, however the counters stand, and only by phones that saw more", async () => {
    const storage = await newStorage();
    const before = await start(storage.options);
    const { sam, alex, milo } = await newFamily(before);
    const kept = await sam.save("events", newEvent(milo));
    const { cursor: atBackup } = await alex.pull();
    await before.close();
    const backup = await newStorage(storage);

    const doomed = sam.via(await start(storage.options));
    const lost = times(2, () => newEvent(milo));
    for (const event of lost) await doomed.save("events", event);
    const { cursor: ahead } = await doomed.pull();
    const kim = await doomed.addMember("Kim");

    const restored = await start(backup.options);
    const since = [];
    // The counter is behind the phone's, then level with it, then past it.
    for (let commits = 1; commits <= 3; commits += 1) {
      since.push(await alex.via(restored).save("events", newEvent(milo)));
      const { body } = await sam.via(restored).send("GET", `/sync?since=${ahead}&wait=25`);
      expect(body).toMatchObject({ reset: true, pets: [{ id: milo.id }] });
      expect(idsOf(body.events)).toEqual(idsOf([kept, ...since]));
      expect((await sam.via(restored).pull(body.cursor)).reset).toBe(false);
    }

    await sam.via(restored).push("events", kept, ...lost);
    const caughtUp = await alex.via(restored).pull(atBackup);
    expect(caughtUp.reset).toBe(false);
    expect(idsOf(caughtUp.events)).toEqual(idsOf([...since, ...lost]));
    expect(outcome(await kim.via(restored).send("GET", "/sync"))).toBe("401 unknown_token");
  });
});

describe("The backup and restore commands", () => {
  const start = serversPerTest();
  const newFolder = temporaryFolders();

  async function backUpLiveServer() {
    const { options, environment } = sqliteStorage(newFolder());
    const server = await start(options);
    const { sam, milo } = await newFamily(server);
    const kept = await sam.save("events", newEvent(milo));
    const file = path.join(newFolder(), "nightly", "backup.sqlite");
    expect(await runCli(["backup", file], environment)).toMatchObject({ status: 0 });
    const later = await sam.save("events", newEvent(milo));
    return { options, environment, server, sam, kept, later, file };
  }

  test("copy a live server, and put the copy back with the replaced data set aside", async () => {
    const { options, environment, server, sam, kept, later, file } = await backUpLiveServer();
    expect(await runCli(["restore", file], environment)).toMatchObject({
      status: 1,
      stderr: "Stop the server before restoring.\n",
    });
    await server.close();
    expect(await runCli(["restore", file], environment)).toMatchObject({ status: 0 });

    const eventsIn = async (dataDir) => (await sam.via(await start({ dataDir })).pull()).events;
    const setAside = readdirSync(options.dataDir).find((name) => name.startsWith("before-"));
    expect(await eventsIn(options.dataDir)).toMatchObject([kept]);
    expect(await eventsIn(path.join(options.dataDir, setAside))).toMatchObject([kept, later]);
  });

  test("restore over a damaged file, which the server refuses to open", async () => {
    const { options, environment, server, sam, kept, file } = await backUpLiveServer();
    await server.close();
    writeFileSync(sqlitePathIn(options.dataDir), "damaged ".repeat(1000));

    expect((await runCli([], environment)).stderr).toContain("damaged. Restore a backup.");
    expect(await runCli(["restore", file], environment)).toMatchObject({ status: 0 });
    expect((await sam.via(await start(options)).pull()).events).toMatchObject([kept]);
  });

  test("refuse what would lose data or mislead, and touch nothing", async () => {
    const environment = { DATA_DIR: newFolder() };
    const notes = path.join(newFolder(), "notes.txt");
    writeFileSync(notes, "not a backup ".repeat(100));
    const cases = [
      [["backup", notes], environment, "already exists"],
      [["backup", `${notes}.new`], environment, "There is no database at"],
      [["restore", notes], environment, "is not a whole backup"],
      [["backup", notes], { ...environment, DATABASE_URL: "postgres://unused" }, "use pg_dump"],
    ];

    for (const [args, settings, message] of cases) {
      const stderr = expect.stringContaining(message);
      expect(await runCli(args, settings)).toMatchObject({ status: 1, stderr });
    }
    expect(readdirSync(environment.DATA_DIR)).toEqual([]);
  });
});
