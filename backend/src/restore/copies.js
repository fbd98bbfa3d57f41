import { LIMITS } from "@pet-feeding-log/rules/limits";
import { lastStampOf } from "@pet-feeding-log/rules/records/stamps";
import { invalid, Refusal } from "../errors/refusal.js";
import { SERVER_LIMITS } from "../limits.js";

// After a restore, phones send back what the server lost: copies of documents, and the stamps that
// their edits were given. The rules merge those (`mergeCopy`). This is how far they are believed.

/**
 * Every edit needs a stamp above the document's last, so a reported stamp near the largest possible
 * number would block all later edits. The bound rises with the clock, which always leaves room.
 */
export function assertCredibleStamps(held, edited, now) {
  const highest = Math.max(now + SERVER_LIMITS.stampLeadMs, held ? lastStampOf(held) + 1 : 0);
  if (lastStampOf(edited) > highest) throw invalid("editStamps", "No server gave out these stamps");
}

/**
 * The refusal for a copy that would take too long to merge, if it is one. It is judged as it was
 * sent, since validating these lists is itself a large part of the work.
 */
export function refusalOfLongCopy(copy) {
  const longest = {
    zoneVersions: SERVER_LIMITS.zoneChanges + 1,
    slots: LIMITS.slotsEverMade,
    // A medication of version 1 has no `versions`, and its slots are worked out from this list.
    timeVersions: copy.versions ? Infinity : SERVER_LIMITS.timeVersionsToUpgrade,
  };
  const list = Object.keys(longest).find((name) => copy[name]?.length > longest[name]);
  if (!list) return undefined;
  const message = `A copy can have at most ${longest[list]} ${list}`;
  return new Refusal("limit_reached", { field: `copy.${list}`, message });
}
