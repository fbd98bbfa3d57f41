// `npm test`: everything from a fresh clone to the last browser test, the quickest checks first.
import { buildWebIfStale, installIfStale, npm } from "./lib/project.js";

installIfStale();
npm(["run", "lint"]);
npm(["run", "test:node"]);
npm(["run", "test:phone"]);
buildWebIfStale();
npm(["run", "test:browser"]);
