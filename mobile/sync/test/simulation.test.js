import { simulate } from "./simulation/simulate.js";
import { setUpWorld } from "./world.js";

// SEEDS=2000 runs more of them, and SEEDS=1 FIRST_SEED=417 runs one again.
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const seeds = Array.from({ length: process.env.SEEDS ?? 12 }, (_, index) => firstSeed + index);

const clock = { now: 0 };
const world = setUpWorld({ now: () => clock.now });

test.each(seeds)("every phone ends equal to the server, with nothing lost: seed %i", (seed) => {
  clock.now = Date.parse("2027-01-31T20:00:00Z");
  return simulate(seed, world, clock);
});
