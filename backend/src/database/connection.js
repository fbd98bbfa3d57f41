/**
 * Opens and migrates the database. Both kinds give:
 *
 * - `db`: Kysely, for reading what has been committed.
 * - `transact(work)`: runs `work(db)` atomically, and resolves once that is on disk.
 * - `announce(householdId, writer)`: has every server on this database call its
 *   `onChange(householdId)`, and this one with the `writer` too. A server that may have missed
 *   some announcements calls its `onGap()`.
 * - `wipeDeleted()`: clears what was deleted out of the files. False if it must be tried again.
 * - `ping()` and `close()`.
 */
export async function openDatabase({ memory, databaseUrl, dataDir, onChange, onGap, logger }) {
  if (databaseUrl && !memory) {
    const { openPostgres } = await import("./postgres.js");
    return openPostgres({ databaseUrl, onChange, onGap, logger });
  }
  const { openSqlite } = await import("./sqlite.js");
  return openSqlite({ dataDir: memory ? null : dataDir, onChange });
}
