import { splitCharacters } from "../input/text.js";
import { LIMITS } from "../limits.js";
import { findNames } from "./names.js";
import { findServing } from "./serving.js";

const LOOSE_ENDS = /^[^\p{L}\d(]+|[^\p{L}\d)+]+$/gu;
/** Where a text reader has dropped the space between a word and a figure, as in "Feed3cups". */
const JOINED_FIGURE = /(?<=\p{L}{3})(?=\d)|(?<=\d)(?=\p{L}{3})/gu;
const SMALL_WORDS = /^(?:and|for|in|of|the|with)$/;

/** What is left of a name whose next line was not read. */
const DANGLING_WORD = /\s(?:and|for|of|with)$/i;

const capitalize = (word, index) =>
  index > 0 && SMALL_WORDS.test(word) ? word : word.replace(/(^|-)\p{L}/gu, (s) => s.toUpperCase());

/** As a person would type it: no trade marks, no shouting, and short enough for the editor. */
function tidy(printed) {
  const words = printed
    .replace(/[®™©*]/g, " ")
    .replace(LOOSE_ENDS, "")
    .replace(DANGLING_WORD, "")
    .split(/\s+/);
  const typed = words.map((word, index) =>
    word === word.toUpperCase() ? capitalize(word.toLowerCase(), index) : word,
  );
  return splitCharacters(typed.join(" ")).slice(0, LIMITS.foodText).join("").trim();
}

/**
 * Suggests `{ brand, product, portion, guide }` from a pack's `{ text, height?, confidence? }`
 * lines, in reading order. `portion` is `{ amount, unit }` for one meal. Null when nothing useful
 * was read.
 */
export function parseLabel(recognised) {
  const lines = recognised.map(({ text, height = 1, confidence = 1 }) => ({
    text: text.replace(JOINED_FIGURE, " ").replace(/\s+/g, " ").trim(),
    height,
    confidence,
  }));
  const names = findNames(lines);
  const label = { brand: tidy(names.brand), product: tidy(names.product), ...findServing(lines) };
  return Object.values(label).some(Boolean) ? label : null;
}
