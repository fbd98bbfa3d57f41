import { sql } from "kysely";
import { prepared } from "../database/prepared.js";
import { SERVER_LIMITS } from "../limits.js";
import { householdTable } from "./householdTable.js";
import * as sessions from "./sessionRepository.js";

const STATE_TABLES = ["documents", "invites", "recovery_keys"];
/** Commits go last, since `findHalfErased` looks for them. */
const HISTORY_TABLES = ["entries", "changes", "commits"];

/** Deletes a table's `count` oldest rows of a household. False if it had none. */
async function deleteOldest(db, householdId, name, count) {
  const table = householdTable(name);
  const oldest = table.select(db, householdId).select("seq").orderBy("seq").limit(count);
  const query = table.delete(db, householdId).where("seq", "in", oldest);
  return (await query.executeTakeFirst()).numDeletedRows > 0;
}

export async function insertIfNew(db, householdId) {
  await db
    .insertInto("households")
    .values({ id: householdId, seq: 0, mark: "", state_mark: "" })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A phone whose cursor names that commit is then answered from the start, and loses nothing. */
export const deleteOldestCommit = (db, householdId) => deleteOldest(db, householdId, "commits", 1);

const readState = prepared(
  (_, $) => sql`
    select case when deleted_at is null then 'live' else 'deleted' end as kind,
           state_mark as id, null as body
      from households where id = ${$.householdId}
    union all
    select 'session', token_hash, null from sessions where household_id = ${$.householdId}
    union all
    select collection, id, body from documents where household_id = ${$.householdId}
  `,
);

/** The household's sessions and documents, in one statement so that they are of one moment. */
export async function findState(db, householdId) {
  const state = { stateMark: null, isDeleted: false, tokenHashes: [], documents: [] };
  for (const { kind, id, body } of await readState(db, { householdId })) {
    if (kind === "live" || kind === "deleted") {
      Object.assign(state, { stateMark: id, isDeleted: kind === "deleted" });
    } else if (kind === "session") state.tokenHashes.push(id);
    else state.documents.push({ collection: kind, body });
  }
  return state;
}

/** Erases the oldest changes of a deleted household. False if there were none left. */
export async function eraseOldest(db, householdId) {
  for (const table of HISTORY_TABLES) {
    if (await deleteOldest(db, householdId, table, SERVER_LIMITS.changesErasedAtOnce)) return true;
  }
  return false;
}

/** The ids of deleted households that still have some history. */
export async function findHalfErased(db) {
  const rows = await db
    .selectFrom("households")
    .select("id")
    .where("deleted_at", "is not", null)
    .where(({ exists, selectFrom }) =>
      exists(selectFrom("commits").select("seq").whereRef("household_id", "=", "households.id")),
    )
    .execute();
  return rows.map(({ id }) => id);
}

/**
 * Leaves only the household's id, its token hashes, which can then be told that it is gone, and
 * the rest of a long history for `eraseOldest`.
 */
export async function erase(db, householdId, now) {
  for (const table of HISTORY_TABLES.slice(0, -1)) {
    await deleteOldest(db, householdId, table, SERVER_LIMITS.changesErasedAtOnce);
  }
  for (const table of STATE_TABLES) await householdTable(table).delete(db, householdId).execute();
  await sessions.blank(db, householdId);
  await db
    .updateTable("households")
    .set({ deleted_at: now })
    .where("id", "=", householdId)
    .execute();
}
