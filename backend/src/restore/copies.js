import { lastStampOf } from "@pet-feeding-log/rules/records/stamps";
import { invalid } from "../errors/refusal.js";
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
