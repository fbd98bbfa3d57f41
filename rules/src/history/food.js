// What a pet was offered. Amounts add up only within one food and unit, and an appetite never
// changes an amount: "ate some" is not a number.

/** Adding thirds of a cup leaves floating-point dust, and portions have three decimals. */
const tidy = (amount) => Math.round(amount * 1000) / 1000;

const sum = (amounts) => tidy(amounts.reduce((total, amount) => total + amount, 0));

/** "Acme Tuna" and "acme tuna" are one food. */
const keyOf = ({ food, unit }) => `${unit}/${food.toLowerCase()}`;

const measuredServingsOf = (feeding) => (feeding.served ?? []).filter(({ amount }) => amount);

function addServing(food, date, { amount }, appetite) {
  if (food.days.at(-1)?.date !== date) food.days.push({ date, offered: 0, some: 0, refused: 0 });
  const day = food.days.at(-1);
  day.offered = tidy(day.offered + amount);
  if (appetite === "some" || appetite === "refused") day[appetite] = tidy(day[appetite] + amount);
}

/** Today is not over, so it would pull the average down. It counts only when it stands alone. */
function dailyAverageOf(days, today) {
  const whole = days.filter(({ date }) => date !== today);
  const counted = whole.length > 0 ? whole : days;
  return sum(counted.map(({ offered }) => offered)) / counted.length;
}

/**
 * One `{ food, unit, total, dailyAverage, days }` for each food and unit, in the order in which
 * they were first offered. `days` lists only the days on which it was: `{ date, offered }`, with
 * how much of that went to feedings marked `some` and `refused`.
 */
export function totalFoods(days, today) {
  const foods = new Map();
  for (const { date, feedings } of days) {
    for (const feeding of feedings) {
      for (const serving of measuredServingsOf(feeding)) {
        const key = keyOf(serving);
        if (!foods.has(key)) foods.set(key, { food: serving.food, unit: serving.unit, days: [] });
        addServing(foods.get(key), date, serving, feeding.appetite);
      }
    }
  }
  return [...foods.values()].map((food) => ({
    ...food,
    total: sum(food.days.map(({ offered }) => offered)),
    dailyAverage: dailyAverageOf(food.days, today),
  }));
}

/** How many feedings are in no total, because they have no amount. */
export const countUnmeasured = (days) =>
  days.flatMap((day) => day.feedings).filter((one) => measuredServingsOf(one).length === 0).length;
