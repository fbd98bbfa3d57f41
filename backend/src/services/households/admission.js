import { Refusal } from "../../errors/refusal.js";

/** Refuses a caller who has no place in the household. */
export function assertAdmitted(caller, state) {
  if (!state?.tokenHashes.includes(caller.tokenHash)) throw new Refusal("unknown_token");
  if (state.isDeleted) throw new Refusal("household_deleted");
  if (state.documents.members.get(caller.memberId).removedAt) throw new Refusal("member_removed");
}
