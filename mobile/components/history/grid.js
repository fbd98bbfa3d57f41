import { t } from "@/utils/translate";
import { MARKS } from "./marks";

/** The grid's rows: one for each meal, and one for extra feedings if there were any. */
export function rowsOf({ slots, totals }) {
  const mealRows = slots.map(({ slotId, label }) => ({
    key: slotId,
    label,
    markOn(day) {
      const meal = day.meals.find((one) => one.slotId === slotId);
      return meal && (meal.outcome ?? "open");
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
