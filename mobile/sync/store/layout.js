// How one household's data lies in the phone's key-value storage. Every value is JSON.
//
// The storage itself comes from the platform:
//   keys()          every key
//   read(keys)      the values in that order, null where there is none
//   write(changes)  a Map of key → value (null removes it), saved whole or not at all. Throws
//                   StaleStorageError when another tab has written since this one called keys().
//   onOutsideWrite  optional: calls back when another tab has written

/** Raising it takes a migration in `loading.js`, and a sample for the tests. */
export const FORMAT_VERSION = 2;

export const ROOT = "log/";

/** The parts of the store's state that have a key each. */
export const KEYS = {
  format: `${ROOT}format`,
  deviceId: `${ROOT}device`,
  account: `${ROOT}account`,
  documents: `${ROOT}documents`,
  position: `${ROOT}position`,
  slowMonths: `${ROOT}slow`,
  showCount: `${ROOT}shown`,
  farewell: `${ROOT}farewell`,
};

/** Each outbox item has a key of its own: this, and then its id. */
export const OUTBOX_PREFIX = `${ROOT}outbox/`;

/** One value for each pet and month keeps each read and write small, however long the history. */
export const shardKey = (collection, petId, month) => `${ROOT}${collection}/${petId}/${month}`;

/** `month` is undefined for a key that is not a shard's. */
export function parseShardKey(key) {
  const [collection, petId, month] = key.slice(ROOT.length).split("/");
  return { collection, petId, month };
}

/** As `position.older`, it has `backfill.js` fetch every entry again. */
export const FROM_THE_NEWEST = "newest";

/** Null for a value that is missing or damaged. */
export function parseStored(text) {
  try {
    return JSON.parse(text ?? "null");
  } catch {
    return null;
  }
}

export class StaleStorageError extends Error {
  name = "StaleStorageError";
}

/** The phone could not write. Nothing on screen may claim that the change was made. */
export class SaveError extends Error {
  constructor(cause) {
    super("This phone could not save.", { cause });
    this.name = "SaveError";
  }
}

export class NewerFormatError extends Error {
  name = "NewerFormatError";
  message = "The data on this phone is from a newer version of the app.";
}
