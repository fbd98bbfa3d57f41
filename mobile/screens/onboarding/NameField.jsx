import { TextField } from "@/components/forms/TextField";
import { t } from "@/utils/translate";

/** For a form with a `displayName`. */
export const NameField = ({ form, ...props }) => (
  <form.Field name="displayName">
    {(field) => (
      <TextField
        field={field}
        label={t("onboarding.yourName")}
        hint={t("onboarding.yourNameHint")}
        autoComplete="given-name"
        autoCapitalize="words"
        {...props}
      />
    )}
  </form.Field>
);
