import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";
import { spawnLimited } from "./smallDisk.js";
import { waitForOutput } from "./waiting.js";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

function findPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const debian = versions.sort((a, b) => b - a).map((name) => `${DEBIAN_VERSIONS}/${name}/bin`);
  const folders = [...process.env.PATH.split(path.delimiter), ...debian];
  const hasServer = (folder) =>
    ["initdb", "postgres"].every((program) => existsSync(path.join(folder, program)));
  return folders.find(hasServer);
}

const programs = findPrograms();

export const hasPostgres = Boolean(programs);
export const POSTGRES_MISSING =
  "PostgreSQL is not installed, so the server was tested on SQLite only. " +
  "Install it (apt install postgresql, or brew install postgresql) to test both.";

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid() !== 0) return {};
  const idOf = (flag) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: idOf("-u"), gid: idOf("-g") };
}

export async function queryPostgres(databaseUrl, text) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** A PostgreSQL of the test's own, in a temporary folder, which listens only on a socket there. */
export async function startPostgres() {
  if (!hasPostgres) throw new Error(POSTGRES_MISSING);
  const folder = mkdtempSync(path.join(tmpdir(), "pg-"));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: "C" } };
  const setUp = ["-D", "data", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-sync"];
  // Small log files, so that on a small disk it is a table that runs out of room.
  execFileSync(path.join(programs, "initdb"), [...setUp, "--wal-segsize=1"], options);

  let child;
  let databaseCount = 0;
  const urlOf = (name) => `postgres://postgres@${encodeURIComponent(folder)}/${name}`;
  const query = (text) => queryPostgres(urlOf("postgres"), text);

  async function start(disk) {
    const args = ["-D", "data", "-k", folder, "-h", "", "-p", "5432"];
    child = spawnLimited([path.join(programs, "postgres"), ...args], options, disk);
    await waitForOutput(child, child.stderr, /ready to accept connections/);
  }

  /** At once and with no checkpoint, as in a crash. */
  async function stop() {
    if (child.kill("SIGQUIT")) await once(child, "exit");
  }

  await start();
  return {
    start,
    stop,
    /** The address of a new database: empty, or a copy of one that nobody is connected to. */
    async createDatabase(copyOfUrl = urlOf("template0")) {
      const name = `test_${++databaseCount}`;
      await query(`create database ${name} template ${path.basename(copyOfUrl)}`);
      return urlOf(name);
    },
    dropDatabase: (url) => query(`drop database ${path.basename(url)} with (force)`),
    async remove() {
      await stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
