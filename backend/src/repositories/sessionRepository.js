import { prepared } from "../database/prepared.js";
import { householdTable } from "./householdTable.js";

const sessions = householdTable("sessions");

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
  return sessions
    .select(db, householdId)
    .select("member_id as memberId")
    .where("retry_hash", "=", retryHash)
    .executeTakeFirst();
}

export async function markUsed(db, householdId, tokenHash) {
  await sessions
    .update(db, householdId)
    .set({ retry_hash: null })
    .where("token_hash", "=", tokenHash)
    .execute();
}

/** A member has one session. Any earlier token stops working. */
export async function replace(db, householdId, session) {
  await sessions.delete(db, householdId).where("member_id", "=", session.memberId).execute();
  await sessions
    .insert(db, householdId, {
      token_hash: session.tokenHash,
      member_id: session.memberId,
      device_id: session.deviceId,
      retry_hash: session.retryHash,
      issued_at: session.issuedAt,
    })
    .execute();
}
