import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { StyleSheet, View } from "react-native";
import { KeepsRoom } from "@/components/common/KeepsRoom";
import { Text } from "@/components/common/Text";
import { describeHouseholdTime } from "@/components/today/wording";
import { ems, HAS_LARGE_TEXT, SPACE } from "@/constants/theme";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useIsChecking } from "@/hooks/useIsChecking";
import { formatLongDate } from "@/utils/format";
import { t } from "@/utils/translate";

function describeClock({ clockOffsetMs }) {
  if (clockOffsetMs === 0) return null;
  const gap = formatDistanceStrict(0, clockOffsetMs);
  return t(clockOffsetMs > 0 ? "today.clock.slow" : "today.clock.fast", { gap });
}

/**
 * The household's date, which gives way to "Checking…" until this phone has heard from the others.
 * It keeps room for a button beside it, so that the cards stay put when that goes.
 */
export function DayLine({ children }) {
  const context = useMealContext();
  const { calendar, now } = context;
  const isChecking = useIsChecking();
  const remarks = [describeHouseholdTime(context), describeClock(context)].filter(Boolean);

  return (
    <KeepsRoom style={styles.line}>
      <View style={styles.text}>
        <Text variant="strong" tone={isChecking ? "attention" : "secondary"} aria-live="polite">
          {isChecking ? t("today.checking") : formatLongDate(calendar.dateOf(now))}
        </Text>
        {remarks.map((remark) => (
          <Text key={remark} variant="caption" tone="secondary">
            {remark}
          </Text>
        ))}
      </View>
      {children}
    </KeepsRoom>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: HAS_LARGE_TEXT ? "wrap" : "nowrap",
    alignItems: "center",
    gap: SPACE.s,
    marginBottom: -SPACE.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: ems(9) },
});
