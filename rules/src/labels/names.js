import { joinBrandLines, splitAtEverydayBrand, splitAtKnownBrand } from "./brands.js";
import { restoreSpaces } from "./spaces.js";
import { BRAND_OPENER, DESCRIPTION, RUNNING_TEXT, SLOGAN, splitSentences } from "./vocabulary.js";

const PACK_SIZE =
  /(?:net\s*(?:wt|weight)\.?:?\s*)?\(?(?:\d+\s*[x×]\s*)?\d+(?:[.,]\d+)?\s*(?:kg|gr?|oz|lbs?|ml)\b\.?\)?/gi;
const ADEQUACY =
  /(?:substantiate that\s+)?([^.:;]+?)\s+(?:is formulated to meet|provides complete)/i;
const MARKED_BRAND = /^(.+?)(?:[®™]|\s[-–—|:]\s)(.+)$/;
const ANIMAL = /^(?:cat|dog)[®™]?$/i;
const AFTER_ANIMAL = /^(?:food|treats?|biscuits?|litter|&|and)$/i;
/** Such as "Tuna in Gravy". */
const DISH = /\s(?:in|with)\s/i;
/** A word that opens in small letters and then has a capital was misread. */
const GARBLED = /(?:^|\s)\p{Ll}{2,}\p{Lu}/u;
const LONGEST_BRAND_WORDS = 3;
const LONGEST_NAME_WORDS = 12;
/** Lines this close in height are set in the same type. */
const SAME_TYPE = 0.8;
/** A line this much smaller than the product's tallest is not part of its name. */
const PART_OF_NAME = 0.55;
const MOST_PRODUCT_LINES = 3;
/** Beside the tallest line, one this small may be a maker's mark or a misreading. */
const SMALL_TYPE = 0.4;
/** A line read with less confidence is usually misspelt. Logos score lower than plain type. */
const LEAST_CONFIDENCE = { brand: 0.85, product: 0.93 };

const wordsOf = (text) => text.split(/\s+/).filter(Boolean);
const isLong = (text) => wordsOf(text).length > LONGEST_NAME_WORDS;
const textOf = (lines) => lines.map(({ text }) => text).join(" ");
const tallestOf = (lines) =>
  lines.reduce((best, line) => (line.height > best.height ? line : best));

/** Whether a word describes the food, which the first word of "Natural Instinct" does not. */
function describes(word, index, words) {
  const next = words[index + 1];
  const opensBrand = index === 0 && BRAND_OPENER.test(word) && next && !DESCRIPTION.test(next);
  return DESCRIPTION.test(word) && !opensBrand;
}

function isDescription({ text }) {
  const words = wordsOf(text);
  return describes(words[0], 0, words);
}

const isEverydayBrand = ({ text }) => splitAtEverydayBrand(text)?.product === "";

const isBrandOpener = ({ text }) => wordsOf(text).length === 1 && BRAND_OPENER.test(text);

function countBrandWords(words) {
  // "Lucky Cat Salmon" is by Lucky Cat, but "Acme Cat Food" is by Acme.
  if (ANIMAL.test(words[1]) && !AFTER_ANIMAL.test(words[2] ?? "food")) return 2;
  const described = words.findIndex(describes);
  if (described >= 0 && described <= LONGEST_BRAND_WORDS) return described;
  return BRAND_OPENER.test(words[0]) ? 2 : 1;
}

/** Brand and product from a name written in one run, such as "Acme Farm Adult Chicken". */
function splitName(name) {
  const known = splitAtKnownBrand(name) ?? splitAtEverydayBrand(name);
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
  const pieces = joinBrandLines(lines)
    .flatMap((line) => splitSentences(line.text).map((text) => ({ ...line, text })))
    .map((piece) => ({ ...piece, text: piece.text.replace(PACK_SIZE, " ").trim() }));
  const start = pieces.findIndex(({ text }) => RUNNING_TEXT.test(text) || isLong(text));
  const standsOut = ({ height }, index) =>
    start < 0 || index < start || height * SAME_TYPE > pieces[start].height;
  return pieces.filter(standsOut).filter(couldBeName);
}

/** The tallest line, with a neighbour in the same type if a brand has been set on two lines. */
function brandLinesOf(lines) {
  const plain = lines.filter((line) => !isDescription(line) || isEverydayBrand(line));
  if (plain.length === 0) return [];
  const tallest = tallestOf(plain);
  const at = lines.indexOf(tallest);
  const opensIt = (line) => line === lines[at - 1] && isBrandOpener(line);
  const run = lines
    .slice(Math.max(at - 1, 0), at + 2)
    .filter((line) => plain.includes(line) || opensIt(line))
    .filter((line) => line.height >= tallest.height * SAME_TYPE);
  return wordsOf(textOf(run)).length <= LONGEST_BRAND_WORDS ? run : [tallest];
}

const isSure = (kind) => (line) =>
  line.confidence >= LEAST_CONFIDENCE[kind] && !GARBLED.test(line.text);

/** Whether a line says enough to be offered: a small word alone must describe the food. */
const isTelling = ({ text, height }, tallest) =>
  height >= tallest * SMALL_TYPE || wordsOf(text).length > 1 || DESCRIPTION.test(text);

/** `tallest` is the height of the pack's tallest name. */
function productOf(lines, brand, tallest) {
  // Packs repeat their brand, and a multipack repeats everything.
  const isRepeat = ({ text }, index) =>
    [brand, ...lines.slice(0, index).map((line) => line.text)].some(
      (earlier) => earlier.toLowerCase() === text.toLowerCase(),
    );
  const usable = lines
    .filter((line, index) => isSure("product")(line) && !isRepeat(line, index))
    .map((line) => ({ ...line, text: restoreSpaces(line.text) }))
    .filter((line) => isTelling(line, tallest));
  if (usable.length === 0) return "";
  const least = tallestOf(usable).height * PART_OF_NAME;
  return textOf(usable.filter(({ height }) => height >= least).slice(0, MOST_PRODUCT_LINES));
}

/** The names when one of the lines holds a listed brand, which `split` parts from the rest of it. */
function readAround(lines, branded, split) {
  const { brand, product: text } = split(branded.text);
  const rest = lines.map((line) => (line === branded ? { ...line, text } : line));
  return { brand, product: productOf(rest.filter(couldBeName), brand, tallestOf(lines).height) };
}

/** `logoHeight` is that of the tallest line that was misread, which is usually a drawn logo. */
function readFront(lines, logoHeight) {
  const couldBeBrand = (line) => isSure("brand")(line) && line.height >= logoHeight * PART_OF_NAME;

  // Where size tells nothing, a first line too long for a brand holds the product too.
  const isOneType = lines.every(({ height }) => height >= tallestOf(lines).height * SAME_TYPE);
  const isOneRun = lines.length === 1 || wordsOf(lines[0].text).length > LONGEST_BRAND_WORDS;
  if (isOneType && isOneRun && couldBeBrand(lines[0])) return splitName(lines[0].text);

  const known = lines.find(({ text }) => splitAtKnownBrand(text));
  if (known) return readAround(lines, known, splitAtKnownBrand);

  const brandLines = brandLinesOf(lines);
  if (brandLines.length === 1 && splitAtEverydayBrand(brandLines[0].text)) {
    return readAround(lines, brandLines[0], splitAtEverydayBrand);
  }
  const rest = lines.filter((line) => !brandLines.includes(line));
  const isBrand = brandLines.every(couldBeBrand) && !DISH.test(textOf(brandLines));
  const brand = isBrand ? textOf(brandLines) : "";
  const product = productOf(rest, brand, tallestOf(lines).height);
  if (brand) return { brand, product };
  // The next tallest line is no brand either, and is worth offering only if it describes a food.
  const namesFood = DESCRIPTION.test(product) && wordsOf(product).length > 1;
  return { brand, product: namesFood ? product : "" };
}

/** `{ brand, product }` as printed. Either may be "". */
export function findNames(lines) {
  // The back of an American pack names the food in its statement of nutritional adequacy.
  const stated = ADEQUACY.exec(textOf(lines))?.[1];
  if (stated) return splitName(wordsOf(stated).slice(-LONGEST_NAME_WORDS).join(" "));

  const headlines = headlinesOf(lines);
  const misread = lines.filter((line) => !isSure("brand")(line));
  const logoHeight = Math.max(0, ...misread.map(({ height }) => height));
  if (headlines.length > 0) return readFront(headlines, logoHeight);
  return { brand: splitAtKnownBrand(textOf(lines))?.brand ?? "", product: "" };
}
