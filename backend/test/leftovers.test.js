import { once } from "node:events";
import { openSync, readdirSync, readFileSync, statSync, truncateSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { sqlitePathIn } from "../src/database/sqlite.js";
import { temporaryFolders } from "./support/databases.js";
import { newSam, outcome, request } from "./support/phone.js";
import { edit, newEvent, times } from "./support/records.js";
import { CLI, serversPerTest } from "./support/servers.js";
import { SMALL_DISK, spawnLimited } from "./support/smallDisk.js";
import { until } from "./support/waiting.js";

const start = serversPerTest();
const newFolder = temporaryFolders();
const filesIn = (folder) => readdirSync(folder).map((name) => path.join(folder, name));

test("only the server's user can read the data files", async () => {
  const dataDir = newFolder();
  await newSam(await start({ dataDir }));
  const modes = filesIn(dataDir).map((file) => (statSync(file).mode & 0o777).toString(8));
  expect(modes).toEqual(["600", "600", "600"]);
});

describe("A deleted household's notes", () => {
  const SECRET = "The key is under the mat";
  let dataDir, sam, neighbour;
  const isInAnyFile = () => filesIn(dataDir).some((file) => readFileSync(file).includes(SECRET));
  const deleteHousehold = () => sam.send("DELETE", `/households/${sam.householdId}`);

  beforeEach(async () => {
    dataDir = newFolder();
    const server = await start({ dataDir });
    [sam, neighbour] = [await newSam(server), await newSam(server)];
    const milo = await sam.addPet({ notes: SECRET });
    await sam.save("pets", edit(milo, { name: "Rex" }));
    await sam.push("events", ...times(300, () => newEvent(milo, { note: SECRET })));
    expect(isInAnyFile()).toBe(true);
  });

  test("leave every file while the server still runs", async () => {
    expect(outcome(await deleteHousehold())).toBe("204");
    await until(() => !isInAnyFile());
  });

  test("leave once a backup has finished reading, which holds nobody up", async () => {
    const backup = new Sqlite(sqlitePathIn(dataDir), { readonly: true });
    backup.exec("begin; select count(*) from entries");
    await deleteHousehold();
    await neighbour.save("events", newEvent(await neighbour.addPet()));
    expect(isInAnyFile()).toBe(true);

    backup.close();
    await until(() => !isInAnyFile());
  });
});

test("with its log on a full disk, the server answers, logs again given room, and stops", async () => {
  const logFile = path.join(newFolder(), "server.log");
  const stdio = ["ignore", openSync(logFile, "a"), "inherit"];
  const env = { PATH: process.env.PATH, PORT: "0", DATA_DIR: newFolder() };
  const child = spawnLimited([process.execPath, CLI], { env, stdio }, SMALL_DISK);
  const closed = once(child, "close");
  const readLog = () => readFileSync(logFile, "utf8");
  const fillDisk = () => truncateSync(logFile, SMALL_DISK.fileBlocks * 512);

  try {
    await until(() => readLog().includes("listening"));
    const [, url] = /"url":"([^"]+)"/.exec(readLog());
    const beRefused = async () => outcome(await request({ url }, "GET", "/sync"));
    fillDisk();
    expect([await beRefused(), await beRefused()]).toEqual(times(2, () => "401 unknown_token"));

    truncateSync(logFile, 0);
    await beRefused();
    expect(readLog().match(/"refused"/g)).toHaveLength(3);

    fillDisk();
    await beRefused();
  } finally {
    child.kill("SIGTERM");
  }
  expect(await closed).toEqual([0, null]);
});
