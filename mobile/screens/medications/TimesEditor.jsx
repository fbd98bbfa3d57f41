import { LIMITS } from "@pet-feeding-log/rules/limits";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "@/components/common/Button";
import { Section } from "@/components/common/Page";
import { PickerField } from "@/components/forms/PickerField";
import { SPACE } from "@/constants/theme";
import { t } from "@/utils/translate";
import { suggestTime } from "./medicationForm";

function TimeEditor({ form, index, onRemove }) {
  const number = index + 1;
  const label = t("medications.editor.numberedTime", { number });
  return (
    <View style={styles.line}>
      <form.Field name={`times[${index}]`}>
        {(field) => <PickerField field={field} mode="time" label={label} style={styles.time} />}
      </form.Field>
      {onRemove && (
        <IconButton
          label={t("medications.editor.removeTime", { number })}
          icon="delete"
          onPress={onRemove}
        />
      )}
    </View>
  );
}

export function TimesEditor({ form, hint }) {
  return (
    <form.Field name="times" mode="array">
      {(times) => (
        <Section title={t("medications.editor.times")} hint={hint}>
          {times.state.value.map((_time, index, all) => (
            <TimeEditor
              key={index}
              form={form}
              index={index}
              onRemove={all.length > 1 && (() => times.removeValue(index))}
            />
          ))}
          {times.state.value.length < LIMITS.timesPerMedication && (
            <Button
              label={t("medications.editor.addTime")}
              icon="plus"
              kind="plain"
              onPress={() => times.pushValue(suggestTime(form.state.values.times))}
            />
          )}
        </Section>
      )}
    </form.Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  time: { flex: 1 },
});
