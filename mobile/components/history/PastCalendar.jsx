import { LIMITS } from "@pet-feeding-log/rules/limits";
import { FlashList } from "@shopify/flash-list";
import { monthsInYear } from "date-fns/constants";
import { getWeekOfMonth } from "date-fns/getWeekOfMonth";
import { getWeeksInMonth } from "date-fns/getWeeksInMonth";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
// The library's own list of months cannot end before December, so only its parts are used.
import DayNames, { dayNamesHeight } from "react-native-paper-dates/lib/module/Date/DayNames";
import Month, { weekSize } from "react-native-paper-dates/lib/module/Date/Month";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { deviceLocale } from "@/platform/locale";
import { firstWeekday } from "@/platform/region";
import { fromLocalDate, toLocalDate } from "@/utils/format";

const SUNDAY = 7;

/** The library numbers the months from January of its `startYear`. */
const monthIndexOf = (date) =>
  (date.slice(0, 4) - LIMITS.years.min) * monthsInYear + (date.slice(5, 7) - 1);

function weeksLeftInMonth(date, startWeekOnMonday) {
  const options = { weekStartsOn: startWeekOnMonday ? 1 : 0 };
  return getWeeksInMonth(date, options) - getWeekOfMonth(date, options);
}

/** The months up to this week, with the days `from` one date `to` another marked. */
export function PastCalendar({ from, to, today, onPressDay }) {
  const { colors } = useTheme();
  const [firstShown] = useState(monthIndexOf(from ?? today));
  const months = useMemo(() => [...Array(monthIndexOf(today) + 1).keys()], [today]);
  const validRange = useMemo(() => ({ endDate: toLocalDate(today, "23:59") }), [today]);
  const week = { locale: deviceLocale(), startWeekOnMonday: firstWeekday() !== SUNDAY };
  const futureHeight = weeksLeftInMonth(toLocalDate(today), week.startWeekOnMonday) * weekSize;
  // The library pads each month by the height of the day names, which show only once here.
  const cutOf = (index) => dayNamesHeight + (index === months.at(-1) ? futureHeight : 0);

  const renderMonth = ({ item: index }) => (
    <View style={styles.month}>
      <View style={{ marginBottom: -cutOf(index) }}>
        <Month
          {...week}
          mode="range"
          scrollMode="vertical"
          index={index}
          startYear={LIMITS.years.min}
          endYear={LIMITS.years.max}
          validRange={validRange}
          startDate={from && toLocalDate(from, "00:00")}
          endDate={to && toLocalDate(to)}
          primaryColor={colors.primary}
          selectColor={colors.primaryTint}
          roundness={RADIUS.row}
          onPressDate={(day) => onPressDay(fromLocalDate(day))}
        />
      </View>
    </View>
  );

  return (
    <>
      <DayNames {...week} />
      <FlashList
        data={months}
        renderItem={renderMonth}
        keyExtractor={String}
        initialScrollIndex={Math.max(0, Math.min(firstShown, months.at(-1)))}
      />
    </>
  );
}

const styles = StyleSheet.create({ month: { overflow: "hidden" } });
