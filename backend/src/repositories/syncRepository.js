import { COLLECTIONS, ENTRY_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { sql } from "kysely";
import { prepared } from "../database/prepared.js";

// One statement, so that all its parts are of one moment. Each part is a range of one index.
const readPage = prepared(
  (_, $) => sql`
    select 'head' as kind, seq, mark || ' ' || state_mark as body
      from households where id = ${$.householdId}
    union all
    select 'commit', seq, mark from commits where household_id = ${$.householdId} and seq = ${$.seq}
    union all
    select 'changeIds', seq, '"' || id || '"'
      from changes where household_id = ${$.householdId} and seq > ${$.seq}
    union all
    select collection, seq, body
      from documents where household_id = ${$.householdId} and seq > ${$.seq}
    union all
    select * from (
      select collection, seq, body
        from entries where household_id = ${$.householdId} and seq > ${$.entrySeq}
        order by seq limit ${$.limit}
    ) as page
  `,
);

/**
 * The documents and change ids after `seq`, and the first `limit` entries after `entrySeq`, as
 * `lists` of JSON text. `markAtSeq` is the mark of the commit at `seq`, if there is one.
 */
export async function findPage(db, householdId, { seq, entrySeq }, limit) {
  const names = [...Object.keys(COLLECTIONS), "changeIds"];
  const lists = Object.fromEntries(names.map((name) => [name, []]));
  const page = { head: undefined, markAtSeq: null, lists, entryCount: 0, lastEntrySeq: entrySeq };

  for (const row of await readPage(db, { householdId, seq, entrySeq, limit })) {
    if (row.kind === "head") {
      const [mark, stateMark] = row.body.split(" ");
      page.head = { seq: row.seq, mark, stateMark };
    } else if (row.kind === "commit") page.markAtSeq = row.body;
    else lists[row.kind].push(row.body);

    if (ENTRY_COLLECTIONS.includes(row.kind)) {
      page.entryCount += 1;
      page.lastEntrySeq = Math.max(page.lastEntrySeq, row.seq);
    }
  }
  return page;
}
