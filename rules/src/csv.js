import Papa from "papaparse";
import { mealOfEvent } from "./meals/matching.js";
import { fedAtOf } from "./meals/status.js";

const COLUMNS = ["date", "time", "pet", "slot", "member", "note"];
const KIND_WORDS = { skipped: "Skipped", treat: "Treat" };
const APPETITE_WORDS = { all: "Ate all", some: "Ate some", refused: "Refused" };

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Papa's own pattern lets through a formula with a line break in it, and full-width signs. */
const FORMULA = /^[\s\p{Cf}]*[=+\-@＝＋－＠]/u;

function noteOf(event) {
  const parts = [KIND_WORDS[event.kind], APPETITE_WORDS[event.appetite], event.note];
  return parts.filter(Boolean).join(": ");
}

function memberOf({ memberId, fedBy, buttonId }, names) {
  if (!fedBy) return names.get(memberId);
  return buttonId ? fedBy : `${fedBy} (logged by ${names.get(memberId)})`;
}

/** Slot id → label, for the slots that were never renamed. Any other label depends on the date. */
function steadyLabelsOf(pets) {
  const isSteady = (slot) => slot.versions.every(({ label = slot.label }) => label === slot.label);
  const slots = pets.flatMap((pet) => pet.slots).filter(isSteady);
  return new Map(slots.map(({ id, label }) => [id, label]));
}

/** One row for each event, in the order given. `names` maps member ids to names. */
export function toCsv({ events, pets, names, calendar }) {
  const petsById = new Map(pets.map((pet) => [pet.id, pet]));
  const steadyLabels = steadyLabelsOf(pets);
  const rows = events.map((event) => {
    const pet = petsById.get(event.petId);
    const { date, time } = calendar.wallClockOf(fedAtOf(event));
    const slot = steadyLabels.get(event.slotId) ?? mealOfEvent(pet, event, calendar)?.label;
    return [date, time, pet.name, slot, memberOf(event, names), noteOf(event)];
  });
  return `${BYTE_ORDER_MARK}${Papa.unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA })}\r\n`;
}
