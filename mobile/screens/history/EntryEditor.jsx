import { changesOf, draftOf, mealKeyOf, placeDraft } from "@pet-feeding-log/rules/history/revision";
import * as fields from "@pet-feeding-log/rules/input/fields";
import { isFeeding, isSkip } from "@pet-feeding-log/rules/meals/status";
import { useStore } from "@tanstack/react-form";
import Joi from "joi";
import { useMemo, useState } from "react";
import { Card } from "@/components/common/Card";
import { Choice } from "@/components/common/Chips";
import { Notice } from "@/components/common/Notice";
import { Stack } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { DeleteButton } from "@/components/forms/DeleteButton";
import { PastMomentFields, pastMomentKeys } from "@/components/forms/PastMomentFields";
import { ServingsFields } from "@/components/forms/ServingsFields";
import { servingsSchema, toTypedServings } from "@/components/forms/servingsForm";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { nameMeal } from "@/components/history/wording";
import { Sheet } from "@/components/overlays/Sheet";
import { describeWrongClock } from "@/components/today/wording";
import { takeLikelyTime, useReviseEvent } from "@/hooks/queries/corrections";
import { removeEntry } from "@/hooks/queries/entries";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useRecent } from "@/hooks/queries/petDays";
import { useKnownFoods } from "@/hooks/queries/pets";
import { useCloseGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { FedByField, fedByRule } from "@/screens/sheets/FedByField";
import { describeServings } from "@/utils/describeFood";
import { describeFeeder } from "@/utils/guardWording";
import { t } from "@/utils/translate";

const APPETITE_OPTIONS = [...fields.APPETITES, null].map((value) => ({
  value,
  label: t(`history.appetite.${value ?? "none"}`),
}));

const noteLabelOf = (event) => t(isSkip(event) ? "today.skip.reason" : "history.entry.note");

/** An untouched time may be in the future: a skip made ahead, or a clock since put right. */
function schemaFor(event, calendar) {
  const { date, time } = draftOf(event, calendar);
  return Joi.object({
    date: Joi.any(),
    time: Joi.any(),
    mealKey: Joi.any(),
    appetite: Joi.any(),
    served: servingsSchema,
    fedBy: fedByRule,
    note: fields.note.label(noteLabelOf(event)),
  }).when(Joi.object({ date, time }).unknown(), {
    otherwise: Joi.object(pastMomentKeys(calendar)),
  });
}

/** Follows the time as it is changed, until a meal is chosen by hand. */
function MealChoice({ form, scene }) {
  const typed = useStore(form.store, (state) => state.values);
  const isWhole = !fields.date.validate(typed.date).error && Boolean(typed.time);
  const draft = isWhole ? typed : draftOf(scene.event, scene.calendar);
  const { choices, meal } = placeDraft({ ...scene, draft });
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

/** One line of a card, which gives way to the fields that change it when it is tapped. */
function Folded({ children, ...row }) {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) return children;
  return (
    <Card>
      <Row {...row} onPress={() => setIsOpen(true)} />
    </Card>
  );
}

function Served({ form, event }) {
  const foods = useKnownFoods();
  const detail = describeServings(event.served) || t("history.entry.noAmount");
  return (
    <Folded icon="bowl" title={t("history.entry.served")} detail={detail}>
      <ServingsFields
        form={form}
        name="served"
        foods={foods}
        firstLabel={t("history.entry.addServed")}
      />
    </Folded>
  );
}

/** Offers the likely time in one tap, for an entry from a phone whose clock was wrong. */
function WrongClock({ event, onClose }) {
  const message = describeWrongClock(event, useMealContext());
  if (!message) return null;
  const onPress = () => takeLikelyTime(event).then(onClose);
  const actions = [{ label: t("history.entry.useLikely"), onPress }];
  return <Notice icon="clock-alert-outline" tone="attention" {...{ message, actions }} />;
}

/** A skip stays with its meal, so only its reason can change. A treat has no meal or appetite. */
export function EntryEditor({ pet, event: latest, heading, onClose }) {
  // Changes are found against the event as the form began, so that another phone's edit survives.
  const [event] = useState(latest);
  const { calendar, names } = useMealContext();
  const scene = { pet, event, events: useRecent()?.events, calendar };
  const reviseEvent = useReviseEvent();
  const form = useValidatedForm({
    schema: useMemo(() => schemaFor(event, calendar), [event, calendar]),
    defaultValues: {
      ...draftOf(event, calendar),
      served: toTypedServings(event.served),
      fedBy: event.fedBy ?? "",
    },
    async onSubmit(draft) {
      const changes = changesOf({ ...scene, draft });
      if (Object.keys(changes).length > 0) await reviseEvent({ event, changes });
      onClose();
    },
  });
  const closeUnlessEdited = useCloseGuard(form, onClose);

  function remove() {
    onClose();
    removeEntry("events", latest);
  }

  return (
    <Sheet {...heading} onClose={closeUnlessEdited}>
      <WrongClock event={latest} onClose={closeUnlessEdited} />
      {!isSkip(event) && (
        <>
          <Served form={form} event={event} />
          <Stack>
            <PastMomentFields form={form} />
            {isFeeding(event) && <MealChoice form={form} scene={scene} />}
          </Stack>
        </>
      )}
      {isFeeding(event) && (
        <form.Field name="appetite">
          {(field) => (
            <ChoiceField
              field={field}
              label={t("history.appetite.label")}
              options={APPETITE_OPTIONS}
            />
          )}
        </form.Field>
      )}
      {!isSkip(event) && !event.buttonId && (
        <Folded
          icon="account"
          title={t("history.entry.whoFed")}
          detail={describeFeeder(event, names)}
        >
          <FedByField form={form} />
        </Folded>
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
