import { displayName, timeOfDay } from "@pet-feeding-log/rules/input/fields";
import { matchMeal } from "@pet-feeding-log/rules/meals/matching";
import { isSameOccurrence } from "@pet-feeding-log/rules/schedule/occurrences";
import { millisecondsInHour } from "date-fns/constants";
import Joi from "joi";
import { useMemo } from "react";
import { Stack } from "@/components/common/Page";
import { Text } from "@/components/common/Text";
import { PastMomentFields, pastMomentKeys } from "@/components/forms/PastMomentFields";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { Sheet } from "@/components/overlays/Sheet";
import { describeHouseholdTime } from "@/components/today/wording";
import { logFeedings } from "@/hooks/queries/entries";
import { usePet } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useCloseGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { t } from "@/utils/translate";
import { EarlierChips } from "./EarlierChips";
import { FedByField } from "./FedByField";

/** A time further than this from a meal is a slip, or is about some other meal. */
const FURTHEST_FROM_MEAL = 12 * millisecondsInHour;

/** Why a feeding at `at` cannot count as `meal`, or undefined if it can. */
function findMisfit(pet, meal, at, calendar) {
  const matched = matchMeal(pet, at, calendar);
  if (matched && isSameOccurrence(matched, meal)) return undefined;
  if (Math.abs(at - meal.at) >= FURTHEST_FROM_MEAL)
    return t("today.earlier.tooFar", { meal: meal.label });
  return matched ? t("today.earlier.otherMeal", { meal: matched.label }) : undefined;
}

function schemaFor({ pet, meal, asksWho, calendar }) {
  const { date, time } = pastMomentKeys(calendar);
  function fitsTheMeal(picked, { state, message }) {
    const pickedDate = state.ancestors[0].date;
    if (date.validate(pickedDate).error || timeOfDay.validate(picked).error) return picked;
    const misfit = findMisfit(pet, meal, calendar.instantOf(pickedDate, picked), calendar);
    return misfit ? message("{#misfit}", { misfit }) : picked;
  }
  return Joi.object({
    date,
    time: meal ? time.custom(fitsTheMeal) : time,
    fedBy: asksWho ? displayName.label(t("today.someoneElse.label")) : Joi.any().strip(),
  });
}

/**
 * Logs a feeding at a time picked by hand. Opened from a `meal`, it logs that meal and no other.
 * With `asksWho`, it first asks who gave it.
 */
export default function FedEarlierSheet({ petId, meal, asksWho = false, onClose }) {
  const context = useMealContext();
  const { calendar, now } = context;
  const pet = usePet(petId);

  function log(at, fedBy) {
    onClose();
    logFeedings([{ pet, at, countAs: meal, ...(fedBy && { fedBy }) }]);
  }

  const form = useValidatedForm({
    schema: useMemo(
      () => schemaFor({ pet, meal, asksWho, calendar }),
      [pet, meal, asksWho, calendar],
    ),
    defaultValues: { ...calendar.wallClockOf(Math.min(meal?.at ?? now, now)), fedBy: "" },
    onSubmit: ({ date, time, fedBy }) => log(calendar.instantOf(date, time), fedBy),
  });
  const householdTime = describeHouseholdTime(context);

  return (
    <Sheet
      title={t(asksWho ? "today.someoneElse.title" : "today.earlier.title", { pet: pet.name })}
      subtitle={meal && t("today.logs.meal", { meal: meal.label })}
      onClose={useCloseGuard(form, onClose)}
    >
      {asksWho && <FedByField form={form} />}
      {meal && !asksWho && (
        <EarlierChips isOffered={(at) => !findMisfit(pet, meal, at, calendar)} onChoose={log} />
      )}
      <Stack>
        <PastMomentFields form={form} />
        {householdTime && (
          <Text variant="caption" tone="secondary">
            {householdTime}
          </Text>
        )}
        <SubmitButton form={form} label={t("today.earlier.log")} />
      </Stack>
    </Sheet>
  );
}
