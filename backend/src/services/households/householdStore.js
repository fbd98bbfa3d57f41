import { setImmediate as letOthersRun } from "node:timers/promises";
import { isPro } from "@pet-feeding-log/rules/household";
import { DOCUMENT_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { upgradeDocument } from "@pet-feeding-log/rules/records/upgrade";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { LRUCache } from "lru-cache";
import { SERVER_LIMITS } from "../../limits.js";
import * as households from "../../repositories/householdRepository.js";
import * as records from "../../repositories/recordRepository.js";
import { newMark } from "../secrets.js";
import { createTurns } from "../turns.js";
import { assertAdmitted, hasOverdueGuest } from "./admission.js";
import { removeOverdueGuests } from "./memberService.js";

// A household's head is its row in `households`: `{ seq, mark, stateMark, logBytes, editCount }`.
// Its state is its documents and sessions: `{ stateMark, isDeleted, tokenHashes, documents, bytes }`.

const CACHED_JSON_BYTES = 24 * 1024 * 1024;
const BYTES_PER_STATE = 500;
const BYTES_PER_COMMIT = 100;

const keyOf = (collection, id) => `${collection}/${id}`;

/** The size of a record as it is stored. */
export const bytesOf = (record) => (record ? Buffer.byteLength(JSON.stringify(record)) : 0);

/**
 * One household inside one transaction: what is stored, with this transaction's changes on top.
 * The store saves the changes when the work is done.
 */
class HouseholdDraft {
  documents = new Map();
  entries = new Map();
  changeIds = new Set();
  /** Set by whoever changes the household's sessions, or erases it. */
  accessChanged = false;
  #state;
  #head;

  constructor({ db, id, head, state, now }) {
    Object.assign(this, { db, id, now, logBytes: head?.logBytes, documentBytes: state?.bytes });
    this.#state = state;
    this.#head = head;
  }

  get household() {
    return this.get("households", this.id);
  }

  get isNew() {
    return !this.#state.isDeleted && !this.household;
  }

  get isPro() {
    return isPro(this.household, this.now);
  }

  get activeMembers() {
    return this.list("members").filter((member) => !member.removedAt);
  }

  get seq() {
    return this.#head.seq;
  }

  get editCount() {
    return this.#head.editCount + this.changeIds.size;
  }

  get(collection, id) {
    const changed = this.documents.get(keyOf(collection, id));
    return changed?.record ?? this.#state.documents[collection].get(id);
  }

  list(collection) {
    const byId = new Map(this.#state.documents[collection]);
    for (const changed of this.documents.values()) {
      if (changed.collection === collection) byId.set(changed.record.id, changed.record);
    }
    return [...byId.values()];
  }

  putDocument(collection, record) {
    const body = JSON.stringify(record);
    this.documentBytes += Buffer.byteLength(body) - bytesOf(this.get(collection, record.id));
    this.documents.set(keyOf(collection, record.id), { collection, record, body });
  }

  /** Sets fields that only the server may. */
  amend(collection, id, fields) {
    const amended = { ...this.get(collection, id), ...fields, updatedAt: toIso(this.now) };
    this.putDocument(collection, amended);
  }

  putEntry(collection, record) {
    const body = JSON.stringify(record);
    this.logBytes += Buffer.byteLength(body);
    this.entries.set(keyOf(collection, record.id), { collection, record, body });
  }
}

/** `documents` with these rows laid over them. */
function withRows(documents, rows) {
  const next = Object.fromEntries(
    DOCUMENT_COLLECTIONS.map((name) => [name, new Map(documents[name])]),
  );
  for (const { collection, body } of rows) {
    const document = upgradeDocument(collection, JSON.parse(body));
    next[collection].set(document.id, document);
  }
  return next;
}

async function loadState(db, householdId) {
  const { documents: rows, ...found } = await households.findState(db, householdId);
  const bytes = rows.reduce((sum, { body }) => sum + Buffer.byteLength(body), 0);
  return { ...found, documents: withRows({}, rows), bytes };
}

/** Writes out a draft. Gives the new head, or null if the draft changes nothing. */
async function save(draft, head) {
  const { db, id: householdId, documents, entries, changeIds, accessChanged, editCount } = draft;
  const isCommit = documents.size + entries.size + changeIds.size > 0;
  if (!isCommit && !accessChanged) return null;

  let { seq, mark, stateMark, logBytes } = head;
  if (isCommit) {
    // Each record has a number of its own, so that a page of a sync can end anywhere.
    const numbered = (changed) => Array.from(changed.values(), (row) => ({ seq: ++seq, ...row }));
    await records.saveDocuments(db, householdId, numbered(documents));
    await records.saveEntries(db, householdId, numbered(entries));
    if (changeIds.size > 0) await records.saveChangeIds(db, householdId, [...changeIds], ++seq);
    mark = newMark();
    await records.insertCommit(db, { householdId, seq, mark });
    logBytes = draft.logBytes + BYTES_PER_COMMIT;
    // A full household can still delete things and change its members, but must not grow by it.
    if (logBytes > SERVER_LIMITS.logBytes) await households.deleteOldestCommit(db, householdId);
  }
  if (documents.size > 0 || accessChanged) stateMark = newMark();
  const saved = { seq, mark, stateMark, logBytes, editCount };
  await records.updateHead(db, { householdId, ...saved });
  return saved;
}

/**
 * The one way in to a household's data: it locks, checks the caller, saves and wakes. A
 * household's requests take turns here, so that many at once keep nobody else waiting.
 *
 * A state is cached, and used only while the database shows the mark that it was read under. So a
 * removal through any server holds on all of them at once.
 */
export function createHouseholdStore({ database, now }) {
  const inTurn = createTurns();
  const states = new LRUCache({
    maxSize: CACHED_JSON_BYTES,
    sizeCalculation: ({ bytes }) => BYTES_PER_STATE + bytes,
  });

  async function stateAt(db, householdId, head) {
    if (!head) return undefined;
    const cached = states.get(householdId);
    if (cached?.stateMark === head.stateMark) return cached;
    const state = await loadState(db, householdId);
    states.set(householdId, state);
    return state;
  }

  /** Spares the next request from reading every document again after an edit of one. */
  function rememberEdits(state, draft, { stateMark }) {
    if (draft.accessChanged || draft.documents.size === 0) return;
    const documents = withRows(state.documents, draft.documents.values());
    states.set(draft.id, { ...state, stateMark, documents, bytes: draft.documentBytes });
  }

  async function transact(householdId, { caller, create, isRestoring }, work) {
    const { result, state, draft, saved } = await database.transact(async (db) => {
      if (create) await households.insertIfNew(db, householdId);
      const head = await records.lockHead(db, householdId);
      const state = await stateAt(db, householdId, head);
      const draft = new HouseholdDraft({ db, id: householdId, head, state, now: now() });
      if (!isRestoring && hasOverdueGuest(state, draft.now)) await removeOverdueGuests(draft);
      if (caller) assertAdmitted(caller, state, draft);
      return { result: await work(draft), state, draft, saved: await save(draft, head) };
    });
    if (saved) {
      rememberEdits(state, draft, saved);
      database.announce(householdId, caller);
      // The other phones are answered first, since the caller's already shows its own change.
      await letOthersRun();
    }
    return result;
  }

  /** Refuses a caller who had no place in the household at `head`. Gives a draft to read. */
  async function admitAt(caller, head) {
    const [db, id] = [database.db, caller.householdId];
    const state = await stateAt(db, id, head);
    if (hasOverdueGuest(state, now())) {
      await transact(id, {}, () => {});
      return admit(caller);
    }
    const draft = new HouseholdDraft({ db, id, head, state, now: now() });
    assertAdmitted(caller, state, draft);
    return draft;
  }

  const admit = async (caller) =>
    admitAt(caller, await records.findHead(database.db, caller.householdId));

  const change = (householdId, options, work) =>
    inTurn(householdId, () => transact(householdId, options, work));

  return {
    admitAt,
    admit: (caller) => inTurn(caller.householdId, () => admit(caller)),
    readAs: (caller, read) => inTurn(caller.householdId, () => admit(caller).then(read)),

    /** Each runs `work(draft)` in a transaction, and resolves with its result once on disk. */
    changeAs: (caller, work) => change(caller.householdId, { caller }, work),
    changeAsNewcomer: (householdId, work) => change(householdId, {}, work),
    changeForRestore: (householdId, work) => change(householdId, { isRestoring: true }, work),
    create: (householdId, work) => change(householdId, { create: true }, work),
  };
}
