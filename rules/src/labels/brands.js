import { phrasesOf, wholeWords } from "./vocabulary.js";

/** Widely sold brands, found even in small print. Any other is found by its size or its place. */
const BRANDS = `
  Acana, Almo Nature, Animonda, Applaws, Blue Buffalo, Canidae, Cesar, Edgard & Cooper, Eukanuba
  Fancy Feast, Felix, Friskies, Hill's, Iams, James Wellbeloved, Lily's Kitchen, Meow Mix, Merrick
  Natural Balance, Nutro, Orijen, Pedigree, Purina, Purina One, Purina Pro Plan, Pro Plan
  Rachael Ray, Royal Canin, Science Diet, Sheba, Taste of the Wild, Tiki Cat, Whiskas
`;

/** These also describe other makers' foods, so they count only where a pack's brand would stand. */
const EVERYDAY_BRANDS = "Advance, Gourmet, Perfect Fit";

/** A shorter name with a letter added is too often another word. */
const SHORTEST_LOOSE_BRAND = 6;

/** Text readers drop spaces, and take the logo beside a name for one more letter. */
function patternOf(brand) {
  const stray = brand.length >= SHORTEST_LOOSE_BRAND ? "\\p{L}?" : "";
  return wholeWords(stray + brand.replace("'", "['’]?").replaceAll(" ", `${stray}[®™]? ?`));
}

/** Longest first, so that "Purina One" wins over "Purina". */
const KNOWN = phrasesOf(BRANDS)
  .sort((a, b) => b.length - a.length)
  .map((brand) => ({ brand, pattern: patternOf(brand) }));

const EVERYDAY = phrasesOf(EVERYDAY_BRANDS).map((brand) => ({
  brand,
  pattern: new RegExp(`^${brand}(?!\\p{L})`, "iu"),
}));

function splitAtFirstOf(brands, text) {
  const [found] = brands
    .map(({ brand, pattern }) => ({ brand, match: pattern.exec(text) }))
    .filter(({ match }) => match)
    .sort((a, b) => a.match.index - b.match.index);
  return found && { brand: found.brand, product: text.replace(found.match[0], " ").trim() };
}

/** `{ brand, product }` from text that holds a well-known brand anywhere, or undefined. */
export const splitAtKnownBrand = (text) => splitAtFirstOf(KNOWN, text);

/** The same for text that begins with a brand that is also an everyday word. */
export const splitAtEverydayBrand = (text) => splitAtFirstOf(EVERYDAY, text);

/** Makes one line of neighbours that spell a known brand together, such as "PURINA" above "ONE". */
export function joinBrandLines(lines) {
  const brandOf = (text) => splitAtKnownBrand(text)?.brand;
  const joined = [];
  for (const line of [...lines].reverse()) {
    const below = joined[0];
    const text = below && `${line.text} ${below.text}`;
    const brand = text && brandOf(text);
    const spansBoth = brand && brand !== brandOf(line.text) && brand !== brandOf(below.text);
    if (spansBoth) joined[0] = { ...below, text };
    else joined.unshift(line);
  }
  return joined;
}
