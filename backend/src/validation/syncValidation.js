import { number } from "@pet-feeding-log/rules/input/bounded";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import Joi from "joi";
import { invalid, Refusal } from "../errors/refusal.js";
import { parseCursor } from "../services/sync/cursor.js";

export const SYNC_QUERY = Joi.object({
  since: Joi.string()
    .empty("")
    .custom(
      (text, helpers) =>
        parseCursor(text) ?? helpers.message("since must be the cursor of an earlier answer"),
    ),
  wait: number
    .empty("")
    .min(0)
    .default(0)
    .custom((seconds) => Math.min(seconds, LIMITS.syncWaitSeconds)),
});

/** The list that a push carries. Its records are checked one by one, so that none spoils it. */
export function recordsOf(body, collection) {
  const records = body[collection];
  if (!Array.isArray(records)) throw invalid(collection, `${collection} must be an array`);
  if (records.length > LIMITS.recordsPerPush) {
    const message = `A request can carry at most ${LIMITS.recordsPerPush} records`;
    throw new Refusal("too_large", { field: collection, message });
  }
  return records;
}
