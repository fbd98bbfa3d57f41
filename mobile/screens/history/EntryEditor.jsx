import { changesOf, draftOf, mealKeyOf, placeDraft } from "@pet-feeding-log/rules/history/revision";
import * as fields from "@pet-feeding-log/rules/input/fields";
import { isFeeding } from "@pet-feeding-log/rules/meals/status";
import { useStore } from "@tanstack/react-form";
import Joi from "joi";
import { useMemo } from "react";
import { Choice } from "@/components/common/Chips";
import { Stack } from "@/components/common/Page";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { DeleteButton } from "@/components/forms/DeleteButton";
import { PastMomentFields, pastMomentKeys } from "@/components/forms/PastMomentFields";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { nameMeal } from "@/components/history/wording";
import { Sheet } from "@/components/overlays/Sheet";
import { removeEvent, useReviseEvent } from "@/hooks/queries/feedings";
import { useHousehold } from "@/hooks/queries/household";
import { useCloseGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { t } from "@/utils/translate";

const APPETITE_OPTIONS = [...fields.APPETITES, null].map((value) => ({
  value,
  label: t(`history.appetite.${value ?? "none"}`),
}));

const noteLabelOf = (event) => t(isFeeding(event) ? "history.entry.note" : "today.skip.reason");

/** An untouched time may be in the future: a skip made ahead, or a clock since put right. */
function schemaFor(event, calendar) {
  const { date, time } = draftOf(event, calendar);
  return Joi.object({
    date: Joi.any(),
    time: Joi.any(),
    mealKey: Joi.any(),
    appetite: Joi.any(),
    note: fields.note.label(noteLabelOf(event)),
  }).when(Joi.object({ date, time }).unknown(), {
    otherwise: Joi.object(pastMomentKeys(calendar)),
  });
}

/** Follows the time as it is changed, until a meal is chosen by hand. */
function MealChoice({ form, pet, event, calendar }) {
  const typed = useStore(form.store, (state) => state.values);
  const isWhole = !fields.date.validate(typed.date).error && Boolean(typed.time);
  const draft = isWhole ? typed : draftOf(event, calendar);
  const { choices, meal } = placeDraft({ pet, event, draft, calendar });
  const toOption = (one) => ({ value: mealKeyOf(one), label: nameMeal(one, draft.date) });
  return (
    <Choice
      label={t("history.entry.meal")}
      options={[...choices, null].map(toOption)}
      value={mealKeyOf(meal)}
      onChange={(mealKey) => form.setFieldValue("mealKey", mealKey)}
    />
  );
}

/** A skip stays with its meal, so only its reason can change. */
export function EntryEditor({ pet, event, heading, onClose }) {
  const { calendar } = useHousehold();
  const reviseEvent = useReviseEvent();
  const form = useValidatedForm({
    schema: useMemo(() => schemaFor(event, calendar), [event, calendar]),
    defaultValues: draftOf(event, calendar),
    async onSubmit(draft) {
      const changes = changesOf({ pet, event, draft, calendar });
      if (Object.keys(changes).length > 0) await reviseEvent({ event, changes });
      onClose();
    },
  });

  function remove() {
    onClose();
    removeEvent(event);
  }

  return (
    <Sheet {...heading} onClose={useCloseGuard(form, onClose)}>
      {isFeeding(event) && (
        <>
          <Stack>
            <PastMomentFields form={form} />
            <MealChoice {...{ form, pet, event, calendar }} />
          </Stack>
          <form.Field name="appetite">
            {(field) => (
              <ChoiceField
                field={field}
                label={t("history.appetite.label")}
                options={APPETITE_OPTIONS}
              />
            )}
          </form.Field>
        </>
      )}
      <Stack>
        <form.Field name="note">
          {(field) => (
            <TextField
              field={field}
              label={noteLabelOf(event)}
              hint={t("history.entry.noteHint")}
              multiline
            />
          )}
        </form.Field>
        <SubmitButton form={form} />
        <DeleteButton label={t("history.entry.delete")} onDelete={remove} />
      </Stack>
    </Sheet>
  );
}
