import { ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { sql } from "kysely";
import { prepared } from "../database/prepared.js";

const columns = (columnFor) => sql.join(ENTRY_COLLECTIONS.map(columnFor));
const NONE = columns(() => sql`null`);

// One statement, so that all its parts are of one moment. Each part is a range of one index. The
// database joins each list into one text, which costs half as much as handing over its rows. The
// entries are filtered into a column each, since grouping them would sort the whole page.
const readPage = prepared(
  (_, $) => sql`
    select 'head' as kind, seq, 1 as count, mark || ' ' || state_mark as body, ${columns((name) => sql`null as ${sql.id(name)}`)}
      from households where id = ${$.householdId}
    union all
    select 'commit', seq, 1, mark, ${NONE}
      from commits where household_id = ${$.householdId} and seq = ${$.seq}
    union all
    select 'changeIds', max(seq), count(*), string_agg('"' || id || '"', ','), ${NONE}
      from changes where household_id = ${$.householdId} and seq > ${$.seq}
    union all
    select collection, max(seq), count(*), string_agg(body, ','), ${NONE}
      from (
        select collection, seq, body
          from documents where household_id = ${$.householdId} and seq > ${$.seq}
          order by seq
      ) as changed
      group by collection
    union all
    select 'entries', max(seq), count(*),
           null, ${columns((name) => sql`string_agg(body, ',') filter (where collection = ${sql.lit(name)})`)}
      from (
        select collection, seq, body
          from entries where household_id = ${$.householdId} and seq > ${$.entrySeq}
          order by seq limit ${$.limit}
      ) as page
  `,
);

/**
 * The documents and change ids after `seq`, and the first `limit` entries after `entrySeq`.
 * `lists` has each kind's JSON, joined by commas. `markAtSeq` is that of the commit at `seq`.
 */
export async function findPage(db, householdId, { seq, entrySeq }, limit) {
  const rows = await readPage(db, { householdId, seq, entrySeq, limit });
  const { head, commit, entries, ...others } = Object.fromEntries(rows.map((r) => [r.kind, r]));
  const lists = Object.fromEntries(ENTRY_COLLECTIONS.map((name) => [name, entries[name]]));
  for (const { kind, body } of Object.values(others)) lists[kind] = body;
  const [mark, stateMark] = head?.body.split(" ") ?? [];

  return {
    head: head && { seq: head.seq, mark, stateMark },
    markAtSeq: commit?.body ?? null,
    lists,
    entryCount: entries.count,
    lastEntrySeq: entries.seq,
  };
}
