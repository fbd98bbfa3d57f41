// Ids are text and instants are epoch milliseconds, which behave alike on both databases.
// A shared record is kept as the JSON that phones receive, so a sync never parses it.

const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();

export async function up({ schema }) {
  const householdTable = (name) =>
    schema.createTable(name).addColumn("household_id", "text", required);
  const index = (table, ...columns) =>
    schema
      .createIndex(`${table}_by_household`)
      .on(table)
      .columns(["household_id", ...columns]);
  const recordTable = (name) =>
    householdTable(name)
      .addColumn("collection", "text", required)
      .addColumn("id", "text", required)
      .addColumn("seq", "bigint", required)
      .addColumn("body", "text", required)
      .addPrimaryKeyConstraint(`${name}_key`, ["household_id", "collection", "id"]);

  const statements = [
    // `seq` counts changes, and `mark` is that of the latest commit. `state_mark` changes with any
    // document or session, which tells a server that its cached copy of them is stale.
    schema
      .createTable("households")
      .addColumn("id", "text", key)
      .addColumn("seq", "bigint", required)
      .addColumn("mark", "text", required)
      .addColumn("state_mark", "text", required)
      .addColumn("deleted_at", "bigint"),

    householdTable("commits")
      .addColumn("seq", "bigint", required)
      .addColumn("mark", "text", required)
      .addPrimaryKeyConstraint("commits_key", ["household_id", "seq"]),

    recordTable("documents"),
    index("documents", "seq"),
    recordTable("entries"),
    index("entries", "seq"),

    householdTable("changes")
      .addColumn("id", "text", required)
      .addColumn("seq", "bigint", required)
      .addPrimaryKeyConstraint("changes_key", ["household_id", "id"]),
    index("changes", "seq"),

    // `retry_hash` stands for the request that made the session, until its token is first used.
    householdTable("sessions")
      .addColumn("token_hash", "text", key)
      .addColumn("member_id", "text")
      .addColumn("device_id", "text")
      .addColumn("retry_hash", "text")
      .addColumn("issued_at", "bigint"),
    index("sessions"),

    householdTable("invites")
      .addColumn("code_hash", "text", key)
      .addColumn("created_by", "text", required)
      .addColumn("expires_at", "bigint", required)
      .addColumn("used_count", "integer", required),
    index("invites"),

    householdTable("recovery_keys")
      .addColumn("key_hash", "text", key)
      .addColumn("member_id", "text", required),
    index("recovery_keys"),
  ];
  for (const statement of statements) await statement.execute();
}
