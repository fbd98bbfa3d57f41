// Builds the web app into mobile/dist: the bundle, the service worker, and compressed copies.
import { execFileSync } from "node:child_process";
import { copyFile, mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { generateSW } from "workbox-build";

const require = createRequire(import.meta.url);
const mobile = fileURLToPath(new URL("../mobile", import.meta.url));
const dist = path.join(mobile, "dist");

function exportBundle() {
  // The iOS widget's plugin warns of a missing team, even in a build for the web.
  const settings = { APPLE_TEAM_ID: "none", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", "--platform", "web"], {
    cwd: mobile,
    env: { ...process.env, ...settings },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** What the QR and label readers would otherwise fetch from a CDN. Fetched only for a scan. */
const READER_FILES = [
  "zxing-wasm/reader/zxing_reader.wasm",
  "tesseract.js/dist/worker.min.js",
  "tesseract.js-core/tesseract-core-simd-lstm.js",
  "tesseract.js-core/tesseract-core-simd-lstm.wasm",
  "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
];

async function copyReaders() {
  const folder = path.join(dist, "readers");
  await mkdir(folder);
  for (const file of READER_FILES) {
    await copyFile(require.resolve(file), path.join(folder, path.basename(file)));
  }
}

const writeServiceWorker = () =>
  generateSW({
    swDest: path.join(dist, "sw.js"),
    globDirectory: dist,
    globPatterns: ["index.html", "_expo/**/*.{js,css}", "assets/**/*.{png,ttf}"],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/health/],
    importScripts: ["reminder-tap.js"],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });

/** Browsers take Brotli only over HTTPS or from this computer, so there is a gzip copy too. */
async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

console.log("Building the web app…");
exportBundle();
await copyReaders();
await writeServiceWorker();
const files = await readdir(dist, { recursive: true });
const compressible = files.filter((file) => /\.(html|js|css|ttf|ico|wasm)$/.test(file));
await Promise.all(compressible.map((file) => compress(path.join(dist, file))));
