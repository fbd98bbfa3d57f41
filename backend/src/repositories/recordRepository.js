import { sql } from "kysely";

async function upsert(db, table, householdId, rows) {
  if (rows.length === 0) return;
  await db
    .insertInto(table)
    .values(
      rows.map(({ collection, record, seq }) => ({
        household_id: householdId,
        collection,
        id: record.id,
        seq,
        body: JSON.stringify(record),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(["household_id", "collection", "id"])
        .doUpdateSet({ seq: sql.ref("excluded.seq"), body: sql.ref("excluded.body") }),
    )
    .execute();
}

/** Rows are `{ collection, record, seq }`. */
export const saveDocuments = (db, householdId, rows) => upsert(db, "documents", householdId, rows);
export const saveEntries = (db, householdId, rows) => upsert(db, "entries", householdId, rows);

export async function findEntries(db, householdId, collection, ids) {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom("entries")
    .select("body")
    .where("household_id", "=", householdId)
    .where("collection", "=", collection)
    .where("id", "in", ids)
    .execute();
  return rows.map(({ body }) => JSON.parse(body));
}

export async function saveChangeIds(db, householdId, ids, seq) {
  if (ids.length === 0) return;
  const rows = ids.map((id) => ({ household_id: householdId, id, seq }));
  await db.insertInto("changes").values(rows).execute();
}

/** Those of `ids` that have been applied. */
export async function findChangeIds(db, householdId, ids) {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom("changes")
    .select("id")
    .where("household_id", "=", householdId)
    .where("id", "in", ids)
    .execute();
  return rows.map(({ id }) => id);
}
