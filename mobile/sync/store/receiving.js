import { DOCUMENT_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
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

/** The change to the store that takes in one page of a pull. */
export async function planReceipt(state, answer, now) {
  const settle = settledBy(state.outbox, answer);
  const change = {
    settle,
    shards: await state.archive.stage(answer),
    position: positionAfter(state.position, answer, now),
  };
  if (DOCUMENT_COLLECTIONS.every((collection) => answer[collection].length === 0)) return change;

  const documents = DOCUMENT_COLLECTIONS.map((collection) => [
    collection,
    { ...state.documents[collection], ...byId(answer[collection]) },
  ]);
  const mayNowPass = state.outbox.filter((item) => isCurable(item) && !settle.includes(item));
  return {
    ...change,
    documents: Object.fromEntries(documents),
    queue: mayNowPass.map(withoutFailure),
  };
}
