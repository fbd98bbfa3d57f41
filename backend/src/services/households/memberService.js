import { bySeniority, isGuest, keptByDefault, letInBy } from "@pet-feeding-log/rules/household";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { Refusal } from "../../errors/refusal.js";
import * as recoveryKeys from "../../repositories/recoveryKeyRepository.js";
import * as sessions from "../../repositories/sessionRepository.js";
import { assertNotPast, endInvites } from "./inviteService.js";
import { assertNotGuest, isOver } from "./members.js";

const lastingMembers = (draft) => draft.activeMembers.filter((member) => !isGuest(member));

/** Their devices' sessions stay, so that each can be told that its member was removed. */
async function endMemberships(draft, members) {
  if (members.length === 0) return;
  for (const { id } of members) {
    draft.amend("members", id, { role: "member", removedAt: toIso(draft.now) });
    await recoveryKeys.deleteOfMember(draft.db, draft.id, id);
    await sessions.deleteButtonsOf(draft.db, draft.id, id);
  }
  await endInvites(draft);

  if (members.some(({ role }) => role === "owner")) {
    const [successor] = lastingMembers(draft).sort(bySeniority);
    draft.amend("members", successor.id, { role: "owner" });
  }
}

export function removeOverdueGuests(draft) {
  const overdue = draft.activeMembers.filter(({ accessUntil }) => isOver(draft, accessUntil));
  return endMemberships(draft, overdue);
}

async function leave(draft, member) {
  if (draft.activeMembers.length === 1) throw new Refusal("last_member");
  if (!isGuest(member) && lastingMembers(draft).length === 1) {
    const message = "Only members with a last day would be left. Let one stay, or remove them.";
    throw new Refusal("last_member", { message });
  }
  await endMemberships(draft, [member]);
}

/**
 * A removal ends every open invite. So a member who was invited before `removedAt` and joined after
 * it came in by an invite that a restore revived, and which the removed member may have known.
 */
const cameByRevivedInvite = ({ invitedAt, joinedAt }, removedAt) =>
  invitedAt < removedAt && removedAt <= joinedAt;

async function remove(draft, caller, memberId, { keep, removedAt }) {
  const member = draft.get("members", memberId);
  if (!member) throw new Refusal("unknown_member");
  if (memberId === caller.memberId) return leave(draft, member);
  assertNotGuest(draft, caller);
  // With `keep` it goes on, since after a restore they may have let somebody in and then left.
  if (member.removedAt && !keep) return;

  const members = draft.list("members");
  const kept = [...(keep ?? keptByDefault(members, memberId, caller.memberId)), caller.memberId];
  const isIntruder = (one) => !kept.includes(one.id) && cameByRevivedInvite(one, removedAt);
  const unwanted = [member, ...members.filter(isIntruder)];
  const going = new Set(unwanted.flatMap((one) => [one, ...letInBy(members, one.id, kept)]));
  await endMemberships(
    draft,
    [...going].filter((one) => !one.removedAt),
  );
}

function moveLastDay(draft, caller, memberId, accessUntil) {
  assertNotGuest(draft, caller);
  const member = draft.get("members", memberId);
  if (!member || member.removedAt) throw new Refusal("unknown_member");
  if (!isGuest(member) && accessUntil) throw new Refusal("not_guest");
  assertNotPast(draft, accessUntil);
  if (isGuest(member) && member.accessUntil !== accessUntil) {
    draft.amend("members", memberId, { accessUntil });
  }
  return { accessUntil };
}

export function createMemberService({ store }) {
  return {
    /**
     * Whoever the member let in goes too, except those in `keep`. Removing yourself is leaving.
     * `removedAt` is given when this repeats a removal that a restore has undone.
     */
    remove: (caller, memberId, options) =>
      store.changeAs(caller, (draft) => remove(draft, caller, memberId, options)),

    /** With null, the guest stays for good. */
    moveLastDay: (caller, memberId, accessUntil) =>
      store.changeAs(caller, (draft) => moveLastDay(draft, caller, memberId, accessUntil)),
  };
}
