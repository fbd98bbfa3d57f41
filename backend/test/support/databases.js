import { cpSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { sqlitePathIn } from "../../src/database/sqlite.js";
import { hasPostgres, POSTGRES_MISSING, queryPostgres, startPostgres } from "./postgres.js";

/** Gives `newFolder()`. The folders go when the surrounding tests are done. */
export function temporaryFolders() {
  let parent;
  beforeAll(() => {
    parent = mkdtempSync(path.join(tmpdir(), "feeding-log-"));
  });
  afterAll(() => rmSync(parent, { recursive: true, force: true }));
  return () => mkdtempSync(path.join(parent, "data-"));
}

// A storage's `options` and `environment` point a server or the command at it. `query` and `run`
// look in from outside, and `takeAway` gives the function that brings it back.
// `newStorage(storage)` copies one that no server has open.

export function sqliteStorage(dataDir) {
  function withFile(work) {
    const file = new Sqlite(sqlitePathIn(dataDir));
    try {
      return work(file);
    } finally {
      file.close();
    }
  }
  return {
    options: { dataDir },
    environment: { DATA_DIR: dataDir },
    query: async (text) => withFile((file) => file.prepare(text).all()),
    run: async (script) => void withFile((file) => file.exec(script)),
    remove: async () => rmSync(dataDir, { recursive: true }),
    async takeAway() {
      renameSync(dataDir, `${dataDir}-away`);
      return () => renameSync(`${dataDir}-away`, dataDir);
    },
  };
}

/** Gives `newStorage`, for the surrounding tests. */
export function sqliteStorages() {
  const newFolder = temporaryFolders();
  return async (original) => {
    const dataDir = newFolder();
    if (original) cpSync(original.options.dataDir, dataDir, { recursive: true });
    return sqliteStorage(dataDir);
  };
}

export function describeOnSqlite(title, define) {
  describe(`${title} on SQLite`, () => {
    // SQLite runs inside the server, so there is nothing else to restart.
    define({ newStorage: sqliteStorages(), restartDatabase: async () => {} });
  });
}

export function describeOnPostgres(title, define) {
  if (!hasPostgres && !process.env.CI) {
    process.stderr.write(`${title}: ${POSTGRES_MISSING}\n`);
    return;
  }
  describe(`${title} on PostgreSQL`, () => {
    let postgres;
    beforeAll(async () => {
      postgres = await startPostgres();
    });
    define({
      restartDatabase: (disk) => postgres.stop().then(() => postgres.start(disk)),
      async newStorage(original) {
        const databaseUrl = await postgres.createDatabase(original?.options.databaseUrl);
        const query = (text) => queryPostgres(databaseUrl, text);
        const environment = { DATABASE_URL: databaseUrl };
        const remove = () => postgres.dropDatabase(databaseUrl);
        const takeAway = () => postgres.stop().then(() => postgres.start);
        return { options: { databaseUrl }, environment, query, run: query, remove, takeAway };
      },
    });
    // Declared last, so that it runs after the tests' own servers have closed.
    afterAll(() => postgres?.remove());
  });
}

export function describeOnEachDatabase(title, define) {
  describeOnSqlite(title, define);
  describeOnPostgres(title, define);
}

const TABLES = [
  "households",
  "commits",
  "documents",
  "entries",
  "changes",
  "sessions",
  "invites",
  "recovery_keys",
];

/** Every row that the server has stored, as one text to search or compare. */
export async function dump(storage) {
  const rows = await Promise.all(TABLES.map((table) => storage.query(`select * from ${table}`)));
  const lines = rows.flat().map((row) => JSON.stringify(row));
  return lines.sort().join("\n");
}
