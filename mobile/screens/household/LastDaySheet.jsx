import { date } from "@pet-feeding-log/rules/input/fields";
import { addDays } from "@pet-feeding-log/rules/time/dates";
import { useStore } from "@tanstack/react-form";
import Joi from "joi";
import { useMemo } from "react";
import { Text } from "@/components/common/Text";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { PickerField } from "@/components/forms/PickerField";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { Sheet } from "@/components/overlays/Sheet";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { t } from "@/utils/translate";

const SUGGESTED_DAYS = 7;

const lastDayFrom = (today) =>
  Joi.object({
    hasLastDay: Joi.boolean(),
    lastDay: Joi.when("hasLastDay", {
      is: true,
      then: date
        .custom((day, { message }) => (day < today ? message(t("household.lastDay.past")) : day))
        .messages({ "string.empty": t("household.lastDay.missing") })
        .label(t("household.lastDay.label")),
      otherwise: Joi.any(),
    }),
  });

/** Chooses how long someone stays. `onSave` gets their last day, or null for no end. */
export function LastDaySheet({ accessUntil, subtitle, onSave, onClose }) {
  const { calendar, now } = useMealContext();
  const today = calendar.dateOf(now);
  const form = useValidatedForm({
    schema: useMemo(() => lastDayFrom(today), [today]),
    defaultValues: { hasLastDay: true, lastDay: accessUntil ?? addDays(today, SUGGESTED_DAYS) },
    async onSubmit({ hasLastDay, lastDay }) {
      const chosen = hasLastDay ? lastDay : null;
      if (chosen !== accessUntil) await onSave(chosen);
      onClose();
    },
  });
  const hasLastDay = useStore(form.store, (state) => state.values.hasLastDay);
  const options = [
    { value: true, label: t("household.lastDay.withEnd") },
    { value: false, label: t("household.lastDay.noEnd") },
  ];

  return (
    <Sheet title={t("household.lastDay.title")} subtitle={subtitle} onClose={onClose}>
      <form.Field name="hasLastDay">
        {(field) => (
          <ChoiceField field={field} label={t("household.lastDay.access")} options={options} />
        )}
      </form.Field>
      {hasLastDay && (
        <form.Field name="lastDay">
          {(field) => (
            <PickerField field={field} mode="date" label={t("household.lastDay.label")} />
          )}
        </form.Field>
      )}
      <Text tone="secondary">
        {t(hasLastDay ? "household.lastDay.guestRights" : "household.lastDay.fullRights")}
      </Text>
      <SubmitButton form={form} />
    </Sheet>
  );
}
