import { tally } from "@pet-feeding-log/rules/history/summary";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { SPACE } from "@/constants/theme";
import { t } from "@/utils/translate";
import { Drawing } from "./Drawing";
import { dayOfMonth, shapesOf, toMonths } from "./grid";
import { CardLine } from "./StripedCard";
import { describeFigure, describeMealsFed, figuresOf, formatAs } from "./wording";

const COLUMNS = 31;
const RULER = [1, 8, 15, 22, 29];
const GAP = 2;

function Month({ days, rows, cell, onPressDay }) {
  const name = formatAs("month", days[0].date);
  const totals = tally(days);
  const figures = figuresOf(totals);
  const firstColumn = dayOfMonth(days[0]) - 1;
  const mark = { width: cell.width - GAP, height: cell.height - GAP };

  // A browser's click has `offsetX`. A key or a screen reader has no place, and gets the first day.
  function pressNearestDay({ nativeEvent: { locationX, offsetX } }) {
    const index = Math.floor((locationX ?? offsetX ?? 0) / cell.width) - firstColumn;
    onPressDay(days[Math.max(0, Math.min(index, days.length - 1))].date);
  }

  return (
    <Touchable
      aria-label={[name, describeMealsFed(totals), ...figures.map(describeFigure)].join(". ")}
      onPress={pressNearestDay}
    >
      <View style={styles.month}>
        <CardLine>
          <Text variant="label">{name}</Text>
          <Text variant="caption" tone="secondary">
            {t("history.summary.outOf", { given: totals.given, count: totals.scheduled })}
          </Text>
        </CardLine>
        <Drawing
          width={COLUMNS * cell.width}
          height={rows.length * cell.height}
          shapes={shapesOf({ days, rows, firstColumn, cell, mark })}
        />
      </View>
    </Touchable>
  );
}

/** A line of small marks for each month, so that a year reads in a screen or two. */
export function MonthGrid({ days, rows, width, onPressDay }) {
  const cell = { width: width / COLUMNS, height: width / COLUMNS + GAP };
  return (
    <View style={styles.months}>
      <View aria-hidden style={styles.ruler}>
        {RULER.map((day) => (
          <Text key={day} variant="caption" tone="secondary" style={{ minWidth: 7 * cell.width }}>
            {day}
          </Text>
        ))}
      </View>
      {toMonths(days).map((month) => (
        <Month key={month[0].date} days={month} {...{ rows, cell, onPressDay }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  months: { gap: SPACE.m },
  ruler: { flexDirection: "row", overflow: "hidden", marginBottom: -SPACE.xs },
  month: { gap: SPACE.xs, pointerEvents: "none" },
});
