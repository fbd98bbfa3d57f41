import { useStore } from "@tanstack/react-form";
import Joi from "joi";
import { useMemo } from "react";
import { Section, Stack } from "@/components/common/Page";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { ComingDoses } from "@/screens/schedules/ComingWeek";
import { ScheduleEditor } from "@/screens/schedules/ScheduleEditor";
import { SlotSheet } from "@/screens/schedules/SlotSheet";
import { RepeatFields, TimeField } from "@/screens/schedules/TimingFields";
import { timingKeys, toSlot, toTimingValues } from "@/screens/schedules/timingForm";
import { describeTiming } from "@/utils/describeSchedule";
import { t } from "@/utils/translate";
import { suggestDose } from "./medicationForm";

function DoseTimeSheet({ slot, others, isNew, onDone, ...sheet }) {
  const form = useValidatedForm({
    schema: useMemo(() => Joi.object(timingKeys("medications", others)), [others]),
    defaultValues: () => toTimingValues(slot),
    onSubmit: (values) => onDone(toSlot(values)),
  });

  return (
    <SlotSheet
      form={form}
      title={t(isNew ? "medications.editor.addTime" : "pets.timing.edit")}
      removeLabel={t("pets.timing.remove")}
      {...sheet}
    >
      <Stack>
        <TimeField form={form} />
        <RepeatFields form={form} />
      </Stack>
    </SlotSheet>
  );
}

/** `medication` is undefined while it is being added. */
export function DosesEditor({ form, pet, medication }) {
  const values = useStore(form.store, (state) => state.values);
  return (
    <Section
      title={t("medications.editor.times")}
      hint={medication && t("medications.editor.timesHint")}
    >
      <form.Field name="slots">
        {(field) => (
          <ScheduleEditor
            field={field}
            collection="medications"
            describe={(slot) => ({ title: describeTiming(slot) })}
            suggest={suggestDose}
            addLabel={t("medications.editor.addTime")}
          >
            {(sheet) => <DoseTimeSheet {...sheet} />}
          </ScheduleEditor>
        )}
      </form.Field>
      <ComingDoses pet={pet} medication={medication} values={values} />
    </Section>
  );
}
