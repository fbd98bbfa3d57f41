import { endOfAccess, isGuest } from "@pet-feeding-log/rules/household";
import { createCalendar } from "@pet-feeding-log/rules/time/calendar";
import { Refusal } from "../../errors/refusal.js";

// Every request asks, and a household's documents are replaced whenever one of them changes.
const firstEnds = new WeakMap();

function firstEndOfAccess({ households, members }) {
  const [household] = households.values();
  const ends = [...members.values()]
    .filter((member) => isGuest(member) && !member.removedAt)
    .map(({ accessUntil }) => endOfAccess(accessUntil, createCalendar(household)));
  return Math.min(...ends);
}

/** Whether a guest's last day is over. The household's next request removes them. */
export function hasOverdueGuest(state, now) {
  if (!state) return false;
  const { documents } = state;
  if (!firstEnds.has(documents)) firstEnds.set(documents, firstEndOfAccess(documents));
  return firstEnds.get(documents) <= now;
}

/** Refuses a caller who has no place in the household. */
export function assertAdmitted(caller, state, draft) {
  if (!state?.tokenHashes.includes(caller.tokenHash)) throw new Refusal("unknown_token");
  if (state.isDeleted) throw new Refusal("household_deleted");
  if (draft.get("members", caller.memberId).removedAt) throw new Refusal("member_removed");
}

/**
 * The refusal for a sync from `cursor`. A phone erases its log when it is told that its access has
 * ended. One that has seen a commit which this database lacks may hold the only copy of what a
 * restore lost, so it gets a refusal that erases nothing.
 */
export function refusalForCursor(refusal, cursor, { head, markAtSeq }) {
  const wouldErase = ["member_removed", "household_deleted"].includes(refusal.code);
  // A household that version 0.1 deleted has no commits left, apart from its head.
  const isIssued = [markAtSeq, head?.mark].includes(cursor.mark);
  return wouldErase && !isIssued ? new Refusal("server_restored") : refusal;
}
