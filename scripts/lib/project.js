// These run before anything is installed, so they use Node's own modules only.
import { spawnSync } from "node:child_process";
import { readdirSync, statSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

const WEB_SOURCES = ["mobile", "rules/src", "scripts", "package-lock.json"];
const NOT_WEB_SOURCES = new Set(["node_modules", "dist", ".expo", "android", "ios", "test"]);

/** Runs npm in the project's root. If that fails, this process ends with its status. */
export function npm(args, options) {
  const { status, error } = spawnSync("npm", args, {
    cwd: ROOT,
    stdio: "inherit",
    shell: process.platform === "win32",
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** When a file, or anything in a folder, last changed. Zero if it is not there. */
function changedAt(name) {
  const file = path.resolve(ROOT, name);
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const inside = readdirSync(file).filter((child) => !NOT_WEB_SOURCES.has(child));
  return Math.max(0, ...inside.map((child) => changedAt(path.join(file, child))));
}

export function installIfStale(options) {
  if (changedAt("node_modules/.package-lock.json") >= changedAt("package-lock.json")) return;
  console.error("Installing dependencies. The first time, this takes a few minutes.");
  npm(["install", "--include=dev", "--no-save", "--no-audit", "--no-fund"], options);
}

export function buildWebIfStale(options) {
  // Compressing is the build's last step, so one that failed halfway does not count.
  const builtAt = changedAt("mobile/dist/index.html.gz");
  if (WEB_SOURCES.every((source) => changedAt(source) <= builtAt)) return;
  npm(["run", "build"], options);
}
