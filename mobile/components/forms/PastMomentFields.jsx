import { date, timeOfDay } from "@pet-feeding-log/rules/input/fields";
import { FieldPair, HALF } from "@/components/forms/FieldFrame";
import { PickerField } from "@/components/forms/PickerField";
import { t } from "@/utils/translate";

/** Joi keys for a `date` and a `time` picked by hand, which together cannot be in the future. */
export function pastMomentKeys(calendar) {
  const required = { "string.empty": t("common.fields.required") };
  return {
    date: date.label(t("common.fields.date")).messages(required),
    time: timeOfDay.label(t("common.fields.time")).custom((time, { state, message }) => {
      const picked = state.ancestors[0].date;
      const isFuture =
        !date.validate(picked).error && calendar.instantOf(picked, time) > Date.now();
      return isFuture ? message(t("common.inTheFuture")) : time;
    }),
  };
}

export function PastMomentFields({ form }) {
  return (
    <FieldPair>
      {["date", "time"].map((mode) => (
        <form.Field key={mode} name={mode}>
          {(field) => (
            <PickerField
              field={field}
              mode={mode}
              label={t(`common.fields.${mode}`)}
              style={HALF}
            />
          )}
        </form.Field>
      ))}
    </FieldPair>
  );
}
