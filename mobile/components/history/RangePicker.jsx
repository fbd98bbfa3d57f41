import { periodBetween } from "@pet-feeding-log/rules/history/ranges";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { addDays } from "@pet-feeding-log/rules/time/dates";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-paper-dates";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/overlays/Sheet";
import { SPACE } from "@/constants/theme";
import { deviceLocale } from "@/platform/locale";
import { firstWeekday } from "@/platform/region";
import { fromLocalDate, toLocalDate } from "@/utils/format";
import { t } from "@/utils/translate";
import { formatPeriod } from "./wording";

/** The calendar opens on the month of this many days ago, so that most of what shows is past. */
const DAYS_IN_VIEW = 21;

const SUNDAY = 7;

/** A calendar for one day or a run of days. `onPick` gets them as a period. */
export default function RangePicker({ range, today, onPick, onClose }) {
  /** The days tapped so far: none, one, or both ends in either order. */
  const [tapped, setTapped] = useState([range.from, range.to].filter(Boolean));
  const [from, to] = [...tapped].sort();
  const period = from && periodBetween(from, to);
  const validRange = useMemo(
    () => ({ startDate: new Date(LIMITS.years.min, 0), endDate: toLocalDate(today, "23:59") }),
    [today],
  );

  // The library would start a new range at a tap before the first, so only the tapped day is taken.
  function tap({ startDate, endDate }) {
    const day = fromLocalDate(endDate ?? startDate);
    setTapped((days) => (days.length === 1 ? [...days, day] : [day]));
  }

  // The library's own modal has unlabelled fields and no name, so only its calendar is used.
  return (
    <Sheet
      isTall
      title={t("history.filter.dates")}
      subtitle={period ? formatPeriod(period, today) : t("history.filter.pickTitle")}
      onClose={onClose}
    >
      <View style={styles.calendar}>
        <Calendar
          mode="range"
          locale={deviceLocale()}
          startWeekOnMonday={firstWeekday() !== SUNDAY}
          validRange={validRange}
          startYear={LIMITS.years.min}
          endYear={Number(today.slice(0, 4))}
          date={toLocalDate(addDays(today, -DAYS_IN_VIEW))}
          startDate={from && toLocalDate(from, "00:00")}
          endDate={to && toLocalDate(to)}
          onChange={tap}
        />
      </View>
      <Button label={t("history.filter.apply")} disabled={!period} onPress={() => onPick(period)} />
    </Sheet>
  );
}

// Seven days need the whole width of a small phone.
const styles = StyleSheet.create({ calendar: { flex: 1, marginHorizontal: -SPACE.l } });
