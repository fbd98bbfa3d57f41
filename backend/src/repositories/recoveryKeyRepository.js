import { householdTable } from "./householdTable.js";

const keys = householdTable("recovery_keys");

/** A key is how a new phone names its household, so this look-up is not scoped to one. */
export function findByKey(db, keyHash) {
  return db
    .selectFrom("recovery_keys")
    .select(["household_id as householdId", "member_id as memberId"])
    .where("key_hash", "=", keyHash)
    .executeTakeFirst();
}

/** `tokenHash` is the session that was shown the key. It is null for a key from version 0.1. */
export function findOfMember(db, householdId, memberId) {
  return keys
    .select(db, householdId)
    .select(["key_hash as keyHash", "token_hash as tokenHash"])
    .where("member_id", "=", memberId)
    .executeTakeFirst();
}

export async function deleteOfMember(db, householdId, memberId) {
  await keys.delete(db, householdId).where("member_id", "=", memberId).execute();
}

export async function insert(db, householdId, { memberId, keyHash, tokenHash }) {
  const row = { member_id: memberId, key_hash: keyHash, token_hash: tokenHash };
  await keys.insert(db, householdId, row).execute();
}
