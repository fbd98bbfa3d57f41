import { isGuest } from "@pet-feeding-log/rules/household";

// A backup from before a member's removal lets that member back in. Any phone that knows of the
// removal repeats it, through an outbox item whose record is `{ id, joinedAt, removedAt, keep }`.

/** The `collection` of such an item, though the server has no collection of that name. */
export const REMOVALS = "removals";

/**
 * The records of the removals that the server has lost. A member who has since left the restored
 * household is removed again too, because that also removes whomever they let in meanwhile. `keep`
 * spares the members whom this phone knew before the restore.
 */
export function findLostRemovals({ account, documents: { members } }, servedById) {
  if (isGuest(members[account.memberId] ?? {})) return [];
  const held = Object.values(members);
  const keep = held.filter((one) => !one.removedAt && !one.isMissing).map(({ id }) => id);
  return held
    .filter(({ id, joinedAt, removedAt }) => {
      const served = servedById[id];
      return removedAt && served?.joinedAt === joinedAt && served.removedAt !== removedAt;
    })
    .map(({ id, joinedAt, removedAt }) => ({ id, joinedAt, removedAt, keep }));
}

/** Whether the server has carried out a removal, or its member has been invited back since. */
export function isRemovalConfirmed(item, members, wasSent) {
  const member = members[item.record.id];
  const { joinedAt = member?.joinedAt } = item.record;
  return member?.joinedAt !== joinedAt || (member?.removedAt && wasSent(item));
}
