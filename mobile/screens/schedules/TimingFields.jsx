import { useStore } from "@tanstack/react-form";
import { StyleSheet } from "react-native";
import { Stack } from "@/components/common/Page";
import { AddLink } from "@/components/forms/AddLink";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { ListItemFrame } from "@/components/forms/ListItemFrame";
import { PickerField } from "@/components/forms/PickerField";
import { TextField } from "@/components/forms/TextField";
import { WeekdaysField } from "@/components/forms/WeekdaysField";
import { SPACE } from "@/constants/theme";
import { t } from "@/utils/translate";
import { suggestOtherTime, weekdaysOf } from "./timingForm";

const REPEATS = ["daily", "weekly", "interval"].map((value) => ({
  value,
  label: t(`pets.timing.repeats.${value}`),
}));

export const TimeField = ({ form, name = "timeOfDay", style }) => (
  <form.Field name={name}>
    {(field) => (
      <PickerField field={field} mode="time" label={t("pets.timing.time")} style={style} />
    )}
  </form.Field>
);

function OtherTimes({ form, values }) {
  const next = suggestOtherTime(values);
  return (
    <>
      {values.otherTimes.map((_other, index) => (
        <ListItemFrame
          key={index}
          title={t("pets.timing.otherTime", { number: index + 1 })}
          onRemove={() => form.removeFieldValue("otherTimes", index)}
        >
          <form.Field name={`otherTimes[${index}].days`}>
            {(field) => (
              <WeekdaysField
                field={field}
                label={t("pets.timing.on")}
                offered={weekdaysOf(values)}
              />
            )}
          </form.Field>
          <TimeField form={form} name={`otherTimes[${index}].timeOfDay`} />
        </ListItemFrame>
      ))}
      {next && (
        <AddLink
          label={t("pets.timing.addOtherTime")}
          onPress={() => form.pushFieldValue("otherTimes", next)}
        />
      )}
    </>
  );
}

/** Which days a meal or a dose falls on, for a form with `timingKeys`. */
export function RepeatFields({ form }) {
  const values = useStore(form.store, (state) => state.values);
  return (
    <Stack style={styles.fields}>
      <form.Field name="repeat">
        {(field) => <ChoiceField field={field} label={t("pets.timing.repeat")} options={REPEATS} />}
      </form.Field>
      {values.repeat === "weekly" && (
        <form.Field name="days">
          {(field) => <WeekdaysField field={field} label={t("pets.timing.days")} />}
        </form.Field>
      )}
      {values.repeat === "interval" ? (
        <form.Field name="everyDays">
          {(field) => (
            <TextField
              field={field}
              label={t("pets.timing.everyDays")}
              hint={t("pets.timing.everyDaysHint")}
              inputMode="numeric"
            />
          )}
        </form.Field>
      ) : (
        <OtherTimes form={form} values={values} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.m },
});
