import { printedPages } from "./support/printing.js";
import { liveSeededMonths } from "./support/seededMonths.js";
import { expect, shown, test } from "./support/test.js";
import { TODAY } from "./support/world.js";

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

const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

/** Words a day's date, with its year unless that is the `impliedYear`. */
const datesWithout = (impliedYear) => (day) => {
  const [year, month, dayOfMonth] = day.date.split("-").map(Number);
  return `${dayOfMonth} ${MONTHS[month - 1]}${year === impliedYear ? "" : ` ${year}`}`;
};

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

/** "3 times, last on 4 Jan" after each label, for what happened `countOn(day)` times on a day. */
function lastTimePhrases(days, show) {
  const eaten = (appetite) => (day) =>
    count(
      day.feedings.map((one) => one.appetite),
      appetite,
    );
  const counters = [
    ...Object.entries(APPETITE_WORDS).map(([appetite, label]) => [label, eaten(appetite)]),
    ["Withheld", (day) => count(day.doses, "withheld")],
    ["Missed", (day) => count(day.doses, "missed")],
    ["Treats Given", (day) => day.treats],
  ];
  return counters.flatMap(([label, countOn]) => {
    const total = sum(days.map(countOn));
    if (total === 0) return [];
    return `${label} ${times(total)}, ${total > 1 ? "last " : ""}on ${show(days.findLast(countOn))}`;
  });
}

/** The opening sentences: the first two that apply of the latest change, weight and refusals. */
function leadOf(days, show) {
  const changed = days.findLast((day) => day.change);
  const [first, last] = [days.find((day) => day.weight), days.findLast((day) => day.weight)];
  const refusals = days.flatMap((day) =>
    day.feedings.filter(({ appetite }) => appetite === "refused").map(() => day),
  );
  const often = refusals.length === 1 ? "once, on" : `${refusals.length} times, last on`;
  const sentences = [
    changed && `${changed.change.lead} on ${show(changed)}.`,
    first?.weight !== last?.weight &&
      `Weight went from ${first.weight} kg on ${show(first)} to ${last.weight} kg on ${show(last)}.`,
    refusals.length > 0 && `Food was refused ${often} ${show(refusals.at(-1))}.`,
  ];
  return sentences.filter(Boolean).slice(0, 2).join(" ");
}

/** Each weight and each change, as `[text, date]`. */
const datedLines = (days, show) =>
  days.flatMap((day) =>
    [day.weight && `${day.weight} kg`, day.change?.shown]
      .filter(Boolean)
      .map((text) => [text, show(day)]),
  );

/** Every other figure, worded as both the summary and the report word it. */
function phrases(days) {
  const meals = days.flatMap((day) => day.meals);
  const given = count(meals, "fed") + count(meals, "late") + count(meals, "twice");
  const weights = days.map((day) => day.weight).filter(Boolean);
  return [
    `${given} of ${meals.length} meals fed`,
    ...foodPhrases(days),
    ...dosePhrases(days),
    `Latest ${weights.at(-1)} kg Between ${Math.min(...weights)} kg and ${Math.max(...weights)} kg`,
  ];
}

for (const seed of ["autumn", "winter"]) {
  test(`the summary and the report equal a tally kept apart, seed ${seed}`, async ({ world }) => {
    const sam = await world.household();
    const lived = await liveSeededMonths(sam, seed);
    const page = await sam.open();

    for (const days of [lived, lived.slice(25, 55), lived.slice(-45), lived.slice(-14)]) {
      await page.goto(`/history?view=summary&period=${days[0].date}_${days.at(-1).date}`);
      // The headline comes right only once the older months have arrived.
      await expect(shown(page, phrases(days)[0])).toBeVisible();
      const onScreen = (await page.locator("#root").innerText()).replace(/\s+/g, " ");
      const onPaper = (await printedPages(page)).join(" ");

      for (const phrase of phrases(days)) {
        expect(onScreen).toContain(` ${phrase}`);
        expect(onPaper).toContain(` ${phrase}`);
      }
      const thisYear = Number(TODAY.slice(0, 4));
      const [firstYear, lastYear] = [days[0], days.at(-1)].map(({ date }) => parseInt(date));
      const screenDate = datesWithout(thisYear);
      const paperDate = datesWithout(firstYear === lastYear && firstYear);
      for (const [text, show] of [
        [onScreen, screenDate],
        [onPaper, paperDate],
      ]) {
        for (const phrase of [leadOf(days, show), ...lastTimePhrases(days, show)]) {
          expect(text).toContain(` ${phrase} `);
        }
      }
      for (const [text, date] of datedLines(days, screenDate)) {
        expect(onScreen).toContain(` ${text} ${date} `);
      }
      for (const [text, date] of datedLines(days, paperDate)) {
        expect(onPaper).toContain(` ${date} ${text} `);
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
