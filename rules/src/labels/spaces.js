import { FOOD_WORD } from "./vocabulary.js";

/** Shorter words, such as "in", would cut up too many real ones. */
const SHORTEST_WORD = 3;
const LONGEST_RUN = 30;

/** The food words that spell `run`, taking the longest first, or null. */
function splitRun(run) {
  if (FOOD_WORD.test(run)) return [run];
  for (let end = run.length - SHORTEST_WORD; end >= SHORTEST_WORD; end -= 1) {
    const rest = FOOD_WORD.test(run.slice(0, end)) && splitRun(run.slice(end));
    if (rest) return [run.slice(0, end), ...rest];
  }
  return null;
}

/** Text readers drop the spaces in tight type: "HEALTHYKITTEN" is "HEALTHY KITTEN". */
export const restoreSpaces = (text) =>
  text
    .replace(/\p{L}+/gu, (run) => (run.length <= LONGEST_RUN && splitRun(run)?.join(" ")) || run)
    .replace(/(\p{L}{3}) ?& ?(?=\p{L}{3})/gu, "$1 & ");
