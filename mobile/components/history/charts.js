import { daysBetween } from "@pet-feeding-log/rules/time/dates";
import { APPETITE_LOOKS, bar, MARKS } from "./marks";

// The summary's charts as lists of shapes, each `{ tone, shape, box }`, for the screen and the
// printed report alike. A chart's `frame` is `{ span, width, height }`, with days running across.

const THINNEST_TICK = 2;
const WIDEST_BAR = 28;
const GRAMS = { g: 1, kg: 1000, lb: 453.59237 };
const WEIGHT_DOT = 8;

/** Of the heaviest weight. With less range than this, a few grams would look like a cliff. */
const LEAST_WEIGHT_RANGE = 0.1;

const countDays = (span) => daysBetween(span.from, span.to) + 1;

/** The `x` and `width` of one of `count` columns, with a gap where there is room for one. */
function columnAt(index, count, fullWidth) {
  const step = fullWidth / count;
  const width = Math.min(step > 3 * THINNEST_TICK ? step - 2 : step, WIDEST_BAR);
  return { x: index * step + (step - width) / 2, width };
}

/** Tone → one SVG path of all the shapes in that tone. */
export function toPaths(shapes) {
  const paths = {};
  for (const { tone, shape, box } of shapes) paths[tone] = (paths[tone] ?? "") + shape(box);
  return paths;
}

export const mostOffered = (food) => Math.max(...food.days.map(({ offered }) => offered));

/**
 * A bar for each day of one food, where the amount `full` fills the frame. What went to part-eaten
 * and refused feedings is on top.
 */
export function foodBars(food, full, { span, width, height }) {
  const scale = height / full;
  return food.days.flatMap(({ date, offered, some, refused }) => {
    const column = columnAt(daysBetween(span.from, date), countDays(span), width);
    const part = (tone, top, amount) => {
      const box = { ...column, y: height - top * scale, height: amount * scale };
      return amount > 0 ? [{ tone, shape: bar, box }] : [];
    };
    return [
      ...part(APPETITE_LOOKS.refused.tone, offered, refused),
      ...part(APPETITE_LOOKS.some.tone, offered - refused, some),
      ...part("accent", offered - refused - some, offered - refused - some),
    ];
  });
}

/** A tick on each of some dates. Days that are too close to tell apart share one. */
export function dayTicks(dates, tone, { span, width, height }) {
  const places = Math.min(countDays(span), Math.floor(width / THINNEST_TICK));
  const placeOf = (date) => Math.floor((daysBetween(span.from, date) * places) / countDays(span));
  return [...new Set(dates.map(placeOf))].map((place) => ({
    tone,
    shape: MARKS.fed.shape,
    box: { ...columnAt(place, places, width), y: 0, height },
  }));
}

/** Units are converted only to place a weight on the chart, and to compare two. */
export const gramsOf = ({ amount, unit }) => amount * GRAMS[unit];

/** Each weight's place in the frame, as `{ x, y }`. */
function placeWeights(weights, { span, width, height }) {
  const grams = weights.map(({ entry }) => gramsOf(entry));
  const [lightest, heaviest] = [Math.min(...grams), Math.max(...grams)];
  const range = Math.max(heaviest - lightest, heaviest * LEAST_WEIGHT_RANGE);
  const middle = (lightest + heaviest) / 2;
  return weights.map(({ date }, index) => {
    const across = (daysBetween(span.from, date) + 0.5) / countDays(span);
    return {
      x: WEIGHT_DOT / 2 + across * (width - WEIGHT_DOT),
      y: height / 2 - ((grams[index] - middle) / range) * (height - 2 * WEIGHT_DOT),
    };
  });
}

/** A thin strip from one point to another. */
function link({ from, to }) {
  const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
  const [dx, dy] = [(from.y - to.y) / length, (to.x - from.x) / length];
  const corner = ({ x, y }, side) => `${x + side * dx} ${y + side * dy}`;
  return `M${corner(from, 1)}L${corner(to, 1)}L${corner(to, -1)}L${corner(from, -1)}z`;
}

/** A dot for each of a summary's `weights`, and a line through them. */
export function weightLine(weights, frame) {
  const points = placeWeights(weights, frame);
  const links = points.slice(1).map((to, before) => ({ from: points[before], to }));
  const size = { width: WEIGHT_DOT, height: WEIGHT_DOT };
  const around = ({ x, y }) => ({ x: x - WEIGHT_DOT / 2, y: y - WEIGHT_DOT / 2, ...size });
  return [
    ...links.map((box) => ({ tone: "accent", shape: link, box })),
    ...points.map((point) => ({ tone: "primary", shape: MARKS.extra.shape, box: around(point) })),
  ];
}
