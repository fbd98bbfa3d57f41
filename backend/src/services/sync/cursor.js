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
