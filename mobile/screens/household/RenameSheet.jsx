import { householdName } from "@pet-feeding-log/rules/input/fields";
import Joi from "joi";
import { SubmitButton, submitOnce } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { Sheet } from "@/components/overlays/Sheet";
import { useHousehold } from "@/hooks/queries/household";
import { useRenameHousehold } from "@/hooks/queries/membership";
import { useCloseGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { t } from "@/utils/translate";

const schema = Joi.object({ name: householdName.label(t("household.name.label")) });

export function RenameSheet({ onClose }) {
  const rename = useRenameHousehold();
  const form = useValidatedForm({
    schema,
    defaultValues: { name: useHousehold().household.name },
    async onSubmit({ name }) {
      if (!form.state.isDefaultValue) await rename(name);
      onClose();
    },
  });

  return (
    <Sheet title={t("household.name.title")} onClose={useCloseGuard(form, onClose)}>
      <form.Field name="name">
        {(field) => (
          <TextField
            field={field}
            label={t("household.name.label")}
            onSubmitEditing={() => submitOnce(form)}
          />
        )}
      </form.Field>
      <SubmitButton form={form} />
    </Sheet>
  );
}
