import { sql } from "kysely";
import { prepared } from "../database/prepared.js";
import { SERVER_LIMITS } from "../limits.js";
import { householdTable } from "./householdTable.js";
import { findHead } from "./recordRepository.js";
import * as sessions from "./sessionRepository.js";

const STATE_TABLES = ["documents", "invites", "recovery_keys"];
const HISTORY_TABLES = ["entries", "changes"];

/** Deletes a table's `count` oldest rows of a household, up to `lastSeq`. False if it had none. */
async function deleteOldest(db, householdId, name, count, lastSeq = null) {
  const table = householdTable(name);
  const rows = table
    .select(db, householdId)
    .select("seq")
    .$if(lastSeq !== null, (all) => all.where("seq", "<=", lastSeq));
  const query = table.delete(db, householdId).where("seq", "in", rows.orderBy("seq").limit(count));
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
  const { changesErasedAtOnce: count, marksKeptOfDeleted } = SERVER_LIMITS;
  for (const table of HISTORY_TABLES) {
    if (await deleteOldest(db, householdId, table, count)) return true;
  }
  const { seq } = await findHead(db, householdId);
  return deleteOldest(db, householdId, "commits", count, seq - marksKeptOfDeleted);
}

/** The ids of deleted households for which `eraseOldest` has work left. */
export async function findHalfErased(db) {
  const lastErased = sql`households.seq - ${SERVER_LIMITS.marksKeptOfDeleted}`;
  const rowsOf = (table) =>
    db.selectFrom(table).select("seq").whereRef("household_id", "=", "households.id");
  const leftovers = [
    ...HISTORY_TABLES.map(rowsOf),
    rowsOf("commits").where("seq", "<=", lastErased),
  ];
  const rows = await db
    .selectFrom("households")
    .select("id")
    .where("deleted_at", "is not", null)
    .where(({ exists, or }) => or(leftovers.map((query) => exists(query))))
    .execute();
  return rows.map(({ id }) => id);
}

/**
 * Leaves the household's id, its token hashes and the random marks of its latest commits, so that
 * its phones can be told that it is gone. The rest of a long history is left for `eraseOldest`.
 */
export async function erase(db, householdId, now) {
  for (const table of HISTORY_TABLES) {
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
