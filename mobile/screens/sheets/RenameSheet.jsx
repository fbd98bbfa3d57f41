import Joi from "joi";
import { useMemo } from "react";
import { SubmitButton, submitOnce } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { Sheet } from "@/components/overlays/Sheet";
import { useCloseGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";

/** Edits one `name`, which must pass the joi `rule`. */
export function RenameSheet({ title, label, rule, name: current, onRename, onClose }) {
  const schema = useMemo(() => Joi.object({ name: rule.label(label) }), [rule, label]);
  const form = useValidatedForm({
    schema,
    defaultValues: { name: current },
    async onSubmit({ name }) {
      if (!form.state.isDefaultValue) await onRename(name);
      onClose();
    },
  });

  return (
    <Sheet title={title} onClose={useCloseGuard(form, onClose)}>
      <form.Field name="name">
        {(field) => (
          <TextField field={field} label={label} onSubmitEditing={() => submitOnce(form)} />
        )}
      </form.Field>
      <SubmitButton form={form} />
    </Sheet>
  );
}
