import { LIMITS } from "@pet-feeding-log/rules/limits";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Section } from "@/components/common/Page";
import { errorOf, FieldPair, HALF } from "@/components/forms/FieldFrame";
import { PickerField } from "@/components/forms/PickerField";
import { TextField } from "@/components/forms/TextField";
import { ems, SPACE } from "@/constants/theme";
import { t } from "@/utils/translate";
import { suggestSlot } from "./petForm";

/** Few people change the window, so it is one line until it is asked for. */
function WindowField({ field, ...names }) {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen || errorOf(field)) {
    return (
      <TextField field={field} inputMode="numeric" autoFocus style={styles.window} {...names} />
    );
  }
  const summary = t("pets.editor.slot.windowSummary", { minutes: field.state.value });
  return (
    <Button
      label={summary}
      icon="pencil"
      kind="plain"
      tone="secondary"
      style={styles.summary}
      onPress={() => setIsOpen(true)}
    />
  );
}

function SlotEditor({ form, index, onRemove }) {
  const number = index + 1;
  const names = (key) => {
    const label = t(`pets.editor.slot.${key}`);
    return { label, "aria-label": t("pets.editor.slot.numbered", { number, field: label }) };
  };

  return (
    <View style={styles.slot}>
      <FieldPair>
        <form.Field name={`slots[${index}].label`}>
          {(field) => <TextField field={field} style={styles.label} {...names("label")} />}
        </form.Field>
        <form.Field name={`slots[${index}].timeOfDay`}>
          {(field) => <PickerField field={field} mode="time" style={HALF} {...names("time")} />}
        </form.Field>
      </FieldPair>
      <View style={styles.foot}>
        <form.Field name={`slots[${index}].windowMinutes`}>
          {(field) => <WindowField field={field} {...names("window")} />}
        </form.Field>
        {onRemove && (
          <IconButton
            label={t("pets.editor.slot.remove", { number })}
            icon="delete"
            onPress={onRemove}
          />
        )}
      </View>
    </View>
  );
}

export function SlotsEditor({ form, hint }) {
  return (
    <form.Field name="slots" mode="array">
      {(slots) => (
        <Section title={t("pets.editor.meals")} hint={hint}>
          <Card>
            {slots.state.value.map(({ id }, index, all) => (
              <SlotEditor
                key={id}
                form={form}
                index={index}
                onRemove={all.length > 1 && (() => slots.removeValue(index))}
              />
            ))}
          </Card>
          {slots.state.value.length < LIMITS.slotsPerPet && (
            <Button
              label={t("pets.editor.slot.add")}
              icon="plus"
              kind="plain"
              onPress={() => slots.pushValue(suggestSlot(form.state.values.slots))}
            />
          )}
        </Section>
      )}
    </form.Field>
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: SPACE.m, paddingTop: SPACE.m },
  label: { ...HALF, flexBasis: ems(7) },
  foot: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: -SPACE.m,
  },
  window: { flex: 1, marginTop: SPACE.m },
  summary: { flexShrink: 1, paddingHorizontal: 0 },
});
