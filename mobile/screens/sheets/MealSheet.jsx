import { Card } from "@/components/common/Card";
import { Text } from "@/components/common/Text";
import { Row } from "@/components/common/Row";
import { Sheet } from "@/components/overlays/Sheet";
import { describeEvent, eventsOf } from "@/components/today/wording";
import { logFeedings, removeEvent, usePetDay } from "@/hooks/queries/feedings";
import { useMealContext } from "@/hooks/queries/mealContext";
import { openSheet } from "@/hooks/store/overlays";
import { formatDay, formatTime } from "@/utils/format";
import { t } from "@/utils/translate";

const REMARKS = { missed: "today.meal.missedMeans", fedTwice: "today.keepBoth" };

/** What has been logged for one meal, and all that can be done about it. */
export default function MealSheet({ petId, slotId, date, onClose }) {
  const context = useMealContext();
  const day = usePetDay(petId);
  const isThisMeal = (meal) => meal.slotId === slotId && meal.date === date;
  const meal = day && [...day.meals, ...day.tomorrow].find(isThisMeal);
  if (!meal) return null;

  const { pet } = day;
  const { calendar, now, myId } = context;
  const timeOf = (instant) => formatTime(calendar.timeOf(instant));
  const events = eventsOf(meal);
  const myLatest = events.filter((event) => event.memberId === myId).pop();
  const isUnfed = meal.feedings.length === 0;
  const closeAnd = (act) => () => {
    onClose();
    act();
  };

  return (
    <Sheet
      title={t("today.meal.title", { meal: meal.label, pet: pet.name })}
      subtitle={t("today.meal.window", {
        day: formatDay(date, calendar.dateOf(now)),
        time: formatTime(meal.timeOfDay),
        opens: timeOf(meal.opensAt),
        closes: timeOf(meal.closesAt),
      })}
      onClose={onClose}
    >
      {REMARKS[meal.status] && <Text>{t(REMARKS[meal.status])}</Text>}
      <Card>
        {events.map((event) => (
          <Row
            key={event.id}
            icon="account"
            title={describeEvent(event, context)}
            onPress={event.memberId === myId ? () => openSheet("entry", { event }) : undefined}
          />
        ))}
        {isUnfed && meal.at <= now && (
          <Row
            icon="check"
            title={t("today.meal.fedOnTime", { time: timeOf(meal.at) })}
            trailing={null}
            onPress={closeAnd(() => logFeedings([{ pet, at: meal.at, countAs: meal }]))}
          />
        )}
        {isUnfed && meal.opensAt <= now && (
          <Row
            icon="clock-outline"
            title={t("today.earlier.action")}
            onPress={() => openSheet("fedEarlier", { petId, meal })}
          />
        )}
        {events.length === 0 && (
          <Row
            icon="skip-next-circle"
            title={t("today.skip.action")}
            onPress={() => openSheet("skip", { pet, meal })}
          />
        )}
        {myLatest && (
          <Row
            icon="undo"
            title={t("today.removeMine")}
            trailing={null}
            onPress={closeAnd(() => removeEvent(myLatest))}
          />
        )}
      </Card>
    </Sheet>
  );
}
