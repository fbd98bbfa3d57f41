import { mkdirSync, statSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, sql, SqliteAdapter, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import { createGroupCommit } from "./groupCommit.js";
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

/** Without a `dataDir`, nothing is kept. */
export async function openSqlite({ dataDir, onChange }) {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Sqlite(dataDir ? sqlitePathIn(dataDir) : ":memory:");
  const db = queryBuilderFor(file);
  try {
    await readFormat(db);
    file.pragma("journal_mode = WAL");
    file.pragma("synchronous = FULL");
    file.pragma("secure_delete = ON");
    // Commits rewrite the same few pages, and a checkpoint copies each only once.
    file.pragma("wal_autocheckpoint = 4000");
    await migrate(db);
  } catch (error) {
    file.close();
    throw error;
  }
  const assertPresent = watchPresence(file);

  return {
    db,
    transact: createGroupCommit({ db, file, confirmCommit: assertPresent }),
    announce: onChange,
    async ping() {
      assertPresent();
      await sql`select 1 from households limit 1`.execute(db);
    },
    close: () => db.destroy(),
  };
}
