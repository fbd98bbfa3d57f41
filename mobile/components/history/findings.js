import { APPETITES } from "@pet-feeding-log/rules/input/fields";
import { daysBetween } from "@pet-feeding-log/rules/time/dates";
import { describeServings, formatAmount } from "@/utils/describeFood";
import { joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";
import { dayTicks, foodBars, gramsOf, mostOffered, weightLine } from "./charts";
import { APPETITE_LOOKS } from "./marks";
import { formatShortDate, formatWeight } from "./wording";

// A summary in words, shared by the screen and the printed report, so that they cannot disagree.
// A lane is one labelled strip of a chart: `{ title, figure, detail?, isTall?, draw? }`, where
// `draw(frame)` gives its shapes.

const LEAD_SENTENCES = 2;
const MOST_TALL_FOODS = 4;

const FORMAT_BY_KIND = {
  food: String,
  dose: String,
  portion: formatAmount,
  servings: (servings) => describeServings(servings) || t("history.changes.usual"),
};

const endsOf = ({ kind, from, to }) => ({
  from: FORMAT_BY_KIND[kind](from),
  to: FORMAT_BY_KIND[kind](to),
});

/** "Portion: 40 g → 35 g" */
const describeChange = (change) =>
  t("history.labelled", {
    label: change.subject ?? t(`history.changes.${change.kind}`),
    value: t("history.changes.fromTo", endsOf(change)),
  });

/** A summary's changes and weights as lists of `{ date, text }`. */
export const listChanges = ({ changes }) =>
  changes.map((change) => ({ date: change.date, text: describeChange(change) }));

export const listWeights = ({ weights }) =>
  weights.map(({ date, entry }) => ({ date, text: formatWeight(entry) }));

function describeWeightChange(weights, show) {
  const [first, last] = [weights[0], weights.at(-1)];
  if (!first || gramsOf(first.entry) === gramsOf(last.entry)) return null;
  const [from, to] = [first, last].map(({ entry }) => formatWeight(entry));
  return t("history.lead.weight", { from, to, first: show(first.date), last: show(last.date) });
}

/** What changed, in at most two sentences of plain fact. Empty when nothing did. */
export function describeLead({ changes, weights, appetites: { refused } }, today) {
  const show = (date) => formatShortDate(date, today);
  // Of one day's changes, a new food comes first and says more than its new portion.
  const latest = changes.find(({ date }) => date === changes.at(-1).date);
  const sentences = [
    latest &&
      t(`history.lead.${latest.kind}`, {
        ...endsOf(latest),
        subject: latest.subject,
        date: show(latest.date),
      }),
    describeWeightChange(weights, show),
    refused.length > 0 &&
      t("history.lead.refused", { count: refused.length, date: show(refused.at(-1)) }),
  ];
  return sentences.filter(Boolean).slice(0, LEAD_SENTENCES).join(" ");
}

/** Grams and millilitres read best whole, and cups to a hundredth. */
const roundAverage = (amount) => Number(amount.toFixed(amount >= 20 ? 0 : 2));

/** A snake's weekly mouse must not read as "1 piece a day". */
const isOccasional = ({ days }) =>
  days.length > 1 && daysBetween(days[0].date, days.at(-1).date) >= 2 * (days.length - 1);

/** Only the foods offered on most days get tall bars, so that a rotation of flavours stays short. */
function foodLanes(foods) {
  const tall = [...foods].sort((a, b) => b.days.length - a.days.length).slice(0, MOST_TALL_FOODS);
  // Foods in one unit share a scale, so that a smaller portion never looks the same size.
  const fullFor = ({ unit }) =>
    Math.max(...foods.filter((one) => one.unit === unit).map(mostOffered));
  return foods.map((food) => {
    const show = (amount) => ({ amount: formatAmount({ amount, unit: food.unit }) });
    return {
      title: food.food || t("history.food.unnamed"),
      figure: t(
        `history.food.${isOccasional(food) ? "occasional" : "daily"}`,
        show(roundAverage(food.dailyAverage)),
      ),
      detail: joinDetails(
        t("history.food.total", { ...show(food.total), count: food.days.length }),
        t("history.food.most", show(mostOffered(food))),
      ),
      isTall: tall.includes(food),
      draw: (frame) => foodBars(food, fullFor(food), frame),
    };
  });
}

/** A lane with a tick on each of `dates`, as a list of one, or of none if there are no dates. */
function datesLane({ title, dates, tone }, today) {
  if (dates.length === 0) return [];
  const date = formatShortDate(dates.at(-1), today);
  const figure = t("history.summary.times", { count: dates.length, date });
  return [{ title, figure, draw: (frame) => dayTicks(dates, tone, frame) }];
}

const appetiteLanes = (appetites, today) =>
  APPETITES.flatMap((appetite) => {
    const title = t(`history.appetite.${appetite}`);
    return datesLane({ ...APPETITE_LOOKS[appetite], title, dates: appetites[appetite] }, today);
  });

/** One weight makes no line. */
function weightLanes(weights) {
  if (weights.length === 0) return [];
  const sorted = weights.map(({ entry }) => entry).sort((a, b) => gramsOf(a) - gramsOf(b));
  const [least, most] = [sorted[0], sorted.at(-1)].map(formatWeight);
  const lane = { title: t("history.weight.newest"), figure: formatWeight(weights.at(-1).entry) };
  if (weights.length === 1) return [lane];
  const detail = least !== most && t("history.weight.between", { least, most });
  return [{ ...lane, detail, isTall: true, draw: (frame) => weightLine(weights, frame) }];
}

/** "58 given · 1 withheld · 1 missed" */
function describeDoseCounts({ given, givenTwice, withheld, missed }) {
  const say = (key, { length: count }) => t(`history.doses.${key}`, { count });
  return joinDetails(
    say("given", given),
    givenTwice.length > 0 && say("givenTwice", givenTwice),
    say("withheld", withheld),
    say("missed", missed),
  );
}

/** For each medication, its counts, and then lanes for the days that a vet would ask about. */
const doseLanes = (courses, today) =>
  courses.flatMap((course) => {
    const lane = (key, tone) =>
      datesLane({ title: t(`history.doses.rows.${key}`), dates: course[key], tone }, today);
    const counts = {
      title: course.medication.name,
      figure: describeDoseCounts(course),
      detail: course.amounts.map((amount) => t("history.doses.amount", amount)).join(", "),
    };
    return [counts, ...lane("withheld", "outline"), ...lane("missed", "attention")];
  });

/** The summary's charts that have anything to show, each `{ key, title, hint?, lanes }`. */
export function chartsOf({ foods, unmeasured, appetites, weights, courses, treats }, today) {
  const hasFoods = foods.length > 0;
  const treatLane = { title: t("history.doses.rows.given"), dates: treats, tone: "accent" };
  return [
    {
      key: "food",
      title: t(hasFoods ? "history.food.title" : "history.appetite.label"),
      hint: hasFoods && unmeasured > 0 && t("history.food.unmeasured", { count: unmeasured }),
      lanes: [...foodLanes(foods), ...appetiteLanes(appetites, today)],
    },
    { key: "weight", title: t("history.weight.title"), lanes: weightLanes(weights) },
    { key: "doses", title: t("history.doses.title"), lanes: doseLanes(courses, today) },
    { key: "treats", title: t("history.treats.title"), lanes: datesLane(treatLane, today) },
  ].filter(({ lanes }) => lanes.length > 0);
}
