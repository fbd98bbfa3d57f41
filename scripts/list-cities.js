// Writes the cities that the time zone search knows, each zone's largest first. They come from the
// city-timezones package (MIT), whose whole list is 1.9 MB.
// To run it: npm install --no-save city-timezones@1.3.4 && node scripts/list-cities.js
import { writeFile } from "node:fs/promises";
import { createRequire } from "node:module";

const FEWEST_PEOPLE = 50_000;

const { cityMapping } = createRequire(import.meta.url)("city-timezones");
const cities = cityMapping
  .filter(({ pop, timezone }) => pop >= FEWEST_PEOPLE && timezone)
  .sort((a, b) => b.pop - a.pop);

const namesByZone = {};
for (const { city, timezone } of cities) (namesByZone[timezone] ??= new Set()).add(city);
const lines = Object.keys(namesByZone)
  .sort()
  .map((zone) => [zone, [...namesByZone[zone]].join("|")]);

const target = new URL("../mobile/assets/cities.json", import.meta.url);
await writeFile(target, `${JSON.stringify(Object.fromEntries(lines), null, 2)}\n`);
