import { useState } from "react";
import { Section } from "@/components/common/Page";
import { AddLink } from "@/components/forms/AddLink";
import { TextField } from "@/components/forms/TextField";
import { t } from "@/utils/translate";

/** One line, until the pet has a vet or one is being added. */
export function VetEditor({ form }) {
  const { vetName, vetPhone } = form.options.defaultValues;
  const hadVet = Boolean(vetName || vetPhone);
  const [isOpen, setIsOpen] = useState(hadVet);
  if (!isOpen) return <AddLink label={t("pets.editor.addVet")} onPress={() => setIsOpen(true)} />;

  return (
    <Section title={t("pets.editor.vet")}>
      <form.Field name="vetName">
        {(field) => (
          <TextField
            field={field}
            label={t("pets.editor.vetName")}
            autoCapitalize="words"
            autoFocus={!hadVet}
          />
        )}
      </form.Field>
      <form.Field name="vetPhone">
        {(field) => <TextField field={field} label={t("pets.editor.vetPhone")} inputMode="tel" />}
      </form.Field>
    </Section>
  );
}
