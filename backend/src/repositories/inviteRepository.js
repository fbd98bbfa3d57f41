import { householdTable } from "./householdTable.js";

const invites = householdTable("invites");

/** A code is how a newcomer names a household, so this look-up is not scoped to one. */
export function findByCode(db, codeHash) {
  return db
    .selectFrom("invites")
    .select(["household_id as householdId", "expires_at as expiresAt"])
    .where("code_hash", "=", codeHash)
    .executeTakeFirst();
}

export async function countOpen(db, householdId, now) {
  const { count } = await invites
    .select(db, householdId)
    .select(({ fn }) => fn.countAll().as("count"))
    .where("expires_at", ">", now)
    .executeTakeFirst();
  return count;
}

/** False if the code is taken. */
export async function insert(db, householdId, { codeHash, createdBy, expiresAt }) {
  const { numInsertedOrUpdatedRows } = await invites
    .insert(db, householdId, {
      code_hash: codeHash,
      created_by: createdBy,
      expires_at: expiresAt,
      used_count: 0,
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0;
}

export async function countUse(db, householdId, codeHash) {
  await invites
    .update(db, householdId)
    .set((column) => ({ used_count: column("used_count", "+", 1) }))
    .where("code_hash", "=", codeHash)
    .execute();
}

export async function endOpen(db, householdId, endedAt) {
  await invites
    .update(db, householdId)
    .set({ expires_at: endedAt })
    .where("expires_at", ">", endedAt)
    .execute();
}

/** For the nightly clean-up, across households. Gives how many went. */
export async function deleteExpiredBefore(db, instant) {
  const { numDeletedRows } = await db
    .deleteFrom("invites")
    .where("expires_at", "<", instant)
    .executeTakeFirst();
  return Number(numDeletedRows);
}
