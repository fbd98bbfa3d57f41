import { weekdayOf } from "@pet-feeding-log/rules/time/dates";
import { daysInWeek } from "date-fns/constants";
import { t } from "@/utils/translate";
import { MARKS } from "./marks";

/** The grid's rows: one for each meal, and one for extra feedings if there were any. */
export function rowsOf({ slots, totals }) {
  const mealRows = slots.map(({ slotId, label }) => ({
    key: slotId,
    label,
    markOn(day) {
      const meal = day.meals.find((one) => one.slotId === slotId);
      return meal ? (meal.outcome ?? "open") : day.isAway && "away";
    },
  }));
  const extraRow = {
    key: "extra",
    label: t("history.summary.extraRow"),
    markOn: (day) => day.extras.length > 0 && "extra",
  };
  return totals.extras > 0 ? [...mealRows, extraRow] : mealRows;
}

/** Days side by side from `firstColumn` on, each mark centred in a `cell` of the grid. */
export function shapesOf({ days, rows, firstColumn, cell, mark }) {
  return days.flatMap((day, column) =>
    rows.flatMap(({ markOn }, row) => {
      const look = MARKS[markOn(day)];
      const x = (firstColumn + column) * cell.width + (cell.width - mark.width) / 2;
      const y = row * cell.height + (cell.height - mark.height) / 2;
      return look ? [{ ...look, box: { x, y, ...mark } }] : [];
    }),
  );
}

export const dayOfMonth = ({ date }) => Number(date.slice(8));

/** Days in runs, with a new run at each day that `startsRun`. */
function split(days, startsRun) {
  const runs = [];
  for (const day of days) {
    if (runs.length === 0 || startsRun(day)) runs.push([]);
    runs.at(-1).push(day);
  }
  return runs;
}

export const toMonths = (days) => split(days, (day) => dayOfMonth(day) === 1);

/** A day's column, from 0, in weeks that start on `firstWeekday`. */
export const columnInWeek = ({ date }, firstWeekday) =>
  (weekdayOf(date) - firstWeekday + daysInWeek) % daysInWeek;

export const toWeeks = (days, firstWeekday) =>
  split(days, (day) => columnInWeek(day, firstWeekday) === 0);
