import { note } from "@pet-feeding-log/rules/input/fields";
import Joi from "joi";
import { Chip, ChipRow } from "@/components/common/Chips";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { Sheet } from "@/components/overlays/Sheet";
import { useSkipMeal, useWithholdDose } from "@/hooks/queries/entries";
import { usePet } from "@/hooks/queries/household";
import { useCloseGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { t } from "@/utils/translate";

const schema = Joi.object({ reason: note.label(t("today.skip.reason")) });

/** Asks why a meal or a dose is left out on purpose. `words` is the locale key of its wording. */
function ReasonSheet({ words, what, petId, onConfirm, onClose }) {
  const pet = usePet(petId);
  const form = useValidatedForm({
    schema,
    defaultValues: { reason: "" },
    async onSubmit({ reason }) {
      await onConfirm(reason);
      onClose();
    },
  });

  return (
    <Sheet
      title={t(`${words}.title`, { what, pet: pet.name })}
      subtitle={t("today.skip.explanation")}
      onClose={useCloseGuard(form, onClose)}
    >
      <ChipRow>
        {Object.values(t(`${words}.reasons`)).map((reason) => (
          <Chip key={reason} label={reason} onPress={() => form.setFieldValue("reason", reason)} />
        ))}
      </ChipRow>
      <form.Field name="reason">
        {(field) => (
          <TextField
            field={field}
            label={t("today.skip.reason")}
            hint={t("today.skip.reasonHint")}
          />
        )}
      </form.Field>
      <SubmitButton form={form} label={t(`${words}.confirm`)} />
    </Sheet>
  );
}

export function SkipSheet({ meal, ...props }) {
  const skipMeal = useSkipMeal();
  const skip = (reason) => skipMeal({ meal, reason });
  return <ReasonSheet words="today.skip" what={meal.label} onConfirm={skip} {...props} />;
}

export function WithholdSheet({ medication, dose, ...props }) {
  const withholdDose = useWithholdDose();
  const withhold = (reason) => withholdDose({ medication, dose, reason });
  return (
    <ReasonSheet words="today.withhold" what={medication.name} onConfirm={withhold} {...props} />
  );
}
