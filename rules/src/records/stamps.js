import { LIMITS } from "../limits.js";

// Edits apply in the order in which the server receives them. Each is given a `stamp`: the server's
// time, always above the document's last. It is left on the fields and versions that the edit set,
// and under its change id in `editStamps`.
//
// A server restored from a backup has forgotten some edits, and takes a repeat of one for news. The
// phones remember, and tell it. An edit keeps the first stamp that it was ever given, so a repeat
// never gets ahead of what followed the original.

export function lastStampOf({ stamps, editStamps, slots = [], zoneVersions = [] }) {
  const versions = [...zoneVersions, ...slots.flatMap((slot) => slot.versions)];
  const ofVersions = versions.map(({ stamp }) => stamp);
  return Math.max(0, ...Object.values(stamps), ...Object.values(editStamps), ...ofVersions);
}

/** One list in order of stamps. Where both have a version of the same edit, it is `held`'s. */
export function uniteVersions(held = [], offered = []) {
  const byStamp = new Map([...offered, ...held].map((version) => [version.stamp, version]));
  return [...byStamp.values()].sort((a, b) => a.stamp - b.stamp);
}

/** A slot shows its latest settings, and keeps every version for judging earlier days. */
export function slotFrom(id, versions) {
  const { label, timeOfDay, windowMinutes, active } = Object.assign({}, ...versions);
  return { id, label, timeOfDay, windowMinutes, active, versions };
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

function restamp(document, corrections) {
  const correct = (stamp) => corrections.get(stamp) ?? stamp;
  const correctAll = (versions) =>
    uniteVersions(versions.map((version) => ({ ...version, stamp: correct(version.stamp) })));
  const { stamps, slots, timeVersions, zoneVersions } = document;
  return {
    ...document,
    stamps: mapValues(stamps, correct),
    ...(slots && { slots: slots.map(({ id, versions }) => slotFrom(id, correctAll(versions))) }),
    ...(timeVersions && { timeVersions: correctAll(timeVersions) }),
    ...(zoneVersions && { zoneVersions: correctAll(zoneVersions) }),
  };
}

/** The document once it knows these edits' stamps. Any that it stamped later move back. */
export function withEditStamps(document, told = {}) {
  const known = { ...document.editStamps };
  const corrections = new Map();
  for (const [changeId, stamp] of Object.entries(told)) {
    if (stamp < known[changeId]) corrections.set(known[changeId], stamp);
    known[changeId] = Math.min(stamp, known[changeId] ?? stamp);
  }
  const latest = Object.entries(known)
    .sort(([, a], [, b]) => a - b)
    .slice(-LIMITS.editsRemembered);
  return { ...restamp(document, corrections), editStamps: Object.fromEntries(latest) };
}
