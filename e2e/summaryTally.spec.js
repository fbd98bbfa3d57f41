import { printedPages } from "./support/printing.js";
import { liveSeededMonths } from "./support/seededMonths.js";
import { expect, shown, test } from "./support/test.js";

const MEAL_WORDS = {
  fed: "Fed on time",
  late: "Fed late",
  twice: "Fed twice",
  refused: "Refused",
  skipped: "Skipped",
  missed: "Missed",
};
const APPETITE_WORDS = { all: "Ate all", some: "Ate some", refused: "Refused" };

const count = (list, value) => list.filter((one) => one === value).length;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const times = (number) => (number === 1 ? "Once" : `${number} times`);

/** Label → count, of the ways in which meals went. */
function mealFigures(days) {
  const meals = days.flatMap((day) => day.meals);
  const extras = sum(days.map((day) => day.extras));
  return [
    ...Object.entries(MEAL_WORDS).map(([fate, label]) => [label, count(meals, fate)]),
    [extras === 1 ? "Extra feeding" : "Extra feedings", extras],
  ].filter(([, number]) => number > 0);
}

function foodPhrases(days) {
  const foods = new Set(days.flatMap((day) => day.feedings.map(({ food }) => food)));
  return [...foods].flatMap((food) => {
    const daily = days
      .map((day) => sum(day.feedings.filter((one) => one.food === food).map((one) => one.amount)))
      .filter(Boolean);
    const average = sum(daily) / daily.length;
    const over = daily.length === 1 ? "on 1 day" : `over ${daily.length} days`;
    return [
      `${food} ${Number(average.toFixed(average >= 20 ? 0 : 2))} g a day`,
      `${sum(daily)} g ${over} · at most ${Math.max(...daily)} g`,
    ];
  });
}

function dosePhrases(days) {
  const doses = days.flatMap((day) => day.doses);
  const givings = days.flatMap((day) => day.givings);
  const twice = count(doses, "twice");
  const counts = [
    `Insulin ${count(doses, "given") + twice} given`,
    twice > 0 && `${twice} of them twice`,
    `${count(doses, "withheld")} withheld`,
    `${count(doses, "missed")} missed`,
  ];
  const amounts = [...new Set(givings)].map(
    (dose) => `${dose} (${times(count(givings, dose)).toLowerCase()})`,
  );
  return [counts.filter(Boolean).join(" · "), amounts.join(", ")];
}

/** Every other figure, worded as both the summary and the report word it. */
function phrases(days) {
  const meals = days.flatMap((day) => day.meals);
  const given = count(meals, "fed") + count(meals, "late") + count(meals, "twice");
  const appetites = days.flatMap((day) => day.feedings.map(({ appetite }) => appetite));
  const weights = days.map((day) => day.weight).filter(Boolean);
  return [
    `${given} of ${meals.length} meals fed`,
    ...foodPhrases(days),
    ...Object.entries(APPETITE_WORDS)
      .filter(([appetite]) => appetites.includes(appetite))
      .map(([appetite, label]) => `${label} ${times(count(appetites, appetite))},`),
    ...dosePhrases(days),
    `Treats Given ${times(sum(days.map((day) => day.treats)))},`,
    `Latest ${weights.at(-1)} kg Between ${Math.min(...weights)} kg and ${Math.max(...weights)} kg`,
    ...weights.map((weight) => `${weight} kg`),
    ...days.map((day) => day.change).filter(Boolean),
  ];
}

for (const seed of ["autumn", "winter"]) {
  test(`the summary and the report equal a tally kept apart, seed ${seed}`, async ({ world }) => {
    const sam = await world.household();
    const lived = await liveSeededMonths(sam, seed);
    const page = await sam.open();

    for (const days of [lived, lived.slice(25, 55), lived.slice(-45)]) {
      await page.goto(`/history?view=summary&period=${days[0].date}_${days.at(-1).date}`);
      // The headline comes right only once the older months have arrived.
      await expect(shown(page, phrases(days)[0])).toBeVisible();
      const onScreen = (await page.locator("#root").innerText()).replace(/\s+/g, " ");
      const onPaper = (await printedPages(page)).join(" ");

      for (const phrase of phrases(days)) {
        expect(onScreen).toContain(` ${phrase}`);
        expect(onPaper).toContain(` ${phrase}`);
      }
      for (const [label, number] of mealFigures(days)) {
        expect(onScreen).toContain(` ${number} ${label.toLowerCase()} `);
        expect(onPaper).toContain(` ${label}: ${number} `);
      }
      const changeCount = days.filter((day) => day.change).length;
      for (const text of [onScreen, onPaper]) expect(count([...text], "→")).toBe(changeCount);
    }
  });
}
