/** The start of each kind of query on a table, kept to one household's rows. */
export function householdTable(name) {
  const scoped = (start) => (db, householdId) => start(db).where("household_id", "=", householdId);
  return {
    select: scoped((db) => db.selectFrom(name)),
    update: scoped((db) => db.updateTable(name)),
    delete: scoped((db) => db.deleteFrom(name)),
    insert: (db, householdId, row) =>
      db.insertInto(name).values({ ...row, household_id: householdId }),
  };
}
