import Papa from "papaparse";
import { mealOfEvent } from "./meals/matching.js";
import { fedAtOf, isFeeding } from "./meals/status.js";

const COLUMNS = ["date", "time", "pet", "slot", "member", "note"];
const APPETITE_WORDS = { all: "Ate all", some: "Ate some", refused: "Refused" };

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Papa's own pattern lets through a formula with a line break in it, and full-width signs. */
const FORMULA = /^[\s\p{Cf}]*[=+\-@＝＋－＠]/u;

/** At four bytes each, the whole name stays under the 255 bytes that file systems allow. */
const LONGEST_NAME = 40;

function noteOf(event) {
  const opening = isFeeding(event) ? APPETITE_WORDS[event.appetite] : "Skipped";
  return [opening, event.note].filter(Boolean).join(": ");
}

/** One row for each event, in the order given. `names` maps member ids to names. */
export function toCsv({ events, pets, names, calendar }) {
  const petsById = new Map(pets.map((pet) => [pet.id, pet]));
  const rows = events.map((event) => {
    const pet = petsById.get(event.petId);
    const { date, time } = calendar.wallClockOf(fedAtOf(event));
    const slot = mealOfEvent(pet, event, calendar)?.label;
    return [date, time, pet.name, slot, names.get(event.memberId), noteOf(event)];
  });
  return `${BYTE_ORDER_MARK}${Papa.unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA })}\r\n`;
}

/** "Milo-feedings-2027-03-01-to-2027-03-14.csv". Of a name, only letters and digits are kept. */
export function csvFileName({ petName = "", from, to }) {
  const name = [...petName].slice(0, LONGEST_NAME).join("");
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${[...words, "feedings", from, "to", to].join("-")}.csv`;
}
