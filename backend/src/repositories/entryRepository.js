import { sql } from "kysely";
import { SERVER_LIMITS } from "../limits.js";
import { householdTable } from "./householdTable.js";

// Entries by pet and time. Times are ISO text, and a place in the log is `{ time, seq }`,
// with an `upToSeq` that leaves out later changes. Rows are `{ collection, seq, body }`.

const entries = householdTable("entries");

const ofPet = (db, householdId, petId) =>
  entries.select(db, householdId).where("pet_id", "=", petId).where("kind", "!=", "deleted");

// The sum keeps the database from choosing the index by seq, and then sorting the whole log.
const upTo = (db, householdId, seq) =>
  entries.select(db, householdId).where(sql`seq + 0`, "<=", seq);

const beforePlace = (db, householdId, { time, seq, upToSeq }) =>
  upTo(db, householdId, upToSeq).where(sql`("time", seq) < (${time}, ${seq})`);

const newestFirst = (query) => query.orderBy("time", "desc").orderBy("seq", "desc");

/** The first rows of a query that fit in a page. Their sizes are read first, which is cheap. */
async function readPage(db, householdId, query, limit) {
  const candidates = await query
    .select(["time", "seq", sql`octet_length(body)`.as("bytes")])
    .limit(limit)
    .execute();
  const places = [];
  let bytes = 0;
  for (const candidate of candidates) {
    if (bytes >= SERVER_LIMITS.pageBytes) break;
    places.push(candidate);
    bytes += candidate.bytes;
  }
  if (places.length === 0) return { rows: [], isFull: false };

  const found = await entries
    .select(db, householdId)
    .select(["collection", "seq", "body"])
    .where("seq", "in", sql`(${sql.raw(places.map(({ seq }) => seq).join())})`)
    .execute();
  // An entry that was revised between the two reads has a new seq, and comes with the next pull.
  const bySeq = new Map(found.map((row) => [row.seq, row]));
  const rows = places.flatMap(({ seq }) => bySeq.get(seq) ?? []);
  const isFull = places.length === limit || bytes >= SERVER_LIMITS.pageBytes;
  return { rows, isFull, last: places.at(-1) };
}

export async function hasAnyBefore(db, householdId, place) {
  const query = beforePlace(db, householdId, place).select("seq");
  return Boolean(await query.limit(1).executeTakeFirst());
}

/** `{ rows, isFull, last }`: the newest entries from a time on, deleted ones included. */
export function findPageFrom(db, householdId, { time, upToSeq }) {
  const query = upTo(db, householdId, upToSeq).where("time", ">=", time);
  return readPage(db, householdId, newestFirst(query), SERVER_LIMITS.entriesPerPage);
}

/** `{ rows, isFull, last }`: the newest entries before a place, deleted ones included. */
export function findPageBefore(db, householdId, place) {
  const query = beforePlace(db, householdId, place);
  return readPage(db, householdId, newestFirst(query), SERVER_LIMITS.olderEntriesPerPage);
}

/** `seqs` is a list, or a query that selects them. */
async function readBySeq(db, householdId, seqs, limit) {
  const query = entries.select(db, householdId).where("seq", "in", seqs).orderBy("seq", "desc");
  return (await readPage(db, householdId, query, limit)).rows;
}

export const findBySeq = async (db, householdId, seqs) =>
  seqs.length === 0 ? [] : readBySeq(db, householdId, seqs, seqs.length);

/** A pet's live entries between two times, both included. `slotIds` keeps to those slots. */
export function findOfPet(db, householdId, petId, { from, until, slotIds }) {
  const limit = SERVER_LIMITS.olderEntriesPerPage;
  const inRange = ofPet(db, householdId, petId)
    .select("seq")
    .where("time", ">=", from)
    .where("time", "<=", until)
    .$if(Boolean(slotIds), (all) => all.where("slot_id", "in", slotIds));
  return readBySeq(db, householdId, newestFirst(inRange).limit(limit), limit);
}

/** The `seq` of a pet's last feeding before a time, in a list that is empty if it has none. */
export function findLastFeeding(db, householdId, petId, before) {
  return ofPet(db, householdId, petId)
    .select("seq")
    .where("kind", "=", "fed")
    .where("time", "<", before)
    .orderBy("time", "desc")
    .limit(1)
    .execute();
}

/** The `seq` of the last entry of each of these slots, from one time until before another. */
export function findLastOfSlots(db, householdId, petId, slotIds, { from, before }) {
  const ranked = ofPet(db, householdId, petId)
    .select(["seq", sql`row_number() over (partition by slot_id order by "time" desc)`.as("rank")])
    .where("slot_id", "in", slotIds)
    .where("time", ">=", from)
    .where("time", "<", before);
  return db.selectFrom(ranked.as("ranked")).select("seq").where("rank", "=", 1).execute();
}
