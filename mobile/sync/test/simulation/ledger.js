import { readEntries } from "../../store/reading.js";

const FIELDS = ["name", "notes", "foodBrand", "displayName", "label", "timeOfDay"];

/** "id field" → value, for a document or an edit, and for its slots. */
function valuesOf(record) {
  const own = FIELDS.filter((field) => field in record);
  return [
    ...own.map((field) => [`${record.id} ${field}`, record[field]]),
    ...(record.slots ?? []).flatMap(valuesOf),
  ];
}

const contentOf = ({ id, memberId, petId, fedAt, note }) => ({ id, memberId, petId, fedAt, note });
const byId = (a, b) => a.id.localeCompare(b.id);

/** What users were told is saved, kept apart from the app, to judge the outcome by. */
export function createLedger() {
  const entries = new Map();
  const edits = new Map();
  const deletedPets = new Set();
  /** "id field" → the edit that the server last applied to it. */
  const lastApplied = new Map();
  /** "member id field" → that member's last edit of it. */
  const lastMade = new Map();
  const everAccepted = new Set();
  let applied = new Set();
  let backup = null;
  let wasRestored = false;

  function expectEdits(view, isPresent) {
    const held = new Map([...view.pets, ...view.members].flatMap(valuesOf));
    const made = [...edits.values()].filter(({ memberId }) => isPresent(memberId));
    const pets = new Set(made.filter(({ record }) => record.name).map(({ record }) => record.id));
    const living = [...pets].filter((id) => !deletedPets.has(id));
    expect(view.pets.map(({ id }) => id).sort()).toEqual(living.sort());
    expect(made.filter(({ record }) => !everAccepted.has(record.changeId))).toEqual([]);

    for (const [key, edit] of lastApplied) {
      if (!isPresent(edit.memberId) || deletedPets.has(edit.record.id)) continue;
      expect([key, held.get(key)]).toEqual([key, new Map(valuesOf(edit.record)).get(key)]);
      // Nobody's edit is undone by an earlier one of their own.
      expect(edit).toBe(lastMade.get(`${edit.memberId} ${key}`));
    }
  }

  function expectEntries(log, isPresent) {
    expect(new Set(log.map(({ id }) => id)).size).toBe(log.length);
    expect(log.filter(({ id }) => !entries.has(id))).toEqual([]);
    // A removed member's phone takes with it what the server had not got, or has lost.
    const isOwed = ({ id, memberId }) => {
      const { revision } = entries.get(id);
      return isPresent(memberId) || (!wasRestored && everAccepted.has(`${id} ${revision}`));
    };
    const owed = [...entries.values()].filter(
      (entry) => isOwed(entry) && !entry.deletedAt && !deletedPets.has(entry.petId),
    );
    expect(log.filter(isOwed).map(contentOf).sort(byId)).toEqual(owed.map(contentOf).sort(byId));
  }

  return {
    entriesOf: (memberId) =>
      [...entries.values()].filter((entry) => entry.memberId === memberId && !entry.deletedAt),

    noteEntries: (records) => records.forEach((record) => entries.set(record.id, record)),

    noteEdit(memberId, record) {
      const edit = { memberId, record };
      edits.set(record.changeId, edit);
      valuesOf(record).forEach(([key]) => lastMade.set(`${memberId} ${key}`, edit));
      if (record.deletedAt) deletedPets.add(record.id);
    },

    notePush(_collection, records, results) {
      for (const record of records.filter((_, at) => results[at].status === 200)) {
        const { id, revision, changeId } = record;
        everAccepted.add(changeId ?? `${id} ${revision}`);
        if (!edits.has(changeId) || applied.has(changeId)) continue;
        applied.add(changeId);
        valuesOf(record).forEach(([key]) => lastApplied.set(key, edits.get(changeId)));
      }
    },

    /** Joining asks for a name, which replaces the member's earlier one. */
    noteJoin: (memberId) => lastApplied.delete(`${memberId} displayName`),

    hasBackup: () => backup !== null,
    noteBackup: () => void (backup = new Set(applied)),
    noteRestore() {
      applied = new Set(backup);
      wasRestored = true;
    },

    /** `server` and each of `phones` is the state of a store. */
    async expectOutcome(server, phones) {
      const isPresent = (id) => phones.some(({ account }) => account.memberId === id);
      const contentsOf = async (state) => ({
        household: state.view.household,
        pets: state.view.pets,
        // Nobody but its member may send a name again, so a restore can lose a departed one's.
        members: state.view.members.map((member) =>
          wasRestored && !isPresent(member.id) ? member.id : member,
        ),
        outbox: state.outbox,
        log: (await readEntries(state, "events"))
          .filter(({ memberId }) => !wasRestored || isPresent(memberId))
          .map(({ formerMonths, ...entry }) => entry),
      });
      for (const phone of phones) expect(await contentsOf(phone)).toEqual(await contentsOf(server));
      expectEdits(server.view, isPresent);
      expectEntries(await readEntries(server, "events"), isPresent);
    },
  };
}
