import { activeSlots } from "@pet-feeding-log/rules/schedule/slots";
import { useState } from "react";
import { Text } from "@/components/common/Text";
import { Page } from "@/components/common/Page";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { useHousehold, useIsPro, usePet } from "@/hooks/queries/household";
import { useSaveReminderRules } from "@/hooks/queries/reminders";
import { showToast } from "@/hooks/store/overlays";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { PetGone } from "@/screens/pets/PetGone";
import { NeedsPro } from "@/screens/pro/NeedsPro";
import { t } from "@/utils/translate";
import { RuleEditor } from "./RuleEditor";
import { ruleOf, rulesSchema, valuesOfRule } from "./ruleForm";

function RulesForm({ pet }) {
  const household = useHousehold();
  const saveRules = useSaveReminderRules();
  // Edits are measured against the rules as they were shown, so they never undo another phone's.
  const [slots] = useState(() => activeSlots(pet).filter((slot) => !slot.automatic));
  const [originals] = useState(() => slots.map((slot) => ruleOf(slot, household)));

  const form = useValidatedForm({
    schema: rulesSchema,
    defaultValues: () => ({ rules: originals.map(valuesOfRule) }),
    async onSubmit({ rules }) {
      await saveRules({ originals, rules });
      showToast(t("reminders.rules.saved"));
      leave();
    },
  });
  const leave = useLeaveGuard(form);

  return (
    <Page footer={<SubmitButton form={form} />}>
      <Text tone="secondary">{t("reminders.rules.intro", { pet: pet.name })}</Text>
      {activeSlots(pet).some((slot) => slot.automatic) && (
        <Text tone="secondary">{t("reminders.rules.feeder")}</Text>
      )}
      {slots.map((slot, index) => (
        <RuleEditor key={slot.id} form={form} index={index} slot={slot} />
      ))}
    </Page>
  );
}

export default function ReminderRulesScreen({ route }) {
  const pet = usePet(route.params.petId);
  const isPro = useIsPro();
  if (!pet) return <PetGone />;
  return isPro ? <RulesForm pet={pet} /> : <NeedsPro words="reminders.rules.needsPro" />;
}
