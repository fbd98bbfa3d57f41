import { settingsOf } from "@pet-feeding-log/rules/records/versions";

/** A pet's usual food and portion as a serving, which also keeps the brand and the name apart. */
export function usualFoodOf({ foodBrand, foodName, portionAmount, portionUnit }) {
  const food = [foodBrand, foodName].filter(Boolean).join(" ").trim();
  return { food, amount: portionAmount, unit: portionUnit, foodBrand, foodName };
}

function foodsEverOf(pet) {
  let settings = {};
  const usual = (pet.versions ?? []).map((version) => {
    settings = settingsOf([settings, version]);
    return { stamp: version.stamp, serving: usualFoodOf(settings) };
  });
  const ofMeals = pet.slots
    .flatMap(({ versions }) => versions)
    .flatMap(({ stamp, servings = [] }) => servings.map((serving) => ({ stamp, serving })));
  return [...usual, ...ofMeals];
}

/** The first serving of each named food. */
export function distinctFoods(servings) {
  const byName = new Map();
  for (const serving of servings) {
    const name = serving.food.toLowerCase();
    if (name && !byName.has(name)) byName.set(name, serving);
  }
  return [...byName.values()];
}

/** Every food that these pets have been given, the latest first, each in its latest amount. */
export function knownFoodsOf(pets) {
  const newestFirst = pets.flatMap(foodsEverOf).sort((a, b) => b.stamp - a.stamp);
  return distinctFoods(newestFirst.map(({ serving }) => serving));
}
