import { WEEKDAYS } from "@pet-feeding-log/rules/input/fields";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/common/Chips";
import { ems } from "@/constants/theme";
import { formatWeekday } from "@/utils/describeSchedule";
import { t } from "@/utils/translate";
import { errorOf, FieldFrame, useFocusOnError } from "./FieldFrame";

/** Any number of the `offered` weekdays. The `field` holds them in order, Monday being 1. */
export function WeekdaysField({ field, label, offered = WEEKDAYS }) {
  const chosen = field.state.value ?? [];
  const toggle = (weekday) =>
    field.handleChange(WEEKDAYS.filter((day) => chosen.includes(day) !== (day === weekday)));

  return (
    <FieldFrame ref={useFocusOnError(field)} label={label} error={errorOf(field)}>
      <View role="group" aria-label={label} style={styles.week}>
        {offered.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            aria-label={t("pets.weekdays.long")[weekday - 1]}
            selected={chosen.includes(weekday)}
            style={styles.day}
            onPress={() => toggle(weekday)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

// Tighter than other chips, so that a week is one line on most phones.
const styles = StyleSheet.create({
  week: { flexDirection: "row", flexWrap: "wrap", gap: 3 },
  day: { minWidth: ems(3), paddingHorizontal: 0 },
});
