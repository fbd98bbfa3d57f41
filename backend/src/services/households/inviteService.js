import { INVITE_CODE_LENGTH } from "@pet-feeding-log/rules/input/codes";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { invalid, Refusal } from "../../errors/refusal.js";
import { SERVER_LIMITS } from "../../limits.js";
import * as invites from "../../repositories/inviteRepository.js";
import { hashOf, newCode } from "../secrets.js";
import { createAddressQuota } from "./addressQuota.js";
import { addMember, assertNotGuest, isOver } from "./members.js";
import { signIn, signInAgain } from "./sessionService.js";

const LIFETIME_MS = LIMITS.inviteHours * 60 * 60 * 1000;
/** How long an expired code is still told apart from one that never was. */
const REMEMBERED_MS = 30 * LIFETIME_MS;

export const unknownCode = () => new Refusal("invite_unknown", { field: "code" });
export const expiredCode = () => new Refusal("invite_expired", { field: "code" });

/**
 * Ends every open invite and device link, since whoever lost their access may know any of them.
 * The household's `inviteRound` goes up, which tells phones to stop showing theirs.
 */
export async function endInvites(draft) {
  // Dated a day back, so that they are also over on a server whose clock is behind.
  await invites.endOpen(draft.db, draft.id, draft.now - LIFETIME_MS);
  draft.amend("households", draft.id, { inviteRound: (draft.household.inviteRound ?? 0) + 1 });
}

export function assertNotPast(draft, accessUntil) {
  if (isOver(draft, accessUntil)) throw invalid("accessUntil", "The last day has already passed");
}

/** Stores a new code of this length, for an invite or a device link. */
export async function issueCode(draft, length, invite) {
  const { open, remembered } = await invites.count(draft.db, draft.id, draft.now);
  if (open >= SERVER_LIMITS.openInvites) {
    const message = `A household can have ${SERVER_LIMITS.openInvites} open invites at a time`;
    throw new Refusal("limit_reached", { message });
  }
  if (remembered >= SERVER_LIMITS.rememberedInvites) {
    await invites.deleteExpired(draft.db, draft.id, draft.now);
  }
  for (;;) {
    const code = newCode(length);
    const isStored = await invites.insert(draft.db, draft.id, {
      ...invite,
      codeHash: hashOf(code),
    });
    if (isStored) return { code, expiresAt: toIso(invite.expiresAt) };
  }
}

/**
 * Uses a code under the household's lock, where it is read again because a removal may have ended
 * it meanwhile. `memberFor(invite)` gives the id of the member to sign in.
 */
export async function redeemCode(draft, request, memberFor) {
  const { code, deviceId, deviceName, householdId = draft.id } = request;
  const invite = await invites.findByCode(draft.db, hashOf(code));
  if (!invite) throw unknownCode();
  if (invite.expiresAt <= draft.now || isOver(draft, invite.accessUntil)) throw expiredCode();
  if (householdId !== draft.id) throw new Refusal("other_household", { field: "code" });

  const device = { deviceId, name: deviceName, retryHash: hashOf(`${code} ${deviceId}`) };
  const repeated = await signInAgain(draft, device);
  if (repeated) return repeated;

  const memberId = await memberFor(invite);
  await invites.countUse(draft.db, draft.id, hashOf(code));
  return signIn(draft, memberId, device);
}

function invite(draft, caller, accessUntil) {
  assertNotGuest(draft, caller);
  assertNotPast(draft, accessUntil);
  const details = { createdBy: caller.memberId, expiresAt: draft.now + LIFETIME_MS, accessUntil };
  return issueCode(draft, INVITE_CODE_LENGTH, details);
}

function join(draft, request) {
  return redeemCode(draft, request, ({ createdBy, expiresAt, accessUntil }) =>
    addMember(draft, request, {
      role: "member",
      invitedBy: createdBy,
      invitedAt: toIso(expiresAt - LIFETIME_MS),
      ...(accessUntil && { accessUntil }),
    }),
  );
}

export function createInviteService({ database, store, rateLimits, now }) {
  const wrongCodes = createAddressQuota({
    limit: rateLimits.wrongCodes,
    periodMs: rateLimits.wrongCodeMinutes * 60_000,
    message: "Too many wrong codes. Try again in a few minutes.",
    now,
  });

  return {
    create: (caller, accessUntil) =>
      store.changeAs(caller, (draft) => invite(draft, caller, accessUntil)),

    /** Whether a code, open or not, is of the caller's own household. */
    async check(caller, code) {
      await store.admit(caller);
      const held = await invites.findByCode(database.db, hashOf(code));
      return { isOurs: held?.householdId === caller.householdId };
    },

    async join(request, address) {
      const held = await invites.findByCode(database.db, hashOf(request.code));
      // Counted after the look-up and before the answer, so that a burst cannot outrun the count.
      wrongCodes.assertLeft(address);
      if (!held || held.deviceOf) {
        wrongCodes.use(address);
        throw unknownCode();
      }
      return store.changeAsNewcomer(held.householdId, (draft) => join(draft, request));
    },

    forgetExpired: () =>
      database.transact((db) => invites.deleteExpiredBefore(db, now() - REMEMBERED_MS)),
  };
}
