import { millisecondsInMinute, minutesInHour } from "date-fns/constants";
import { Chip, ChipRow } from "@/components/common/Chips";
import { useMealContext } from "@/hooks/queries/mealContext";
import { formatMoment } from "@/utils/format";
import { t } from "@/utils/translate";

const MINUTES_AGO = [15, 30, 60, 120];

const describeAgo = (minutes) =>
  minutes < minutesInHour
    ? t("today.ago.minutes", { count: minutes })
    : t("today.earlier.hoursAgo", { count: minutes / minutesInHour });

/** One-tap times: that of each of `meals`, then some recent ones. Calls `onChoose(at, meal?)`. */
export function EarlierChips({ meals = [], isOffered = () => true, onChoose }) {
  const { calendar, now } = useMealContext();
  const instantOf = (minutes) => now - minutes * millisecondsInMinute;
  return (
    <ChipRow>
      {meals.map((meal) => (
        <Chip
          key={meal.slotId + meal.date}
          icon="bowl-mix"
          label={t("today.earlier.atMeal", {
            meal: meal.label,
            time: formatMoment(meal.at, calendar, now),
          })}
          onPress={() => onChoose(meal.at, meal)}
        />
      ))}
      {MINUTES_AGO.filter((minutes) => isOffered(instantOf(minutes))).map((minutes) => (
        <Chip
          key={minutes}
          label={describeAgo(minutes)}
          onPress={() => onChoose(instantOf(minutes))}
        />
      ))}
    </ChipRow>
  );
}
