import { LRUCache } from "lru-cache";
import * as households from "../../repositories/householdRepository.js";
import * as sessions from "../../repositories/sessionRepository.js";
import { hashOf, newToken } from "../secrets.js";

const CACHED_CALLERS = 50_000;

/** Gives a member a token in place of any earlier one. The result is what the phone is sent. */
export async function signIn(draft, memberId, { deviceId, retryHash = null }) {
  const token = newToken();
  const session = { tokenHash: hashOf(token), memberId, deviceId, retryHash, issuedAt: draft.now };
  await sessions.replace(draft.db, draft.id, session);
  draft.accessChanged = true;
  return { token, householdId: draft.id, memberId };
}

/**
 * For a request repeated because its answer was lost: the same member, with a new token.
 * Null once the first token has been used, since a device id proves nothing.
 */
export async function signInAgain(draft, attempt) {
  const unused = await sessions.findUnused(draft.db, draft.id, attempt.retryHash);
  const isMember = unused && !draft.get("members", unused.memberId).removedAt;
  return isMember ? signIn(draft, unused.memberId, attempt) : null;
}

export function createSessionService({ database }) {
  // Whose a token is never changes. Whether it still works is the household store's question.
  const callers = new LRUCache({ max: CACHED_CALLERS });

  const markUsed = (householdId, tokenHash) =>
    database.transact(async (db) => {
      await households.lockHead(db, householdId);
      await sessions.markUsed(db, householdId, tokenHash);
    });

  return {
    /** The caller, `{ householdId, memberId, tokenHash }`, or null for a token never issued. */
    async identify(token) {
      const tokenHash = hashOf(token);
      const cached = callers.get(tokenHash);
      if (cached) return cached;

      const session = await sessions.findByToken(database.db, tokenHash);
      if (!session) return null;
      if (session.retryHash) await markUsed(session.householdId, tokenHash);
      const caller = { householdId: session.householdId, memberId: session.memberId, tokenHash };
      callers.set(tokenHash, caller);
      return caller;
    },
  };
}
