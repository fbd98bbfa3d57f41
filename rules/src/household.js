import { LIMITS } from "./limits.js";
import { compareCodes } from "./order.js";
import { addDays } from "./time/dates.js";

export const isPro = ({ proUntil }, serverNow) =>
  Boolean(proUntil) && Date.parse(proUntil) > serverNow;

export const hasRoomForPet = (activePetCount, pro) =>
  activePetCount < (pro ? LIMITS.petsPerHousehold : LIMITS.freePets);

export const bySeniority = (a, b) =>
  compareCodes(a.joinedAt, b.joinedAt) || compareCodes(a.id, b.id);

/** A guest, such as a sitter, has a last day. They log like anyone else, but manage nothing. */
export const isGuest = (member) => Boolean(member.accessUntil);

/** The instant at which a last day is over, on the household's clock. */
export const endOfAccess = (accessUntil, calendar) =>
  calendar.instantOf(addDays(accessUntil, 1), "00:00");

/**
 * The present members whom this one let in, directly or through others. Those in `keep` are left
 * out, and so is everyone who came in through them.
 */
export function letInBy(members, memberId, keep = []) {
  const kept = new Set(keep);
  const line = new Set([memberId]);
  // An inviter is senior to whoever they invited, so one pass finds every generation.
  return [...members].sort(bySeniority).filter(({ id, invitedBy, removedAt }) => {
    if (!line.has(invitedBy) || kept.has(id)) return false;
    line.add(id);
    return !removedAt;
  });
}

/**
 * Who stays, unless the remover chooses otherwise, of those whom a removed member let in. Usually
 * nobody does. But removing the owner, or the person who brought you in, must not empty the
 * household: often they have only lost their phone.
 */
export function keptByDefault(members, memberId, removerId) {
  const ids = letInBy(members, memberId).map(({ id }) => id);
  const isOwner = members.some(({ id, role }) => id === memberId && role === "owner");
  return isOwner || ids.includes(removerId) ? ids : [];
}

/** Two names are the same if they differ only in letter case, spacing or invisible characters. */
export const spellingOf = (name) =>
  name
    .normalize("NFKC")
    .replace(/[\s\p{Cf}]/gu, "")
    .toLowerCase();

/**
 * Member id → the name to show. Present namesakes are numbered as they joined: "Sam", "Sam (2)".
 * Former members take no number, so a sitter who is invited back keeps her plain name.
 */
export function distinctNames(members) {
  const taken = new Set();
  const names = [...members].sort(bySeniority).map(({ id, displayName, removedAt, isMissing }) => {
    if (removedAt || isMissing) return [id, displayName];
    let shown = displayName;
    for (let turn = 2; taken.has(spellingOf(shown)); turn += 1) shown = `${displayName} (${turn})`;
    taken.add(spellingOf(shown));
    return [id, shown];
  });
  return new Map(names);
}
