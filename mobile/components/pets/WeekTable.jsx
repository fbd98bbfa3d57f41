import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { ems, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { formatDay } from "@/utils/format";
import { t } from "@/utils/translate";

function Day({ date, isAway, lines, today }) {
  const isEmpty = lines.length === 0;
  const words = isEmpty ? [t(isAway ? "pets.week.away" : "pets.week.nothing")] : lines;
  return (
    <View role="listitem" style={styles.day}>
      <Text variant="label" tone="secondary" style={styles.date}>
        {formatDay(date, today)}
      </Text>
      <View style={styles.lines}>
        {words.map((line, index) => (
          <Text key={index} variant="caption" tone={isEmpty ? "secondary" : "text"}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** What falls on each of the `days`, which are `{ date, isAway, lines }`. */
export function WeekTable({ days, today }) {
  const { colors } = useTheme();
  const title = t("pets.week.title");
  return (
    <View style={[styles.table, { backgroundColor: colors.muted }]}>
      <Text variant="strong">{title}</Text>
      <View role="list" aria-label={title} style={styles.days}>
        {days.map((day) => (
          <Day key={day.date} {...day} today={today} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS.card },
  days: { gap: SPACE.s },
  day: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.s },
  date: { minWidth: ems(5.5) },
  lines: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: ems(8),
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.m,
  },
});
