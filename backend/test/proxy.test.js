import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { findProgram } from "../../scripts/lib/programs.js";
import { temporaryFolders } from "./support/databases.js";
import { join, newFamily, outcome, request } from "./support/phone.js";
import { newEvent } from "./support/records.js";
import { serversPerTest } from "./support/servers.js";
import { waitForOutput } from "./support/waiting.js";

// Runs the recipe of docs/server.md on loopback, over plain HTTP.

const CADDY_IDLE_SECONDS = 120;
const caddy = findProgram("caddy");
const start = serversPerTest();
const newFolder = temporaryFolders();

function recipeFor(server) {
  const manual = readFileSync(new URL("../../docs/server.md", import.meta.url), "utf8");
  const [, recipe] = /```caddyfile\n([^`]+)```/.exec(manual);
  const site = recipe
    .replace("pets.example.com {", "http://:0 {\nbind 127.0.0.1")
    .replace("127.0.0.1:3000", new URL(server.url).host);
  return `{\nadmin off\n}\n${site}`;
}

test("an idle connection is kept for longer than Caddy keeps it", async () => {
  const { headers } = await request(await start({ memory: true }), "GET", "/health");
  const [, seconds] = /timeout=(\d+)/.exec(headers.get("Keep-Alive"));
  expect(Number(seconds)).toBeGreaterThan(CADDY_IDLE_SECONDS);
});

// CI installs Caddy, so there a missing one is a failure.
(caddy || process.env.CI ? describe : describe.skip)("Behind Caddy", () => {
  let server, proxy, child;

  beforeEach(async () => {
    server = await start({ memory: true, trustProxy: 1, rateLimits: { wrongCodes: 1 } });
    const home = newFolder();
    writeFileSync(path.join(home, "Caddyfile"), recipeFor(server));
    child = spawn(caddy, ["run"], { cwd: home, env: { HOME: home } });
    const [, address] = await waitForOutput(child, child.stderr, /"actual_address":"([^"]+)"/);
    // The same server, with its log, at the proxy's address.
    proxy = Object.create(server, { url: { value: `http://${address}` } });
  });
  afterEach(() => child.kill("SIGKILL") && once(child, "close"));

  test("a feeding reaches a held sync", async () => {
    const { sam, alex, milo } = await newFamily(proxy);
    const held = await alex.hold();
    const { id } = await sam.save("events", newEvent(milo));
    const { body, headers } = await held.answer;
    expect(body.events).toMatchObject([{ id }]);
    expect(headers.get("Server")).toBe("Caddy");
  });

  test("a visitor cannot escape the limit on wrong codes by naming another address", async () => {
    expect(outcome(await join(proxy, "22222222"))).toBe("404 invite_unknown");
    const body = { code: "22222222", deviceId: "d", displayName: "Kim" };
    const headers = { "X-Forwarded-For": "192.0.2.7" };
    expect(outcome(await request(proxy, "POST", "/join", { body, headers }))).toBe(
      "429 rate_limited",
    );
  });
});
