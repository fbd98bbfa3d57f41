import { date } from "@pet-feeding-log/rules/input/fields";
import { addDays } from "@pet-feeding-log/rules/time/dates";
import Joi from "joi";
import { Stack } from "@/components/common/Page";
import { DeleteButton } from "@/components/forms/DeleteButton";
import { FieldPair, HALF } from "@/components/forms/FieldFrame";
import { PickerField } from "@/components/forms/PickerField";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { Sheet } from "@/components/overlays/Sheet";
import { useRemoveAway, useSaveAway } from "@/hooks/queries/pets";
import { showToast } from "@/hooks/store/overlays";
import { useCloseGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { describeSpan } from "@/utils/describeSchedule";
import { t } from "@/utils/translate";

const day = (name) =>
  date.label(t(`pets.away.${name}`)).messages({ "string.empty": t("common.fields.required") });

const schema = Joi.object({
  from: day("from"),
  until: day("until").custom((until, { state, message }) =>
    until < state.ancestors[0].from ? message(t("pets.away.backwards")) : until,
  ),
});

/** Adds days away, or with a `span` changes those. */
export function AwaySheet({ pet, span, today, onClose }) {
  const saveAway = useSaveAway();
  const removeAway = useRemoveAway();
  const tomorrow = addDays(today, 1);

  const form = useValidatedForm({
    schema,
    defaultValues: span ?? { from: tomorrow, until: tomorrow },
    async onSubmit(changed) {
      await saveAway({ petId: pet.id, added: changed, removed: span });
      onClose();
      showToast(t("pets.away.saved", { pet: pet.name, span: describeSpan(changed, today) }));
    },
  });

  // Otherwise the last day's picker would open before a stay that is weeks ahead.
  function keepLastDayAfter({ value: from }) {
    if (from > form.getFieldValue("until")) form.setFieldValue("until", from);
  }
  const listeners = { from: { onChange: keepLastDayAfter } };

  function remove() {
    removeAway({ petId: pet.id, removed: span });
    onClose();
  }

  return (
    <Sheet
      title={t("pets.away.sheetTitle", { pet: pet.name })}
      subtitle={t("pets.away.message")}
      onClose={useCloseGuard(form, onClose)}
    >
      <Stack>
        <FieldPair>
          {["from", "until"].map((name) => (
            <form.Field key={name} name={name} listeners={listeners[name]}>
              {(field) => (
                <PickerField
                  field={field}
                  mode="date"
                  label={t(`pets.away.${name}`)}
                  style={HALF}
                />
              )}
            </form.Field>
          ))}
        </FieldPair>
        <SubmitButton form={form} />
        {span && <DeleteButton label={t("pets.away.remove")} onDelete={remove} />}
      </Stack>
    </Sheet>
  );
}
