import { readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { sqlitePathIn } from "../src/database/sqlite.js";
import {
  describeOnEachDatabase,
  describeOnPostgres,
  describeOnSqlite,
} from "./support/databases.js";
import { join, newFamily, newSam, outcome, Phone, phoneOf, recover } from "./support/phone.js";
import { newEvent } from "./support/records.js";
import { runCli, serversPerTest } from "./support/servers.js";

/** Gives `backUp()`, which copies the data between two runs of a server and gives the copy. */
async function startHousehold(start, newStorage) {
  const storage = await newStorage();
  const server = { ...(await start(storage.options)) };
  const moveTo = async (next) => Object.assign(server, await start(next.options));
  async function backUp() {
    await server.close();
    const backup = await newStorage(storage);
    await moveTo(storage);
    return backup;
  }
  return { ...(await newFamily(server)), server, storage, backUp, moveTo };
}

/** `restore(backup, replaced)` runs the command, and gives its `stdout` and the `restored` storage. */
function testKeptAccess(newStorage, restore) {
  const start = serversPerTest();

  async function restoreInto(home, backup, replaced = home.storage) {
    await home.server.close();
    const { restored, stdout } = await restore(backup, replaced);
    await home.moveTo(restored);
    return stdout;
  }

  test("brings back no access that had ended, and ends none that had begun", async () => {
    const home = await startHousehold(start, newStorage);
    const { server, sam, alex, milo } = home;
    const [samsKey, alexsKey] = [await sam.recoveryKey(), await alex.recoveryKey()];
    const [button, code] = [await sam.addButton(), await alex.invite()];
    const gone = await newSam(server);
    const backup = await home.backUp();

    await sam.remove(alex);
    const samAgain = phoneOf(server, await recover(server, samsKey));
    const kim = await samAgain.addMember("Kim");
    await kim.save("events", newEvent(milo));
    await gone.send("DELETE", `/households/${gone.householdId}`);
    expect(await restoreInto(home, backup)).toContain("as they were before the restore");

    const standings = [];
    for (const phone of [alex, sam, button, gone, samAgain, kim])
      standings.push(await phone.standing());
    expect(standings).toEqual([
      "403 member_removed",
      "401 unknown_token",
      "401 unknown_token",
      "403 household_deleted",
      "200",
      "200",
    ]);
    for (const key of [samsKey, alexsKey]) {
      expect(outcome(await recover(server, key))).toBe("404 recovery_key_unknown");
    }
    expect(outcome(await join(server, code))).toBe("410 invite_expired");
    expect(await kim.pull()).toMatchObject({ pets: [{ id: milo.id }], events: [] });
  });

  test("takes nothing from data that is older than the backup", async () => {
    const home = await startHousehold(start, newStorage);
    const key = await home.sam.recoveryKey();
    const standby = await home.backUp();
    const samAgain = phoneOf(home.server, await recover(home.server, key));
    await samAgain.pull();
    await restoreInto(home, await home.backUp(), standby);

    expect([await home.sam.standing(), await samAgain.standing()]).toEqual([
      "401 unknown_token",
      "200",
    ]);
  });
}

describeOnSqlite("The restore command", ({ newStorage }) => {
  async function restore(backup, replaced) {
    const file = sqlitePathIn(backup.options.dataDir);
    return { ...(await runCli(["restore", file], replaced.environment)), restored: replaced };
  }
  testKeptAccess(newStorage, restore);
  const start = serversPerTest();

  test("keeps a removal when both the backup and the data are of the first release", async () => {
    const readSample = (ending) =>
      readFileSync(new URL(`samples/0001-first-release.${ending}`, import.meta.url), "utf8");
    const { member, removedMember, madeAt } = JSON.parse(readSample("json"));
    const [backup, replaced] = [await newStorage(), await newStorage()];
    for (const storage of [backup, replaced]) await storage.run(readSample("sql"));
    await backup.run(
      "update documents set body = json_set(body, '$.removedAt', null) where collection = 'members'",
    );
    await restore(backup, replaced);

    const server = await start({ ...replaced.options, now: () => Date.parse(madeAt) });
    expect(await new Phone(server, member).standing()).toBe("200");
    expect(await new Phone(server, removedMember).standing()).toBe("403 member_removed");
  });

  test("says so when the replaced data cannot be read", async () => {
    const { server, storage, backUp } = await startHousehold(start, newStorage);
    const backup = await backUp();
    await server.close();
    writeFileSync(sqlitePathIn(storage.options.dataDir), "damaged ".repeat(1000));
    expect((await restore(backup, storage)).stdout).toContain("may be back");
  });

  test("and the backup command write files that only their owner can read", async () => {
    const { server, storage } = await startHousehold(start, newStorage);
    const { dataDir } = storage.options;
    const file = path.join(dataDir, "backup.sqlite");
    await runCli(["backup", file], storage.environment);
    await server.close();
    expect(await runCli(["restore", file], storage.environment)).toMatchObject({ status: 0 });

    for (const written of [file, sqlitePathIn(dataDir)]) {
      expect(statSync(written).mode & 0o777).toBe(0o600);
    }
  });
});

describeOnPostgres("The keep-access command", ({ newStorage }) => {
  testKeptAccess(newStorage, async (backup, replaced) => ({
    ...(await runCli(["keep-access", replaced.options.databaseUrl], backup.environment)),
    restored: backup,
  }));
});

describeOnEachDatabase("A member whom a bare restore brings back", ({ newStorage }) => {
  const start = serversPerTest();

  test("cannot make a phone erase what the server lacks", async () => {
    const { sam, alex, milo, backUp, moveTo } = await startHousehold(start, newStorage);
    const { cursor: atBackup } = await sam.pull();
    const backup = await backUp();
    await sam.remove(alex);
    for (let count = 0; count < 3; count += 1) await sam.save("events", newEvent(milo));
    const { cursor: ahead } = await sam.pull();
    await moveTo(backup);
    const syncFrom = async (cursor) => outcome(await sam.send("GET", `/sync?since=${cursor}`));

    await alex.remove(sam);
    expect(await syncFrom(ahead)).toBe("403 server_restored");
    expect(await syncFrom(atBackup)).toBe("403 member_removed");

    // These take the household's counter past Sam's cursor, which then looks merely old.
    for (let count = 0; count < 6; count += 1) await alex.save("events", newEvent(milo));
    await alex.send("DELETE", `/households/${alex.householdId}`);
    expect(await syncFrom(ahead)).toBe("403 server_restored");
    expect(await syncFrom(atBackup)).toBe("403 household_deleted");
  });
});
