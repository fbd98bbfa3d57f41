import { toIso } from "../time/dates.js";
import { AWAY_EDITS, awayFrom } from "./away.js";
import { COLLECTIONS } from "./collections.js";
import { FIELDS, isSameValue, pick } from "./declared.js";
import { slotEditsOf, withTimes } from "./doseTimes.js";
import { editSlots, slotFrom, uniteSlots } from "./slots.js";
import { lastStampOf, VERSION_LISTS, withEditStamps } from "./stamps.js";
import { upgradeDocument } from "./upgrade.js";
import { settingsAt, settingsOf, uniteVersions } from "./versions.js";

const blank = (collection, id) => ({
  id,
  ...FIELDS[collection].defaults,
  ...(COLLECTIONS[collection].slots && { slots: [] }),
  deletedAt: null,
  stamps: {},
  editStamps: {},
});

/** Works out again everything that the versions decide: dated fields, slots, dose times and stays. */
function settle(collection, document) {
  const versions = document[COLLECTIONS[collection].versionsField] ?? [];
  const next = { ...document, ...settingsOf(versions) };
  next.slots &&= next.slots.map((slot) => slotFrom(collection, slot));
  if (next.awayVersions) next.away = awayFrom(next.awayVersions);
  return collection === "medications" ? withTimes(next) : next;
}

/** A pet or a medication with its dated fields as they stood at an instant. */
export const asItStood = (document, instant) => ({
  ...document,
  ...settingsAt(document.versions, toIso(instant)),
});

/**
 * The document after a change: `{ id, ...changed fields, changeId?, effectiveFrom?, deletedAt? }`,
 * with the `editStamps` that its sender has seen. `held` is undefined for a new one. A deleted
 * document comes back as it is: deleting wins. No change takes effect later than `now`.
 */
export function applyChange(collection, held, change, now) {
  if (held?.deletedAt) return held;
  const { versionsField } = COLLECTIONS[collection];
  const { names, dated, defaults } = FIELDS[collection];
  const { changeId } = change;
  const before = held ? upgradeDocument(collection, held) : blank(collection, change.id);
  const base = withEditStamps(before, change.editStamps);
  const stamp = base.editStamps[changeId] ?? Math.max(now, lastStampOf(base) + 1);
  const updatedAt = toIso(now);
  const effectiveFrom = change.effectiveFrom < updatedAt ? change.effectiveFrom : updatedAt;
  const version = { effectiveFrom, stamp };

  const next = withEditStamps(base, changeId && { [changeId]: stamp });
  next.stamps = { ...next.stamps };
  next.updatedAt = updatedAt;
  const values = pick(change, change.deletedAt ? [...names, "deletedAt"] : names);
  for (const [field, value] of Object.entries(values)) {
    if (stamp < next.stamps[field]) continue;
    next[field] = value;
    next.stamps[field] = stamp;
  }

  const datedValues = pick(held ? change : { ...defaults, ...values }, dated);
  if (Object.keys(datedValues).length > 0) {
    next[versionsField] = uniteVersions(base[versionsField], [{ ...datedValues, ...version }]);
  }
  const awayEdit = pick(change, AWAY_EDITS);
  if (Object.keys(awayEdit).length > 0) {
    next.awayVersions = uniteVersions(base.awayVersions, [{ ...awayEdit, ...version }]);
  }
  if (base.slots) {
    next.createdAt ??= effectiveFrom;
    next.slots = editSlots(collection, base.slots, slotEditsOf(base, change), version);
  }
  return settle(collection, next);
}

/**
 * Merges a phone's copy of a document into what a restored server holds. Gives `held` itself when
 * the copy adds nothing.
 */
export function mergeCopy(collection, held, offered) {
  const copy = withEditStamps(upgradeDocument(collection, offered), held?.editStamps);
  const { id, createdAt, updatedAt } = copy;
  const before = held ? upgradeDocument(collection, held) : { ...blank(collection, id), createdAt };
  const base = withEditStamps(before, offered.editStamps);
  const merged = { ...base, stamps: { ...base.stamps } };

  for (const [field, stamp] of Object.entries(copy.stamps)) {
    if (stamp <= (base.stamps[field] ?? -1)) continue;
    merged.stamps[field] = stamp;
    if (FIELDS[collection].names.includes(field)) merged[field] = copy[field];
  }
  merged.deletedAt = base.deletedAt ?? copy.deletedAt ?? null;
  if (base.slots) merged.slots = uniteSlots(collection, base.slots, copy.slots);
  for (const list of VERSION_LISTS) {
    if (copy[list]) merged[list] = uniteVersions(base[list], copy[list]);
  }

  const settled = settle(collection, merged);
  if (held && isSameValue(settled, before)) return held;
  return { ...settled, updatedAt: held?.updatedAt > updatedAt ? held.updatedAt : updatedAt };
}

/** What a phone sends to the server, or lays over its own data: a change or a whole copy. */
export function applyRecord(collection, held, record, now) {
  return record.copy
    ? mergeCopy(collection, held, { ...record.copy, id: record.id })
    : applyChange(collection, held, record, now);
}
