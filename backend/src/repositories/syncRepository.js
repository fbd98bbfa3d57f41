import { sql } from "kysely";
import { prepared } from "../database/prepared.js";

// One statement, so that all its parts are of one moment. Each part is a range of one index. The
// database joins each list into one text, which costs half as much as handing over its rows. The
// entries are filtered into two columns, since grouping them would sort the whole page.
const readPage = prepared(
  (_, $) => sql`
    select 'head' as kind, seq, 1 as count, mark || ' ' || state_mark as body, null as doses
      from households where id = ${$.householdId}
    union all
    select 'commit', seq, 1, mark, null
      from commits where household_id = ${$.householdId} and seq = ${$.seq}
    union all
    select 'changeIds', max(seq), count(*), string_agg('"' || id || '"', ','), null
      from changes where household_id = ${$.householdId} and seq > ${$.seq}
    union all
    select collection, max(seq), count(*), string_agg(body, ','), null
      from (
        select collection, seq, body
          from documents where household_id = ${$.householdId} and seq > ${$.seq}
          order by seq
      ) as changed
      group by collection
    union all
    select 'entries', max(seq), count(*),
           string_agg(body, ',') filter (where collection = 'events'),
           string_agg(body, ',') filter (where collection = 'doses')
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
  const lists = { events: entries.body, doses: entries.doses };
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
