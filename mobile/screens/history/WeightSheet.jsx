import * as fields from "@pet-feeding-log/rules/input/fields";
import Joi from "joi";
import { useMemo } from "react";
import { Stack } from "@/components/common/Page";
import { AmountField } from "@/components/forms/AmountFields";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { DeleteButton } from "@/components/forms/DeleteButton";
import { PickerField } from "@/components/forms/PickerField";
import { SubmitButton, submitOnce } from "@/components/forms/SubmitButton";
import { ReadOnlySheet } from "@/components/history/ReadOnlySheet";
import { describeWeigher, formatWeight } from "@/components/history/wording";
import { Sheet } from "@/components/overlays/Sheet";
import { removeEntry } from "@/hooks/queries/entries";
import { useLatestOf } from "@/hooks/queries/history";
import { usePet } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useSaveWeight } from "@/hooks/queries/weights";
import { useCloseGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { regionCode } from "@/platform/region";
import { Gone } from "@/screens/sheets/Gone";
import { formatDay, nameOf } from "@/utils/format";
import { t } from "@/utils/translate";

const UNIT_OPTIONS = fields.WEIGHT_UNITS.map((value) => ({
  value,
  label: t(`history.weight.units.${value}`),
}));

/** A weight is entered by its day, so an earlier day's is filed at noon. */
const TIME_OF_AN_EARLIER_DAY = "12:00";

const schemaFor = (today) =>
  Joi.object({
    unit: Joi.any(),
    amount: fields.weightAmount.label(t("history.weight.title")),
    date: fields.date
      .label(t("common.fields.date"))
      .messages({ "string.empty": t("common.fields.required") })
      .custom((date, { message }) => (date > today ? message(t("history.weight.future")) : date)),
  });

function WeightEditor({ pet, weight, unit = regionCode() === "US" ? "lb" : "kg", onClose }) {
  const { calendar, now } = useMealContext();
  const today = calendar.dateOf(now);
  const saveWeight = useSaveWeight();
  const form = useValidatedForm({
    schema: useMemo(() => schemaFor(today), [today]),
    defaultValues: {
      amount: String(weight?.amount ?? ""),
      unit: weight?.unit ?? unit,
      date: weight ? calendar.dateOf(Date.parse(weight.weighedAt)) : today,
    },
    async onSubmit({ date, ...values }) {
      const usual = weight ? Date.parse(weight.weighedAt) : Date.now();
      const isOnUsualDay = calendar.dateOf(usual) === date;
      const noon = Math.min(calendar.instantOf(date, TIME_OF_AN_EARLIER_DAY), Date.now());
      await saveWeight({ petId: pet.id, weight, at: isOnUsualDay ? usual : noon, ...values });
      onClose();
    },
  });

  function remove() {
    onClose();
    removeEntry("weights", weight);
  }

  return (
    <Sheet
      title={t("history.weight.sheetTitle", { pet: pet.name })}
      onClose={useCloseGuard(form, onClose)}
    >
      <Stack>
        <form.Field name="amount">
          {(field) => (
            <AmountField
              field={field}
              label={t("history.weight.title")}
              autoFocus={!weight}
              onSubmitEditing={() => submitOnce(form)}
            />
          )}
        </form.Field>
        <form.Field name="unit">
          {(field) => (
            <ChoiceField field={field} label={t("history.weight.unit")} options={UNIT_OPTIONS} />
          )}
        </form.Field>
      </Stack>
      <Stack>
        <form.Field name="date">
          {(field) => <PickerField field={field} mode="date" label={t("common.fields.date")} />}
        </form.Field>
        <SubmitButton form={form} />
        {weight && <DeleteButton label={t("history.entry.delete")} onDelete={remove} />}
      </Stack>
    </Sheet>
  );
}

/** A form for the weight's author, and read-only for everyone else. */
function StoredWeight({ pet, shown, onClose }) {
  const { names, calendar, now, myId } = useMealContext();
  const weight = useLatestOf("weights", shown);
  if (weight === null) return <Gone message={t("history.entry.gone")} />;
  if (!weight) return null;
  if (weight.memberId === myId) return <WeightEditor {...{ pet, weight, onClose }} />;
  return (
    <ReadOnlySheet
      title={t("history.weight.sheetTitle", { pet: pet.name })}
      subtitle={formatDay(calendar.dateOf(Date.parse(weight.weighedAt)), calendar.dateOf(now))}
      lines={{ "scale-bathroom": formatWeight(weight), account: describeWeigher(weight, names) }}
      author={nameOf(names, weight.memberId)}
      onClose={onClose}
    />
  );
}

/** Shows a `weight`. With none, it adds one, in `unit` unless another is chosen. */
export default function WeightSheet({ petId, weight, unit, onClose }) {
  const pet = usePet(petId);
  if (weight) return <StoredWeight pet={pet} shown={weight} onClose={onClose} />;
  return <WeightEditor {...{ pet, unit, onClose }} />;
}
