import { copyFileSync, existsSync, mkdirSync, renameSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { SetupError } from "../errors/setupError.js";
import { readFormat } from "./migrate.js";
import { queryBuilderFor, sqlitePathIn } from "./sqlite.js";

/** SQLite's main file, and the two that hold its latest commits until they are folded in. */
const FILE_ENDINGS = ["", "-wal", "-shm"];

async function withFile(filePath, options, work) {
  if (!existsSync(filePath)) throw new SetupError(`There is no database at ${filePath}`);
  const file = new Sqlite(filePath, options);
  try {
    return await work(file);
  } finally {
    file.close();
  }
}

/** Writes the data as of one moment to a new file, while the server carries on. */
export async function backUp(dataDir, target) {
  if (existsSync(target)) throw new SetupError(`${target} already exists. Choose another name.`);
  await withFile(sqlitePathIn(dataDir), { readonly: true }, (file) => {
    mkdirSync(path.dirname(target), { recursive: true });
    file.prepare("vacuum into ?").run(target);
  });
}

async function assertSoundBackup(source) {
  const isSound = async (file) =>
    file.pragma("quick_check", { simple: true }) === "ok" &&
    (await readFormat(queryBuilderFor(file))).length > 0;
  const unsound = new SetupError(`${source} is not a whole backup of this server's data`);
  try {
    if (!(await withFile(source, { readonly: true }, isSound))) throw unsound;
  } catch (error) {
    throw error instanceof Sqlite.SqliteError ? unsound : error;
  }
}

async function assertNotInUse(live) {
  try {
    await withFile(live, { timeout: 0 }, (file) => {
      file.pragma("locking_mode = EXCLUSIVE");
      file.exec("begin exclusive; rollback");
    });
  } catch (error) {
    // Any other failure means damage, which is what a restore is for.
    if (error.code === "SQLITE_BUSY") throw new SetupError("Stop the server before restoring.");
  }
}

/** Puts a backup in the place of the data. Gives the folder to which any earlier data was moved. */
export async function restore(dataDir, source) {
  const live = sqlitePathIn(dataDir);
  await assertSoundBackup(source);
  await assertNotInUse(live);

  // Copied first, so that a full disk stops the restore before anything has moved.
  const incoming = `${live}.incoming`;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  copyFileSync(source, incoming);

  const earlier = FILE_ENDINGS.map((ending) => live + ending).filter(existsSync);
  const keptIn = earlier.length > 0 ? path.join(dataDir, `before-restore-${Date.now()}`) : null;
  if (keptIn) mkdirSync(keptIn);
  for (const file of earlier) renameSync(file, path.join(keptIn, path.basename(file)));
  renameSync(incoming, live);
  return keptIn;
}
