import { useWindowDimensions } from "react-native";
import { Text } from "@/components/common/Text";
import { textScale } from "@/platform/textScale";
import { t } from "@/utils/translate";
import { rowsOf } from "./grid";
import { MonthGrid } from "./MonthGrid";
import { WeekGrid } from "./WeekGrid";

const MOST_DAYS_BY_WEEK = 35;
const LARGEST_TEXT_BESIDE_ROWS = 1.2;

/** Days by meals. Where there is no room to name the rows, a line above it does. */
export function MealGrid({ summary, width, onPressDay }) {
  const { fontScale } = useWindowDimensions();
  const rows = rowsOf(summary);
  const isByWeek = summary.days.length <= MOST_DAYS_BY_WEEK;
  const hasLabels = isByWeek && fontScale * textScale <= LARGEST_TEXT_BESIDE_ROWS;
  const Grid = isByWeek ? WeekGrid : MonthGrid;
  const order = t("history.summary.rowOrder", { rows: rows.map((row) => row.label).join(", ") });
  return (
    <>
      <Text variant="caption" tone="secondary">
        {[!hasLabels && order, t("history.summary.tapADay")].filter(Boolean).join(" ")}
      </Text>
      <Grid days={summary.days} {...{ rows, width, hasLabels, onPressDay }} />
    </>
  );
}
