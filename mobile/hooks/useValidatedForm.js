import { VALIDATION } from "@pet-feeding-log/rules/input/fields";
import { revalidateLogic, useForm } from "@tanstack/react-form";
import { useMemo, useState } from "react";
import { describeError } from "@/utils/describeError";

/**
 * A TanStack form on a joi schema. Errors show after the first attempt to save, then follow the
 * typing. `onSubmit` gets trimmed, converted values. If it throws, what was typed stays, and
 * the `SubmitButton` says why unless there is an `onError`.
 */
export function useValidatedForm({ schema, defaultValues, onSubmit, onError }) {
  // Fixed at first, so that another phone's edit never replaces what is being typed.
  const [firstValues] = useState(defaultValues);
  const validator = useMemo(() => schema.prefs({ ...VALIDATION, abortEarly: false }), [schema]);

  return useForm({
    defaultValues: firstValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validator },
    async onSubmit({ value, formApi }) {
      try {
        await onSubmit(validator.validate(value).value);
      } catch (error) {
        if (onError) onError(error);
        else formApi.setErrorMap({ onServer: describeError(error) });
      }
    },
  });
}
