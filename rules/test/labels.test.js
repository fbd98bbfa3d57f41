import fc from "fast-check";
import { FIELDS } from "../src/records/declared.js";
import { parseLabel } from "../src/labels/parseLabel.js";

// Made-up packs, but for the brands that the parser lists.

/** Each line is its text, or `[text, height]`. */
const read = (...lines) =>
  parseLabel(lines.map((line) => [line].flat()).map(([text, height]) => ({ text, height })));

describe("a pack's front", () => {
  test("has its brand in the tallest line, wherever that is", () => {
    const label = read(
      ["NEW LOOK", 14],
      ["Grain Free", 24],
      ["BRAMBLEWICK®", 60],
      ["CHICKEN AND RICE", 30],
      ["Supports healthy joints", 26],
      ["for happy dogs", 12],
      ["NET WT 4 LB (1.81 kg)", 20],
    );
    expect(label).toEqual({
      brand: "Bramblewick",
      product: "Grain Free Chicken and Rice",
      portion: null,
      guide: null,
    });
  });

  test.each([
    [
      "set on two lines",
      [
        ["OTTER", 58],
        ["CREEK", 60],
        ["Duck Pâté", 30],
      ],
      ["Otter Creek", "Duck Pâté"],
    ],
    [
      "smaller than the flavour",
      [
        ["Tolliver's", 30],
        ["SALMON", 70],
      ],
      ["Tolliver's", "Salmon"],
    ],
    [
      "well known, however small",
      [
        ["Harvest Moon", 70],
        ["PURINA ONE", 20],
      ],
      ["Purina One", "Harvest Moon"],
    ],
    [
      "among specks read as text",
      [
        ["|| =~ 7", 90],
        ["Quillby", 50],
        ["Lamb Stew", 30],
      ],
      ["Quillby", "Lamb Stew"],
    ],
  ])("gives a brand that is %s", (_case, lines, [brand, product]) => {
    expect(read(...lines)).toMatchObject({ brand, product });
  });
});

describe("a brand that is made of everyday words", () => {
  test.each([
    [
      [
        ["Tolliver's", 60],
        ["Gourmet Chicken Dinner", 30],
      ],
      "Tolliver's",
      "Gourmet Chicken Dinner",
    ],
    [
      [
        ["GOURMET", 60],
        ["Duck Terrine", 30],
      ],
      "Gourmet",
      "Duck Terrine",
    ],
    [["Quillby Gourmet Salmon"], "Quillby", "Gourmet Salmon"],
    [
      [
        ["Natural Instinct", 60],
        ["Country Banquet", 30],
      ],
      "Natural Instinct",
      "Country Banquet",
    ],
    [
      [
        ["NATURAL", 60],
        ["INSTINCT", 58],
        ["Lamb", 30],
      ],
      "Natural Instinct",
      "Lamb",
    ],
    [["Natural Instinct Chicken and Lamb"], "Natural Instinct", "Chicken and Lamb"],
    [
      [
        ["Quillby", 40],
        ["Natural Chicken", 60],
      ],
      "Quillby",
      "Natural Chicken",
    ],
  ])("%j is by %j", (lines, brand, product) => {
    expect(read(...lines)).toMatchObject({ brand, product });
  });
});

test.each([
  [
    [
      ["PURINA", 20],
      ["ONE", 70],
      ["Chicken & Rice Formula", 24],
    ],
    "Purina One",
  ],
  [["PURINA", "ONE", "Chicken & Rice Formula"], "Purina One"],
  [["HPURINA®", "PRO", "PLAN", "Chicken & Rice Formula"], "Purina Pro Plan"],
  [["ROYALCANIN", "Chicken & Rice Formula"], "Royal Canin"],
])("a listed brand is found in %j", (lines, brand) => {
  expect(read(...lines)).toMatchObject({ brand, product: "Chicken & Rice Formula" });
});

describe("a line that was read with little confidence", () => {
  const line = (text, height, confidence) => ({ text, height, confidence });

  test("is no brand, and the next tallest does not take its place", () => {
    const lines = [line("Qu1llhy", 60, 0.7), line("Lamb Stew", 30, 0.99)];
    expect(parseLabel(lines)).toMatchObject({ brand: "", product: "Lamb Stew" });
  });

  test("is no part of the product", () => {
    const lines = [line("Quillby", 60, 0.9), line("Lamb Stew", 30, 0.99), line("Hmhn", 30, 0.9)];
    expect(parseLabel(lines)).toMatchObject({ brand: "Quillby", product: "Lamb Stew" });
  });

  test("is nothing read, alone or among specks", () => {
    expect(parseLabel([line("PCO", 16, 0.91), line("Qu-0", 70, 0.8)])).toBeNull();
    expect(parseLabel([line("Qu1llhy", 60, 0.7)])).toBeNull();
  });
});

test.each([
  ["Otter Creek Adult Lamb 2kg", "Otter Creek", "Adult Lamb"],
  ["Lucky Cat Salmon", "Lucky Cat", "Salmon"],
  ["Quillby Cat Food", "Quillby", "Cat Food"],
  ["Quillby™ Harvest Moon", "Quillby", "Harvest Moon"],
  ["HILLS Science Plan", "Hill's", "Science Plan"],
  ["Chicken in Gravy", "", "Chicken in Gravy"],
])("the single line %j is by %j", (line, brand, product) => {
  expect(read(line)).toMatchObject({ brand, product });
});

describe("a misread front", () => {
  test.each([
    ["HEALTHYKITTEN", "Healthy Kitten"],
    ["GRAINFREE TUNAFLAVOR", "Grain Free Tuna Flavor"],
    ["SAVORY STEWWITH", "Savory Stew"],
    ["Tuna&Rice", "Tuna & Rice"],
    ["Whitefish Catch", "Whitefish Catch"],
  ])("gives %j as the food %j", (text, product) => {
    expect(read(["Quillby", 60], [text, 15])).toMatchObject({ brand: "Quillby", product });
  });

  test("keeps a brand that is made of food words in one piece", () => {
    expect(read(["Biofood", 60], ["Lamb Stew", 30]).brand).toBe("Biofood");
  });

  test("offers a small word alone only if it describes the food", () => {
    expect(read(["PCG", 14], ["Quillby", 40], ["KITTEN", 14]).product).toBe("Kitten");
  });

  test.each(["Tona In Gravy", "quiLlquillby"])("does not take %j for a brand", (text) => {
    expect(read([text, 60], ["Lamb Stew", 30])).toMatchObject({ brand: "", product: "Lamb Stew" });
  });
});

describe("a pack's back", () => {
  test("is named by its statement of adequacy, across lines", () => {
    const label = read(
      "SALT, TAURINE. OTTER CREEK TURKEY",
      "DINNER IS FORMULATED TO MEET THE",
      "NUTRITIONAL LEVELS. FEED 1 CAN PER 6 POUNDS",
      "OF BODY WEIGHT DAILY. KEEP COOL.",
    );
    expect(label).toEqual({
      brand: "Otter Creek",
      product: "Turkey Dinner",
      portion: null,
      guide: "FEED 1 CAN PER 6 POUNDS OF BODY WEIGHT DAILY",
    });
  });

  test("does not offer its ingredients as a name", () => {
    expect(read("Ingredients: chicken, rice,", "Beet Pulp, Barley,", "Fish Oil")).toBeNull();
  });
});

describe("a portion", () => {
  test.each([
    ["Serving size: 1/2 cup", 0.5, "cup"],
    ["SERVING SIZE 1½ CUPS", 1.5, "cup"],
    ["Give 60 grams per meal", 60, "g"],
    ["Give2cups per meal", 2, "cup"],
    ["1 scoop per serving", 1, "scoop"],
    ["12 x 85 g", 85, "g"],
    ["Single serve\nNET WT 2.6 OZ (75 g)", 75, "g"],
    ["Serving size: 1 can\nFeed twice a day", 1, "can"],
  ])("is read from %j", (text, amount, unit) => {
    expect(read("Quillby", ...text.split("\n")).portion).toEqual({ amount, unit });
  });

  test.each([
    "Daily serving: 2 cups",
    "Serving: 2 cups\nper day",
    "SERVING: 2 CUPS\nPER DAY",
    "Daily amount\nServing 120 g",
    "1 cup per meal per 20 lbs",
    "2-3 cups per meal",
    "1 to 2 cups per meal",
    "Serving size: 34 cups",
    "Net weight 85 g",
    "Pouch\n400 g",
    "Salmon treats\nPouch\n60 g",
    "Mix 1 pouch with 20 g of kibble",
    "Tray\n60 g\n90 g\n120 g",
  ])("is not read from %j", (text) => {
    expect(read("Quillby", ...text.split("\n")).portion).toBeNull();
  });

  test("gives way to the guide line when the amount is a day's", () => {
    const guide = "A cat of approx. 4 kg needs 3-4 pouches a day";
    expect(read("Quillby", `${guide}. Serve cool.`)).toMatchObject({ portion: null, guide });
  });
});

test.each([[[]], [[""]], [["~ |", "8 7 4"]], [["Net weigh", "USA"]]])(
  "%j is nothing read",
  (lines) => {
    expect(read(...lines)).toBeNull();
  },
);

test("whatever is read, the suggestions are valid in the Pet Editor", () => {
  const word = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.constantFrom("Purina", "Cat", "serving", "1/0", "0", "85", "g", "pouch", "x".repeat(90)),
  );
  const text = fc.array(word).map((words) => words.join(" "));
  const property = fc.property(fc.array(fc.record({ text, height: fc.nat(99) })), (lines) => {
    const { brand = "", product = "", portion } = parseLabel(lines) ?? {};
    expect(FIELDS.pets.schemas.foodBrand.validate(brand).error).toBeUndefined();
    expect(FIELDS.pets.schemas.foodName.validate(product).error).toBeUndefined();
    expect(FIELDS.pets.schemas.portionAmount.validate(portion?.amount).error).toBeUndefined();
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
