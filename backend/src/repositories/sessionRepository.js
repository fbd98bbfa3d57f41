import { householdTable } from "./householdTable.js";

// A session is one token. It belongs to a device of a member, or to a button that they connected.

const sessions = householdTable("sessions");

const COLUMNS = [
  "household_id as householdId",
  "token_hash as tokenHash",
  "member_id as memberId",
  "button_id as buttonId",
  "name",
  "issued_at as issuedAt",
  "retry_hash as retryHash",
  "spent_key_hash as spentKeyHash",
];

const select = (db, householdId) =>
  sessions.select(db, householdId).select(COLUMNS).orderBy("issued_at").orderBy("token_hash");

/** A token is how a request names its household, so this one look-up is not scoped to one. */
export const findByToken = (db, tokenHash) =>
  db.selectFrom("sessions").select(COLUMNS).where("token_hash", "=", tokenHash).executeTakeFirst();

/** The session that the same request made before, if its token has never been used. */
export const findUnused = (db, householdId, retryHash) =>
  select(db, householdId).where("retry_hash", "=", retryHash).executeTakeFirst();

export const findDevices = (db, householdId, memberId) =>
  select(db, householdId)
    .where("member_id", "=", memberId)
    .where("button_id", "is", null)
    .execute();

export const findButtons = (db, householdId) =>
  select(db, householdId).where("button_id", "is not", null).execute();

export async function insert(db, householdId, session) {
  await sessions
    .insert(db, householdId, {
      token_hash: session.tokenHash,
      member_id: session.memberId,
      device_id: session.deviceId,
      button_id: session.buttonId,
      name: session.name,
      issued_at: session.issuedAt,
      retry_hash: session.retryHash,
      spent_key_hash: session.spentKeyHash,
    })
    .execute();
}

/** False if the session has ended meanwhile. */
export async function markUsed(db, householdId, tokenHash) {
  const { numUpdatedRows } = await sessions
    .update(db, householdId)
    .set({ retry_hash: null })
    .where("token_hash", "=", tokenHash)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deleteOne(db, householdId, tokenHash) {
  await sessions.delete(db, householdId).where("token_hash", "=", tokenHash).execute();
}

const deleteOf = (db, householdId, memberId) =>
  sessions.delete(db, householdId).where("member_id", "=", memberId);

export async function deleteOfMember(db, householdId, memberId) {
  await deleteOf(db, householdId, memberId).execute();
}

export async function deleteButtonsOf(db, householdId, memberId) {
  await deleteOf(db, householdId, memberId).where("button_id", "is not", null).execute();
}

/** Keeps only the token hashes of a deleted household, so that its phones can be told. */
export async function blank(db, householdId) {
  await sessions
    .update(db, householdId)
    .set({
      member_id: null,
      device_id: null,
      button_id: null,
      name: null,
      issued_at: null,
      retry_hash: null,
      spent_key_hash: null,
    })
    .execute();
}
