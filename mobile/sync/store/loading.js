import { DOCUMENT_COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { mapValues } from "@pet-feeding-log/rules/records/declared";
import { upgradeDocument } from "@pet-feeding-log/rules/records/upgrade";
import {
  FORMAT_VERSION,
  FROM_THE_NEWEST,
  KEYS,
  NewerFormatError,
  OUTBOX_PREFIX,
  parseStored,
} from "./layout.js";
import { byOrder } from "./outbox.js";

// Reads what is stored, whichever release wrote it and whatever of it is damaged. Nothing is written
// here. The store saves upgraded values together with its next change, in one atomic write, so an
// upgrade needs no free space and an app that is killed during one simply upgrades again.

const NO_POSITION = {
  cursor: null,
  older: null,
  mustCompare: false,
  heardAt: null,
  clockOffset: 0,
};

/** A format → the function that brings its values to the next format. */
const MIGRATIONS = {
  // Format 1 moved its cursor past the collections that it did not know, so those are fetched now.
  // It showed nothing until a first sync was whole, so an unfinished one starts again.
  1({ position: { isWhole, ...position }, ...values }) {
    const fetching = isWhole ? { older: FROM_THE_NEWEST } : { cursor: null, older: null };
    return { ...values, position: { ...position, ...fetching } };
  },
};

/** Documents follow the rules' own upgrades, which give a new field its default in any format. */
function upgradeDocuments(stored) {
  const upgrade = (collection) =>
    mapValues(stored?.[collection] ?? {}, (document) => upgradeDocument(collection, document));
  return Object.fromEntries(DOCUMENT_COLLECTIONS.map((name) => [name, upgrade(name)]));
}

/** If the documents or the position are damaged, the phone compares all it has with the server. */
function positionOf({ documents, position }) {
  if (documents && position) return position;
  const hasLostOne = Boolean(documents || position?.cursor);
  return { ...NO_POSITION, mustCompare: hasLostOne };
}

/** The values of `KEYS` and the `outbox`. `format` stays the one that is on disk, or null. */
export async function loadValues(storage, keys) {
  const itemKeys = keys.filter((key) => key.startsWith(OUTBOX_PREFIX));
  const texts = keys.length > 0 ? await storage.read([...Object.values(KEYS), ...itemKeys]) : [];
  const names = Object.keys(KEYS);
  const stored = Object.fromEntries(names.map((name, at) => [name, parseStored(texts[at])]));
  if (stored.format > FORMAT_VERSION) throw new NewerFormatError();

  let values = {
    ...stored,
    position: positionOf(stored),
    showCount: stored.showCount ?? 0,
    outbox: texts.slice(names.length).map(parseStored).filter(Boolean).sort(byOrder),
  };
  for (let format = stored.format ?? FORMAT_VERSION; format < FORMAT_VERSION; format += 1) {
    values = MIGRATIONS[format](values);
  }
  return { ...values, documents: upgradeDocuments(values.documents) };
}
