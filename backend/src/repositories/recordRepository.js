import { sql } from "kysely";
import { prepared } from "../database/prepared.js";

function saverFor(table) {
  const upsert = prepared((db, $, $rows) =>
    db
      .insertInto(table)
      .values(
        $rows.map(({ collection, id, seq, body }) => ({
          household_id: $.householdId,
          collection,
          id,
          seq,
          body,
        })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(["household_id", "collection", "id"])
          .doUpdateSet({ seq: sql.ref("excluded.seq"), body: sql.ref("excluded.body") }),
      ),
  );

  return async (db, householdId, changed) => {
    const rows = changed.map(({ collection, record, seq }) => ({
      collection,
      id: record.id,
      seq,
      body: JSON.stringify(record),
    }));
    if (rows.length > 0) await upsert(db, { householdId }, rows);
  };
}

/** Each takes `(db, householdId, [{ collection, record, seq }])`. */
export const saveDocuments = saverFor("documents");
export const saveEntries = saverFor("entries");

const readEntries = prepared((db, $, $rows) => {
  const ids = $rows.map((row) => row.id);
  return db
    .selectFrom("entries")
    .select("body")
    .where("household_id", "=", $.householdId)
    .where("collection", "=", $.collection)
    .where("id", "in", ids);
});

/** The stored entries that have the ids of these records. */
export async function findEntries(db, householdId, collection, records) {
  if (records.length === 0) return [];
  const rows = await readEntries(db, { householdId, collection }, records);
  return rows.map(({ body }) => JSON.parse(body));
}

export async function saveChangeIds(db, householdId, ids, seq) {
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
