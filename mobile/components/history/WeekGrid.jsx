import { addDays, datesBetween } from "@pet-feeding-log/rules/time/dates";
import { daysInWeek } from "date-fns/constants";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { SPACE } from "@/constants/theme";
import { firstWeekday } from "@/platform/region";
import { formatLongDate } from "@/utils/format";
import { t } from "@/utils/translate";
import { Drawing } from "./Drawing";
import { columnInWeek, dayOfMonth, shapesOf, toWeeks } from "./grid";
import { describeFigure, describeOutcome, formatAs } from "./wording";

const ROW_HEIGHT = 22;
const MARK = { width: 18, height: 18 };
const LABEL_SHARE = 0.24;

function describeDay({ date, meals, extras, isAway }) {
  const outcomes = meals.map((meal) =>
    t("history.labelled", { label: meal.label, value: describeOutcome(meal) }),
  );
  const extra = extras.length > 0 ? [describeFigure({ mark: "extra", count: extras.length })] : [];
  const away = isAway ? [t("history.summary.away")] : [];
  return [formatLongDate(date), ...away, ...outcomes, ...extra].join(". ");
}

function Week({ days, rows: everyRow, cell, labelWidth, onPressDay }) {
  // Rows that are not named are known by their place, so only named ones can be left out.
  const rows = everyRow.filter(({ markOn }) => labelWidth === 0 || days.some(markOn));
  const firstColumn = columnInWeek(days[0], firstWeekday());
  const height = rows.length * cell.height;
  const months = [...new Set(days.map(({ date }) => formatAs("shortMonth", date)))].join("–");
  return (
    <View>
      {labelWidth === 0 && <Text variant="label">{months}</Text>}
      <View style={styles.line}>
        {labelWidth > 0 && (
          <View aria-hidden style={{ width: labelWidth }}>
            <Text variant="label" numberOfLines={1}>
              {months}
            </Text>
            {rows.map(({ key, label }) => (
              <Text
                key={key}
                variant="caption"
                tone="secondary"
                numberOfLines={1}
                style={styles.rowLabel}
              >
                {label}
              </Text>
            ))}
          </View>
        )}
        <View style={styles.marks}>
          <Drawing
            width={daysInWeek * cell.width}
            height={height}
            shapes={shapesOf({ days, rows, firstColumn, cell, mark: MARK })}
          />
        </View>
        <View style={{ width: firstColumn * cell.width }} />
        {days.map((day) => (
          <Touchable
            key={day.date}
            aria-label={describeDay(day)}
            style={[styles.day, { width: cell.width, paddingBottom: height }]}
            onPress={() => onPressDay(day.date)}
          >
            <Text variant="label" centered>
              {dayOfMonth(day)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** Up to a few weeks, large enough to tap one day. With `hasLabels`, rows are named beside it. */
export function WeekGrid({ days, rows, width, hasLabels, onPressDay }) {
  const labelWidth = hasLabels ? width * LABEL_SHARE : 0;
  const cell = { width: (width - labelWidth) / daysInWeek, height: ROW_HEIGHT };
  const weekStart = addDays(days[0].date, -columnInWeek(days[0], firstWeekday()));
  return (
    <View style={styles.weeks}>
      <View aria-hidden style={[styles.line, styles.weekdays, { paddingLeft: labelWidth }]}>
        {datesBetween(weekStart, addDays(weekStart, daysInWeek - 1)).map((date) => (
          <Text key={date} variant="caption" tone="secondary" centered style={styles.weekday}>
            {formatAs("weekday", date)}
          </Text>
        ))}
      </View>
      {toWeeks(days, firstWeekday()).map((week) => (
        <Week key={week[0].date} days={week} {...{ rows, cell, labelWidth, onPressDay }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weeks: { gap: SPACE.m },
  line: { flexDirection: "row" },
  weekdays: { marginBottom: -SPACE.s },
  weekday: { flex: 1 },
  rowLabel: { height: ROW_HEIGHT, paddingTop: 2 },
  marks: { position: "absolute", right: 0, bottom: 0, pointerEvents: "none" },
  day: { minWidth: 0, minHeight: 0 },
});
