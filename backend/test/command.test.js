import { readdirSync, readFileSync, rmSync } from "node:fs";
import { jest } from "@jest/globals";
import cron from "node-cron";
import { temporaryFolders } from "./support/databases.js";
import { join, newSam, outcome, recover, request } from "./support/phone.js";
import { DAY, processesPerTest, runCli, serversPerTest } from "./support/servers.js";

const launch = processesPerTest();
const start = serversPerTest();
const newFolder = temporaryFolders();

const readManifest = (file) => JSON.parse(readFileSync(new URL(file, import.meta.url)));

test("by default it listens on loopback, sells nothing and keeps data in the user's folder", async () => {
  const home = newFolder();
  const server = await launch({ HOME: home });
  const sam = await newSam(server);

  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect((await sam.send("GET", "/billing")).body.mode).toBe("unavailable");
  expect(readdirSync(home, { recursive: true }).join()).toContain("pet-feeding-log.sqlite");
});

test("the log is JSON lines that tell what happened, and hold no token, code or key", async () => {
  const dataDir = newFolder();
  const server = await launch({ DATA_DIR: dataDir, LOG_LEVEL: "debug", BILLING: "local" });
  const sam = await newSam(server);
  const [code, key] = [await sam.invite(), await sam.recoveryKey()];

  await request(server, "GET", `/join/${code}?key=${key}`);
  await request(server, "POST", `/join/${code}`);
  await request(server, "DELETE", `/members/${key}%`);
  await request(server, "POST", "/recover", { text: `{"recoveryKey": ${key}}` });
  await request(server, "GET", `/sync?since=${sam.token}`, { token: sam.token });
  await sam.send("PUT", "/recovery-key", { recoveryKey: `${key}!` });
  await join(server, code, { displayName: "" });
  const alex = (await join(server, code)).body;
  rmSync(dataDir, { recursive: true });
  await recover(server, key);
  await server.stop("SIGTERM");

  const lines = server.log.trim().split("\n").map(JSON.parse);
  for (const expected of [
    { msg: expect.stringContaining("local billing is on") },
    { msg: "answered", route: "/invites", status: 201, household: sam.householdId },
    { msg: "refused", route: "/join", code: "invalid" },
    { msg: "failed", route: "/recover", fault: expect.objectContaining({ code: "ENOENT" }) },
    { msg: "stopped" },
  ]) {
    expect(lines).toContainEqual(expect.objectContaining(expected));
  }
  for (const secret of [sam.token, alex.token, code, key]) {
    expect(server.log).not.toContain(secret.slice(0, 8));
  }
});

test.each([
  [[], { PORT: "eighty" }, /^PORT must be a number\n$/],
  [[], { BILLING: "true" }, /^BILLING must be local\n$/],
  [[], { TRUST_PROXY: "true" }, /^TRUST_PROXY must be the number of proxies/],
  [[], { DATABASE_URL: "mysql://a:secret@b" }, /^DATABASE_URL must start with postgres:\/\/\n$/],
  [["--lan"], {}, /^Unknown option '--lan'/],
  [["backup"], {}, /^Usage:/],
])("%j with %j ends with a message that names the cause", async (args, settings, message) => {
  const result = await runCli(args, { DATA_DIR: newFolder(), ...settings });
  expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(message) });
});

test("a port in use ends with advice", async () => {
  const { port } = new URL((await start({ memory: true })).url);
  const result = await runCli([], { DATA_DIR: newFolder(), PORT: port });
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining("Set PORT") });
});

test("in memory, nothing is written", async () => {
  const dataDir = newFolder();
  await newSam(await start({ memory: true, dataDir }));
  expect(readdirSync(dataDir)).toEqual([]);
});

test("the nightly clean-up forgets only invites that expired over 30 days ago", async () => {
  const schedule = jest.spyOn(cron, "schedule");
  let time = Date.now();
  const server = await start({ memory: true, now: () => time });
  const sam = await newSam(server);
  const codes = [];
  for (const days of [2, 30, 0]) {
    codes.push(await sam.invite());
    time += days * DAY;
  }
  await schedule.mock.results[0].value.execute();

  const answers = await Promise.all(codes.map((code) => join(server, code)));
  expect(answers.map(outcome)).toEqual(["404 invite_unknown", "410 invite_expired", "201"]);
});

test("the installed package asks for exactly the server's dependencies", () => {
  const { dependencies } = readManifest("../../package.json");
  expect(dependencies).toEqual(readManifest("../package.json").dependencies);
});
