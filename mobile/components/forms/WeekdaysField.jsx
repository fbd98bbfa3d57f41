import { WEEKDAYS } from "@pet-feeding-log/rules/input/fields";
import { Chip, ChipRow } from "@/components/common/Chips";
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
      <ChipRow role="group" aria-label={label}>
        {offered.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            aria-label={t("pets.weekdays.long")[weekday - 1]}
            selected={chosen.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
