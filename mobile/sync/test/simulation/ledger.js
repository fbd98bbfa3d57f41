import { COLLECTIONS, ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { pick } from "@pet-feeding-log/rules/records/declared";
import { readEntries } from "../../store/reading.js";
import { createEditLedger } from "./editLedger.js";

const byId = (a, b) => a.id.localeCompare(b.id);
const authorOf = (entry) => entry.memberId ?? entry.givenBy;
const CONTENT = ["id", "memberId", "givenBy", "petId", "kind", "note", "fedBy", "dose", "amount"];
const TIMES = ENTRY_COLLECTIONS.map((collection) => COLLECTIONS[collection].time);
const contentOf = (entry) => pick(entry, [...CONTENT, ...TIMES]);
const ofEveryCollection = async (read) => (await Promise.all(ENTRY_COLLECTIONS.map(read))).flat();
const wholeLogOf = (state) => ofEveryCollection((collection) => readEntries(state, collection));
const rankOf = (entry) => (entry.deletedAt ? Infinity : entry.revision);

async function holdingsOf({ account, archive, documents }) {
  const entries = await ofEveryCollection(archive.readAll);
  return { memberId: account.memberId, entries, members: Object.values(documents.members) };
}

/**
 * What users were told is saved, kept apart from the app, to judge the outcome by.
 *
 * Only its author may send an entry or a member's name. So where a restore has lost one and the
 * author's phone has been cleared since, the server stays behind, and other phones keep theirs.
 */
export function createLedger() {
  const edits = createEditLedger();
  /** Entry id → its last revision that was saved on a phone. */
  const made = new Map();
  /** Entry id → its last revision that the server accepted, and has not lost to a restore. */
  let stored = new Map();
  let backup = null;
  const heldAtRestores = [];

  function expectOwedEntries(log, isPresent) {
    const owed = [...made.values()]
      .map((entry) => (isPresent(authorOf(entry)) ? entry : stored.get(entry.id)))
      .filter((entry) => entry && !entry.deletedAt && !edits.isPetDeleted(entry.petId));
    expect(log.map(contentOf).sort(byId)).toEqual(owed.map(contentOf).sort(byId));
  }

  /** Each entry once, and neither an entry nor a departed member's name older than in `floor`. */
  function expectNotBehind(holdings, floor, isPresent) {
    const ranks = new Map(holdings.entries.map((entry) => [entry.id, rankOf(entry)]));
    expect(ranks.size).toBe(holdings.entries.length);
    expect(floor.entries.filter((entry) => !(ranks.get(entry.id) >= rankOf(entry)))).toEqual([]);
    for (const member of floor.members.filter(({ id }) => !isPresent(id))) {
      const held = holdings.members.find(({ id }) => id === member.id);
      expect(edits.rankOfName(held)).toBeGreaterThanOrEqual(edits.rankOfName(member));
    }
  }

  return {
    /** A member's living entries of one collection. */
    entriesOf: (memberId, collection) =>
      [...made.values()].filter(
        (entry) =>
          authorOf(entry) === memberId && entry.collection === collection && !entry.deletedAt,
      ),

    noteEntries: (collection, records) =>
      records.forEach((record) => made.set(record.id, { ...record, collection })),
    noteEdit: edits.noteEdit,
    noteJoin: edits.noteJoin,

    notePush(collection, records, results) {
      for (const record of records.filter((_, at) => results[at].status === 200)) {
        const held = stored.get(record.id);
        if (!ENTRY_COLLECTIONS.includes(collection)) edits.noteAccepted(record);
        else if (!held || rankOf(record) > rankOf(held)) stored.set(record.id, record);
      }
    },

    hasBackup: () => backup !== null,
    noteBackup: () => void (backup = new Map(stored)),
    async noteRestore(phones) {
      stored = new Map(backup);
      heldAtRestores.push(...(await Promise.all(phones.map(holdingsOf))));
    },

    /** `server` and each of `phones` is the state of a store. */
    async expectOutcome(server, phones) {
      const wasRestored = heldAtRestores.length > 0;
      const isPresent = (id) => phones.some(({ account }) => account.memberId === id);
      const mayBeAhead = (memberId) => wasRestored && !isPresent(memberId);
      const contentsOf = async (state) => ({
        household: state.view.household,
        pets: state.view.pets,
        medications: state.view.medications,
        members: state.view.members.map((member) => (mayBeAhead(member.id) ? member.id : member)),
        outbox: state.outbox,
        log: (await wholeLogOf(state))
          .filter((entry) => !mayBeAhead(authorOf(entry)))
          .map(({ formerMonths, ...entry }) => entry),
      });

      for (const phone of phones) {
        expect(await contentsOf(phone)).toEqual(await contentsOf(server));
        const holdings = await holdingsOf(phone);
        const earlier = heldAtRestores.filter(({ memberId }) => memberId === holdings.memberId);
        for (const floor of [await holdingsOf(server), ...earlier]) {
          expectNotBehind(holdings, floor, isPresent);
        }
      }
      edits.expectOutcome(server.view, { isPresent, wasRestored });
      expectOwedEntries(await wholeLogOf(server), isPresent);
    },
  };
}
