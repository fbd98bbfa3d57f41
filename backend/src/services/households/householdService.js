import { randomUUID } from "node:crypto";
import { bySeniority } from "@pet-feeding-log/rules/household";
import { splitCharacters } from "@pet-feeding-log/rules/input/text";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { applyChange } from "@pet-feeding-log/rules/records/documents";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { Refusal } from "../../errors/refusal.js";
import * as households from "../../repositories/householdRepository.js";
import * as recoveryKeys from "../../repositories/recoveryKeyRepository.js";
import { hashOf } from "../secrets.js";
import { endInvites } from "./inviteService.js";
import { addMember } from "./members.js";
import { signIn, signInAgain } from "./sessionService.js";

const NAME_ENDING = "'s household";

function defaultName(displayName) {
  const room = LIMITS.householdName - NAME_ENDING.length;
  return splitCharacters(displayName).slice(0, room).join("").trimEnd() + NAME_ENDING;
}

async function found(draft, request) {
  const { householdId, memberId, deviceId, displayName, timeZone } = request;
  // A phone that starts its household again has nobody to invite it if the answer is lost.
  const retryHash = householdId && memberId ? hashOf(`${memberId} ${deviceId}`) : null;
  if (!draft.isNew) {
    const session = retryHash && (await signInAgain(draft, { deviceId, retryHash }));
    if (!session) throw new Refusal("household_exists", { field: "householdId" });
    return session;
  }

  const fields = { id: draft.id, name: defaultName(displayName), timeZone };
  draft.putDocument("households", {
    ...applyChange("households", undefined, fields, draft.now),
    createdAt: toIso(draft.now),
    proUntil: null,
  });
  return signIn(draft, addMember(draft, request, "owner"), { deviceId, retryHash });
}

async function removeMember(draft, memberId) {
  const member = draft.get("members", memberId);
  if (!member) throw new Refusal("unknown_member");
  if (member.removedAt) return;
  if (draft.activeMembers.length === 1) throw new Refusal("last_member");

  draft.amend("members", memberId, { role: "member", removedAt: toIso(draft.now) });
  if (member.role === "owner") {
    const [successor] = draft.activeMembers.sort(bySeniority);
    draft.amend("members", successor.id, { role: "owner" });
  }
  await endInvites(draft);
  await recoveryKeys.deleteOfMember(draft.db, draft.id, memberId);
}

async function erase(draft, householdId) {
  if (householdId !== draft.id) throw new Refusal("unknown_household");
  if (draft.activeMembers.length > 1) throw new Refusal("not_last_member");
  await households.erase(draft.db, draft.id, draft.now);
  draft.accessChanged = true;
}

export function createHouseholdService({ store, eraser }) {
  return {
    create: (request) =>
      store.create(request.householdId ?? randomUUID(), (draft) => found(draft, request)),
    removeMember: (caller, id) => store.changeAs(caller, (draft) => removeMember(draft, id)),
    async erase(caller, id) {
      await store.changeAs(caller, (draft) => erase(draft, id));
      eraser.finish(id);
    },
  };
}
