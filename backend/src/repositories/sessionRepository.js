import { prepared } from "../database/prepared.js";

const readByToken = prepared((db, $) =>
  db
    .selectFrom("sessions")
    .select(["household_id as householdId", "member_id as memberId", "retry_hash as retryHash"])
    .where("token_hash", "=", $.tokenHash),
);

/** A token is how a request names its household, so this one look-up is not scoped to one. */
export const findByToken = async (db, tokenHash) => (await readByToken(db, { tokenHash }))[0];

/** The session that the same request made before, if its token has never been used. */
export function findUnused(db, householdId, retryHash) {
  return db
    .selectFrom("sessions")
    .select("member_id as memberId")
    .where("household_id", "=", householdId)
    .where("retry_hash", "=", retryHash)
    .executeTakeFirst();
}

export async function markUsed(db, householdId, tokenHash) {
  await db
    .updateTable("sessions")
    .set({ retry_hash: null })
    .where("household_id", "=", householdId)
    .where("token_hash", "=", tokenHash)
    .execute();
}

/** A member has one session. Any earlier token stops working. */
export async function replace(db, householdId, session) {
  await db
    .deleteFrom("sessions")
    .where("household_id", "=", householdId)
    .where("member_id", "=", session.memberId)
    .execute();
  await db
    .insertInto("sessions")
    .values({
      household_id: householdId,
      token_hash: session.tokenHash,
      member_id: session.memberId,
      device_id: session.deviceId,
      retry_hash: session.retryHash,
      issued_at: session.issuedAt,
    })
    .execute();
}
