import { COLLECTIONS, ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { PostgresAdapter, sql } from "kysely";
import { prepared } from "../database/prepared.js";
import { SERVER_LIMITS } from "../limits.js";

// The queries of a push and of a pull.

const selectHead = (db, $) =>
  db
    .selectFrom("households")
    .select([
      "seq",
      "mark",
      "state_mark as stateMark",
      "log_bytes as logBytes",
      "edit_count as editCount",
    ])
    .where("id", "=", $.householdId);

const readHead = prepared(selectHead);

// SQLite has one writer at a time, and no row locks.
const readHeadLocked = prepared((db, $) =>
  selectHead(db, $).$if(db.getExecutor().adapter instanceof PostgresAdapter, (head) =>
    head.forUpdate(),
  ),
);

export const findHead = async (db, householdId) => (await readHead(db, { householdId }))[0];

/** A household's writers take turns from here to their commit, so `seq` follows commit order. */
export const lockHead = async (db, householdId) => (await readHeadLocked(db, { householdId }))[0];

export const updateHead = prepared((db, $) =>
  db
    .updateTable("households")
    .set({
      seq: $.seq,
      mark: $.mark,
      state_mark: $.stateMark,
      log_bytes: $.logBytes,
      edit_count: $.editCount,
    })
    .where("id", "=", $.householdId),
);

export const insertCommit = prepared((db, $) =>
  db.insertInto("commits").values({ household_id: $.householdId, seq: $.seq, mark: $.mark }),
);

/** Gives `save(db, householdId, rows)`, which adds each row or replaces the one with its id. */
function saverFor(table, columns) {
  const mapColumns = (valueOf) => Object.fromEntries(columns.map((name) => [name, valueOf(name)]));
  const upsert = prepared((db, $, $rows) =>
    db
      .insertInto(table)
      .values(
        $rows.map(($row) => ({
          household_id: $.householdId,
          collection: $row.collection,
          id: $row.id,
          ...mapColumns((name) => $row[name]),
        })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(["household_id", "collection", "id"])
          .doUpdateSet(mapColumns((name) => sql.ref(`excluded.${name}`))),
      ),
  );
  return async (db, householdId, rows) => rows.length > 0 && upsert(db, { householdId }, rows);
}

const saveDocumentRows = saverFor("documents", ["seq", "body"]);
const saveEntryRows = saverFor("entries", ["seq", "pet_id", "time", "kind", "slot_id", "body"]);

const documentRowOf = ({ collection, record, seq, body }) => ({
  collection,
  id: record.id,
  seq,
  body,
});

const entryRowOf = ({ collection, record, seq, body }) => ({
  collection,
  id: record.id,
  seq,
  body,
  pet_id: record.petId,
  time: record[COLLECTIONS[collection].time],
  kind: record.deletedAt ? "deleted" : (record.kind ?? collection),
  slot_id: record.slotId ?? record.medicationId ?? null,
});

/** `changed` is a list of `{ collection, record, body, seq }`. */
export const saveDocuments = (db, householdId, changed) =>
  saveDocumentRows(db, householdId, changed.map(documentRowOf));

export const saveEntries = (db, householdId, changed) =>
  saveEntryRows(db, householdId, changed.map(entryRowOf));

const readEntries = prepared((db, $, $rows) => {
  const ids = $rows.map(($row) => $row.id);
  return db
    .selectFrom("entries")
    .select("body")
    .where("household_id", "=", $.householdId)
    .where("collection", "=", $.collection)
    .where("id", "in", ids);
});

/** The stored entries that have the ids of these records. */
export async function findEntries(db, householdId, collection, records) {
  if (records.length === 0) return [];
  const rows = await readEntries(db, { householdId, collection }, records);
  return rows.map(({ body }) => JSON.parse(body));
}

export async function saveChangeIds(db, householdId, ids, seq) {
  const rows = ids.map((id) => ({ household_id: householdId, id, seq }));
  await db.insertInto("changes").values(rows).execute();
}

/** Those of `ids` that have been applied. */
export async function findChangeIds(db, householdId, ids) {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom("changes")
    .select("id")
    .where("household_id", "=", householdId)
    .where("id", "in", ids)
    .execute();
  return rows.map(({ id }) => id);
}

const eachCollection = (columnFor) => sql.join(ENTRY_COLLECTIONS.map(columnFor));
const NO_ENTRIES = eachCollection((name) => sql`null as ${sql.id(name)}`);

/** A column for each collection of entries, which joins their bodies with commas. */
export const JOINED_ENTRIES = eachCollection(
  (name) =>
    sql`string_agg(body, ',') filter (where collection = ${sql.lit(name)}) as ${sql.id(name)}`,
);

// One statement, so that all its parts are of one moment. Each part is a range of one index. The
// database joins each list into one text, which costs half as much as handing over its rows. The
// entries are filtered into a column each, since grouping them would sort the whole page.
const readPage = prepared(
  (_, $) => sql`
    with next_entries as (
      select max(seq) as last_seq, sum(bytes) as bytes from (
        select seq, octet_length(body) as bytes
          from entries where household_id = ${$.householdId} and seq > ${$.entrySeq}
          order by seq limit ${$.limit}
      ) as sizes
    )
    select 'head' as part, seq, mark || ' ' || state_mark as body, ${NO_ENTRIES}
      from households where id = ${$.householdId}
    union all
    select 'commit', seq, mark, ${NO_ENTRIES}
      from commits where household_id = ${$.householdId} and seq = ${$.seq}
    union all
    select 'newest', max(seq), null, ${NO_ENTRIES}
      from entries where household_id = ${$.householdId}
    union all
    select 'changeIds', max(seq), string_agg('"' || id || '"', ','), ${NO_ENTRIES}
      from changes where household_id = ${$.householdId} and seq > ${$.seq}
    union all
    select collection, max(seq), string_agg(body, ','), ${NO_ENTRIES}
      from (
        select collection, seq, body
          from documents where household_id = ${$.householdId} and seq > ${$.seq}
          order by seq
      ) as changed
      group by collection
    union all
    select 'entries', max(seq), null, ${JOINED_ENTRIES}
      from (
        select collection, seq, body
          from entries where household_id = ${$.householdId}
           and seq > ${$.entrySeq} and seq <= (
             select last_seq from next_entries where bytes <= ${sql.lit(SERVER_LIMITS.pageBytes)}
           )
          order by seq
      ) as page
  `,
);

/**
 * The documents and change ids after `seq`, and one page of at most `limit` entries after
 * `entrySeq`. `lists` has the JSON of each, joined by commas. `markAtSeq` is the mark of the commit
 * at `seq`. `cutAtSeq` is where the page ends, or null if no entry follows it.
 */
export async function findPage(db, householdId, { seq, entrySeq }, limit) {
  const rows = await readPage(db, { householdId, seq, entrySeq, limit });
  const parts = Object.fromEntries(rows.map((row) => [row.part, row]));
  const { head, commit, newest, entries, ...others } = parts;
  // The statement gives no entries at all if they are too large for one page.
  if (entries.seq === null && newest.seq > entrySeq && limit > 1) {
    return findPage(db, householdId, { seq, entrySeq }, Math.floor(limit / 2));
  }
  const lists = Object.fromEntries(ENTRY_COLLECTIONS.map((name) => [name, entries[name]]));
  for (const { part, body } of Object.values(others)) lists[part] = body;
  const [mark, stateMark] = head?.body.split(" ") ?? [];

  return {
    head: head && { seq: head.seq, mark, stateMark },
    markAtSeq: commit?.body ?? null,
    lists,
    cutAtSeq: entries.seq === newest.seq ? null : entries.seq,
  };
}
