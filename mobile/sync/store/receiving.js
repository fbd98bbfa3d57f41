import { DOCUMENT_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { mergeCopy } from "@pet-feeding-log/rules/records/documents";
import { isCurable, settledBy, withoutFailure } from "./outbox.js";

export const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

export function positionAfter(position, answer, now) {
  return {
    cursor: answer.cursor,
    isWhole: position.isWhole || !answer.hasMore,
    mustCompare: false,
    heardAt: answer.hasMore ? position.heardAt : now,
    clockOffset: Date.parse(answer.serverTime) - now,
  };
}

/** Nobody may send another member's name again, so one that a restore lost stays on the phone. */
export function withLaterName(served, { account, documents }) {
  const held = documents.members[served.id];
  if (!held || served.id === account.memberId) return served;
  const merged = mergeCopy("members", served, held);
  return merged.displayName === served.displayName ? served : merged;
}

/** The change to the store that takes in one page of a pull. */
export async function planReceipt(state, answer, now) {
  const settle = settledBy(state.outbox, answer);
  const change = {
    settle,
    shards: await state.archive.stage(answer),
    position: positionAfter(state.position, answer, now),
  };
  if (DOCUMENT_COLLECTIONS.every((collection) => answer[collection].length === 0)) return change;

  const members = answer.members.map((member) => withLaterName(member, state));
  const pulled = { ...answer, members };
  const documents = DOCUMENT_COLLECTIONS.map((collection) => [
    collection,
    { ...state.documents[collection], ...byId(pulled[collection]) },
  ]);
  const mayNowPass = state.outbox.filter((item) => isCurable(item) && !settle.includes(item));
  return {
    ...change,
    documents: Object.fromEntries(documents),
    queue: mayNowPass.map(withoutFailure),
  };
}
