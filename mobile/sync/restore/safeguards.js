import { mergeCopy } from "@pet-feeding-log/rules/records/documents";

// What every push and pull does in case the server has been restored from a backup, which the phone
// may not have noticed yet.

/** With more of a document's edits unconfirmed than this, its next edit waits for a pull. */
const MOST_EDITS_REPEATED = 10;

/** Only a member may send their own name, so a name that a restore lost stays on this phone. */
export function withLaterName(served, { account, documents }) {
  const held = documents.members[served.id];
  if (!held || served.id === account.memberId) return served;
  const merged = mergeCopy("members", served, held);
  return merged.displayName === served.displayName ? served : merged;
}

/** An edit lists those that came before it, so that a late repeat of one of them cannot undo it. */
export const withEarlierStamps = ({ collection, record }, documents) => ({
  ...record,
  editStamps: documents[collection][record.id]?.editStamps,
});

/**
 * The server may have lost an edit that it accepted and no pull has shown. If that edit were sent
 * again after a later one, it would undo it. So it is repeated in the same request, which costs a
 * server that has it nothing. Gives the items to send, or null if they must wait for a pull.
 */
export function withUnconfirmedEdits(fresh, unconfirmed, documentOf) {
  const documents = new Set(fresh.map(documentOf).filter(Boolean));
  const repeats = unconfirmed.filter((item) => documents.has(documentOf(item)));
  return repeats.length > MOST_EDITS_REPEATED ? null : [...repeats, ...fresh];
}
