import { offsetAt } from "@pet-feeding-log/rules/time/zones";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { ems, SPACE, TOUCH_TARGET } from "@/constants/theme";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useClockGapMinutes } from "@/hooks/queries/sync";
import { formatLongDate, formatTime, formatZone } from "@/utils/format";
import { t } from "@/utils/translate";

const TOLERATED_CLOCK_GAP_MINUTES = 5;

/**
 * The household's date, and a quiet word if this phone's clock says something else. It keeps room
 * for a button beside it, so that the cards stay put under a finger when that goes.
 */
export function DayLine({ children }) {
  const { calendar, now } = useMealContext();
  const minutes = Math.abs(useClockGapMinutes());
  const { date, time } = calendar.wallClockOf(now);
  const zone = calendar.zoneAt(now);
  const isAbroad = offsetAt(zone, now) !== -new Date(now).getTimezoneOffset() * 60_000;

  const remarks = [
    isAbroad && t("today.householdTime", { zone: formatZone(zone), time: formatTime(time) }),
    minutes > TOLERATED_CLOCK_GAP_MINUTES && t("today.clockIsOff", { minutes }),
  ].filter(Boolean);

  return (
    <View style={styles.line}>
      <View style={styles.text}>
        <Text variant="strong" tone="secondary">
          {formatLongDate(date)}
        </Text>
        {remarks.map((remark) => (
          <Text key={remark} variant="caption" tone="secondary">
            {remark}
          </Text>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: SPACE.s,
    minHeight: TOUCH_TARGET,
    marginTop: -SPACE.l,
    marginBottom: -SPACE.s,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: ems(10) },
});
