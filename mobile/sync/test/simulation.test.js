import { describeOnPostgres, describeOnSqlite } from "../../../backend/test/support/databases.js";
import { loadReleasedApp } from "./released.js";
import { simulate } from "./simulation/simulate.js";
import { setUpWorld } from "./world.js";

// SEEDS=2000 runs more of them, and SEEDS=1 FIRST_SEED=417 runs one again.
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const releasedApp = await loadReleasedApp();

function runSeeds(usualCount, { newStorage }) {
  const length = process.env.SEEDS ?? usualCount;
  const clock = { now: 0 };
  const world = setUpWorld({ newStorage, now: () => clock.now });

  test.each(Array.from({ length }, (_, index) => firstSeed + index))("seed %i", (seed) => {
    clock.now = Date.parse("2027-01-31T20:00:00Z");
    return simulate(seed, { world, clock, releasedApp });
  });
}

const TITLE = "Every phone ends equal to the server, with nothing lost,";
describeOnSqlite(TITLE, (database) => runSeeds(12, database));
describeOnPostgres(TITLE, (database) => runSeeds(3, database));
