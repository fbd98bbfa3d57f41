import { periodBetween } from "@pet-feeding-log/rules/history/ranges";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/overlays/Sheet";
import { SPACE } from "@/constants/theme";
import { t } from "@/utils/translate";
import { PaperTheme } from "./PaperTheme";
import { PastCalendar } from "./PastCalendar";
import { formatPeriod } from "./wording";

/** A sheet for choosing one day or a run of days. `onPick` gets them as a period. */
export default function RangePicker({ range, today, onPick, onClose }) {
  /** The days tapped so far: none, one, or both ends in either order. */
  const [tapped, setTapped] = useState([range.from, range.to].filter(Boolean));
  const [from, to] = [...tapped].sort();
  const period = from && periodBetween(from, to);
  const tap = (day) => setTapped((days) => (days.length === 1 ? [...days, day] : [day]));

  return (
    <Sheet
      isTall
      title={t("history.filter.dates")}
      subtitle={period ? formatPeriod(period, today) : t("history.filter.pickTitle")}
      onClose={onClose}
    >
      <View style={styles.calendar}>
        <PaperTheme>
          <PastCalendar {...{ from, to, today }} onPressDay={tap} />
        </PaperTheme>
      </View>
      <Button label={t("history.filter.apply")} disabled={!period} onPress={() => onPick(period)} />
    </Sheet>
  );
}

// Seven days need the whole width of a small phone.
const styles = StyleSheet.create({ calendar: { flex: 1, marginHorizontal: -SPACE.l } });
