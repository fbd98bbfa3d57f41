import { PostgresAdapter, sql } from "kysely";
import { prepared } from "../database/prepared.js";

const ERASED_TABLES = ["commits", "documents", "entries", "changes", "invites", "recovery_keys"];

const selectHead = (db, $) =>
  db
    .selectFrom("households")
    .select(["seq", "mark", "state_mark as stateMark"])
    .where("id", "=", $.householdId);

const readHead = prepared(selectHead);

// SQLite has one writer at a time, and no row locks.
const readHeadLocked = prepared((db, $) =>
  selectHead(db, $).$if(db.getExecutor().adapter instanceof PostgresAdapter, (head) =>
    head.forUpdate(),
  ),
);

export const findHead = async (db, householdId) => (await readHead(db, { householdId }))[0];

/** A household's writers take turns from here to their commit, so `seq` follows commit order. */
export const lockHead = async (db, householdId) => (await readHeadLocked(db, { householdId }))[0];

export async function insertIfNew(db, householdId) {
  await db
    .insertInto("households")
    .values({ id: householdId, seq: 0, mark: "", state_mark: "" })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const updateHead = prepared((db, $) =>
  db
    .updateTable("households")
    .set({ seq: $.seq, mark: $.mark, state_mark: $.stateMark })
    .where("id", "=", $.householdId),
);

export const insertCommit = prepared((db, $) =>
  db.insertInto("commits").values({ household_id: $.householdId, seq: $.seq, mark: $.mark }),
);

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

/** Leaves only the household's id and its token hashes, which can then be told that it is gone. */
export async function erase(db, householdId, now) {
  for (const table of ERASED_TABLES) {
    await db.deleteFrom(table).where("household_id", "=", householdId).execute();
  }
  await db
    .updateTable("sessions")
    .set({ member_id: null, device_id: null, retry_hash: null, issued_at: null })
    .where("household_id", "=", householdId)
    .execute();
  await db
    .updateTable("households")
    .set({ deleted_at: now })
    .where("id", "=", householdId)
    .execute();
}
