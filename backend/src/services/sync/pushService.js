import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { RECORD_SCHEMAS } from "@pet-feeding-log/rules/records/schemas";
import { Refusal } from "../../errors/refusal.js";
import { check } from "../../validation/check.js";
import { prepareDocumentEdits } from "./documentEdits.js";
import { prepareEntryEdits } from "./entryEdits.js";

const PREPARE = { document: prepareDocumentEdits, entry: prepareEntryEdits };

/** The refusal that `apply` gave, if any. A fault is not one record's, so it fails the request. */
function refusalOf(apply, record) {
  try {
    apply(record);
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

function resultOf(sent, refusal) {
  const id = typeof sent?.id === "string" ? sent.id : null;
  return refusal ? { id, status: refusal.status, ...refusal.toJSON() } : { id, status: 200 };
}

export function createPushService({ store }) {
  return {
    /** Applies the records in order, in one transaction, and gives a result for each. */
    push(caller, collection, sent) {
      const checked = sent.map((record) => check(RECORD_SCHEMAS[collection], record));
      const records = checked.filter(({ refusal }) => !refusal).map(({ value }) => value);
      const prepare = PREPARE[COLLECTIONS[collection].type];

      return store.changeAs(caller, async (draft) => {
        const apply = await prepare({ draft, caller, collection, records });
        return checked.map(({ value, refusal }, index) =>
          resultOf(sent[index], refusal ?? refusalOf(apply, value)),
        );
      });
    },
  };
}
