// `npm run test:package`: packs the project, installs the tarball in an empty folder and runs it.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { waitForOutput } from "../backend/test/support/waiting.js";
import { ROOT } from "./lib/project.js";

const folder = mkdtempSync(path.join(tmpdir(), "pet-feeding-log-package-"));
const command = path.join(folder, "bin", "pet-feeding-log");
const env = { PATH: process.env.PATH, PORT: "0", DATA_DIR: path.join(folder, "data") };
let server, url;

const npm = (...args) => execFileSync("npm", args, { cwd: ROOT, encoding: "utf8" });

before(async () => {
  const [{ filename }] = JSON.parse(npm("pack", "--json", "--pack-destination", folder));
  npm("install", "--global", "--prefix", folder, path.join(folder, filename));
  server = spawn(command, { cwd: folder, env, stdio: ["ignore", "pipe", "inherit"] });
  [, url] = await waitForOutput(server, server.stdout, /"url":"([^"]+)"/);
});

after(async () => {
  if (server?.kill()) await once(server, "close");
  rmSync(folder, { recursive: true });
});

test("the installed command serves the web app and its code", async () => {
  const page = await (await fetch(`${url}/join/ABCDEFGH`)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  const code = await fetch(url + script);
  assert.match(code.headers.get("Content-Type"), /javascript/);
});

test("it stores a household, and backs it up", async () => {
  const created = await fetch(`${url}/households`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ deviceId: "one", displayName: "Sam", timeZone: "Europe/London" }),
  });
  const headers = { Authorization: `Bearer ${(await created.json()).token}` };
  const { members } = await (await fetch(`${url}/sync`, { headers })).json();
  assert.equal(members[0].displayName, "Sam");

  const backup = path.join(folder, "backup.sqlite");
  execFileSync(command, ["backup", backup], { env });
  assert.ok(existsSync(backup));
});
