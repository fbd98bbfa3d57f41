import { existsSync, mkdirSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, sql, SqliteAdapter, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import { migrate, readFormat } from "./migrate.js";

export const sqlitePathIn = (dataDir) => path.join(dataDir, "pet-feeding-log.sqlite");

/** SQLite can undo a half-made migration, which Kysely's own adapter does not count on. */
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class AtomicMigrationDialect extends SqliteDialect {
  createAdapter() {
    return new AtomicMigrationAdapter();
  }
}

/** Kysely on an open file. It asks for a new statement on every query, so they are kept. */
export function queryBuilderFor(file) {
  const statements = new LRUCache({ max: 200, memoMethod: (text) => file.prepare(text) });
  const database = { prepare: (text) => statements.memo(text), close: () => file.close() };
  return new Kysely({ dialect: new AtomicMigrationDialect({ database }) });
}

/** SQLite goes on writing to a file that was deleted or replaced, where nobody will find it. */
function watchPresence(file) {
  if (file.memory) return () => {};
  const { ino } = statSync(file.name);
  return () => {
    if (statSync(file.name).ino !== ino) throw new Error(`${file.name} has been replaced`);
  };
}

/**
 * Gives `transact(work)`. The writes that arrive together run in one transaction, so that they share
 * one flush to disk. Each has a savepoint of its own, and none is answered before the commit.
 */
function createGroupCommit(db, file, assertPresent) {
  const [begin, commit, rollback, savepoint, release, rollbackToSavepoint] = [
    "begin immediate",
    "commit",
    "rollback",
    "savepoint job",
    "release job",
    "rollback to job",
  ].map((statement) => file.prepare(statement));
  const waiting = [];

  /** Gives the function that settles the job's promise. */
  async function attempt({ work, resolve, reject }, connection) {
    savepoint.run();
    try {
      const result = await work(connection);
      release.run();
      return () => resolve(result);
    } catch (error) {
      // On a full disk SQLite drops the whole transaction, and the other jobs' work with it.
      if (!file.inTransaction) throw error;
      rollbackToSavepoint.run();
      release.run();
      return () => reject(error);
    }
  }

  async function commitTogether(jobs, connection) {
    const outcomes = [];
    begin.run();
    try {
      for (const job of jobs) outcomes.push(await attempt(job, connection));
      // Checked before the commit, or a sync would show a write that its phone was told had failed.
      assertPresent();
      commit.run();
    } finally {
      if (file.inTransaction) rollback.run();
    }
    return outcomes;
  }

  async function flush() {
    const jobs = waiting.splice(0);
    try {
      const outcomes = await db.connection().execute((held) => commitTogether(jobs, held));
      outcomes.forEach((settle) => settle());
    } catch (error) {
      jobs.forEach((job) => job.reject(error));
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
}

/** Only its owner can read the file. SQLite gives the files beside it the same mode. */
function openFileIn(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const filePath = sqlitePathIn(dataDir);
  if (!existsSync(filePath)) writeFileSync(filePath, "", { mode: 0o600, flag: "a" });
  return new Sqlite(filePath);
}

/** Without a `dataDir`, nothing is kept. */
export async function openSqlite({ dataDir, onChange }) {
  const file = dataDir ? openFileIn(dataDir) : new Sqlite(":memory:");
  const db = queryBuilderFor(file);
  try {
    await readFormat(db);
    file.pragma("journal_mode = WAL");
    file.pragma("synchronous = FULL");
    file.pragma("secure_delete = ON");
    // Keeps the undo pages of a savepoint out of temporary files.
    file.pragma("temp_store = MEMORY");
    // Commits rewrite the same few pages, and a checkpoint copies each only once.
    file.pragma("wal_autocheckpoint = 4000");
    await migrate(db);
  } catch (error) {
    file.close();
    throw error;
  }
  const assertPresent = watchPresence(file);

  /** A backup that is still reading the log is not waited for, since that would stop the thread. */
  async function emptyLog() {
    const timeout = file.pragma("busy_timeout", { simple: true });
    file.pragma("busy_timeout = 0");
    try {
      return !file.pragma("wal_checkpoint(TRUNCATE)")[0].busy;
    } finally {
      file.pragma(`busy_timeout = ${timeout}`);
    }
  }

  return {
    db,
    transact: createGroupCommit(db, file, assertPresent),
    announce: onChange,
    wipeDeleted: () => db.connection().execute(emptyLog),
    async ping() {
      assertPresent();
      await sql`select 1 from households limit 1`.execute(db);
    },
    close: () => db.destroy(),
  };
}
