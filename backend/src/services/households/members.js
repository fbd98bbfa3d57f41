import { randomUUID } from "node:crypto";
import { endOfAccess, isGuest } from "@pet-feeding-log/rules/household";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { applyChange } from "@pet-feeding-log/rules/records/documents";
import { createCalendar } from "@pet-feeding-log/rules/time/calendar";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { Refusal } from "../../errors/refusal.js";
import { SERVER_LIMITS } from "../../limits.js";

export function assertNotGuest(draft, caller) {
  if (isGuest(draft.get("members", caller.memberId))) throw new Refusal("guest_not_allowed");
}

/** Whether a last day has ended. No last day never does. */
export const isOver = (draft, accessUntil) =>
  Boolean(accessUntil) && endOfAccess(accessUntil, createCalendar(draft.household)) <= draft.now;

/**
 * Adds a member, under the id that they ask for unless somebody here has had it, and gives the id.
 * `standing` is their `role`, with `invitedBy`, `invitedAt` and `accessUntil` where they have them.
 */
export function addMember(draft, { memberId, displayName }, standing) {
  const earlier = draft.list("members");
  if (draft.activeMembers.length >= LIMITS.membersPerHousehold) throw new Refusal("household_full");
  if (earlier.length >= SERVER_LIMITS.membersEverJoined) {
    const message = `A household can have ${earlier.length} members in all, former ones included`;
    throw new Refusal("limit_reached", { message });
  }

  const id = memberId && !draft.get("members", memberId) ? memberId : randomUUID();
  // Seniority is the order of joining, whatever the servers' clocks say.
  const joinedAt = Math.max(draft.now, ...earlier.map((member) => Date.parse(member.joinedAt) + 1));
  draft.putDocument("members", {
    ...applyChange("members", undefined, { id, displayName }, draft.now),
    ...standing,
    joinedAt: toIso(joinedAt),
    removedAt: null,
    pushToken: null,
  });
  return id;
}
