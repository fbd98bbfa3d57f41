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

export async function deleteOfMember(db, householdId, memberId) {
  await keys.delete(db, householdId).where("member_id", "=", memberId).execute();
}

export async function insert(db, householdId, { memberId, keyHash }) {
  await keys.insert(db, householdId, { member_id: memberId, key_hash: keyHash }).execute();
}
