// `npm test`: everything from a fresh clone to the last browser test, the quickest checks first.
import { buildWebIfStale, installIfStale, npm } from "./lib/project.js";

installIfStale();
npm(["run", "lint"]);
npm(["run", "test:node"]);
npm(["run", "test:phone"]);
buildWebIfStale();
npm(["run", "test:browser"]);

// Said again at the end, where it is seen. Imported late, since it needs what was installed above.
const { hasPostgres, POSTGRES_MISSING } = await import("../backend/test/support/postgres.js");
if (!hasPostgres) console.warn(POSTGRES_MISSING);
