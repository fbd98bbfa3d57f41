import {
  chmodSync,
  copyFileSync,
  existsSync,
  mkdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import pino from "pino";
import { openDatabase } from "../database/connection.js";
import { readFormat } from "../database/migrate.js";
import { queryBuilderFor, sqlitePathIn } from "../database/sqlite.js";
import { SetupError } from "../errors/setupError.js";
import { keepAccess } from "./keepAccess.js";

/** SQLite's main file, and the two that hold its latest commits until they are folded in. */
const FILE_ENDINGS = ["", "-wal", "-shm"];
const OWNER_ONLY = { file: 0o600, folder: 0o700 };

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
    mkdirSync(path.dirname(target), { recursive: true, mode: OWNER_ONLY.folder });
    // SQLite would make a file that everyone can read, but it also accepts an empty one.
    writeFileSync(target, "", { flag: "wx", mode: OWNER_ONLY.file });
    try {
      file.prepare("vacuum into ?").run(target);
    } catch (error) {
      rmSync(target, { force: true });
      throw error;
    }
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

async function withDatabase(place, work) {
  const ignore = () => {};
  const logger = pino({ enabled: false });
  const database = await openDatabase({ ...place, onChange: ignore, onGap: ignore, logger });
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** Whether the access in the `live` file could all be read, and is now that of the folder's data. */
async function keepAccessOfFile(live, dataDir) {
  if (!existsSync(live)) return false;
  const unreadable = await withFile(live, { readonly: true }, (file) =>
    withDatabase({ dataDir }, (restored) => keepAccess(restored, queryBuilderFor(file))),
  );
  return unreadable === 0;
}

/**
 * Puts a backup in the place of the data, with access as that data had it. Gives `isAccessKept`,
 * and the folder that any earlier data is `keptIn`.
 */
export async function restore(dataDir, source) {
  const live = sqlitePathIn(dataDir);
  await assertSoundBackup(source);
  await assertNotInUse(live);

  // It is made ready in a folder of its own, so that a full disk stops it before anything has moved.
  const incoming = path.join(dataDir, "incoming");
  rmSync(incoming, { recursive: true, force: true });
  mkdirSync(incoming, { recursive: true, mode: OWNER_ONLY.folder });
  copyFileSync(source, sqlitePathIn(incoming));
  chmodSync(sqlitePathIn(incoming), OWNER_ONLY.file);
  const isAccessKept = await keepAccessOfFile(live, incoming);

  const earlier = FILE_ENDINGS.map((ending) => live + ending).filter(existsSync);
  const keptIn = earlier.length > 0 ? path.join(dataDir, `before-restore-${Date.now()}`) : null;
  if (keptIn) mkdirSync(keptIn, { mode: OWNER_ONLY.folder });
  for (const file of earlier) renameSync(file, path.join(keptIn, path.basename(file)));
  renameSync(sqlitePathIn(incoming), live);
  rmSync(incoming, { recursive: true });
  return { keptIn, isAccessKept };
}

/** The same for PostgreSQL, after `pg_restore` into a new database. Gives `isAccessKept`. */
export async function keepAccessOfDatabase(databaseUrl, replacedUrl) {
  if (!databaseUrl || databaseUrl === replacedUrl || !/^postgres(ql)?:\/\//.test(replacedUrl)) {
    throw new SetupError("Set DATABASE_URL to the restored database, and name the replaced one.");
  }
  const unreadable = await withDatabase({ databaseUrl: replacedUrl }, ({ db }) =>
    withDatabase({ databaseUrl }, (restored) => keepAccess(restored, db)),
  );
  return unreadable === 0;
}
