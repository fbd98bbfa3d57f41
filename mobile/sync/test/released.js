import { execFileSync, spawnSync } from "node:child_process";
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, symlinkSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

// The first release's own client and server, taken from the repository's history, so that tests of
// mixed versions meet the code that is really on people's phones.

const COMMIT = "9a279d1";
const REPOSITORY = fileURLToPath(new URL("../../..", import.meta.url));
/** Inside `node_modules`, where the release finds its libraries. */
const CACHE = path.join(REPOSITORY, "node_modules/.cache");
const FOLDER = path.join(CACHE, `release-${COMMIT}`);
const PARTS = [
  "package.json",
  "rules",
  "backend",
  "mobile/package.json",
  "mobile/api",
  "mobile/sync",
];

function unpack() {
  if (spawnSync("git", ["cat-file", "-e", COMMIT], { cwd: REPOSITORY }).status !== 0) {
    throw new Error(
      `These tests run the first release, and git cannot find its commit ${COMMIT}. ` +
        "Use a clone with the whole history: in a shallow one, run `git fetch --unshallow`.",
    );
  }
  mkdirSync(CACHE, { recursive: true });
  const draft = mkdtempSync(`${FOLDER}-`);
  const archive = path.join(draft, "release.tar");
  execFileSync("git", ["archive", "--output", archive, COMMIT, ...PARTS], { cwd: REPOSITORY });
  execFileSync("tar", ["-xf", archive], { cwd: draft });
  mkdirSync(path.join(draft, "node_modules/@pet-feeding-log"), { recursive: true });
  symlinkSync("../../rules", path.join(draft, "node_modules/@pet-feeding-log/rules"));
  try {
    renameSync(draft, FOLDER);
  } catch (error) {
    // Another test file may have unpacked it at the same moment.
    if (!existsSync(FOLDER)) throw error;
    rmSync(draft, { recursive: true });
  }
}

function importReleased(file) {
  if (!existsSync(FOLDER)) unpack();
  return import(path.join(FOLDER, file));
}

/** `{ createClient, createApi }`, for a phone's `app`. */
export const loadReleasedApp = async () => ({
  ...(await importReleased("mobile/sync/client.js")),
  ...(await importReleased("mobile/api/index.js")),
});

export const startReleasedServer = async (options) =>
  (await importReleased("backend/src/server.js")).startServer(options);
