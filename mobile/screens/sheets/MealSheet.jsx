import { trueTimeOf } from "@pet-feeding-log/rules/schedule/clock";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { Sheet } from "@/components/overlays/Sheet";
import { canChange, describeEvent, eventsOf } from "@/components/today/wording";
import { logFeedings, removeEntry } from "@/hooks/queries/entries";
import { usePet } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useMeal } from "@/hooks/queries/petDays";
import { openSheet } from "@/hooks/store/overlays";
import { describeServings } from "@/utils/describeFood";
import { formatDay, formatMoment, formatTime, joinDetails } from "@/utils/format";
import { describeFeeder } from "@/utils/guardWording";
import { t } from "@/utils/translate";
import { Gone } from "./Gone";

function describeWhen(meal, { calendar, now }) {
  const timeOf = (instant) => formatTime(calendar.timeOf(instant));
  const when = t("today.when", {
    day: formatDay(meal.date, calendar.dateOf(now)),
    time: formatTime(meal.timeOfDay),
  });
  if (meal.everyDays) return when;
  return t("today.meal.window", {
    when,
    opens: timeOf(meal.opensAt),
    closes: timeOf(meal.closesAt),
  });
}

function remarkOn({ meal, nearbyFeeding }, { names, calendar, now }) {
  if (meal.status !== "missed" || !nearbyFeeding)
    return t(`today.meal.remarks.${meal.status}`, { defaultValue: "" });
  const time = formatMoment(trueTimeOf(nearbyFeeding), calendar, now);
  return t("today.meal.missedButFed", { name: describeFeeder(nearbyFeeding, names), time });
}

/** What has been logged for one meal, and all that can be done about it. */
export default function MealSheet({ petId, slotId, date, onClose }) {
  const context = useMealContext();
  const pet = usePet(petId);
  const found = useMeal(pet, slotId, date);
  if (!found) return null;
  if (!found.meal) return <Gone message={t("today.meal.gone")} />;

  const { meal } = found;
  const { now, myId } = context;
  const events = eventsOf(meal);
  const myLatest = events.filter((event) => canChange(event, myId)).pop();
  const isUnfed = meal.feedings.length === 0;
  const remark = remarkOn(found, context);
  const closeAnd = (act) => () => {
    onClose();
    act();
  };

  return (
    <Sheet
      title={t("today.meal.title", { meal: meal.label, pet: pet.name })}
      subtitle={joinDetails(
        describeWhen(meal, context),
        isUnfed && describeServings(meal.servings),
      )}
      onClose={onClose}
    >
      {Boolean(remark) && <Text>{remark}</Text>}
      <Card>
        {events.map((event) => (
          <Row
            key={event.id}
            icon="account"
            title={describeEvent(event, context)}
            detail={joinDetails(
              describeServings(event.served),
              event.appetite && t(`history.appetite.${event.appetite}`),
            )}
            onPress={() => openSheet("entry", { event })}
          />
        ))}
        {isUnfed && meal.at <= now && (
          <Row
            icon="check"
            title={t("today.meal.fedOnTime", { time: formatTime(meal.timeOfDay) })}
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
        {isUnfed && meal.opensAt <= now && (
          <Row
            icon="account"
            title={t("today.someoneElse.action")}
            onPress={() => openSheet("fedEarlier", { petId, meal, asksWho: true })}
          />
        )}
        {events.length === 0 && (
          <Row
            icon="skip-next-circle"
            title={t("today.skip.action")}
            onPress={() => openSheet("skip", { petId, meal })}
          />
        )}
        {myLatest && (
          <Row
            icon="undo"
            title={t(myLatest.buttonId ? "today.removeButtons" : "today.removeMine")}
            trailing={null}
            onPress={closeAnd(() => removeEntry("events", myLatest))}
          />
        )}
      </Card>
    </Sheet>
  );
}
