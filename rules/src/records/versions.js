import { toIso } from "../time/dates.js";

// A version is `{ effectiveFrom, stamp, ...the dated fields that one edit set }`. A list of them is
// in order of stamps, and its first holds every field that the record had then.

/** A stamp is when the edit reached the server, and no edit takes effect later than that. */
export const notAfterItsStamp = (version) =>
  Date.parse(version.effectiveFrom) > version.stamp
    ? { ...version, effectiveFrom: toIso(version.stamp) }
    : version;

/** One list in order of stamps. Where both have a version of the same edit, it is `held`'s. */
export function uniteVersions(held = [], offered = []) {
  const byStamp = new Map([...offered, ...held].map((version) => [version.stamp, version]));
  return [...byStamp.values()].sort((a, b) => a.stamp - b.stamp);
}

/** The values that some versions add up to. */
export function settingsOf(versions) {
  const { effectiveFrom, stamp, ...settings } = Object.assign({}, ...versions);
  return settings;
}

/** The values in force at an ISO time. The first version also stands for all the time before it. */
export const settingsAt = (versions, time) =>
  settingsOf(versions.filter((version, index) => index === 0 || version.effectiveFrom <= time));
