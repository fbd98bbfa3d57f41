import { Migrator } from "kysely";
import { SetupError } from "../errors/setupError.js";
import * as firstRelease from "./migrations/0001-first-release.js";
import * as entriesByPetAndTime from "./migrations/0002-entries-by-pet-and-time.js";
import * as devicesAndButtons from "./migrations/0003-devices-and-buttons.js";

/** The data's format version is the list of these that it has been through. */
const MIGRATIONS = {
  "0001-first-release": firstRelease,
  "0002-entries-by-pet-and-time": entriesByPetAndTime,
  "0003-devices-and-buttons": devicesAndButtons,
};
const MIGRATION_TABLE = "kysely_migration";

/** The migrations that the data has been through. Only reads, and refuses a newer format. */
export async function readFormat(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === MIGRATION_TABLE)) return [];

  const rows = await db.selectFrom(MIGRATION_TABLE).select("name").execute();
  const unknown = rows.find(({ name }) => !(name in MIGRATIONS));
  if (unknown) {
    throw new SetupError(
      `This data comes from a newer version of the server (format ${unknown.name}). ` +
        "It has been left untouched. Upgrade the server to open it.",
    );
  }
  return rows.map(({ name }) => name);
}

export async function migrate(db) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
