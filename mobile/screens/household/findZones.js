import { isKnownZone } from "@pet-feeding-log/rules/time/zones";
// Hermes has no `Intl.supportedValuesOf`, and people search by city and country, not by zone name.
import ZONES from "@vvo/tzdb/raw-time-zones.json";

/** " sao paulo" from "São Paulo", so that a search matches the start of any word. */
const toWords = (text) =>
  ` ${text}`
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .replace(/[^\p{L}\d]+/gu, " ")
    .toLowerCase()
    .trimEnd();

/** What people call a country besides its name, by its code. */
const NICKNAMES = { GB: "UK Britain England Scotland Wales", US: "USA", AE: "UAE" };

const PLACES = ZONES.map(
  ({ name, group, countryCode, countryName, mainCities, alternativeName }) => ({
    names: [name, ...group],
    where: [...mainCities.slice(0, 3), countryName].filter(Boolean).join(", "),
    cities: toWords([name.split("/").pop(), ...mainCities, NICKNAMES[countryCode]].join(" ")),
    words: toWords(
      [name, ...group, ...mainCities, countryName, NICKNAMES[countryCode], alternativeName].join(
        " ",
      ),
    ),
  }),
);

/** Up to `limit` of `{ zone, where }` that match what was typed, cities first. */
export function findZones(typed, limit) {
  const sought = toWords(typed);
  const words = sought.match(/ \S+/g);
  if (!words) return [];
  const isCity = (place) => place.cities.includes(sought);
  return (
    PLACES.filter((place) => words.every((word) => place.words.includes(word)))
      .sort((a, b) => isCity(b) - isCity(a))
      .slice(0, limit)
      // An older phone may know a zone only by its former name, such as Europe/Kiev.
      .map(({ names, where }) => ({ zone: names.find(isKnownZone), where }))
      .filter(({ zone }) => zone)
  );
}
