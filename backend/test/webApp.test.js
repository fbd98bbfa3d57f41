import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { temporaryFolders } from "./support/databases.js";
import { outcome, request } from "./support/phone.js";
import { serversPerTest } from "./support/servers.js";

const PAGE = "<!doctype html><title>The app</title>";
const BUNDLE = "_expo/static/js/web/index-0a1b2c.js";
const FONT = "assets/__node_modules/icons.3d4e5f.ttf";
const FILES = { "index.html": PAGE, "sw.js": "// worker", [BUNDLE]: "// app", [FONT]: "font" };
const FOREVER = "public, max-age=31536000, immutable";

const start = serversPerTest();
const newFolder = temporaryFolders();
let server;

const get = (address, headers) => request(server, "GET", address, { headers });

beforeEach(async () => {
  // Under a dot folder, as in an install by nvm or npx, with a file beside it that is not ours.
  const webDir = path.join(newFolder(), ".installed", "dist");
  for (const [name, content] of Object.entries(FILES)) {
    const file = path.join(webDir, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
    writeFileSync(`${file}.br`, brotliCompressSync(content));
    writeFileSync(`${file}.gz`, gzipSync(content));
  }
  writeFileSync(path.join(webDir, "..", "private.txt"), "private");
  server = await start({ memory: true, webDir });
});

test.each(["/", "/join/ABCD2345", "/join", "/history?pet=1", "/pet/1", "/household", "/pets"])(
  "%s opens the app, which a browser must check for updates",
  async (address) => {
    const { status, body, headers } = await get(address, { Accept: "text/html" });
    expect([status, body]).toEqual([200, PAGE]);
    expect(headers.get("Content-Type")).toMatch(/^text\/html/);
    expect(headers.get("Cache-Control")).toBe("no-cache");
  },
);

test.each([
  [BUNDLE, "gzip, br", "br", FOREVER],
  [BUNDLE, "gzip", "gzip", FOREVER],
  [FONT, "identity", null, FOREVER],
  ["sw.js", "gzip, br", "br", "no-cache"],
])("%s, for a browser that takes %s, comes as %s with %s", async (name, accepts, sent, caching) => {
  const { body, headers } = await get(`/${name}`, { "Accept-Encoding": accepts });
  expect(body).toBe(FILES[name]);
  expect(headers.get("Content-Encoding")).toBe(sent);
  expect(headers.get("Cache-Control")).toBe(caching);
});

test("an unchanged page is not sent twice", async () => {
  const { headers } = await get("/history");
  const again = { "If-None-Match": headers.get("ETag"), "Cache-Control": "max-age=0" };
  expect((await get("/history", again)).status).toBe(304);
});

test.each([
  ["/_expo/static/js/web/index-older.js", "*/*"],
  ["/no-such-route", "application/json"],
  ["/..%2Fprivate.txt", "text/plain"],
])("%s, asked for as %s, is a 404 that is not cached", async (address, type) => {
  const answer = await get(address, { Accept: type });
  expect(outcome(answer)).toBe("404 not_found");
  expect(answer.headers.get("Cache-Control")).toBe("no-store");
});

test("the page may use only its own origin, over plain HTTP too, and no other may call in", async () => {
  const { headers } = await get("/", { Origin: "https://elsewhere.example" });
  const policy = headers.get("Content-Security-Policy");

  expect(policy).toContain("default-src 'self';script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).not.toMatch(/https?:|\*|upgrade-insecure-requests/);
  expect(headers.get("Referrer-Policy")).toBe("no-referrer");
  expect(headers.has("Access-Control-Allow-Origin")).toBe(false);
});

test("with no build, the API is served alone", async () => {
  server = await start({ memory: true, webDir: newFolder() });
  expect([outcome(await get("/health")), outcome(await get("/"))]).toEqual([
    "200",
    "404 not_found",
  ]);
});
