// What pet food packs say, whatever the brand.

export const phrasesOf = (list) => list.trim().split(/\s*[,\n]\s*/);

/** Any phrase of the list as whole words. `\b` would end a word at an accent. */
export const wholeWords = (list) =>
  new RegExp(`(?:^|[^\\p{L}])(?:${phrasesOf(list).join("|")})(?!\\p{L})`, "iu");

const DESCRIBING_WORDS = `
  adult(?:s|es?|os?)?, puppy, puppies, kittens?, senior, junior, mature, sterili[sz]ed, sensitive
  indoor, active, light, urinary, hairball, dental, digestive, mini, medium, maxi, small, large
  complete, original, classic, (?:super)?premium, natural, organic, bio, nourishing, fine, gourmet, grain
  dry, wet, kibble, p[aâ]t[eé]e?, chunk[sy], gravy, jelly, mousse, terrine, recipe, formula, food
  dinner, entr[eé]e, feast, stew, treats?, bites, cats?, dogs?, high, with, for, in
  chicken, beef, lamb, turkey, duck, salmon, tuna, fish, whitefish, rabbit, venison, pork, liver
  croquettes?, chats?, chatons?, chiens?, chiots?, poulet, b(?:oe|œ)uf, saumon, lapin, aux?, pour
  katzen?, hunde?, huhn, rind, lachs, lamm, pute, ente, leber, geflügel, mit
  gatos?, perros?, gatt[oi], can[ei], pollo, ternera, manzo, salm[oó]ne?, con
`;

/** A name on one line has its brand before the first of these. */
export const DESCRIPTION = wholeWords(DESCRIBING_WORDS);

/** Common in a food's name, though a brand may have them too. */
const OTHER_FOOD_WORDS = `
  all, and, breed, care, control, flavou?r, free, grilled, health, healthy, ocean, protein, real
  rice, roasted, savou?ry, seafood, size, skin, tender, vegetables?, weight
`;

/** Exactly one word of a food's name. */
export const FOOD_WORD = new RegExp(
  `^(?:${[DESCRIBING_WORDS, OTHER_FOOD_WORDS].flatMap(phrasesOf).join("|")})$`,
  "iu",
);

/** Describing words that also begin brands, as in "Natural Instinct" or "Cat Chow". */
export const BRAND_OPENER = wholeWords("natural, organic, bio, original, classic, fine, cat, dog");

/** These open or belong to the small print. */
export const RUNNING_TEXT = wholeWords(`
  ingr[eé]dient(?:s|es|i), composition, additives, analysis, analytical, crude, moisture, kcal
  manufactured, distributed, best before, best by, use by, refrigerate, store in, fresh water
  feeding, per day, body weight, serving size, per serving, per meal
  additifs, zusammensetzung, zusatzstoffe, alleinfutter\\p{L}*, fütterung\\p{L}*, composici[oó]n
`);

/** A line with one of these sells the food and does not name it. */
export const SLOGAN = wholeWords(`
  vitamins?, minerals, preservatives, artificial, no added, made in, made with, www, https?
  guaranteed?, balanced, supports?, helps?, promotes?, recommended, new look, ^new$, since \\d{4}
  net ?w\\p{L}*, ^u\\.?s\\.?a\\.?$, ^pounds$, proven, 100 ?%\\p{L}*
`);

/** Not at the stop of an abbreviation before a figure, as in "approx. 4 kg". */
export const splitSentences = (text) => text.split(/(?<=[\p{L})]{2})\. (?=\p{Lu})/u);
