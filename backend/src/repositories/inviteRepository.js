import { householdTable } from "./householdTable.js";

const invites = householdTable("invites");

/** A code is how a newcomer names a household, so this look-up is not scoped to one. */
export function findByCode(db, codeHash) {
  return db
    .selectFrom("invites")
    .select([
      "household_id as householdId",
      "created_by as createdBy",
      "expires_at as expiresAt",
      "used_count as usedCount",
      "access_until as accessUntil",
      "device_of as deviceOf",
    ])
    .where("code_hash", "=", codeHash)
    .executeTakeFirst();
}

/** How many codes are `open`, and how many are `remembered` in all. */
export function count(db, householdId, now) {
  return invites
    .select(db, householdId)
    .select(({ fn }) => [
      fn.countAll().filterWhere("expires_at", ">", now).as("open"),
      fn.countAll().as("remembered"),
    ])
    .executeTakeFirst();
}

/** False if the code is taken. */
export async function insert(db, householdId, invite) {
  const { numInsertedOrUpdatedRows } = await invites
    .insert(db, householdId, {
      code_hash: invite.codeHash,
      created_by: invite.createdBy,
      expires_at: invite.expiresAt,
      access_until: invite.accessUntil,
      device_of: invite.deviceOf,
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

export async function deleteExpired(db, householdId, now) {
  await invites.delete(db, householdId).where("expires_at", "<=", now).execute();
}

/** For the nightly clean-up, across households. Gives how many went. */
export async function deleteExpiredBefore(db, instant) {
  const { numDeletedRows } = await db
    .deleteFrom("invites")
    .where("expires_at", "<", instant)
    .executeTakeFirst();
  return Number(numDeletedRows);
}
