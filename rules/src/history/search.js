const ACCENTS = /[\u0300-\u036f]/g;

/** Hermes normalises in native code, which is slow, so plain ASCII skips that step. */
const fold = (text) =>
  (/^[ -~]*$/.test(text) ? text : text.normalize("NFKD").replace(ACCENTS, "")).toLowerCase();

/** Phones type a curly apostrophe, and keyboards a straight one. */
const simplify = (text) => fold(text).replaceAll("’", "'");

/**
 * A test for entries whose note holds every word of `search`, in any order, letter case and
 * accents. A word may be part of a longer one, so "vomit" finds "Vomited".
 */
export function hasNoteMatching(search) {
  const words = simplify(search).split(/\s+/).filter(Boolean);
  return ({ note }) => {
    if (!note) return false;
    const text = simplify(note);
    return words.every((word) => text.includes(word));
  };
}
