import { periodBetween } from "@pet-feeding-log/rules/history/ranges";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-paper-dates";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/overlays/Sheet";
import { SPACE } from "@/constants/theme";
import { deviceLocale } from "@/platform/locale";
import { fromLocalDate, toLocalDate } from "@/utils/format";
import { t } from "@/utils/translate";
import { formatPeriod } from "./wording";

/** A calendar for one day or a run of days. `onPick` gets them as a period. */
export default function RangePicker({ range: { from, to }, today, onPick, onClose }) {
  const [picked, setPicked] = useState({
    startDate: from && toLocalDate(from, "00:00"),
    endDate: to && toLocalDate(to),
  });
  const validRange = useMemo(
    () => ({ startDate: new Date(LIMITS.years.min, 0), endDate: toLocalDate(today, "23:59") }),
    [today],
  );
  const ends = [picked.startDate, picked.endDate].filter(Boolean).map(fromLocalDate);
  const period = ends.length > 0 && periodBetween(...ends);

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
          startWeekOnMonday
          validRange={validRange}
          onChange={setPicked}
          {...picked}
        />
      </View>
      <Button label={t("history.filter.apply")} disabled={!period} onPress={() => onPick(period)} />
    </Sheet>
  );
}

// Seven days need the whole width of a small phone.
const styles = StyleSheet.create({ calendar: { flex: 1, marginHorizontal: -SPACE.l } });
