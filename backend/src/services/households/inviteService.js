import { INVITE_CODE_LENGTH } from "@pet-feeding-log/rules/input/codes";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { Refusal } from "../../errors/refusal.js";
import { SERVER_LIMITS } from "../../limits.js";
import * as invites from "../../repositories/inviteRepository.js";
import { hashOf, newCode } from "../secrets.js";
import { addMember } from "./members.js";
import { signIn, signInAgain } from "./sessionService.js";

const LIFETIME_MS = LIMITS.inviteHours * 60 * 60 * 1000;
/** How long an expired code is still told apart from one that never was. */
const REMEMBERED_MS = 30 * LIFETIME_MS;

/** Dated well back, so that they are over on a server whose clock is behind, too. */
export const endInvites = (draft) => invites.endOpen(draft.db, draft.id, draft.now - LIFETIME_MS);

async function invite(draft, createdBy) {
  if ((await invites.countOpen(draft.db, draft.id, draft.now)) >= SERVER_LIMITS.openInvites) {
    const message = `A household can have ${SERVER_LIMITS.openInvites} open invites at a time`;
    throw new Refusal("limit_reached", { message });
  }
  const expiresAt = draft.now + LIFETIME_MS;
  for (;;) {
    const code = newCode(INVITE_CODE_LENGTH);
    const row = { codeHash: hashOf(code), createdBy, expiresAt };
    if (await invites.insert(draft.db, draft.id, row)) return { code, expiresAt: toIso(expiresAt) };
  }
}

async function admit(draft, request) {
  const { code, deviceId, householdId = draft.id } = request;
  // Read again under the household's lock: a removal may have ended it meanwhile.
  const held = await invites.findByCode(draft.db, hashOf(code));
  if (!held) throw new Refusal("invite_unknown", { field: "code" });
  if (held.expiresAt <= draft.now) throw new Refusal("invite_expired", { field: "code" });
  if (householdId !== draft.id) throw new Refusal("other_household", { field: "code" });

  const attempt = { deviceId, retryHash: hashOf(`${code} ${deviceId}`) };
  const repeated = await signInAgain(draft, attempt);
  if (repeated) return repeated;

  if (draft.activeMembers.length >= LIMITS.membersPerHousehold) throw new Refusal("household_full");
  await invites.countUse(draft.db, draft.id, hashOf(code));
  return signIn(draft, addMember(draft, request, "member"), attempt);
}

export function createInviteService({ database, store, guesses, now }) {
  return {
    create: (caller) => store.changeAs(caller, (draft) => invite(draft, caller.memberId)),

    async join(request, address) {
      const held = await invites.findByCode(database.db, hashOf(request.code));
      guesses.count(address, { isRight: Boolean(held) });
      if (!held) throw new Refusal("invite_unknown", { field: "code" });
      return store.changeAsNewcomer(held.householdId, (draft) => admit(draft, request));
    },

    forgetExpired: () =>
      database.transact((db) => invites.deleteExpiredBefore(db, now() - REMEMBERED_MS)),
  };
}
