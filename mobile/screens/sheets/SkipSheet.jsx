import { note } from "@pet-feeding-log/rules/input/fields";
import Joi from "joi";
import { Chip, ChipRow } from "@/components/common/Chips";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { Sheet } from "@/components/overlays/Sheet";
import { useSkipMeal } from "@/hooks/queries/feedings";
import { useCloseGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { t } from "@/utils/translate";

const schema = Joi.object({ reason: note.label(t("today.skip.reason")) });

const COMMON_REASONS = Object.values(t("today.skip.reasons"));

export default function SkipSheet({ pet, meal, onClose }) {
  const skipMeal = useSkipMeal();
  const form = useValidatedForm({
    schema,
    defaultValues: { reason: "" },
    async onSubmit({ reason }) {
      await skipMeal({ meal, reason });
      onClose();
    },
  });

  return (
    <Sheet
      title={t("today.skip.title", { meal: meal.label, pet: pet.name })}
      subtitle={t("today.skip.explanation")}
      onClose={useCloseGuard(form, onClose)}
    >
      <ChipRow>
        {COMMON_REASONS.map((reason) => (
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
      <SubmitButton form={form} label={t("today.skip.confirm")} />
    </Sheet>
  );
}
