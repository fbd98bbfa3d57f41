import { toIso } from "../time/dates.js";
import { COLLECTIONS } from "./collections.js";
import { FIELDS, pick, SLOT_FIELDS } from "./declared.js";
import { slotEditsFor, withTimes } from "./doseTimes.js";
import { editSlots, slotFrom } from "./slots.js";
import { mapVersions } from "./stamps.js";
import { notAfterItsStamp } from "./versions.js";

// A stored document may be from any earlier release. A field that it lacks takes its default, so a
// new field needs nothing here. Only a change of shape does.

/** Version 1 kept only the latest food, portion, dose and course dates. */
function withFirstVersion(collection, document) {
  const { dated, defaults } = FIELDS[collection];
  const stamp = Math.max(0, ...Object.values(pick(document.stamps, dated)));
  const values = pick({ ...defaults, ...document }, dated);
  return { ...document, versions: [{ ...values, effectiveFrom: toIso(stamp), stamp }] };
}

/** Version 1 kept a medication's times only as lists. */
function withDoseSlots(medication) {
  let upgraded = { ...medication, times: [], slots: [] };
  for (const { times, ...version } of medication.timeVersions) {
    const slots = editSlots("medications", upgraded.slots, slotEditsFor(upgraded, times), version);
    upgraded = { ...upgraded, times, slots };
  }
  return upgraded;
}

function fromVersion1(collection, stored) {
  const shaped = collection === "medications" ? withDoseSlots(stored) : stored;
  // Version 1 let a phone with a fast clock date an edit years ahead.
  const document = mapVersions(shaped, (versions) => versions.map(notAfterItsStamp));
  if (collection === "households") {
    const { stamp, timeZone } = document.zoneVersions[document.zoneVersions.length - 1];
    return { ...document, timeZone, stamps: { ...document.stamps, timeZone: stamp } };
  }
  const began = document.slots.map(({ versions }) => versions[0].effectiveFrom);
  const [createdAt] = [document.createdAt, ...began].filter(Boolean).sort();
  const upgraded = withFirstVersion(collection, { ...document, createdAt });
  return collection === "medications" ? withTimes(upgraded) : upgraded;
}

function isOfVersion1(collection, document) {
  if (collection === "households") return document.stamps.timeZone === undefined;
  return Boolean(COLLECTIONS[collection].slots) && !document.versions;
}

const lacksAny = (record, defaults) => Object.keys(defaults).some((name) => !(name in record));

/** A document in today's shape. One that already is comes back as the same object. */
export function upgradeDocument(collection, stored) {
  const { defaults, dated } = FIELDS[collection];
  let document = isOfVersion1(collection, stored) ? fromVersion1(collection, stored) : stored;
  if (lacksAny(document, defaults)) document = { id: document.id, ...defaults, ...document };
  const datedDefaults = pick(defaults, dated);
  if (document.versions && lacksAny(document.versions[0], datedDefaults)) {
    const [first, ...later] = document.versions;
    document = { ...document, versions: [{ ...datedDefaults, ...first }, ...later] };
  }
  if (document.slots?.some((slot) => lacksAny(slot, SLOT_FIELDS[collection].defaults))) {
    document = { ...document, slots: document.slots.map((slot) => slotFrom(collection, slot)) };
  }
  return document;
}
