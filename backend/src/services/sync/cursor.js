import { toIso } from "@pet-feeding-log/rules/time/dates";

// A cursor names the commit that the phone has heard of, by its `seq` and its random `mark`. A
// database restored from an older backup lacks that pair, even once its counter has passed `seq`.
// Documents always come up to that commit. Entries come in pages, and have reached `entrySeq`.

const CURSOR = /^(\d{1,15})-([\da-f]{12})-(\d{1,15})$/;

export const START = { seq: 0, mark: null, entrySeq: 0 };

export const formatCursor = ({ seq, mark, entrySeq }) => `${seq}-${mark}-${entrySeq}`;

/** Null for text that no server could have issued. */
export function parseCursor(text) {
  const [, seq, mark, entrySeq] = CURSOR.exec(text) ?? [];
  const cursor = { seq: Number(seq), mark, entrySeq: Number(entrySeq) };
  return cursor.entrySeq <= cursor.seq ? cursor : null;
}

// An `older` token is a place in the log: a time, and a `seq` to order the entries of that time.
// `upToSeq` is the commit that the phone started from. Its cursor brings whatever came after that.

const OLDER = /^(\d{1,13})-(\d{1,15})-(\d{1,15})$/;

export const formatOlder = ({ time, seq, upToSeq }) => `${Date.parse(time)}-${seq}-${upToSeq}`;

export function parseOlder(text) {
  const [, instant, seq, upToSeq] = OLDER.exec(text) ?? [];
  if (!instant) return null;
  return { time: toIso(Number(instant)), seq: Number(seq), upToSeq: Number(upToSeq) };
}
