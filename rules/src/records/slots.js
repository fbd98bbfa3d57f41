import { WEEKDAYS } from "../input/fields.js";
import { isSameValue, SLOT_FIELDS } from "./declared.js";
import { settingsOf, uniteVersions } from "./versions.js";

// A slot is one repeating meal of a pet, or one repeating dose of a medication:
// `{ id, ...its latest settings, versions }`. The versions say what it was on earlier days.

export const slotFrom = (collection, { id, versions }) => ({
  id,
  ...SLOT_FIELDS[collection].defaults,
  ...settingsOf(versions),
  versions,
});

/** When two phones add the same meal, it becomes one slot, with the second id among `aliases`. */
export const findSlot = (slots, id) =>
  slots.find((slot) => slot.id === id || slot.aliases?.includes(id));

/** A slot's time on a weekday, or null on one of its days off. */
export function timeOnWeekday({ timeOfDay, days = WEEKDAYS, dayTimes = {}, everyDays }, weekday) {
  if (everyDays) return timeOfDay;
  return days.includes(weekday) ? (dayTimes[weekday] ?? timeOfDay) : null;
}

/** Whether two slots can fall on one day at one time. */
export const doSlotsClash = (a, b) =>
  WEEKDAYS.some((weekday) => {
    const time = timeOnWeekday(a, weekday);
    return time !== null && time === timeOnWeekday(b, weekday);
  });

/** A slot's name and every time at which it comes round. */
const identityOf = (slot) => [
  slot.label?.toLowerCase(),
  slot.everyDays ?? null,
  WEEKDAYS.map((weekday) => timeOnWeekday(slot, weekday)),
];

/** The slot that a new one merely repeats, among those that the same edit leaves alone. */
function findTwin(slots, added, edits) {
  const isLeftAlone = (slot) => !edits.some(({ id }) => findSlot([slot], id));
  const isTwin = (slot) => isSameValue(identityOf(slot), identityOf(added));
  return slots.find((slot) => slot.active && isTwin(slot) && isLeftAlone(slot));
}

/** Which slot an edit applies to, and the settings of the version that it adds. */
function placeEdit(collection, slots, { id, ...settings }, edits) {
  const held = findSlot(slots, id);
  if (held) return { target: held, settings };

  const { defaults } = SLOT_FIELDS[collection];
  const twin = settings.active !== false && findTwin(slots, settings, edits);
  if (!twin) return { target: { id }, settings: { ...defaults, ...settings } };

  // What the second phone left at its default must not undo what the first one chose.
  const chosen = Object.entries(settings).filter(([key, one]) => !isSameValue(one, defaults[key]));
  const aliases = [...(twin.aliases ?? []), id];
  return { target: twin, settings: { ...Object.fromEntries(chosen), aliases } };
}

/** The slots after one change's `edits`, each `{ id, ...the settings that changed }`. */
export function editSlots(collection, slots, edits, version) {
  const byId = new Map(slots.map((slot) => [slot.id, slot]));
  for (const edit of edits) {
    const { target, settings } = placeEdit(collection, slots, edit, edits);
    const versions = uniteVersions(target.versions, [{ ...settings, ...version }]);
    byId.set(target.id, slotFrom(collection, { id: target.id, versions }));
  }
  return [...byId.values()];
}

/** Every slot and version of two copies of one schedule. */
export function uniteSlots(collection, held, offered) {
  const versionsById = new Map();
  for (const { id, versions } of [...held, ...offered]) {
    versionsById.set(id, uniteVersions(versionsById.get(id), versions));
  }
  const slots = [...versionsById].map(([id, versions]) => slotFrom(collection, { id, versions }));
  // After a restore, a repeated edit may have made a slot of what the copy holds as an alias.
  const aliases = new Set(slots.flatMap((slot) => slot.aliases ?? []));
  const isRepeat = (slot) => aliases.has(slot.id) && !slot.aliases;
  return slots.filter((slot) => !isRepeat(slot));
}
