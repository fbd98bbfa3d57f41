#!/usr/bin/env node
import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { runCommand, SetupError } from "./errors/setupError.js";
import { RATE_LIMITS } from "./limits.js";
import { backUp, keepAccessOfDatabase, restore } from "./restore/backup.js";
import { serve } from "./serve.js";
import { DEFAULTS, readSettings } from "./settings.js";

const USAGE = `Usage:
  pet-feeding-log                   Serve the API and the web app
  pet-feeding-log backup FILE       Copy the SQLite data to FILE, also while the server runs
  pet-feeding-log restore FILE      Put that copy back, with the server stopped
  pet-feeding-log keep-access URL   After pg_restore, take who has access from the replaced database

Settings, as environment variables:
  HOST, PORT     Where to listen (${DEFAULTS.host}, ${DEFAULTS.port})
  DATA_DIR       The folder of the SQLite file (${DEFAULTS.dataDir})
  DATABASE_URL   A PostgreSQL database to use instead
  BILLING        "local" accepts the test purchase, which charges nothing
  TRUST_PROXY    The number of proxies in front
  LOG_LEVEL      debug, info (the default), warn, error or silent
  NEW_HOUSEHOLDS_PER_DAY   From each address (${RATE_LIMITS.newHouseholdsPerDay}). 0 closes the server to new ones`;

function reportAccess(isKept) {
  console.log(
    isKept
      ? "Members, devices, buttons and keys are as they were before the restore."
      : "The replaced data could not all be read, so access that ended after the backup may be back.",
  );
}

const FILE_COMMANDS = {
  async backup(dataDir, file) {
    await backUp(dataDir, file);
    console.log(`Backed up to ${file}`);
  },
  async restore(dataDir, file) {
    const { keptIn, isAccessKept } = await restore(dataDir, file);
    console.log(`Restored ${file}.${keptIn ? ` The earlier data is in ${keptIn}` : ""}`);
    reportAccess(isAccessKept);
  },
};

function readVersion() {
  return JSON.parse(readFileSync(new URL("../../package.json", import.meta.url))).version;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: "boolean", short: "h" }, version: { type: "boolean", short: "v" } },
  });
  if (values.help) return console.log(USAGE);
  if (values.version) return console.log(readVersion());

  const settings = readSettings(process.env);
  if (positionals.length === 0) return serve(settings);

  const [command, target] = positionals;
  if (positionals.length !== 2) throw new SetupError(USAGE);
  if (command === "keep-access") {
    return reportAccess(await keepAccessOfDatabase(settings.databaseUrl, target));
  }
  if (!Object.hasOwn(FILE_COMMANDS, command)) throw new SetupError(USAGE);
  if (settings.databaseUrl) {
    throw new SetupError("This is for SQLite. With DATABASE_URL, use pg_dump and pg_restore.");
  }
  return FILE_COMMANDS[command](settings.dataDir, target);
});
