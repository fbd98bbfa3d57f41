import { setImmediate as nextTurn } from "node:timers/promises";
import { DOCUMENT_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { upgradeDocument } from "@pet-feeding-log/rules/records/upgrade";
import { LRUCache } from "lru-cache";
import { Refusal } from "../../errors/refusal.js";
import * as households from "../../repositories/householdRepository.js";
import * as records from "../../repositories/recordRepository.js";
import { newMark } from "../secrets.js";
import { HouseholdDraft } from "./householdDraft.js";

const CACHED_JSON_BYTES = 24 * 1024 * 1024;
const BYTES_PER_STATE = 500;

async function loadState(db, householdId) {
  const found = await households.findState(db, householdId);
  const documents = Object.fromEntries(DOCUMENT_COLLECTIONS.map((name) => [name, new Map()]));
  let size = BYTES_PER_STATE;
  for (const { collection, body } of found.documents) {
    const document = upgradeDocument(collection, JSON.parse(body));
    documents[collection].set(document.id, document);
    size += body.length;
  }
  return { ...found, documents, size };
}

function assertAdmitted(caller, state) {
  if (!state?.tokenHashes.includes(caller.tokenHash)) throw new Refusal("unknown_token");
  if (state.isDeleted) throw new Refusal("household_deleted");
  if (state.documents.members.get(caller.memberId).removedAt) throw new Refusal("member_removed");
}

/** Writes out a draft. Gives the new head, or null if no phone could be waiting for it. */
async function save(draft, head) {
  const { db, id: householdId, documents, entries, changeIds, accessChanged } = draft;
  const isCommit = documents.size + entries.size + changeIds.size > 0;
  if (!isCommit && !accessChanged) return null;

  let { seq, mark, stateMark } = head;
  if (isCommit) {
    // Each record has a number of its own, so that a page of a sync can end anywhere.
    const numbered = (changed) => [...changed.values()].map((row) => ({ ...row, seq: ++seq }));
    await records.saveDocuments(db, householdId, numbered(documents));
    await records.saveEntries(db, householdId, numbered(entries));
    if (changeIds.size > 0) await records.saveChangeIds(db, householdId, [...changeIds], ++seq);
    mark = newMark();
    await households.insertCommit(db, { householdId, seq, mark });
  }
  if (documents.size > 0 || accessChanged) stateMark = newMark();
  await households.updateHead(db, { householdId, seq, mark, stateMark });
  return { seq, mark, stateMark };
}

/**
 * The one way in to a household's data: it locks, checks the caller, saves and wakes.
 *
 * A household's state (its documents and sessions) is cached, and used only while the database
 * shows the mark that it was read under. So a removal through any server holds on all at once.
 */
export function createHouseholdStore({ database, now }) {
  const states = new LRUCache({ maxSize: CACHED_JSON_BYTES, sizeCalculation: ({ size }) => size });

  async function stateAt(db, householdId, head) {
    if (!head) return undefined;
    const cached = states.get(householdId);
    if (cached?.stateMark === head.stateMark) return cached;
    const state = await loadState(db, householdId);
    states.set(householdId, state);
    return state;
  }

  async function transact(householdId, { caller, create }, work) {
    const { result, commit } = await database.transact(async (db) => {
      if (create) await households.insertIfNew(db, householdId);
      const head = await households.lockHead(db, householdId);
      const state = await stateAt(db, householdId, head);
      if (caller) assertAdmitted(caller, state);
      const draft = new HouseholdDraft({ db, id: householdId, state, now: now() });
      const result = await work(draft);
      const after = await save(draft, head);
      return { result, commit: after && { caller, draft, before: head, after } };
    });
    if (commit) {
      database.announce(householdId, commit);
      // The other phones are answered first, since the caller's already shows its own change.
      await nextTurn();
    }
    return result;
  }

  /** Refuses a caller who had no place in the household when `head` was read. */
  async function admitAt(caller, head) {
    assertAdmitted(caller, await stateAt(database.db, caller.householdId, head));
  }

  return {
    admitAt,
    admit: async (caller) =>
      admitAt(caller, await households.findHead(database.db, caller.householdId)),

    /** Each runs `work(draft)` in a transaction, and resolves with its result once on disk. */
    changeAs: (caller, work) => transact(caller.householdId, { caller }, work),
    changeAsNewcomer: (householdId, work) => transact(householdId, {}, work),
    create: (householdId, work) => transact(householdId, { create: true }, work),
  };
}
