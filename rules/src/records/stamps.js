import { LIMITS } from "../limits.js";
import { mapValues } from "./declared.js";
import { notAfterItsStamp, uniteVersions } from "./versions.js";

// Edits apply in the order in which the server receives them. Each is given a `stamp`: the server's
// time, always above the document's last. It is left on the fields and versions that the edit set,
// and under its change id in `editStamps`.
//
// A server restored from a backup has forgotten some edits, and would treat a repeat of one as a
// new edit. Phones remember the stamps and send them along. An edit keeps the first stamp that it
// was ever given, so a repeat never overrides the edits that followed the original.

/** A document's own lists of versions. Each of its slots has one too. */
export const VERSION_LISTS = ["versions", "zoneVersions", "awayVersions"];

export const everyVersionOf = (document) => [
  ...VERSION_LISTS.flatMap((list) => document[list] ?? []),
  ...(document.slots ?? []).flatMap((slot) => slot.versions),
];

/** The document with `change(versions)` in place of each of its lists of versions. */
export function mapVersions(document, change) {
  const next = { ...document };
  for (const list of VERSION_LISTS) if (next[list]) next[list] = change(next[list]);
  next.slots &&= next.slots.map((slot) => ({ ...slot, versions: change(slot.versions) }));
  return next;
}

export function lastStampOf(document) {
  const stamps = [
    ...Object.values(document.stamps),
    ...Object.values(document.editStamps),
    ...everyVersionOf(document).map(({ stamp }) => stamp),
  ];
  return stamps.reduce((last, stamp) => Math.max(last, stamp), 0);
}

function restamp(document, corrections) {
  if (corrections.size === 0) return document;
  const correct = (stamp) => corrections.get(stamp) ?? stamp;
  const correctAll = (versions) =>
    uniteVersions(
      versions.map((version) => notAfterItsStamp({ ...version, stamp: correct(version.stamp) })),
    );
  return { ...mapVersions(document, correctAll), stamps: mapValues(document.stamps, correct) };
}

/**
 * Adds stamps that a phone reports to the document. Where the document gave one of those edits a
 * later stamp, everything that the edit set gets the original stamp back.
 */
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
