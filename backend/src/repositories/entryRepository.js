import { sql } from "kysely";
import { SERVER_LIMITS } from "../limits.js";
import { householdTable } from "./householdTable.js";
import { JOINED_ENTRIES } from "./recordRepository.js";

// Entries by pet and time. Times are ISO text, and a place in the log is `{ time, seq }`,
// with an `upToSeq` that leaves out later changes. Rows are `{ collection, time, seq, body }`.

const entries = householdTable("entries");

const ofPet = (db, householdId, petId) =>
  entries.select(db, householdId).where("pet_id", "=", petId).where("kind", "!=", "deleted");

// The sum keeps the database from choosing the index by seq, and then sorting the whole log.
const upTo = (db, householdId, seq) =>
  entries.select(db, householdId).where(sql`seq + 0`, "<=", seq);

const beforePlace = (db, householdId, { time, seq, upToSeq }) =>
  upTo(db, householdId, upToSeq).where(sql`("time", seq) < (${time}, ${seq})`);

const newestFirst = (query) => query.orderBy("time", "desc").orderBy("seq", "desc");

/** `limit`, or less if that many of a query's first rows would be too large for a page. */
async function fitToPage(db, query, limit) {
  const sizes = query.select(sql`octet_length(body)`.as("bytes")).limit(limit);
  const { bytes } = await db
    .selectFrom(sizes.as("sizes"))
    .select(sql`sum(bytes)`.as("bytes"))
    .executeTakeFirst();
  return bytes > SERVER_LIMITS.pageBytes ? fitToPage(db, query, Math.floor(limit / 2)) : limit;
}

async function readPage(db, query, most) {
  const limit = await fitToPage(db, query, most);
  const rows = await query.select(["collection", "time", "seq", "body"]).limit(limit).execute();
  const { time, seq } = rows.at(-1) ?? {};
  return { rows, isFull: rows.length === limit, last: { time, seq } };
}

export async function hasAnyBefore(db, householdId, place) {
  const query = beforePlace(db, householdId, place).select("seq");
  return Boolean(await query.limit(1).executeTakeFirst());
}

/** `{ rows, isFull, last }`: the newest entries from a time on, deleted ones included. */
export function findPageFrom(db, householdId, { time, upToSeq }) {
  const query = upTo(db, householdId, upToSeq).where("time", ">=", time);
  return readPage(db, newestFirst(query), SERVER_LIMITS.entriesPerPage);
}

/**
 * The newest entries before a place, deleted ones included. `lists` has the JSON of each collection,
 * joined by commas. `last` is the place where the page ends, if it is full.
 */
export async function findPageBefore(db, householdId, place) {
  const before = newestFirst(beforePlace(db, householdId, place));
  const limit = await fitToPage(db, before, SERVER_LIMITS.olderEntriesPerPage);
  const last = await before
    .select(["time", "seq"])
    .offset(limit - 1)
    .limit(1)
    .executeTakeFirst();
  // Read by place and not by count, so that an entry revised meanwhile cannot shift the page's end.
  const page = last ? before.where(sql`("time", seq) >= (${last.time}, ${last.seq})`) : before;
  const lists = await db
    .selectFrom(page.select(["collection", "body"]).as("page"))
    .select(JOINED_ENTRIES)
    .executeTakeFirst();
  return { lists, last };
}

/** `seqs` is a list, or a query that selects them. */
async function readBySeq(db, householdId, seqs, limit) {
  const query = entries.select(db, householdId).where("seq", "in", seqs).orderBy("seq", "desc");
  return (await readPage(db, query, limit)).rows;
}

export const findBySeq = async (db, householdId, seqs) =>
  seqs.length === 0 ? [] : readBySeq(db, householdId, seqs, seqs.length);

/** A pet's live entries between two times, both included. `slotIds` keeps to those slots. */
export function findOfPet(db, householdId, petId, { from, until, slotIds }) {
  const limit = SERVER_LIMITS.entriesOfPetAtOnce;
  const inRange = ofPet(db, householdId, petId)
    .select("seq")
    .where("time", ">=", from)
    .where("time", "<=", until)
    .$if(Boolean(slotIds), (all) => all.where("slot_id", "in", slotIds));
  return readBySeq(db, householdId, newestFirst(inRange).limit(limit), limit);
}

/** A pet's live entries that were stored or revised after a `seq`, whatever their times. */
export function findChangedOfPet(db, householdId, petId, afterSeq) {
  // The `||` keeps the database from choosing the index by pet, and reading the pet's whole log.
  const changed = entries
    .select(db, householdId)
    .where("seq", ">", afterSeq)
    .where(sql`pet_id || ''`, "=", petId)
    .where("kind", "!=", "deleted");
  return readBySeq(db, householdId, changed.select("seq"), SERVER_LIMITS.olderEntriesPerPage);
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
