import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/common/Button";
import { Stack } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { Toggle } from "@/components/common/Toggle";
import { FieldPair, HALF } from "@/components/forms/FieldFrame";
import { ServingsFields } from "@/components/forms/ServingsFields";
import { TextField } from "@/components/forms/TextField";
import { ems } from "@/constants/theme";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { SlotSheet } from "@/screens/schedules/SlotSheet";
import { RepeatFields, TimeField } from "@/screens/schedules/TimingFields";
import { toSlot } from "@/screens/schedules/timingForm";
import { t } from "@/utils/translate";
import { mealSchema, valuesOfMeal } from "./petForm";

/** Few people change the window, so it is one line until it is asked for. */
function WindowField({ field }) {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) {
    return <TextField field={field} label={t("pets.meal.window")} inputMode="numeric" autoFocus />;
  }
  return (
    <Button
      label={t("pets.meal.windowSummary", { minutes: field.state.value })}
      icon="pencil"
      kind="plain"
      tone="secondary"
      style={styles.summary}
      onPress={() => setIsOpen(true)}
    />
  );
}

function FeederField({ field }) {
  const label = t("pets.meal.automatic");
  return (
    <Row
      title={label}
      detail={t("pets.meal.automaticHint")}
      trailing={<Toggle label={label} value={field.state.value} onChange={field.handleChange} />}
      style={styles.flush}
    />
  );
}

/** Everything about one meal. `foods` are those to offer for its servings. */
export function MealEditorSheet({ slot, others, isNew, foods, onDone, ...sheet }) {
  const form = useValidatedForm({
    schema: useMemo(() => mealSchema(others), [others]),
    defaultValues: () => valuesOfMeal(slot),
    onSubmit: (values) => onDone(toSlot(values)),
  });

  return (
    <SlotSheet
      form={form}
      title={isNew ? t("pets.meal.add") : t("pets.meal.edit", { label: slot.label })}
      removeLabel={t("pets.meal.remove")}
      {...sheet}
    >
      <Stack>
        <FieldPair>
          <form.Field name="label">
            {(field) => (
              <TextField field={field} label={t("pets.meal.label")} style={styles.label} />
            )}
          </form.Field>
          <TimeField form={form} style={HALF} />
        </FieldPair>
        <RepeatFields form={form} />
        <ServingsFields
          form={form}
          name="servings"
          foods={foods}
          firstLabel={t("pets.meal.addServing")}
        />
        <form.Field name="windowMinutes">{(field) => <WindowField field={field} />}</form.Field>
        <form.Field name="automatic">{(field) => <FeederField field={field} />}</form.Field>
      </Stack>
    </SlotSheet>
  );
}

const styles = StyleSheet.create({
  label: { ...HALF, flexBasis: ems(7) },
  summary: { alignSelf: "flex-start", maxWidth: "100%", paddingHorizontal: 0 },
  flush: { paddingHorizontal: 0 },
});
