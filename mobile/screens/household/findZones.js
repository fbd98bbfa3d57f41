import { isKnownZone } from "@pet-feeding-log/rules/time/zones";
// Hermes has no `Intl.supportedValuesOf`, and people search by city and country, not by zone name.
import ZONES from "@vvo/tzdb/raw-time-zones.json";
import CITIES from "@/assets/cities.json";

/** " sao paulo" from "São Paulo", so that a search matches the start of any word. */
const toWords = (text) =>
  ` ${text}`
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .replace(/[^\p{L}\d]+/gu, " ")
    .toLowerCase()
    .trimEnd();

/** What people call a country besides its name, by its code. */
const NICKNAMES = {
  GB: ["UK", "Britain", "England", "Scotland", "Wales"],
  US: ["USA", "US"],
  AE: ["UAE"],
};

const UTC = { name: "UTC", group: [], mainCities: [], alternativeName: "Universal Time GMT" };

function toPlace({ name, group, countryCode, countryName, mainCities, alternativeName }) {
  const names = [...new Set([name, ...group])];
  const listed = names.flatMap((zone) => CITIES[zone]?.split("|") ?? []);
  const cities = [name.split("/").pop(), ...mainCities, ...listed];
  const countries = [countryName, ...(NICKNAMES[countryCode] ?? [])].filter(Boolean);
  return {
    names,
    mainCities,
    countryName,
    cities,
    cityWords: cities.map(toWords),
    countryWords: countries.map(toWords),
    words: toWords([...names, ...cities, ...countries, alternativeName].join(" ")),
  };
}

const PLACES = [...ZONES, UTC].map(toPlace);

/** A whole name ranks before the start of one, a country before a city, a large city before a small. */
function matchOf(place, sought) {
  const tests = [(words) => words === sought, (words) => words.includes(sought)];
  for (const [rank, fits] of tests.entries()) {
    if (place.countryWords.some(fits)) return { place, rank, order: -place.cities.length };
    const order = place.cityWords.findIndex(fits);
    if (order >= 0) return { place, rank, order, city: order > 0 ? place.cities[order] : null };
  }
  return { place, rank: tests.length, order: 0 };
}

function toResult({ place: { names, mainCities, countryName }, city }) {
  const cities = new Set([city, ...mainCities].filter(Boolean));
  const where = [...[...cities].slice(0, 3), countryName].filter(Boolean).join(", ");
  // An older phone may know a zone only by its former name, such as Europe/Kiev.
  return { zone: names.find(isKnownZone), where };
}

/** Up to `limit` of `{ zone, where }` that match what was typed, the likeliest first. */
export function findZones(typed, limit) {
  const sought = toWords(typed);
  const words = sought.match(/ \S+/g);
  if (!words) return [];
  return PLACES.filter((place) => words.every((word) => place.words.includes(word)))
    .map((place) => matchOf(place, sought))
    .sort((a, b) => a.rank - b.rank || a.order - b.order)
    .slice(0, limit)
    .map(toResult)
    .filter(({ zone }) => zone);
}
