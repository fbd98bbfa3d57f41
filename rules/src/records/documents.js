import { LIMITS } from "../limits.js";
import { toIso } from "../time/dates.js";
import { lastStampOf, slotFrom, uniteVersions, withEditStamps } from "./stamps.js";

/** Each collection's editable fields, with the values of a new document. */
const DEFAULTS = {
  households: { name: undefined },
  members: { displayName: undefined },
  pets: {
    name: undefined,
    species: "other",
    foodBrand: "",
    foodName: "",
    portionAmount: null,
    portionUnit: "cup",
    notes: "",
  },
  medications: {
    petId: undefined,
    name: undefined,
    dose: undefined,
    times: undefined,
    startDate: undefined,
    endDate: null,
  },
  reminderRules: {
    slotId: undefined,
    leadMinutes: 0,
    followUpMinutes: null,
    quietStart: null,
    quietEnd: null,
    recipientIds: [],
  },
};
const NEW_SLOT = { windowMinutes: LIMITS.windowMinutes.default, active: true };

export const editableFields = (collection) => Object.keys(DEFAULTS[collection]);

const blank = (collection, id) => ({
  id,
  ...DEFAULTS[collection],
  deletedAt: null,
  stamps: {},
  editStamps: {},
});

function editSlots(slots, edits, version) {
  const byId = new Map(slots.map((slot) => [slot.id, slot]));
  for (const { id, ...settings } of edits) {
    const earlier = byId.get(id)?.versions;
    const added = { ...(earlier ? {} : NEW_SLOT), ...settings, ...version };
    byId.set(id, slotFrom(id, uniteVersions(earlier, [added])));
  }
  return [...byId.values()];
}

function withZones(household, zoneVersions) {
  return { ...household, zoneVersions, timeZone: zoneVersions[zoneVersions.length - 1].timeZone };
}

/**
 * The document after a change: `{ id, ...changed fields, changeId?, effectiveFrom?, deletedAt? }`,
 * with the `editStamps` that its sender has seen. `held` is undefined for a new one. A deleted
 * document comes back as it is: deleting wins.
 */
export function applyChange(collection, held, change, now) {
  if (held?.deletedAt) return held;
  const { changeId, slots, times, timeZone } = change;
  const base = withEditStamps(held ?? blank(collection, change.id), change.editStamps);
  const stamp = base.editStamps[changeId] ?? Math.max(now, lastStampOf(base) + 1);
  const version = { effectiveFrom: change.effectiveFrom ?? toIso(now), stamp };
  const next = withEditStamps(base, changeId && { [changeId]: stamp });
  next.updatedAt = toIso(now);
  const set = (field, value) => {
    if (stamp < next.stamps[field]) return;
    next[field] = value;
    next.stamps[field] = stamp;
  };

  for (const field of editableFields(collection)) {
    if (change[field] !== undefined) set(field, change[field]);
  }
  if (change.deletedAt) set("deletedAt", change.deletedAt);
  if (collection === "pets") {
    next.createdAt ??= version.effectiveFrom;
    next.slots = editSlots(base.slots ?? [], slots ?? [], version);
  }
  if (times) next.timeVersions = uniteVersions(base.timeVersions, [{ times, ...version }]);
  if (!timeZone) return next;
  return withZones(next, uniteVersions(base.zoneVersions, [{ timeZone, ...version }]));
}

function uniteSlots(held, offered) {
  const versionsOf = (slots, id) => slots.find((slot) => slot.id === id)?.versions;
  const ids = new Set([...held, ...offered].map((slot) => slot.id));
  return [...ids].map((id) =>
    slotFrom(id, uniteVersions(versionsOf(held, id), versionsOf(offered, id))),
  );
}

/**
 * Merges a phone's copy of a document into what a restored server holds. Gives `held` itself when
 * the copy adds nothing.
 */
export function mergeCopy(collection, held, offered) {
  const { id, createdAt, updatedAt, editStamps } = offered;
  const base = withEditStamps(held ?? { ...blank(collection, id), createdAt }, editStamps);
  const copy = withEditStamps(offered, held?.editStamps);
  let merged = { ...base, stamps: { ...base.stamps } };

  for (const [field, stamp] of Object.entries(copy.stamps)) {
    if (stamp <= (base.stamps[field] ?? -1)) continue;
    merged.stamps[field] = stamp;
    if (field in DEFAULTS[collection]) merged[field] = copy[field];
  }
  merged.deletedAt = base.deletedAt ?? copy.deletedAt ?? null;
  if (copy.slots) merged.slots = uniteSlots(base.slots ?? [], copy.slots);
  if (copy.timeVersions) merged.timeVersions = uniteVersions(base.timeVersions, copy.timeVersions);
  if (copy.zoneVersions) {
    merged = withZones(merged, uniteVersions(base.zoneVersions, copy.zoneVersions));
  }

  if (held && JSON.stringify(merged) === JSON.stringify(held)) return held;
  return { ...merged, updatedAt: held?.updatedAt > updatedAt ? held.updatedAt : updatedAt };
}

/** What a phone sends to the server, or lays over its own data: a change or a whole copy. */
export function applyRecord(collection, held, record, now) {
  return record.copy
    ? mergeCopy(collection, held, { ...record.copy, id: record.id })
    : applyChange(collection, held, record, now);
}
