import { randomUUID } from "node:crypto";
import { applyChange } from "@pet-feeding-log/rules/records/documents";
import { toIso } from "@pet-feeding-log/rules/time/dates";

/** Adds a member, under the id that they ask for unless somebody here has had it. Gives the id. */
export function addMember(draft, { memberId, displayName }, role) {
  const id = memberId && !draft.get("members", memberId) ? memberId : randomUUID();
  // Seniority is the order of joining, whatever the servers' clocks say.
  const earlier = draft.list("members").map((member) => Date.parse(member.joinedAt) + 1);
  draft.putDocument("members", {
    ...applyChange("members", undefined, { id, displayName }, draft.now),
    role,
    joinedAt: toIso(Math.max(draft.now, ...earlier)),
    removedAt: null,
    pushToken: null,
  });
  return id;
}
