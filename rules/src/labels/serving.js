import { parsePortion } from "../input/portion.js";
import { splitSentences } from "./vocabulary.js";

const AMOUNT = String.raw`(?:\d+ )?\d+/\d+|\d* ?[¼½¾⅓⅔]|\d+(?:[.,]\d+)?`;
const MEASURE = `(${AMOUNT}) ?(cups?|g|grams?|cans?|scoops?)\\b`;
/** Keeps the "4" of "3-4 cups" or "3 to 4 cups" from passing as an amount. */
const NOT_A_RANGE = String.raw`(?<![\d/.,–-] ?|[\d¼-¾⅓⅔] (?:to|or) ?)`;

const STATED_SERVINGS = [
  new RegExp(`(?:serving|portion|meal)(?: size)? ?[:=]? ?${MEASURE}`, "i"),
  new RegExp(`${NOT_A_RANGE}${MEASURE} ?(?:per|each|a|/) ?(?:serving|portion|meal)`, "i"),
];
/** More than this is a misreading, such as "34 cups" for "3-4" or "3/4". */
const LARGEST_MEAL = { cup: 5, can: 3, scoop: 5, g: 1000 };

const BY_DAY_OR_WEIGHT =
  /\b(?:days?|daily|24 ?h\w*|body ?weight|per \d+ ?(?:lbs?|pounds|kg)|jour|tag|täglich|dag|día)\b/i;
const FOOD_MEASURE = /\b(?:cups?|cans?|oz|pouch|tray|bowl|dish|schale|boîte|sachet)|\d ?g\b/i;
const LONGEST_GUIDE = 160;
/** A line that finishes the one above it, or follows a heading such as "Daily amount". */
const WRAP =
  /\n(?=\p{Ll}|(?:PER|A DAY|DAILY|OF|Per)\b)|\n(?<=^[^\d\n]*\b(?:[Dd]aily|DAILY)\b[^\d\n]*\n)/gmu;

const SINGLE_SERVE = /\b(?:single[ -]serv\w+|pouch(?:es)?|sachets?|trays?)\b|\d ?[x×] ?\d+ ?g\b/i;
const NOT_A_MEAL = /\b(?:treats?|snacks?|chews?|sticks?|complementary)\b/i;
/** A weight that is labelled as the pack's, or stands alone. Any other may be a day's ration. */
const PACK_WEIGHT =
  /(?:^|\bnet\b.*?|\d ?[x×] ?)(?<![\d.,])(\d{2,3}) ?g\b\)? ?(?:$|[e℮]$|\(|pouch|tray|sachet)/i;
const HEAVIEST_SINGLE_SERVE_GRAMS = 150;

function toPortion([, typed, measure]) {
  const { amount } = parsePortion(typed);
  const unit = measure.toLowerCase().replace(/(ram)?s?$/, "");
  return amount <= LARGEST_MEAL[unit] ? { amount, unit } : null;
}

function singleServeOf(sentences, text) {
  if (!SINGLE_SERVE.test(text) || NOT_A_MEAL.test(text)) return null;
  const amounts = sentences
    .flatMap((sentence) => PACK_WEIGHT.exec(sentence)?.[1] ?? [])
    .map(Number);
  // Several weights are the rows of a feeding table.
  const [amount, ...others] = new Set(amounts);
  const isOneMeal = others.length === 0 && amount <= HEAVIEST_SINGLE_SERVE_GRAMS;
  return isOneMeal ? { amount, unit: "g" } : null;
}

const isGuide = (sentence) =>
  sentence.length <= LONGEST_GUIDE &&
  [BY_DAY_OR_WEIGHT, FOOD_MEASURE, /[\d¼-¾⅓⅔]/].every((pattern) => pattern.test(sentence));

/**
 * `{ portion, guide }`, either of which may be null. Packs mostly give a whole day's food, which
 * would overfeed as a meal, so such a line is only ever handed back as the `guide`.
 */
export function findServing(lines) {
  const text = lines.map((line) => line.text).join("\n");
  const sentences = text.replace(WRAP, " ").split("\n").flatMap(splitSentences);
  const perMeal = sentences.filter((sentence) => !BY_DAY_OR_WEIGHT.test(sentence));
  const stated = perMeal
    .flatMap((sentence) => STATED_SERVINGS.map((pattern) => pattern.exec(sentence)))
    .find(Boolean);
  return {
    portion: stated ? toPortion(stated) : singleServeOf(perMeal, text),
    guide: sentences.find(isGuide) ?? null,
  };
}
