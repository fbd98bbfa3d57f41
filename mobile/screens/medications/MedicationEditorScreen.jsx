import { useNavigation } from "@react-navigation/native";
import { useStore } from "@tanstack/react-form";
import { useState } from "react";
import { Button } from "@/components/common/Button";
import { Page, Section, Stack } from "@/components/common/Page";
import { DeleteButton } from "@/components/forms/DeleteButton";
import { PickerField } from "@/components/forms/PickerField";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useDeleteMedication, useSaveMedication } from "@/hooks/queries/medications";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { t } from "@/utils/translate";
import { DosesEditor } from "./DosesEditor";
import { medicationSchema, newMedicationValues, valuesOfMedication } from "./medicationForm";
import { MedicationGate } from "./MedicationGate";

function CourseEditor({ form }) {
  const hasEnd = useStore(form.store, ({ values }) => values.endDate !== "");
  return (
    <Section title={t("medications.editor.course")}>
      {["startDate", "endDate"].map((name) => (
        <form.Field key={name} name={name}>
          {(field) => (
            <PickerField
              field={field}
              mode="date"
              label={t(`medications.editor.${name}`)}
              hint={name === "endDate" ? t("medications.editor.endHint") : undefined}
            />
          )}
        </form.Field>
      ))}
      {hasEnd && (
        <Button
          label={t("medications.editor.clearEnd")}
          kind="plain"
          onPress={() => form.setFieldValue("endDate", "")}
        />
      )}
    </Section>
  );
}

function MedicationEditor({ pet, medication }) {
  const navigation = useNavigation();
  const { calendar, now } = useMealContext();
  // Edits are measured against the medication as it was shown, so they never undo another phone's.
  const [original] = useState(medication);
  const saveMedication = useSaveMedication();
  const deleteMedication = useDeleteMedication();

  const form = useValidatedForm({
    schema: medicationSchema,
    defaultValues: () =>
      original ? valuesOfMedication(original) : newMedicationValues(pet.id, calendar.dateOf(now)),
    async onSubmit(values) {
      await saveMedication({ original, values });
      leave();
    },
  });
  const leave = useLeaveGuard(form);

  function remove() {
    deleteMedication(medication.id);
    leave(() => navigation.popTo("Medications", { petId: pet.id }));
  }

  return (
    <Page footer={<SubmitButton form={form} />}>
      <Stack>
        <form.Field name="name">
          {(field) => (
            <TextField field={field} label={t("medications.editor.name")} autoCorrect={false} />
          )}
        </form.Field>
        <form.Field name="dose">
          {(field) => (
            <TextField
              field={field}
              label={t("medications.editor.dose")}
              hint={t("medications.editor.doseHint")}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.Field>
      </Stack>
      <DosesEditor form={form} pet={pet} medication={medication} />
      <CourseEditor form={form} />
      {original && (
        <DeleteButton
          label={t("medications.editor.delete")}
          question={{
            title: t("medications.editor.deleteTitle", { medication: medication.name }),
            message: t("medications.editor.deleteMessage"),
          }}
          onDelete={remove}
        />
      )}
    </Page>
  );
}

export default function MedicationEditorScreen({ route }) {
  return (
    <MedicationGate {...route.params}>
      {(found) => <MedicationEditor key={found.medication?.id} {...found} />}
    </MedicationGate>
  );
}
