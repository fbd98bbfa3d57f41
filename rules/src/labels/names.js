import { DESCRIPTION, KNOWN_BRANDS, RUNNING_TEXT, SLOGAN, splitSentences } from "./vocabulary.js";

const PACK_SIZE =
  /(?:net\s*(?:wt|weight)\.?:?\s*)?\(?(?:\d+\s*[x×]\s*)?\d+(?:[.,]\d+)?\s*(?:kg|g|oz|lbs?|ml)\b\.?\)?/gi;
const ADEQUACY =
  /(?:substantiate that\s+)?([^.:;]+?)\s+(?:is formulated to meet|provides complete)/i;
const MARKED_BRAND = /^(.+?)(?:[®™]|\s[-–—|:]\s)(.+)$/;
const ANIMAL = /^(?:cat|dog)[®™]?$/i;
const AFTER_ANIMAL = /^(?:food|treats?|biscuits?|litter|&|and)$/i;
const LONGEST_BRAND_WORDS = 3;
const LONGEST_NAME_WORDS = 12;
/** Lines this close in height are set in the same type. */
const SAME_TYPE = 0.8;
/** A line this much smaller than the product's tallest is not part of its name. */
const PART_OF_NAME = 0.55;
const MOST_PRODUCT_LINES = 3;

const wordsOf = (text) => text.split(/\s+/).filter(Boolean);
const isLong = (text) => wordsOf(text).length > LONGEST_NAME_WORDS;
const textOf = (lines) => lines.map(({ text }) => text).join(" ");
const tallestOf = (lines) =>
  lines.reduce((best, line) => (line.height > best.height ? line : best));

function splitAtKnownBrand(text) {
  const found = KNOWN_BRANDS.map(({ brand, pattern }) => ({ brand, match: pattern.exec(text) }))
    .filter(({ match }) => match)
    .sort((a, b) => a.match.index - b.match.index)[0];
  return found && { brand: found.brand, product: text.replace(found.match[0], " ") };
}

function countBrandWords(words) {
  // "Lucky Cat Salmon" is by Lucky Cat, but "Acme Cat Food" is by Acme.
  if (ANIMAL.test(words[1]) && !AFTER_ANIMAL.test(words[2] ?? "food")) return 2;
  const described = words.findIndex((word) => DESCRIPTION.test(word));
  return described >= 0 && described <= LONGEST_BRAND_WORDS ? described : 1;
}

/** Brand and product from a name written in one run, such as "Acme Farm Adult Chicken". */
function splitName(name) {
  const known = splitAtKnownBrand(name);
  if (known) return known;
  const [, marked, rest] = MARKED_BRAND.exec(name) ?? [];
  if (marked && wordsOf(marked).length <= LONGEST_BRAND_WORDS && !DESCRIPTION.test(marked)) {
    return { brand: marked, product: rest };
  }
  const words = wordsOf(name);
  const length = countBrandWords(words);
  return { brand: words.slice(0, length).join(" "), product: words.slice(length).join(" ") };
}

function couldBeName({ text }) {
  const letters = text.match(/\p{L}/gu)?.length ?? 0;
  const isWords = /\p{L}{3}/u.test(text) && letters > text.replace(/\s/g, "").length / 2;
  return isWords && !isLong(text) && !RUNNING_TEXT.test(text) && !SLOGAN.test(text);
}

/** Once the small print has begun, only taller type is a name: the rest is its run-on lines. */
function headlinesOf(lines) {
  const pieces = lines
    .flatMap(({ text, height }) => splitSentences(text).map((one) => ({ text: one, height })))
    .map((piece) => ({ ...piece, text: piece.text.replace(PACK_SIZE, " ").trim() }));
  const start = pieces.findIndex(({ text }) => RUNNING_TEXT.test(text) || isLong(text));
  const standsOut = ({ height }, index) =>
    start < 0 || index < start || height * SAME_TYPE > pieces[start].height;
  return pieces.filter(standsOut).filter(couldBeName);
}

/** The tallest line, with a neighbour in the same type if a brand has been set on two lines. */
function brandLinesOf(lines) {
  const plain = lines.filter(({ text }) => !DESCRIPTION.test(wordsOf(text)[0]));
  if (plain.length === 0) return [];
  const tallest = tallestOf(plain);
  const at = lines.indexOf(tallest);
  const run = lines
    .slice(Math.max(at - 1, 0), at + 2)
    .filter((line) => plain.includes(line) && line.height >= tallest.height * SAME_TYPE);
  return wordsOf(textOf(run)).length <= LONGEST_BRAND_WORDS ? run : [tallest];
}

function productOf(lines) {
  if (lines.length === 0) return "";
  const least = tallestOf(lines).height * PART_OF_NAME;
  return textOf(lines.filter(({ height }) => height >= least).slice(0, MOST_PRODUCT_LINES));
}

function readFront(lines) {
  if (lines.length === 1) return splitName(lines[0].text);
  // Where size tells nothing, a first line too long for a brand holds the product too.
  const isOneType = lines.every(({ height }) => height >= tallestOf(lines).height * SAME_TYPE);
  if (isOneType && wordsOf(lines[0].text).length > LONGEST_BRAND_WORDS) {
    return splitName(lines[0].text);
  }
  const branded = lines.find(({ text }) => splitAtKnownBrand(text));
  if (branded) {
    const { brand, product: text } = splitAtKnownBrand(branded.text);
    const rest = lines.map((line) => (line === branded ? { ...line, text } : line));
    return { brand, product: productOf(rest.filter(couldBeName)) };
  }
  const brandLines = brandLinesOf(lines);
  const product = productOf(lines.filter((line) => !brandLines.includes(line)));
  return { brand: textOf(brandLines), product };
}

/** `{ brand, product }` as printed. Either may be "". */
export function findNames(lines) {
  // The back of an American pack names the food in its statement of nutritional adequacy.
  const stated = ADEQUACY.exec(textOf(lines))?.[1];
  if (stated) return splitName(wordsOf(stated).slice(-LONGEST_NAME_WORDS).join(" "));

  const headlines = headlinesOf(lines);
  if (headlines.length > 0) return readFront(headlines);
  return { brand: splitAtKnownBrand(textOf(lines))?.brand ?? "", product: "" };
}
