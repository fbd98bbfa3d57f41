import { isPro } from "@pet-feeding-log/rules/household";
import { toIso } from "@pet-feeding-log/rules/time/dates";

const keyOf = (collection, id) => `${collection}/${id}`;

/**
 * One household inside one transaction: what is stored, with this transaction's changes on top.
 * The store saves the changes when the work is done.
 */
export class HouseholdDraft {
  documents = new Map();
  entries = new Map();
  changeIds = new Set();
  /** Set by whoever changes the household's sessions, or erases it. */
  accessChanged = false;
  #state;

  constructor({ db, id, state, now }) {
    Object.assign(this, { db, id, now });
    this.#state = state;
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
    this.documents.set(keyOf(collection, record.id), { collection, record });
  }

  /** Sets fields that only the server may. */
  amend(collection, id, fields) {
    const amended = { ...this.get(collection, id), ...fields, updatedAt: toIso(this.now) };
    this.putDocument(collection, amended);
  }

  putEntry(collection, record) {
    this.entries.set(keyOf(collection, record.id), { collection, record });
  }
}
