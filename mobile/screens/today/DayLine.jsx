import { daysToFeedTogether } from "@pet-feeding-log/rules/meals/petDay";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { describeHouseholdTime } from "@/components/today/wording";
import { ems, HAS_LARGE_TEXT, RADIUS, SPACE, TOUCH_TARGET } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { tapFed } from "@/hooks/queries/feedings";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useIsChecking } from "@/hooks/useIsChecking";
import { formatList, formatLongDate } from "@/utils/format";
import { t } from "@/utils/translate";

function FedAllButton({ pets }) {
  const { colors } = useTheme();
  const names = formatList(pets.map((pet) => pet.name));
  return (
    <Touchable
      aria-label={t("today.fedAll")}
      accessibilityHint={t("today.fedAllHint", { pets: names })}
      style={[styles.fedAll, { backgroundColor: colors.primaryTint }]}
      onPress={() => tapFed(pets)}
    >
      <Text variant="strong" tone="primary">
        {t("today.fedAll")}
      </Text>
      <Text variant="small" tone="primary" centered>
        {names}
      </Text>
    </Touchable>
  );
}

function describeClock({ clockOffsetMs }) {
  if (clockOffsetMs === 0) return null;
  const gap = formatDistanceStrict(0, clockOffsetMs);
  return t(clockOffsetMs > 0 ? "today.clock.slow" : "today.clock.fast", { gap });
}

/**
 * The household's date, which gives way to "Checking…" until this phone has heard from the others.
 * It keeps room for "Fed all" among `days`, so that the cards stay put when that goes.
 */
export function DayLine({ days = [] }) {
  const context = useMealContext();
  const { calendar, now } = context;
  const isChecking = useIsChecking();
  const remarks = [describeHouseholdTime(context), describeClock(context)].filter(Boolean);
  const together = daysToFeedTogether(days, now).map((day) => day.pet);

  return (
    <View style={styles.line}>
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
      {together.length > 1 && <FedAllButton pets={together} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: HAS_LARGE_TEXT ? "wrap" : "nowrap",
    alignItems: "center",
    gap: SPACE.s,
    minHeight: TOUCH_TARGET,
    marginBottom: -SPACE.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: ems(9) },
  fedAll: {
    alignItems: "center",
    justifyContent: "center",
    maxWidth: HAS_LARGE_TEXT ? "100%" : "60%",
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
  },
});
