import { Refusal } from "../../errors/refusal.js";
import { SERVER_LIMITS } from "../../limits.js";
import { hasTooManyValues } from "../../validation/check.js";
import { bytesOf } from "../households/householdStore.js";

// What one household may store. Deleting something that the server holds is never refused.

const { logBytes, documentBytes, bytesPerDocument, documentsEverMade, editsEverMade } =
  SERVER_LIMITS;

export const limitReached = (limit, things) =>
  new Refusal("limit_reached", { message: `A household can have at most ${limit} ${things}` });

export function assertRoomInLog(draft) {
  if (draft.logBytes >= logBytes) throw limitReached(logBytes / 1e6, "MB in its log");
}

export function assertRoomForEdit(draft) {
  if (draft.editCount >= editsEverMade) throw limitReached(editsEverMade, "edits");
}

/** A document that is already over a limit, from before there was one, may still shrink. */
export function assertRoomForDocument(draft, collection, held, edited) {
  assertRoomInLog(draft);
  if (!held && draft.list(collection).length >= documentsEverMade) {
    throw limitReached(documentsEverMade, "of these, deleted ones included");
  }
  const bytes = bytesOf(edited);
  const growth = bytes - bytesOf(held);
  if (growth <= 0) return;
  // Measured as a phone would send it back after a restore, which must not be refused.
  if (
    bytes > bytesPerDocument ||
    hasTooManyValues({ id: edited.id, changeId: null, copy: edited })
  ) {
    const message = "This record, with its earlier versions, has grown as large as one can be";
    throw new Refusal("limit_reached", { message });
  }
  if (draft.documentBytes + growth > documentBytes) {
    throw limitReached(documentBytes / 1e6, "MB of pets, medications and settings");
  }
}
