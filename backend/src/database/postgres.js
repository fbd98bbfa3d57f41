import { randomUUID } from "node:crypto";
import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { migrate, readFormat } from "./migrate.js";
import { listen } from "./postgresListener.js";

const CHANNEL = "household_changes";
// Below the 8 seconds after which a phone gives up, so that it hears of the failure.
const TIMEOUT_MS = 6000;

function openPool(connection, logger) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...connection,
    types,
    // A server that freezes while it holds a household's lock must not stall the others for good.
    idle_in_transaction_session_timeout: 5 * TIMEOUT_MS,
  });
  pool.on("error", ({ message }) => logger.warn({ reason: message }, "lost an idle connection"));
  // A connection in use reports its loss through its query too. Unheard, this ends the process.
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}

export async function openPostgres({ databaseUrl, onChange, onGap, logger }) {
  const connection = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    keepAlive: true,
  };
  const pool = openPool(connection, logger);
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    await readFormat(db);
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }

  const serverId = randomUUID();
  const stopListening = listen({
    connection,
    channel: CHANNEL,
    logger,
    onListening: onGap,
    onMessage(payload) {
      const [sender, householdId] = payload.split(" ");
      if (sender !== serverId) onChange(householdId);
    },
  });

  return {
    db,
    // PostgreSQL groups concurrent commits by itself.
    transact: (work) => db.transaction().execute(work),
    // Sent after the commit: inside it, NOTIFY would make all households commit one at a time.
    // If it is lost, a held sync still finds the change when its wait ends.
    announce(householdId, writer) {
      onChange(householdId, writer);
      pool
        .query("select pg_notify($1, $2)", [CHANNEL, `${serverId} ${householdId}`])
        .catch(({ message }) => logger.warn({ reason: message }, "could not wake other servers"));
    },
    // PostgreSQL reclaims deleted rows by itself, with autovacuum.
    wipeDeleted: async () => true,
    ping: () => sql`select 1 from households limit 1`.execute(db),
    close: () => Promise.all([stopListening(), db.destroy()]),
  };
}
