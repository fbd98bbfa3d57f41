import { readdirSync, readFileSync } from "node:fs";
import { sqlitePathIn } from "../src/database/sqlite.js";
import { describeOnEachDatabase, describeOnSqlite, dump } from "./support/databases.js";
import { join, outcome, Phone, recover } from "./support/phone.js";
import { newEvent } from "./support/records.js";
import { serversPerTest } from "./support/servers.js";

// Each released format has a sample: its tables and rows as SQL, and beside it what the household's
// phones held. A sample never changes, and every later release must open it.
const SAMPLES = new URL("samples/", import.meta.url);
const readSample = (name) => readFileSync(new URL(name, SAMPLES), "utf8");
const formats = readdirSync(SAMPLES).flatMap((name) => /^(.+)\.sql$/.exec(name)?.[1] ?? []);

const FROM_THE_FUTURE = "insert into kysely_migration values ('9999-from-the-future', '2099')";
const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

describeOnEachDatabase("The data's format", ({ newStorage }) => {
  const start = serversPerTest();

  test.each(formats)("the sample of %s opens whole, and carries on", async (format) => {
    const held = JSON.parse(readSample(`${format}.json`));
    const storage = await newStorage();
    await storage.run(readSample(`${format}.sql`));
    const server = await start({ ...storage.options, now: () => Date.parse(held.madeAt) });
    const sam = new Phone(server, held.member);

    const data = await sam.pull();
    for (const [collection, records] of Object.entries(held.records)) {
      expect(byId(data[collection])).toMatchObject(byId(records));
    }
    expect(data.changeIds.sort()).toEqual(held.changeIds);

    const { id } = await sam.save("events", newEvent(held.records.pets[0]));
    expect(await sam.pull(held.cursor)).toMatchObject({ reset: false, events: [{ id }] });
    const removed = new Phone(server, held.removedMember);
    expect(outcome(await removed.send("GET", "/sync"))).toBe("403 member_removed");
    expect(outcome(await join(server, held.inviteCode))).toBe("201");
    expect((await recover(server, held.recoveryKey)).body.memberId).toBe(sam.memberId);
  });

  test("the present format has a sample", async () => {
    const storage = await newStorage();
    await start(storage.options);
    const [latest] = await storage.query("select max(name) as name from kysely_migration");
    expect(formats).toContain(latest.name);
  });

  test("data from a newer version is refused and left as it was", async () => {
    const storage = await newStorage();
    await storage.run(`${readSample(`${formats[0]}.sql`)}${FROM_THE_FUTURE}`);
    const before = await dump(storage);

    await expect(start(storage.options)).rejects.toThrow(/newer version.*9999-from-the-future/);
    expect(await dump(storage)).toBe(before);
  });
});

describeOnSqlite("A newer version's file", ({ newStorage }) => {
  const start = serversPerTest();

  test("keeps every byte", async () => {
    const storage = await newStorage();
    await storage.run(`${readSample(`${formats[0]}.sql`)}${FROM_THE_FUTURE}`);
    const readBytes = () => readFileSync(sqlitePathIn(storage.options.dataDir), "hex");
    const before = readBytes();

    await expect(start(storage.options)).rejects.toThrow("newer version");
    expect(readBytes()).toBe(before);
  });
});
