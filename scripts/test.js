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
const { OTHER_BROWSERS } = await import("../e2e/support/otherBrowsers.js");
for (const { name, program } of OTHER_BROWSERS) {
  if (!program) console.warn(`${name} is not installed, so the app was not tested in it.`);
}
