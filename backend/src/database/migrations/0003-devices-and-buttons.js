const COLUMNS = {
  // A member has a session for each device, and a button has one of its own. `name` is the device's
  // or the button's. `spent_key_hash` is the recovery key that opened the session.
  sessions: ["name", "button_id", "spent_key_hash"],
  // `access_until` is the last day of whoever joins. With `device_of`, the code adds no member: it
  // signs in another device of that one.
  invites: ["access_until", "device_of"],
  // The session that was shown the key.
  recovery_keys: ["token_hash"],
};

export async function up({ schema }) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const column of columns)
      await schema.alterTable(table).addColumn(column, "text").execute();
  }
}
