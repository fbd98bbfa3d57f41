import { millisecondsInHour, millisecondsInMinute, minutesInHour } from "date-fns/constants";
import Joi from "joi";
import { useMemo } from "react";
import { Chip, ChipRow } from "@/components/common/Chips";
import { Heading } from "@/components/common/Text";
import { Stack } from "@/components/common/Page";
import { PastMomentFields, pastMomentKeys } from "@/components/forms/PastMomentFields";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { Sheet } from "@/components/overlays/Sheet";
import { logFeedings, usePetDay } from "@/hooks/queries/feedings";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useCloseGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { formatTime } from "@/utils/format";
import { t } from "@/utils/translate";

const MINUTES_AGO = [15, 30, 60, 120];

/** A time picked further than this from the meal is about some other meal, and is matched as usual. */
const FURTHEST_FROM_MEAL = 12 * millisecondsInHour;

const describeAgo = (minutes) =>
  minutes < minutesInHour
    ? t("today.earlier.minutesAgo", { count: minutes })
    : t("today.earlier.hoursAgo", { count: minutes / minutesInHour });

/** Opened from a `meal`, the time starts at that meal's and the feeding counts toward it. */
export default function FedEarlierSheet({ petId, meal, onClose }) {
  const { calendar, now } = useMealContext();
  const day = usePetDay(petId);

  function log(at, countAs = meal) {
    onClose();
    const isAboutIt = countAs && Math.abs(at - countAs.at) < FURTHEST_FROM_MEAL;
    logFeedings([{ pet: day.pet, at, countAs: isAboutIt ? countAs : undefined }]);
  }

  const form = useValidatedForm({
    schema: useMemo(() => Joi.object(pastMomentKeys(calendar)), [calendar]),
    defaultValues: calendar.wallClockOf(Math.min(meal?.at ?? now, now)),
    onSubmit: ({ date, time }) => log(calendar.instantOf(date, time)),
  });
  const closeUnlessEdited = useCloseGuard(form, onClose);
  if (!day) return null;

  const unfed = meal ? [] : day.meals.filter((one) => one.at <= now && one.feedings.length === 0);

  return (
    <Sheet
      title={t("today.earlier.title", { pet: day.pet.name })}
      subtitle={meal && t("today.logs.meal", { meal: meal.label })}
      onClose={closeUnlessEdited}
    >
      <ChipRow>
        {unfed.map((one) => (
          <Chip
            key={one.slotId + one.date}
            icon="bowl-mix"
            label={t("today.earlier.atMeal", { meal: one.label, time: formatTime(one.timeOfDay) })}
            onPress={() => log(one.at, one)}
          />
        ))}
        {MINUTES_AGO.map((minutes) => (
          <Chip
            key={minutes}
            label={describeAgo(minutes)}
            onPress={() => log(now - minutes * millisecondsInMinute)}
          />
        ))}
      </ChipRow>
      <Stack>
        <Heading variant="cardTitle">{t("today.earlier.otherTime")}</Heading>
        <PastMomentFields form={form} />
        <SubmitButton form={form} label={t("today.earlier.log")} />
      </Stack>
    </Sheet>
  );
}
