import { sql } from "kysely";

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_, name) => sql.val(new Placeholder(name)) });

/**
 * A query for a busy path, built once for each database instead of once a call.
 * `build(db, $)` writes `$.name` for a value. The result, `run(db, { name })`, gives the rows.
 */
export function prepared(build) {
  const compiledByDatabase = new WeakMap();

  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!compiledByDatabase.has(adapter)) {
      compiledByDatabase.set(adapter, build(db, placeholders).compile(db));
    }
    const query = compiledByDatabase.get(adapter);
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name] : parameter,
    );
    const { rows } = await db.executeQuery({ ...query, parameters });
    return rows;
  };
}
