import { useStore } from "@tanstack/react-form";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { t } from "@/utils/translate";

/** For the keyboard's return key too. A second press while saving does nothing. */
export const submitOnce = (form) => form.state.isSubmitting || form.handleSubmit();

export function SubmitButton({ form, label = t("common.save"), ...props }) {
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  // Not a toast, which a sheet or the keyboard would cover.
  const failure = useStore(form.store, (state) => state.errorMap.onServer);
  return (
    <>
      {failure && (
        <Text role="alert" tone="error">
          {failure}
        </Text>
      )}
      <Button label={label} busy={isSubmitting} onPress={() => submitOnce(form)} {...props} />
    </>
  );
}
