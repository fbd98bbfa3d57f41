import { isSameValue } from "./declared.js";
import { findSlot } from "./slots.js";

// A medication's schedule is its slots. The API also shows it, and takes it, as `times`: a plain
// list of times of day, with the earlier lists in `timeVersions`.

/** The same on the phone and on the server, which both apply the edit. It is shaped as a UUID. */
function newSlotId({ id, slots }, time) {
  for (let turn = 0; ; turn += 1) {
    const slotId = id.slice(0, -8) + turn.toString(16).padStart(4, "0") + time.replace(":", "");
    if (!slots.some((slot) => slot.id === slotId)) return slotId;
  }
}

/**
 * The slot edits that give a medication these times. A time that takes another's place in the list
 * is that dose, moved. Any other is a dose of its own.
 */
export function slotEditsFor(medication, times) {
  const { slots, times: before = [] } = medication;
  const active = slots.filter((slot) => slot.active);
  const dropped = active.filter((slot) => !times.includes(slot.timeOfDay));
  const isSameLength = before.length === times.length;

  const placed = times.flatMap((timeOfDay, index) => {
    if (active.some((slot) => slot.timeOfDay === timeOfDay)) return [];
    const moved = dropped.filter((slot) => isSameLength && slot.timeOfDay === before[index]);
    if (moved.length > 0) return moved.map(({ id }) => ({ id, timeOfDay }));
    const retired = slots.find((slot) => slot.timeOfDay === timeOfDay);
    return [{ id: retired?.id ?? newSlotId(medication, timeOfDay), timeOfDay, active: true }];
  });
  const removed = dropped.filter((slot) => !placed.some(({ id }) => id === slot.id));
  return [...placed, ...removed.map(({ id }) => ({ id, active: false }))];
}

/**
 * The slot edits of a change to a pet or a medication. A script may send back all that it pulled
 * with only `times` changed, so that list counts unless `slots` changes something.
 */
export function slotEditsOf(document, { slots: edits = [], times }) {
  const changesNothing = ({ id, ...settings }) => {
    const slot = findSlot(document.slots, id);
    return slot && isSameValue({ ...slot, ...settings }, slot);
  };
  return times && edits.every(changesNothing) ? slotEditsFor(document, times) : edits;
}

function timeVersionsOf(slots) {
  const edits = slots.flatMap(({ id, versions }) => versions.map((version) => ({ id, version })));
  const settingsById = new Map();
  const timesById = new Map();
  const byStamp = new Map();
  for (const { id, version } of edits.sort((a, b) => a.version.stamp - b.version.stamp)) {
    const settings = { ...settingsById.get(id), ...version };
    settingsById.set(id, settings);
    if (settings.active) timesById.set(id, settings.timeOfDay);
    else timesById.delete(id);
    const { effectiveFrom, stamp } = version;
    byStamp.set(stamp, { times: [...new Set(timesById.values())].sort(), effectiveFrom, stamp });
  }
  return [...byStamp.values()].filter(({ times }) => times.length > 0);
}

/** Brings `times` and `timeVersions` into line with the slots. */
export function withTimes(medication) {
  const timeVersions = timeVersionsOf(medication.slots);
  const latest = timeVersions[timeVersions.length - 1]?.times;
  // A list keeps the order in which it was sent, since the next one is compared place by place.
  const isCurrent = isSameValue([...(medication.times ?? [])].sort(), latest);
  return { ...medication, times: isCurrent ? medication.times : latest, timeVersions };
}
