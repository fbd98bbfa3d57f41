import { LRUCache } from "lru-cache";
import { Refusal } from "../../errors/refusal.js";
import { lockHead } from "../../repositories/recordRepository.js";
import * as recoveryKeys from "../../repositories/recoveryKeyRepository.js";
import * as sessions from "../../repositories/sessionRepository.js";
import { hashOf, newToken } from "../secrets.js";

const CACHED_CALLERS = 50_000;

/**
 * Gives a member one more token. The result is what the device is sent. `retryHash` stands for the
 * request, which can be repeated until the token is first used.
 */
export async function signIn(draft, memberId, details) {
  const token = newToken();
  const session = { ...details, tokenHash: hashOf(token), memberId, issuedAt: draft.now };
  await sessions.insert(draft.db, draft.id, session);
  draft.accessChanged = true;
  return { token, householdId: draft.id, memberId };
}

export async function signOut(draft, tokenHash) {
  await sessions.deleteOne(draft.db, draft.id, tokenHash);
  draft.accessChanged = true;
}

/**
 * For a request repeated because its answer was lost: the same member, with a new token in place of
 * the lost one. Null once the first token has been used, since a device id proves nothing.
 */
export async function signInAgain(draft, device) {
  const unused = await sessions.findUnused(draft.db, draft.id, device.retryHash);
  if (!unused || draft.get("members", unused.memberId).removedAt) return null;
  await signOut(draft, unused.tokenHash);
  return signIn(draft, unused.memberId, device);
}

/** A token in use proves that its answer arrived, so the request and any key in it are spent. */
async function markUsed(db, { householdId, memberId, tokenHash, spentKeyHash }) {
  await lockHead(db, householdId);
  const isHeld = await sessions.markUsed(db, householdId, tokenHash);
  const key = isHeld && (await recoveryKeys.findOfMember(db, householdId, memberId));
  if (key && key.keyHash === spentKeyHash) {
    await recoveryKeys.deleteOfMember(db, householdId, memberId);
  }
}

export function createSessionService({ database, store }) {
  // Whose a token is never changes. Whether it still works is the household store's question.
  const callers = new LRUCache({ max: CACHED_CALLERS });

  /**
   * The caller, `{ householdId, memberId, tokenHash, button? }`, or null for a token never issued.
   * A button's `memberId` is that of the member who connected it.
   */
  async function identify(token) {
    const tokenHash = hashOf(token);
    const cached = callers.get(tokenHash);
    if (cached) return cached;

    const session = await sessions.findByToken(database.db, tokenHash);
    if (!session) return null;
    if (session.retryHash) await database.transact((db) => markUsed(db, session));
    const { householdId, memberId, buttonId, name } = session;
    const caller = { householdId, memberId, tokenHash };
    if (buttonId) caller.button = { id: buttonId, name };
    callers.set(tokenHash, caller);
    return caller;
  }

  return {
    identify,
    admit: (caller) => store.admit(caller),

    /** The session of a token that a browser kept in its cookie, or null if its access has ended. */
    async resume(token) {
      const caller = await identify(token);
      if (!caller || caller.button) return null;
      try {
        await store.admit(caller);
      } catch (error) {
        if (error instanceof Refusal) return null;
        throw error;
      }
      return { token, householdId: caller.householdId, memberId: caller.memberId };
    },
  };
}
