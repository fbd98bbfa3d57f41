import { upgradeDocument } from "@pet-feeding-log/rules/records/upgrade";
import { PostgresAdapter, sql } from "kysely";

const DOCUMENTS_AT_ONCE = 100;
const required = (column) => column.notNull();

/**
 * The table is made anew because SQLite cannot add a required column. Being required, the columns
 * also stop a server of the first release from storing entries that no search by time would find.
 */
async function addColumnsToEntries(db) {
  await db.schema.alterTable("entries").renameTo("entries_before").execute();
  // `time` is ISO text in UTC, as in the body. `kind` is "deleted", an event's own kind, or else
  // the collection. `slot_id` is the medication's id for a dose that names no slot.
  await db.schema
    .createTable("entries")
    .addColumn("household_id", "text", required)
    .addColumn("collection", "text", required)
    .addColumn("id", "text", required)
    .addColumn("seq", "bigint", required)
    .addColumn("pet_id", "text", required)
    .addColumn("time", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("slot_id", "text")
    .addColumn("body", "text", required)
    .addPrimaryKeyConstraint("entries_by_id", ["household_id", "collection", "id"])
    .execute();

  const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
  const json = isPostgres ? sql`body::jsonb` : sql`body`;
  const field = (name) => sql`(${json} ->> ${sql.lit(name)})`;
  await sql`
    insert into entries
    select household_id, collection, id, seq, ${field("petId")},
           coalesce(${field("fedAt")}, ${field("givenAt")}),
           case when ${field("deletedAt")} is not null then 'deleted'
                else coalesce(${field("kind")}, collection) end,
           coalesce(${field("slotId")}, ${field("medicationId")}),
           body
      from entries_before
  `.execute(db);
  await db.schema.dropTable("entries_before").execute();

  const index = (name, columns) =>
    db.schema
      .createIndex(name)
      .on("entries")
      .columns(["household_id", ...columns]);
  await index("entries_by_household", ["seq"]).execute();
  await index("entries_by_time", ["time", "seq"]).execute();
  await index("entries_by_pet", ["pet_id", "time", "seq", "kind", "slot_id"]).execute();
  // Until it has statistics of the new table, PostgreSQL chooses poorly among its indexes.
  if (isPostgres) await sql`analyze entries`.execute(db);
}

/** What each household has stored so far, to hold against its limits. */
async function addTallies(db) {
  for (const name of ["log_bytes", "edit_count"]) {
    await db.schema
      .alterTable("households")
      .addColumn(name, "bigint", (column) => column.notNull().defaultTo(0))
      .execute();
  }
  await sql`
    update households set
      log_bytes = (
        select coalesce(sum(octet_length(body)), 0) from entries where household_id = households.id
      ),
      edit_count = (select count(*) from changes where household_id = households.id)
  `.execute(db);
}

/** Each keeps its `seq`: a phone that holds the earlier shape upgrades it in the same way. */
async function upgradeDocuments(db) {
  const key = sql`(household_id, collection, id)`;
  const keyOf = (row) => sql`(${row.household_id}, ${row.collection}, ${row.id})`;
  for (let last = { household_id: "", collection: "", id: "" }; last;) {
    const { rows } = await sql`
      select * from documents where ${key} > ${keyOf(last)}
        order by household_id, collection, id limit ${DOCUMENTS_AT_ONCE}
    `.execute(db);
    for (const row of rows) {
      const body = JSON.stringify(upgradeDocument(row.collection, JSON.parse(row.body)));
      await sql`update documents set body = ${body} where ${key} = ${keyOf(row)}`.execute(db);
    }
    last = rows.at(-1);
  }
}

export async function up(db) {
  await addColumnsToEntries(db);
  await addTallies(db);
  await upgradeDocuments(db);
}
